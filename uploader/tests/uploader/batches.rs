use rusqlite::Connection;
use serde_json::json;

use crate::support::compute_sha256_hex;
use crate::support::server::{Fault, TestServer};
use crate::support::volume::{DEVICE_TOKEN, TestVolume};
use crate::{SENT_ONE_BOOK, create_fixture, take_batch};

fn get_batch_path(volume_id: &str) -> String {
    format!(
        "/wireless/batches/{}",
        compute_sha256_hex(volume_id.as_bytes())
    )
}

fn take_paths(server: &TestServer) -> Vec<String> {
    server
        .take_requests("")
        .into_iter()
        .map(|request| request.path)
        .collect()
}

fn execute_before_each_response(server: &TestServer, volume: &TestVolume, sql: &'static str) {
    let database_path = volume.get_database_path();
    server.intercept(move |_| {
        let connection = Connection::open(&database_path).unwrap();
        connection.execute_batch(sql).unwrap();
        None
    });
}

#[test]
fn batch_holds_the_allow_listed_columns_of_one_book() {
    let (server, volume) = create_fixture();

    assert_eq!(volume.sync(), SENT_ONE_BOOK);

    let expected_batch = json!({
        "schemaVersion": 1,
        "coverHash": null,
        "bookRow": {
            "ContentID": "book-1",
            "MimeType": "application/x-kobo-epub+zip",
            "Title": "Title of book-1",
            "Attribution": "Author",
            "ImageId": null,
        },
        "contentRows": [{
            "ContentID": "book-1!!1.html-1",
            "ContentType": "899",
            "Title": "Chapter 1",
            "adobe_location": null,
            "ChapterIDBookmarked": null,
            "VolumeIndex": 0,
        }],
        "bookmarkRows": [{
            "BookmarkID": "book-1-note-0",
            "VolumeID": "book-1",
            "ContentID": "book-1!!1.html",
            "StartContainerPath": "span#kobo\\.4\\.2",
            "StartOffset": 7,
            "ChapterProgress": 0.25,
            "Text": "First highlight",
            "Annotation": null,
            "DateCreated": "2026-08-13T21:24:36.152",
            "DateModified": null,
            "Hidden": "false",
            "Type": "highlight",
            "Color": 2,
        }],
    });
    assert_eq!(take_batch(&server), expected_batch);
}

#[test]
fn hash_request_reports_the_device_under_its_token() {
    let (server, volume) = create_fixture();

    volume.sync();

    let request = &server.take_requests("/batch-hashes")[0];
    let expected_device = json!({
        "hardwareId": "00000000-0000-0000-0000-000000000390",
        "firmware": "4.46.23836",
        "kernel": "4.9.77",
    });
    assert_eq!(request.parse_json()["device"], expected_device);
    assert!(
        request
            .head
            .contains(&format!("authorization: Bearer {DEVICE_TOKEN}\r\n"))
    );
}

#[test]
fn second_sync_uploads_no_rows_when_only_reading_progress_changed() {
    let (server, volume) = create_fixture();
    volume.sync();
    take_paths(&server);
    volume
        .database
        .execute_batch("UPDATE content SET ___PercentRead = 50")
        .unwrap();

    assert_eq!(volume.sync(), "No new notes since the last sync.");

    assert_eq!(take_paths(&server), ["/wireless/batch-hashes"]);
}

#[test]
fn unchanged_book_is_sent_again_after_the_cloud_library_is_deleted() {
    let (server, volume) = create_fixture();
    volume.sync();

    server.clear_uploads();

    assert_eq!(volume.sync(), SENT_ONE_BOOK);
}

#[test]
fn edit_uploads_only_its_book() {
    let (server, volume) = create_fixture();
    volume.add_book("book-2", &["Second highlight"]);
    volume.sync();
    take_paths(&server);
    volume
        .database
        .execute_batch("UPDATE Bookmark SET Annotation = 'Edit' WHERE VolumeID = 'book-2'")
        .unwrap();

    volume.sync();

    assert_eq!(
        take_paths(&server),
        ["/wireless/batch-hashes", &get_batch_path("book-2")]
    );
}

