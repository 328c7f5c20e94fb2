//! The in-memory parts of the index, kept in step with the version in PostgreSQL.

use std::sync::Arc;

use anyhow::Context;
use rustc_hash::FxHashMap;
use sqlx::{PgConnection, PgPool, PgTransaction};
use tokio::sync::RwLock;

use super::scope::TextScope;
use super::vocabulary::{TokenRecord, Vocabulary};
use crate::error::ApiError;
use crate::phonetic::PhoneticIndex;

pub struct IndexSnapshot {
    pub version: String,
    pub phonetic_index: PhoneticIndex,
    /// The `verse_index` of each key of `phonetic_index`.
    pub phonetic_verse_indexes: Vec<i32>,
    vocabularies: FxHashMap<TextScope, Vocabulary>,
}

impl IndexSnapshot {
    pub fn get_vocabulary(&self, scope: TextScope) -> &Vocabulary {
        &self.vocabularies[&scope]
    }

    async fn load(connection: &mut PgConnection, version: String) -> sqlx::Result<Self> {
        let mut vocabularies = FxHashMap::default();
        for scope in TextScope::ALL {
            let records = sqlx::query_as!(
                TokenRecord,
                "SELECT token, occurrence_count, forms, stem FROM search_tokens WHERE scope = $1",
                scope as TextScope
            )
            .fetch_all(&mut *connection)
            .await?;
            vocabularies.insert(scope, Vocabulary::new(records));
        }

        let (phonetic_verse_indexes, keys): (Vec<i32>, Vec<String>) = sqlx::query!(
            r#"SELECT verse_index, phonetic_key AS "phonetic_key!" FROM search_documents
               WHERE scope = 'ar' AND phonetic_key IS NOT NULL
               ORDER BY verse_index"#
        )
        .fetch_all(connection)
        .await?
        .into_iter()
        .map(|row| (row.verse_index, row.phonetic_key))
        .unzip();

        Ok(Self {
            version,
            phonetic_index: PhoneticIndex::new(&keys),
            phonetic_verse_indexes,
            vocabularies,
        })
    }
}

#[derive(Clone)]
pub struct SearchIndex {
    pool: PgPool,
    snapshot: Arc<RwLock<Option<Arc<IndexSnapshot>>>>,
}

impl SearchIndex {
    pub fn new(pool: PgPool) -> Self {
        Self {
            pool,
            snapshot: Arc::default(),
        }
    }

    /// Returns a transaction and a snapshot of the same version, even while an import commits.
    /// Every request compares versions, so each replica follows an import by itself.
    pub async fn begin_read(
        &self,
    ) -> Result<(PgTransaction<'static>, Arc<IndexSnapshot>), ApiError> {
        loop {
            let snapshot = self.snapshot.read().await.clone();
            let (transaction, version) = self.begin_transaction().await?;
            if let Some(snapshot) = snapshot.filter(|snapshot| snapshot.version == version) {
                return Ok((transaction, snapshot));
            }
            transaction.commit().await?;
            // A task of its own, so that the reload finishes even when this request is cancelled.
            tokio::spawn(self.clone().reload_snapshot())
                .await
                .context("the reload task failed")??;
        }
    }

    /// Loads the imported version, unless it is already loaded.
    pub async fn reload_snapshot(self) -> Result<(), ApiError> {
        let mut snapshot = self.snapshot.write().await;
        let (mut transaction, version) = self.begin_transaction().await?;
        // Dropping a stale snapshot before loading keeps only one in memory.
        snapshot.take_if(|snapshot| snapshot.version != version);
        if snapshot.is_none() {
            let loaded_snapshot = IndexSnapshot::load(&mut transaction, version).await?;
            tracing::info!(version = loaded_snapshot.version, "loaded the search index");
            *snapshot = Some(Arc::new(loaded_snapshot));
        }
        Ok(transaction.commit().await?)
    }

    async fn begin_transaction(&self) -> Result<(PgTransaction<'static>, String), ApiError> {
        let mut transaction = self
            .pool
            .begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
            .await?;
        let version = fetch_version(&mut transaction).await?;
        Ok((transaction, version.ok_or(ApiError::IndexMissing)?))
    }
}

pub async fn fetch_version(connection: &mut PgConnection) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!("SELECT version FROM search_index")
        .fetch_optional(connection)
        .await
}
