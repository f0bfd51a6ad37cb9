use std::fs;
use std::os::unix::fs::FileExt;

use serde_json::{Value, json};

use crate::support::volume::TestVolume;
use crate::{SENT_ONE_BOOK, create_fixture, take_batch};

const UNREADABLE: &str =
    "Couldn't read your highlights.\nRestart the eReader and try again,\nor import by cable.";

/// Overwrites the root page of a table or index with zeros.
fn corrupt_root_page(volume: &TestVolume, name: &str) {
    let query = "SELECT rootpage FROM sqlite_schema WHERE name = ?";
    let page_number: u32 = volume
        .database
        .query_row(query, [name], |row| row.get(0))
        .unwrap();
    volume
        .database
        .execute_batch("PRAGMA wal_checkpoint(TRUNCATE)")
        .unwrap();
    let path = volume.get_database_path();
    let file = fs::OpenOptions::new().write(true).open(path).unwrap();
    file.write_all_at(&[0; 1024], u64::from(page_number - 1) * 1024)
        .unwrap();
}

#[test]
fn reads_committed_rows_from_the_wal_during_a_write_transaction() {
    let (server, volume) = create_fixture();
    volume
        .database
        .execute_batch("BEGIN IMMEDIATE; UPDATE Bookmark SET Text = 'Uncommitted'")
        .unwrap();

    volume.sync();

    assert_eq!(
        take_batch(&server)["bookmarkRows"][0]["Text"],
        "First highlight"
    );
}

#[test]
fn leaves_the_database_and_the_wal_unchanged() {
    let (_server, volume) = create_fixture();
    let read_files = || {
        [".kobo/KoboReader.sqlite", ".kobo/KoboReader.sqlite-wal"]
            .map(|path| fs::read(volume.get_path().join(path)).unwrap())
    };
    let original_files = read_files();

    assert_eq!(volume.sync(), SENT_ONE_BOOK);

    assert!(read_files() == original_files);
}

#[test]
fn omits_a_column_that_the_firmware_lacks() {
    let (server, volume) = create_fixture();
    volume
        .database
        .execute_batch("ALTER TABLE Bookmark DROP COLUMN Color")
        .unwrap();

    volume.sync();

    let row = &take_batch(&server)["bookmarkRows"][0];
    assert_eq!(
        (&row["Text"], row.get("Color")),
        (&json!("First highlight"), None)
    );
}

#[test]
fn replaces_invalid_utf8() {
    let (server, volume) = create_fixture();
    volume
        .database
        .execute_batch("UPDATE Bookmark SET Text = CAST(x'61ff62' AS TEXT)")
        .unwrap();

    volume.sync();

    assert_eq!(take_batch(&server)["bookmarkRows"][0]["Text"], "a\u{fffd}b");
}

#[test]
fn corrupt_index_or_unrelated_table_changes_nothing() {
    for name in [
        "bookmark_volume",
        "content_bookid_index",
        "sqlite_autoindex_content_1",
        "user",
    ] {
        let (_server, volume) = create_fixture();
        assert_eq!(volume.sync(), SENT_ONE_BOOK);

        corrupt_root_page(&volume, name);

        assert_eq!(volume.sync(), "No new notes since the last sync.", "{name}");
    }
}

#[test]
fn corrupt_content_table_sends_notes_without_book_details() {
    let (server, volume) = create_fixture();
    corrupt_root_page(&volume, "content");

    volume.sync();

    let batch = take_batch(&server);
    assert_eq!(
        (&batch["bookRow"], &batch["contentRows"]),
        (&Value::Null, &json!([]))
    );
    assert_eq!(batch["bookmarkRows"][0]["Text"], "First highlight");
}

#[test]
fn corrupt_bookmark_table_sends_nothing() {
    let (server, volume) = create_fixture();
    corrupt_root_page(&volume, "Bookmark");

    assert_eq!(volume.sync(), UNREADABLE);

    assert!(server.take_requests("").is_empty());
}

#[test]
fn missing_database_is_not_created() {
    let (_server, volume) = create_fixture();
    let database_path = volume.get_database_path();
    fs::remove_file(&database_path).unwrap();

    assert_eq!(volume.sync(), UNREADABLE);

    assert!(!database_path.exists());
}
