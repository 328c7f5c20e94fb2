//! Formats a paragraph as a snippet. The app's offline search produces the same format.

use std::collections::BTreeSet;
use std::ops::Range;

const MAX_UNCUT_WORD_COUNT: usize = 36;
const WORD_COUNT_BEFORE_ANCHOR: usize = 8;
pub const WORD_COUNT_FROM_ANCHOR: usize = 22;

/// Indexes of display words.
pub struct Highlight {
    pub word_indexes: BTreeSet<usize>,
    /// The word around which a long paragraph is cut.
    pub anchor_index: usize,
}

pub fn format_snippet(words: &[&str], highlight: &Highlight) -> String {
    let window = select_window(words.len(), highlight.anchor_index);
    let flagged_words: Vec<(&str, bool)> = window
        .clone()
        .map(|index| (words[index], highlight.word_indexes.contains(&index)))
        .collect();

    let mut parts = Vec::new();
    if window.start > 0 {
        parts.push("…".to_owned());
    }
    for run in flagged_words.chunk_by(|left, right| left.1 == right.1) {
        let (_, is_highlighted) = run[0];
        let text = run
            .iter()
            .map(|&(word, _)| word)
            .collect::<Vec<_>>()
            .join(" ");
        parts.push(if is_highlighted {
            emphasize_text(&text)
        } else {
            escape_html(&text)
        });
    }
    if window.end < words.len() {
        parts.push("…".to_owned());
    }
    parts.join(" ")
}

fn select_window(word_count: usize, anchor_index: usize) -> Range<usize> {
    if word_count <= MAX_UNCUT_WORD_COUNT {
        return 0..word_count;
    }
    let length = WORD_COUNT_BEFORE_ANCHOR + WORD_COUNT_FROM_ANCHOR;
    let start = anchor_index
        .saturating_sub(WORD_COUNT_BEFORE_ANCHOR)
        .min(word_count - length);
    start..start + length
}

/// Wraps `text` in `<em>`, leaving the punctuation at its edges outside.
fn emphasize_text(text: &str) -> String {
    let is_punctuation =
        |character: char| character.is_ascii_punctuation() || "“”‘’".contains(character);
    let (leading, rest) = text.split_at(text.len() - text.trim_start_matches(is_punctuation).len());
    let (inner, trailing) = rest.split_at(rest.trim_end_matches(is_punctuation).len());
    format!(
        "{}<em>{}</em>{}",
        escape_html(leading),
        escape_html(inner),
        escape_html(trailing)
    )
}

fn escape_html(text: &str) -> String {
    text.replace('&', "&amp;")
        .replace('<', "&lt;")
        .replace('>', "&gt;")
}
