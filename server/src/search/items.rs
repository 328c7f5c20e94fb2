//! Reads the text of one page of results.

use sqlx::PgConnection;

use super::response::{BlockLocation, ItemKind, SearchItem};
use super::snippet::{Highlight, format_snippet};
use crate::index::paragraph::Paragraph;
use crate::index::scope::TextScope;

pub struct ParagraphLocation {
    scope: TextScope,
    verse_index: i32,
    pub paragraph_index: i32,
}

impl ParagraphLocation {
    /// The first paragraph of a document, which is the whole of a verse.
    pub fn new(scope: TextScope, verse_index: i32) -> Self {
        Self {
            scope,
            verse_index,
            paragraph_index: 0,
        }
    }
}

pub struct BlockText {
    pub location_index: i64,
    normalized_text: String,
    paragraph_end_offsets: Vec<i32>,
}

impl BlockText {
    /// Returns each paragraph's tokens, with a space on both sides of each.
    pub fn split_paragraphs(&self) -> Vec<&str> {
        let end_offsets = self
            .paragraph_end_offsets
            .iter()
            .map(|&offset| offset as usize);
        let start_offsets = std::iter::once(0).chain(end_offsets.clone());
        start_offsets
            .zip(end_offsets)
            .map(|(start, end)| &self.normalized_text[start..=end])
            .collect()
    }
}

/// Fetches the normalized text of those `locations` that are commentary blocks.
pub async fn fetch_block_texts(
    connection: &mut PgConnection,
    locations: &[ParagraphLocation],
) -> sqlx::Result<Vec<BlockText>> {
    if !locations
        .iter()
        .any(|location| location.scope.is_commentary())
    {
        return Ok(Vec::new());
    }
    let scopes: Vec<_> = locations.iter().map(|location| location.scope).collect();
    let verse_indexes: Vec<_> = locations
        .iter()
        .map(|location| location.verse_index)
        .collect();
    sqlx::query_as!(
        BlockText,
        r#"SELECT position - 1 AS "location_index!", normalized_text, paragraph_end_offsets
           FROM unnest($1::text_scope[], $2::integer[])
             WITH ORDINALITY AS location (scope, verse_index, position)
           JOIN search_documents USING (scope, verse_index)
           WHERE block_id IS NOT NULL"#,
        scopes as Vec<TextScope>,
        &verse_indexes
    )
    .fetch_all(connection)
    .await
}

pub struct ResultParagraph {
    reference: String,
    scope: TextScope,
    block: Option<BlockLocation>,
    pub paragraph: Paragraph,
}

impl ResultParagraph {
    pub fn into_item(self, highlight: &Highlight) -> SearchItem {
        SearchItem {
            reference: self.reference,
            kind: match self.block {
                Some(_) => ItemKind::Tafseer,
                None => ItemKind::Verse,
            },
            scope: self.scope,
            snippet: format_snippet(&self.paragraph.split_words(), highlight),
            block: self.block,
        }
    }
}

/// Fetches one paragraph per location, in the order of `locations`.
pub async fn fetch_result_paragraphs(
    connection: &mut PgConnection,
    locations: &[ParagraphLocation],
) -> sqlx::Result<Vec<ResultParagraph>> {
    let scopes: Vec<_> = locations.iter().map(|location| location.scope).collect();
    let verse_indexes: Vec<_> = locations
        .iter()
        .map(|location| location.verse_index)
        .collect();
    let paragraph_indexes: Vec<_> = locations
        .iter()
        .map(|location| location.paragraph_index)
        .collect();
    let rows = sqlx::query!(
        "SELECT reference, block_id, to_verse, display_text, spellings
         FROM unnest($1::text_scope[], $2::integer[], $3::integer[])
           WITH ORDINALITY AS location (scope, verse_index, paragraph_index, position)
         JOIN search_paragraphs USING (scope, verse_index, paragraph_index)
         JOIN search_documents USING (scope, verse_index)
         ORDER BY position",
        scopes as Vec<TextScope>,
        &verse_indexes,
        &paragraph_indexes
    )
    .fetch_all(connection)
    .await?;

    let results = rows
        .into_iter()
        .zip(locations)
        .map(|(row, location)| ResultParagraph {
            reference: row.reference,
            scope: location.scope,
            block: row
                .block_id
                .zip(row.to_verse)
                .map(|(id, to_verse)| BlockLocation {
                    id,
                    to_verse,
                    paragraph_index: location.paragraph_index,
                }),
            paragraph: Paragraph {
                display_text: row.display_text,
                spellings: row.spellings,
            },
        });
    Ok(results.collect())
}
