//! The distinct words of one scope, for highlighting and for spelling correction.

use std::sync::Arc;

use rustc_hash::FxHashMap;

use super::spelling_distance::LetterSummary;

/// A word that finds a token: the token itself, or one of its forms.
pub struct Entry {
    pub word: Arc<str>,
    pub token: Arc<str>,
    pub occurrence_count: u32,
    pub letters: LetterSummary,
}

pub struct TokenRecord {
    pub token: String,
    pub occurrence_count: i32,
    pub forms: Vec<String>,
    pub stem: Option<String>,
}

pub struct Vocabulary {
    /// Sorted by word.
    entries: Vec<Entry>,
    tokens_by_stem: FxHashMap<String, Vec<Arc<str>>>,
    total_occurrence_count: u32,
}

impl Vocabulary {
    pub fn new(records: Vec<TokenRecord>) -> Self {
        let mut entries = Vec::new();
        let mut tokens_by_stem = FxHashMap::<String, Vec<Arc<str>>>::default();
        let mut total_occurrence_count = 0;
        for record in records {
            let token: Arc<str> = record.token.into();
            let occurrence_count = record.occurrence_count.unsigned_abs();
            total_occurrence_count += occurrence_count;
            let forms = record.forms.into_iter().map(Arc::<str>::from);
            entries.extend(forms.chain([token.clone()]).map(|word| Entry {
                letters: LetterSummary::new(&word),
                word,
                token: token.clone(),
                occurrence_count,
            }));
            if let Some(stem) = record.stem {
                tokens_by_stem.entry(stem).or_default().push(token);
            }
        }
        entries.sort_unstable_by(|left, right| left.word.cmp(&right.word));
        entries.shrink_to_fit();
        Self {
            entries,
            tokens_by_stem,
            total_occurrence_count,
        }
    }

    pub fn entries(&self) -> &[Entry] {
        &self.entries
    }

    /// The share of the scope's running text that `entry`'s token makes up.
    pub fn compute_frequency(&self, entry: &Entry) -> f64 {
        f64::from(entry.occurrence_count) / f64::from(self.total_occurrence_count)
    }

    /// The entries whose word equals `text` or, with `is_prefix`, starts with it.
    pub fn find_entries(&self, text: &str, is_prefix: bool) -> &[Entry] {
        let start = self.entries.partition_point(|entry| *entry.word < *text);
        let following = &self.entries[start..];
        let count = following.partition_point(|entry| {
            *entry.word == *text || (is_prefix && entry.word.starts_with(text))
        });
        &following[..count]
    }

    pub fn find_tokens_by_stem(&self, stem: &str) -> &[Arc<str>] {
        self.tokens_by_stem.get(stem).map_or(&[], Vec::as_slice)
    }
}
