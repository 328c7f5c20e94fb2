use axum::Json;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

/// Every way in which a request fails. The `Display` text is sent to the client; the source is
/// only logged.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    /// The message names the parameter.
    #[error("{0}")]
    InvalidParameter(String),
    #[error("resource not found")]
    NotFound,
    #[error("the search index has not been imported")]
    IndexMissing,
    #[error("the database is unavailable")]
    Database(#[from] sqlx::Error),
    #[error("the database did not answer in time")]
    DatabaseTimeout(#[from] tokio::time::error::Elapsed),
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
}

#[derive(Serialize, ToSchema)]
pub struct ErrorBody {
    message: String,
}

impl ApiError {
    fn status_code(&self) -> StatusCode {
        match self {
            Self::InvalidParameter(_) => StatusCode::BAD_REQUEST,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::IndexMissing | Self::Database(_) | Self::DatabaseTimeout(_) => {
                StatusCode::SERVICE_UNAVAILABLE
            }
            Self::Internal(_) => StatusCode::INTERNAL_SERVER_ERROR,
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let status_code = self.status_code();
        let message = self.to_string();
        if status_code.is_server_error() {
            tracing::error!("{:#}", anyhow::Error::new(self));
        }
        let headers = [(header::CACHE_CONTROL, "no-store")];
        (status_code, headers, Json(ErrorBody { message })).into_response()
    }
}
