//! The stored form of a paragraph. Delimited text is several times faster to read than arrays.

/// A normalized token and the display word that it comes from.
#[derive(Clone, Copy)]
pub struct Token<'a> {
    pub text: &'a str,
    pub word_index: usize,
}

pub struct Paragraph {
    pub display_text: String,
    /// One line per spelling. A line has one tab-separated entry per display word: that word's tokens.
    pub spellings: String,
}

impl Paragraph {
    pub fn new(words: &[String], spellings: &[Vec<String>]) -> Self {
        let lines: Vec<String> = spellings.iter().map(|entries| entries.join("\t")).collect();
        Self {
            display_text: words.join(" "),
            spellings: lines.join("\n"),
        }
    }

    pub fn split_words(&self) -> Vec<&str> {
        self.display_text.split(' ').collect()
    }

    /// Returns the tokens of each spelling.
    pub fn split_spellings(&self) -> Vec<Vec<Token<'_>>> {
        self.spellings.lines().map(split_tokens).collect()
    }
}

fn split_tokens(spelling: &str) -> Vec<Token<'_>> {
    spelling
        .split('\t')
        .enumerate()
        .flat_map(|(word_index, entry)| {
            entry
                .split_ascii_whitespace()
                .map(move |text| Token { text, word_index })
        })
        .collect()
}
