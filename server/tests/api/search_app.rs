use axum::http::StatusCode;
use serde_json::Value;
use sqlx::PgPool;

use crate::fixture::Export;
use crate::test_app::TestApp;

impl TestApp {
    /// An app on `pool`'s database, with no audio.
    pub fn with_database(pool: &PgPool) -> Self {
        Self::new(pool.connect_options().as_ref().clone(), "no-audio".as_ref())
    }

    pub async fn with_export(pool: &PgPool, export: Export) -> Self {
        export.import_into(pool).await.unwrap();
        Self::with_database(pool)
    }

    pub async fn with_english_verses(pool: &PgPool, texts: &[&str]) -> Self {
        Self::with_export(pool, Export::new().with_verses("en", texts)).await
    }

    /// Returns the body of a successful search. `parameters` is the rest of the query string.
    pub async fn search(&self, query: &str, parameters: &str) -> Value {
        let response = self.get(&format_search_uri(query, parameters)).await;
        assert_eq!(response.status, StatusCode::OK, "{:?}", response.body);
        response.parse_json()
    }

    pub async fn search_references(&self, query: &str, parameters: &str) -> Vec<String> {
        list_item_fields(&self.search(query, parameters).await, "ref")
    }

    pub async fn search_snippets(&self, query: &str, parameters: &str) -> Vec<String> {
        list_item_fields(&self.search(query, parameters).await, "snippet")
    }
}

pub fn format_search_uri(query: &str, parameters: &str) -> String {
    let encoded_query: String = query.bytes().map(|byte| format!("%{byte:02X}")).collect();
    format!("/search?q={encoded_query}&{parameters}")
}

pub fn list_item_fields(body: &Value, field_name: &str) -> Vec<String> {
    let items = body["items"].as_array().unwrap();
    items
        .iter()
        .map(|item| item[field_name].as_str().unwrap().to_owned())
        .collect()
}
