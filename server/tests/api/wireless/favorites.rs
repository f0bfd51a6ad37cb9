use std::process::Output;

use serde_json::{Value, json};

use crate::support::{
    Client, TestApp,
    records::{build_book, build_note, merge_fields},
};

const EXPORT_TIME: &str = "2025-03-10T20:15:00.250Z";
const EXPORT_TIME_MS: i64 = 1_741_637_700_250;

fn build_timed_note(index: usize, favorite: bool, time: Value) -> Value {
    build_note(
        index,
        json!({
            "favorite": favorite, "source": "wireless",
            "createdAt": time, "modifiedAt": time, "importedAt": time, "favoriteChangedAt": time,
        }),
    )
}

/// Five favorites and one other note in book 0, and no notes in book 1.
fn build_export_file() -> Value {
    let books = [0, 1].map(|index| {
        build_book(
            index,
            json!({ "updatedAt": EXPORT_TIME, "deletedChangedAt": null }),
        )
    });
    let notes: Vec<_> = (0..6)
        .map(|index| build_timed_note(index, index < 5, json!(EXPORT_TIME)))
        .map(|note| merge_fields(note, json!({ "deletedChangedAt": null })))
        .collect();
    json!({ "schemaVersion": 1, "books": books, "notes": notes })
}

fn build_expected_favorites() -> Value {
    let notes: Vec<_> = (0..5)
        .map(|index| build_timed_note(index, true, json!(EXPORT_TIME_MS)))
        .collect();
    json!({ "books": [build_book(0, json!({ "updatedAt": EXPORT_TIME_MS }))], "notes": notes })
}

async fn import_favorites(app: &TestApp, text: impl ToString) -> Output {
    let file = tempfile::NamedTempFile::new().unwrap();
    std::fs::write(&file, text.to_string()).unwrap();
    app.run_command(&[
        "import-wireless-favorites",
        "ada",
        file.path().to_str().unwrap(),
    ])
    .await
}

async fn refresh_favorites(user: &Client, is_migrated: bool) -> Value {
    let body = json!({ "lastBatchId": null, "favoritesMigrated": is_migrated });
    user.post("/wireless/refresh", body).await.expect_json()["favorites"].take()
}

#[tokio::test]
async fn favorites_are_returned_until_acknowledged_and_then_never_again() {
    let app = TestApp::start().await;
    let user = app.sign_in("ada");
    import_favorites(&app, build_export_file()).await;

    assert_eq!(
        refresh_favorites(&user, false).await,
        build_expected_favorites()
    );
    assert_eq!(
        refresh_favorites(&user, false).await,
        build_expected_favorites()
    );
    assert_eq!(refresh_favorites(&user, true).await, Value::Null);
    assert_eq!(refresh_favorites(&user, false).await, Value::Null);
}

#[tokio::test]
async fn another_account_can_neither_read_nor_acknowledge_favorites() {
    let app = TestApp::start().await;
    import_favorites(&app, build_export_file()).await;

    for is_migrated in [false, true] {
        assert_eq!(
            refresh_favorites(&app.sign_in("bo"), is_migrated).await,
            Value::Null
        );
    }
    assert_eq!(
        refresh_favorites(&app.sign_in("ada"), false).await,
        build_expected_favorites()
    );
}

#[tokio::test]
async fn second_import_is_refused() {
    let app = TestApp::start().await;
    import_favorites(&app, build_export_file()).await;
    refresh_favorites(&app.sign_in("ada"), true).await;

    let output = import_favorites(&app, build_export_file()).await;

    assert!(String::from_utf8_lossy(&output.stderr).contains("already imported"));
    assert_eq!(
        refresh_favorites(&app.sign_in("ada"), false).await,
        Value::Null
    );
}

#[tokio::test]
async fn file_with_a_byte_order_mark_is_read() {
    let app = TestApp::start().await;

    import_favorites(&app, format!("\u{feff}{}", build_export_file())).await;

    assert_eq!(
        refresh_favorites(&app.sign_in("ada"), false).await,
        build_expected_favorites()
    );
}

#[tokio::test]
async fn invalid_file_imports_nothing() {
    let app = TestApp::start().await;
    let future_favorite = build_timed_note(0, true, json!("2999-01-01T00:00:00.000Z"));
    let future_favorite = merge_fields(future_favorite, json!({ "deletedChangedAt": null }));
    for (overrides, expected_message) in [
        (json!({ "schemaVersion": 2 }), "schemaVersion must be 1"),
        (json!({ "notes": [{}] }), "is not a valid export file"),
        (json!({ "notes": [] }), "contains no favorites"),
        (json!({ "books": [] }), "the file lacks its book"),
        (json!({ "notes": [future_favorite] }), "ahead of serverTime"),
    ] {
        let output = import_favorites(&app, merge_fields(build_export_file(), overrides)).await;

        let message = String::from_utf8_lossy(&output.stderr);
        assert!(
            !output.status.success() && message.contains(expected_message),
            "{message}"
        );
    }
    assert_eq!(
        refresh_favorites(&app.sign_in("ada"), false).await,
        Value::Null
    );
}

#[tokio::test]
async fn deleting_the_library_removes_pending_favorites() {
    let app = TestApp::start().await;
    let user = app.sign_in("ada");
    assert!(
        import_favorites(&app, build_export_file())
            .await
            .status
            .success()
    );

    user.delete_library().await;

    assert_eq!(refresh_favorites(&user, false).await, Value::Null);
}
