//! Drops the database that `DATABASE_URL` names. End-to-end tests clean up with it.

use anyhow::ensure;
use sqlx::{MySql, migrate::MigrateDatabase, mysql::MySqlConnectOptions};

const TEST_DATABASE_PREFIX: &str = "linekept_test_";

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let url = std::env::var("DATABASE_URL")?;
    let options: MySqlConnectOptions = url.parse()?;
    ensure!(
        options
            .get_database()
            .is_some_and(|name| name.starts_with(TEST_DATABASE_PREFIX)),
        "the database name must start with {TEST_DATABASE_PREFIX}"
    );
    Ok(MySql::drop_database(&url).await?)
}
