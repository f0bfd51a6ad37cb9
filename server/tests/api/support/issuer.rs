use std::sync::{Arc, Mutex};

use aws_lc_rs::signature::{ECDSA_P256_SHA256_FIXED_SIGNING, EcdsaKeyPair};
use axum::{Json, Router, routing::get};
use jsonwebtoken::{Algorithm, EncodingKey, Header, jwk::Jwk};
use serde_json::{Value, json};

use super::{bind_listener, proxy::Proxy, records::merge_fields};

pub const AUDIENCE: &str = "https://api.linekept.test";

/// An OIDC issuer with discovery and a JWKS, behind a proxy that can simulate an outage.
pub struct Issuer {
    pub url: String,
    pub proxy: Proxy,
    pub key_id: String,
    signing_key: EncodingKey,
    published_keys: Arc<Mutex<Vec<Value>>>,
}

pub fn get_unix_seconds() -> u64 {
    jsonwebtoken::get_current_timestamp()
}

fn generate_key() -> EncodingKey {
    let key_pair = EcdsaKeyPair::generate(&ECDSA_P256_SHA256_FIXED_SIGNING).unwrap();
    EncodingKey::from_ec_der(key_pair.to_pkcs8v1().unwrap().as_ref())
}

impl Issuer {
    pub async fn start() -> Self {
        let (listener, address) = bind_listener().await;
        let proxy = Proxy::start(address).await;
        let url = format!("http://{}", proxy.address);
        let published_keys = Arc::<Mutex<Vec<Value>>>::default();

        let discovery = Json(json!({ "issuer": url, "jwks_uri": format!("{url}/jwks") }));
        let keys = published_keys.clone();
        let router = Router::new()
            .route("/.well-known/openid-configuration", get(discovery))
            .route(
                "/jwks",
                get(async move || Json(json!({ "keys": *keys.lock().unwrap() }))),
            );
        tokio::spawn(axum::serve(listener, router).into_future());

        let mut issuer = Self {
            url,
            proxy,
            key_id: String::new(),
            signing_key: generate_key(),
            published_keys,
        };
        issuer.rotate_key();
        issuer
    }

    /// Replaces the signing key and withdraws the previous one.
    pub fn rotate_key(&mut self) {
        self.signing_key = generate_key();
        self.key_id = rand::random::<u64>().to_string();
        let mut jwk = Jwk::from_encoding_key(&self.signing_key, Algorithm::ES256).unwrap();
        jwk.common.key_id = Some(self.key_id.clone());
        *self.published_keys.lock().unwrap() = vec![json!(jwk)];
    }

    pub fn publish_key(&self, jwk: Value) {
        self.published_keys.lock().unwrap().push(jwk);
    }

    pub fn build_claims(&self, account_id: &str, overrides: Value) -> Value {
        let claims = json!({
            "iss": self.url,
            "aud": AUDIENCE,
            "sub": account_id,
            "exp": get_unix_seconds() + 3600,
            "email": format!("{account_id}@example.test"),
            "email_verified": true,
            "subscription_expires_at": get_unix_seconds() + 86_400,
        });
        let mut claims = merge_fields(claims, overrides);
        claims
            .as_object_mut()
            .unwrap()
            .retain(|_, value| !value.is_null());
        claims
    }

    pub fn sign_token(&self, claims: &Value) -> String {
        let header = Header {
            kid: Some(self.key_id.clone()),
            ..Header::new(Algorithm::ES256)
        };
        jsonwebtoken::encode(&header, claims, &self.signing_key).unwrap()
    }
}
