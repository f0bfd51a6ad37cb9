//! An account's paired eReaders.

use axum::{Json, extract::State, http::StatusCode};
use serde::Serialize;
use sqlx::{MySqlExecutor, MySqlPool};
use utoipa::ToSchema;

use crate::{
    account::AccountTransaction,
    auth::User,
    clock::now_ms,
    database::retry_on_conflict,
    error::{ApiError, ApiResult},
    extract::Path,
    identifiers::{AccountKey, PairingId, Sha256Hash},
    state::AppState,
};

const MAX_PAIRINGS_PER_ACCOUNT: usize = 10;

#[derive(Serialize, ToSchema, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
pub struct Pairing {
    id: PairingId,
    reader_model: String,
    firmware: String,
    paired_at: i64,
    /// Null until the eReader's first sync.
    #[schema(required)]
    last_sync_at: Option<i64>,
}

#[derive(Serialize, ToSchema)]
pub struct PairingsResponse {
    pairings: Vec<Pairing>,
}

/// Lists the paired eReaders, oldest first. Needs no subscription.
#[utoipa::path(
    get, path = "/wireless/pairings", tag = "wireless",
    responses((status = 200, body = PairingsResponse)),
)]
pub async fn list_pairings(
    State(state): State<AppState>,
    user: User,
) -> ApiResult<Json<PairingsResponse>> {
    let pairings = load_pairings(&state.pool, user.account_key).await?;
    Ok(Json(PairingsResponse { pairings }))
}

/// Revokes an eReader's token and keeps its batches. Needs no subscription.
#[utoipa::path(
    delete, path = "/wireless/pairings/{id}", tag = "wireless",
    params(("id" = String, Path)),
    responses((status = 204, description = "The account no longer has this pairing")),
)]
pub async fn delete_pairing(
    State(state): State<AppState>,
    user: User,
    Path(pairing_id): Path<PairingId>,
) -> ApiResult<StatusCode> {
    revoke_pairing(&state.pool, user.account_key, pairing_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

pub async fn load_pairings(
    executor: impl MySqlExecutor<'_>,
    account_key: AccountKey,
) -> sqlx::Result<Vec<Pairing>> {
    let select = sqlx::query_as(
        "SELECT id, reader_model, firmware, paired_at, last_sync_at FROM pairings
         WHERE account_key = ? ORDER BY paired_at, id",
    );
    select.bind(account_key).fetch_all(executor).await
}

/// Returns the new device token.
pub async fn create_pairing(
    transaction: &mut AccountTransaction,
    reader_model: &str,
    firmware: &str,
) -> ApiResult<String> {
    let account_key = transaction.account.account_key;
    let limit = MAX_PAIRINGS_PER_ACCOUNT;
    let pairings = load_pairings(transaction.connection(), account_key).await?;
    if pairings.len() >= limit {
        return Err(ApiError::PairingLimitExceeded { limit });
    }
    let device_token = hex::encode(rand::random::<[u8; 32]>());
    sqlx::query(
        "INSERT INTO pairings (id, account_key, token_hash, reader_model, firmware, paired_at)
         VALUES (?, ?, ?, ?, ?, ?)",
    )
    .bind(PairingId::generate())
    .bind(account_key)
    .bind(Sha256Hash::digest(&device_token))
    .bind(reader_model)
    .bind(firmware)
    .bind(now_ms())
    .execute(transaction.connection())
    .await?;
    Ok(device_token)
}

pub async fn revoke_pairing(
    pool: &MySqlPool,
    account_key: AccountKey,
    pairing_id: PairingId,
) -> ApiResult<()> {
    retry_on_conflict(|| async {
        let mut transaction = AccountTransaction::begin(pool, account_key).await?;
        sqlx::query("DELETE FROM pairings WHERE account_key = ? AND id = ?")
            .bind(account_key)
            .bind(pairing_id)
            .execute(transaction.connection())
            .await?;
        Ok(transaction.commit().await?)
    })
    .await
}
