use serde_json::{Value, json};

use crate::support::{
    ApiResponse, Client, EventSocket, ProxyMode, TestApp,
    records::{build_jpeg, hash_bytes, merge_fields},
    wireless::{
        build_batch, build_device_info, build_hashes_body, fetch_refresh_page, get_batches,
        get_book_id, list_pairings, pair_device, upload_batch, upload_device_cover,
    },
};

async fn compare_hashes(device: &Client, batches: &[Value], overrides: Value) -> ApiResponse {
    let body = merge_fields(build_hashes_body(batches), overrides);
    device.post("/wireless/batch-hashes", body).await
}

fn build_batch_with_cover(jpeg: &[u8]) -> Value {
    merge_fields(
        build_batch("text"),
        json!({ "coverHash": hash_bytes(jpeg) }),
    )
}

#[tokio::test]
async fn changed_and_new_books_are_missing() {
    let app = TestApp::start().await;
    let device = pair_device(&app, &app.sign_in("ada")).await;
    for book_index in 0..2 {
        upload_batch(&device, book_index, &build_batch("old"))
            .await
            .expect_status(204);
    }

    let batches = ["old", "changed", "new"].map(build_batch);
    let response = compare_hashes(&device, &batches, json!({}))
        .await
        .expect_json();

    assert_eq!(
        response["missingBookIds"],
        json!([get_book_id(1), get_book_id(2)])
    );
}

#[tokio::test]
async fn each_missing_cover_is_reported_once() {
    let app = TestApp::start().await;
    let device = pair_device(&app, &app.sign_in("ada")).await;
    let (stored, missing) = (build_jpeg(1), build_jpeg(2));
    upload_device_cover(&device, &stored)
        .await
        .expect_status(204);

    let batches = [&stored, &missing, &missing].map(|jpeg| build_batch_with_cover(jpeg));
    let response = compare_hashes(&device, &batches, json!({}))
        .await
        .expect_json();

    assert_eq!(response["missingCoverHashes"], json!([hash_bytes(missing)]));
}

#[tokio::test]
async fn sync_without_changes_updates_firmware_and_sync_time() {
    let app = TestApp::start().await;
    let user = app.sign_in("ada");
    let device = pair_device(&app, &user).await;
    compare_hashes(&device, &[build_batch("new")], json!({}))
        .await
        .expect_status(200);
    assert_eq!(list_pairings(&user).await[0]["lastSyncAt"], Value::Null);

    let updated = json!({ "device": build_device_info(390, "4.47.1", "4.9.77") });
    compare_hashes(&device, &[], updated)
        .await
        .expect_status(200);

    let pairing = &list_pairings(&user).await[0];
    assert_eq!(pairing["firmware"], "4.47.1");
    assert!(pairing["lastSyncAt"].as_i64() >= pairing["pairedAt"].as_i64());
}

#[tokio::test]
async fn invalid_hash_request_is_refused() {
    let app = TestApp::start().await;
    let device = pair_device(&app, &app.sign_in("ada")).await;
    let ineligible = json!({ "device": build_device_info(390, "5.0.0", "4.9.77") });
    let outdated = json!({ "schemaVersion": 0, "batches": "another shape" });

    compare_hashes(&device, &[], ineligible)
        .await
        .expect_error(422, "ineligibleDevice");
    compare_hashes(&device, &[], outdated)
        .await
        .expect_error(426, "uploaderOutdated");
    let batches = vec![build_batch("text"); 1001];
    compare_hashes(&device, &batches, json!({}))
        .await
        .expect_error(413, "requestTooLarge");
}

#[tokio::test]
async fn invalid_batch_is_refused() {
    let app = TestApp::start().await;
    let device = pair_device(&app, &app.sign_in("ada")).await;
    for (overrides, expected_status) in [
        (json!({ "schemaVersion": 2 }), 426),
        (json!({ "bookmarkRows": [] }), 400),
        (json!({ "bookmarkRows": ["text"] }), 400),
        (json!({ "bookmarkRows": [[]] }), 400),
        (
            json!({ "bookmarkRows": [{ "Text": { "nested": 1 } }] }),
            400,
        ),
        (json!({ "contentRows": null }), 400),
        (json!({ "coverHash": "short" }), 400),
    ] {
        let batch = merge_fields(build_batch("text"), overrides);

        assert_eq!(
            upload_batch(&device, 0, &batch).await.status,
            expected_status,
            "{batch}"
        );
    }
    assert_eq!(app.count_objects(), 0);
}

#[tokio::test]
async fn repeated_upload_is_not_delivered_again() {
    let app = TestApp::start().await;
    let user = app.sign_in("ada");
    let device = pair_device(&app, &user).await;
    upload_batch(&device, 0, &build_batch("text"))
        .await
        .expect_status(204);
    let first_page = fetch_refresh_page(&user, &Value::Null).await;

    upload_batch(&device, 0, &build_batch("text"))
        .await
        .expect_status(204);

    let second_page = fetch_refresh_page(&user, &first_page["lastBatchId"]).await;
    assert_eq!(second_page["batches"], json!([]));
    assert_eq!(second_page["lastBatchId"], first_page["lastBatchId"]);
}

#[tokio::test]
async fn changed_batch_replaces_its_object_and_its_storage_usage() {
    let app = TestApp::start_with(&[("MAX_BYTES_PER_ACCOUNT", "20000")]).await;
    let user = app.sign_in("ada");
    let device = pair_device(&app, &user).await;
    upload_batch(&device, 0, &build_batch("old"))
        .await
        .expect_status(204);

    upload_batch(&device, 0, &build_batch("new"))
        .await
        .expect_status(204);

    upload_batch(&device, 1, &build_batch("other"))
        .await
        .expect_error(413, "storageLimitExceeded");
    app.run_jobs_until(async || app.count_objects() == 1).await;
    assert_eq!(
        get_batches(&fetch_refresh_page(&user, &Value::Null).await),
        [build_batch("new")]
    );
}

#[tokio::test]
async fn batch_stays_missing_while_s3_is_down() {
    let app = TestApp::start().await;
    let device = pair_device(&app, &app.sign_in("ada")).await;
    let batches = [build_batch("text")];
    app.s3_proxy.set_mode(ProxyMode::Down);

    upload_batch(&device, 0, &batches[0])
        .await
        .expect_error(503, "unavailable");

    let response = compare_hashes(&device, &batches, json!({}))
        .await
        .expect_json();
    assert_eq!(response["missingBookIds"], json!([get_book_id(0)]));
}

#[tokio::test]
async fn upload_notifies_the_app() {
    let app = TestApp::start().await;
    let user = app.sign_in("ada");
    let device = pair_device(&app, &user).await;
    let mut socket = EventSocket::subscribe(&user).await;

    upload_batch(&device, 0, &build_batch("text"))
        .await
        .expect_status(204);

    socket.expect_event().await;
}

#[tokio::test]
async fn garbage_collection_keeps_the_cover_of_a_batch() {
    let app = TestApp::start().await;
    let user = app.sign_in("ada");
    let device = pair_device(&app, &user).await;
    let (used, unused) = (build_jpeg(1), build_jpeg(2));
    upload_batch(&device, 0, &build_batch_with_cover(&used))
        .await
        .expect_status(204);
    upload_device_cover(&device, &used).await.expect_status(204);
    upload_device_cover(&device, &unused)
        .await
        .expect_status(204);
    app.execute_sql("UPDATE covers SET uploaded_at = 0").await;

    app.run_jobs_until(async || user.download_cover(&unused).await.status == 404)
        .await;

    assert_eq!(user.download_cover(&used).await.body, used);
}
