use serde_json::json;
use sqlx::PgPool;

use crate::fixture::Export;
use crate::search_app::list_item_fields;
use crate::test_app::TestApp;

#[sqlx::test]
async fn orders_the_phrase_then_exact_words_then_inflected_words(pool: PgPool) {
    let texts = ["Gardens of green", "The garden is green", "A green garden"];
    let app = TestApp::with_english_verses(&pool, &texts).await;

    assert_eq!(
        app.search_references("green garden", "scope=en").await,
        ["1:3", "1:2", "1:1"]
    );
}

#[sqlx::test]
async fn orders_an_exact_word_before_one_with_a_particle(pool: PgPool) {
    let export = Export::new()
        .with_forms("ar", "القلم", &["قلم"])
        .with_verses("ar", &["هذا القلم", "هذا قلم"]);
    let app = TestApp::with_export(&pool, export).await;

    assert_eq!(
        app.search_references("قلم", "scope=ar").await,
        ["1:2", "1:1"]
    );
}

#[sqlx::test]
async fn does_not_take_part_of_a_word_for_the_phrase(pool: PgPool) {
    let texts = ["An evergreen garden, always green", "A green garden"];
    let app = TestApp::with_english_verses(&pool, &texts).await;

    assert_eq!(
        app.search_references("green garden", "scope=en").await,
        ["1:2", "1:1"]
    );
}

#[sqlx::test]
async fn ranks_a_phrase_at_the_end_of_a_very_long_block_as_a_phrase(pool: PgPool) {
    // Past both limits of a tsvector: 255 positions per word, and position 16,383.
    let filler = "word and closing and ".repeat(5000);
    let export = Export::new()
        .with_block("tafseerEn", 1, &["A word before closing"])
        .with_block("tafseerEn", 3, &[filler.trim(), "A closing word"]);
    let app = TestApp::with_export(&pool, export).await;

    assert_eq!(
        app.search_references("closing word", "scope=tafseerEn")
            .await,
        ["1:3", "1:1"]
    );
}

#[sqlx::test]
async fn orders_verses_before_commentary_within_a_rank(pool: PgPool) {
    let export = Export::new()
        .with_verses("en", &["Rivers", "A river"])
        .with_block("tafseerEn", 1, &["A river"]);
    let app = TestApp::with_export(&pool, export).await;

    let body = app.search("river", "").await;

    assert_eq!(
        list_item_fields(&body, "kind"),
        ["verse", "tafseer", "verse"]
    );
}

#[sqlx::test]
async fn counts_a_verse_once_and_shows_its_best_text(pool: PgPool) {
    let export = Export::new()
        .with_verses("en", &["Salamander"])
        .with_verses("roman", &["Salam"]);
    let app = TestApp::with_export(&pool, export).await;

    let body = app.search("salam", "scope=all").await;

    assert_eq!(body["total"], 1);
    assert_eq!(list_item_fields(&body, "scope"), ["roman"]);
}

#[sqlx::test]
async fn appends_a_phrase_typed_with_a_particle_that_the_text_lacks(pool: PgPool) {
    let export = Export::new()
        .with_forms("ar", "والقمر", &["القمر", "قمر"])
        .with_verses("ar", &["طلع القمر", "والقمر قد طلع"]);
    let app = TestApp::with_export(&pool, export).await;

    assert_eq!(
        app.search_references("طلع والقمر", "scope=ar").await,
        ["1:2", "1:1"]
    );
}

#[sqlx::test]
async fn pages_neither_repeat_nor_skip_a_result(pool: PgPool) {
    let texts = ["Gardens of green", "The garden is green", "A green garden"].repeat(4);
    let export = Export::new()
        .with_verses("en", &texts)
        .with_verses("roman", &texts[1..])
        .with_block("tafseerEn", 1, &["A green garden"]);
    let app = TestApp::with_export(&pool, export).await;
    let single_page = app.search("green garden", "limit=100").await;

    let mut paged_items = Vec::new();
    for offset in (0..13).step_by(2) {
        let page = app
            .search("green garden", &format!("offset={offset}&limit=2"))
            .await;
        assert_eq!(page["total"], 13);
        paged_items.extend(page["items"].as_array().unwrap().clone());
    }

    assert_eq!(json!(paged_items), single_page["items"]);
}

#[sqlx::test]
async fn returns_twenty_items_by_default(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["Rain"; 25]).await;

    assert_eq!(app.search_references("rain", "").await.len(), 20);
}

#[sqlx::test]
async fn returns_the_total_and_no_items_past_the_last_page(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["Heavy rain"]).await;

    let body = app.search("heavy rain", "offset=4294967295").await;

    assert_eq!(
        body,
        json!({ "items": [], "total": 1, "searchIndexVersion": "v1" })
    );
}
