//! Fixed request limits. The configurable per-account limits are in `config`.

const MIB: usize = 1024 * 1024;

/// Applies to routes without their own body limit. All body limits count decompressed bytes.
pub const MAX_DEFAULT_BODY_BYTES: usize = 16 * 1024;
/// Fits a note whose two 1 MiB passages consist of six-byte JSON escapes.
pub const MAX_PUSH_BODY_BYTES: usize = 16 * MIB;
pub const MAX_COVER_BYTES: usize = 8 * MIB;
pub const MAX_BATCH_HASHES_BODY_BYTES: usize = MIB;
pub const MAX_BATCH_BYTES: usize = 32 * MIB;
/// Stored as one value, which must fit MariaDB's default `max_allowed_packet` of 16 MiB.
pub const MAX_WIRELESS_FAVORITES_BYTES: usize = 15 * MIB;

/// Books and notes in one push or pull page; also entries in one list of batch hashes.
pub const MAX_PAGE_RECORDS: usize = 1000;
const MAX_PAGE_BYTES: usize = 4 * MIB;
/// UTF-8 bytes of all text fields of one record.
pub const MAX_RECORD_TEXT_BYTES: usize = 7 * MIB;

/// How far `favoriteChangedAt` and `deletedChangedAt` may be ahead of the server's clock.
pub const MAX_CLOCK_SKEW_MS: i64 = 5 * 60 * 1000;

/// Returns how many leading items fit `MAX_PAGE_BYTES`; at least one, so that paging advances.
pub fn count_page_items(byte_counts: impl Iterator<Item = i32>) -> usize {
    let totals = byte_counts.scan(0, |total, byte_count| {
        *total += byte_count as usize;
        Some(*total)
    });
    totals
        .take_while(|&total| total <= MAX_PAGE_BYTES)
        .count()
        .max(1)
}
