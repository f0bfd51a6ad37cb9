use std::time::{Duration, SystemTime, UNIX_EPOCH};

/// The current time in UTC milliseconds.
pub fn now_ms() -> i64 {
    let elapsed = SystemTime::now().duration_since(UNIX_EPOCH);
    elapsed.unwrap_or_default().as_millis() as i64
}

/// Zero if `time_ms` has passed.
pub fn duration_until(time_ms: i64) -> Duration {
    Duration::from_millis(u64::try_from(time_ms.saturating_sub(now_ms())).unwrap_or(0))
}
