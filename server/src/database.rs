//! Connection pool, migration, error classification and transaction retry.

use std::{io, str::FromStr, time::Duration};

use anyhow::{Context, anyhow, ensure};
use sqlx::{
    AssertSqlSafe, ConnectOptions, Connection, Encode, Executor, MySql, MySqlConnection, MySqlPool,
    QueryBuilder, Type,
    migrate::MigrateDatabase,
    mysql::{MySqlConnectOptions, MySqlDatabaseError, MySqlPoolOptions},
};

use crate::{
    config::DatabaseConfig,
    error::{ApiError, ApiResult},
};

const STARTUP_CONNECT_TIMEOUT: Duration = Duration::from_secs(20);
const MAX_TRANSACTION_ATTEMPTS: u32 = 5;

const ER_DB_CREATE_EXISTS: u16 = 1007;
const ER_BAD_DB_ERROR: u16 = 1049;

/// Errors after which the same transaction can succeed at once.
const CONFLICT_ERROR_NUMBERS: [u16; 3] = [
    1020, // ER_CHECKREAD
    1205, // ER_LOCK_WAIT_TIMEOUT
    1213, // ER_LOCK_DEADLOCK
];

/// Errors that report the state of the MySQL server, not a defect in the query.
const OUTAGE_ERROR_NUMBERS: [u16; 8] = [
    1021, // ER_DISK_FULL
    1040, // ER_CON_COUNT_ERROR
    1053, // ER_SERVER_SHUTDOWN
    1114, // ER_RECORD_FILE_FULL
    1290, // ER_OPTION_PREVENTS_STATEMENT, as on a read-only replica
    1317, // ER_QUERY_INTERRUPTED
    1927, // ER_CONNECTION_KILLED (MariaDB)
    4031, // ER_CLIENT_INTERACTION_TIMEOUT (MySQL)
];

/// Creates and migrates the database if needed.
pub async fn open_pool(config: &DatabaseConfig) -> anyhow::Result<MySqlPool> {
    let options = MySqlConnectOptions::from_str(&config.database_url)
        .map_err(|_| anyhow!("DATABASE_URL is not a valid MySQL URL"))?
        .disable_statement_logging();
    ensure!(
        options.get_database().is_some(),
        "DATABASE_URL names no database"
    );

    // A single connection reports a refusal at once; a pool retries until its timeout.
    let connect_future = connect_or_create(&options, &config.database_url);
    let connect_result = run_with_timeout(STARTUP_CONNECT_TIMEOUT, connect_future).await;
    let connection = connect_result.map_err(|cause| {
        let (host, port) = (options.get_host(), options.get_port());
        anyhow!(
            "cannot use MySQL at {host}:{port} ({cause}); start it, or set \
             DATABASE_URL=mysql://USER:PASSWORD@HOST:PORT/DATABASE"
        )
    })?;
    run_migrations(connection)
        .await
        .context("migration failed")?;

    let timeout = config.database_timeout;
    Ok(MySqlPoolOptions::new()
        .max_connections(config.database_max_connections.get())
        .acquire_timeout(timeout)
        .after_connect(move |connection, _| Box::pin(configure_session(connection, timeout)))
        .after_release(move |connection, _| Box::pin(reset_connection(connection, timeout)))
        .connect_lazy_with(options))
}

async fn configure_session(
    connection: &mut MySqlConnection,
    timeout: Duration,
) -> sqlx::Result<()> {
    // A pull reads several tables from one snapshot, whatever the server's default level is.
    connection
        .execute("SET SESSION TRANSACTION ISOLATION LEVEL REPEATABLE READ")
        .await?;
    // By default, MySQL keeps the account locks of an unreachable instance for eight hours.
    let set_wait_timeout = format!("SET SESSION wait_timeout = {}", 3 * timeout.as_secs());
    connection.execute(AssertSqlSafe(set_wait_timeout)).await?;
    Ok(())
}

/// A cancelled request can leave a pending query, which SQLx awaits without a timeout, or a `BEGIN`
/// that SQLx did not record. An error here closes the connection and frees its slot in the pool.
async fn reset_connection(
    connection: &mut MySqlConnection,
    timeout: Duration,
) -> sqlx::Result<bool> {
    run_with_timeout(timeout, connection.execute("ROLLBACK")).await?;
    Ok(true)
}

/// SQLx has no query timeout, so a query that no request or job timeout covers needs this one.
pub async fn run_with_timeout<T>(
    timeout: Duration,
    operation: impl Future<Output = sqlx::Result<T>>,
) -> sqlx::Result<T> {
    let result = tokio::time::timeout(timeout, operation).await;
    result.map_err(io::Error::from)?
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
async fn run_migrations(mut connection: MySqlConnection) -> anyhow::Result<()> {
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

pub fn get_error_number(error: &sqlx::Error) -> Option<u16> {
    let error = error.as_database_error()?;
    Some(error.try_downcast_ref::<MySqlDatabaseError>()?.number())
}

/// Appends ` IN (...)`, which matches nothing if `values` is empty.
pub fn push_in_clause<T>(builder: &mut QueryBuilder<MySql>, values: &[T])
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
    for _ in 0..MAX_TRANSACTION_ATTEMPTS {
        match run_transaction().await {
            Err(ApiError::Database(error)) if is_conflict(&error) => {}
            result => return result,
        }
    }
    let cause = anyhow!("the transaction had a conflict in {MAX_TRANSACTION_ATTEMPTS} attempts");
    Err(ApiError::unavailable("the database", cause))
}

fn is_conflict(error: &sqlx::Error) -> bool {
    get_error_number(error).is_some_and(|number| CONFLICT_ERROR_NUMBERS.contains(&number))
}

pub fn is_outage(error: &sqlx::Error) -> bool {
    use sqlx::Error::{Io, PoolClosed, PoolTimedOut, Tls};
    matches!(error, Io(_) | Tls(_) | PoolTimedOut | PoolClosed)
        || get_error_number(error).is_some_and(|number| OUTAGE_ERROR_NUMBERS.contains(&number))
}
