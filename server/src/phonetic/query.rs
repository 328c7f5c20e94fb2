use super::costs::{ANY_VOWEL, get_cost_limit, get_cost_margin, is_vowel};

/// Bounds the work per query. Later letters, past about 20 words, are ignored.
pub const MAX_QUERY_LENGTH: usize = 128;

/// Fewer consonants than this fit too many words to be read as a skeleton.
const MIN_SKELETON_LENGTH: usize = 3;

pub struct Query {
    /// Lowercase ASCII letters, at most `MAX_QUERY_LENGTH`.
    pub letters: Vec<u8>,
    /// The highest cost of the best match.
    pub cost_limit: u8,
    /// How much more than the best match another match may cost.
    pub cost_margin: u8,
}

impl Query {
    pub fn parse(text: &str) -> Self {
        let letters: Vec<u8> = text
            .bytes()
            .filter(u8::is_ascii_lowercase)
            .take(MAX_QUERY_LENGTH)
            .collect();
        if letters.len() >= MIN_SKELETON_LENGTH && !letters.iter().copied().any(is_vowel) {
            return Self::from_skeleton(&letters);
        }
        Self {
            cost_limit: get_cost_limit(letters.len()),
            cost_margin: get_cost_margin(letters.len()),
            letters,
        }
    }

    /// A query with no vowel, such as "rhmn", matches its consonants with any vowels between them.
    /// That fits many words, so it gets no typo tolerance.
    fn from_skeleton(consonants: &[u8]) -> Self {
        let letters = consonants
            .iter()
            .flat_map(|&consonant| [consonant, ANY_VOWEL])
            .take(MAX_QUERY_LENGTH);
        Self {
            letters: letters.collect(),
            cost_limit: consonants.len().div_ceil(2) as u8,
            cost_margin: 1,
        }
    }
}
