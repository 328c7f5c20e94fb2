//! The lexemes of `search_documents.lexemes`.
//!
//! They bypass PostgreSQL's text parser, whose result depends on the locale. Each starts with its
//! scope's number, so that one GIN index serves every scope and a lookup reads only its own.

use super::scope::TextScope;

/// A token that occurs in the document.
pub fn format_token_lexeme(scope: TextScope, token: &str) -> String {
    format!("{}={token}", scope as u8)
}

/// A form of a token that occurs in the document.
pub fn format_form_lexeme(scope: TextScope, form: &str) -> String {
    format!("{}~{form}", scope as u8)
}

/// Quotes `lexeme` as an operand of a tsquery.
pub fn quote_lexeme(lexeme: &str) -> String {
    format!("'{}'", lexeme.replace('\\', "\\\\").replace('\'', "''"))
}
