//! Edit costs between a reduced query and a phonetic key. `src/quran/phonetic.ts` defines both
//! alphabets: `c` is th, `v` is dh, `x` is kh, and an uppercase letter of a key is optional.

/// The cost of an edit that no spelling convention explains. Other costs are relative to it.
const EDIT: u8 = 10;
/// The cost of an edit to a vowel, which includes w and y, or to an h.
const WEAK_EDIT: u8 = 5;
/// The cost of a second letter, on either side, that matches the same letter of the other side.
pub const REPETITION: u8 = 1;
/// The cost of a match that continues into the next verse.
pub const VERSE_BOUNDARY: u8 = 2;
/// The cost of a match that starts or ends inside a word.
const PARTIAL_WORD: u8 = 4;
/// The cost of leaving out an optional letter, a case ending or an attached particle.
const OMISSION: u8 = 1;

/// A query letter that matches any vowel or none. Reduced queries never hold it.
pub const ANY_VOWEL: u8 = b'y';

/// Conjunctions, the vocative and prepositions that are written as part of the next word, and the article.
const PARTICLES: [&str; 3] = ["ua fa ia", "bi li la ka sa", "al l"];

pub fn is_vowel(letter: u8) -> bool {
    b"aeiou".contains(&letter)
}

/// Returns the key letters for which people type `query_letter`, each with its cost.
fn get_readings(query_letter: u8) -> &'static [(u8, u8)] {
    match query_letter {
        ANY_VOWEL => &[(b'a', 0), (b'i', 0), (b'u', 0)],
        b'e' => &[(b'a', 0), (b'i', 0)],
        b'o' => &[(b'a', 0), (b'u', 0)],
        b'c' => &[(b't', 0), (b's', 3), (b'z', 2)],
        b'v' => &[(b'z', 1), (b'd', 2)],
        b'q' => &[(b'n', 0), (b'g', 1)],
        b'p' => &[(b'f', 2), (b'b', 2)],
        b's' => &[(b'c', 0), (b'z', 6), (b't', 8)],
        b'z' => &[(b'v', 1), (b'j', 5), (b'd', 6), (b's', 6)],
        b'd' => &[(b'v', 0), (b'z', 4), (b't', 7)],
        b't' => &[(b'c', 3), (b'd', 6), (b's', 8)],
        b'j' => &[(b'z', 4), (b'v', 6), (b'k', 7), (b'g', 7)],
        b'h' => &[(b'x', 1)],
        b'x' => &[(b'h', 4), (b'k', 5), (b'g', 6), (b's', 6)],
        b'k' => &[(b'q', 3), (b'x', 4), (b'g', 7)],
        b'g' => &[(b'k', 5), (b'x', 5), (b'j', 5)],
        b'm' => &[(b'n', 6)],
        b'n' => &[(b'm', 6)],
        _ => &[],
    }
}

pub fn get_substitution_cost(query_letter: u8, key_letter: u8) -> u8 {
    let key_letter = key_letter.to_ascii_lowercase();
    let readings = get_readings(query_letter);
    if query_letter == key_letter {
        0
    } else if let Some(&(_, cost)) = readings.iter().find(|(letter, _)| *letter == key_letter) {
        cost
    } else if is_vowel(query_letter) && is_vowel(key_letter) {
        WEAK_EDIT
    } else {
        EDIT
    }
}

/// Returns the cost of a letter that only the query has.
pub fn get_insertion_cost(query_letter: u8) -> u8 {
    match query_letter {
        ANY_VOWEL => 0,
        b'q' => OMISSION,
        b'h' => WEAK_EDIT,
        _ if is_vowel(query_letter) => WEAK_EDIT,
        _ => EDIT,
    }
}

/// Returns the cost of a letter that only the key has.
pub fn get_deletion_cost(key_letter: u8) -> u8 {
    match key_letter {
        b'Q' => 0,
        b'A'..=b'Z' => OMISSION,
        _ => get_insertion_cost(key_letter),
    }
}

fn is_optional(letters: &[u8]) -> bool {
    letters.iter().all(u8::is_ascii_uppercase)
}

fn is_particle_sequence(letters: &[u8]) -> bool {
    let lowercase_letters = letters.to_ascii_lowercase();
    let remainder = PARTICLES
        .iter()
        .fold(lowercase_letters.as_slice(), |remainder, particles| {
            particles
                .split(' ')
                .find_map(|particle| remainder.strip_prefix(particle.as_bytes()))
                .unwrap_or(remainder)
        });
    is_optional(&letters[letters.len() - remainder.len()..])
}

/// Returns the cost of a match that starts after `skipped_letters` of its first word.
pub fn get_start_cost(skipped_letters: &[u8]) -> u8 {
    if is_optional(skipped_letters) {
        0
    } else if is_particle_sequence(skipped_letters) {
        OMISSION
    } else {
        PARTIAL_WORD
    }
}

/// Returns the cost of a match that ends before `skipped_letters` of its last word. Reciters pause
/// at the end of a verse, so a case ending that is left out there costs nothing.
pub fn get_end_cost(skipped_letters: &[u8], is_last_word: bool) -> u8 {
    if !is_optional(skipped_letters) {
        PARTIAL_WORD
    } else if skipped_letters.is_empty() || is_last_word {
        0
    } else {
        OMISSION
    }
}

/// Returns the highest cost at which the best match of a query of `letter_count` letters counts.
/// Random letters cost more.
pub fn get_cost_limit(letter_count: usize) -> u8 {
    match letter_count {
        0..=2 => PARTIAL_WORD - 1,
        3..=5 => PARTIAL_WORD,
        _ => clamp_cost(letter_count * 5 / 2 - 10),
    }
}

/// Returns how much more than the best match another match may cost.
pub fn get_cost_margin(letter_count: usize) -> u8 {
    clamp_cost((letter_count * 2).saturating_sub(3).min(letter_count + 4))
}

/// `u8::MAX` stands for no match, so a limit stays below it.
fn clamp_cost(cost: usize) -> u8 {
    cost.min(usize::from(u8::MAX - 1)) as u8
}
