use axum::http::StatusCode;
use serde_json::json;
use sqlx::postgres::PgConnectOptions;
use sqlx::{AssertSqlSafe, Connection, PgConnection, PgPool};

use crate::test_app::TestApp;

/// Ends every connection to `pool`'s database and, unless `is_allowed`, refuses new ones.
async fn reset_connections(pool: &PgPool, is_allowed: bool) {
    let options: PgConnectOptions = pool.connect_options().as_ref().clone();
    let name = options.get_database().unwrap().to_owned();
    let statement = format!(
        r#"ALTER DATABASE "{name}" ALLOW_CONNECTIONS {is_allowed};
           SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
           WHERE datname = '{name}' AND usename = current_user"#
    );
    let mut connection = PgConnection::connect_with(&options.database("postgres"))
        .await
        .unwrap();
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await
        .unwrap();
}

#[sqlx::test]
async fn health_names_the_index_version(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["Rain"]).await;

    assert_eq!(
        app.get("/health").await.parse_json(),
        json!({ "searchIndexVersion": "v1" })
    );
}

#[tokio::test]
async fn answers_503_without_postgresql() {
    let app = TestApp::without_database("no-audio".as_ref());

    for uri in ["/health", "/search?q=rain", "/search?q=rain&phonetic=true"] {
        assert_eq!(
            app.get(uri).await.status,
            StatusCode::SERVICE_UNAVAILABLE,
            "{uri}"
        );
    }
}

#[sqlx::test]
async fn answers_503_before_the_first_import(pool: PgPool) {
    let response = TestApp::with_database(&pool).get("/search?q=rain").await;

    assert_eq!(response.status, StatusCode::SERVICE_UNAVAILABLE);
    assert_eq!(
        response.parse_json()["message"],
        "the search index has not been imported"
    );
}

#[sqlx::test]
async fn answers_503_when_a_query_hangs(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["Rain"]).await;
    let mut transaction = pool.begin().await.unwrap();
    sqlx::raw_sql("LOCK TABLE search_documents")
        .execute(&mut *transaction)
        .await
        .unwrap();

    let response = app.get("/search?q=rain").await;
    transaction.rollback().await.unwrap();

    assert_eq!(response.status, StatusCode::SERVICE_UNAVAILABLE);
}

#[sqlx::test]
async fn recovers_from_an_outage_without_a_restart(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["Rain"]).await;
    app.search("rain", "").await;

    reset_connections(&pool, false).await;
    let outage_response = app.get("/search?q=rain").await;
    reset_connections(&pool, true).await;

    assert_eq!(outage_response.status, StatusCode::SERVICE_UNAVAILABLE);
    assert_eq!(app.search_references("rain", "").await, ["1:1"]);
}
