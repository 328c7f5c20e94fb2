//! `GET /search`.

mod correction;
mod highlight;
mod items;
mod phonetic_search;
mod query;
mod ranking;
mod request;
mod response;
mod snippet;
mod spelling;
mod text_search;

use axum::Json;
use axum::extract::State;
use axum::http::header;
use axum::response::IntoResponse;

use self::request::SearchParameters;
use self::response::SearchResponse;
use crate::database::REQUEST_TIMEOUT;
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
    State(state): State<AppState>,
    parameters: SearchParameters,
) -> Result<impl IntoResponse, ApiError> {
    let response = tokio::time::timeout(REQUEST_TIMEOUT, run_search(&state, &parameters)).await??;
    // A URL that names the index version has the same results for as long as it is cached.
    let cache_control = if parameters.index_version.as_ref() == Some(&response.search_index_version)
    {
        "public, max-age=3600"
    } else {
        "no-store"
    };
    Ok(([(header::CACHE_CONTROL, cache_control)], Json(response)))
}

async fn run_search(
    state: &AppState,
    parameters: &SearchParameters,
) -> Result<SearchResponse, ApiError> {
    let (mut transaction, snapshot) = state.search_index.begin_read().await?;
    // A query in Arabic or Urdu letters is searched as text, even in phonetic mode.
    if parameters.phonetic && parameters.q.is_ascii() {
        phonetic_search::search_by_sound(&mut transaction, snapshot, parameters).await
    } else {
        Ok(text_search::search_text(&mut transaction, &snapshot, parameters).await?)
    }
}
