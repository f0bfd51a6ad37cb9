//! The `jobs` table. Claiming a job moves its `run_at` forward, which acts as a lease.

use std::time::Duration;

use sqlx::{MySqlConnection, MySqlPool};

use super::{JOB_TIMEOUT, Job};
use crate::database::run_with_timeout;

const POLL_INTERVAL: Duration = Duration::from_millis(500);
/// Exceeds `JOB_TIMEOUT`, so that no other instance claims a running job.
const LEASE_SECONDS: u64 = JOB_TIMEOUT.as_secs() + 15;
const MAX_BACKOFF_SECONDS: u64 = 3600;

/// Each update requires `attempt_count` to match, so it has no effect after the lease is lost.
#[derive(sqlx::FromRow)]
pub struct ClaimedJob {
    pub id: i64,
    /// Decoded by the handler, so that an unknown payload fails one job and not the claim query.
    pub payload: Vec<u8>,
    pub attempt_count: u32,
}

impl ClaimedJob {
    pub async fn delete(&self, pool: &MySqlPool) -> sqlx::Result<()> {
        let delete = sqlx::query("DELETE FROM jobs WHERE id = ? AND attempt_count = ?");
        delete
            .bind(self.id)
            .bind(self.attempt_count)
            .execute(pool)
            .await
            .map(drop)
    }

    pub async fn repeat_after(&self, pool: &MySqlPool, interval: Duration) -> sqlx::Result<()> {
        self.reschedule(pool, interval.as_secs(), 0).await
    }

    pub async fn retry_with_backoff(&self, pool: &MySqlPool) -> sqlx::Result<()> {
        let delay_seconds = MAX_BACKOFF_SECONDS.min(2u64.saturating_pow(self.attempt_count));
        self.reschedule(pool, delay_seconds, self.attempt_count)
            .await
    }

    async fn reschedule(
        &self,
        pool: &MySqlPool,
        delay_seconds: u64,
        attempt_count: u32,
    ) -> sqlx::Result<()> {
        sqlx::query(
            "UPDATE jobs SET run_at = NOW(3) + INTERVAL ? SECOND, attempt_count = ?
             WHERE id = ? AND attempt_count = ?",
        )
        .bind(delay_seconds)
        .bind(attempt_count)
        .bind(self.id)
        .bind(self.attempt_count)
        .execute(pool)
        .await?;
        Ok(())
    }
}

/// Pass the connection of an open transaction to commit the job together with its cause.
pub async fn enqueue_job(connection: &mut MySqlConnection, job: &Job) -> sqlx::Result<()> {
    let payload = serde_json::to_vec(job).map_err(|error| sqlx::Error::Encode(error.into()))?;
    let insert = sqlx::query("INSERT INTO jobs (payload) VALUES (?)");
    insert.bind(payload).execute(connection).await.map(drop)
}

/// Never returns an error or an empty result: apalis stops the worker on either.
pub async fn wait_for_job(pool: &MySqlPool, query_timeout: Duration) -> ClaimedJob {
    loop {
        match run_with_timeout(query_timeout, claim_job(pool)).await {
            Ok(Some(job)) => return job,
            Ok(None) => {}
            Err(cause) => tracing::warn!(%cause, "job claim failed"),
        }
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

/// Leases the oldest due job. The compare-and-swap on `attempt_count` admits one instance.
async fn claim_job(pool: &MySqlPool) -> sqlx::Result<Option<ClaimedJob>> {
    const SELECT_DUE: &str = "SELECT id, payload, attempt_count FROM jobs
        WHERE run_at <= NOW(3) ORDER BY run_at LIMIT 1";
    const LEASE: &str = "UPDATE jobs
        SET attempt_count = attempt_count + 1, run_at = NOW(3) + INTERVAL ? SECOND
        WHERE id = ? AND attempt_count = ? AND run_at <= NOW(3)";
    while let Some(mut job) = sqlx::query_as::<_, ClaimedJob>(SELECT_DUE)
        .fetch_optional(pool)
        .await?
    {
        let lease = sqlx::query(LEASE)
            .bind(LEASE_SECONDS)
            .bind(job.id)
            .bind(job.attempt_count);
        if lease.execute(pool).await?.rows_affected() == 1 {
            job.attempt_count += 1;
            return Ok(Some(job));
        }
    }
    Ok(None)
}
