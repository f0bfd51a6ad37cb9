use serde_json::{Value, json};
use sqlx::{AssertSqlSafe, Executor, MySql, pool::PoolConnection};

use crate::support::{Client, EventSocket, ProxyMode, TestApp, records::build_notes, wait_until};

const SHORT_DATABASE_TIMEOUT: (&str, &str) = ("DATABASE_TIMEOUT_SECONDS", "2");
const LOCK_ACCOUNTS: &str = "LOCK TABLES accounts WRITE";

/// Queries on the tables of `statement` block until the returned connection is closed.
async fn lock_tables(app: &TestApp, statement: &'static str) -> PoolConnection<MySql> {
    let mut connection = app.database.pool.acquire().await.unwrap();
    connection.execute(statement).await.unwrap();
    connection
}

/// Returns the ids of the connections that wait for a table lock.
async fn list_blocked_connections(app: &TestApp) -> Vec<u64> {
    let select = sqlx::query_scalar(
        "SELECT CAST(id AS UNSIGNED) FROM information_schema.processlist
         WHERE db = DATABASE() AND state = 'Waiting for table metadata lock'",
    );
    select.fetch_all(&app.database.pool).await.unwrap()
}

async fn wait_for_blocked_query(app: &TestApp) {
    wait_until(async || !list_blocked_connections(app).await.is_empty()).await;
}

async fn build_push_body(client: &Client) -> Value {
    let generation = client.get_generation().await;
    json!({ "libraryGeneration": generation, "books": [], "notes": build_notes(0..1) })
}

#[tokio::test]
async fn readiness_depends_on_the_database_and_liveness_does_not() {
    let mut app = TestApp::start().await;
    let proxy = app.restart_behind_database_proxy(&[]).await;
    let client = app.create_client("");

    proxy.set_mode(ProxyMode::Down);
    client
        .get("/health/ready")
        .await
        .expect_error(503, "unavailable");
    client.get("/health/live").await.expect_status(204);

    proxy.set_mode(ProxyMode::Forward);
    wait_until(async || client.get("/health/ready").await.status == 204).await;
}

#[tokio::test]
async fn request_gets_503_while_the_database_is_down_or_silent() {
    let mut app = TestApp::start().await;
    let proxy = app
        .restart_behind_database_proxy(&[SHORT_DATABASE_TIMEOUT])
        .await;
    for mode in [ProxyMode::Down, ProxyMode::Silent] {
        proxy.set_mode(mode);

        let response = app.sign_in("ada").pull(&Value::Null).await;

        response.expect_error(503, "unavailable");
    }
}

#[tokio::test]
async fn interrupted_query_gives_503() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    let lock = lock_tables(&app, LOCK_ACCOUNTS).await;

    let (response, ()) = tokio::join!(client.get("/account"), async {
        wait_for_blocked_query(&app).await;
        let statement = format!("KILL QUERY {}", list_blocked_connections(&app).await[0]);
        app.database
            .pool
            .execute(AssertSqlSafe(statement))
            .await
            .unwrap();
    });

    lock.close().await.unwrap();
    response.expect_error(503, "unavailable");
}

#[tokio::test]
async fn stalled_push_gives_503_and_releases_its_connection_and_account_lock() {
    let mut app = TestApp::start().await;
    let body = build_push_body(&app.sign_in("ada")).await;
    let overrides = [
        SHORT_DATABASE_TIMEOUT,
        ("DATABASE_MAX_CONNECTIONS", "1"),
        ("REQUEST_TIMEOUT_SECONDS", "4"),
    ];
    let proxy = app.restart_behind_database_proxy(&overrides).await;
    let client = app.sign_in("ada");
    let lock = lock_tables(&app, "LOCK TABLES notes WRITE").await;

    let (response, ()) = tokio::join!(client.post("/sync/push", body.clone()), async {
        wait_for_blocked_query(&app).await;
        proxy.stall_open_connections();
        lock.close().await.unwrap();
    });

    response.expect_error(503, "unavailable");
    wait_until(async || client.post("/sync/push", body.clone()).await.status == 200).await;
}

#[tokio::test]
async fn events_resume_after_a_stalled_poll() {
    let mut app = TestApp::start().await;
    let proxy = app
        .restart_behind_database_proxy(&[SHORT_DATABASE_TIMEOUT])
        .await;
    let mut socket = EventSocket::subscribe(&app.sign_in("ada")).await;
    let lock = lock_tables(&app, LOCK_ACCOUNTS).await;
    wait_for_blocked_query(&app).await;

    proxy.stall_open_connections();
    lock.close().await.unwrap();

    app.execute_sql("UPDATE accounts SET revision = revision + 1")
        .await;
    socket.expect_event().await;
}

#[tokio::test]
async fn jobs_resume_after_a_stalled_claim() {
    const COUNT_JOBS: &str = "SELECT COUNT(*) FROM jobs";
    let mut app = TestApp::start().await;
    app.execute_sql("DELETE FROM jobs").await;
    let overrides = [SHORT_DATABASE_TIMEOUT, ("DATABASE_MAX_CONNECTIONS", "1")];
    let proxy = app.restart_behind_database_proxy(&overrides).await;
    let lock = lock_tables(&app, "LOCK TABLES jobs WRITE").await;
    wait_for_blocked_query(&app).await;

    proxy.stall_open_connections();
    lock.close().await.unwrap();

    app.execute_sql(
        r#"INSERT INTO jobs (payload) VALUES ('{"type":"deleteUnreferencedObjects"}')"#,
    )
    .await;
    wait_until(async || app.select_count(COUNT_JOBS).await == 0).await;
}
