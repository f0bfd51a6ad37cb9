use std::{cell::Cell, collections::HashSet};

use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::{
    Client, ServerProcess, TestApp,
    records::{build_book, build_note, build_notes},
};

const PAGE_SIZE: usize = 1000;

async fn push_in_pages(client: &Client, notes: &[Value]) {
    for chunk in notes.chunks(PAGE_SIZE) {
        client.push_notes(chunk).await;
    }
}

#[tokio::test]
async fn page_has_the_fields_of_its_openapi_schema() {
    let app = TestApp::start().await;
    let document: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();
    let properties = &document["components"]["schemas"]["PullResponse"]["properties"];
    let list_keys = |value: &Value| Vec::from_iter(value.as_object().unwrap().keys().cloned());

    let response = app.sign_in("ada").pull(&Value::Null).await;

    assert_eq!(list_keys(&response.expect_json()), list_keys(properties));
    assert_eq!(response.headers["content-type"], "application/json");
}

#[tokio::test]
async fn library_is_split_at_the_page_size() {
    let app = TestApp::start().await;
    for (note_count, expected_page_count) in [(0, 1), (1, 1), (PAGE_SIZE, 1), (PAGE_SIZE + 1, 2)] {
        let client = app.sign_in(&note_count.to_string());
        let notes = build_notes(0..note_count);
        push_in_pages(&client, &notes).await;

        let pages = client.pull_note_pages().await;

        assert_eq!(pages.len(), expected_page_count);
        assert_eq!(pages.concat(), notes);
    }
}

#[tokio::test]
async fn books_and_notes_share_a_page_in_version_order() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    let books = [0, 1].map(|index| build_book(index, json!({})));
    client.push_notes(&build_notes(0..PAGE_SIZE - 1)).await;
    client.push(&books, &[]).await.expect_status(200);

    let first_page = client.pull_first_page().await;
    let second_page = client.pull(&first_page["cursor"]).await.expect_json();

    assert_eq!(first_page["books"], json!([books[0]]));
    assert_eq!(second_page["books"], json!([books[1]]));
    assert_eq!(second_page["notes"], json!([]));
}

#[tokio::test]
async fn page_is_limited_by_bytes_but_holds_at_least_one_record() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    for (index, byte_count) in [1_500_000, 1_500_000, 1_500_000, 5_000_000]
        .into_iter()
        .enumerate()
    {
        client
            .push_notes(&[build_note(
                index,
                json!({ "highlight": "x".repeat(byte_count) }),
            )])
            .await;
    }

    let pages = client.pull_note_pages().await;

    assert_eq!(pages.iter().map(Vec::len).collect::<Vec<_>>(), [2, 1, 1]);
}

#[tokio::test]
async fn note_updated_between_pages_arrives_again() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    let notes = build_notes(0..PAGE_SIZE + 1);
    push_in_pages(&client, &notes).await;
    let first_page = client.pull_first_page().await;
    let updated = [build_note(
        0,
        json!({ "favorite": true, "favoriteChangedAt": 1 }),
    )];
    client.push_notes(&updated).await;

    let second_page = client.pull(&first_page["cursor"]).await.expect_json();

    assert_eq!(second_page["notes"], json!([notes[PAGE_SIZE], updated[0]]));
}

#[tokio::test]
async fn pull_without_changes_returns_the_same_cursor() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    client.push_notes(&build_notes(0..2)).await;
    let cursor = client.pull_first_page().await["cursor"].take();

    let page = client.pull(&cursor).await.expect_json();

    assert_eq!(
        [&page["cursor"], &page["notes"], &page["hasMore"]],
        [&cursor, &json!([]), &json!(false)]
    );
}

#[tokio::test]
async fn cursor_ahead_of_the_account_is_a_mismatch() {
    let app = TestApp::start().await;
    let client = app.sign_in("ada");
    client.push_notes(&build_notes(0..2)).await;
    let cursor = client.pull_first_page().await["cursor"].take();

    app.execute_sql("UPDATE accounts SET version = 1").await;

    client
        .pull(&cursor)
        .await
        .expect_error(409, "libraryGenerationMismatch");
}

#[tokio::test]
async fn malformed_cursor_gives_400() {
    let app = TestApp::start().await;
    for cursor in [
        json!(""),
        json!("1.1"),
        json!("0000000000000000.-1"),
        json!(5),
    ] {
        app.sign_in("ada")
            .pull(&cursor)
            .await
            .expect_error(400, "invalidRequest");
    }
}

#[tokio::test]
async fn paging_reader_misses_nothing_during_concurrent_first_pushes() {
    const WRITER_COUNT: usize = 8;
    const NOTES_PER_WRITER: usize = 40;
    let app = TestApp::start().await;
    let second_instance = ServerProcess::start(&app.environment).await;
    let reader = app.sign_in("ada");
    let clients = [
        reader.clone(),
        Client::new(&second_instance.url, &reader.token),
    ];
    let is_writing = Cell::new(true);

    let write_future = async {
        let notes = build_notes(0..WRITER_COUNT * NOTES_PER_WRITER);
        let writers = notes.chunks(NOTES_PER_WRITER).zip(clients.iter().cycle());
        join_all(writers.map(async |(notes, client)| {
            for chunk in notes.chunks(4) {
                client.push_notes(chunk).await;
            }
        }))
        .await;
        is_writing.set(false);
    };
    let read_future = async {
        let (mut ids, mut cursor) = (HashSet::new(), Value::Null);
        loop {
            let is_last_pull = !is_writing.get();
            let mut page = reader.pull(&cursor).await.expect_json();
            ids.extend(
                page["notes"]
                    .as_array()
                    .unwrap()
                    .iter()
                    .map(|note| note["id"].clone()),
            );
            cursor = page["cursor"].take();
            if is_last_pull {
                return ids;
            }
        }
    };
    let ((), ids) = tokio::join!(write_future, read_future);

    assert_eq!(ids.len(), WRITER_COUNT * NOTES_PER_WRITER);
}
