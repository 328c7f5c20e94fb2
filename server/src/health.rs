use axum::Json;
use axum::extract::State;
use axum::http::header;
use axum::response::IntoResponse;
use serde::Serialize;
use utoipa::ToSchema;

use crate::database::REQUEST_TIMEOUT;
use crate::error::{ApiError, ErrorBody};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Health {
    search_index_version: String,
}

/// Report whether this instance can answer searches.
#[utoipa::path(
    get,
    path = "/health",
    responses(
        (status = OK, description = "The index is imported and loaded", body = Health),
        (status = SERVICE_UNAVAILABLE, description = "PostgreSQL is down or has no index", body = ErrorBody),
    ),
)]
pub async fn get_health(State(state): State<AppState>) -> Result<impl IntoResponse, ApiError> {
    let (_, snapshot) =
        tokio::time::timeout(REQUEST_TIMEOUT, state.search_index.begin_read()).await??;
    let health = Health {
        search_index_version: snapshot.version.clone(),
    };
    Ok(([(header::CACHE_CONTROL, "no-store")], Json(health)))
}
