use std::fs;
use std::path::Path;

use anyhow::{Context, ensure};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VerseTiming {
    verse: u16,
    /// Milliseconds from the start of the file. Verse 1 includes the opening basmala.
    start_ms: u32,
}

/// Reads and validates a timings file. Every error names `path`.
pub fn read_timings(path: &Path, verse_count: u16) -> anyhow::Result<Vec<VerseTiming>> {
    fs::read(path)
        .map_err(anyhow::Error::from)
        .and_then(|json| parse_timings(&json, verse_count))
        .with_context(|| format!("refused the timings file {}", path.display()))
}

fn parse_timings(json: &[u8], verse_count: u16) -> anyhow::Result<Vec<VerseTiming>> {
    let timings: Vec<VerseTiming> = serde_json::from_slice(json)?;
    ensure!(
        timings.len() == usize::from(verse_count),
        "it has {} timings for a chapter of {verse_count} verses",
        timings.len()
    );
    for (timing, expected_verse) in timings.iter().zip(1..) {
        ensure!(
            timing.verse == expected_verse,
            "it has verse {} where verse {expected_verse} is expected",
            timing.verse
        );
    }
    for (previous, timing) in timings.iter().zip(&timings[1..]) {
        ensure!(
            timing.start_ms > previous.start_ms,
            "startMs does not increase at verse {}: {} follows {}",
            timing.verse,
            timing.start_ms,
            previous.start_ms
        );
    }
    Ok(timings)
}

#[cfg(test)]
mod tests {
    use super::*;

    /// Returns the error for `json` as the timings of a two-verse chapter.
    fn read_error_message(json: &str) -> String {
        let directory = tempfile::tempdir().unwrap();
        let path = directory.path().join("7.timings.json");
        fs::write(&path, json).unwrap();
        format!("{:#}", read_timings(&path, 2).unwrap_err())
    }

    #[test]
    fn refuses_a_wrong_verse_count() {
        let message = read_error_message(r#"[{"verse":1,"startMs":0}]"#);
        assert!(message.ends_with("7.timings.json: it has 1 timings for a chapter of 2 verses"));
    }

    #[test]
    fn refuses_a_start_that_does_not_increase() {
        let message = read_error_message(r#"[{"verse":1,"startMs":5},{"verse":2,"startMs":5}]"#);
        assert!(message.contains("7.timings.json: startMs does not increase at verse 2"));
    }

    #[test]
    fn refuses_verses_out_of_order() {
        let message = read_error_message(r#"[{"verse":2,"startMs":0},{"verse":1,"startMs":5}]"#);
        assert!(message.ends_with("7.timings.json: it has verse 2 where verse 1 is expected"));
    }

    #[test]
    fn refuses_malformed_json() {
        assert!(read_error_message("[{").contains("7.timings.json: EOF while parsing"));
    }
}
