//! Integration tests. Each sends real HTTP requests to the app, on a database of its own.

mod audio;
mod availability;
mod command_line;
mod correction;
mod fixture;
mod headers;
mod import;
mod locale;
mod matching;
mod phonetic;
mod ranking;
mod search_app;
mod snippets;
mod test_app;
mod validation;
