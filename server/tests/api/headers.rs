use axum::body::Body;
use axum::http::Request;
use axum::http::header::{ACCESS_CONTROL_ALLOW_ORIGIN, CACHE_CONTROL, ORIGIN};
use sqlx::PgPool;

use crate::test_app::TestApp;

#[sqlx::test]
async fn allows_caching_when_the_url_names_the_current_index_version(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["Rain"]).await;

    let response = app.get("/search?q=rain&indexVersion=v1").await;

    assert_eq!(response.headers[CACHE_CONTROL], "public, max-age=3600");
}

#[sqlx::test]
async fn forbids_caching_when_the_url_does_not_name_the_current_index_version(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["Rain"]).await;

    for uri in ["/search?q=rain", "/search?q=rain&indexVersion=v2"] {
        assert_eq!(
            app.get(uri).await.headers[CACHE_CONTROL],
            "no-store",
            "{uri}"
        );
    }
}

#[tokio::test]
async fn forbids_caching_an_error() {
    let app = TestApp::without_database("no-audio".as_ref());

    assert_eq!(app.get("/unknown").await.headers[CACHE_CONTROL], "no-store");
}

#[tokio::test]
async fn allows_any_origin() {
    let app = TestApp::without_database("no-audio".as_ref());
    let request = Request::get("/search").header(ORIGIN, "http://127.0.0.1:8082");

    let response = app.send(request.body(Body::empty()).unwrap()).await;

    assert_eq!(response.headers[ACCESS_CONTROL_ALLOW_ORIGIN], "*");
}
