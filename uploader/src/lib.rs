//! Sends an eReader's highlights to the Linekept server. docs/wireless.md describes the whole path.
//!
//! The uploader interprets nothing: it copies allow-listed columns into one batch per book, and the
//! app maps those rows with the code that cable import uses.

mod batch;
mod client;
mod concurrency;
mod cover;
mod database;
mod error;
pub mod message;
pub mod runtime;
mod sync;
mod transport;
mod volume;

pub use client::Timeouts;
pub use error::SyncError;
pub use sync::{SyncSummary, sync_volume};

use aws_lc_rs::digest::{SHA256, digest};

/// The version of the batch format.
const SCHEMA_VERSION: u32 = 1;

fn compute_sha256_hex(bytes: &[u8]) -> String {
    hex::encode(digest(&SHA256, bytes))
}
