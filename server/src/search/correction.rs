//! Corrects a query in which some words have no match.

use std::cmp::Reverse;

use super::query::QueryWord;
use super::spelling::{MAX_CANDIDATE_COUNT, list_candidates};
use crate::index::vocabulary::Vocabulary;

/// Bounds the work per request, since each correction scans the vocabularies.
const MAX_UNKNOWN_WORD_COUNT: usize = 5;

/// Lists corrected queries, the most likely first. The list is empty when every word has a match,
/// or when some word has no plausible correction.
pub fn list_corrected_queries(words: &[QueryWord], vocabularies: &[&Vocabulary]) -> Vec<String> {
    let known_words = select_known_words(words, vocabularies);
    if !(1..=MAX_UNKNOWN_WORD_COUNT).contains(&(words.len() - known_words.len())) {
        return Vec::new();
    }
    // All words must match within one text, so only a text with the known words can give results.
    let candidate_vocabularies: Vec<&Vocabulary> = vocabularies
        .iter()
        .copied()
        .filter(|vocabulary| known_words.iter().all(|word| word.has_match(vocabulary)))
        .collect();
    let candidate_lists: Vec<Vec<String>> = words
        .iter()
        .map(|word| {
            if known_words.contains(&word) {
                vec![word.text.clone()]
            } else {
                list_candidates(&word.text, &candidate_vocabularies)
            }
        })
        .collect();
    combine_candidates(&candidate_lists)
}

/// Returns the words that need no correction. A typo can be a word of another language, so when
/// one text has most of the known words, the others count as unknown.
fn select_known_words<'a>(
    words: &'a [QueryWord],
    vocabularies: &[&Vocabulary],
) -> Vec<&'a QueryWord> {
    let known_words: Vec<&QueryWord> = words
        .iter()
        .filter(|word| {
            vocabularies
                .iter()
                .any(|vocabulary| word.has_match(vocabulary))
        })
        .collect();
    vocabularies
        .iter()
        .map(|vocabulary| {
            let words = known_words.iter().copied();
            words
                .filter(|word| word.has_match(vocabulary))
                .collect::<Vec<_>>()
        })
        .min_by_key(|words| Reverse(words.len()))
        .filter(|words| 2 * words.len() > known_words.len())
        .unwrap_or(known_words)
}

/// Joins every word's best candidate, then the same with one word's next candidate at a time.
fn combine_candidates(candidate_lists: &[Vec<String>]) -> Vec<String> {
    let best_candidates: Option<Vec<&str>> = candidate_lists
        .iter()
        .map(|candidates| candidates.first().map(String::as_str))
        .collect();
    let Some(best_candidates) = best_candidates else {
        return Vec::new();
    };
    let mut queries = vec![best_candidates.join(" ")];
    for candidate_index in 1..MAX_CANDIDATE_COUNT {
        for (word_index, candidates) in candidate_lists.iter().enumerate() {
            if let Some(candidate) = candidates.get(candidate_index) {
                let mut texts = best_candidates.clone();
                texts[word_index] = candidate;
                queries.push(texts.join(" "));
            }
        }
    }
    queries.truncate(MAX_CANDIDATE_COUNT);
    queries
}
