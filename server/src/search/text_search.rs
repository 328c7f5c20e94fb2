use std::ops::RangeInclusive;

use sqlx::PgConnection;

use super::correction::correct_words;
use super::highlight::{highlight_paragraph, select_paragraph};
use super::items::{ParagraphLocation, fetch_block_texts, fetch_result_paragraphs};
use super::query::{QueryWord, ScopeQuery, build_query_words};
use super::ranking::{Hit, Rank, find_phrase_hits, find_word_hits, order_hits};
use super::request::SearchParameters;
use super::response::{SearchItem, SearchResponse};
use crate::index::scope::TextScope;
use crate::index::snapshot::IndexSnapshot;

const VARIANT_WORD_COUNTS: RangeInclusive<usize> = 2..=8;

pub async fn search_text(
    connection: &mut PgConnection,
    snapshot: &IndexSnapshot,
    parameters: &SearchParameters,
) -> sqlx::Result<SearchResponse> {
    let scopes = parameters.scope.list_text_scopes();
    let mut words = stem_words(connection, parameters.split_words()).await?;

    let vocabularies: Vec<_> = scopes
        .iter()
        .map(|&scope| snapshot.get_vocabulary(scope))
        .collect();
    let mut corrected_query = None;
    if let Some(corrected_texts) = correct_words(&words, &vocabularies) {
        corrected_query = Some(corrected_texts.join(" "));
        words = stem_words(connection, corrected_texts).await?;
    }

    let create_query = |scope, words| ScopeQuery::new(scope, snapshot.get_vocabulary(scope), words);
    let queries: Vec<_> = scopes
        .iter()
        .filter_map(|&scope| create_query(scope, &words))
        .collect();
    let mut hits = find_word_hits(connection, &queries).await?;

    // A phrase match changes only the order, so those after the requested page are not needed.
    if words.len() > 1 {
        let page_end = i64::from(parameters.offset) + i64::from(parameters.limit);
        hits.extend(find_phrase_hits(connection, &queries, Rank::Phrase, Some(page_end)).await?);
    }

    let needs_variants = VARIANT_WORD_COUNTS.contains(&words.len())
        && queries.iter().any(|query| query.scope == TextScope::Ar)
        && !hits.iter().any(|hit| hit.rank == Rank::Phrase);
    let variants;
    let variant_queries: Vec<_>;
    if needs_variants {
        variants = fetch_arabic_variants(connection, &words).await?;
        variant_queries = variants
            .iter()
            .filter_map(|words| create_query(TextScope::Ar, words))
            .collect();
        hits.extend(
            find_phrase_hits(connection, &variant_queries, Rank::PhraseVariant, None).await?,
        );
    }

    order_hits(&mut hits);
    let total = hits.len();
    let page = hits.into_iter().skip(parameters.offset as usize);
    let page: Vec<Hit> = page.take(parameters.limit as usize).collect();
    Ok(SearchResponse {
        items: build_items(connection, &page).await?,
        total,
        corrected_query: corrected_query.filter(|_| total > 0),
        search_index_version: snapshot.version.clone(),
    })
}

async fn stem_words(
    connection: &mut PgConnection,
    texts: Vec<String>,
) -> sqlx::Result<Vec<QueryWord>> {
    if !texts.iter().any(|text| text.is_ascii()) {
        return Ok(build_query_words(texts, &[]));
    }
    let stems = sqlx::query_scalar!(
        "SELECT stem_english_word(word)
         FROM unnest($1::text[]) WITH ORDINALITY AS query (word, position)
         ORDER BY position",
        &texts
    )
    .fetch_all(connection)
    .await?;
    Ok(build_query_words(texts, &stems))
}

/// Lists the phrases in which one word is replaced by one of its own forms. Someone who types by
/// ear attaches particles that the text does not have, as in "قل هو والله".
async fn fetch_arabic_variants(
    connection: &mut PgConnection,
    words: &[QueryWord],
) -> sqlx::Result<Vec<Vec<QueryWord>>> {
    let texts: Vec<String> = words.iter().map(|word| word.text.clone()).collect();
    let replacements = sqlx::query!(
        r#"SELECT position - 1 AS "word_index!", unnest(forms) AS "form!"
           FROM unnest($1::text[]) WITH ORDINALITY AS query (word, position)
           JOIN search_tokens ON scope = 'ar' AND token = word
           ORDER BY 1, 2"#,
        &texts
    )
    .fetch_all(connection)
    .await?;
    let variants = replacements.into_iter().map(|replacement| {
        let mut variant = texts.clone();
        variant[replacement.word_index as usize] = replacement.form;
        build_query_words(variant, &[])
    });
    Ok(variants.collect())
}

async fn build_items(
    connection: &mut PgConnection,
    page: &[Hit<'_>],
) -> sqlx::Result<Vec<SearchItem>> {
    let mut locations: Vec<_> = page
        .iter()
        .map(|hit| ParagraphLocation::new(hit.query.scope, hit.verse_index))
        .collect();
    let block_texts = fetch_block_texts(connection, &locations).await?;
    for block_text in block_texts {
        let index = block_text.location_index as usize;
        locations[index].paragraph_index =
            select_paragraph(page[index].query, &block_text.split_paragraphs());
    }

    let results = fetch_result_paragraphs(connection, &locations).await?;
    let items = results.into_iter().zip(page).map(|(result, hit)| {
        let highlight = highlight_paragraph(hit.query, &result.paragraph);
        result.into_item(&highlight)
    });
    Ok(items.collect())
}
