//! Pairing codes: the app requests one, and the setup page exchanges it for a device token.

use std::net::SocketAddr;

use axum::{
    Json,
    extract::{ConnectInfo, State},
    http::HeaderMap,
};
use serde::{Deserialize, Serialize};
use sqlx::MySqlPool;
use utoipa::ToSchema;

use super::{attempts, eligibility::DeviceInfo, pairings::create_pairing};
use crate::{
    account::AccountTransaction,
    auth::Subscriber,
    clock::now_ms,
    database::retry_on_conflict,
    error::{ApiError, ApiResult},
    extract::JsonBody,
    identifiers::{AccountKey, Sha256Hash},
    jobs::{Job, enqueue_job},
    mail::Notice,
    state::AppState,
};

const CROCKFORD_ALPHABET: &[u8; 32] = b"0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const CODE_LENGTH: usize = 8;
const CODE_LIFETIME_MS: i64 = 10 * 60 * 1000;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PairingCodeResponse {
    /// Eight uppercase Crockford base32 characters.
    code: String,
    expires_at: i64,
    server_time: i64,
}

#[derive(Deserialize, ToSchema)]
pub struct PairRequest {
    /// As typed: case, spaces and hyphens are ignored, O is 0, and I and L are 1.
    code: String,
    device: DeviceInfo,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PairResponse {
    /// Authorizes uploads only. The server stores its hash.
    device_token: String,
    reader_model: &'static str,
}

/// Issues a single-use code that is valid for 10 minutes and replaces the account's earlier one.
#[utoipa::path(
    post, path = "/wireless/pairing-codes", tag = "wireless",
    responses((status = 200, body = PairingCodeResponse)),
)]
pub async fn create_pairing_code(
    State(state): State<AppState>,
    Subscriber(user): Subscriber,
) -> ApiResult<Json<PairingCodeResponse>> {
    let (code, server_time) = (generate_code(), now_ms());
    let expires_at = server_time + CODE_LIFETIME_MS;
    retry_on_conflict(|| async {
        let mut transaction = AccountTransaction::begin(&state.pool, user.account_key).await?;
        sqlx::query("DELETE FROM pairing_codes WHERE account_key = ?")
            .bind(user.account_key)
            .execute(transaction.connection())
            .await?;
        sqlx::query(
            "INSERT INTO pairing_codes (code_hash, account_key, notice_address, expires_at)
             VALUES (?, ?, ?, ?)",
        )
        .bind(hash_code(&code))
        .bind(user.account_key)
        .bind(user.verified_email())
        .bind(expires_at)
        .execute(transaction.connection())
        .await?;
        Ok(transaction.commit_without_event().await?)
    })
    .await?;
    Ok(Json(PairingCodeResponse {
        code,
        expires_at,
        server_time,
    }))
}

/// Exchanges a pairing code for a device token. A refused pairing does not use up the code.
#[utoipa::path(
    post, path = "/wireless/pair", tag = "wireless", security(()),
    request_body = PairRequest,
    responses((status = 200, body = PairResponse)),
)]
pub async fn pair_device(
    State(state): State<AppState>,
    ConnectInfo(peer): ConnectInfo<SocketAddr>,
    headers: HeaderMap,
    JsonBody(request): JsonBody<PairRequest>,
) -> ApiResult<Json<PairResponse>> {
    let reader_model = request.device.require_eligibility()?;
    let pool = &state.pool;
    let code_hash = hash_code(&request.code);

    let client_address =
        attempts::get_client_address(peer, &headers, state.client_address_header.as_ref());
    retry_on_conflict(|| attempts::reserve_attempt(pool, &client_address)).await?;
    let (account_key, notice_address) = find_code(pool, code_hash).await?;
    attempts::release_attempt(pool, &client_address).await?;

    let device_token = retry_on_conflict(|| async {
        let mut transaction = AccountTransaction::begin(pool, account_key).await?;
        let delete = sqlx::query("DELETE FROM pairing_codes WHERE code_hash = ?").bind(code_hash);
        let delete_result = delete.execute(transaction.connection()).await?;
        if delete_result.rows_affected() == 0 {
            return Err(ApiError::InvalidPairingCode);
        }
        let token =
            create_pairing(&mut transaction, reader_model, &request.device.firmware).await?;
        if let Some(address) = notice_address.clone() {
            let notice = Notice::EReaderPaired {
                reader_model: reader_model.to_owned(),
            };
            enqueue_job(
                transaction.connection(),
                &Job::SendNotice { address, notice },
            )
            .await?;
        }
        transaction.commit().await?;
        Ok(token)
    })
    .await?;
    Ok(Json(PairResponse {
        device_token,
        reader_model,
    }))
}

pub async fn delete_expired_codes(pool: &MySqlPool) -> sqlx::Result<()> {
    let delete = sqlx::query("DELETE FROM pairing_codes WHERE expires_at <= ?");
    delete.bind(now_ms()).execute(pool).await?;
    attempts::delete_expired_attempts(pool).await
}

/// Returns the code's account and the address for its notice.
async fn find_code(
    pool: &MySqlPool,
    code_hash: Sha256Hash,
) -> ApiResult<(AccountKey, Option<String>)> {
    let select = sqlx::query_as(
        "SELECT account_key, notice_address FROM pairing_codes WHERE code_hash = ? AND expires_at > ?",
    );
    let row = select
        .bind(code_hash)
        .bind(now_ms())
        .fetch_optional(pool)
        .await?;
    row.ok_or(ApiError::InvalidPairingCode)
}

fn generate_code() -> String {
    (0..CODE_LENGTH)
        .map(|_| char::from(CROCKFORD_ALPHABET[rand::random_range(..CROCKFORD_ALPHABET.len())]))
        .collect()
}

fn hash_code(code: &str) -> Sha256Hash {
    let normalized: String = code
        .chars()
        .filter(|&character| character != '-' && !character.is_whitespace())
        .map(|character| match character.to_ascii_uppercase() {
            'O' => '0',
            'I' | 'L' => '1',
            other => other,
        })
        .collect();
    Sha256Hash::digest(normalized)
}
