//! The API's one error type and its conversion to a response.

use std::time::Duration;

use anyhow::anyhow;
use axum::{
    Json,
    http::{HeaderValue, StatusCode, header},
    response::{IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;

use crate::database::{get_error_number, is_outage};

pub type ApiResult<T> = Result<T, ApiError>;

/// A message never contains a value from the request, which could be note text or a token.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidRequest(String),
    #[error("the bearer token is missing, invalid or expired")]
    Unauthenticated,
    #[error("the account has no active subscription")]
    SubscriptionRequired,
    #[error("the resource does not exist")]
    NotFound,
    #[error("libraryGeneration or the cursor belongs to another generation of the library")]
    LibraryGenerationMismatch,
    #[error("the pairing code is unknown, used or expired")]
    InvalidPairingCode,
    #[error("the account has reached its limit of {limit} paired eReaders")]
    PairingLimitExceeded { limit: usize },
    #[error("the eReader's model, firmware or kernel does not support wireless updates")]
    IneligibleDevice,
    #[error("schemaVersion must be {expected}")]
    UploaderOutdated { expected: u32 },
    #[error("{name} exceeds the limit of {limit}")]
    RequestTooLarge { name: &'static str, limit: usize },
    #[error("the account would exceed its limit of {limit} {unit}")]
    StorageLimitExceeded { unit: &'static str, limit: i64 },
    #[error("the request rate exceeds the limit")]
    RateLimited { retry_after: Duration },
    #[error("{service} is unavailable")]
    Unavailable {
        service: &'static str,
        source: anyhow::Error,
    },
    #[error("the database query failed")]
    Database(#[source] sqlx::Error),
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ErrorCode {
    InvalidRequest,
    Unauthenticated,
    SubscriptionRequired,
    NotFound,
    LibraryGenerationMismatch,
    InvalidPairingCode,
    PairingLimitExceeded,
    IneligibleDevice,
    UploaderOutdated,
    RequestTooLarge,
    StorageLimitExceeded,
    RateLimited,
    Unavailable,
    Internal,
}

#[derive(Serialize, ToSchema)]
pub struct ErrorBody {
    code: ErrorCode,
    /// For developers; not translated.
    message: String,
}

impl ApiError {
    pub fn unavailable(service: &'static str, source: impl Into<anyhow::Error>) -> Self {
        let source = source.into();
        Self::Unavailable { service, source }
    }

    fn classify(&self) -> (StatusCode, ErrorCode) {
        use {ErrorCode as Code, StatusCode as Status};
        match self {
            Self::InvalidRequest(_) => (Status::BAD_REQUEST, Code::InvalidRequest),
            Self::Unauthenticated => (Status::UNAUTHORIZED, Code::Unauthenticated),
            Self::SubscriptionRequired => (Status::PAYMENT_REQUIRED, Code::SubscriptionRequired),
            Self::NotFound => (Status::NOT_FOUND, Code::NotFound),
            Self::LibraryGenerationMismatch => (Status::CONFLICT, Code::LibraryGenerationMismatch),
            Self::InvalidPairingCode => (Status::BAD_REQUEST, Code::InvalidPairingCode),
            Self::PairingLimitExceeded { .. } => (Status::CONFLICT, Code::PairingLimitExceeded),
            Self::IneligibleDevice => (Status::UNPROCESSABLE_ENTITY, Code::IneligibleDevice),
            Self::UploaderOutdated { .. } => (Status::UPGRADE_REQUIRED, Code::UploaderOutdated),
            Self::RequestTooLarge { .. } => (Status::PAYLOAD_TOO_LARGE, Code::RequestTooLarge),
            Self::StorageLimitExceeded { .. } => {
                (Status::PAYLOAD_TOO_LARGE, Code::StorageLimitExceeded)
            }
            Self::RateLimited { .. } => (Status::TOO_MANY_REQUESTS, Code::RateLimited),
            Self::Unavailable { .. } => (Status::SERVICE_UNAVAILABLE, Code::Unavailable),
            Self::Database(_) => (Status::INTERNAL_SERVER_ERROR, Code::Internal),
        }
    }

    fn log_cause(&self) {
        match self {
            Self::Unavailable { service, source } => {
                tracing::error!(
                    service,
                    cause = format!("{source:#}"),
                    "service unavailable"
                );
            }
            Self::Database(cause) => {
                tracing::error!(cause = describe_query_error(cause), "database query failed");
            }
            _ => {}
        }
    }
}

/// MySQL's message can quote a column value, so only its error number is reported.
fn describe_query_error(error: &sqlx::Error) -> String {
    match get_error_number(error) {
        Some(number) => format!("MySQL error {number}"),
        None => error.to_string(),
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if is_outage(&error) {
            return Self::unavailable("the database", anyhow!(describe_query_error(&error)));
        }
        Self::Database(error)
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        self.log_cause();
        let (status, code) = self.classify();
        let message = self.to_string();
        let mut response = (status, Json(ErrorBody { code, message })).into_response();
        let headers = response.headers_mut();
        match self {
            Self::Unauthenticated => {
                headers.insert(header::WWW_AUTHENTICATE, HeaderValue::from_static("Bearer"));
            }
            Self::RateLimited { retry_after } => {
                headers.insert(header::RETRY_AFTER, (retry_after.as_secs() + 1).into());
            }
            _ => {}
        }
        response
    }
}

/// Gives an `ErrorBody` to an error that axum or a tower-http layer produced, such as 405, 415 or
/// the 500 after a panic. The status and the other headers are kept.
pub async fn ensure_error_body(response: Response) -> Response {
    let status = response.status();
    let content_type = response.headers().get(header::CONTENT_TYPE);
    let is_json = content_type.is_some_and(|value| value == "application/json");
    let code = match status.as_u16() {
        400..500 if !is_json => ErrorCode::InvalidRequest,
        500.. if !is_json => ErrorCode::Internal,
        _ => return response,
    };
    let (mut parts, _) = response.into_parts();
    parts.headers.remove(header::CONTENT_TYPE);
    parts.headers.remove(header::CONTENT_LENGTH);
    let message = status.to_string();
    (parts, Json(ErrorBody { code, message })).into_response()
}
