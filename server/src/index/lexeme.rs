//! The lexemes of `search_documents.lexemes`.
//!
//! They bypass PostgreSQL's text parser, whose result depends on the locale. Each starts with its
//! scope's number, so that one GIN index serves every scope and a lookup reads only its own.

use super::scope::TextScope;

// FNV-1a. The hash is stored, so it must not vary between builds, as the standard library's may.
const FNV_OFFSET_BASIS: u32 = 0x811c_9dc5;
const FNV_PRIME: u32 = 0x0100_0193;

/// A token that occurs in the document.
pub fn format_token_lexeme(scope: TextScope, token: &str) -> String {
    format!("{}={token}", scope as u8)
}

/// A form of a token that occurs in the document.
pub fn format_form_lexeme(scope: TextScope, form: &str) -> String {
    format!("{}~{form}", scope as u8)
}

/// Two tokens that are adjacent in the document. Hashing them to 16 bits keeps the index small; a
/// collision only adds a candidate, since every phrase is also checked on the text.
pub fn format_pair_lexeme(scope: TextScope, first_token: &str, second_token: &str) -> String {
    let bytes = first_token
        .bytes()
        .chain([b' '])
        .chain(second_token.bytes());
    let hash = bytes.fold(FNV_OFFSET_BASIS, |hash, byte| {
        (hash ^ u32::from(byte)).wrapping_mul(FNV_PRIME)
    });
    format!("{}+{:x}", scope as u8, (hash >> 16) ^ (hash & 0xffff))
}

/// Quotes `lexeme` as an operand of a tsquery.
pub fn quote_lexeme(lexeme: &str) -> String {
    format!("'{}'", lexeme.replace('\\', "\\\\").replace('\'', "''"))
}
