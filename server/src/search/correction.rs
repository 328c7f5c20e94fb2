//! Replaces each query word that has no match with the word most likely intended.

use super::query::QueryWord;
use crate::index::spelling_distance::{Cost, LetterSummary, compute_spelling_distance};
use crate::index::vocabulary::Vocabulary;

/// Bounds the work per request, since each correction scans the vocabularies.
const MAX_CORRECTION_COUNT: usize = 5;
const MIN_JOINED_WORD_LENGTH: usize = 2;
/// One unit of cost weighs as much as a word being e^0.8 times as frequent.
const COST_WEIGHT: f64 = 0.8;

/// Returns the text of every word after correction, or `None` when no word needs one or some word
/// has no plausible one.
pub fn correct_words(words: &[QueryWord], vocabularies: &[&Vocabulary]) -> Option<Vec<String>> {
    let is_known = |word: &QueryWord| {
        vocabularies
            .iter()
            .any(|vocabulary| word.has_match(vocabulary))
    };
    let (known_words, unknown_words): (Vec<_>, Vec<_>) =
        words.iter().partition(|word| is_known(word));
    if !(1..=MAX_CORRECTION_COUNT).contains(&unknown_words.len()) {
        return None;
    }
    // All words must match within one text, so only a text with the known words can give results.
    let candidate_vocabularies: Vec<&Vocabulary> = vocabularies
        .iter()
        .copied()
        .filter(|vocabulary| known_words.iter().all(|word| word.has_match(vocabulary)))
        .collect();
    let mut corrected_texts = Vec::new();
    for word in words {
        if is_known(word) {
            corrected_texts.push(word.text.clone());
        } else if let Some(correction) = find_correction(&word.text, &candidate_vocabularies) {
            corrected_texts.push(correction.to_owned());
        } else {
            let halves = split_joined_words(&word.text, &candidate_vocabularies)?;
            corrected_texts.extend(halves.map(str::to_owned));
        }
    }
    Some(corrected_texts)
}

/// Finds two words that were typed without the space between them, as is common in Urdu.
fn split_joined_words<'a>(
    typed_word: &'a str,
    vocabularies: &[&Vocabulary],
) -> Option<[&'a str; 2]> {
    let is_word = |vocabulary: &Vocabulary, text: &str| {
        !vocabulary.find_entries(text, false).is_empty()
            && text.chars().filter(|letter| letter.is_alphabetic()).count()
                >= MIN_JOINED_WORD_LENGTH
    };
    typed_word
        .char_indices()
        .map(|(index, _)| [&typed_word[..index], &typed_word[index..]])
        .find(|halves| {
            vocabularies
                .iter()
                .any(|vocabulary| halves.iter().all(|half| is_word(vocabulary, half)))
        })
}

fn find_correction<'a>(typed_word: &str, vocabularies: &[&'a Vocabulary]) -> Option<&'a str> {
    let typed: Vec<char> = typed_word.chars().collect();
    if typed.iter().any(char::is_ascii_digit) {
        return None;
    }
    let (max_edit_count, max_cost) = get_edit_limits(typed.len())?;
    let typed_letters = LetterSummary::new(typed_word);

    let mut candidates = Vec::new();
    let mut intended = Vec::new();
    for vocabulary in vocabularies {
        for entry in vocabulary.entries() {
            if typed_letters.count_required_edits(entry.letters) > max_edit_count {
                continue;
            }
            intended.clear();
            intended.extend(entry.word.chars());
            if let Some(cost) = compute_spelling_distance(&typed, &intended, max_cost) {
                let score =
                    vocabulary.compute_frequency(entry).ln() - COST_WEIGHT * f64::from(cost);
                candidates.push((score, &*entry.word));
            }
        }
    }
    let best_candidate = candidates
        .into_iter()
        .max_by(|left, right| left.0.total_cmp(&right.0));
    best_candidate.map(|(_, word)| word)
}

/// The number and the cost of the edits that a word of `length` letters may need.
fn get_edit_limits(length: usize) -> Option<(u32, Cost)> {
    match length {
        0..=2 => None,
        3..=4 => Some((1, 12)),
        5..=7 => Some((2, 19)),
        _ => Some((3, 26)),
    }
}
