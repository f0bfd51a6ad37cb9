use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;

use crate::support::{
    ProxyMode, TestApp,
    records::{build_book, build_jpeg, build_notes, hash_bytes},
};

#[tokio::test]
async fn cover_is_served_only_to_its_account() {
    let app = TestApp::start().await;
    let (client, jpeg) = (app.sign_in("ada"), build_jpeg(1));
    client.upload_cover(&jpeg).await.expect_status(204);

    let response = client.download_cover(&jpeg).await;

    assert_eq!(response.body, jpeg);
    assert_eq!(response.headers["content-type"], "image/jpeg");
    app.sign_in("bo")
        .download_cover(&jpeg)
        .await
        .expect_error(404, "notFound");
}

#[tokio::test]
async fn missing_covers_are_those_that_books_name_and_the_account_lacks() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    let (stored, missing) = (build_jpeg(1), build_jpeg(2));
    let covers = [Some(&stored), Some(&missing), Some(&missing), None];
    let books: Vec<_> = covers
        .iter()
        .enumerate()
        .map(|(index, jpeg)| build_book(index, json!({ "coverHash": jpeg.map(hash_bytes) })))
        .collect();
    client.push(&books, &[]).await.expect_status(200);
    client.upload_cover(&stored).await.expect_status(204);
    app.sign_in("bo")
        .upload_cover(&missing)
        .await
        .expect_status(204);

    let response = client.get("/covers/missing").await.expect_json();

    assert_eq!(response["coverHashes"], json!([hash_bytes(missing)]));
}

#[tokio::test]
async fn invalid_upload_is_refused() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    let other_path = format!("/covers/{}", hash_bytes("other"));

    for response in [
        client.upload_cover(b"<html>").await,
        client
            .send_bytes(Method::PUT, &other_path, build_jpeg(1))
            .await,
        client
            .send_bytes(Method::PUT, "/covers/short", build_jpeg(1))
            .await,
    ] {
        response.expect_error(400, "invalidRequest");
    }
    assert_eq!(app.count_objects(), 0);
}

#[tokio::test]
async fn cover_needs_only_the_signature_that_the_importers_check() {
    let app = TestApp::start().await;

    let response = app.sign_in("ada").upload_cover(&[0xff, 0xd8, 0]).await;

    response.expect_status(204);
}

#[tokio::test]
async fn concurrent_uploads_of_one_cover_leave_one_object() {
    let app = TestApp::start().await;
    let (client, jpeg) = (app.sign_in("ada"), build_jpeg(1));

    for response in join_all((0..4).map(|_| client.upload_cover(&jpeg))).await {
        response.expect_status(204);
    }

    app.run_jobs_until(async || app.count_objects() == 1).await;
    assert_eq!(client.download_cover(&jpeg).await.body, jpeg);
}

#[tokio::test]
async fn notes_sync_while_s3_fails() {
    let app = TestApp::start_with(&[("S3_TIMEOUT_SECONDS", "1")]).await;
    for (account_id, mode) in [("ada", ProxyMode::Down), ("bo", ProxyMode::Silent)] {
        let (client, jpeg) = (app.sign_in(account_id), build_jpeg(1));
        let book = build_book(0, json!({ "coverHash": hash_bytes(&jpeg) }));
        app.s3_proxy.set_mode(mode);

        client
            .upload_cover(&jpeg)
            .await
            .expect_error(503, "unavailable");

        client
            .push(&[book], &build_notes(0..2))
            .await
            .expect_status(200);
        assert_eq!(client.pull_note_pages().await, [build_notes(0..2)]);
        let missing = client.get("/covers/missing").await.expect_json();
        assert_eq!(missing["coverHashes"], json!([hash_bytes(&jpeg)]));
    }
}

#[tokio::test]
async fn download_gets_503_while_s3_is_silent_and_the_cover_is_kept() {
    let app = TestApp::start_with(&[("S3_TIMEOUT_SECONDS", "3")]).await;
    let (client, jpeg) = (app.sign_in("ada"), build_jpeg(1));
    client.upload_cover(&jpeg).await.expect_status(204);

    app.s3_proxy.set_mode(ProxyMode::Silent);

    client
        .download_cover(&jpeg)
        .await
        .expect_error(503, "unavailable");
    app.s3_proxy.set_mode(ProxyMode::Forward);
    assert_eq!(client.download_cover(&jpeg).await.body, jpeg);
}

#[tokio::test]
async fn garbage_collection_deletes_only_old_unused_covers() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    let [used, old_unused, new_unused] = [1, 2, 3].map(build_jpeg);
    client
        .push(
            &[build_book(0, json!({ "coverHash": hash_bytes(&used) }))],
            &[],
        )
        .await
        .expect_status(200);
    client.upload_cover(&used).await.expect_status(204);
    client.upload_cover(&old_unused).await.expect_status(204);
    app.execute_sql("UPDATE covers SET uploaded_at = 0").await;
    client.upload_cover(&new_unused).await.expect_status(204);

    app.run_jobs_until(async || app.count_objects() == 2).await;

    client
        .download_cover(&old_unused)
        .await
        .expect_error(404, "notFound");
    client.download_cover(&used).await.expect_status(200);
    client.download_cover(&new_unused).await.expect_status(200);
}

#[tokio::test]
async fn cover_whose_object_is_missing_can_be_uploaded_again() {
    let app = TestApp::start().await;
    let (client, jpeg) = (app.sign_in("ada"), build_jpeg(1));
    client.upload_cover(&jpeg).await.expect_status(204);
    app.delete_all_objects();

    client
        .download_cover(&jpeg)
        .await
        .expect_error(404, "notFound");

    client.upload_cover(&jpeg).await.expect_status(204);
    assert_eq!(client.download_cover(&jpeg).await.body, jpeg);
}
