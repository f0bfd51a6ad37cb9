//! Settings, read from the environment and validated before the server starts.

use std::{net::SocketAddr, num::NonZeroU32, time::Duration};

use axum::http::{HeaderName, HeaderValue};
use clap::{Args, ValueEnum, builder::NonEmptyStringValueParser};
use lettre::message::Mailbox;
use url::Url;

#[derive(Args)]
pub struct ServerConfig {
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub listen_address: SocketAddr,
    /// Comma-separated origins whose pages may call the API
    #[arg(long, env, value_delimiter = ',', value_parser = parse_origin)]
    pub cors_allowed_origins: Vec<HeaderValue>,
    /// The header to which the load balancer appends the client's address, such as X-Forwarded-For
    #[arg(long, env)]
    pub client_address_header: Option<HeaderName>,
    /// The limit for one request, including the time to receive its body
    #[arg(long = "request-timeout-seconds", env = "REQUEST_TIMEOUT_SECONDS")]
    #[arg(default_value = "120", value_parser = parse_seconds)]
    pub request_timeout: Duration,
    #[arg(long, env, default_value = "text")]
    pub log_format: LogFormat,
    #[arg(long, env, default_value = "info")]
    pub log_level: tracing::Level,
    #[command(flatten)]
    pub database: DatabaseConfig,
    #[command(flatten)]
    pub oidc: OidcConfig,
    #[command(flatten)]
    pub s3: S3Config,
    #[command(flatten)]
    pub mail: MailConfig,
    #[command(flatten)]
    pub rate_limit: RateLimitConfig,
    #[command(flatten)]
    pub storage_limits: StorageLimits,
}

#[derive(Clone, Copy, ValueEnum)]
pub enum LogFormat {
    Text,
    Json,
}

#[derive(Args)]
pub struct DatabaseConfig {
    /// mysql://USER:PASSWORD@HOST:PORT/DATABASE
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,
    #[arg(long, env, default_value = "16")]
    pub database_max_connections: NonZeroU32,
    /// The limit for acquiring or releasing a connection, and for a query outside a request or job
    #[arg(long = "database-timeout-seconds", env = "DATABASE_TIMEOUT_SECONDS")]
    #[arg(default_value = "20", value_parser = parse_seconds)]
    pub database_timeout: Duration,
}

#[derive(Args)]
pub struct OidcConfig {
    /// The exact `iss` claim of access tokens
    #[arg(long, env, value_parser = parse_http_url)]
    pub oidc_issuer: String,
    /// The `aud` claim that access tokens must carry
    #[arg(long, env, value_parser = NonEmptyStringValueParser::new())]
    pub oidc_audience: String,
    /// The claim with the end of the subscription, in Unix seconds
    #[arg(long, env, default_value = "subscription_expires_at")]
    pub oidc_subscription_claim: String,
    /// The claim that is true during a free trial
    #[arg(long, env, default_value = "subscription_trial")]
    pub oidc_trial_claim: String,
}

#[derive(Args)]
pub struct S3Config {
    #[arg(long, env, value_parser = parse_http_url)]
    pub s3_endpoint: String,
    #[arg(long, env, default_value = "us-east-1")]
    pub s3_region: String,
    #[arg(long, env, value_parser = NonEmptyStringValueParser::new())]
    pub s3_bucket: String,
    #[arg(long, env, hide_env_values = true)]
    pub s3_access_key_id: String,
    #[arg(long, env, hide_env_values = true)]
    pub s3_secret_access_key: String,
    #[arg(long = "s3-timeout-seconds", env = "S3_TIMEOUT_SECONDS")]
    #[arg(default_value = "10", value_parser = parse_seconds)]
    pub s3_timeout: Duration,
}

#[derive(Args)]
pub struct MailConfig {
    /// smtps://USER:PASSWORD@HOST, or smtp://HOST:PORT?tls=required for STARTTLS
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,
    /// The sender of notices, such as "Linekept <notices@example.com>"
    #[arg(long, env)]
    pub mail_from: Mailbox,
    #[arg(long = "smtp-timeout-seconds", env = "SMTP_TIMEOUT_SECONDS")]
    #[arg(default_value = "20", value_parser = parse_seconds)]
    pub smtp_timeout: Duration,
}

// Per account, per paired eReader and per instance.
#[derive(Args)]
pub struct RateLimitConfig {
    #[arg(long, env, default_value = "50")]
    pub rate_limit_per_second: NonZeroU32,
    #[arg(long, env, default_value = "2000")]
    pub rate_limit_burst: NonZeroU32,
}

#[derive(Args, Clone, Copy)]
pub struct StorageLimits {
    #[arg(long, env, default_value_t = 50_000)]
    pub max_books_per_account: i64,
    #[arg(long, env, default_value_t = 500_000)]
    pub max_notes_per_account: i64,
    /// Text, covers and wireless batches together
    #[arg(long, env, default_value_t = 4 << 30)]
    pub max_bytes_per_account: i64,
}

/// Returns `value` unchanged: normalization would add a slash that the `iss` claim lacks.
fn parse_http_url(value: &str) -> Result<String, &'static str> {
    match Url::parse(value) {
        Ok(url) if matches!(url.scheme(), "http" | "https") => Ok(value.to_owned()),
        _ => Err("expected an http or https URL"),
    }
}

fn parse_origin(value: &str) -> anyhow::Result<HeaderValue> {
    let url = Url::parse(&parse_http_url(value).map_err(anyhow::Error::msg)?)?;
    Ok(url.origin().ascii_serialization().parse()?)
}

fn parse_seconds(value: &str) -> anyhow::Result<Duration> {
    let seconds: NonZeroU32 = value.parse()?;
    Ok(Duration::from_secs(seconds.get().into()))
}
