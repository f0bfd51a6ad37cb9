//! One sync: read the database, close it, then send what the server lacks.
//!
//! The uploader keeps no cursor. The server's hashes say what is missing, so an interrupted sync
//! resumes by itself and the eReader's clock plays no part.

use std::collections::HashSet;
use std::path::Path;

use crate::batch::{Batch, encode_library};
use crate::client::ApiClient;
use crate::volume::{read_configuration, read_device_info};
use crate::{SyncError, Timeouts};

/// The server's limit for one batch-hashes request.
const MAX_HASH_COUNT: usize = 1_000;

#[derive(Debug, Default, PartialEq)]
pub struct SyncSummary {
    pub book_count: usize,
    pub sent_book_count: usize,
    pub oversized_book_count: usize,
    pub has_unsent_covers: bool,
}

pub fn sync_volume(volume_directory: &Path, timeouts: Timeouts) -> Result<SyncSummary, SyncError> {
    let client = ApiClient::new(read_configuration(volume_directory)?, timeouts)?;
    let device = read_device_info(volume_directory)?;
    let library = encode_library(volume_directory)?;
    let mut summary = SyncSummary {
        book_count: library.batches.len() + library.oversized_book_count,
        oversized_book_count: library.oversized_book_count,
        ..SyncSummary::default()
    };

    let mut pages: Vec<&[Batch]> = library.batches.chunks(MAX_HASH_COUNT).collect();
    if pages.is_empty() {
        // An eReader without notes still reports in, which confirms the pairing in the app.
        pages.push(&[]);
    }
    let mut missing_cover_hashes = HashSet::new();
    for page in pages {
        let missing_items = client.fetch_missing_items(&device, page)?;
        missing_cover_hashes.extend(missing_items.missing_cover_hashes);
        for batch in page {
            if !missing_items.missing_book_ids.contains(&batch.book_id) {
                continue;
            }
            match client.upload_batch(batch) {
                Ok(()) => summary.sent_book_count += 1,
                Err(SyncError::RequestTooLarge) => summary.oversized_book_count += 1,
                Err(error) => return Err(error),
            }
        }
    }

    // The notes have arrived, so a cover failure does not fail the sync. The next sync retries.
    if let Err(error) = upload_covers(&client, &library.batches, missing_cover_hashes) {
        eprintln!("could not upload covers: {error}");
        summary.has_unsent_covers = true;
    }
    Ok(summary)
}

fn upload_covers(
    client: &ApiClient,
    batches: &[Batch],
    mut missing_hashes: HashSet<String>,
) -> Result<(), SyncError> {
    for cover in batches.iter().filter_map(|batch| batch.cover.as_ref()) {
        if missing_hashes.remove(&cover.hash)
            && let Some(jpeg) = cover.read_bytes()
        {
            client.upload_cover(&cover.hash, &jpeg)?;
        }
    }
    Ok(())
}
