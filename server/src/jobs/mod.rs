//! Background jobs: apalis workers over the `jobs` table.
//!
//! A job commits with the transaction that caused it and is retried until it succeeds, also after
//! a crash, so every job must be idempotent.

mod queue;

use std::{convert::Infallible, time::Duration};

use apalis::prelude::*;
use futures_util::{StreamExt, sink, stream};
use serde::{Deserialize, Serialize};

use self::queue::ClaimedJob;
pub use self::queue::enqueue_job;
use crate::{covers, mail::Notice, state::AppState, wireless};

const WORKER_CONCURRENCY: usize = 4;
const JOB_TIMEOUT: Duration = Duration::from_secs(45);

#[derive(Serialize, Deserialize)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum Job {
    SendNotice {
        address: String,
        notice: Notice,
    },
    DeleteUnreferencedObjects,
    /// Periodic; a migration inserts its row.
    CollectGarbage,
    /// Periodic; a migration inserts its row.
    ExpirePairingCodes,
}

impl Job {
    fn repeat_interval(&self) -> Option<Duration> {
        match self {
            Self::SendNotice { .. } | Self::DeleteUnreferencedObjects => None,
            Self::CollectGarbage => Some(Duration::from_hours(1)),
            Self::ExpirePairingCodes => Some(Duration::from_mins(10)),
        }
    }

    async fn execute(&self, state: &AppState) -> anyhow::Result<()> {
        let (pool, object_store) = (&state.pool, &state.object_store);
        match self {
            Self::SendNotice { address, notice } => {
                state.mailer.send_notice(address, notice).await?
            }
            Self::DeleteUnreferencedObjects => {
                object_store.delete_unreferenced_objects(pool).await?
            }
            Self::CollectGarbage => {
                covers::release_unused_covers(pool).await?;
                object_store.delete_unreferenced_objects(pool).await?;
            }
            Self::ExpirePairingCodes => wireless::delete_expired_codes(pool).await?,
        }
        Ok(())
    }
}

/// Runs until shutdown, then waits for the jobs in progress.
pub async fn run_worker(state: AppState) -> anyhow::Result<()> {
    let backend = BackendBuilder::new()
        .database(state.clone())
        .fetcher(|state, _, _| {
            stream::unfold(state.clone(), |state| async move {
                let claimed = queue::wait_for_job(&state.pool, state.database_timeout).await;
                let task_id = TaskId::String(claimed.id.to_string());
                let task = TaskBuilder::new(claimed).task_id(task_id).build();
                Some((Ok::<_, Infallible>(Some(task)), state))
            })
            .boxed()
        })
        // The builder requires a sink, but `enqueue_job` is the only producer.
        .sink(|_, _| sink::drain())
        .build()?;

    let shutdown = state.shutdown.clone();
    WorkerBuilder::new("jobs")
        .backend(backend)
        .concurrency(WORKER_CONCURRENCY)
        .timeout(JOB_TIMEOUT)
        .catch_panic()
        .data(state)
        .build(handle_job)
        .run_until(async move {
            shutdown.cancelled().await;
            Ok::<_, std::io::Error>(())
        })
        .await?;
    Ok(())
}

/// A timeout, a panic or a crash leaves the row as it is; the job reruns when its lease expires.
#[tracing::instrument(skip_all, fields(id = claimed.id, attempt = claimed.attempt_count))]
async fn handle_job(claimed: ClaimedJob, state: Data<AppState>) -> Result<(), BoxDynError> {
    match execute_payload(&claimed.payload, &state).await {
        Ok(None) => claimed.delete(&state.pool).await?,
        Ok(Some(interval)) => claimed.repeat_after(&state.pool, interval).await?,
        Err(error) => {
            tracing::warn!(
                cause = format!("{error:#}"),
                "job failed and will be retried"
            );
            claimed.retry_with_backoff(&state.pool).await?;
        }
    }
    Ok(())
}

/// Returns the interval until the next run of a periodic job.
async fn execute_payload(payload: &[u8], state: &AppState) -> anyhow::Result<Option<Duration>> {
    let job: Job = serde_json::from_slice(payload)?;
    job.execute(state).await?;
    Ok(job.repeat_interval())
}
