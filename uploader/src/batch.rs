//! Encodes each annotated book as one JSON batch.
//!
//! Compression costs more than reading, so a sync first hashes every book, and then reads and
//! compresses only those that the server lacks.

use std::io::{self, BufWriter, Write};
use std::path::Path;

use aws_lc_rs::digest::{Context, SHA256};
use flate2::{Compression, write::GzEncoder};
use serde::Serialize;

use crate::cover::Cover;
use crate::database::{BookContent, DatabaseSnapshot};
use crate::{SCHEMA_VERSION, SyncError, compute_sha256_hex};

/// The server's limit for the JSON of one batch.
const MAX_BATCH_BYTE_COUNT: usize = 32 << 20;
const COMPRESSION_LEVEL: Compression = Compression::new(2);

pub struct BatchSummary {
    volume_id: String,
    pub book_id: String,
    /// SHA-256 of the uncompressed JSON.
    pub hash: String,
    pub cover: Option<Cover>,
}

#[derive(Default)]
pub struct LibrarySummary {
    pub batches: Vec<BatchSummary>,
    /// Books without a batch, because their JSON exceeds `MAX_BATCH_BYTE_COUNT`.
    pub oversized_book_count: usize,
}

pub struct CompressedBatch {
    pub book_id: String,
    pub gzip_body: Box<[u8]>,
}

/// Hashes every book in one transaction. The database is closed on return.
pub fn summarize_library(volume_directory: &Path) -> Result<LibrarySummary, SyncError> {
    let snapshot = DatabaseSnapshot::open(volume_directory)?;
    let mut library = LibrarySummary::default();
    for (volume_id, row_ids) in snapshot.list_bookmark_row_ids()? {
        let content = snapshot.read_book_content(&volume_id)?;
        let image_id = content.book_row["ImageId"].as_str();
        let cover = image_id.and_then(|image_id| Cover::find(volume_directory, image_id));
        let mut hasher = HashWriter::new();
        write_batch(&mut hasher, &snapshot, &content, cover.as_ref(), &row_ids)?;
        if hasher.byte_count > MAX_BATCH_BYTE_COUNT {
            library.oversized_book_count += 1;
            continue;
        }
        library.batches.push(BatchSummary {
            book_id: compute_sha256_hex(volume_id.as_bytes()),
            volume_id,
            hash: hex::encode(hasher.digest.finish()),
            cover,
        });
    }
    Ok(library)
}

/// Reads the books of `summaries` again, in one transaction. The database is closed on return.
///
/// A book that changed after its summary is encoded as it is now, because the server hashes the
/// body itself. A book that has no bookmarks any more is omitted.
pub fn compress_batches(
    volume_directory: &Path,
    summaries: &[&BatchSummary],
) -> Result<Vec<CompressedBatch>, SyncError> {
    if summaries.is_empty() {
        return Ok(Vec::new());
    }
    let snapshot = DatabaseSnapshot::open(volume_directory)?;
    let row_ids_by_volume_id = snapshot.list_bookmark_row_ids()?;
    let mut batches = Vec::new();
    for summary in summaries {
        let Some(row_ids) = row_ids_by_volume_id.get(&summary.volume_id) else {
            continue;
        };
        let content = snapshot.read_book_content(&summary.volume_id)?;
        let mut encoder = GzEncoder::new(Vec::new(), COMPRESSION_LEVEL);
        write_batch(
            &mut encoder,
            &snapshot,
            &content,
            summary.cover.as_ref(),
            row_ids,
        )?;
        batches.push(CompressedBatch {
            book_id: summary.book_id.clone(),
            gzip_body: encoder.finish()?.as_slice().into(),
        });
    }
    Ok(batches)
}

/// Writes the JSON in parts, so that a whole uncompressed book is never in memory.
fn write_batch(
    output: &mut dyn Write,
    snapshot: &DatabaseSnapshot,
    content: &BookContent,
    cover: Option<&Cover>,
    bookmark_row_ids: &[i64],
) -> Result<(), SyncError> {
    let mut writer = BufWriter::new(output);
    let cover_hash = cover.map(|cover| &cover.hash);
    write_json(&mut writer, r#"{"schemaVersion":"#, &SCHEMA_VERSION)?;
    write_json(&mut writer, r#","coverHash":"#, &cover_hash)?;
    write_json(&mut writer, r#","bookRow":"#, &content.book_row)?;
    write_json(&mut writer, r#","contentRows":"#, &content.content_rows)?;
    writer.write_all(br#","bookmarkRows":["#)?;
    let mut separator = "";
    snapshot.for_each_bookmark_row(bookmark_row_ids, |row| {
        write_json(&mut writer, separator, &row)?;
        separator = ",";
        Ok(())
    })?;
    writer.write_all(b"]}")?;
    writer.into_inner().map_err(io::Error::from)?;
    Ok(())
}

fn write_json(writer: &mut impl Write, prefix: &str, value: &impl Serialize) -> io::Result<()> {
    writer.write_all(prefix.as_bytes())?;
    Ok(serde_json::to_writer(writer, value)?)
}

/// Hashes and counts its input.
struct HashWriter {
    digest: Context,
    byte_count: usize,
}

impl HashWriter {
    fn new() -> Self {
        Self {
            digest: Context::new(&SHA256),
            byte_count: 0,
        }
    }
}

impl Write for HashWriter {
    fn write(&mut self, bytes: &[u8]) -> io::Result<usize> {
        self.digest.update(bytes);
        self.byte_count += bytes.len();
        Ok(bytes.len())
    }

    fn flush(&mut self) -> io::Result<()> {
        Ok(())
    }
}
