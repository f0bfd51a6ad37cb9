//! Per-record validation, so that one bad record does not block the rest of a push.

use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use utoipa::ToSchema;

use super::record::{Record, RecordKind};
use crate::{
    error::{ApiError, ApiResult},
    limits::{MAX_CLOCK_SKEW_MS, MAX_RECORD_TEXT_BYTES},
};

/// The range of a JavaScript `Date`.
const MAX_TIMESTAMP_MS: u64 = 8_640_000_000_000_000;

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum RejectionReason {
    Invalid,
    /// Correct `favoriteChangedAt` or `deletedChangedAt` against `serverTime` and push again.
    TimestampInFuture,
    StorageLimitExceeded,
}

#[derive(Serialize, ToSchema)]
pub struct RejectedRecord {
    pub kind: RecordKind,
    pub id: String,
    pub reason: RejectionReason,
    pub message: String,
}

#[derive(Deserialize)]
struct RecordId {
    id: String,
}

/// Returns the valid records and appends the others to `rejected`. Fails only for a record
/// without a string `id`, which could not be reported.
pub fn parse_records<R: Record>(
    raw_records: &[Box<RawValue>],
    now_ms: i64,
    rejected: &mut Vec<RejectedRecord>,
) -> ApiResult<Vec<R>> {
    let mut records = Vec::with_capacity(raw_records.len());
    for raw_record in raw_records {
        match parse_record(raw_record.get(), now_ms) {
            Ok(record) => records.push(record),
            Err((reason, message)) => {
                let RecordId { id } = serde_json::from_str(raw_record.get())?;
                rejected.push(RejectedRecord {
                    kind: R::KIND,
                    id,
                    reason,
                    message,
                });
            }
        }
    }
    Ok(records)
}

fn parse_record<R: Record>(json: &str, now_ms: i64) -> Result<R, (RejectionReason, String)> {
    let record: R = serde_json::from_str(json)
        .map_err(|error| (RejectionReason::Invalid, ApiError::from(error).to_string()))?;
    validate_record(&record, now_ms)?;
    Ok(record)
}

pub fn validate_record(record: &impl Record, now_ms: i64) -> Result<(), (RejectionReason, String)> {
    if record.text_byte_count() > MAX_RECORD_TEXT_BYTES {
        let message = format!("the text exceeds the limit of {MAX_RECORD_TEXT_BYTES} bytes");
        return Err((RejectionReason::Invalid, message));
    }
    if record
        .timestamps()
        .any(|time| time.unsigned_abs() > MAX_TIMESTAMP_MS)
    {
        let message = format!("a timestamp exceeds the limit of {MAX_TIMESTAMP_MS} ms");
        return Err((RejectionReason::Invalid, message));
    }
    if record.last_user_change_at() > now_ms + MAX_CLOCK_SKEW_MS {
        let message = format!("a change is more than {MAX_CLOCK_SKEW_MS} ms ahead of serverTime");
        return Err((RejectionReason::TimestampInFuture, message));
    }
    Ok(())
}
