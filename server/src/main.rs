//! The Linekept server: cloud sync and wireless updates. See `docs/server.md`.

mod account;
mod auth;
mod clock;
mod config;
mod covers;
mod database;
mod error;
mod events;
mod extract;
mod health;
mod identifiers;
mod jobs;
mod limits;
mod mail;
mod objects;
mod router;
mod server;
mod state;
mod sync;
mod wireless;

use std::{path::PathBuf, process::ExitCode};

use clap::{Parser, Subcommand};

use crate::{
    config::{DatabaseConfig, ServerConfig},
    identifiers::AccountKey,
};

#[derive(Parser)]
#[command(version, about)]
struct Cli {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Create and migrate the database if needed, then serve the API and run jobs
    Serve(Box<ServerConfig>),
    /// Invalidate every sync cursor; run this after restoring a backup
    RotateLibraryGenerations(DatabaseConfig),
    /// Load the favorites of an account's earlier wireless-only library, for its next refresh
    ImportWirelessFavorites {
        /// The `sub` claim of the account
        account_id: String,
        /// A Linekept JSON export; only its favorites and their books are taken
        export_file: PathBuf,
        #[command(flatten)]
        database: DatabaseConfig,
    },
    /// Print the OpenAPI document
    PrintOpenapi,
}

async fn run_command(command: Command) -> anyhow::Result<()> {
    match command {
        Command::Serve(config) => server::serve(*config).await?,
        Command::RotateLibraryGenerations(config) => {
            let pool = database::open_pool(&config).await?;
            let account_count = account::rotate_library_generations(&pool).await?;
            println!("Rotated the library generation of {account_count} accounts.");
        }
        Command::ImportWirelessFavorites {
            account_id,
            export_file,
            database,
        } => {
            let favorites = wireless::read_favorites(&export_file)?;
            let pool = database::open_pool(&database).await?;
            wireless::save_favorites(&pool, AccountKey::from_account_id(&account_id), &favorites)
                .await?;
            println!(
                "Imported {} favorites for {account_id}.",
                favorites.notes.len()
            );
        }
        Command::PrintOpenapi => println!("{}", router::build_openapi().to_pretty_json()?),
    }
    Ok(())
}

#[tokio::main]
async fn main() -> ExitCode {
    match run_command(Cli::parse().command).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}
