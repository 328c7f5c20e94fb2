use std::path::PathBuf;

use sqlx::PgPool;

use crate::audio::AudioLibrary;
use crate::index::snapshot::SearchIndex;

/// What the handlers share. Everything in memory is derived from PostgreSQL or the audio directory.
#[derive(Clone)]
pub struct AppState {
    pub(crate) search_index: SearchIndex,
    pub(crate) audio_library: AudioLibrary,
}

impl AppState {
    pub fn new(pool: PgPool, audio_directory: PathBuf) -> Self {
        Self {
            search_index: SearchIndex::new(pool),
            audio_library: AudioLibrary::new(audio_directory),
        }
    }
}
