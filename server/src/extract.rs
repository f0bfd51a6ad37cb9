//! Extractors that enforce a body limit and reject with `ApiError`.

use std::fmt;

use axum::{
    body::Bytes,
    extract::{
        DefaultBodyLimit, FromRequest, FromRequestParts, Request,
        rejection::{PathRejection, QueryRejection},
    },
    http::{StatusCode, header},
};
use serde::{
    Deserialize, Deserializer,
    de::{DeserializeOwned, SeqAccess, Visitor},
};
use serde_json::error::Category;

use crate::{
    error::{ApiError, ApiResult},
    limits::{MAX_DEFAULT_BODY_BYTES, MAX_PAGE_RECORDS},
};

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

pub struct RawBody<const MAX_BYTES: usize>(pub Bytes);

pub struct JsonBody<T, const MAX_BYTES: usize = MAX_DEFAULT_BODY_BYTES>(pub T);

impl<S: Send + Sync, const MAX_BYTES: usize> FromRequest<S> for RawBody<MAX_BYTES> {
    type Rejection = ApiError;

    async fn from_request(mut request: Request, state: &S) -> ApiResult<Self> {
        let size_error = ApiError::RequestTooLarge {
            name: "the body size in bytes",
            limit: MAX_BYTES,
        };
        if get_content_length(&request).is_some_and(|length| length > MAX_BYTES) {
            return Err(size_error);
        }
        DefaultBodyLimit::max(MAX_BYTES).apply(&mut request);
        match Bytes::from_request(request, state).await {
            Ok(bytes) => Ok(Self(bytes)),
            Err(rejection) if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE => {
                Err(size_error)
            }
            Err(rejection) => Err(ApiError::InvalidRequest(rejection.body_text())),
        }
    }
}

impl<S, T, const MAX_BYTES: usize> FromRequest<S> for JsonBody<T, MAX_BYTES>
where
    S: Send + Sync,
    T: DeserializeOwned,
{
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let RawBody(bytes) = RawBody::<MAX_BYTES>::from_request(request, state).await?;
        Ok(Self(serde_json::from_slice(&bytes)?))
    }
}

/// Keeps one item more than `MAX_PAGE_RECORDS`, which is enough for the handler to refuse the
/// request, so that millions of tiny items are never allocated.
pub fn deserialize_capped_list<'de, D, T>(deserializer: D) -> Result<Vec<T>, D::Error>
where
    D: Deserializer<'de>,
    T: Deserialize<'de>,
{
    struct ListVisitor<T>(Vec<T>);

    impl<'de, T: Deserialize<'de>> Visitor<'de> for ListVisitor<T> {
        type Value = Vec<T>;

        fn expecting(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
            formatter.write_str("an array")
        }

        fn visit_seq<A: SeqAccess<'de>>(mut self, mut items: A) -> Result<Vec<T>, A::Error> {
            while let Some(item) = items.next_element()? {
                if self.0.len() <= MAX_PAGE_RECORDS {
                    self.0.push(item);
                }
            }
            Ok(self.0)
        }
    }

    deserializer.deserialize_seq(ListVisitor(Vec::new()))
}

fn get_content_length(request: &Request) -> Option<usize> {
    let value = request.headers().get(header::CONTENT_LENGTH)?;
    value.to_str().ok()?.parse().ok()
}

/// serde's own message quotes the offending value, so it is kept only for a missing field.
impl From<serde_json::Error> for ApiError {
    fn from(error: serde_json::Error) -> Self {
        let message = error.to_string();
        if message.starts_with("missing field") {
            return Self::InvalidRequest(message);
        }
        let description = match error.classify() {
            Category::Data => "invalid value",
            Category::Syntax | Category::Eof | Category::Io => "invalid JSON",
        };
        let (line, column) = (error.line(), error.column());
        Self::InvalidRequest(format!("{description} at line {line} column {column}"))
    }
}

impl From<PathRejection> for ApiError {
    fn from(_: PathRejection) -> Self {
        Self::InvalidRequest("a path parameter is invalid".to_owned())
    }
}

impl From<QueryRejection> for ApiError {
    fn from(_: QueryRejection) -> Self {
        Self::InvalidRequest("a query parameter is missing or invalid".to_owned())
    }
}
