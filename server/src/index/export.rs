//! Reads the content build's search export: JSON lines, of which the first is the header.

use std::io::{BufRead, Lines};

use anyhow::{Context, bail, ensure};
use serde::Deserialize;

use super::scope::TextScope;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Header {
    pub search_index_version: String,
    pub document_count: usize,
}

/// All `Forms` records precede the documents.
#[derive(Deserialize)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum Record {
    Forms(TokenForms),
    Document(Document),
}

#[derive(Deserialize)]
pub struct TokenForms {
    pub scope: TextScope,
    pub token: String,
    pub forms: Vec<String>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Document {
    pub scope: TextScope,
    #[serde(rename = "ref")]
    pub reference: String,
    pub verse_index: i32,
    pub phonetic_key: Option<String>,
    pub block: Option<Block>,
    pub paragraphs: Vec<ExportParagraph>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Block {
    pub id: String,
    pub to_verse: i32,
}

#[derive(Deserialize)]
pub struct ExportParagraph {
    pub words: Vec<String>,
    /// For each spelling, the normalized text of each word.
    pub spellings: Vec<Vec<String>>,
}

impl Document {
    fn validate(&self) -> anyhow::Result<()> {
        let Some(first_paragraph) = self.paragraphs.first() else {
            bail!("paragraphs is empty");
        };
        ensure!(
            self.block.is_some() == self.scope.is_commentary(),
            "block must be present in a commentary scope, and only there"
        );
        for (index, paragraph) in self.paragraphs.iter().enumerate() {
            let spellings = &paragraph.spellings;
            ensure!(
                !spellings.is_empty() && spellings.len() == first_paragraph.spellings.len(),
                "paragraph {index} has {} spellings",
                spellings.len()
            );
            let word_count = paragraph.words.len();
            ensure!(
                spellings.iter().all(|entries| entries.len() == word_count),
                "a spelling of paragraph {index} does not have {word_count} entries"
            );
        }
        Ok(())
    }
}

pub struct ExportReader<R> {
    lines: Lines<R>,
    line_number: usize,
}

impl<R: BufRead> ExportReader<R> {
    pub fn open(reader: R) -> anyhow::Result<(Header, Self)> {
        let mut lines = reader.lines();
        let line = lines.next().context("the export is empty")??;
        let header = serde_json::from_str(&line).context("line 1 is not a valid header")?;
        let line_number = 1;
        Ok((header, Self { lines, line_number }))
    }

    pub fn read_record(&mut self) -> anyhow::Result<Option<Record>> {
        self.line_number += 1;
        self.lines
            .next()
            .map(|line| parse_record(&line?))
            .transpose()
            .with_context(|| format!("line {} is invalid", self.line_number))
    }
}

fn parse_record(line: &str) -> anyhow::Result<Record> {
    let record = serde_json::from_str(line)?;
    if let Record::Document(document) = &record {
        document.validate()?;
    }
    Ok(record)
}
