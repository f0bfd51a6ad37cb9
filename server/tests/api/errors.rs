//! Errors that a layer around the handlers produces.

use reqwest::Method;

use crate::support::{ApiResponse, TestApp};

async fn pull_with_encoding(app: &TestApp, content_encoding: &str) -> ApiResponse {
    let request = app
        .sign_in("ada")
        .build_request(Method::POST, "/sync/pull")
        .header("content-encoding", content_encoding)
        .body(r#"{"since":null}"#);
    ApiResponse::fetch(request).await
}

#[tokio::test]
async fn unknown_route_gives_a_json_404() {
    let app = TestApp::start().await;

    let response = app.create_client("").get("/unknown").await;

    response.expect_error(404, "notFound");
}

#[tokio::test]
async fn unsupported_method_gives_a_json_405() {
    let app = TestApp::start().await;

    let response = app.sign_in("ada").get("/sync/pull").await;

    response.expect_error(405, "invalidRequest");
    assert_eq!(response.headers["allow"], "POST");
}

#[tokio::test]
async fn unknown_content_encoding_gives_a_json_415() {
    let app = TestApp::start().await;

    let response = pull_with_encoding(&app, "unknown").await;

    response.expect_error(415, "invalidRequest");
    assert_eq!(response.headers["accept-encoding"], "gzip");
}

#[tokio::test]
async fn corrupt_gzip_body_gives_a_json_400() {
    let app = TestApp::start().await;

    let response = pull_with_encoding(&app, "gzip").await;

    response.expect_error(400, "invalidRequest");
}

#[tokio::test]
async fn event_request_without_an_upgrade_gives_a_json_400() {
    let app = TestApp::start().await;

    let response = app.sign_in("ada").get("/events").await;

    response.expect_error(400, "invalidRequest");
}
