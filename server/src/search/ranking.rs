//! Finds the documents that match, on PostgreSQL's GIN index, and orders them.

use rustc_hash::FxHashSet;
use sqlx::PgConnection;

use super::query::ScopeQuery;
use crate::index::scope::TextScope;

/// Best first.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum Rank {
    Phrase,
    ExactWords,
    LooseWords,
    PhraseVariant,
}

#[derive(Clone, Copy)]
pub struct Hit<'a> {
    pub rank: Rank,
    pub verse_index: i32,
    /// The query that found the document.
    pub query: &'a ScopeQuery<'a>,
}

/// Finds every document in which all words match.
pub async fn find_word_hits<'a>(
    connection: &mut PgConnection,
    queries: &'a [ScopeQuery<'a>],
) -> sqlx::Result<Vec<Hit<'a>>> {
    let exact_tsqueries: Vec<_> = queries
        .iter()
        .map(ScopeQuery::format_exact_tsquery)
        .collect();
    let loose_tsqueries: Vec<_> = queries
        .iter()
        .map(ScopeQuery::format_loose_tsquery)
        .collect();
    let rows = sqlx::query!(
        r#"SELECT
             ARRAY(SELECT verse_index FROM search_documents WHERE lexemes @@ exact::tsquery) AS "exact!",
             ARRAY(SELECT verse_index FROM search_documents WHERE lexemes @@ loose::tsquery) AS "loose!"
           FROM unnest($1::text[], $2::text[]) WITH ORDINALITY AS query (exact, loose, position)
           ORDER BY position"#,
        &exact_tsqueries,
        &loose_tsqueries
    )
    .fetch_all(connection)
    .await?;

    let mut hits = Vec::new();
    for (query, row) in queries.iter().zip(rows) {
        hits.extend(create_hits(query, Rank::ExactWords, row.exact));
        hits.extend(create_hits(query, Rank::LooseWords, row.loose));
    }
    Ok(hits)
}

/// Finds, for each query, the first `limit` documents that hold it as an exact phrase.
pub async fn find_phrase_hits<'a>(
    connection: &mut PgConnection,
    queries: &'a [ScopeQuery<'a>],
    rank: Rank,
    limit: Option<i64>,
) -> sqlx::Result<Vec<Hit<'a>>> {
    let tsqueries: Vec<_> = queries
        .iter()
        .map(ScopeQuery::format_phrase_tsquery)
        .collect();
    let phrases: Vec<_> = queries.iter().map(ScopeQuery::format_phrase).collect();
    // OFFSET 0 keeps the sort below the filter, so no text is read once the limit is reached.
    let rows = sqlx::query_scalar!(
        r#"SELECT ARRAY(
             SELECT verse_index
             FROM (
               SELECT verse_index, normalized_text FROM search_documents
               WHERE lexemes @@ pairs::tsquery
               ORDER BY verse_index OFFSET 0
             ) AS candidate
             WHERE strpos(normalized_text, phrase) > 0
             ORDER BY verse_index LIMIT $3
           ) AS "verse_indexes!"
           FROM unnest($1::text[], $2::text[]) WITH ORDINALITY AS query (pairs, phrase, position)
           ORDER BY position"#,
        &tsqueries,
        &phrases,
        limit
    )
    .fetch_all(connection)
    .await?;

    let hits = queries.iter().zip(rows);
    Ok(hits
        .flat_map(|(query, verse_indexes)| create_hits(query, rank, verse_indexes))
        .collect())
}

fn create_hits<'a>(
    query: &'a ScopeQuery<'a>,
    rank: Rank,
    verse_indexes: Vec<i32>,
) -> impl Iterator<Item = Hit<'a>> {
    verse_indexes.into_iter().map(move |verse_index| Hit {
        rank,
        verse_index,
        query,
    })
}

/// Sorts `hits` into result order, and keeps the best hit of each verse and of each block.
pub fn order_hits(hits: &mut Vec<Hit>) {
    hits.sort_by_key(|hit| {
        let scope = hit.query.scope;
        (hit.rank, scope.is_commentary(), hit.verse_index, scope)
    });
    let mut seen_results = FxHashSet::<(i32, Option<TextScope>)>::default();
    hits.retain(|hit| {
        let commentary_scope = Some(hit.query.scope).filter(|scope| scope.is_commentary());
        seen_results.insert((hit.verse_index, commentary_scope))
    });
}
