use std::path::Path;

use axum::Router;
use axum::body::{Body, Bytes};
use axum::http::{HeaderMap, Request, StatusCode};
use rehal_server::database::create_pool;
use rehal_server::routes::build_router;
use rehal_server::state::AppState;
use serde_json::Value;
use sqlx::postgres::PgConnectOptions;
use tower::ServiceExt;

pub struct TestApp {
    router: Router,
}

impl TestApp {
    pub fn new(database_options: PgConnectOptions, audio_directory: &Path) -> Self {
        let state = AppState::new(create_pool(database_options), audio_directory.to_owned());
        Self {
            router: build_router(state),
        }
    }

    /// An app whose PostgreSQL socket does not exist.
    pub fn without_database(audio_directory: &Path) -> Self {
        let options = PgConnectOptions::new().socket(audio_directory.join("no-socket"));
        Self::new(options, audio_directory)
    }

    pub async fn get(&self, uri: &str) -> TestResponse {
        self.send(Request::get(uri).body(Body::empty()).unwrap())
            .await
    }

    pub async fn send(&self, request: Request<Body>) -> TestResponse {
        let response = self.router.clone().oneshot(request).await.unwrap();
        let (parts, body) = response.into_parts();
        TestResponse {
            status: parts.status,
            headers: parts.headers,
            body: axum::body::to_bytes(body, usize::MAX).await.unwrap(),
        }
    }
}

pub struct TestResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub body: Bytes,
}

impl TestResponse {
    pub fn parse_json(&self) -> Value {
        serde_json::from_slice(&self.body).unwrap()
    }
}
