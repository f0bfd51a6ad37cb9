//! The issuer's signing keys, fetched on demand and replaced when it rotates them.

use std::{collections::HashMap, sync::Arc, time::Duration};

use anyhow::anyhow;
use jsonwebtoken::{
    AlgorithmFamily, DecodingKey,
    jwk::{Jwk, PublicKeyUse},
};
use serde::{Deserialize, de::DeserializeOwned};
use tokio::{
    sync::{Mutex, RwLock},
    time::Instant,
};

use crate::error::{ApiError, ApiResult};

const FETCH_TIMEOUT: Duration = Duration::from_secs(5);
/// Bounds the load that tokens with an unknown `kid` put on the issuer.
const MIN_FETCH_INTERVAL: Duration = Duration::from_secs(1);
/// How long a key that the issuer has withdrawn is still accepted.
const REFRESH_INTERVAL: Duration = Duration::from_secs(300);

type KeysById = HashMap<String, Arc<DecodingKey>>;

#[derive(Deserialize)]
struct DiscoveryDocument {
    jwks_uri: String,
}

#[derive(Deserialize)]
struct JwksDocument {
    /// Parsed one by one, so that a key of an unknown type does not invalidate the others.
    keys: Vec<serde_json::Value>,
}

struct FetchAttempt {
    start_time: Instant,
    /// `None` if the request that started the fetch was cancelled.
    result: Option<Result<(), String>>,
}

pub struct KeySet {
    http_client: reqwest::Client,
    discovery_url: String,
    keys: RwLock<KeysById>,
    /// Locked for the duration of a fetch.
    last_fetch: Mutex<Option<FetchAttempt>>,
}

impl KeySet {
    pub fn new(issuer: &str) -> reqwest::Result<Self> {
        let issuer = issuer.trim_end_matches('/');
        Ok(Self {
            http_client: reqwest::Client::builder().timeout(FETCH_TIMEOUT).build()?,
            discovery_url: format!("{issuer}/.well-known/openid-configuration"),
            keys: RwLock::default(),
            last_fetch: Mutex::default(),
        })
    }

    /// An unknown `key_id` is rejected only after a fetch that started later than the request.
    pub async fn get_key(&self, key_id: &str) -> ApiResult<Arc<DecodingKey>> {
        if let Some(key) = self.keys.read().await.get(key_id) {
            return Ok(key.clone());
        }
        self.refresh_keys()
            .await
            .map_err(|cause| ApiError::unavailable("the issuer", anyhow!(cause)))?;
        let key = self.keys.read().await.get(key_id).cloned();
        key.ok_or(ApiError::Unauthenticated)
    }

    /// While the issuer is unreachable, the known keys stay in use.
    pub async fn run_refresh_loop(&self) {
        loop {
            tokio::time::sleep(REFRESH_INTERVAL).await;
            if let Err(cause) = self.refresh_keys().await {
                tracing::warn!(cause, "signing key refresh failed");
            }
        }
    }

    /// Callers that wait at the same time share one fetch.
    async fn refresh_keys(&self) -> Result<(), String> {
        let request_time = Instant::now();
        let mut last_fetch = self.last_fetch.lock().await;
        if let Some(fetch) = &*last_fetch {
            if fetch.start_time >= request_time
                && let Some(result) = &fetch.result
            {
                return result.clone();
            }
            tokio::time::sleep_until(fetch.start_time + MIN_FETCH_INTERVAL).await;
        }
        let fetch = last_fetch.insert(FetchAttempt {
            start_time: Instant::now(),
            result: None,
        });
        let result = self
            .fetch_keys()
            .await
            .map_err(|error| format!("{error:#}"));
        fetch.result = Some(result.clone());
        result
    }

    async fn fetch_keys(&self) -> anyhow::Result<()> {
        let discovery: DiscoveryDocument = self.fetch_json(&self.discovery_url).await?;
        let jwks: JwksDocument = self.fetch_json(&discovery.jwks_uri).await?;
        *self.keys.write().await = jwks
            .keys
            .into_iter()
            .filter_map(parse_signing_key)
            .collect();
        Ok(())
    }

    async fn fetch_json<T: DeserializeOwned>(&self, url: &str) -> reqwest::Result<T> {
        let response = self.http_client.get(url).send().await?;
        response.error_for_status()?.json().await
    }
}

/// Accepts only RSA and EC keys: a published HMAC key would let anyone sign tokens.
fn parse_signing_key(value: serde_json::Value) -> Option<(String, Arc<DecodingKey>)> {
    let jwk: Jwk = serde_json::from_value(value).ok()?;
    let key = DecodingKey::from_jwk(&jwk).ok()?;
    let is_asymmetric = matches!(key.family(), AlgorithmFamily::Rsa | AlgorithmFamily::Ec);
    let is_for_signing = matches!(
        jwk.common.public_key_use,
        None | Some(PublicKeyUse::Signature)
    );
    (is_asymmetric && is_for_signing).then_some((jwk.common.key_id?, Arc::new(key)))
}
