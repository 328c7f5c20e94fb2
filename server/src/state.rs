use std::path::PathBuf;

use sqlx::PgPool;

use crate::audio::AudioLibrary;

/// What the handlers share. Everything in memory is derived from PostgreSQL or the audio directory.
#[derive(Clone)]
pub struct AppState {
    pub(crate) pool: PgPool,
    pub(crate) audio_library: AudioLibrary,
}

impl AppState {
    pub fn new(pool: PgPool, audio_directory: PathBuf) -> Self {
        Self {
            pool,
            audio_library: AudioLibrary::new(audio_directory),
        }
    }
}
