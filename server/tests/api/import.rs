use rehal_server::index::import::ImportOutcome;
use serde_json::json;
use sqlx::PgPool;

use crate::fixture::{Export, import_lines};
use crate::test_app::TestApp;

fn create_next_export() -> Export {
    Export::new()
        .with_version("v2")
        .with_verses("en", &["Thunder", "Lightning"])
}

#[sqlx::test]
async fn skips_an_unchanged_version(pool: PgPool) {
    create_next_export().import_into(&pool).await.unwrap();

    let outcome = create_next_export().import_into(&pool).await.unwrap();

    assert_eq!(
        outcome,
        ImportOutcome::Unchanged {
            version: "v2".to_owned()
        }
    );
}

#[sqlx::test]
async fn removes_the_previous_documents(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["Rain", "Rain", "Thunder"]).await;

    create_next_export().import_into(&pool).await.unwrap();

    assert_eq!(app.search_references("thunder", "").await, ["1:1"]);
}

#[sqlx::test]
async fn every_running_replica_follows_an_import(pool: PgPool) {
    let replicas = [
        TestApp::with_english_verses(&pool, &["Rain"]).await,
        TestApp::with_database(&pool),
    ];
    for replica in &replicas {
        replica.search("rain", "").await;
    }

    create_next_export().import_into(&pool).await.unwrap();

    for replica in &replicas {
        let body = replica.search("thnuder", "").await;
        assert_eq!(body["searchIndexVersion"], "v2");
        assert_eq!(body["correctedQuery"], "thunder");
    }
}

#[sqlx::test]
async fn imports_once_when_two_imports_start_together(pool: PgPool) {
    let export = create_next_export();

    let (first, second) = tokio::join!(export.import_into(&pool), export.import_into(&pool));

    let outcomes = [first.unwrap(), second.unwrap()];
    assert!(outcomes.contains(&ImportOutcome::Imported {
        version: "v2".to_owned()
    }));
    assert!(outcomes.contains(&ImportOutcome::Unchanged {
        version: "v2".to_owned()
    }));
}

#[sqlx::test]
async fn keeps_serving_the_previous_index_after_a_failed_import(pool: PgPool) {
    let app = TestApp::with_english_verses(&pool, &["Rain"]).await;
    let export_with_duplicate = create_next_export().with_verses("en", &["Hail"]);

    export_with_duplicate.import_into(&pool).await.unwrap_err();

    assert_eq!(app.search_references("rain", "").await, ["1:1"]);
}

#[sqlx::test]
async fn refuses_a_truncated_export(pool: PgPool) {
    let lines = create_next_export().format_lines();

    let error = import_lines(&pool, &lines[..2]).await.unwrap_err();

    assert_eq!(
        error.to_string(),
        "documentCount is 2, but the export has 1 documents"
    );
}

#[sqlx::test]
async fn names_the_line_whose_spelling_is_not_aligned_with_its_words(pool: PgPool) {
    let paragraph = json!({ "words": ["two", "words"], "spellings": [["two"]] });
    let export = create_next_export().with_fields(json!({ "paragraphs": [paragraph] }));

    let error = export.import_into(&pool).await.unwrap_err();

    assert_eq!(
        format!("{error:#}"),
        "line 3 is invalid: a spelling of paragraph 0 does not have 2 entries"
    );
}
