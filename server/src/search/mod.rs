//! `GET /search`.

mod request;
mod response;
mod scope;

use axum::Json;
use axum::extract::State;

use self::request::SearchParameters;
use self::response::SearchResponse;
use crate::error::{ApiError, ErrorBody};
use crate::state::AppState;

/// Search the verses and the commentary.
#[utoipa::path(
    get,
    path = "/search",
    params(SearchParameters),
    responses(
        (status = OK, description = "One page of results", body = SearchResponse),
        (status = BAD_REQUEST, description = "A parameter is invalid", body = ErrorBody),
        (status = SERVICE_UNAVAILABLE, description = "PostgreSQL is down or has no index", body = ErrorBody),
    ),
)]
pub async fn get_search_results(
    State(_state): State<AppState>,
    _parameters: SearchParameters,
) -> Result<Json<SearchResponse>, ApiError> {
    Err(ApiError::IndexMissing)
}
