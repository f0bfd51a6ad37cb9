use std::process::Output;

use reqwest::Method;
use serde_json::json;

use crate::support::{
    ApiResponse, Client, EventSocket, Proxy, ProxyMode, ServerProcess, TestApp, TestDatabase,
    records::{build_jpeg, build_note},
    run_command, wait_until,
};

#[track_caller]
fn expect_failure(output: &Output) -> String {
    assert!(!output.status.success());
    String::from_utf8_lossy(&output.stderr).into_owned()
}

#[tokio::test]
async fn openapi_file_matches_the_handlers() {
    let output = run_command(&["print-openapi"], &Vec::new()).await;

    let is_current = output.stdout == include_bytes!("../../openapi.json");
    assert!(
        is_current,
        "openapi.json is out of date; run `npm run generate:api`"
    );
}

#[tokio::test]
async fn server_refuses_to_start_without_issuer_audience_or_database() {
    let app = TestApp::start().await;
    for variable in ["OIDC_ISSUER", "OIDC_AUDIENCE", "DATABASE_URL"] {
        let mut environment = app.environment.clone();
        environment.retain(|&(name, _)| name != variable);
        let without_variable = run_command(&["serve"], &environment).await;
        environment.push((variable, String::new()));
        let with_empty_variable = run_command(&["serve"], &environment).await;

        assert!(expect_failure(&without_variable).contains(variable));
        assert!(expect_failure(&with_empty_variable).contains(variable));
    }
}

#[tokio::test]
async fn unreachable_database_is_reported_in_one_line_without_the_password() {
    let app = TestApp::start().await;
    let proxy = Proxy::start(app.smtp.address).await;
    proxy.set_mode(ProxyMode::Down);
    let mut environment = app.environment.clone();
    environment.push((
        "DATABASE_URL",
        format!("mysql://user:secret@{}/linekept", proxy.address),
    ));

    let message = expect_failure(&run_command(&["serve"], &environment).await);

    assert_eq!(message.lines().count(), 1, "{message}");
    assert!(
        message.contains("set DATABASE_URL") && !message.contains("secret"),
        "{message}"
    );
}

#[tokio::test]
async fn instances_can_create_and_migrate_a_database_concurrently() {
    let app = TestApp::start().await;
    let database = TestDatabase::new();
    let mut environment = app.environment.clone();
    environment.push(("DATABASE_URL", database.url.clone()));

    let instances =
        futures_util::future::join_all((0..3).map(|_| ServerProcess::start(&environment))).await;

    for instance in instances {
        Client::new(&instance.url, "")
            .get("/health/ready")
            .await
            .expect_status(204);
    }
}

#[tokio::test]
async fn sigterm_closes_sockets_and_waits_for_requests() {
    let mut app = TestApp::start().await;
    let client = app.sign_in("ada");
    let mut socket = EventSocket::subscribe(&client).await;
    app.s3_proxy.set_mode(ProxyMode::Silent);
    let upload = tokio::spawn(async move { client.upload_cover(&build_jpeg(1)).await });
    app.s3_proxy.wait_for_silent_connection().await;

    app.server.send_sigterm().await;

    socket.expect_close(1001).await;
    app.s3_proxy.set_mode(ProxyMode::Forward);
    upload.await.unwrap().expect_status(204);
    assert!(app.server.wait_for_exit().await.success());
}

#[tokio::test]
async fn log_contains_no_note_text_token_or_address() {
    let app = TestApp::start_with(&[("LOG_LEVEL", "trace")]).await;
    let client = app.sign_in("ada");
    let notes = [
        build_note(0, json!({ "highlight": "private text" })),
        build_note(1, json!({ "createdAt": "private text" })),
    ];

    let mut socket = EventSocket::subscribe(&client).await;
    client.push_notes(&notes).await;
    socket.expect_event().await;
    client.pull_first_page().await;
    client.pull(&json!("private text")).await.expect_status(400);
    client.delete_library().await;
    app.smtp.wait_for_message().await;
    app.server.send_sigterm().await;

    wait_until(async || app.server.read_log().contains(r#""message":"stopped""#)).await;
    let log = app.server.read_log();
    assert!(log.contains("/sync/push"));
    for secret in ["private text", &client.token, "ada@example.test"] {
        assert!(!log.contains(secret), "the log contains {secret}");
    }
}

#[tokio::test]
async fn cors_allows_only_the_configured_origins() {
    let origins = "https://linekept.test/,https://app.linekept.test";
    let app = TestApp::start_with(&[("CORS_ALLOWED_ORIGINS", origins)]).await;
    for (origin, is_allowed) in [
        ("https://linekept.test", true),
        ("https://other.test", false),
    ] {
        let request = app
            .create_client("")
            .build_request(Method::OPTIONS, "/wireless/pair");
        let request = request
            .header("origin", origin)
            .header("access-control-request-method", "POST");

        let response = ApiResponse::fetch(request).await;

        assert_eq!(
            response.headers.contains_key("access-control-allow-origin"),
            is_allowed
        );
    }
}
