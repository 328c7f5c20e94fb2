use axum::Router;
use axum::extract::{MatchedPath, Request};
use axum::http::Method;
use axum::routing::get;
use tower_http::cors::{Any, CorsLayer};
use tower_http::trace::{DefaultOnResponse, TraceLayer};
use tracing::{Level, Span};
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::ApiError;
use crate::state::AppState;
use crate::{audio, health, search};

#[derive(OpenApi)]
#[openapi(info(title = "Rehal"), paths(audio::get_chapter_audio))]
struct ApiDocument;

/// The one route list, from which both the router and the OpenAPI document are built.
fn list_routes() -> OpenApiRouter<AppState> {
    let mut document = ApiDocument::openapi();
    // utoipa would otherwise write a licence with an empty name.
    document.info.license = None;
    OpenApiRouter::with_openapi(document)
        .routes(routes!(health::get_health))
        .routes(routes!(search::get_search_results))
        .routes(routes!(audio::get_audio_manifest))
        // axum cannot match a suffix, so `/audio/{chapter}.mp3` is documented in `ApiDocument`.
        .route("/audio/{file_name}", get(audio::get_chapter_audio))
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    list_routes().into_openapi()
}

pub fn build_router(state: AppState) -> Router {
    // Every resource is public and no request carries credentials, so any origin may read them.
    let cors = CorsLayer::new()
        .allow_origin(Any)
        .allow_methods([Method::GET, Method::HEAD])
        .allow_headers(Any)
        .expose_headers(Any);
    let trace = TraceLayer::new_for_http()
        .make_span_with(create_request_span)
        .on_response(DefaultOnResponse::new().level(Level::INFO))
        .on_failure(());
    Router::from(list_routes())
        .fallback(async || ApiError::NotFound)
        .layer(cors)
        .layer(trace)
        .with_state(state)
}

/// Records the matched route instead of the URI, which contains the reader's query.
fn create_request_span(request: &Request) -> Span {
    let route = request.extensions().get().map(MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}
