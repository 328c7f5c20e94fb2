//! Integration tests. Each sends real HTTP requests to the app, on a database of its own.

mod audio;
mod test_app;
