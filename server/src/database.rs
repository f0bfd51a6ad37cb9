//! Connection, migration and transaction retry.

use std::time::Duration;

use anyhow::{Context, anyhow, ensure};
use sqlx::{
    ConnectOptions, Connection, Encode, Executor, MySql, MySqlConnection, MySqlPool, QueryBuilder,
    Type,
    migrate::MigrateDatabase,
    mysql::{MySqlConnectOptions, MySqlDatabaseError, MySqlPoolOptions},
};

use crate::{
    config::DatabaseConfig,
    error::{ApiError, ApiResult},
};

const CONNECT_TIMEOUT: Duration = Duration::from_secs(20);
const MAX_TRANSACTION_ATTEMPTS: u32 = 5;

const ER_DB_CREATE_EXISTS: u16 = 1007;
const ER_CHECKREAD: u16 = 1020;
const ER_BAD_DB_ERROR: u16 = 1049;
const ER_LOCK_WAIT_TIMEOUT: u16 = 1205;
const ER_LOCK_DEADLOCK: u16 = 1213;

/// Creates and migrates the database if needed.
pub async fn connect(config: &DatabaseConfig) -> anyhow::Result<MySqlPool> {
    let options: MySqlConnectOptions = (config.database_url.parse())
        .map_err(|_| anyhow!("DATABASE_URL is not a valid MySQL URL"))?;
    ensure!(
        options.get_database().is_some(),
        "DATABASE_URL names no database"
    );
    let options = options.disable_statement_logging();

    // A single connection reports a refusal at once; a pool retries until its timeout.
    let connecting = connect_or_create(&options, &config.database_url);
    let connection = match tokio::time::timeout(CONNECT_TIMEOUT, connecting).await {
        Ok(result) => result.map_err(|error| error.to_string()),
        Err(elapsed) => Err(elapsed.to_string()),
    };
    let connection = connection.map_err(|cause| {
        let (host, port) = (options.get_host(), options.get_port());
        anyhow!(
            "cannot use MySQL at {host}:{port} ({cause}); start it, or set \
             DATABASE_URL=mysql://USER:PASSWORD@HOST:PORT/DATABASE"
        )
    })?;
    migrate(connection).await.context("migration failed")?;

    Ok(MySqlPoolOptions::new()
        .max_connections(config.database_max_connections.get())
        .acquire_timeout(CONNECT_TIMEOUT)
        // A pull reads several tables from one snapshot, whatever the server's default level is.
        .after_connect(|connection, _| {
            const SET_LEVEL: &str = "SET SESSION TRANSACTION ISOLATION LEVEL REPEATABLE READ";
            Box::pin(async move { connection.execute(SET_LEVEL).await.map(drop) })
        })
        .connect_lazy_with(options))
}

async fn connect_or_create(
    options: &MySqlConnectOptions,
    url: &str,
) -> sqlx::Result<MySqlConnection> {
    match options.connect().await {
        Err(error) if get_error_number(&error) == Some(ER_BAD_DB_ERROR) => {}
        result => return result,
    }
    match MySql::create_database(url).await {
        Err(error) if get_error_number(&error) != Some(ER_DB_CREATE_EXISTS) => Err(error),
        _ => options.connect().await,
    }
}

/// Takes its own lock because SQLx's has no effect on MariaDB. Closing `connection` releases it.
async fn migrate(mut connection: MySqlConnection) -> anyhow::Result<()> {
    let lock = sqlx::query_scalar("SELECT GET_LOCK(CONCAT('migrate:', LEFT(DATABASE(), 56)), 300)");
    let lock_result: Option<i64> = lock.fetch_one(&mut connection).await?;
    ensure!(
        lock_result == Some(1),
        "another instance holds the migration lock"
    );
    sqlx::migrate!()
        .set_locking(false)
        .run(&mut connection)
        .await?;
    Ok(connection.close().await?)
}

fn get_error_number(error: &sqlx::Error) -> Option<u16> {
    let error = error.as_database_error()?;
    Some(error.try_downcast_ref::<MySqlDatabaseError>()?.number())
}

/// Appends ` IN (...)`, which matches nothing if `values` is empty.
pub fn push_in_list<T>(builder: &mut QueryBuilder<MySql>, values: &[T])
where
    T: for<'q> Encode<'q, MySql> + Type<MySql>,
{
    let mut list = builder.push(" IN (").separated(", ");
    for value in values {
        list.push_bind(value);
    }
    builder.push(if values.is_empty() { "NULL)" } else { ")" });
}

/// Runs a whole transaction again after a deadlock, a lock timeout or a snapshot conflict.
pub async fn retry_on_conflict<T, F>(run_transaction: impl Fn() -> F) -> ApiResult<T>
where
    F: Future<Output = ApiResult<T>>,
{
    for _ in 1..MAX_TRANSACTION_ATTEMPTS {
        match run_transaction().await {
            Err(ApiError::Database(error)) if is_conflict(&error) => {}
            result => return result,
        }
    }
    run_transaction().await
}

fn is_conflict(error: &sqlx::Error) -> bool {
    matches!(
        get_error_number(error),
        Some(ER_LOCK_DEADLOCK | ER_LOCK_WAIT_TIMEOUT | ER_CHECKREAD)
    )
}
