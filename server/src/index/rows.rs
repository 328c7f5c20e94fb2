//! Converts export records to table rows. Each statement takes its rows as one JSON array.

use std::collections::BTreeMap;

use rustc_hash::{FxHashMap, FxHashSet};
use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;

use super::export::{Document, ExportParagraph, TokenForms};
use super::lexeme::{format_form_lexeme, format_pair_lexeme, format_token_lexeme};
use super::paragraph::Paragraph;
use super::scope::TextScope;

#[derive(Serialize)]
struct DocumentRow {
    scope: TextScope,
    verse_index: i32,
    reference: String,
    block_id: Option<String>,
    to_verse: Option<i32>,
    phonetic_key: Option<String>,
    lexemes: Vec<String>,
    normalized_text: String,
    paragraph_end_offsets: Vec<usize>,
}

#[derive(Serialize)]
struct ParagraphRow {
    scope: TextScope,
    verse_index: i32,
    paragraph_index: usize,
    display_text: String,
    spellings: String,
}

#[derive(Serialize)]
struct TokenRow {
    scope: TextScope,
    token: String,
    occurrence_count: u32,
    forms: Vec<String>,
    is_english: bool,
}

#[derive(Default)]
pub struct TokenTable {
    rows: BTreeMap<(TextScope, String), TokenRow>,
}

impl TokenTable {
    pub fn add_forms(&mut self, record: TokenForms) {
        self.get_row(record.scope, &record.token).forms = record.forms;
    }

    fn get_row(&mut self, scope: TextScope, token: &str) -> &mut TokenRow {
        self.rows
            .entry((scope, token.to_owned()))
            .or_insert_with(|| TokenRow {
                scope,
                token: token.to_owned(),
                occurrence_count: 0,
                forms: Vec::new(),
                is_english: scope.is_english(),
            })
    }

    /// Counts the tokens of one document, and returns the lexemes of the tokens and their forms.
    fn add_text(&mut self, scope: TextScope, normalized_text: &str) -> Vec<String> {
        let mut occurrence_counts = FxHashMap::<&str, u32>::default();
        for token in normalized_text.split_ascii_whitespace() {
            *occurrence_counts.entry(token).or_default() += 1;
        }
        let mut lexemes = Vec::new();
        for (token, occurrence_count) in occurrence_counts {
            let row = self.get_row(scope, token);
            row.occurrence_count += occurrence_count;
            lexemes.push(format_token_lexeme(scope, token));
            lexemes.extend(row.forms.iter().map(|form| format_form_lexeme(scope, form)));
        }
        lexemes
    }

    pub async fn insert_rows(self, connection: &mut PgConnection) -> sqlx::Result<()> {
        let rows: Vec<TokenRow> = self.rows.into_values().collect();
        sqlx::query!(
            "INSERT INTO search_tokens (scope, token, occurrence_count, forms, stem)
             SELECT scope, token, occurrence_count, forms,
                    CASE WHEN is_english THEN stem_english_word(token) END
             FROM jsonb_to_recordset($1) AS token_row (
               scope text_scope, token text, occurrence_count integer, forms text[],
               is_english boolean
             )
             WHERE occurrence_count > 0",
            Json(rows) as _
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

#[derive(Default)]
pub struct DocumentBatch {
    documents: Vec<DocumentRow>,
    paragraphs: Vec<ParagraphRow>,
}

impl DocumentBatch {
    pub fn add_document(&mut self, document: Document, tokens: &mut TokenTable) {
        let Document {
            scope, verse_index, ..
        } = document;
        for (paragraph_index, source) in document.paragraphs.iter().enumerate() {
            let paragraph = Paragraph::new(&source.words, &source.spellings);
            self.paragraphs.push(ParagraphRow {
                scope,
                verse_index,
                paragraph_index,
                display_text: paragraph.display_text,
                spellings: paragraph.spellings,
            });
        }
        let (normalized_text, paragraph_end_offsets) = join_tokens(&document.paragraphs);
        let mut lexemes = tokens.add_text(scope, &normalized_text);
        lexemes.extend(list_pair_lexemes(scope, &normalized_text));
        let (block_id, to_verse) = document
            .block
            .map(|block| (block.id, block.to_verse))
            .unzip();
        self.documents.push(DocumentRow {
            scope,
            verse_index,
            reference: document.reference,
            block_id,
            to_verse,
            phonetic_key: document.phonetic_key,
            lexemes,
            normalized_text,
            paragraph_end_offsets,
        });
    }

    pub async fn insert_rows(self, connection: &mut PgConnection) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO search_documents (
               scope, verse_index, reference, block_id, to_verse, phonetic_key, lexemes,
               normalized_text, paragraph_end_offsets
             )
             SELECT scope, verse_index, reference, block_id, to_verse, phonetic_key,
                    array_to_tsvector(lexemes), normalized_text, paragraph_end_offsets
             FROM jsonb_to_recordset($1) AS document (
               scope text_scope, verse_index integer, reference text, block_id text,
               to_verse integer, phonetic_key text, lexemes text[], normalized_text text,
               paragraph_end_offsets integer[]
             )",
            Json(self.documents) as _
        )
        .execute(&mut *connection)
        .await?;
        sqlx::query!(
            "INSERT INTO search_paragraphs
             SELECT * FROM jsonb_populate_recordset(NULL::search_paragraphs, $1)",
            Json(self.paragraphs) as _
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

fn list_pair_lexemes(scope: TextScope, normalized_text: &str) -> FxHashSet<String> {
    let mut lexemes = FxHashSet::default();
    for spelling in normalized_text.lines() {
        let tokens = spelling.split_ascii_whitespace();
        let pairs = tokens.clone().zip(tokens.skip(1));
        lexemes.extend(pairs.map(|(first, second)| format_pair_lexeme(scope, first, second)));
    }
    lexemes
}

/// Returns the columns `normalized_text` and `paragraph_end_offsets`.
fn join_tokens(paragraphs: &[ExportParagraph]) -> (String, Vec<usize>) {
    let mut text = String::new();
    let mut paragraph_end_offsets = Vec::new();
    for spelling_index in 0..paragraphs[0].spellings.len() {
        for paragraph in paragraphs {
            for entry in &paragraph.spellings[spelling_index] {
                if !entry.is_empty() {
                    text.push(' ');
                    text.push_str(entry);
                }
            }
            if spelling_index == 0 {
                paragraph_end_offsets.push(text.len());
            }
        }
        text.push_str(" \n");
    }
    (text, paragraph_end_offsets)
}
