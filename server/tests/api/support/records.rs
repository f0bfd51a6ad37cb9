//! Factories for request data.

use std::{io::Write, ops::Range};

use flate2::{Compression, write::GzEncoder};
use serde_json::{Value, json};
use sha2::{Digest, Sha256};

pub fn hash_bytes(bytes: impl AsRef<[u8]>) -> String {
    hex::encode(Sha256::digest(bytes))
}

pub fn merge_fields(mut base: Value, overrides: Value) -> Value {
    let overrides = overrides.as_object().unwrap().clone();
    base.as_object_mut().unwrap().extend(overrides);
    base
}

pub fn build_book(index: usize, overrides: Value) -> Value {
    let book = json!({
        "id": hash_bytes(format!("book-{index}")),
        "sourceBookId": format!("book-{index}"),
        "title": format!("Title {index}"),
        "author": "Author",
        "format": "kepub",
        "hasFallbackTitle": false,
        "coverHash": null,
        "updatedAt": 1000,
        "deleted": false,
        "deletedChangedAt": 0,
    });
    merge_fields(book, overrides)
}

pub fn build_note(index: usize, overrides: Value) -> Value {
    let note = json!({
        "id": hash_bytes(format!("book-0note-{index}")),
        "bookId": hash_bytes("book-0"),
        "sourceNoteId": format!("note-{index}"),
        "highlight": format!("Highlight {index}"),
        "annotation": null,
        "chapter": null,
        "locationKey": format!("{index:08}"),
        "color": null,
        "createdAt": 1000,
        "modifiedAt": 1000,
        "importedAt": 2000,
        "source": "cable",
        "favorite": false,
        "favoriteChangedAt": 0,
        "deleted": false,
        "deletedChangedAt": 0,
    });
    merge_fields(note, overrides)
}

pub fn build_notes(indexes: Range<usize>) -> Vec<Value> {
    indexes.map(|index| build_note(index, json!({}))).collect()
}

/// Bytes with a JPEG signature, different for each `seed`.
pub fn build_jpeg(seed: u8) -> Vec<u8> {
    vec![0xff, 0xd8, 0xff, 0xe0, seed]
}

pub fn compress_gzip(bytes: &[u8]) -> Vec<u8> {
    let mut encoder = GzEncoder::new(Vec::new(), Compression::fast());
    encoder.write_all(bytes).unwrap();
    encoder.finish().unwrap()
}
