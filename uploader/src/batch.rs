//! Encodes each annotated book as one gzipped JSON batch.

use std::io::{self, BufWriter, Write};
use std::path::Path;

use aws_lc_rs::digest::{Context, SHA256};
use flate2::{Compression, write::GzEncoder};
use serde::Serialize;

use crate::cover::Cover;
use crate::database::DatabaseSnapshot;
use crate::{SCHEMA_VERSION, SyncError, compute_sha256_hex};

/// The server's limit for the JSON of one batch.
const MAX_BATCH_BYTE_COUNT: usize = 32 << 20;

pub struct Batch {
    pub book_id: String,
    /// SHA-256 of the uncompressed JSON.
    pub hash: String,
    pub cover: Option<Cover>,
    pub gzip_body: Box<[u8]>,
}

#[derive(Default)]
pub struct EncodedLibrary {
    pub batches: Vec<Batch>,
    /// Books without a batch, because their JSON exceeds `MAX_BATCH_BYTE_COUNT`.
    pub oversized_book_count: usize,
}

/// Reads every book in one transaction. The database is closed on return.
pub fn encode_library(volume_directory: &Path) -> Result<EncodedLibrary, SyncError> {
    let snapshot = DatabaseSnapshot::open(volume_directory)?;
    let mut library = EncodedLibrary::default();
    for (volume_id, row_ids) in snapshot.list_bookmark_row_ids()? {
        match encode_book(&snapshot, volume_directory, &volume_id, &row_ids)? {
            Some(batch) => library.batches.push(batch),
            None => library.oversized_book_count += 1,
        }
    }
    Ok(library)
}

/// Returns `None` for a book whose JSON exceeds `MAX_BATCH_BYTE_COUNT`.
fn encode_book(
    snapshot: &DatabaseSnapshot,
    volume_directory: &Path,
    volume_id: &str,
    bookmark_row_ids: &[i64],
) -> Result<Option<Batch>, SyncError> {
    let content = snapshot.read_book_content(volume_id)?;
    let image_id = content
        .book_row
        .as_ref()
        .and_then(|row| row.get("ImageId")?.as_str());
    let cover = image_id.and_then(|image_id| Cover::find(volume_directory, image_id));

    // The JSON is written in parts so that a whole uncompressed book is never in memory.
    let mut writer = BufWriter::new(BatchEncoder::new());
    write_json(&mut writer, r#"{"schemaVersion":"#, &SCHEMA_VERSION)?;
    write_json(
        &mut writer,
        r#","coverHash":"#,
        &cover.as_ref().map(|cover| &cover.hash),
    )?;
    write_json(&mut writer, r#","bookRow":"#, &content.book_row)?;
    write_json(&mut writer, r#","contentRows":"#, &content.content_rows)?;
    writer.write_all(br#","bookmarkRows":["#)?;
    for (index, row) in snapshot.read_bookmark_rows(bookmark_row_ids)?.enumerate() {
        write_json(&mut writer, if index == 0 { "" } else { "," }, &row?)?;
    }
    writer.write_all(b"]}")?;

    let encoder = writer.into_inner().map_err(io::Error::from)?;
    if encoder.is_oversized() {
        return Ok(None);
    }
    Ok(Some(Batch {
        book_id: compute_sha256_hex(volume_id.as_bytes()),
        hash: hex::encode(encoder.digest.finish()),
        cover,
        gzip_body: encoder.gzip.finish()?.as_slice().into(),
    }))
}

fn write_json(writer: &mut impl Write, prefix: &str, value: &impl Serialize) -> io::Result<()> {
    writer.write_all(prefix.as_bytes())?;
    Ok(serde_json::to_writer(writer, value)?)
}

/// Hashes and compresses its input. Past `MAX_BATCH_BYTE_COUNT` it discards the rest.
struct BatchEncoder {
    digest: Context,
    gzip: GzEncoder<Vec<u8>>,
    byte_count: usize,
}

impl BatchEncoder {
    fn new() -> Self {
        Self {
            digest: Context::new(&SHA256),
            gzip: GzEncoder::new(Vec::new(), Compression::new(2)),
            byte_count: 0,
        }
    }

    fn is_oversized(&self) -> bool {
        self.byte_count > MAX_BATCH_BYTE_COUNT
    }
}

impl Write for BatchEncoder {
    fn write(&mut self, bytes: &[u8]) -> io::Result<usize> {
        self.byte_count += bytes.len();
        if !self.is_oversized() {
            self.digest.update(bytes);
            self.gzip.write_all(bytes)?;
        }
        Ok(bytes.len())
    }

    fn flush(&mut self) -> io::Result<()> {
        self.gzip.flush()
    }
}
