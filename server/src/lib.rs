//! Rehal's HTTP service: text and phonetic search over PostgreSQL, and chapter audio files.

mod audio;
pub mod database;
pub mod error;
mod health;
pub mod index;
pub mod phonetic;
pub mod routes;
mod search;
pub mod server;
pub mod state;
