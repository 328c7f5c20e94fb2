//! Chapter recitations, served from a directory of `<chapter>.mp3` and `<chapter>.timings.json`
//! files. Nothing here uses PostgreSQL.

mod chapter;
mod library;
mod timings;

use axum::Json;
use axum::body::Body;
use axum::extract::rejection::PathRejection;
use axum::extract::{Path, Request, State};
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use tower::ServiceExt;
use tower_http::services::ServeFile;

use self::chapter::Chapter;
pub use self::library::AudioLibrary;
use self::library::AudioManifestEntry;
use crate::error::{ApiError, ErrorBody};
use crate::state::AppState;

/// A file can be replaced under the same URL, so caches must revalidate.
const CACHE_CONTROL: HeaderValue = HeaderValue::from_static("no-cache");

/// List the chapters whose audio is present.
#[utoipa::path(
    get,
    path = "/audio/manifest.json",
    responses(
        (status = OK, description = "One entry per file, in chapter order", body = [AudioManifestEntry]),
    ),
)]
pub async fn get_audio_manifest(
    State(state): State<AppState>,
) -> Result<impl IntoResponse, ApiError> {
    let entries = state.audio_library.list_entries().await?;
    Ok(([(header::CACHE_CONTROL, CACHE_CONTROL)], Json(entries)))
}

/// Stream a chapter's recitation, or one byte range of it.
#[utoipa::path(
    get,
    path = "/audio/{chapter}.mp3",
    params(
        ("chapter" = u8, Path, minimum = 1, maximum = 114),
        ("Range" = Option<String>, Header, nullable = false, example = "bytes=0-1048575"),
    ),
    responses(
        (status = OK, description = "The whole file", content_type = "audio/mpeg"),
        (status = PARTIAL_CONTENT, description = "The requested range", content_type = "audio/mpeg"),
        (status = NOT_FOUND, description = "No such chapter, or its file is absent", body = ErrorBody),
        (status = RANGE_NOT_SATISFIABLE, description = "The range is malformed or outside the file"),
    ),
)]
pub async fn get_chapter_audio(
    State(state): State<AppState>,
    file_name: Result<Path<String>, PathRejection>,
    request: Request,
) -> Result<Response, ApiError> {
    let chapter = file_name
        .ok()
        .and_then(|file_name| Chapter::from_audio_file_name(&file_name))
        .ok_or(ApiError::NotFound)?;
    let file_service = ServeFile::new(state.audio_library.audio_path(chapter));
    let Ok(mut response) = file_service.oneshot(request).await;
    if response.status() == StatusCode::NOT_FOUND {
        return Err(ApiError::NotFound);
    }
    response
        .headers_mut()
        .insert(header::CACHE_CONTROL, CACHE_CONTROL);
    Ok(response.map(Body::new))
}
