//! Finds the words that one misspelled word was probably meant to be.

use rustc_hash::FxHashSet;

use crate::index::spelling_distance::{
    Cost, LetterSummary, SAME_SOUND_COST, compute_spelling_distance,
};
use crate::index::vocabulary::Vocabulary;

pub const MAX_CANDIDATE_COUNT: usize = 4;
const MIN_JOINED_WORD_LENGTH: usize = 2;
const OMITTED_SPACE_COST: Cost = 10;
/// One unit of cost weighs as much as a word being e^0.8 times as frequent.
const COST_WEIGHT: f64 = 0.8;
/// Spellings by ear that an edit distance between single letters overestimates.
const RESPELLINGS: [(&str, &str); 5] = [
    ("f", "ph"),
    ("ph", "f"),
    ("ite", "ight"),
    ("shon", "tion"),
    ("shun", "tion"),
];

/// Lists replacements for `typed_word`, the most likely first.
pub fn list_candidates(typed_word: &str, vocabularies: &[&Vocabulary]) -> Vec<String> {
    if typed_word.contains(|character: char| character.is_ascii_digit()) {
        return Vec::new();
    }
    let mut spellings = vec![(typed_word.to_owned(), 0)];
    for (typed, intended) in RESPELLINGS {
        if typed_word.contains(typed) {
            spellings.push((typed_word.replacen(typed, intended, 1), SAME_SOUND_COST));
        }
    }

    let mut candidates = Vec::new();
    for vocabulary in vocabularies {
        for (spelling, respelling_cost) in &spellings {
            candidates.extend(find_near_words(spelling, *respelling_cost, vocabulary));
        }
        candidates.extend(find_joined_words(typed_word, vocabulary));
    }
    candidates.sort_by(|left, right| right.score.total_cmp(&left.score));

    let mut seen_texts = FxHashSet::default();
    let texts = candidates.into_iter().map(|candidate| candidate.text);
    texts
        .filter(|text| seen_texts.insert(text.clone()))
        .take(MAX_CANDIDATE_COUNT)
        .collect()
}

struct Candidate {
    text: String,
    /// Higher is more likely.
    score: f64,
}

impl Candidate {
    fn new(text: String, frequency: f64, cost: Cost) -> Self {
        let score = frequency.ln() - COST_WEIGHT * f64::from(cost);
        Self { text, score }
    }
}

fn find_near_words(spelling: &str, initial_cost: Cost, vocabulary: &Vocabulary) -> Vec<Candidate> {
    let typed: Vec<char> = spelling.chars().collect();
    let Some((max_edit_count, max_cost)) = get_edit_limits(typed.len()) else {
        return Vec::new();
    };
    let typed_letters = LetterSummary::new(spelling);
    let entries = vocabulary.entries().iter();
    entries
        .filter(|entry| typed_letters.count_required_edits(entry.letters) <= max_edit_count)
        .filter_map(|entry| {
            let intended: Vec<char> = entry.word.chars().collect();
            let cost = compute_spelling_distance(&typed, &intended, max_cost - initial_cost)?;
            let frequency = vocabulary.compute_frequency(entry);
            Some(Candidate::new(
                entry.word.to_string(),
                frequency,
                initial_cost + cost,
            ))
        })
        .collect()
}

/// The number and the cost of the edits that a word of `length` letters may need.
fn get_edit_limits(length: usize) -> Option<(u32, Cost)> {
    match length {
        0..=2 => None,
        3..=4 => Some((1, 12)),
        5 => Some((2, 15)),
        6..=7 => Some((2, 19)),
        _ => Some((3, 26)),
    }
}

/// Finds pairs of words that were typed without the space between them, as is common in Urdu.
fn find_joined_words(typed_word: &str, vocabulary: &Vocabulary) -> Vec<Candidate> {
    let find_frequency = |word: &str| {
        let entries = vocabulary.find_entries(word, false);
        let entry = entries.iter().find(|entry| entry.word == entry.token)?;
        (word.chars().count() >= MIN_JOINED_WORD_LENGTH)
            .then(|| vocabulary.compute_frequency(entry))
    };
    typed_word
        .char_indices()
        .filter_map(|(index, _)| {
            let (first, second) = typed_word.split_at(index);
            let frequency = find_frequency(first)? * find_frequency(second)?;
            Some(Candidate::new(
                format!("{first} {second}"),
                frequency,
                OMITTED_SPACE_COST,
            ))
        })
        .collect()
}
