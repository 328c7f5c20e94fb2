//! An edit distance in which the mistakes that people often make cost less than other edits.

use std::sync::LazyLock;

use rustc_hash::FxHashMap;

/// Costs are in tenths of one arbitrary edit.
pub type Cost = u32;

pub const SAME_SOUND_COST: Cost = 3;
const REPEATED_LETTER_COST: Cost = 4;
const TRANSPOSITION_COST: Cost = 6;
const OMITTED_VOWEL_COST: Cost = 6;
const OMITTED_CONSONANT_COST: Cost = 7;
const SIMILAR_SOUND_COST: Cost = 7;
const EXTRA_VOWEL_COST: Cost = 8;
const EXTRA_CONSONANT_COST: Cost = 9;
const ADJACENT_KEY_COST: Cost = 9;
const SUBSTITUTION_COST: Cost = 12;
/// Added when the first letters differ, which is rare in a real mistake.
const FIRST_LETTER_COST: Cost = 3;

const VOWELS: [char; 10] = ['a', 'e', 'i', 'o', 'u', 'y', 'ا', 'و', 'ي', 'ے'];
// Space-separated groups of letters that are mistaken for each other.
const SAME_SOUNDS: &str = "سصث زذضظ تط حه";
const SIMILAR_SOUNDS: [&str; 2] = [
    "aeiouy ckq csz dt bp fv vw gj jz mn",
    "دضڈ دذ تطٹ ته تث حخ قك اعء اي اه يے نں رڑ",
];
const KEYBOARD_ROWS: [&str; 3] = ["qwertyuiop", "asdfghjkl", "zxcvbnm"];

/// A word's length and set of letters, which rule out most of a vocabulary without a distance.
#[derive(Clone, Copy)]
pub struct LetterSummary {
    letter_bits: u64,
    length: u32,
}

impl LetterSummary {
    pub fn new(word: &str) -> Self {
        let mut summary = Self {
            letter_bits: 0,
            length: 0,
        };
        for letter in word.chars() {
            summary.letter_bits |= 1 << (u32::from(letter) % u64::BITS);
            summary.length += 1;
        }
        summary
    }

    /// A lower bound of the number of edits between the two words.
    pub fn count_required_edits(self, other: Self) -> u32 {
        let removed_count = (self.letter_bits & !other.letter_bits).count_ones();
        let added_count = (other.letter_bits & !self.letter_bits).count_ones();
        let length_difference = self.length.abs_diff(other.length);
        removed_count.max(added_count).max(length_difference)
    }
}

/// The cost of typing `typed` for `intended`, or `None` when it exceeds `max_cost`.
pub fn compute_spelling_distance(
    typed: &[char],
    intended: &[char],
    max_cost: Cost,
) -> Option<Cost> {
    let first_letter_cost = if typed.first() == intended.first() {
        0
    } else {
        FIRST_LETTER_COST
    };
    // costs[row * width + column] compares the first `row` typed and `column` intended letters.
    let width = intended.len() + 1;
    let mut costs = vec![first_letter_cost; (typed.len() + 1) * width];
    for column in 1..width {
        costs[column] = costs[column - 1] + get_omission_cost(intended, column - 1);
    }
    for row in 1..=typed.len() {
        let extra_cost = get_extra_letter_cost(typed, row - 1);
        costs[row * width] = costs[(row - 1) * width] + extra_cost;
        for column in 1..width {
            let cell = row * width + column;
            let (typed_letter, intended_letter) = (typed[row - 1], intended[column - 1]);
            let substitution_cost = get_substitution_cost(typed_letter, intended_letter);
            let mut cost = (costs[cell - width] + extra_cost)
                .min(costs[cell - 1] + get_omission_cost(intended, column - 1))
                .min(costs[cell - width - 1] + substitution_cost);
            let is_transposition = row > 1
                && column > 1
                && typed_letter == intended[column - 2]
                && typed[row - 2] == intended_letter;
            if is_transposition {
                cost = cost.min(costs[cell - 2 * width - 2] + TRANSPOSITION_COST);
            }
            costs[cell] = cost;
        }
        let last_two_rows = &costs[(row - 1) * width..(row + 1) * width];
        if last_two_rows.iter().all(|&cost| cost > max_cost) {
            return None;
        }
    }
    costs.pop().filter(|&cost| cost <= max_cost)
}

fn get_omission_cost(intended: &[char], index: usize) -> Cost {
    if is_repeated(intended, index) {
        REPEATED_LETTER_COST
    } else if VOWELS.contains(&intended[index]) {
        OMITTED_VOWEL_COST
    } else {
        OMITTED_CONSONANT_COST
    }
}

fn get_extra_letter_cost(typed: &[char], index: usize) -> Cost {
    if is_repeated(typed, index) {
        REPEATED_LETTER_COST
    } else if VOWELS.contains(&typed[index]) {
        EXTRA_VOWEL_COST
    } else {
        EXTRA_CONSONANT_COST
    }
}

fn is_repeated(word: &[char], index: usize) -> bool {
    index > 0 && word[index] == word[index - 1]
}

fn get_substitution_cost(typed: char, intended: char) -> Cost {
    if typed == intended {
        return 0;
    }
    SUBSTITUTION_COSTS
        .get(&(typed, intended))
        .copied()
        .unwrap_or(SUBSTITUTION_COST)
}

/// The pairs of letters, in both orders, whose substitution costs less than `SUBSTITUTION_COST`.
static SUBSTITUTION_COSTS: LazyLock<FxHashMap<(char, char), Cost>> = LazyLock::new(|| {
    let mut costs = FxHashMap::default();
    for row in KEYBOARD_ROWS {
        for (left, right) in row.chars().zip(row.chars().skip(1)) {
            costs.insert((left, right), ADJACENT_KEY_COST);
            costs.insert((right, left), ADJACENT_KEY_COST);
        }
    }
    let similar_groups = SIMILAR_SOUNDS.iter().flat_map(|groups| groups.split(' '));
    let groups = similar_groups
        .map(|group| (group, SIMILAR_SOUND_COST))
        .chain(SAME_SOUNDS.split(' ').map(|group| (group, SAME_SOUND_COST)));
    for (group, cost) in groups {
        for typed in group.chars() {
            costs.extend(group.chars().map(|intended| ((typed, intended), cost)));
        }
    }
    costs
});
