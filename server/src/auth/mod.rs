//! Authentication. A handler's signature states whether it needs a `User` or a `Subscriber`.

mod key_set;
mod rate_limit;
mod verifier;

use axum::{
    extract::FromRequestParts,
    http::{header, request::Parts},
};
use serde::Serialize;
use utoipa::ToSchema;

pub use self::{rate_limit::RateLimits, verifier::TokenVerifier};
use crate::{
    error::{ApiError, ApiResult},
    identifiers::AccountKey,
    state::AppState,
};

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Entitlement {
    pub active: bool,
    pub trial: bool,
    /// Null if the account never subscribed.
    #[schema(required)]
    pub expires_at: Option<i64>,
}

/// The holder of a valid access token.
pub struct User {
    pub account_id: String,
    pub account_key: AccountKey,
    pub email: Option<String>,
    pub is_email_verified: bool,
    pub entitlement: Entitlement,
    pub token_expires_at: i64,
}

/// A user with an active subscription.
pub struct Subscriber(pub User);

impl User {
    pub async fn authenticate(state: &AppState, token: &str) -> ApiResult<Self> {
        let user = state.token_verifier.verify(token).await?;
        state.rate_limits.check_account(user.account_key)?;
        tracing::Span::current().record("account_key", user.account_key.to_string());
        Ok(user)
    }

    pub fn verified_email(&self) -> Option<&str> {
        self.email.as_deref().filter(|_| self.is_email_verified)
    }

    pub fn require_subscription(self) -> ApiResult<Subscriber> {
        if !self.entitlement.active {
            return Err(ApiError::SubscriptionRequired);
        }
        Ok(Subscriber(self))
    }
}

pub fn get_bearer_token(parts: &Parts) -> ApiResult<&str> {
    let value = parts.headers.get(header::AUTHORIZATION);
    match value.and_then(|value| value.to_str().ok()?.split_once(' ')) {
        Some((scheme, token)) if scheme.eq_ignore_ascii_case("Bearer") => Ok(token),
        _ => Err(ApiError::Unauthenticated),
    }
}

impl FromRequestParts<AppState> for User {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Self::authenticate(state, get_bearer_token(parts)?).await
    }
}

impl FromRequestParts<AppState> for Subscriber {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let user = User::from_request_parts(parts, state).await?;
        user.require_subscription()
    }
}
