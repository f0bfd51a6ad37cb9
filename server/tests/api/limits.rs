use reqwest::Method;
use serde_json::{Value, json};
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::TcpStream,
};

use crate::support::{
    ApiResponse, TestApp,
    records::{build_book, build_jpeg, build_note, build_notes, compress_gzip},
};

const MIB: usize = 1024 * 1024;

#[tokio::test]
async fn push_above_the_record_limit_is_refused() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");

    for response in [
        client.push(&[], &build_notes(0..1500)).await,
        client
            .push(&[build_book(0, json!({}))], &build_notes(0..1000))
            .await,
    ] {
        response.expect_error(413, "requestTooLarge");
    }
    assert_eq!(client.pull_first_page().await["notes"], json!([]));
}

#[tokio::test]
async fn oversized_body_is_refused_before_it_is_sent() {
    let app = TestApp::start().await;
    let address = app.server.url.trim_start_matches("http://");
    let mut stream = BufReader::new(TcpStream::connect(address).await.unwrap());
    let (token, length) = (app.sign_in("ada").token, 16 * MIB + 1);
    let head = format!(
        "POST /sync/push HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer {token}\r\n\
         Content-Length: {length}\r\n\r\n"
    );

    stream.write_all(head.as_bytes()).await.unwrap();

    let status_line = stream.lines().next_line().await.unwrap().unwrap();
    assert_eq!(status_line, "HTTP/1.1 413 Payload Too Large");
}

#[tokio::test]
async fn body_limit_counts_decompressed_bytes() {
    let app = TestApp::start().await;
    let request = app.sign_in("ada").build_request(Method::POST, "/sync/pull");
    let request = request
        .header("content-encoding", "gzip")
        .body(compress_gzip(&vec![b' '; MIB]));

    ApiResponse::fetch(request)
        .await
        .expect_error(413, "requestTooLarge");
}

#[tokio::test]
async fn largest_note_of_the_app_fits_one_push() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    let passage = "\u{1}".repeat(MIB);
    let notes = [build_note(
        0,
        json!({ "highlight": passage, "annotation": passage }),
    )];

    client.push_notes(&notes).await;

    assert!(client.pull_note_pages().await == [notes]);
}

#[tokio::test]
async fn short_records_cannot_load_unbounded_stored_text() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    for index in 0..3 {
        client
            .push_notes(&[build_note(
                index,
                json!({ "highlight": "x".repeat(6 * MIB) }),
            )])
            .await;
    }

    client
        .push(&[], &build_notes(0..3))
        .await
        .expect_error(413, "requestTooLarge");

    client
        .push(&[], &build_notes(0..2))
        .await
        .expect_status(200);
}

#[tokio::test]
async fn account_at_its_record_limit_can_still_change_a_favorite() {
    let limits = [
        ("MAX_NOTES_PER_ACCOUNT", "2"),
        ("MAX_BOOKS_PER_ACCOUNT", "0"),
    ];
    let app = TestApp::start_with(&limits).await;
    let client = app.sign_in("ada");
    client.push_notes(&build_notes(0..2)).await;
    let favorite = build_note(0, json!({ "favorite": true, "favoriteChangedAt": 1 }));
    let notes = [build_note(2, json!({})), favorite.clone()];

    let response = client
        .push(&[build_book(0, json!({}))], &notes)
        .await
        .expect_json();

    assert_eq!(response["notes"], json!([favorite]));
    let rejected = response["rejected"].as_array().unwrap();
    let reasons: Vec<_> = rejected.iter().map(|record| &record["reason"]).collect();
    assert_eq!(reasons, ["storageLimitExceeded"; 2]);
}

#[tokio::test]
async fn byte_limit_counts_text_and_covers_until_the_library_is_deleted() {
    let app = TestApp::start_with(&[("MAX_BYTES_PER_ACCOUNT", "20000")]).await;
    let client = app.sign_in("ada");
    client
        .push_notes(&[build_note(0, json!({ "highlight": "x".repeat(10_000) }))])
        .await;

    client
        .upload_cover(&build_jpeg(1))
        .await
        .expect_error(413, "storageLimitExceeded");
    assert_eq!(app.count_objects(), 0);

    client.delete_library().await;
    client.upload_cover(&build_jpeg(1)).await.expect_status(204);
}

#[tokio::test]
async fn rate_limit_applies_per_account() {
    let app =
        TestApp::start_with(&[("RATE_LIMIT_PER_SECOND", "1"), ("RATE_LIMIT_BURST", "2")]).await;
    let client = app.sign_in("ada");

    let responses =
        futures_util::future::join_all((0..20).map(|_| client.pull(&Value::Null))).await;

    let refusal = responses
        .iter()
        .find(|response| response.status != 200)
        .unwrap();
    refusal.expect_error(429, "rateLimited");
    assert!(refusal.headers.contains_key("retry-after"));
    app.sign_in("bo")
        .pull(&Value::Null)
        .await
        .expect_status(200);
}
