use std::ops::RangeInclusive;

use sqlx::PgConnection;

use super::correction::list_corrected_queries;
use super::highlight::{highlight_paragraph, select_paragraph};
use super::items::{ParagraphLocation, fetch_block_texts, fetch_result_paragraphs};
use super::query::{QueryWord, ScopeQuery, build_query_words, split_words};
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
    let words = stem_words(connection, split_words(&parameters.q)).await?;
    if let Some(query) = select_correction(connection, snapshot, scopes, &words).await? {
        return search_corrected_query(connection, snapshot, parameters, query).await;
    }
    let response = search_words(connection, snapshot, parameters, &words).await?;
    if response.total == 0
        && scopes.len() > 1
        && let Some(query) = select_phrase_correction(connection, snapshot, scopes, &words).await?
    {
        return search_corrected_query(connection, snapshot, parameters, query).await;
    }
    Ok(response)
}

async fn search_corrected_query(
    connection: &mut PgConnection,
    snapshot: &IndexSnapshot,
    parameters: &SearchParameters,
    query: String,
) -> sqlx::Result<SearchResponse> {
    let words = stem_words(connection, split_words(&query)).await?;
    let mut response = search_words(connection, snapshot, parameters, &words).await?;
    response.corrected_query = (response.total > 0).then_some(query);
    Ok(response)
}

async fn search_words(
    connection: &mut PgConnection,
    snapshot: &IndexSnapshot,
    parameters: &SearchParameters,
    words: &[QueryWord],
) -> sqlx::Result<SearchResponse> {
    let queries = create_queries(snapshot, parameters.scope.list_text_scopes(), words);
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
        variants = fetch_arabic_variants(connection, words).await?;
        variant_queries = variants
            .iter()
            .flat_map(|words| create_queries(snapshot, &[TextScope::Ar], words))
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
        corrected_query: None,
        search_index_version: snapshot.version.clone(),
    })
}

fn create_queries<'a>(
    snapshot: &'a IndexSnapshot,
    scopes: &[TextScope],
    words: &'a [QueryWord],
) -> Vec<ScopeQuery<'a>> {
    scopes
        .iter()
        .filter_map(|&scope| ScopeQuery::new(scope, snapshot.get_vocabulary(scope), words))
        .collect()
}

/// Chooses the most likely correction that occurs as a phrase or, failing that, has any result.
async fn select_correction(
    connection: &mut PgConnection,
    snapshot: &IndexSnapshot,
    scopes: &[TextScope],
    typed_words: &[QueryWord],
) -> sqlx::Result<Option<String>> {
    let vocabularies: Vec<_> = scopes
        .iter()
        .map(|&scope| snapshot.get_vocabulary(scope))
        .collect();
    let candidates = list_corrected_queries(typed_words, &vocabularies);
    if typed_words.len() == 1 {
        return Ok(candidates.into_iter().next());
    }

    let mut fallback = None;
    for candidate in candidates {
        let words = stem_words(connection, split_words(&candidate)).await?;
        let queries = create_queries(snapshot, scopes, &words);
        if has_phrase_hit(connection, &queries).await? {
            return Ok(Some(candidate));
        }
        if fallback.is_none() && !find_word_hits(connection, &queries).await?.is_empty() {
            fallback = Some(candidate);
        }
    }
    Ok(fallback)
}

/// Corrects a query that has no result against one scope at a time, since a typo can be a word of
/// another scope: "teh" is Roman Urdu. Such a word may be intended, so only a phrase is accepted.
async fn select_phrase_correction(
    connection: &mut PgConnection,
    snapshot: &IndexSnapshot,
    scopes: &[TextScope],
    typed_words: &[QueryWord],
) -> sqlx::Result<Option<String>> {
    for &scope in scopes {
        let vocabulary = snapshot.get_vocabulary(scope);
        let known_words = typed_words.iter().filter(|word| word.has_match(vocabulary));
        if 2 * known_words.count() < typed_words.len() {
            continue;
        }
        for candidate in list_corrected_queries(typed_words, &[vocabulary]) {
            let words = build_query_words(split_words(&candidate), &[]);
            if has_phrase_hit(connection, &create_queries(snapshot, &[scope], &words)).await? {
                return Ok(Some(candidate));
            }
        }
    }
    Ok(None)
}

async fn has_phrase_hit(
    connection: &mut PgConnection,
    queries: &[ScopeQuery<'_>],
) -> sqlx::Result<bool> {
    let hits = find_phrase_hits(connection, queries, Rank::Phrase, Some(1)).await?;
    Ok(!hits.is_empty())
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
