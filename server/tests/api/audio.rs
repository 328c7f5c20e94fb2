//! Every app here has no database, which shows that audio does not need one.

use std::fs::{self, File};
use std::time::{Duration, SystemTime};

use axum::body::Body;
use axum::http::{Request, StatusCode, header};
use serde_json::{Value, json};
use tempfile::TempDir;

use crate::test_app::{TestApp, TestResponse};

const ABC_SHA256: &str = "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad";

struct AudioApp {
    directory: TempDir,
    app: TestApp,
}

impl AudioApp {
    fn with_files(files: &[(&str, &str)]) -> Self {
        let directory = tempfile::tempdir().unwrap();
        let app = TestApp::without_database(directory.path());
        let audio_app = Self { directory, app };
        for (name, content) in files {
            audio_app.write_file(name, content, 0);
        }
        audio_app
    }

    fn write_file(&self, name: &str, content: &str, modified_at_seconds: u64) {
        let path = self.directory.path().join(name);
        fs::write(&path, content).unwrap();
        let modified_at = SystemTime::UNIX_EPOCH + Duration::from_secs(modified_at_seconds);
        let file = File::options().write(true).open(path).unwrap();
        file.set_modified(modified_at).unwrap();
    }

    async fn get_manifest(&self) -> Value {
        let response = self.app.get("/audio/manifest.json").await;
        assert_eq!(response.status, StatusCode::OK);
        response.parse_json()
    }

    async fn get_range(&self, uri: &str, range: &str) -> TestResponse {
        let request = Request::get(uri).header(header::RANGE, range);
        self.app.send(request.body(Body::empty()).unwrap()).await
    }
}

fn create_timings(start_times_ms: &[u32]) -> Value {
    (1..)
        .zip(start_times_ms)
        .map(|(verse, start_ms)| json!({ "verse": verse, "startMs": start_ms }))
        .collect()
}

#[tokio::test]
async fn manifest_lists_size_checksum_and_timings() {
    let timings = create_timings(&[0, 10, 20]);
    let audio = AudioApp::with_files(&[
        ("108.mp3", "abc"),
        ("108.timings.json", &timings.to_string()),
    ]);

    assert_eq!(
        audio.get_manifest().await,
        json!([{ "chapter": 108, "bytes": 3, "sha256": ABC_SHA256, "timings": timings }])
    );
}

#[tokio::test]
async fn manifest_lists_only_chapter_files_in_chapter_order() {
    let audio = AudioApp::with_files(&[
        ("10.mp3", "abc"),
        ("2.mp3", "abc"),
        ("115.mp3", "abc"),
        ("3.100.audio.tmp", "abc"),
        ("4.timings.json", "[]"),
    ]);

    assert_eq!(
        audio.get_manifest().await,
        json!([
            { "chapter": 2, "bytes": 3, "sha256": ABC_SHA256 },
            { "chapter": 10, "bytes": 3, "sha256": ABC_SHA256 },
        ])
    );
}

#[tokio::test]
async fn manifest_lists_a_chapter_without_its_invalid_timings() {
    let audio = AudioApp::with_files(&[
        ("108.mp3", "abc"),
        (
            "108.timings.json",
            &create_timings(&[0, 20, 10]).to_string(),
        ),
    ]);

    assert_eq!(
        audio.get_manifest().await,
        json!([{ "chapter": 108, "bytes": 3, "sha256": ABC_SHA256 }])
    );
}

#[tokio::test]
async fn manifest_is_empty_when_the_directory_is_missing() {
    let audio = AudioApp::with_files(&[]);
    fs::remove_dir(audio.directory.path()).unwrap();

    assert_eq!(audio.get_manifest().await, json!([]));
}

#[tokio::test]
async fn manifest_lists_a_file_added_while_running() {
    let audio = AudioApp::with_files(&[]);
    audio.get_manifest().await;

    audio.write_file("36.mp3", "abc", 0);

    assert_eq!(audio.get_manifest().await[0]["chapter"], 36);
}

#[tokio::test]
async fn manifest_drops_a_file_removed_while_running() {
    let audio = AudioApp::with_files(&[("36.mp3", "abc")]);
    audio.get_manifest().await;

    fs::remove_file(audio.directory.path().join("36.mp3")).unwrap();

    assert_eq!(audio.get_manifest().await, json!([]));
}

