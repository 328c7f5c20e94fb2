use std::sync::Arc;

use anyhow::Context;
use sqlx::PgConnection;

use super::items::{ParagraphLocation, fetch_result_paragraphs};
use super::request::SearchParameters;
use super::response::SearchResponse;
use super::snippet::Highlight;
use crate::error::ApiError;
use crate::index::scope::TextScope;
use crate::index::snapshot::IndexSnapshot;

pub async fn search_by_sound(
    connection: &mut PgConnection,
    snapshot: Arc<IndexSnapshot>,
    parameters: &SearchParameters,
) -> Result<SearchResponse, ApiError> {
    let page = tokio::task::spawn_blocking({
        let snapshot = snapshot.clone();
        let key = parameters.q.to_ascii_lowercase();
        let (offset, limit) = (parameters.offset as usize, parameters.limit as usize);
        move || snapshot.phonetic_index.search(&key, offset, limit)
    })
    .await
    .context("the phonetic search task failed")?;

    let locations: Vec<_> = page
        .matches
        .iter()
        .map(|found| snapshot.phonetic_verse_indexes[found.verse_index])
        .map(|verse_index| ParagraphLocation::new(TextScope::Ar, verse_index))
        .collect();
    let results = fetch_result_paragraphs(connection, &locations).await?;
    let items = results
        .into_iter()
        .zip(page.matches)
        .map(|(result, found)| {
            result.into_item(&Highlight {
                anchor_index: found.word_range.start,
                word_indexes: found.word_range.collect(),
            })
        });
    Ok(SearchResponse {
        items: items.collect(),
        total: page.total,
        corrected_query: None,
        search_index_version: snapshot.version.clone(),
    })
}
