//! The search index: its import into PostgreSQL, and the parts of it that are kept in memory.

mod export;
pub mod import;
pub(crate) mod lexeme;
pub(crate) mod paragraph;
mod rows;
pub(crate) mod scope;
pub(crate) mod snapshot;
pub(crate) mod spelling_distance;
pub(crate) mod vocabulary;
