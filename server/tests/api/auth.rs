use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde_json::{Value, json};

use crate::support::{
    AUDIENCE, Issuer, ProxyMode, TestApp, get_unix_seconds, records::build_jpeg,
    wireless::request_refresh,
};

#[tokio::test]
async fn account_reports_identity_and_entitlement() {
    let app = TestApp::start().await;
    let (future, past) = (get_unix_seconds() + 600, get_unix_seconds() - 600);
    for (expires_at, is_trial, expected) in [
        (
            Some(future),
            false,
            json!({ "active": true, "trial": false, "expiresAt": future * 1000 }),
        ),
        (
            Some(future),
            true,
            json!({ "active": true, "trial": true, "expiresAt": future * 1000 }),
        ),
        (
            Some(past),
            true,
            json!({ "active": false, "trial": false, "expiresAt": past * 1000 }),
        ),
        (
            None,
            false,
            json!({ "active": false, "trial": false, "expiresAt": null }),
        ),
    ] {
        let claims =
            json!({ "subscription_expires_at": expires_at, "subscription_trial": is_trial });

        let account = app
            .sign_in_with("ada", claims)
            .get("/account")
            .await
            .expect_json();

        assert_eq!(account["accountId"], "ada");
        assert_eq!(account["email"], "ada@example.test");
        assert_eq!(account["entitlement"], expected);
    }
}

#[tokio::test]
async fn subscription_claim_name_is_configurable() {
    let app =
        TestApp::start_with(&[("OIDC_SUBSCRIPTION_CLAIM", "https://linekept.test/until")]).await;
    let claims = json!({ "https://linekept.test/until": get_unix_seconds() + 600 });

    app.sign_in_with("ada", claims)
        .pull(&Value::Null)
        .await
        .expect_status(200);
    app.sign_in("ada")
        .pull(&Value::Null)
        .await
        .expect_error(402, "subscriptionRequired");
}

#[tokio::test]
async fn audience_can_be_an_array() {
    let app = TestApp::start().await;
    let client = app.sign_in_with("ada", json!({ "aud": ["other", AUDIENCE] }));

    client.get("/account").await.expect_status(200);
}

#[tokio::test]
async fn token_with_invalid_claims_is_refused() {
    let app = TestApp::start().await;
    for claims in [
        json!({ "iss": "https://other.test" }),
        json!({ "iss": null }),
        json!({ "aud": "other" }),
        json!({ "aud": null }),
        json!({ "sub": "" }),
        json!({ "sub": null }),
        json!({ "exp": get_unix_seconds() - 600 }),
        json!({ "exp": null }),
        json!({ "nbf": get_unix_seconds() + 600 }),
    ] {
        let response = app
            .sign_in_with("ada", claims.clone())
            .get("/account")
            .await;

        assert_eq!(response.status, 401, "{claims}");
    }
}

#[tokio::test]
async fn missing_or_malformed_token_is_refused() {
    let app = TestApp::start().await;
    for token in ["", "text", "a.b.c"] {
        app.create_client(token)
            .get("/account")
            .await
            .expect_error(401, "unauthenticated");
    }
}

#[tokio::test]
async fn token_signed_with_another_key_is_refused() {
    let app = TestApp::start().await;
    let mut other_issuer = Issuer::start().await;
    other_issuer.key_id = app.issuer.key_id.clone();
    let token = other_issuer.sign_token(&app.issuer.build_claims("ada", json!({})));

    app.create_client(&token)
        .get("/account")
        .await
        .expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn hmac_token_is_refused_even_if_its_key_is_published() {
    let app = TestApp::start().await;
    // "c2Vj" is "sec" in base64url.
    app.issuer
        .publish_key(json!({ "kty": "oct", "kid": "hmac", "k": "c2Vj".repeat(11) }));
    let key = EncodingKey::from_secret("sec".repeat(11).as_bytes()).unwrap();
    for key_id in ["hmac", &app.issuer.key_id] {
        let header = Header {
            kid: Some(key_id.to_owned()),
            ..Header::new(Algorithm::HS256)
        };
        let claims = app.issuer.build_claims("ada", json!({}));
        let token = jsonwebtoken::encode(&header, &claims, &key).unwrap();

        app.create_client(&token)
            .get("/account")
            .await
            .expect_error(401, "unauthenticated");
    }
}

#[tokio::test]
async fn key_of_unknown_type_does_not_invalidate_the_other_keys() {
    let app = TestApp::start().await;
    app.issuer
        .publish_key(json!({ "kty": "future", "kid": "future", "alg": "future" }));

    app.sign_in("ada").get("/account").await.expect_status(200);
}

#[tokio::test]
async fn rotation_admits_the_new_key_and_withdraws_the_old_one() {
    let mut app = TestApp::start().await;
    let old_client = app.sign_in("ada");
    old_client.get("/account").await.expect_status(200);

    app.issuer.rotate_key();

    app.sign_in("ada").get("/account").await.expect_status(200);
    old_client
        .get("/account")
        .await
        .expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn issuer_outage_keeps_known_keys_and_is_not_reported_as_401() {
    let mut app = TestApp::start().await;
    let known_key_client = app.sign_in("ada");
    known_key_client.get("/account").await.expect_status(200);
    app.issuer.rotate_key();

    for mode in [ProxyMode::Down, ProxyMode::Silent] {
        app.issuer.proxy.set_mode(mode);

        app.sign_in("ada")
            .get("/account")
            .await
            .expect_error(503, "unavailable");
        known_key_client.get("/account").await.expect_status(200);
    }
}

#[tokio::test]
async fn lapsed_account_gets_402_from_subscriber_routes() {
    let app = TestApp::start().await;
    let client = app.sign_in_lapsed("ada");

    for response in [
        client.pull(&Value::Null).await,
        client.push(&[], &[]).await,
        client.get("/covers/missing").await,
        client.upload_cover(&build_jpeg(1)).await,
        client.download_cover(&build_jpeg(1)).await,
        client.post("/wireless/pairing-codes", json!({})).await,
        request_refresh(&client, &Value::Null).await,
    ] {
        response.expect_error(402, "subscriptionRequired");
    }
}
