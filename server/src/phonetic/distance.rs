//! The weighted edit distance between a query and the best substring of a text.
//!
//! The table has one column per letter of the text and one row per letter of the query. Both are
//! read backwards, so the last row holds the cost of the best match that starts at each letter.

use wide::u8x32;

use super::costs::{REPETITION, get_insertion_cost};

pub const ALPHABET_SIZE: usize = 26;
pub const LANE_COUNT: usize = 32;

/// One cost for each of `LANE_COUNT` segments of the text. With `[u8; 32]` in place of this
/// aligned vector, a scan takes twice as long in some processes.
pub type Lanes = u8x32;

/// A cell of the table. Costs saturate at `u8::MAX`, which stands for no match.
pub trait Cell: Copy {
    type Cost: Copy;
    const UNMATCHED: Self;

    fn convert_cost(cost: u8) -> Self::Cost;
    fn add_cost(self, cost: Self::Cost) -> Self;
    fn select_minimum(self, other: Self) -> Self;
}

impl Cell for Lanes {
    type Cost = Lanes;
    const UNMATCHED: Self = Lanes::splat(u8::MAX);

    fn convert_cost(cost: u8) -> Lanes {
        Lanes::splat(cost)
    }

    fn add_cost(self, cost: Lanes) -> Self {
        self.saturating_add(cost)
    }

    fn select_minimum(self, other: Self) -> Self {
        self.min(other)
    }
}

/// A cell that also records the position, exclusive, at which its match ends.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub struct Alignment {
    pub cost: u8,
    pub end: usize,
}

impl Cell for Alignment {
    type Cost = u8;
    const UNMATCHED: Self = Self {
        cost: u8::MAX,
        end: 0,
    };

    fn convert_cost(cost: u8) -> u8 {
        cost
    }

    fn add_cost(self, cost: u8) -> Self {
        Self {
            cost: self.cost.saturating_add(cost),
            end: self.end,
        }
    }

    fn select_minimum(self, other: Self) -> Self {
        self.min(other)
    }
}

/// The edit costs of one letter of the text.
pub struct LetterCosts<Cost> {
    /// Indexed by the query letter's position in the alphabet.
    pub substitution: [Cost; ALPHABET_SIZE],
    pub deletion: Cost,
}

struct Row<C: Cell> {
    alphabet_index: usize,
    insertion_cost: C::Cost,
    cell: C,
}

/// The current column of the table.
pub struct Column<C: Cell> {
    empty_match: C,
    rows: Vec<Row<C>>,
}

impl<C: Cell> Column<C> {
    /// `query` holds lowercase ASCII letters only.
    pub fn new(query: &[u8]) -> Self {
        let rows = query.iter().rev().map(|&letter| Row {
            alphabet_index: usize::from(letter - b'a'),
            insertion_cost: C::convert_cost(get_insertion_cost(letter)),
            cell: C::UNMATCHED,
        });
        Self {
            empty_match: C::UNMATCHED,
            rows: rows.collect(),
        }
    }

    /// Moves one letter towards the start of the text and returns the best match that starts there.
    /// `empty_match` holds the cost of ending a match just before that letter.
    pub fn advance(&mut self, costs: &LetterCosts<C::Cost>, empty_match: C) -> C {
        let repetition_cost = C::convert_cost(REPETITION);
        let mut diagonal = self.empty_match;
        let mut above = empty_match;
        let mut substituted = C::UNMATCHED;
        for row in &mut self.rows {
            let repeated = row
                .cell
                .select_minimum(substituted)
                .add_cost(repetition_cost);
            substituted = diagonal
                .select_minimum(repeated)
                .add_cost(costs.substitution[row.alphabet_index]);
            let deleted = row.cell.add_cost(costs.deletion);
            let inserted = above.add_cost(row.insertion_cost);
            diagonal = row.cell;
            above = substituted.select_minimum(deleted).select_minimum(inserted);
            row.cell = above;
        }
        self.empty_match = empty_match;
        above
    }
}
