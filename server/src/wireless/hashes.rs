//! The first step of an eReader's sync: which batches and covers does the server lack?

use std::collections::HashMap;

use axum::{Json, extract::State};
use futures_util::TryStreamExt;
use serde::{Deserialize, Serialize};
use sqlx::{MySqlPool, QueryBuilder};
use utoipa::ToSchema;

use super::{
    device::{Device, parse_versioned_body},
    eligibility::DeviceInfo,
};
use crate::{
    account::AccountTransaction,
    clock::now_ms,
    covers::filter_stored_hashes,
    database::{push_in_clause, retry_on_conflict},
    error::{ApiError, ApiResult},
    extract::RawBody,
    identifiers::Sha256Hash,
    limits::{MAX_BATCH_HASHES_BODY_BYTES, MAX_PAGE_RECORDS},
    state::AppState,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BatchSummary {
    book_id: Sha256Hash,
    /// The SHA-256 of the batch's uncompressed JSON.
    batch_hash: Sha256Hash,
    #[schema(required)]
    cover_hash: Option<Sha256Hash>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BatchHashesRequest {
    #[expect(dead_code, reason = "read by `parse_versioned_body`")]
    schema_version: u32,
    device: DeviceInfo,
    batches: Vec<BatchSummary>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BatchHashesResponse {
    missing_book_ids: Vec<Sha256Hash>,
    missing_cover_hashes: Vec<Sha256Hash>,
}

/// Returns which of the eReader's batches and covers have to be uploaded.
#[utoipa::path(
    post, path = "/wireless/batch-hashes", tag = "wireless", security(("deviceToken" = [])),
    request_body = BatchHashesRequest,
    responses((status = 200, body = BatchHashesResponse)),
)]
pub async fn compare_batch_hashes(
    State(state): State<AppState>,
    device: Device,
    RawBody(body): RawBody<MAX_BATCH_HASHES_BODY_BYTES>,
) -> ApiResult<Json<BatchHashesResponse>> {
    let request: BatchHashesRequest = parse_versioned_body(&body)?;
    request.device.require_eligibility()?;
    if request.batches.len() > MAX_PAGE_RECORDS {
        return Err(ApiError::RequestTooLarge {
            name: "the number of batches",
            limit: MAX_PAGE_RECORDS,
        });
    }
    let missing_book_ids = list_missing_book_ids(&state.pool, &device, &request.batches).await?;
    let missing_cover_hashes =
        list_missing_cover_hashes(&state.pool, &device, &request.batches).await?;

    let last_sync_at = missing_book_ids.is_empty().then(now_ms);
    retry_on_conflict(|| async {
        let mut transaction = AccountTransaction::begin(&state.pool, device.account_key).await?;
        let firmware = Some(request.device.firmware.as_str());
        device
            .update_status(transaction.connection(), firmware, last_sync_at)
            .await?;
        Ok(transaction.commit().await?)
    })
    .await?;
    Ok(Json(BatchHashesResponse {
        missing_book_ids,
        missing_cover_hashes,
    }))
}

async fn list_missing_book_ids(
    pool: &MySqlPool,
    device: &Device,
    batches: &[BatchSummary],
) -> sqlx::Result<Vec<Sha256Hash>> {
    let book_ids: Vec<_> = batches.iter().map(|batch| batch.book_id).collect();
    let mut builder = QueryBuilder::new("SELECT book_id, batch_hash FROM wireless_batches");
    builder
        .push(" WHERE account_key = ")
        .push_bind(device.account_key);
    builder
        .push(" AND pairing_id = ")
        .push_bind(device.pairing_id);
    push_in_clause(builder.push(" AND book_id"), &book_ids);
    let query = builder
        .build_query_as::<(Sha256Hash, Sha256Hash)>()
        .persistent(false);
    let stored_hashes: HashMap<_, _> = query.fetch(pool).try_collect().await?;

    Ok(batches
        .iter()
        .filter(|batch| stored_hashes.get(&batch.book_id) != Some(&batch.batch_hash))
        .map(|batch| batch.book_id)
        .collect())
}

async fn list_missing_cover_hashes(
    pool: &MySqlPool,
    device: &Device,
    batches: &[BatchSummary],
) -> sqlx::Result<Vec<Sha256Hash>> {
    let mut cover_hashes: Vec<_> = batches
        .iter()
        .filter_map(|batch| batch.cover_hash)
        .collect();
    let mut seen_hashes = filter_stored_hashes(pool, device.account_key, &cover_hashes).await?;
    // `insert` is false for a stored cover and for a duplicate.
    cover_hashes.retain(|&cover_hash| seen_hashes.insert(cover_hash));
    Ok(cover_hashes)
}
