use serde_json::json;
use sqlx::PgPool;

use crate::fixture::Export;
use crate::test_app::TestApp;

#[sqlx::test]
async fn requires_every_word(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["Rain and wind", "Rain alone"]).await;

    assert_eq!(
        app.search_references("wind rain", "scope=en").await,
        ["1:1"]
    );
}

#[sqlx::test]
async fn matches_stop_words(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["It is near", "Near at hand"]).await;

    assert_eq!(app.search_references("it is", "scope=en").await, ["1:1"]);
}

#[sqlx::test]
async fn matches_english_inflections(pool: PgPool) {
    let app =
        TestApp::with_english_verses(&pool, &["Feed the orphan", "They were feeding orphans"])
            .await;

    assert_eq!(
        app.search_references("feeds orphaned", "scope=en").await,
        ["1:1", "1:2"]
    );
}

#[sqlx::test]
async fn does_not_stem_roman_urdu(pool: PgPool) {
    let app = TestApp::with_export(
        &pool,
        Export::new().with_verses("roman", &["bare din", "bar din"]),
    )
    .await;

    assert_eq!(
        app.search_references("bare din", "scope=roman").await,
        ["1:1"]
    );
}

#[sqlx::test]
async fn matches_an_arabic_word_with_an_attached_particle(pool: PgPool) {
    let export = Export::new()
        .with_forms("ar", "بالقلم", &["القلم", "قلم"])
        .with_verses("ar", &["كتب بالقلم اليوم"]);
    let app = TestApp::with_export(&pool, export).await;

    assert_eq!(
        app.search_snippets("قلم اليوم", "scope=ar").await,
        ["كتب <em>بالقلم اليوم</em>"]
    );
}

#[sqlx::test]
async fn matches_either_spelling_and_shows_the_display_word(pool: PgPool) {
    let paragraph = json!({ "words": ["زكوٰة"], "spellings": [["زكاه"], ["زكوه"]] });
    let export = Export::new()
        .with_verses("ar", &[""])
        .with_fields(json!({ "paragraphs": [paragraph] }));
    let app = TestApp::with_export(&pool, export).await;

    for query in ["زكاه", "زكوه"] {
        assert_eq!(
            app.search_snippets(query, "scope=ar").await,
            ["<em>زكوٰة</em>"]
        );
    }
}

#[sqlx::test]
async fn matches_the_last_word_as_a_prefix(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["High mountains"]).await;

    assert_eq!(app.search_references("high mou", "scope=en").await, ["1:1"]);
}

#[sqlx::test]
async fn matches_a_prefix_of_a_word_without_its_particle(pool: PgPool) {
    let export = Export::new()
        .with_forms("ar", "المكتبه", &["مكتبه"])
        .with_verses("ar", &["في المكتبه"]);
    let app = TestApp::with_export(&pool, export).await;

    assert_eq!(app.search_references("مكت", "scope=ar").await, ["1:1"]);
}

#[sqlx::test]
async fn does_not_match_an_earlier_word_as_a_prefix(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["The sea is calm", "The season is calm"]).await;

    assert_eq!(app.search_references("sea calm", "scope=en").await, ["1:1"]);
}

#[sqlx::test]
async fn does_not_match_two_letters_as_a_prefix(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["Let it be", "A garden of berries"]).await;

    assert_eq!(app.search_references("be", "scope=en").await, ["1:1"]);
}

#[sqlx::test]
async fn searches_only_the_requested_scope(pool: PgPool) {
    let export = Export::new()
        .with_verses("ar", &["shared"])
        .with_verses("en", &["shared"])
        .with_verses("ur", &["shared"])
        .with_verses("roman", &["shared"])
        .with_block("tafseerEn", 1, &["shared"])
        .with_block("tafseerUr", 1, &["shared"]);
    let app = TestApp::with_export(&pool, export).await;

    for scope in ["ar", "en", "ur", "roman", "tafseerEn", "tafseerUr"] {
        let body = app.search("shared", &format!("scope={scope}")).await;
        assert_eq!(
            (&body["total"], &body["items"][0]["scope"]),
            (&json!(1), &json!(scope))
        );
    }
}

#[sqlx::test]
async fn requires_all_words_within_one_text_of_a_verse(pool: PgPool) {
    let export = Export::new()
        .with_verses("en", &["water"])
        .with_verses("roman", &["paani"]);
    let app = TestApp::with_export(&pool, export).await;

    assert_eq!(app.search("water paani", "scope=all").await["total"], 0);
}

#[sqlx::test]
async fn treats_search_operators_as_ordinary_text(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["Near or far", "Near", "Far"]).await;

    for query in [
        "NEAR OR far",
        "\"near\" -far",
        "near* | !far",
        "near:* & 'far\\",
        "%near% (far",
    ] {
        assert_eq!(
            app.search_references(query, "scope=en").await,
            ["1:1"],
            "{query}"
        );
    }
}

#[sqlx::test]
async fn finds_nothing_for_punctuation_alone(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["Near or far"]).await;

    assert_eq!(app.search("*%", "scope=all").await["total"], 0);
}

#[sqlx::test]
async fn finds_a_pasted_text_of_the_maximum_length(pool: PgPool) {
    let words: Vec<String> = (1000..1400).map(|number| number.to_string()).collect();
    let text = words.join(" ") + "0";
    let app = TestApp::with_english_verses(&pool, &[&text]).await;

    assert_eq!(text.len(), 2000);
    assert_eq!(app.search_references(&text, "scope=all").await, ["1:1"]);
}

#[sqlx::test]
async fn finds_nothing_for_one_word_longer_than_a_lexeme(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["Near or far"]).await;

    assert_eq!(app.search(&"ب".repeat(2000), "scope=all").await["total"], 0);
}
