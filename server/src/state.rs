use std::{sync::Arc, time::Duration};

use axum::http::HeaderName;
use sqlx::MySqlPool;
use tokio_util::{sync::CancellationToken, task::TaskTracker};

use crate::{
    auth::{RateLimits, TokenVerifier},
    config::StorageLimits,
    events::RevisionWatcher,
    mail::Mailer,
    objects::ObjectStore,
};

pub type AppState = Arc<Services>;

/// What handlers and jobs share. Nothing here outlives the process: state is in MySQL and S3.
pub struct Services {
    pub pool: MySqlPool,
    pub database_timeout: Duration,
    pub token_verifier: TokenVerifier,
    pub object_store: ObjectStore,
    pub mailer: Mailer,
    pub rate_limits: RateLimits,
    pub storage_limits: StorageLimits,
    pub client_address_header: Option<HeaderName>,
    pub revision_watcher: RevisionWatcher,
    pub shutdown: CancellationToken,
    /// Open WebSockets, which axum's graceful shutdown does not wait for.
    pub socket_tasks: TaskTracker,
}
