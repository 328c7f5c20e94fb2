use serde::Serialize;
use utoipa::ToSchema;

use crate::index::scope::TextScope;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SearchResponse {
    pub items: Vec<SearchItem>,
    /// The exact number of results on all pages.
    pub total: usize,
    /// The normalized query that was searched instead, present when a word had no match.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub corrected_query: Option<String>,
    pub search_index_version: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SearchItem {
    /// The verse, or the first verse of a commentary block.
    #[serde(rename = "ref")]
    #[schema(example = "2:255")]
    pub reference: String,
    pub kind: ItemKind,
    /// The text that the snippet is taken from.
    pub scope: TextScope,
    /// HTML-escaped display text, with each matching word wrapped in `<em>`.
    pub snippet: String,
    /// Present when `kind` is `tafseer`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub block: Option<BlockLocation>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ItemKind {
    Verse,
    Tafseer,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BlockLocation {
    pub id: String,
    /// The number of the block's last verse.
    pub to_verse: i32,
    /// The zero-based paragraph that the snippet is taken from.
    pub paragraph_index: i32,
}
