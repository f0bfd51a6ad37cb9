//! One sync: hash every book, then send what the server lacks. The database is closed during each
//! request.
//!
//! The uploader keeps no cursor. The server's hashes say what is missing, so an interrupted sync
//! resumes by itself and the eReader's clock plays no part.

use std::collections::HashSet;
use std::path::Path;
use std::sync::atomic::{AtomicUsize, Ordering};

use crate::batch::{BatchSummary, CompressedBatch, compress_batches, summarize_library};
use crate::client::{ApiClient, MissingItems};
use crate::concurrency::upload_concurrently;
use crate::volume::{DeviceInfo, read_configuration, read_device_info};
use crate::{SyncError, Timeouts};

/// The server's limit for one batch-hashes request.
const MAX_HASH_COUNT: usize = 1_000;

#[derive(Debug)]
pub struct SyncSummary {
    pub book_count: usize,
    pub sent_book_count: usize,
    pub oversized_book_count: usize,
    pub has_unsent_covers: bool,
}

pub fn sync_volume(volume_directory: &Path, timeouts: Timeouts) -> Result<SyncSummary, SyncError> {
    let client = ApiClient::new(read_configuration(volume_directory)?, timeouts)?;
    let device = read_device_info(volume_directory)?;
    let library = summarize_library(volume_directory)?;
    let missing_items = fetch_missing_items(&client, &device, &library.batches)?;

    let mut missing_summaries: Vec<_> = library.batches.iter().collect();
    missing_summaries.retain(|batch| missing_items.missing_book_ids.contains(&batch.book_id));
    let missing_batches = compress_batches(volume_directory, &missing_summaries)?;
    let refused_book_count = upload_batches(&client, &missing_batches)?;

    // The notes have arrived, so a cover failure does not fail the sync. The next sync retries.
    let cover_result = upload_covers(
        &client,
        &library.batches,
        missing_items.missing_cover_hashes,
    )
    .inspect_err(|error| eprintln!("could not upload covers: {error}"));

    Ok(SyncSummary {
        book_count: library.batches.len() + library.oversized_book_count,
        sent_book_count: missing_batches.len() - refused_book_count,
        oversized_book_count: library.oversized_book_count + refused_book_count,
        has_unsent_covers: cover_result.is_err(),
    })
}

fn fetch_missing_items(
    client: &ApiClient,
    device: &DeviceInfo,
    batches: &[BatchSummary],
) -> Result<MissingItems, SyncError> {
    let mut pages = batches.chunks(MAX_HASH_COUNT);
    // An eReader without notes sends an empty page, which confirms the pairing in the app.
    let mut items = client.compare_hashes(device, pages.next().unwrap_or_default())?;
    for page in pages {
        let page_items = client.compare_hashes(device, page)?;
        items.missing_book_ids.extend(page_items.missing_book_ids);
        items
            .missing_cover_hashes
            .extend(page_items.missing_cover_hashes);
    }
    Ok(items)
}

/// Returns the number of batches that the server refused as too large.
fn upload_batches(client: &ApiClient, batches: &[CompressedBatch]) -> Result<usize, SyncError> {
    let refused_count = AtomicUsize::new(0);
    upload_concurrently(batches, |batch| match client.upload_batch(batch) {
        Err(SyncError::RequestTooLarge) => {
            refused_count.fetch_add(1, Ordering::Relaxed);
            Ok(())
        }
        result => result,
    })?;
    Ok(refused_count.into_inner())
}

fn upload_covers(
    client: &ApiClient,
    batches: &[BatchSummary],
    mut missing_hashes: HashSet<String>,
) -> Result<(), SyncError> {
    let covers = batches.iter().filter_map(|batch| batch.cover.as_ref());
    // `remove` is true once per hash, so a cover that books share is sent once.
    let missing_covers: Vec<_> = covers
        .filter(|cover| missing_hashes.remove(&cover.hash))
        .collect();
    upload_concurrently(&missing_covers, |cover| match cover.read_bytes() {
        Some(jpeg) => client.upload_cover(&cover.hash, &jpeg),
        None => Ok(()),
    })
}
