//! Builds small search exports. Every document is in chapter 1, and is identified by its verse.

use rehal_server::index::import::{ImportOutcome, import_export};
use serde_json::{Value, json};
use sqlx::PgPool;

pub struct Export {
    version: String,
    forms: Vec<Value>,
    documents: Vec<Value>,
}

impl Export {
    pub fn new() -> Self {
        Self {
            version: "v1".to_owned(),
            forms: Vec::new(),
            documents: Vec::new(),
        }
    }

    pub fn with_version(mut self, version: &str) -> Self {
        self.version = version.to_owned();
        self
    }

    pub fn with_forms(mut self, scope: &str, token: &str, forms: &[&str]) -> Self {
        self.forms
            .push(json!({ "type": "forms", "scope": scope, "token": token, "forms": forms }));
        self
    }

    /// Adds verses 1:1, 1:2 and so on.
    pub fn with_verses(mut self, scope: &str, texts: &[&str]) -> Self {
        for (index, text) in texts.iter().enumerate() {
            self.documents
                .push(create_document(scope, index + 1, &[text]));
        }
        self
    }

    pub fn with_block(mut self, scope: &str, verse: usize, paragraphs: &[&str]) -> Self {
        let mut document = create_document(scope, verse, paragraphs);
        document["block"] = json!({ "id": format!("{scope}:1:{verse}"), "toVerse": verse + 1 });
        self.documents.push(document);
        self
    }

    /// Replaces fields of the document that was added last.
    pub fn with_fields(mut self, fields: Value) -> Self {
        let document = self.documents.last_mut().unwrap().as_object_mut().unwrap();
        document.extend(fields.as_object().unwrap().clone());
        self
    }

    pub fn format_lines(&self) -> Vec<String> {
        let header = json!({
            "type": "header",
            "searchIndexVersion": self.version,
            "documentCount": self.documents.len(),
        });
        let records = [&header]
            .into_iter()
            .chain(&self.forms)
            .chain(&self.documents);
        records.map(Value::to_string).collect()
    }

    pub async fn import_into(&self, pool: &PgPool) -> anyhow::Result<ImportOutcome> {
        import_lines(pool, &self.format_lines()).await
    }
}

pub async fn import_lines(pool: &PgPool, lines: &[String]) -> anyhow::Result<ImportOutcome> {
    let mut connection = pool.acquire().await?;
    import_export(&mut connection, lines.join("\n").as_bytes()).await
}

fn create_document(scope: &str, verse: usize, paragraphs: &[&str]) -> Value {
    json!({
        "type": "document",
        "scope": scope,
        "ref": format!("1:{verse}"),
        "verseIndex": verse - 1,
        "paragraphs": paragraphs.iter().map(|text| create_paragraph(text)).collect::<Value>(),
    })
}

fn create_paragraph(text: &str) -> Value {
    let words: Vec<&str> = text.split(' ').collect();
    let entries: Vec<String> = words.iter().map(|word| normalize_word(word)).collect();
    json!({ "words": words, "spellings": [entries] })
}

/// Lowercases `word` and splits it at punctuation, which is all that the tests' texts need.
fn normalize_word(word: &str) -> String {
    let spaced_word = word.replace(|character: char| character.is_ascii_punctuation(), " ");
    let tokens: Vec<&str> = spaced_word.split_whitespace().collect();
    tokens.join(" ").to_lowercase()
}
