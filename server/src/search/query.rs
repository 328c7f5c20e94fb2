//! A query's words, and the tokens that they match in one scope.
//!
//! A word matches a token *exactly* when they are equal. It matches *loosely* when it also equals
//! a form of the token, shares its English stem or, as the word being typed, is a prefix of either
//! the token or a form. The app's offline search applies the same rules.

use rustc_hash::FxHashMap;

use crate::index::lexeme::{
    format_form_lexeme, format_pair_lexeme, format_token_lexeme, quote_lexeme,
};
use crate::index::scope::TextScope;
use crate::index::vocabulary::Vocabulary;

const MIN_PREFIX_LENGTH: usize = 3;
/// More pairs would not narrow the candidates for a phrase any further.
const MAX_PAIR_COUNT: usize = 8;

#[derive(PartialEq)]
pub struct QueryWord {
    pub text: String,
    pub stem: Option<String>,
    pub is_prefix: bool,
}

impl QueryWord {
    /// The tokens that the word matches loosely. A token may be repeated.
    pub fn find_tokens<'a>(
        &self,
        vocabulary: &'a Vocabulary,
    ) -> impl Iterator<Item = &'a str> + use<'a> {
        let entries = vocabulary.find_entries(&self.text, self.is_prefix);
        let tokens = entries.iter().map(|entry| &*entry.token);
        tokens.chain(self.find_inflections(vocabulary))
    }

    pub fn has_match(&self, vocabulary: &Vocabulary) -> bool {
        self.find_tokens(vocabulary).next().is_some()
    }

    fn find_inflections<'a>(
        &self,
        vocabulary: &'a Vocabulary,
    ) -> impl Iterator<Item = &'a str> + use<'a> {
        let tokens = self
            .stem
            .as_ref()
            .map(|stem| vocabulary.find_tokens_by_stem(stem));
        tokens.unwrap_or_default().iter().map(|token| &**token)
    }
}

/// Normalized text has no ASCII punctuation or capitals, so neither affects a search.
pub fn split_words(query: &str) -> Vec<String> {
    query
        .split(|character: char| character.is_whitespace() || character.is_ascii_punctuation())
        .filter(|word| !word.is_empty())
        .map(str::to_ascii_lowercase)
        .collect()
}

/// `stems` is aligned with `texts`, or empty when no word is English.
pub fn build_query_words(texts: Vec<String>, stems: &[Option<String>]) -> Vec<QueryWord> {
    let word_count = texts.len();
    let words = texts.into_iter().enumerate();
    words
        .map(|(index, text)| QueryWord {
            is_prefix: index + 1 == word_count && text.chars().count() >= MIN_PREFIX_LENGTH,
            stem: stems.get(index).cloned().flatten(),
            text,
        })
        .collect()
}

/// A query whose every word has a match in `scope`.
pub struct ScopeQuery<'a> {
    pub scope: TextScope,
    /// Every word, in the order typed.
    pub phrase: Vec<&'a str>,
    pub distinct_words: Vec<&'a QueryWord>,
    word_indexes_by_token: FxHashMap<&'a str, Vec<usize>>,
    vocabulary: &'a Vocabulary,
}

impl<'a> ScopeQuery<'a> {
    pub fn new(
        scope: TextScope,
        vocabulary: &'a Vocabulary,
        words: &'a [QueryWord],
    ) -> Option<Self> {
        if words.is_empty() || !words.iter().all(|word| word.has_match(vocabulary)) {
            return None;
        }
        // The sort is stable, so a repeated last word keeps its stricter, earlier occurrence.
        let mut distinct_words: Vec<&QueryWord> = words.iter().collect();
        distinct_words.sort_by_key(|word| &word.text);
        distinct_words.dedup_by_key(|word| &word.text);

        let mut word_indexes_by_token = FxHashMap::<&str, Vec<usize>>::default();
        for (word_index, word) in distinct_words.iter().enumerate() {
            for token in word.find_tokens(vocabulary) {
                word_indexes_by_token
                    .entry(token)
                    .or_default()
                    .push(word_index);
            }
        }
        Some(Self {
            scope,
            phrase: words.iter().map(|word| word.text.as_str()).collect(),
            distinct_words,
            word_indexes_by_token,
            vocabulary,
        })
    }

    /// The phrase as it appears in `search_documents.normalized_text`.
    pub fn format_phrase(&self) -> String {
        format!(" {} ", self.phrase.join(" "))
    }

    /// A tsquery for the documents that may hold the phrase.
    pub fn format_phrase_tsquery(&self) -> String {
        let pairs = self.phrase.windows(2).take(MAX_PAIR_COUNT);
        let operands: Vec<String> = pairs
            .map(|pair| quote_lexeme(&format_pair_lexeme(self.scope, pair[0], pair[1])))
            .collect();
        operands.join(" & ")
    }

    /// A tsquery for the documents in which every word matches exactly.
    pub fn format_exact_tsquery(&self) -> String {
        self.join_operands(|word| self.quote_token(&word.text))
    }

    /// A tsquery for the documents in which every word matches loosely, but not every word exactly.
    pub fn format_loose_tsquery(&self) -> String {
        let loose_tsquery = self.join_operands(|word| {
            let wildcard = if word.is_prefix { ":*" } else { "" };
            let form = quote_lexeme(&format_form_lexeme(self.scope, &word.text));
            let mut alternatives = vec![self.quote_token(&word.text) + wildcard, form + wildcard];
            let inflections = word.find_inflections(self.vocabulary);
            let other_inflections = inflections.filter(|&token| token != word.text);
            alternatives.extend(other_inflections.map(|token| self.quote_token(token)));
            format!("({})", alternatives.join(" | "))
        });
        format!("{loose_tsquery} & !({})", self.format_exact_tsquery())
    }

    /// The indexes in `distinct_words` of the words that match `token` loosely.
    pub fn find_word_indexes(&self, token: &str) -> &[usize] {
        self.word_indexes_by_token
            .get(token)
            .map_or(&[], Vec::as_slice)
    }

    fn quote_token(&self, token: &str) -> String {
        quote_lexeme(&format_token_lexeme(self.scope, token))
    }

    fn join_operands(&self, format_operand: impl Fn(&QueryWord) -> String) -> String {
        let operands: Vec<String> = self
            .distinct_words
            .iter()
            .map(|word| format_operand(word))
            .collect();
        operands.join(" & ")
    }
}
