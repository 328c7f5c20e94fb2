use std::io::{BufRead, BufReader, Read, Write};
use std::net::TcpStream;
use std::process::{Child, Command, Output, Stdio};

use sqlx::{AssertSqlSafe, PgPool};

use crate::search_app::format_search_uri;

const UNREACHABLE_DATABASE_URL: &str = "postgres:///rehal?host=/no-such-socket-directory";

fn create_command(subcommand: &str, database_url: &str) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_rehal-server"));
    command.arg(subcommand).env("DATABASE_URL", database_url);
    command
}

/// Returns the process and the address on which it listens.
fn start_server() -> (Child, String) {
    let mut server = create_command("serve", UNREACHABLE_DATABASE_URL)
        .args(["--port", "0", "--audio-directory", "no-audio"])
        .env_remove("REHAL_HOST")
        .env_remove("RUST_LOG")
        .stdout(Stdio::piped())
        .stderr(Stdio::piped())
        .spawn()
        .unwrap();
    let mut line = String::new();
    BufReader::new(server.stdout.take().unwrap())
        .read_line(&mut line)
        .unwrap();
    let address = line.trim().trim_start_matches("Listening on http://");
    (server, address.to_owned())
}

fn terminate_server(server: Child) -> Output {
    Command::new("sh")
        .args(["-c", &format!("kill -TERM {}", server.id())])
        .status()
        .unwrap();
    server.wait_with_output().unwrap()
}

/// Returns the whole response, from its status line on.
fn send_get_request(address: &str, uri: &str) -> String {
    let mut stream = TcpStream::connect(address).unwrap();
    let request = format!("GET {uri} HTTP/1.0\r\n\r\n");
    stream.write_all(request.as_bytes()).unwrap();
    let mut response = String::new();
    stream.read_to_string(&mut response).unwrap();
    response
}

#[test]
fn listens_on_loopback_by_default() {
    let (server, address) = start_server();
    terminate_server(server);

    assert!(address.starts_with("127.0.0.1:"), "{address}");
}

#[test]
fn exits_successfully_on_sigterm() {
    let (server, _) = start_server();

    assert!(terminate_server(server).status.success());
}

#[test]
fn logs_the_route_but_not_the_query() {
    let (server, address) = start_server();
    send_get_request(&address, "/search?q=confidential");

    let log = String::from_utf8(terminate_server(server).stderr).unwrap();

    assert!(
        log.contains("/search") && !log.contains("confidential"),
        "{log}"
    );
}

#[test]
fn accepts_the_url_of_the_longest_valid_query() {
    let (server, address) = start_server();
    let four_byte_letters = "𠀀".repeat(2000);

    let response = send_get_request(&address, &format_search_uri(&four_byte_letters, ""));
    terminate_server(server);

    // The request passed validation and reached the unreachable database.
    assert!(response.starts_with("HTTP/1.0 503"), "{response}");
}

#[test]
fn exits_with_10_when_postgresql_is_unreachable() {
    let output = create_command("create-database", UNREACHABLE_DATABASE_URL)
        .output()
        .unwrap();

    assert_eq!(output.status.code(), Some(10));
}

#[sqlx::test(migrations = false)]
async fn creates_a_missing_database(pool: PgPool) {
    let name = format!("rehal_test_created_{}", std::process::id());
    let base_url = std::env::var("DATABASE_URL").unwrap();
    let separator = if base_url.contains('?') { '&' } else { '?' };
    let url = format!("{base_url}{separator}dbname={name}");

    let creation = create_command("create-database", &url).output().unwrap();
    let migration = create_command("migrate", &url).output().unwrap();
    let statement = format!("DROP DATABASE IF EXISTS {name}");
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&pool)
        .await
        .unwrap();

    assert!(creation.status.success(), "{creation:?}");
    assert!(migration.status.success(), "{migration:?}");
}