#[test]
fn book_edited_during_a_sync_is_sent_in_its_new_state_once() {
    let (server, volume) = create_fixture();
    execute_before_each_response(&server, &volume, "UPDATE Bookmark SET Text = 'Edited'");

    volume.sync();

    assert_eq!(take_batch(&server)["bookmarkRows"][0]["Text"], "Edited");
    assert_eq!(volume.sync(), "No new notes since the last sync.");
}

#[test]
fn book_whose_notes_are_deleted_during_a_sync_is_not_sent() {
    let (server, volume) = create_fixture();
    execute_before_each_response(&server, &volume, "DELETE FROM Bookmark");

    assert_eq!(volume.sync(), "No new notes since the last sync.");

    assert_eq!(take_paths(&server), ["/wireless/batch-hashes"]);
}

/// A different encoding would make every eReader upload its whole library again.
#[test]
fn batch_hash_is_the_same_in_every_release() {
    let (server, volume) = create_fixture();

    volume.sync();

    let body = server.take_requests("/batch-hashes")[0].parse_json();
    assert_eq!(
        body["batches"][0]["batchHash"],
        "08d7173d2608b0fd6d6e38874ae303419f912ce754cecae13547fd8837b7a8e9"
    );
}

#[test]
fn volume_without_notes_still_reports_to_the_server() {
    let server = TestServer::start();
    let volume = TestVolume::create(&server);

    assert_eq!(volume.sync(), "No highlights on this eReader yet.");

    assert_eq!(take_paths(&server), ["/wireless/batch-hashes"]);
}

#[test]
fn hashes_are_sent_in_pages_of_1000() {
    let (server, volume) = create_fixture();
    for index in 2..=1_001 {
        volume.add_book(&format!("book-{index}"), &["Highlight"]);
    }

    assert_eq!(
        volume.sync(),
        "Sent the notes of 1001 books.\nNow tap Refresh in the app."
    );

    let requests = server.take_requests("/batch-hashes");
    let page_sizes: Vec<_> = requests
        .iter()
        .map(|request| request.parse_json()["batches"].as_array().unwrap().len())
        .collect();
    assert_eq!(page_sizes, [1_000, 1]);
}

#[test]
fn text_arrives_unchanged() {
    let server = TestServer::start();
    let volume = TestVolume::create(&server);
    let texts = [
        "",
        " \"]},\\\n\t",
        "nul \0 byte",
        "畫線 مرحبا 📚\u{a0}",
        "'); DROP TABLE Bookmark; --",
    ];
    volume.add_book("file:///mnt/onboard/It's #1!.epub", &texts);

    volume.sync();

    let batch = take_batch(&server);
    let received_texts: Vec<_> = batch["bookmarkRows"]
        .as_array()
        .unwrap()
        .iter()
        .map(|row| &row["Text"])
        .collect();
    assert_eq!(received_texts, texts);
}

#[test]
fn book_over_32_mib_is_reported_and_the_others_are_sent() {
    let (server, volume) = create_fixture();
    volume.add_book("a-large-book", &vec!["x".repeat(1 << 20); 32]);

    let status = volume.sync();

    assert_eq!(
        status,
        format!(
            "{SENT_ONE_BOOK}\n1 book had too many notes to send.\nImport those notes by cable."
        )
    );
    assert_eq!(take_batch(&server)["bookRow"]["ContentID"], "book-1");
}

#[test]
fn book_that_the_server_finds_too_large_does_not_block_the_next() {
    let (server, volume) = create_fixture();
    volume.add_book("book-2", &["Second highlight"]);
    server.intercept(|request| {
        let fault = Fault::ErrorResponse {
            status: 413,
            code: "requestTooLarge",
        };
        (request.path == get_batch_path("book-1")).then_some(fault)
    });

    let status = volume.sync();

    assert_eq!(
        status,
        format!(
            "{SENT_ONE_BOOK}\n1 book had too many notes to send.\nImport those notes by cable."
        )
    );
}
