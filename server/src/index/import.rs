//! Replaces the index in PostgreSQL with a search export.

use std::io::BufRead;

use anyhow::ensure;
use sqlx::{Connection, PgConnection};

use super::export::{ExportReader, Record};
use super::rows::{DocumentBatch, TokenTable};
use super::snapshot::fetch_version;

const BATCH_DOCUMENT_COUNT: usize = 250;

#[derive(Debug, PartialEq)]
pub enum ImportOutcome {
    Imported { version: String },
    Unchanged { version: String },
}

/// Imports `export` in one transaction. Searches see the previous index until it commits.
pub async fn import_export(
    connection: &mut PgConnection,
    export: impl BufRead,
) -> anyhow::Result<ImportOutcome> {
    let (header, reader) = ExportReader::open(export)?;
    let version = header.search_index_version;

    let mut transaction = connection.begin().await?;
    // Concurrent imports wait for each other. This lock mode does not block reads.
    sqlx::query!("LOCK TABLE search_index IN EXCLUSIVE MODE")
        .execute(&mut *transaction)
        .await?;
    if fetch_version(&mut transaction).await?.as_ref() == Some(&version) {
        transaction.rollback().await?;
        return Ok(ImportOutcome::Unchanged { version });
    }

    let deleted_document_count = delete_index(&mut transaction).await?;
    let document_count = insert_records(&mut transaction, reader).await?;
    ensure!(
        document_count == header.document_count,
        "documentCount is {}, but the export has {document_count} documents",
        header.document_count
    );
    sqlx::query!("INSERT INTO search_index (version) VALUES ($1)", version)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;

    if deleted_document_count > 0 {
        // The deletion leaves empty GIN pages, from which PostgreSQL takes common words for rare
        // ones. A query of many words then runs ten times slower.
        sqlx::raw_sql("REINDEX INDEX CONCURRENTLY search_documents_lexemes_index")
            .execute(&mut *connection)
            .await?;
    }
    // Removes the previous rows and merges the GIN pending list, which every search would scan.
    sqlx::raw_sql("VACUUM ANALYZE search_documents, search_paragraphs, search_tokens")
        .execute(connection)
        .await?;
    Ok(ImportOutcome::Imported { version })
}

/// Returns the number of documents deleted. TRUNCATE would block searches until the import commits.
async fn delete_index(connection: &mut PgConnection) -> sqlx::Result<u64> {
    let result = sqlx::query!(
        "WITH version AS (DELETE FROM search_index),
              paragraphs AS (DELETE FROM search_paragraphs),
              tokens AS (DELETE FROM search_tokens)
         DELETE FROM search_documents"
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}

/// Returns the number of documents inserted.
async fn insert_records(
    connection: &mut PgConnection,
    mut reader: ExportReader<impl BufRead>,
) -> anyhow::Result<usize> {
    let mut tokens = TokenTable::default();
    let mut batch = DocumentBatch::default();
    let mut document_count = 0;
    while let Some(record) = reader.read_record()? {
        match record {
            Record::Forms(forms) => tokens.add_forms(forms),
            Record::Document(document) => {
                batch.add_document(document, &mut tokens);
                document_count += 1;
                if document_count % BATCH_DOCUMENT_COUNT == 0 {
                    std::mem::take(&mut batch).insert_rows(connection).await?;
                }
            }
        }
    }
    batch.insert_rows(connection).await?;
    tokens.insert_rows(connection).await?;
    Ok(document_count)
}
