use reqwest::Method;
use serde_json::json;

use crate::support::{
    TestApp, get_unix_seconds,
    records::{build_book, build_note, build_notes, hash_bytes},
};

#[tokio::test]
async fn round_trip_preserves_every_field() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    let text = format!(
        " '; DROP TABLE notes; -- \\ \" \0 😀\r\n{} ",
        "書".repeat(30_000)
    );
    let book = build_book(
        0,
        json!({
            "title": text, "author": "", "format": "epub", "hasFallbackTitle": true,
            "coverHash": hash_bytes("cover"), "deleted": true, "deletedChangedAt": 7,
        }),
    );
    let note = build_note(
        0,
        json!({
            "highlight": text, "annotation": "", "chapter": "第一章", "color": "gray",
            "createdAt": -1, "modifiedAt": 4_102_444_800_700_i64, "importedAt": 3, "source": "wireless",
            "favorite": true, "favoriteChangedAt": 4, "deleted": true, "deletedChangedAt": 5,
        }),
    );
    let (books, notes) = ([book], [note]);

    let response = client.push(&books, &notes).await.expect_json();

    for body in [response, client.pull_first_page().await] {
        assert_eq!(
            (&body["books"], &body["notes"]),
            (&json!(books), &json!(notes))
        );
    }
}

#[tokio::test]
async fn later_favorite_change_wins_in_both_orders() {
    let app = TestApp::start().await;
    let earlier = [build_note(
        0,
        json!({ "favorite": true, "favoriteChangedAt": 1000 }),
    )];
    let later = [build_note(
        0,
        json!({ "favorite": false, "favoriteChangedAt": 1005 }),
    )];
    for (account_id, first, second) in [("ada", &earlier, &later), ("bo", &later, &earlier)] {
        let client = app.sign_in(account_id);
        client.push_notes(first).await;

        let response = client.push_notes(second).await;

        assert_eq!(response["notes"], json!(later));
        assert_eq!(client.pull_first_page().await["notes"], json!(later));
    }
}

#[tokio::test]
async fn repeated_push_assigns_no_new_version() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    let (books, notes) = ([build_book(0, json!({}))], build_notes(0..3));
    client.push(&books, &notes).await.expect_status(200);
    let cursor = client.pull_first_page().await["cursor"].take();

    let response = client.push(&books, &notes).await.expect_json();

    assert_eq!(response["notes"], json!(notes));
    assert_eq!(client.pull_first_page().await["cursor"], cursor);
}

#[tokio::test]
async fn duplicate_ids_in_one_push_are_merged() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    let edit = json!({ "highlight": "edited", "modifiedAt": 5000 });
    let favorite = json!({ "favorite": true, "favoriteChangedAt": 9 });

    let response = client
        .push_notes(&[build_note(0, edit), build_note(0, favorite)])
        .await;

    let expected = [build_note(
        0,
        json!({
            "highlight": "edited", "modifiedAt": 5000, "favorite": true, "favoriteChangedAt": 9,
        }),
    )];
    assert_eq!(response["notes"], json!(expected));
    assert_eq!(client.pull_note_pages().await, [expected]);
}

#[tokio::test]
async fn invalid_record_is_rejected_by_id_and_the_rest_is_accepted() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    let valid_notes = build_notes(0..1);
    for overrides in [
        json!({ "id": "short" }),
        json!({ "id": "A".repeat(64) }),
        json!({ "highlight": null }),
        json!({ "color": "purple" }),
        json!({ "modifiedAt": 1.5 }),
        json!({ "modifiedAt": i64::MIN }),
        json!({ "highlight": "x".repeat(7 * 1024 * 1024) }),
    ] {
        let invalid_note = build_note(1, overrides);

        let response = client
            .push_notes(&[invalid_note.clone(), valid_notes[0].clone()])
            .await;

        let rejected = &response["rejected"][0];
        assert_eq!(rejected["id"], invalid_note["id"]);
        assert_eq!(
            [&rejected["kind"], &rejected["reason"]],
            ["note", "invalid"]
        );
        assert_eq!(response["notes"], json!(valid_notes));
    }
    assert_eq!(client.pull_note_pages().await, [valid_notes]);
}

#[tokio::test]
async fn unpaired_surrogate_rejects_only_its_record() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    let notes = build_notes(0..2);
    let body =
        json!({ "libraryGeneration": client.get_generation().await, "books": [], "notes": notes });
    let body = body.to_string().replace("Highlight 0", r"\ud800");

    let response = client
        .send_bytes(Method::POST, "/sync/push", body)
        .await
        .expect_json();

    assert_eq!(response["rejected"][0]["id"], notes[0]["id"]);
    assert_eq!(response["notes"], json!([notes[1]]));
}

#[tokio::test]
async fn user_change_more_than_five_minutes_ahead_is_rejected() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    let get_time_in = |minutes: u64| (get_unix_seconds() + minutes * 60) * 1000;
    let notes = [
        build_note(0, json!({ "favoriteChangedAt": get_time_in(4) })),
        build_note(1, json!({ "favoriteChangedAt": get_time_in(8) })),
        build_note(2, json!({ "deletedChangedAt": get_time_in(8) })),
    ];
    let books = [build_book(0, json!({ "deletedChangedAt": get_time_in(8) }))];

    let response = client.push(&books, &notes).await.expect_json();

    assert_eq!(response["notes"], json!([notes[0]]));
    let rejected = response["rejected"].as_array().unwrap();
    let reasons: Vec<_> = rejected.iter().map(|record| &record["reason"]).collect();
    assert_eq!(reasons, ["timestampInFuture"; 3]);
}

#[tokio::test]
async fn malformed_body_gives_400_without_quoting_it() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    for body in [
        "",
        "secret",
        r#"{"libraryGeneration":"secret","books":[],"notes":[]}"#,
        r#"{"libraryGeneration":"0000000000000000","books":"secret","notes":[]}"#,
        r#"{"libraryGeneration":"0000000000000000","books":[],"notes":["secret"]}"#,
    ] {
        let response = client.send_bytes(Method::POST, "/sync/push", body).await;

        response.expect_error(400, "invalidRequest");
        assert!(!String::from_utf8_lossy(&response.body).contains("secret"));
    }
}

#[tokio::test]
async fn accounts_with_the_same_note_id_are_isolated() {
    let app = TestApp::start().await;
    let account_ids = ["ada", "ADA", "ada "];
    let build_own_note = |account_id| build_note(0, json!({ "highlight": account_id }));
    for account_id in account_ids {
        app.sign_in(account_id)
            .push_notes(&[build_own_note(account_id)])
            .await;
    }

    for account_id in account_ids {
        let note_pages = app.sign_in(account_id).pull_note_pages().await;
        assert_eq!(note_pages, [[build_own_note(account_id)]]);
    }
}
