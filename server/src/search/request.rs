use axum::extract::{FromRequestParts, Query};
use axum::http::request::Parts;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};

use crate::error::ApiError;
use crate::index::scope::TextScope;

const MIN_QUERY_LENGTH: usize = 2;
const MAX_QUERY_LENGTH: usize = 2000;
const DEFAULT_LIMIT: u32 = 20;
const MAX_LIMIT: u32 = 100;

/// The texts that a request searches.
#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum SearchScope {
    Ar,
    En,
    Ur,
    Roman,
    TafseerEn,
    TafseerUr,
    #[default]
    All,
}

impl SearchScope {
    pub fn list_text_scopes(self) -> &'static [TextScope] {
        match self {
            Self::Ar => &[TextScope::Ar],
            Self::En => &[TextScope::En],
            Self::Ur => &[TextScope::Ur],
            Self::Roman => &[TextScope::Roman],
            Self::TafseerEn => &[TextScope::TafseerEn],
            Self::TafseerUr => &[TextScope::TafseerUr],
            Self::All => &TextScope::ALL,
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct SearchParameters {
    /// The normalized words joined by spaces or, with `phonetic=true`, the reduced phonetic key.
    #[param(min_length = 2, max_length = 2000)]
    pub q: String,
    /// Defaults to `all`. Ignored in phonetic mode, whose results are always verses.
    #[serde(default)]
    #[param(inline)]
    pub scope: SearchScope,
    #[serde(default)]
    #[param(default = false)]
    pub phonetic: bool,
    /// An offset past `total` gives no items.
    #[serde(default)]
    #[param(default = 0)]
    pub offset: u32,
    #[serde(default = "get_default_limit")]
    #[param(default = 20, minimum = 1, maximum = 100)]
    pub limit: u32,
    /// The client's `searchIndexVersion`. It makes the URL specific to one index, so a response is
    /// cacheable only when this equals the server's version.
    pub index_version: Option<String>,
}

fn get_default_limit() -> u32 {
    DEFAULT_LIMIT
}

impl SearchParameters {
    fn validate(&self) -> Result<(), String> {
        if self.q.contains('\0') {
            return Err("q must not contain a NUL character".to_owned());
        }
        let query_length = self.q.trim().chars().count();
        if !(MIN_QUERY_LENGTH..=MAX_QUERY_LENGTH).contains(&query_length) {
            return Err(format!(
                "q must have {MIN_QUERY_LENGTH} to {MAX_QUERY_LENGTH} characters, but has {query_length}"
            ));
        }
        if !(1..=MAX_LIMIT).contains(&self.limit) {
            return Err(format!(
                "limit must be from 1 to {MAX_LIMIT}, but is {}",
                self.limit
            ));
        }
        Ok(())
    }
}

impl<S: Sync> FromRequestParts<S> for SearchParameters {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> Result<Self, ApiError> {
        let Query(parameters) = Query::<Self>::try_from_uri(&parts.uri)
            .map_err(|rejection| ApiError::InvalidParameter(rejection.body_text()))?;
        parameters.validate().map_err(ApiError::InvalidParameter)?;
        Ok(parameters)
    }
}
