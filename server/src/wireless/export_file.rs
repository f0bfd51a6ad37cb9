//! Reads the favorites from the app's JSON export, schema version 1.

use std::{collections::HashSet, path::Path};

use anyhow::{Context, anyhow, ensure};
use serde::Deserialize;
use time::OffsetDateTime;

use super::favorites::WirelessFavorites;
use crate::{
    clock::now_ms,
    identifiers::Sha256Hash,
    sync::{Book, BookFormat, HighlightColor, ImportSource, Note, validate_record},
};

const SCHEMA_VERSION: u32 = 1;

#[derive(Deserialize)]
#[serde(transparent)]
struct Timestamp(#[serde(with = "time::serde::rfc3339")] OffsetDateTime);

impl Timestamp {
    fn into_ms(self) -> i64 {
        self.0.unix_timestamp() * 1000 + i64::from(self.0.millisecond())
    }
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ExportFile {
    schema_version: u32,
    books: Vec<ExportedBook>,
    notes: Vec<ExportedNote>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ExportedBook {
    id: Sha256Hash,
    source_book_id: String,
    title: String,
    author: String,
    format: BookFormat,
    #[serde(default)]
    has_fallback_title: bool,
    updated_at: Timestamp,
    #[serde(default)]
    deleted: bool,
    deleted_changed_at: Option<Timestamp>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ExportedNote {
    id: Sha256Hash,
    book_id: Sha256Hash,
    source_note_id: String,
    highlight: String,
    annotation: Option<String>,
    chapter: Option<String>,
    location_key: String,
    color: Option<HighlightColor>,
    created_at: Timestamp,
    modified_at: Timestamp,
    imported_at: Timestamp,
    favorite: bool,
    favorite_changed_at: Timestamp,
    #[serde(default)]
    deleted: bool,
    deleted_changed_at: Option<Timestamp>,
}

impl From<ExportedBook> for Book {
    fn from(book: ExportedBook) -> Self {
        Self {
            id: book.id,
            source_book_id: book.source_book_id,
            title: book.title,
            author: book.author,
            format: book.format,
            has_fallback_title: book.has_fallback_title,
            // The cover arrives with the book's next batch.
            cover_hash: None,
            updated_at: book.updated_at.into_ms(),
            deleted: book.deleted,
            deleted_changed_at: book.deleted_changed_at.map_or(0, Timestamp::into_ms),
        }
    }
}

impl From<ExportedNote> for Note {
    fn from(note: ExportedNote) -> Self {
        Self {
            id: note.id,
            book_id: note.book_id,
            source_note_id: note.source_note_id,
            highlight: note.highlight,
            annotation: note.annotation,
            chapter: note.chapter,
            location_key: note.location_key,
            color: note.color,
            created_at: note.created_at.into_ms(),
            modified_at: note.modified_at.into_ms(),
            imported_at: note.imported_at.into_ms(),
            source: ImportSource::Wireless,
            favorite: note.favorite,
            favorite_changed_at: note.favorite_changed_at.into_ms(),
            deleted: note.deleted,
            deleted_changed_at: note.deleted_changed_at.map_or(0, Timestamp::into_ms),
        }
    }
}

/// Returns the file's favorite notes and their books. Any invalid record refuses the whole file,
/// because the import cannot be repeated.
pub fn read_favorites(path: &Path) -> anyhow::Result<WirelessFavorites> {
    let text =
        std::fs::read_to_string(path).with_context(|| format!("cannot read {}", path.display()))?;
    let file: ExportFile = serde_json::from_str(text.trim_start_matches('\u{feff}'))
        .with_context(|| format!("{} is not a valid export file", path.display()))?;
    ensure!(
        file.schema_version == SCHEMA_VERSION,
        "schemaVersion must be {SCHEMA_VERSION}"
    );

    let notes: Vec<_> = file
        .notes
        .into_iter()
        .filter(|note| note.favorite)
        .map(Note::from)
        .collect();
    ensure!(
        !notes.is_empty(),
        "{} contains no favorites",
        path.display()
    );
    let mut book_ids: HashSet<_> = notes.iter().map(|note| note.book_id).collect();
    let books: Vec<_> = file
        .books
        .into_iter()
        .filter(|book| book_ids.remove(&book.id))
        .map(Book::from)
        .collect();

    for book in &books {
        validate_record(book, now_ms())
            .map_err(|(_, message)| anyhow!("book {}: {message}", book.id))?;
    }
    for note in &notes {
        ensure!(
            !book_ids.contains(&note.book_id),
            "note {}: the file lacks its book",
            note.id
        );
        validate_record(note, now_ms())
            .map_err(|(_, message)| anyhow!("note {}: {message}", note.id))?;
    }
    Ok(WirelessFavorites { books, notes })
}
