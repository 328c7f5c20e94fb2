use axum::http::StatusCode;

use crate::search_app::format_search_uri;
use crate::test_app::TestApp;

/// The app has no database, so a 400 also shows that validation precedes every query.
async fn assert_rejected(uri: &str, expected_message_part: &str) {
    let response = TestApp::without_database("no-audio".as_ref())
        .get(uri)
        .await;

    assert_eq!(response.status, StatusCode::BAD_REQUEST, "{uri}");
    let body = response.parse_json();
    let message = body["message"].as_str().unwrap();
    assert!(message.contains(expected_message_part), "{message}");
}

#[tokio::test]
async fn rejects_a_missing_query() {
    assert_rejected("/search", "`q`").await;
}

#[tokio::test]
async fn rejects_a_query_under_two_characters() {
    for query in ["", "a", " a ", "ب"] {
        assert_rejected(&format_search_uri(query, ""), "q must have 2 to 2000").await;
    }
}

#[tokio::test]
async fn rejects_a_query_over_two_thousand_characters() {
    assert_rejected(
        &format_search_uri(&"a".repeat(2001), ""),
        "q must have 2 to 2000",
    )
    .await;
}

#[tokio::test]
async fn rejects_a_nul_character() {
    assert_rejected("/search?q=ab%00", "q must not contain a NUL").await;
}

#[tokio::test]
async fn rejects_an_unknown_scope() {
    assert_rejected("/search?q=ab&scope=fr", "scope: ").await;
}

#[tokio::test]
async fn rejects_a_phonetic_flag_that_is_not_a_boolean() {
    assert_rejected("/search?q=ab&phonetic=maybe", "phonetic: ").await;
}

#[tokio::test]
async fn rejects_an_invalid_offset() {
    for offset in ["-1", "1.5", "x", "99999999999"] {
        assert_rejected(&format!("/search?q=ab&offset={offset}"), "offset: ").await;
    }
}

#[tokio::test]
async fn rejects_an_invalid_limit() {
    for limit in ["0", "101", "-1", "x"] {
        assert_rejected(&format!("/search?q=ab&limit={limit}"), "limit").await;
    }
}
