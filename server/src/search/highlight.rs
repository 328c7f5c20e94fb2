//! Chooses the paragraph and the words that a result shows.

use std::cmp::Reverse;
use std::collections::BTreeSet;

use super::query::ScopeQuery;
use super::snippet::{Highlight, WORD_COUNT_FROM_ANCHOR};
use crate::index::paragraph::{Paragraph, Token};

/// Returns the index of the first paragraph that holds the phrase or, without one, of the first
/// that matches the most words.
pub fn select_paragraph(query: &ScopeQuery, paragraphs: &[&str]) -> i32 {
    let phrase = query.format_phrase();
    let phrase_index = paragraphs.iter().position(|text| text.contains(&phrase));
    let index = phrase_index.or_else(|| {
        (0..paragraphs.len()).min_by_key(|&index| {
            Reverse(count_matched_words(
                query,
                paragraphs[index].split_ascii_whitespace(),
            ))
        })
    });
    index.unwrap_or_default() as i32
}

/// Returns how many distinct query words match one of `tokens`: loosely, then exactly.
fn count_matched_words<'a>(
    query: &ScopeQuery,
    tokens: impl Iterator<Item = &'a str>,
) -> (usize, usize) {
    let mut loose_indexes = BTreeSet::new();
    let mut exact_indexes = BTreeSet::new();
    for token in tokens {
        for &index in query.find_word_indexes(token) {
            loose_indexes.insert(index);
            if query.distinct_words[index].text == token {
                exact_indexes.insert(index);
            }
        }
    }
    (loose_indexes.len(), exact_indexes.len())
}

/// Highlights the occurrences of the phrase or, without one, every matching word.
pub fn highlight_paragraph(query: &ScopeQuery, paragraph: &Paragraph) -> Highlight {
    let spellings = paragraph.split_spellings();
    spellings
        .iter()
        .find_map(|tokens| highlight_phrase(&query.phrase, tokens))
        .unwrap_or_else(|| highlight_words(query, &spellings))
}

fn highlight_phrase(phrase: &[&str], tokens: &[Token]) -> Option<Highlight> {
    let word_indexes: BTreeSet<usize> = tokens
        .windows(phrase.len())
        .filter(|window| window.iter().map(|token| &token.text).eq(phrase))
        .flat_map(|window| window[0].word_index..=window[phrase.len() - 1].word_index)
        .collect();
    Some(Highlight {
        anchor_index: *word_indexes.first()?,
        word_indexes,
    })
}

fn highlight_words(query: &ScopeQuery, spellings: &[Vec<Token>]) -> Highlight {
    let mut matching_tokens: Vec<&Token> = spellings
        .iter()
        .flatten()
        .filter(|token| !query.find_word_indexes(token.text).is_empty())
        .collect();
    matching_tokens.sort_by_key(|token| token.word_index);

    // The anchor is the first match from which the snippet shows the most query words.
    let anchor = matching_tokens
        .iter()
        .enumerate()
        .min_by_key(|(index, anchor)| {
            let visible_tokens = matching_tokens[*index..]
                .iter()
                .take_while(|token| token.word_index < anchor.word_index + WORD_COUNT_FROM_ANCHOR);
            let (loose_count, _) =
                count_matched_words(query, visible_tokens.map(|token| token.text));
            Reverse(loose_count)
        });
    Highlight {
        anchor_index: anchor.map_or(0, |(_, token)| token.word_index),
        word_indexes: matching_tokens
            .iter()
            .map(|token| token.word_index)
            .collect(),
    }
}
