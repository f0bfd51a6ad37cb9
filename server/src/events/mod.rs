//! The WebSocket that tells an account's open apps to sync. It carries no library data.

mod watcher;

use std::time::Duration;

use axum::{
    extract::{
        State,
        ws::{
            CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code,
            rejection::WebSocketUpgradeRejection,
        },
    },
    response::Response,
};
use serde::{Deserialize, Serialize};
use tokio::time::{Instant, interval_at, sleep, timeout};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::watcher::RevisionWatcher;
use crate::{
    auth::{Subscriber, User},
    clock::duration_until,
    database::run_with_timeout,
    error::{ApiError, ApiResult},
    state::AppState,
};

const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// Shorter than the usual idle timeout of a load balancer.
const PING_INTERVAL: Duration = Duration::from_secs(25);
const MAX_MESSAGE_BYTES: usize = 16 * 1024;
/// The default of 128 KiB would dominate the memory of an instance with many idle sockets.
const READ_BUFFER_BYTES: usize = 4096;

const CLOSE_UNAUTHENTICATED: u16 = 4401;
const CLOSE_SUBSCRIPTION_REQUIRED: u16 = 4402;
const CLOSE_RATE_LIMITED: u16 = 4429;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum ClientMessage {
    Authenticate { token: String },
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum ServerMessage {
    /// Records, covers, pairings or wireless batches may have changed.
    Changed,
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_event_socket))
}

/// Opens a WebSocket that announces changes of the account.
///
/// The client sends a `ClientMessage` first, because a browser cannot read the status of a refused
/// handshake. The server sends a `ServerMessage` once at the start and then after changes.
/// Close codes: 4401 invalid or expired token, 4402 no subscription, 4429 rate limited,
/// 1001 shutdown, 1013 try again later.
#[utoipa::path(get, path = "/events", tag = "events", security(()), responses((status = 101)))]
async fn open_event_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade
        .map_err(|rejection| ApiError::InvalidRequest(rejection.body_text()))?
        .read_buffer_size(READ_BUFFER_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES);
    let socket_tasks = state.socket_tasks.clone();
    Ok(upgrade.on_upgrade(move |socket| socket_tasks.track_future(serve_socket(state, socket))))
}

async fn serve_socket(state: AppState, mut socket: WebSocket) {
    let session = run_session(&state, &mut socket);
    let code = match state.shutdown.run_until_cancelled(session).await {
        None => close_code::AWAY,
        Some(Ok(())) => close_code::NORMAL,
        Some(Err(ApiError::Unauthenticated)) => CLOSE_UNAUTHENTICATED,
        Some(Err(ApiError::SubscriptionRequired)) => CLOSE_SUBSCRIPTION_REQUIRED,
        Some(Err(ApiError::RateLimited { .. })) => CLOSE_RATE_LIMITED,
        Some(Err(_)) => close_code::AGAIN,
    };
    let frame = CloseFrame {
        code,
        reason: "".into(),
    };
    // This fails only if the connection is already lost, which needs no handling.
    let _ = send_message(&mut socket, Message::Close(Some(frame))).await;
}

/// Returns `Ok` when the client closes the socket.
async fn run_session(state: &AppState, socket: &mut WebSocket) -> ApiResult<()> {
    let Subscriber(user) = authenticate_socket(state, socket).await?;
    let subscription_expires_at = user.entitlement.expires_at.unwrap_or_default();
    let subscribe_future = state
        .revision_watcher
        .subscribe(&state.pool, user.account_key);
    let mut revisions = run_with_timeout(state.database_timeout, subscribe_future).await?;
    let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    let changed_message = Message::text(serde_json::to_string(&ServerMessage::Changed)?);

    send_message(socket, changed_message.clone()).await?;
    loop {
        tokio::select! {
            Ok(()) = revisions.changed() => send_message(socket, changed_message.clone()).await?,
            _ = ping_timer.tick() => send_message(socket, Message::Ping(Default::default())).await?,
            () = sleep(duration_until(user.token_expires_at)) => return Err(ApiError::Unauthenticated),
            () = sleep(duration_until(subscription_expires_at)) => return Err(ApiError::SubscriptionRequired),
            message = socket.recv() => {
                if !matches!(message, Some(Ok(_))) {
                    return Ok(());
                }
            }
        }
    }
}

async fn authenticate_socket(state: &AppState, socket: &mut WebSocket) -> ApiResult<Subscriber> {
    let Ok(Some(Ok(Message::Text(text)))) = timeout(AUTHENTICATION_TIMEOUT, socket.recv()).await
    else {
        return Err(ApiError::Unauthenticated);
    };
    let ClientMessage::Authenticate { token } =
        serde_json::from_str(&text).map_err(|_| ApiError::Unauthenticated)?;
    User::authenticate(state, &token)
        .await?
        .require_subscription()
}

async fn send_message(socket: &mut WebSocket, message: Message) -> ApiResult<()> {
    timeout(SEND_TIMEOUT, socket.send(message))
        .await
        .map_err(|elapsed| ApiError::unavailable("the client", elapsed))?
        .map_err(|error| ApiError::unavailable("the client", error))
}
