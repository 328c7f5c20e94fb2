use std::fs::File;
use std::io::{BufReader, IsTerminal};
use std::net::{IpAddr, SocketAddr};
use std::path::PathBuf;
use std::process::ExitCode;

use anyhow::Context;
use clap::{Args, Parser};
use rehal_server::database::{self, ConnectionError};
use rehal_server::index::import::{ImportOutcome, import_export};
use rehal_server::state::AppState;
use rehal_server::{routes, server};
use sqlx::postgres::PgConnectOptions;
use tokio::net::TcpListener;
use tracing_subscriber::EnvFilter;

/// Search and audio service for Rehal.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Create the database if it is missing
    CreateDatabase(DatabaseArguments),
    /// Apply pending migrations
    Migrate(DatabaseArguments),
    /// Replace the search index with a search export, unless its version is already imported
    Import {
        #[command(flatten)]
        database: DatabaseArguments,
        /// The file written by `npm run build:content`
        export_path: PathBuf,
    },
    /// Serve HTTP until SIGINT or SIGTERM
    Serve(ServeArguments),
    /// Print the OpenAPI document
    Openapi,
}

#[derive(Args)]
struct DatabaseArguments {
    /// PostgreSQL connection URL
    #[arg(long, env, hide_env_values = true)]
    database_url: String,
}

impl DatabaseArguments {
    fn parse_options(&self) -> anyhow::Result<PgConnectOptions> {
        self.database_url
            .parse()
            .context("DATABASE_URL is not a PostgreSQL connection URL")
    }
}

#[derive(Args)]
struct ServeArguments {
    #[command(flatten)]
    database: DatabaseArguments,
    /// IP address to listen on
    #[arg(long, env = "REHAL_HOST", default_value = "127.0.0.1")]
    host: IpAddr,
    /// TCP port to listen on; 0 selects a free port
    #[arg(long, env = "REHAL_PORT", default_value_t = 8080)]
    port: u16,
    /// Directory of the chapter audio and timing files
    #[arg(long, env = "REHAL_AUDIO_DIRECTORY")]
    audio_directory: PathBuf,
}

#[tokio::main]
async fn main() -> ExitCode {
    let command = Command::parse();
    tracing_subscriber::fmt()
        .with_env_filter(
            EnvFilter::try_from_default_env().unwrap_or_else(|_| "info,sqlx=error".into()),
        )
        .with_writer(std::io::stderr)
        .with_ansi(std::io::stderr().is_terminal())
        .init();

    match run_command(command).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            error
                .downcast_ref::<ConnectionError>()
                .map_or(ExitCode::FAILURE, |error| error.exit_code().into())
        }
    }
}

async fn run_command(command: Command) -> anyhow::Result<()> {
    match command {
        Command::CreateDatabase(database) => {
            database::create_if_missing(&database.parse_options()?).await?;
        }
        Command::Migrate(database) => {
            let mut connection = database::connect(&database.parse_options()?).await?;
            database::MIGRATOR.run(&mut connection).await?;
        }
        Command::Import {
            database,
            export_path,
        } => {
            let export = File::open(&export_path)
                .with_context(|| format!("cannot open {}", export_path.display()))?;
            let mut connection = database::connect(&database.parse_options()?).await?;
            let outcome = import_export(&mut connection, BufReader::new(export))
                .await
                .with_context(|| format!("cannot import {}", export_path.display()))?;
            match outcome {
                ImportOutcome::Imported { version } => println!("Imported search index {version}"),
                ImportOutcome::Unchanged { version } => {
                    println!("Search index {version} is current")
                }
            }
        }
        Command::Serve(arguments) => {
            let pool = database::create_pool(arguments.database.parse_options()?);
            let state = AppState::new(pool, arguments.audio_directory);
            let address = SocketAddr::new(arguments.host, arguments.port);
            let listener = TcpListener::bind(address).await.with_context(|| {
                format!("cannot listen on {address}; REHAL_HOST and REHAL_PORT set the address")
            })?;
            server::serve(listener, state).await?;
        }
        Command::Openapi => println!("{}", routes::build_openapi().to_pretty_json()?),
    }
    Ok(())
}
