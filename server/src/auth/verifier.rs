use std::collections::HashMap;

use jsonwebtoken::Validation;
use serde::Deserialize;
use serde_json::Value;

use super::{Entitlement, User, key_set::KeySet};
use crate::{
    clock::now_ms,
    config::OidcConfig,
    error::{ApiError, ApiResult},
    identifiers::AccountKey,
};

/// Tolerated difference between the issuer's clock and the server's.
const LEEWAY_SECONDS: u64 = 30;

#[derive(Deserialize)]
struct Claims {
    sub: String,
    exp: f64,
    #[serde(flatten)]
    custom_claims: HashMap<String, Value>,
}

/// Verifies OIDC access tokens: signature, algorithm, issuer, audience and validity period.
pub struct TokenVerifier {
    config: OidcConfig,
    key_set: KeySet,
}

impl TokenVerifier {
    pub fn new(config: OidcConfig) -> anyhow::Result<Self> {
        let key_set = KeySet::new(&config.oidc_issuer)?;
        Ok(Self { config, key_set })
    }

    pub async fn run_key_refresh_loop(&self) {
        self.key_set.run_refresh_loop().await;
    }

    pub async fn verify(&self, token: &str) -> ApiResult<User> {
        let header = jsonwebtoken::decode_header(token).map_err(|_| ApiError::Unauthenticated)?;
        let key_id = header.kid.ok_or(ApiError::Unauthenticated)?;
        let key = self.key_set.get_key(&key_id).await?;

        let mut validation = Validation::new_for_family(key.family());
        validation.set_issuer(&[&self.config.oidc_issuer]);
        validation.set_audience(&[&self.config.oidc_audience]);
        // `set_issuer` and `set_audience` alone accept a token that lacks the claim.
        validation.set_required_spec_claims(&["exp", "iss", "aud", "sub"]);
        validation.validate_nbf = true;
        validation.leeway = LEEWAY_SECONDS;
        match jsonwebtoken::decode::<Claims>(token, &key, &validation) {
            Ok(data) if !data.claims.sub.is_empty() => Ok(self.build_user(data.claims)),
            _ => Err(ApiError::Unauthenticated),
        }
    }

    fn build_user(&self, claims: Claims) -> User {
        let get_claim = |name: &str| claims.custom_claims.get(name).unwrap_or(&Value::Null);
        let expires_at = get_claim(&self.config.oidc_subscription_claim).as_f64();
        let expires_at = expires_at.map(convert_seconds_to_ms);
        let active = expires_at.is_some_and(|expires_at| expires_at > now_ms());
        User {
            account_key: AccountKey::from_account_id(&claims.sub),
            email: get_claim("email").as_str().map(str::to_owned),
            is_email_verified: get_claim("email_verified") == true,
            entitlement: Entitlement {
                active,
                trial: active && get_claim(&self.config.oidc_trial_claim) == true,
                expires_at,
            },
            token_expires_at: convert_seconds_to_ms(claims.exp + LEEWAY_SECONDS as f64),
            account_id: claims.sub,
        }
    }
}

fn convert_seconds_to_ms(seconds: f64) -> i64 {
    (seconds * 1000.0) as i64
}
