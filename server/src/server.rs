//! Startup and graceful shutdown.

use std::{io::IsTerminal, net::SocketAddr, sync::Arc};

use anyhow::Context;
use axum::serve::ListenerExt;
use tokio::{
    net::TcpListener,
    signal::unix::{SignalKind, signal},
};
use tokio_util::{sync::CancellationToken, task::TaskTracker};
use tracing_subscriber::EnvFilter;

use crate::{
    auth::{RateLimits, TokenVerifier},
    config::{LogFormat, ServerConfig},
    database,
    events::RevisionWatcher,
    jobs,
    mail::Mailer,
    objects::ObjectStore,
    router::build_router,
    state::Services,
};

pub async fn serve(config: ServerConfig) -> anyhow::Result<()> {
    init_logging(config.log_format, config.log_level);
    let state = Arc::new(Services {
        token_verifier: TokenVerifier::new(config.oidc)?,
        object_store: ObjectStore::new(config.s3),
        mailer: Mailer::new(config.mail)?,
        pool: database::open_pool(&config.database).await?,
        database_timeout: config.database.database_timeout,
        rate_limits: RateLimits::new(&config.rate_limit),
        storage_limits: config.storage_limits,
        client_address_header: config.client_address_header,
        revision_watcher: RevisionWatcher::default(),
        shutdown: create_shutdown_token()?,
        socket_tasks: TaskTracker::new(),
    });
    let listener = TcpListener::bind(config.listen_address)
        .await
        .with_context(|| format!("cannot listen on LISTEN_ADDRESS {}", config.listen_address))?;
    tracing::info!(address = %listener.local_addr()?, "listening");

    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    let router = build_router(
        state.clone(),
        config.cors_allowed_origins,
        config.request_timeout,
    );
    let api = axum::serve(
        listener,
        router.into_make_service_with_connect_info::<SocketAddr>(),
    )
    .with_graceful_shutdown(state.shutdown.clone().cancelled_owned());
    let background_tasks = state.shutdown.run_until_cancelled(async {
        tokio::join!(
            state
                .revision_watcher
                .run_polling_loop(&state.pool, state.database_timeout),
            state.token_verifier.run_key_refresh_loop(),
            state.rate_limits.run_eviction_loop(),
        )
    });
    tokio::try_join!(
        async { anyhow::Ok(api.await?) },
        async { anyhow::Ok(background_tasks.await) },
        jobs::run_worker(state.clone()),
    )?;

    state.socket_tasks.close();
    state.socket_tasks.wait().await;
    state.pool.close().await;
    tracing::info!("stopped");
    Ok(())
}

/// Dependencies log only warnings: at lower levels they print frames and mail, tokens included.
fn init_logging(format: LogFormat, level: tracing::Level) {
    let filter = EnvFilter::new(format!("warn,linekept_server={level}"));
    let subscriber = tracing_subscriber::fmt().with_env_filter(filter);
    match format {
        LogFormat::Text => subscriber.with_ansi(std::io::stdout().is_terminal()).init(),
        LogFormat::Json => subscriber.json().flatten_event(true).init(),
    }
}

/// The token is cancelled by SIGINT or SIGTERM.
fn create_shutdown_token() -> std::io::Result<CancellationToken> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let token = CancellationToken::new();
    let guard = token.clone().drop_guard();
    tokio::spawn(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        drop(guard);
    });
    Ok(token)
}
