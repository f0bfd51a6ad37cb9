use futures_util::future::join_all;
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{
    ApiResponse, TestApp,
    records::{build_jpeg, hash_bytes},
    wireless::{
        build_batch, build_device_info, build_eligible_device, create_code, list_pairings,
        pair_device, redeem_code, request_refresh, upload_batch,
    },
};

async fn redeem_code_from(app: &TestApp, code: &str, forwarded_for: &str) -> ApiResponse {
    let request = app
        .create_client("")
        .build_request(Method::POST, "/wireless/pair");
    let body = json!({ "code": code, "device": build_eligible_device() });
    ApiResponse::fetch(request.header("x-forwarded-for", forwarded_for).json(&body)).await
}

#[tokio::test]
async fn pairing_is_listed_and_announced_by_mail() {
    let app = TestApp::start().await;

    pair_device(&app, &app.sign_in("ada")).await;

    let [pairing] = &list_pairings(&app.sign_in_lapsed("ada")).await[..] else {
        panic!("expected one pairing");
    };
    assert_eq!(
        [&pairing["readerModel"], &pairing["firmware"]],
        ["Kobo Libra Colour", "4.46.23836"]
    );
    assert_eq!(pairing["lastSyncAt"], Value::Null);
    let message = app.smtp.wait_for_message().await;
    assert!(message.contains("To: ada@example.test") && message.contains("Kobo Libra Colour"));
}

#[tokio::test]
async fn only_the_hash_of_a_device_token_is_stored() {
    let app = TestApp::start().await;

    let device = pair_device(&app, &app.sign_in("ada")).await;

    let select = sqlx::query_scalar("SELECT token_hash FROM pairings");
    let token_hash: Vec<u8> = select.fetch_one(&app.database.pool).await.unwrap();
    assert_eq!(hex::encode(token_hash), hash_bytes(&device.token));
}

#[tokio::test]
async fn code_is_normalized_before_it_is_compared() {
    let app = TestApp::start().await;
    create_code(&app.sign_in("ada")).await;
    app.execute_sql("UPDATE pairing_codes SET code_hash = UNHEX(SHA2('AB01CD1Z', 256))")
        .await;

    redeem_code(&app, " abOl-cdIz ").await.expect_status(200);
}

#[tokio::test]
async fn concurrent_redemptions_of_a_code_pair_once() {
    let app = TestApp::start().await;
    let code = create_code(&app.sign_in("ada")).await;

    let responses = join_all((0..4).map(|_| redeem_code(&app, &code))).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [200, 400, 400, 400]);
}

#[tokio::test]
async fn new_code_replaces_the_previous_one() {
    let app = TestApp::start().await;
    let user = app.sign_in("ada");
    let (first_code, second_code) = (create_code(&user).await, create_code(&user).await);

    redeem_code(&app, &first_code)
        .await
        .expect_error(400, "invalidPairingCode");
    redeem_code(&app, &second_code).await.expect_status(200);
}

#[tokio::test]
async fn code_expires_after_ten_minutes_and_a_job_deletes_it() {
    let app = TestApp::start().await;
    let code = create_code(&app.sign_in("ada")).await;

    app.execute_sql("UPDATE pairing_codes SET expires_at = expires_at - 600000")
        .await;

    redeem_code(&app, &code)
        .await
        .expect_error(400, "invalidPairingCode");
    app.run_jobs_until(async || app.select_count("SELECT COUNT(*) FROM pairing_codes").await == 0)
        .await;
}

#[tokio::test]
async fn ineligible_device_does_not_consume_the_code() {
    let app = TestApp::start().await;
    let code = create_code(&app.sign_in("ada")).await;
    let body = json!({ "code": code, "device": build_device_info(390, "5.1.0", "4.9.77") });

    let response = app.create_client("").post("/wireless/pair", body).await;

    response.expect_error(422, "ineligibleDevice");
    redeem_code(&app, &code).await.expect_status(200);
}

#[tokio::test]
async fn eleventh_pairing_is_refused_without_consuming_the_code() {
    let app = TestApp::start().await;
    let user = app.sign_in("ada");
    let first_device = pair_device(&app, &user).await;
    for _ in 1..10 {
        pair_device(&app, &user).await;
    }
    let code = create_code(&user).await;

    redeem_code(&app, &code)
        .await
        .expect_error(409, "pairingLimitExceeded");

    first_device
        .delete("/wireless/device")
        .await
        .expect_status(204);
    redeem_code(&app, &code).await.expect_status(200);
}

#[tokio::test]
async fn ten_failed_codes_block_an_address_until_the_window_ends() {
    let app = TestApp::start().await;
    let code = create_code(&app.sign_in("ada")).await;
    // Without CLIENT_ADDRESS_HEADER, the header is ignored.
    let addresses: Vec<_> = (0..15).map(|index| format!("192.0.2.{index}")).collect();

    let attempts = addresses
        .iter()
        .map(|address| redeem_code_from(&app, "WRONG", address));
    let responses = join_all(attempts).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 400)
            .count(),
        10
    );
    redeem_code(&app, &code)
        .await
        .expect_error(429, "rateLimited");
    app.execute_sql("UPDATE pairing_attempts SET expires_at = 0")
        .await;
    redeem_code(&app, &code).await.expect_status(200);
}

#[tokio::test]
async fn attempts_count_against_the_last_forwarded_address() {
    let app = TestApp::start_with(&[("CLIENT_ADDRESS_HEADER", "X-Forwarded-For")]).await;
    for index in 0..10 {
        let addresses = format!("192.0.2.{index}, 2001:db8:0:1::{index}");
        redeem_code_from(&app, "WRONG", &addresses)
            .await
            .expect_status(400);
    }

    redeem_code_from(&app, "WRONG", "2001:db8:0:1::ffff")
        .await
        .expect_status(429);
    redeem_code_from(&app, "WRONG", "2001:db8:0:2::1")
        .await
        .expect_status(400);
}

#[tokio::test]
async fn device_and_account_tokens_are_not_interchangeable() {
    let app = TestApp::start().await;
    let user = app.sign_in("ada");
    let device = pair_device(&app, &user).await;

    for response in [
        device.get("/account").await,
        device.pull(&Value::Null).await,
        device.download_cover(&build_jpeg(1)).await,
        request_refresh(&device, &Value::Null).await,
        device.post("/wireless/pairing-codes", Value::Null).await,
        user.get("/wireless/device").await,
        upload_batch(&user, 0, &build_batch("text")).await,
    ] {
        response.expect_error(401, "unauthenticated");
    }
}

#[tokio::test]
async fn only_the_owner_can_revoke_a_pairing() {
    let app = TestApp::start().await;
    let user = app.sign_in("ada");
    let device = pair_device(&app, &user).await;
    let path = format!(
        "/wireless/pairings/{}",
        list_pairings(&user).await[0]["id"].as_str().unwrap()
    );

    app.sign_in("bo").delete(&path).await.expect_status(204);
    device.get("/wireless/device").await.expect_status(204);

    app.sign_in_lapsed("ada")
        .delete(&path)
        .await
        .expect_status(204);
    upload_batch(&device, 0, &build_batch("text"))
        .await
        .expect_error(401, "unauthenticated");
}
