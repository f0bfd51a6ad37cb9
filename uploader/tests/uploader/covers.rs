use serde_json::Value;

use crate::support::compute_sha256_hex;
use crate::support::server::{Fault, TestServer};
use crate::support::volume::TestVolume;
use crate::{SENT_ONE_BOOK, create_fixture, take_batch};

/// The test vector of koboutils: this ImageId is cached in directory 210/143.
const IMAGE_ID: &str =
    "file____mnt_onboard_kepubify_Books_converted_Patrick_Gaskin_Test_Book_1_kepub_epub";
const JPEG: &[u8] = b"\xff\xd8\xff preferred cover";

fn add_cover(volume: &TestVolume, kind: &str, bytes: &[u8]) {
    volume
        .database
        .execute(
            "UPDATE content SET ImageId = ? WHERE ContentType = '6'",
            [IMAGE_ID],
        )
        .unwrap();
    volume.write_file(
        &format!(".kobo-images/210/143/{IMAGE_ID} - {kind}.parsed"),
        bytes,
    );
}

fn take_covers(server: &TestServer) -> Vec<Vec<u8>> {
    server
        .take_requests("/covers/")
        .into_iter()
        .map(|request| request.body)
        .collect()
}

#[test]
fn batch_names_the_hash_of_the_preferred_cover() {
    let (server, volume) = create_fixture();
    add_cover(&volume, "N3_FULL", b"\xff\xd8\xff screen-sized cover");
    add_cover(&volume, "N3_LIBRARY_GRID", JPEG);
    add_cover(&volume, "N3_LIBRARY_FULL", b"not a JPEG");

    volume.sync();

    assert_eq!(take_batch(&server)["coverHash"], compute_sha256_hex(JPEG));
}

#[test]
fn cover_is_uploaded_once_across_books_and_syncs() {
    let (server, volume) = create_fixture();
    volume.add_book("book-2", &["Second highlight"]);
    add_cover(&volume, "N3_LIBRARY_FULL", JPEG);

    volume.sync();
    volume.sync();

    assert_eq!(take_covers(&server), [JPEG]);
}

#[test]
fn cover_over_8_mib_is_omitted() {
    let (server, volume) = create_fixture();
    add_cover(&volume, "N3_FULL", &[JPEG, &vec![0; 8 << 20]].concat());

    volume.sync();

    assert_eq!(take_batch(&server)["coverHash"], Value::Null);
}

#[test]
fn refused_cover_keeps_the_notes_and_is_sent_by_the_next_sync() {
    let (server, volume) = create_fixture();
    add_cover(&volume, "N3_LIBRARY_FULL", JPEG);
    server.intercept(|request| {
        let fault = Fault::ErrorResponse {
            status: 400,
            code: "invalidRequest",
        };
        request.path.contains("/covers/").then_some(fault)
    });
    assert_eq!(
        volume.sync(),
        format!("{SENT_ONE_BOOK}\nSome covers will follow next time.")
    );
    take_covers(&server);
    server.intercept(|_| None);

    volume.sync();

    assert_eq!(take_covers(&server), [JPEG]);
}
