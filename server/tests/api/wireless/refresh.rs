use serde_json::{Value, json};

use crate::support::{
    Client, ProxyMode, TestApp, wait_until,
    wireless::{
        build_batch, fetch_refresh_page, get_batches, pair_device, request_refresh, upload_batch,
    },
};

async fn upload_batches(device: &Client, batches: &[Value]) {
    for (book_index, batch) in batches.iter().enumerate() {
        upload_batch(device, book_index, batch)
            .await
            .expect_status(204);
    }
}

/// Returns the batches of each page.
async fn refresh_all_pages(user: &Client) -> Vec<Vec<Value>> {
    let mut page = fetch_refresh_page(user, &Value::Null).await;
    let mut batch_pages = vec![get_batches(&page)];
    while page["hasMore"] == true {
        page = fetch_refresh_page(user, &page["lastBatchId"]).await;
        batch_pages.push(get_batches(&page));
    }
    batch_pages
}

#[tokio::test]
async fn account_without_a_pairing_gets_nothing_of_another_account() {
    let app = TestApp::start().await;
    let device = pair_device(&app, &app.sign_in("ada")).await;
    upload_batches(&device, &[build_batch("text")]).await;

    let page = fetch_refresh_page(&app.sign_in("bo"), &Value::Null).await;

    let expected = json!({
        "batches": [], "lastBatchId": null, "hasMore": false, "pairings": [], "favorites": null,
    });
    assert_eq!(page, expected);
}

#[tokio::test]
async fn batches_are_paged_by_count_in_upload_order() {
    let app = TestApp::start().await;
    let user = app.sign_in("ada");
    let batches: Vec<_> = (0..101)
        .map(|index| build_batch(&format!("書 {index}")))
        .collect();
    upload_batches(&pair_device(&app, &user).await, &batches).await;

    assert_eq!(
        refresh_all_pages(&user).await,
        [&batches[..100], &batches[100..]]
    );
}

#[tokio::test]
async fn batches_are_paged_by_bytes() {
    let app = TestApp::start().await;
    let user = app.sign_in("ada");
    let batches = [5_000_000, 10, 10].map(|byte_count| build_batch(&"x".repeat(byte_count)));
    upload_batches(&pair_device(&app, &user).await, &batches).await;

    let pages = refresh_all_pages(&user).await;

    assert_eq!(pages.iter().map(Vec::len).collect::<Vec<_>>(), [1, 2]);
}

#[tokio::test]
async fn changed_batch_is_delivered_with_a_later_upload_time() {
    let app = TestApp::start().await;
    let user = app.sign_in("ada");
    let device = pair_device(&app, &user).await;
    upload_batches(&device, &["old", "other"].map(build_batch)).await;
    let first_page = fetch_refresh_page(&user, &Value::Null).await;

    upload_batches(&device, &[build_batch("new")]).await;

    let second_page = fetch_refresh_page(&user, &first_page["lastBatchId"]).await;
    assert_eq!(get_batches(&second_page), [build_batch("new")]);
    let get_upload_time = |page: &Value| page["batches"][0]["uploadedAt"].as_i64();
    assert!(get_upload_time(&second_page) > get_upload_time(&first_page));
}

#[tokio::test]
async fn new_phone_gets_the_batches_of_every_ereader_even_after_unpairing() {
    let app = TestApp::start().await;
    let user = app.sign_in("ada");
    let batches = ["first eReader", "second eReader"].map(build_batch);
    for batch in &batches {
        let device = pair_device(&app, &user).await;
        upload_batch(&device, 0, batch).await.expect_status(204);
        device.delete("/wireless/device").await.expect_status(204);
    }
    let first_phone_page = fetch_refresh_page(&user, &Value::Null).await;
    fetch_refresh_page(&user, &first_phone_page["lastBatchId"]).await;

    assert_eq!(refresh_all_pages(&user).await, [batches]);
}

#[tokio::test]
async fn deleting_the_library_removes_batches_and_restarts_old_cursors() {
    let app = TestApp::start().await;
    let user = app.sign_in("ada");
    let device = pair_device(&app, &user).await;
    let batches = ["first", "second"].map(build_batch);
    upload_batches(&device, &batches).await;
    let old_page = fetch_refresh_page(&user, &Value::Null).await;

    user.delete_library().await;

    wait_until(async || app.count_objects() == 0).await;
    assert_eq!(
        fetch_refresh_page(&user, &Value::Null).await["batches"],
        json!([])
    );
    upload_batches(&device, &batches).await;
    assert_eq!(
        get_batches(&fetch_refresh_page(&user, &old_page["lastBatchId"]).await),
        batches
    );
}

#[tokio::test]
async fn missing_or_corrupt_batch_is_skipped_and_can_be_uploaded_again() {
    for damage_objects in [TestApp::delete_all_objects, TestApp::truncate_all_objects] {
        let app = TestApp::start().await;
        let user = app.sign_in("ada");
        let device = pair_device(&app, &user).await;
        let batches = ["damaged", "intact"].map(build_batch);
        upload_batches(&device, &batches[..1]).await;
        damage_objects(&app);
        upload_batches(&device, &batches).await;

        let first_page = fetch_refresh_page(&user, &Value::Null).await;
        upload_batches(&device, &batches).await;
        let second_page = fetch_refresh_page(&user, &first_page["lastBatchId"]).await;

        assert_eq!(get_batches(&first_page), batches[1..]);
        assert_eq!(get_batches(&second_page), batches[..1]);
    }
}

#[tokio::test]
async fn refresh_fails_instead_of_skipping_batches_while_s3_is_down() {
    let app = TestApp::start().await;
    let user = app.sign_in("ada");
    upload_batches(&pair_device(&app, &user).await, &[build_batch("text")]).await;
    app.s3_proxy.set_mode(ProxyMode::Down);

    request_refresh(&user, &Value::Null)
        .await
        .expect_error(503, "unavailable");
}
