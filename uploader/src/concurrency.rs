use std::sync::OnceLock;
use std::sync::atomic::{AtomicUsize, Ordering};
use std::thread;

use crate::SyncError;

/// An upload's duration is mostly latency, so several run at once.
pub const MAX_CONCURRENT_UPLOADS: usize = 4;

/// Calls `upload` for each item. After a failure it starts no further item and returns that error.
pub fn upload_concurrently<Item: Sync>(
    items: &[Item],
    upload: impl Fn(&Item) -> Result<(), SyncError> + Sync,
) -> Result<(), SyncError> {
    let next_index = AtomicUsize::new(0);
    let first_error = OnceLock::new();
    thread::scope(|scope| {
        for _ in 0..MAX_CONCURRENT_UPLOADS.min(items.len()) {
            scope.spawn(|| {
                while first_error.get().is_none()
                    && let Some(item) = items.get(next_index.fetch_add(1, Ordering::Relaxed))
                {
                    if let Err(error) = upload(item) {
                        first_error.get_or_init(|| error);
                    }
                }
            });
        }
    });
    first_error.into_inner().map_or(Ok(()), Err)
}
