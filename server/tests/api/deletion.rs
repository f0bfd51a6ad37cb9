use serde_json::json;

use crate::support::{
    TestApp,
    records::{build_book, build_jpeg, build_notes},
    wait_until,
};

#[tokio::test]
async fn deletion_after_a_lapse_removes_records_and_objects() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    client
        .push(&[build_book(0, json!({}))], &build_notes(0..2))
        .await
        .expect_status(200);
    client.upload_cover(&build_jpeg(1)).await.expect_status(204);

    let response = app.sign_in_lapsed("ada").delete_library().await;

    let page = client.pull_first_page().await;
    assert_eq!([&page["books"], &page["notes"]], [&json!([]); 2]);
    assert_eq!(page["libraryGeneration"], response["libraryGeneration"]);
    client
        .download_cover(&build_jpeg(1))
        .await
        .expect_error(404, "notFound");
    wait_until(async || app.count_objects() == 0).await;
}

#[tokio::test]
async fn deletion_leaves_other_accounts_intact() {
    let app = TestApp::start().await;
    let (ada, bo) = (app.sign_in("ada"), app.sign_in("bo"));
    for client in [&ada, &bo] {
        client.push_notes(&build_notes(0..2)).await;
        client.upload_cover(&build_jpeg(1)).await.expect_status(204);
    }

    ada.delete_library().await;

    wait_until(async || app.count_objects() == 1).await;
    assert_eq!(bo.pull_note_pages().await, [build_notes(0..2)]);
    bo.download_cover(&build_jpeg(1)).await.expect_status(200);
}

#[tokio::test]
async fn requests_from_before_a_deletion_get_409_and_change_nothing() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    let old_page = client.pull_first_page().await;
    let old_generation = client.get_generation().await;
    client.delete_library().await;
    client.push_notes(&build_notes(0..1)).await;

    let push =
        json!({ "libraryGeneration": old_generation, "books": [], "notes": build_notes(1..2) });
    for response in [
        client.pull(&old_page["cursor"]).await,
        client.post("/sync/push", push).await,
        client
            .delete(&format!("/library?libraryGeneration={old_generation}"))
            .await,
    ] {
        response.expect_error(409, "libraryGenerationMismatch");
    }
    assert_eq!(client.pull_note_pages().await, [build_notes(0..1)]);
}

#[tokio::test]
async fn deletion_requires_the_generation() {
    let app = TestApp::start().await;

    app.sign_in("ada")
        .delete("/library")
        .await
        .expect_error(400, "invalidRequest");
}

#[tokio::test]
async fn rotating_generations_invalidates_cursors_and_keeps_records() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    client.push_notes(&build_notes(0..1)).await;
    let page = client.pull_first_page().await;

    assert!(
        app.run_command(&["rotate-library-generations"])
            .await
            .status
            .success()
    );

    client
        .pull(&page["cursor"])
        .await
        .expect_error(409, "libraryGenerationMismatch");
    assert_eq!(client.pull_note_pages().await, [build_notes(0..1)]);
}
