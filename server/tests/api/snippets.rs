use serde_json::json;
use sqlx::PgPool;

use crate::fixture::Export;
use crate::test_app::TestApp;

#[sqlx::test]
async fn describes_a_verse_result(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["Wind, and rains."]).await;

    let expected_item = json!({
        "ref": "1:1",
        "kind": "verse",
        "scope": "en",
        "snippet": "Wind, and <em>rains</em>.",
    });
    assert_eq!(
        app.search("rain", "").await["items"],
        json!([expected_item])
    );
}

#[sqlx::test]
async fn describes_a_commentary_result_with_its_matching_paragraph(pool: PgPool) {
    let export = Export::new().with_block("tafseerEn", 4, &["Heading", "***", "Then rain fell"]);
    let app = TestApp::with_export(&pool, export).await;

    let expected_item = json!({
        "ref": "1:4",
        "kind": "tafseer",
        "scope": "tafseerEn",
        "snippet": "Then <em>rain</em> fell",
        "block": { "id": "tafseerEn:1:4", "toVerse": 5, "paragraphIndex": 2 },
    });
    assert_eq!(
        app.search("rain", "").await["items"],
        json!([expected_item])
    );
}

#[sqlx::test]
async fn shows_the_paragraph_that_holds_the_phrase(pool: PgPool) {
    let export = Export::new().with_block("tafseerEn", 1, &["Rain is heavy", "A heavy rain"]);
    let app = TestApp::with_export(&pool, export).await;

    assert_eq!(
        app.search_snippets("heavy rain", "").await,
        ["A <em>heavy rain</em>"]
    );
}

#[sqlx::test]
async fn shows_the_paragraph_with_the_most_words_when_there_is_no_phrase(pool: PgPool) {
    let export = Export::new().with_block("tafseerEn", 1, &["Rain", "Rains and winds", "Wind"]);
    let app = TestApp::with_export(&pool, export).await;

    assert_eq!(
        app.search_snippets("wind rain", "").await,
        ["<em>Rains</em> and <em>winds</em>"]
    );
}

#[sqlx::test]
async fn highlights_only_the_phrase_when_it_is_present(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["The sun and the moon"]).await;

    assert_eq!(
        app.search_snippets("the moon", "").await,
        ["The sun and <em>the moon</em>"]
    );
}

#[sqlx::test]
async fn highlights_a_whole_display_word_of_several_tokens(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["A well-lit road"]).await;

    assert_eq!(
        app.search_snippets("lit", "").await,
        ["A <em>well-lit</em> road"]
    );
}

#[sqlx::test]
async fn escapes_markup_in_the_text(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["Salt & <em> pepper"]).await;

    assert_eq!(
        app.search_snippets("<em>", "").await,
        ["Salt &amp; &lt;<em>em</em>&gt; pepper"]
    );
}

#[sqlx::test]
async fn cuts_a_long_text_around_the_match(pool: PgPool) {
    let text = format!("{}rain{}", "a ".repeat(50), " b".repeat(50));
    let app = TestApp::with_english_verses(&pool, &[&text]).await;

    let expected_snippet = format!("… {}<em>rain</em>{} …", "a ".repeat(8), " b".repeat(21));
    assert_eq!(app.search_snippets("rain", "").await, [expected_snippet]);
}

#[sqlx::test]
async fn cuts_a_long_text_where_the_most_query_words_are_visible(pool: PgPool) {
    let text = format!("rain {}wind or rain", "a ".repeat(50));
    let app = TestApp::with_english_verses(&pool, &[&text]).await;

    let expected_snippet = format!("… {}<em>wind</em> or <em>rain</em>", "a ".repeat(27));
    assert_eq!(
        app.search_snippets("rain wind", "").await,
        [expected_snippet]
    );
}
