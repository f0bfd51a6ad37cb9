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
pub mod wireless;

use std::{fs, net::SocketAddr, path::PathBuf, process::Output, time::Duration};

use serde_json::{Value, json};
use tempfile::TempDir;
use tokio::net::TcpListener;
use url::Url;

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
        let (s3_listener, s3_address) = bind_listener().await;
        tokio::spawn(s3::serve_s3(s3_listener, s3_router));
        let s3_proxy = Proxy::start(s3_address).await;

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
        add_variables(&mut environment, overrides);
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

    /// Replaces the server with one that reaches MySQL through the returned proxy.
    pub async fn restart_behind_database_proxy(
        &mut self,
        overrides: &[(&'static str, &str)],
    ) -> Proxy {
        let mut url = Url::parse(&self.database.url).unwrap();
        let addresses = url.socket_addrs(|| Some(3306)).unwrap();
        // The smallest address is an IPv4 one, if the host has any.
        let proxy = Proxy::start(addresses.into_iter().min().unwrap()).await;
        url.set_ip_host(proxy.address.ip()).unwrap();
        url.set_port(Some(proxy.address.port())).unwrap();
        self.environment.push(("DATABASE_URL", url.into()));
        add_variables(&mut self.environment, overrides);
        self.server.kill().await;
        self.server = ServerProcess::start(&self.environment).await;
        proxy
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
        for path in self.list_object_paths() {
            fs::remove_file(path).unwrap();
        }
    }

    pub fn truncate_all_objects(&self) {
        for path in self.list_object_paths() {
            fs::write(path, "").unwrap();
        }
    }

    pub fn count_objects(&self) -> usize {
        self.list_object_paths().len()
    }

    fn list_object_paths(&self) -> Vec<PathBuf> {
        let account_directories = self.s3_directory.path().join(BUCKET).read_dir().unwrap();
        account_directories
            .flat_map(|directory| directory.unwrap().path().read_dir().unwrap())
            .map(|file| file.unwrap().path())
            .collect()
    }
}

fn add_variables(environment: &mut Environment, variables: &[(&'static str, &str)]) {
    for &(name, value) in variables {
        environment.push((name, value.to_owned()));
    }
}

pub async fn wait_until(condition: impl AsyncFn() -> bool) {
    let poll_future = async {
        while !condition().await {
            tokio::time::sleep(Duration::from_millis(25)).await;
        }
    };
    run_with_timeout(poll_future).await;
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
