//! Runs the real server binary against a database of its own and in-process stand-ins for the
//! issuer, S3 and SMTP.

mod client;
mod database;
mod issuer;
mod process;
mod proxy;
pub mod records;
mod s3;
mod smtp;
mod socket;

use std::{net::SocketAddr, process::Output, time::Duration};

use axum::Router;
use serde_json::{Value, json};
use tempfile::TempDir;
use tokio::net::TcpListener;

use self::smtp::SmtpServer;
pub use self::{
    client::{ApiResponse, Client},
    database::TestDatabase,
    issuer::{AUDIENCE, Issuer, get_unix_seconds},
    process::{ServerProcess, run_command},
    proxy::{Proxy, ProxyMode},
    socket::EventSocket,
};

const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const BUCKET: &str = "linekept";

pub type Environment = Vec<(&'static str, String)>;

/// Fields drop in order: the server has to exit before its database is dropped.
pub struct TestApp {
    pub server: ServerProcess,
    pub environment: Environment,
    pub issuer: Issuer,
    pub smtp: SmtpServer,
    pub smtp_proxy: Proxy,
    pub s3_proxy: Proxy,
    s3_directory: TempDir,
    pub database: TestDatabase,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(&[]).await
    }

    pub async fn start_with(overrides: &[(&'static str, &str)]) -> Self {
        let (database, issuer) = (TestDatabase::new(), Issuer::start().await);
        let smtp = SmtpServer::start().await;
        let smtp_proxy = Proxy::start(smtp.address).await;
        let s3_directory = TempDir::new().unwrap();
        let s3_router = s3::build_s3_router(s3_directory.path(), BUCKET, "test", "test").unwrap();
        let s3_proxy = Proxy::start(serve_router(s3_router).await).await;

        let mut environment = vec![
            ("LISTEN_ADDRESS", "127.0.0.1:0".to_owned()),
            ("LOG_FORMAT", "json".to_owned()),
            ("DATABASE_URL", database.url.clone()),
            ("OIDC_ISSUER", issuer.url.clone()),
            ("OIDC_AUDIENCE", AUDIENCE.to_owned()),
            ("S3_ENDPOINT", format!("http://{}", s3_proxy.address)),
            ("S3_BUCKET", BUCKET.to_owned()),
            ("S3_ACCESS_KEY_ID", "test".to_owned()),
            ("S3_SECRET_ACCESS_KEY", "test".to_owned()),
            ("SMTP_URL", format!("smtp://{}", smtp_proxy.address)),
            ("MAIL_FROM", "Linekept <notices@linekept.test>".to_owned()),
        ];
        environment.extend(
            overrides
                .iter()
                .map(|&(name, value)| (name, value.to_owned())),
        );
        let server = ServerProcess::start(&environment).await;
        Self {
            server,
            environment,
            issuer,
            smtp,
            smtp_proxy,
            s3_proxy,
            s3_directory,
            database,
        }
    }

    /// `claim_overrides` changes the claims of a subscriber; null removes a claim.
    pub fn sign_in_with(&self, account_id: &str, claim_overrides: Value) -> Client {
        let claims = self.issuer.build_claims(account_id, claim_overrides);
        self.create_client(&self.issuer.sign_token(&claims))
    }

    pub fn sign_in(&self, account_id: &str) -> Client {
        self.sign_in_with(account_id, json!({}))
    }

    pub fn sign_in_lapsed(&self, account_id: &str) -> Client {
        let expires_at = get_unix_seconds() - 60;
        self.sign_in_with(account_id, json!({ "subscription_expires_at": expires_at }))
    }

    /// An empty `token` sends no Authorization header.
    pub fn create_client(&self, token: &str) -> Client {
        Client::new(&self.server.url, token)
    }

    pub async fn run_command(&self, arguments: &[&str]) -> Output {
        run_command(arguments, &self.environment).await
    }

    pub async fn execute_sql(&self, sql: &'static str) {
        sqlx::query(sql).execute(&self.database.pool).await.unwrap();
    }

    pub async fn select_count(&self, sql: &'static str) -> i64 {
        sqlx::query_scalar(sql)
            .fetch_one(&self.database.pool)
            .await
            .unwrap()
    }

    /// Makes every job due, whatever its interval, backoff or lease, and waits for `condition`.
    pub async fn run_jobs_until(&self, condition: impl AsyncFn() -> bool) {
        // The increment keeps a run in progress from rescheduling the job.
        self.execute_sql("UPDATE jobs SET run_at = NOW(3), attempt_count = attempt_count + 1")
            .await;
        wait_until(condition).await;
    }

    pub fn delete_all_objects(&self) {
        for account in self.s3_directory.path().join(BUCKET).read_dir().unwrap() {
            std::fs::remove_dir_all(account.unwrap().path()).unwrap();
        }
    }

    pub fn count_objects(&self) -> usize {
        let accounts = self.s3_directory.path().join(BUCKET).read_dir().unwrap();
        accounts
            .map(|account| account.unwrap().path().read_dir().unwrap().count())
            .sum()
    }
}

pub async fn wait_until(condition: impl AsyncFn() -> bool) {
    let polling = async {
        while !condition().await {
            tokio::time::sleep(Duration::from_millis(25)).await;
        }
    };
    run_with_timeout(polling).await;
}

async fn run_with_timeout<T>(future: impl Future<Output = T>) -> T {
    let result = tokio::time::timeout(WAIT_TIMEOUT, future).await;
    result.expect("the condition was not met within WAIT_TIMEOUT")
}

async fn bind_listener() -> (TcpListener, SocketAddr) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let address = listener.local_addr().unwrap();
    (listener, address)
}

async fn serve_router(router: Router) -> SocketAddr {
    let (listener, address) = bind_listener().await;
    tokio::spawn(axum::serve(listener, router).into_future());
    address
}
