use serde_json::json;

use crate::support::{
    Client, EventSocket, ServerProcess, TestApp, get_unix_seconds,
    records::{build_jpeg, build_notes},
};

const CLOSE_GOING_AWAY: u16 = 1001;

#[tokio::test]
async fn each_change_reaches_a_socket_on_another_instance() {
    let app = TestApp::start().await;
    let second_instance = ServerProcess::start(&app.environment).await;
    let client = app.sign_in("ada");
    let mut socket =
        EventSocket::subscribe(&Client::new(&second_instance.url, &client.token)).await;

    client.push_notes(&build_notes(0..1)).await;
    socket.expect_event().await;

    client.upload_cover(&build_jpeg(1)).await.expect_status(204);
    socket.expect_event().await;

    client.delete_library().await;
    socket.expect_event().await;
}

#[tokio::test]
async fn neither_another_account_nor_a_repeated_push_causes_an_event() {
    let app = TestApp::start().await;
    let (ada, bo) = (app.sign_in("ada"), app.sign_in("bo"));
    ada.push_notes(&build_notes(0..1)).await;
    let mut ada_socket = EventSocket::subscribe(&ada).await;
    let mut bo_socket = EventSocket::subscribe(&bo).await;

    ada.push_notes(&build_notes(0..1)).await;
    // The second event proves that a whole poll has run since the first.
    for index in 0..2 {
        bo.push_notes(&build_notes(index..index + 1)).await;
        bo_socket.expect_event().await;
    }

    app.server.send_sigterm().await;
    ada_socket.expect_close(CLOSE_GOING_AWAY).await;
}

#[tokio::test]
async fn invalid_token_closes_with_4401() {
    let app = TestApp::start().await;

    EventSocket::connect(&app.create_client("invalid"))
        .await
        .expect_close(4401)
        .await;
}

#[tokio::test]
async fn lapsed_account_closes_with_4402() {
    let app = TestApp::start().await;

    EventSocket::connect(&app.sign_in_lapsed("ada"))
        .await
        .expect_close(4402)
        .await;
}

#[tokio::test]
async fn open_socket_closes_when_its_token_or_subscription_expires() {
    const LEEWAY_SECONDS: u64 = 30;
    let app = TestApp::start().await;
    app.sign_in("ada").get("/account").await.expect_status(200);
    let expires_at = get_unix_seconds() + 8;
    let token_client = app.sign_in_with("ada", json!({ "exp": expires_at - LEEWAY_SECONDS }));
    let subscription_client =
        app.sign_in_with("ada", json!({ "subscription_expires_at": expires_at }));

    let mut token_socket = EventSocket::subscribe(&token_client).await;
    let mut subscription_socket = EventSocket::subscribe(&subscription_client).await;

    token_socket.expect_close(4401).await;
    subscription_socket.expect_close(4402).await;
}
