use std::path::{Path, PathBuf};
use std::sync::Arc;

use sqlx::PgPool;

/// What the handlers share. Everything in memory is derived from PostgreSQL or the audio directory.
#[derive(Clone)]
pub struct AppState {
    pub(crate) pool: PgPool,
    pub audio_directory: Arc<Path>,
}

impl AppState {
    pub fn new(pool: PgPool, audio_directory: PathBuf) -> Self {
        Self {
            pool,
            audio_directory: audio_directory.into(),
        }
    }
}
