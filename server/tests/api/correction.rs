use serde_json::Value;
use sqlx::PgPool;

use crate::fixture::Export;
use crate::search_app::list_item_fields;
use crate::test_app::TestApp;

async fn search_correction(app: &TestApp, query: &str, scope: &str) -> Value {
    app.search(query, &format!("scope={scope}")).await["correctedQuery"].take()
}

#[sqlx::test]
async fn searches_and_names_the_corrected_query(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["A loyal friend"]).await;

    let body = app.search("loyal freind", "scope=en").await;

    assert_eq!(body["correctedQuery"], "loyal friend");
    assert_eq!(
        list_item_fields(&body, "snippet"),
        ["A <em>loyal friend</em>"]
    );
}

#[sqlx::test]
async fn corrects_each_common_kind_of_mistake(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["necessary"]).await;

    for query in [
        "necessray",
        "necssary",
        "neccessary",
        "necesary",
        "nesessery",
        "necessaty",
    ] {
        assert_eq!(
            search_correction(&app, query, "en").await,
            "necessary",
            "{query}"
        );
    }
}

#[sqlx::test]
async fn corrects_an_urdu_letter_with_the_same_sound(pool: PgPool) {
    let app = TestApp::with_export(&pool, Export::new().with_verses("ur", &["صبح", "ربح"])).await;

    assert_eq!(search_correction(&app, "سبح", "ur").await, "صبح");
}

#[sqlx::test]
async fn separates_two_words_typed_without_a_space(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["A loyal friend"]).await;

    assert_eq!(
        search_correction(&app, "loyalfriend", "en").await,
        "loyal friend"
    );
}

#[sqlx::test]
async fn corrects_an_english_word_spelled_by_ear(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["orphans", "organs organs"]).await;

    assert_eq!(search_correction(&app, "orfans", "en").await, "orphans");
}

#[sqlx::test]
async fn prefers_the_word_that_completes_a_phrase(pool: PgPool) {
    let app =
        TestApp::with_english_verses(&pool, &["night after night, a hand", "the right hand"]).await;

    assert_eq!(
        search_correction(&app, "xight hand", "en").await,
        "right hand"
    );
}

#[sqlx::test]
async fn prefers_the_word_that_occurs_with_the_other_words(pool: PgPool) {
    let app =
        TestApp::with_english_verses(&pool, &["night after night", "a hand on the right"]).await;

    assert_eq!(
        search_correction(&app, "xight hand", "en").await,
        "right hand"
    );
}

#[sqlx::test]
async fn prefers_the_more_frequent_of_equally_near_words(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["might", "night night", "right"]).await;

    assert_eq!(search_correction(&app, "xight", "en").await, "night");
}

#[sqlx::test]
async fn prefers_a_common_mistake_to_an_arbitrary_edit(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["wrote", "worse worse"]).await;

    assert_eq!(search_correction(&app, "worte", "en").await, "wrote");
}

#[sqlx::test]
async fn corrects_to_a_word_of_the_requested_scope(pool: PgPool) {
    let export = Export::new()
        .with_verses("en", &["names names"])
        .with_verses("roman", &["namaz"]);
    let app = TestApp::with_export(&pool, export).await;

    assert_eq!(search_correction(&app, "namez", "roman").await, "namaz");
}

#[sqlx::test]
async fn corrects_a_typo_that_is_a_word_of_another_language(pool: PgPool) {
    let export = Export::new()
        .with_verses("en", &["Over the hill"])
        .with_verses("roman", &["teh"]);
    let app = TestApp::with_export(&pool, export).await;

    assert_eq!(
        search_correction(&app, "over teh hill", "all").await,
        "over the hill"
    );
}

#[sqlx::test]
async fn corrects_a_phrase_whose_known_words_all_occur_in_another_language(pool: PgPool) {
    let export = Export::new()
        .with_verses("en", &["Top of the hill"])
        .with_verses("roman", &["teh (top of)"]);
    let app = TestApp::with_export(&pool, export).await;

    assert_eq!(
        search_correction(&app, "top of teh hlil", "all").await,
        "top of the hill"
    );
}

#[sqlx::test]
async fn does_not_correct_a_word_of_another_language_outside_a_phrase(pool: PgPool) {
    let export = Export::new()
        .with_verses("en", &["Musa learned the names"])
        .with_verses("roman", &["namaz", "Musa"]);
    let app = TestApp::with_export(&pool, export).await;

    assert_eq!(app.search("musa namaz", "scope=all").await["total"], 0);
}

#[sqlx::test]
async fn does_not_correct_a_word_that_has_a_match(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["form", "from from from"]).await;

    assert_eq!(search_correction(&app, "form", "en").await, Value::Null);
}

#[sqlx::test]
async fn does_not_correct_a_number(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["1000 years"]).await;

    assert_eq!(app.search("100000", "scope=en").await["total"], 0);
}

#[sqlx::test]
async fn finds_nothing_for_random_letters(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["A loyal friend"]).await;

    assert_eq!(app.search("xqzvkw", "scope=en").await["total"], 0);
}