#[tokio::test]
async fn manifest_rehashes_a_replacement_of_the_same_size() {
    let audio = AudioApp::with_files(&[("36.mp3", "xyz")]);
    audio.get_manifest().await;

    audio.write_file("36.mp3", "abc", 1);

    assert_eq!(audio.get_manifest().await[0]["sha256"], ABC_SHA256);
}

#[tokio::test]
async fn manifest_does_not_rehash_while_size_and_modification_time_are_unchanged() {
    let audio = AudioApp::with_files(&[("36.mp3", "abc")]);
    audio.get_manifest().await;

    audio.write_file("36.mp3", "xyz", 0);

    assert_eq!(audio.get_manifest().await[0]["sha256"], ABC_SHA256);
}

#[tokio::test]
async fn manifest_lists_timings_added_while_running() {
    let audio = AudioApp::with_files(&[("108.mp3", "abc")]);
    audio.get_manifest().await;

    let timings = create_timings(&[0, 10, 20]);
    audio.write_file("108.timings.json", &timings.to_string(), 0);

    assert_eq!(audio.get_manifest().await[0]["timings"], timings);
}

#[tokio::test]
async fn chapter_is_served_whole_without_a_range() {
    let audio = AudioApp::with_files(&[("36.mp3", "0123456789")]);

    let response = audio.app.get("/audio/36.mp3").await;

    assert_eq!(response.status, StatusCode::OK);
    assert_eq!(response.headers[header::CONTENT_TYPE], "audio/mpeg");
    assert_eq!(response.headers[header::ACCEPT_RANGES], "bytes");
    assert_eq!(response.body, "0123456789");
}

#[tokio::test]
async fn range_returns_those_bytes() {
    let audio = AudioApp::with_files(&[("36.mp3", "0123456789")]);

    let response = audio.get_range("/audio/36.mp3", "bytes=2-5").await;

    assert_eq!(response.status, StatusCode::PARTIAL_CONTENT);
    assert_eq!(response.headers[header::CONTENT_RANGE], "bytes 2-5/10");
    assert_eq!(response.body, "2345");
}

#[tokio::test]
async fn range_that_ends_past_the_file_returns_the_remainder() {
    let audio = AudioApp::with_files(&[("36.mp3", "0123456789")]);

    assert_eq!(
        audio.get_range("/audio/36.mp3", "bytes=8-99").await.body,
        "89"
    );
}

#[tokio::test]
async fn range_that_starts_past_the_file_gets_416() {
    let audio = AudioApp::with_files(&[("36.mp3", "0123456789")]);

    let response = audio.get_range("/audio/36.mp3", "bytes=10-").await;

    assert_eq!(response.status, StatusCode::RANGE_NOT_SATISFIABLE);
    assert_eq!(response.headers[header::CONTENT_RANGE], "bytes */10");
}

#[tokio::test]
async fn absent_chapter_gets_404() {
    let audio = AudioApp::with_files(&[]);

    assert_eq!(
        audio.app.get("/audio/2.mp3").await.status,
        StatusCode::NOT_FOUND
    );
}

#[tokio::test]
async fn anything_but_a_chapter_file_gets_404() {
    let audio = AudioApp::with_files(&[
        ("0.mp3", "abc"),
        ("36.mp3", "abc"),
        ("115.mp3", "abc"),
        ("36.timings.json", "[]"),
    ]);

    for name in [
        "0.mp3",
        "115.mp3",
        "036.mp3",
        "+36.mp3",
        "36",
        "36.timings.json",
        "..%2F36.mp3",
        "%FF.mp3",
    ] {
        let response = audio.app.get(&format!("/audio/{name}")).await;
        assert_eq!(response.status, StatusCode::NOT_FOUND, "{name}");
    }
}

#[tokio::test]
async fn preflight_allows_a_range_request_from_another_origin() {
    let audio = AudioApp::with_files(&[("36.mp3", "abc")]);
    let request = Request::options("/audio/36.mp3")
        .header(header::ORIGIN, "http://127.0.0.1:8082")
        .header(header::ACCESS_CONTROL_REQUEST_METHOD, "GET")
        .header(header::ACCESS_CONTROL_REQUEST_HEADERS, "range");

    let response = audio.app.send(request.body(Body::empty()).unwrap()).await;

    assert_eq!(response.headers[header::ACCESS_CONTROL_ALLOW_ORIGIN], "*");
    assert_eq!(response.headers[header::ACCESS_CONTROL_ALLOW_HEADERS], "*");
}
