//! Search by sound: ranks verses by the weighted edit distance between a reduced query and the best
//! substring of their phonetic keys.
//!
//! Every query scans the whole text, so totals are exact. The text is cut into `LANE_COUNT`
//! segments that are scanned side by side, one per SIMD lane.

mod costs;
mod distance;
mod query;
#[cfg(test)]
mod tests;
mod text;

use std::array;
use std::ops::Range;

use distance::{Alignment, Cell, Column, LANE_COUNT, Lanes, LetterCosts};
use query::{MAX_QUERY_LENGTH, Query};
use text::{Letter, join_keys};

/// The most letters of text that a match spans per letter of its query.
const MAX_MATCH_LENGTH_RATIO: usize = 2;

#[derive(Debug, PartialEq, Eq)]
pub struct PhoneticMatch {
    pub verse_index: usize,
    /// Indexes of display words. A match that continues into the next verse ends at the last word.
    pub word_range: Range<usize>,
}

#[derive(Debug, PartialEq, Eq)]
pub struct PhoneticPage {
    pub total: usize,
    pub matches: Vec<PhoneticMatch>,
}

/// The letters at one offset of all segments.
struct LaneLetters {
    costs: LetterCosts<Lanes>,
    start_costs: Lanes,
    end_costs: Lanes,
}

/// Orders by cost, then by position in the text, which is Quran order.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
struct Candidate {
    cost: u8,
    start: usize,
}

pub struct PhoneticIndex {
    letters: Vec<Letter>,
    verse_count: usize,
    segment_length: usize,
    /// Runs past `segment_length`, so that a lane also finds matches that end in the next segment.
    lane_letters: Vec<LaneLetters>,
}

impl PhoneticIndex {
    /// `keys` holds every verse's phonetic key, in Quran order.
    pub fn new(keys: &[impl AsRef<str>]) -> Self {
        let letters = join_keys(keys);
        let segment_length = letters.len().div_ceil(LANE_COUNT);
        let lane_letters = (0..segment_length + get_max_match_length(MAX_QUERY_LENGTH))
            .map(|offset| {
                interleave_letters(array::from_fn(|lane| {
                    let letter = letters.get(lane * segment_length + offset);
                    letter.copied().unwrap_or(Letter::PADDING)
                }))
            })
            .collect();
        Self {
            letters,
            verse_count: keys.len(),
            segment_length,
            lane_letters,
        }
    }

    /// Returns a page of the verses in which a match starts, best first. Characters of `query`
    /// outside `a` to `z` are ignored.
    pub fn search(&self, query: &str, offset: usize, limit: usize) -> PhoneticPage {
        let query = Query::parse(query);
        let candidates = self.rank_verses(&query);
        let page = candidates.iter().skip(offset).take(limit);
        PhoneticPage {
            total: candidates.len(),
            matches: page
                .map(|candidate| self.locate_match(&query.letters, candidate.start))
                .collect(),
        }
    }

    fn rank_verses(&self, query: &Query) -> Vec<Candidate> {
        if query.letters.is_empty() {
            return Vec::new();
        }
        let candidates = self.scan_text(&query.letters, query.cost_limit.max(query.cost_margin));
        let mut candidates = remove_overlaps(&candidates, query.letters.len());
        candidates.sort_unstable();
        match candidates.first().copied() {
            Some(best) if best.cost <= query.cost_limit => {
                candidates.retain(|candidate| candidate.cost - best.cost <= query.cost_margin);
                candidates
            }
            _ => Vec::new(),
        }
    }

    /// Returns the best candidate of each verse that has one within `cost_limit`, in Quran order.
    fn scan_text(&self, query: &[u8], cost_limit: u8) -> Vec<Candidate> {
        let mut best_by_verse: Vec<Option<Candidate>> = vec![None; self.verse_count];
        let mut column = Column::<Lanes>::new(query);
        for (offset, letters) in self.lane_letters.iter().enumerate().rev() {
            let costs = column
                .advance(&letters.costs, letters.end_costs)
                .add_cost(letters.start_costs);
            if costs.reduce_min() > cost_limit || offset >= self.segment_length {
                continue;
            }
            for (lane, cost) in costs.to_array().into_iter().enumerate() {
                if cost <= cost_limit {
                    let start = lane * self.segment_length + offset;
                    let candidate = Candidate { cost, start };
                    let best = &mut best_by_verse[usize::from(self.letters[start].verse_index)];
                    *best = Some(best.map_or(candidate, |best| best.min(candidate)));
                }
            }
        }
        best_by_verse.into_iter().flatten().collect()
    }

    /// Returns the words of the best match that starts at `start`.
    fn locate_match(&self, query: &[u8], start: usize) -> PhoneticMatch {
        let window_end = (start + get_max_match_length(query.len())).min(self.letters.len());
        let mut column = Column::<Alignment>::new(query);
        let mut alignment = Alignment::UNMATCHED;
        for end in (start..window_end).rev() {
            let letter = self.letters[end];
            let cost = letter.end_cost;
            alignment = column.advance(&letter.get_costs(), Alignment { cost, end });
        }
        let first = self.letters[start];
        let last_word_index = self.letters[start..alignment.end.max(start)]
            .iter()
            .filter(|letter| letter.verse_index == first.verse_index)
            .map(|letter| letter.word_index)
            .fold(first.word_index, u16::max);
        PhoneticMatch {
            verse_index: usize::from(first.verse_index),
            word_range: usize::from(first.word_index)..usize::from(last_word_index) + 1,
        }
    }
}

fn get_max_match_length(query_length: usize) -> usize {
    (query_length + 2) * MAX_MATCH_LENGTH_RATIO
}

fn interleave_letters(letters: [Letter; LANE_COUNT]) -> LaneLetters {
    let costs = letters.map(Letter::get_costs);
    LaneLetters {
        costs: LetterCosts {
            substitution: array::from_fn(|index| {
                Lanes::from_array(array::from_fn(|lane| costs[lane].substitution[index]))
            }),
            deletion: Lanes::from_array(array::from_fn(|lane| costs[lane].deletion)),
        },
        start_costs: Lanes::from_array(letters.map(|letter| letter.start_cost)),
        end_costs: Lanes::from_array(letters.map(|letter| letter.end_cost)),
    }
}

/// A match at the start of a verse also gives one, a few letters longer, that starts in the
/// previous verse. This keeps the later verse of each such pair, with the lower cost.
fn remove_overlaps(candidates: &[Candidate], query_length: usize) -> Vec<Candidate> {
    let mut distinct_candidates: Vec<Candidate> = Vec::with_capacity(candidates.len());
    for &candidate in candidates {
        match distinct_candidates.last_mut() {
            Some(previous) if candidate.start - previous.start <= query_length / 2 => {
                previous.cost = previous.cost.min(candidate.cost);
                previous.start = candidate.start;
            }
            _ => distinct_candidates.push(candidate),
        }
    }
    distinct_candidates
}
