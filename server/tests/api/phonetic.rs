use serde_json::json;
use sqlx::PgPool;

use crate::fixture::Export;
use crate::test_app::TestApp;

fn create_export() -> Export {
    Export::new()
        .with_verses("ar", &["هذا كتاب جميل"])
        .with_fields(json!({ "phoneticKey": "hada kitabun jamilun" }))
}

#[sqlx::test]
async fn highlights_the_words_that_sound_like_the_query(pool: PgPool) {
    let app = TestApp::with_export(&pool, create_export()).await;

    assert_eq!(
        app.search_snippets("kitabunjamil", "phonetic=true").await,
        ["هذا <em>كتاب جميل</em>"]
    );
}

#[sqlx::test]
async fn returns_verses_whatever_the_scope(pool: PgPool) {
    let app = TestApp::with_export(&pool, create_export()).await;

    assert_eq!(
        app.search_references("kitabun", "phonetic=true&scope=tafseerEn")
            .await,
        ["1:1"]
    );
}

#[sqlx::test]
async fn searches_a_query_in_arabic_letters_as_text(pool: PgPool) {
    let app = TestApp::with_export(&pool, create_export()).await;

    assert_eq!(
        app.search_references("كتاب", "phonetic=true").await,
        ["1:1"]
    );
}

#[sqlx::test]
async fn reloads_the_keys_after_an_import(pool: PgPool) {
    let app = TestApp::with_export(&pool, create_export()).await;
    app.search("kitabun", "phonetic=true").await;

    let export = create_export()
        .with_version("v2")
        .with_fields(json!({ "phoneticKey": "hada sifrun hasanun" }));
    export.import_into(&pool).await.unwrap();

    assert_eq!(
        app.search_references("sifrunhasan", "phonetic=true").await,
        ["1:1"]
    );
}
