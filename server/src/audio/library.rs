use std::collections::HashMap;
use std::fs::{self, File};
use std::io::Read;
use std::path::{Path, PathBuf};
use std::sync::Arc;
use std::time::SystemTime;

use anyhow::Context;
use serde::Serialize;
use sha2::{Digest, Sha256};
use tokio::sync::Mutex;
use utoipa::ToSchema;

use super::chapter::Chapter;
use super::timings::{VerseTiming, read_timings};

#[derive(Clone, Serialize, ToSchema)]
pub struct AudioManifestEntry {
    #[schema(minimum = 1, maximum = 114)]
    chapter: u8,
    /// The size of the MP3 file.
    bytes: u64,
    /// The SHA-256 of the MP3 file, in lower-case hexadecimal.
    sha256: String,
    /// One per verse, in order. Absent when the chapter has no valid timings file.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    timings: Option<Vec<VerseTiming>>,
}

/// The audio directory. A chapter's files are read again only when their size or modification
/// time changes.
#[derive(Clone)]
pub struct AudioLibrary {
    directory: Arc<Path>,
    cache: Arc<Mutex<HashMap<Chapter, CachedEntry>>>,
}

struct CachedEntry {
    versions: ChapterVersions,
    entry: AudioManifestEntry,
}

#[derive(PartialEq)]
struct ChapterVersions {
    audio: FileVersion,
    timings: Option<FileVersion>,
}

#[derive(PartialEq)]
struct FileVersion {
    byte_count: u64,
    modified_at: SystemTime,
}

impl AudioLibrary {
    pub fn new(directory: PathBuf) -> Self {
        Self {
            directory: directory.into(),
            cache: Arc::default(),
        }
    }

    /// Concurrent callers share one scan's hashes, and a scan completes even if its caller is
    /// cancelled.
    pub async fn list_entries(&self) -> anyhow::Result<Vec<AudioManifestEntry>> {
        let library = self.clone();
        let mut cache = self.cache.clone().lock_owned().await;
        let scan = tokio::task::spawn_blocking(move || {
            Chapter::all()
                .filter_map(|chapter| library.refresh_entry(chapter, &mut cache))
                .collect()
        });
        Ok(scan.await?)
    }

    pub(super) fn audio_path(&self, chapter: Chapter) -> PathBuf {
        self.directory.join(chapter.audio_file_name())
    }

    fn timings_path(&self, chapter: Chapter) -> PathBuf {
        self.directory.join(chapter.timings_file_name())
    }

    fn refresh_entry(
        &self,
        chapter: Chapter,
        cache: &mut HashMap<Chapter, CachedEntry>,
    ) -> Option<AudioManifestEntry> {
        let versions = ChapterVersions {
            audio: read_file_version(&self.audio_path(chapter))?,
            timings: read_file_version(&self.timings_path(chapter)),
        };
        if let Some(cached) = cache.get(&chapter)
            && cached.versions == versions
        {
            return Some(cached.entry.clone());
        }
        let entry = log_error(self.read_entry(chapter))?;
        let cached = CachedEntry {
            versions,
            entry: entry.clone(),
        };
        cache.insert(chapter, cached);
        Some(entry)
    }

    fn read_entry(&self, chapter: Chapter) -> anyhow::Result<AudioManifestEntry> {
        let audio_path = self.audio_path(chapter);
        let (bytes, sha256) = hash_file(&audio_path)
            .with_context(|| format!("cannot read {}", audio_path.display()))?;
        let timings_path = self.timings_path(chapter);
        let timings = if timings_path.exists() {
            log_error(read_timings(&timings_path, chapter.verse_count()))
        } else {
            None
        };
        Ok(AudioManifestEntry {
            chapter: chapter.number(),
            bytes,
            sha256,
            timings,
        })
    }
}

/// One bad file must not withhold the other chapters.
fn log_error<T>(result: anyhow::Result<T>) -> Option<T> {
    result
        .inspect_err(|error| tracing::error!("{error:#}"))
        .ok()
}

/// Returns `None` unless `path` is a file.
fn read_file_version(path: &Path) -> Option<FileVersion> {
    let metadata = fs::metadata(path).ok().filter(fs::Metadata::is_file)?;
    Some(FileVersion {
        byte_count: metadata.len(),
        modified_at: metadata.modified().ok()?,
    })
}

/// Returns the byte count and the hexadecimal SHA-256, from the same pass over the file.
fn hash_file(path: &Path) -> std::io::Result<(u64, String)> {
    let mut file = File::open(path)?;
    let mut hasher = Sha256::new();
    let mut buffer = vec![0; 64 * 1024];
    let mut byte_count = 0;
    loop {
        let read_count = file.read(&mut buffer)?;
        if read_count == 0 {
            break;
        }
        hasher.update(&buffer[..read_count]);
        byte_count += read_count as u64;
    }
    let digest = hasher.finalize();
    let sha256 = digest.iter().map(|byte| format!("{byte:02x}")).collect();
    Ok((byte_count, sha256))
}
