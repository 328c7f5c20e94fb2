use rehal_server::database::MIGRATOR;
use serde_json::Value;
use sqlx::{AssertSqlSafe, PgPool};

use crate::fixture::Export;
use crate::test_app::TestApp;

/// A phrase, a form, a prefix and a typo in Arabic letters; an inflection and a typo in English.
const QUERIES: [&str; 6] = ["كتب بالقلم", "قلم", "درخ", "درحت", "garden", "gerdens"];

async fn run_queries(pool: &PgPool) -> Vec<Value> {
    let export = Export::new()
        .with_forms("ar", "بالقلم", &["القلم", "قلم"])
        .with_verses("ar", &["بالقلم كتب", "كتب بالقلم"])
        .with_verses("en", &["Green gardens"])
        .with_block("tafseerUr", 1, &["سبز درخت"]);
    let app = TestApp::with_export(pool, export).await;
    let mut bodies = Vec::new();
    for query in QUERIES {
        bodies.push(app.search(query, "").await);
    }
    bodies
}

async fn execute_statement(pool: &PgPool, statement: String) {
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(pool)
        .await
        .unwrap();
}

#[sqlx::test]
async fn gives_the_same_results_in_a_database_with_the_c_locale(pool: PgPool) {
    let name = format!("rehal_test_c_locale_{}", std::process::id());
    execute_statement(
        &pool,
        format!("CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'"),
    )
    .await;
    let options = pool.connect_options().as_ref().clone().database(&name);
    let c_locale_pool = PgPool::connect_with(options).await.unwrap();
    MIGRATOR.run(&c_locale_pool).await.unwrap();

    let c_locale_bodies = run_queries(&c_locale_pool).await;
    c_locale_pool.close().await;
    execute_statement(&pool, format!("DROP DATABASE {name} WITH (FORCE)")).await;

    assert!(c_locale_bodies.iter().all(|body| body["total"] != 0));
    assert_eq!(c_locale_bodies, run_queries(&pool).await);
}
