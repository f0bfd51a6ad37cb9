//! Uploads from an eReader. Batch bodies go to S3 unchanged; the server interprets no row.

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use sqlx::MySqlExecutor;
use utoipa::ToSchema;

use super::{
    device::{Device, parse_versioned_body},
    row::EReaderRow,
};
use crate::{
    account::{AccountTransaction, Usage, check_usage},
    clock::now_ms,
    covers::{Jpeg, store_cover},
    database::retry_on_conflict,
    error::{ApiError, ApiResult},
    extract::{Path, RawBody},
    identifiers::Sha256Hash,
    limits::{MAX_BATCH_BYTES, MAX_COVER_BYTES},
    objects::{get_charged_byte_count, release_object},
    state::AppState,
};

/// The rows of one book.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[expect(dead_code, reason = "most fields are only validated")]
pub struct Batch {
    schema_version: u32,
    #[schema(required)]
    book_row: Option<EReaderRow>,
    content_rows: Vec<EReaderRow>,
    bookmark_rows: Vec<EReaderRow>,
    #[schema(required)]
    cover_hash: Option<Sha256Hash>,
}

#[derive(sqlx::FromRow)]
struct BatchRow {
    batch_hash: Sha256Hash,
    cover_hash: Option<Sha256Hash>,
    object_key: String,
    byte_count: i64,
}

/// Replaces this eReader's batch for a book. Repeating an upload changes nothing.
///
/// The body can have `Content-Encoding: gzip`.
#[utoipa::path(
    put, path = "/wireless/batches/{bookId}", tag = "wireless", security(("deviceToken" = [])),
    params(("bookId" = String, Path)),
    request_body = Batch,
    responses((status = 204)),
)]
pub async fn upload_batch(
    State(state): State<AppState>,
    device: Device,
    Path(book_id): Path<Sha256Hash>,
    RawBody(body): RawBody<MAX_BATCH_BYTES>,
) -> ApiResult<StatusCode> {
    let cover_hash = parse_batch(&body)?.cover_hash;
    let (batch_hash, byte_count) = (Sha256Hash::digest(&body), get_charged_byte_count(&body));
    let is_identical = |stored: &Option<BatchRow>| {
        stored
            .as_ref()
            .is_some_and(|row| row.batch_hash == batch_hash)
    };
    let get_usage_change = |stored: &Option<BatchRow>| {
        Usage::from_byte_count(byte_count - stored.as_ref().map_or(0, |row| row.byte_count))
    };

    let stored = find_batch(&state.pool, &device, book_id).await?;
    if is_identical(&stored) {
        return Ok(StatusCode::NO_CONTENT);
    }
    check_usage(
        &state.pool,
        device.account_key,
        get_usage_change(&stored),
        &state.storage_limits,
    )
    .await?;
    let object = state
        .object_store
        .upload(&state.pool, device.account_key, body)
        .await?;
    let row = BatchRow {
        batch_hash,
        cover_hash,
        object_key: object.key.clone(),
        byte_count,
    };

    retry_on_conflict(|| async {
        let mut transaction = AccountTransaction::begin(&state.pool, device.account_key).await?;
        let stored = find_batch(transaction.connection(), &device, book_id).await?;
        if is_identical(&stored) {
            object.discard(transaction.connection()).await?;
            return Ok(transaction.commit_without_event().await?);
        }
        transaction
            .account
            .add_usage(get_usage_change(&stored), &state.storage_limits)?;
        if let Some(stored) = stored {
            release_object(transaction.connection(), &stored.object_key).await?;
        }
        object.retain(transaction.connection()).await?;
        save_batch(&mut transaction, &device, book_id, &row).await?;
        Ok(transaction.commit().await?)
    })
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Stores a cover that the app then fetches from `/covers/{coverHash}`.
#[utoipa::path(
    put, path = "/wireless/covers/{coverHash}", tag = "wireless", security(("deviceToken" = [])),
    params(("coverHash" = String, Path)),
    request_body(content = Jpeg, content_type = "image/jpeg"),
    responses((status = 204)),
)]
pub async fn upload_device_cover(
    State(state): State<AppState>,
    device: Device,
    Path(cover_hash): Path<Sha256Hash>,
    RawBody(jpeg): RawBody<MAX_COVER_BYTES>,
) -> ApiResult<StatusCode> {
    store_cover(&state, device.account_key, cover_hash, jpeg).await?;
    Ok(StatusCode::NO_CONTENT)
}

fn parse_batch(body: &[u8]) -> ApiResult<Batch> {
    // serde_json does not validate the strings that it skips, and a refresh embeds these bytes.
    if str::from_utf8(body).is_err() {
        return Err(ApiError::InvalidRequest("the body is not UTF-8".to_owned()));
    }
    let batch: Batch = parse_versioned_body(body)?;
    if batch.bookmark_rows.is_empty() {
        return Err(ApiError::InvalidRequest("bookmarkRows is empty".to_owned()));
    }
    Ok(batch)
}

async fn find_batch(
    executor: impl MySqlExecutor<'_>,
    device: &Device,
    book_id: Sha256Hash,
) -> sqlx::Result<Option<BatchRow>> {
    sqlx::query_as(
        "SELECT batch_hash, cover_hash, object_key, byte_count FROM wireless_batches
         WHERE account_key = ? AND pairing_id = ? AND book_id = ?",
    )
    .bind(device.account_key)
    .bind(device.pairing_id)
    .bind(book_id)
    .fetch_optional(executor)
    .await
}

async fn save_batch(
    transaction: &mut AccountTransaction,
    device: &Device,
    book_id: Sha256Hash,
    row: &BatchRow,
) -> ApiResult<()> {
    let uploaded_at = now_ms();
    transaction.account.batch_number += 1;
    sqlx::query(
        "INSERT INTO wireless_batches (account_key, pairing_id, book_id, batch_number, batch_hash,
             cover_hash, object_key, byte_count, uploaded_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
         ON DUPLICATE KEY UPDATE batch_number = VALUES(batch_number),
             batch_hash = VALUES(batch_hash), cover_hash = VALUES(cover_hash),
             object_key = VALUES(object_key), byte_count = VALUES(byte_count),
             uploaded_at = GREATEST(VALUES(uploaded_at), uploaded_at + 1)",
    )
    .bind(device.account_key)
    .bind(device.pairing_id)
    .bind(book_id)
    .bind(transaction.account.batch_number)
    .bind(row.batch_hash)
    .bind(row.cover_hash)
    .bind(&row.object_key)
    .bind(row.byte_count)
    .bind(uploaded_at)
    .execute(transaction.connection())
    .await?;
    device
        .update_status(transaction.connection(), None, Some(uploaded_at))
        .await
}
