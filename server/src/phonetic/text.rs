//! The keys of all verses as one sequence of letters.

use std::array;

use super::costs::{
    VERSE_BOUNDARY, get_deletion_cost, get_end_cost, get_start_cost, get_substitution_cost,
};
use super::distance::{ALPHABET_SIZE, LetterCosts};

const VERSE_SEPARATOR: u8 = b'\n';

#[derive(Clone, Copy)]
pub struct Letter {
    byte: u8,
    /// The cost of a match that starts with this letter.
    pub start_cost: u8,
    /// The cost of a match that ends just before this letter.
    pub end_cost: u8,
    pub verse_index: u16,
    pub word_index: u16,
}

impl Letter {
    /// Fills the lanes past the end of the text. No match starts or ends in it.
    pub const PADDING: Self = Self {
        byte: VERSE_SEPARATOR,
        start_cost: u8::MAX,
        end_cost: u8::MAX,
        verse_index: 0,
        word_index: 0,
    };

    pub fn get_costs(self) -> LetterCosts<u8> {
        if self.byte == VERSE_SEPARATOR {
            return LetterCosts {
                substitution: [u8::MAX; ALPHABET_SIZE],
                deletion: VERSE_BOUNDARY,
            };
        }
        LetterCosts {
            substitution: array::from_fn(|index| {
                get_substitution_cost(b'a' + index as u8, self.byte)
            }),
            deletion: get_deletion_cost(self.byte),
        }
    }
}

/// Returns the letters of every word, with a separator after each verse.
pub fn join_keys(keys: &[impl AsRef<str>]) -> Vec<Letter> {
    let mut letters = Vec::new();
    for (verse_index, key) in (0..=u16::MAX).zip(keys) {
        let words: Vec<&str> = key.as_ref().split(' ').collect();
        let mut end_cost = u8::MAX;
        for (word_index, word) in (0..=u16::MAX).zip(&words) {
            let is_last_word = usize::from(word_index) + 1 == words.len();
            let word = word.as_bytes();
            for (index, &byte) in word.iter().enumerate() {
                letters.push(Letter {
                    byte,
                    start_cost: get_start_cost(&word[..index]),
                    end_cost,
                    verse_index,
                    word_index,
                });
                end_cost = get_end_cost(&word[index + 1..], is_last_word);
            }
        }
        letters.push(Letter {
            end_cost,
            verse_index,
            ..Letter::PADDING
        });
    }
    letters
}
