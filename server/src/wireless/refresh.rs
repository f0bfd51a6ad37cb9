use axum::{Json, extract::State};
use futures_util::{StreamExt, TryStreamExt, stream};
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use sqlx::MySqlConnection;
use utoipa::ToSchema;

use super::{
    favorites::{self, WirelessFavorites},
    pairings::{Pairing, load_pairings},
    upload::Batch,
};
use crate::{
    account::begin_snapshot, auth::Subscriber, error::ApiResult, extract::JsonBody,
    identifiers::AccountKey, limits::count_page_items, state::AppState, sync::Cursor,
};

const MAX_PAGE_BATCHES: u32 = 100;
const DOWNLOAD_CONCURRENCY: usize = 16;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RefreshRequest {
    /// From the last response that the app committed. Null, or a value from before the library
    /// was deleted, starts at the first batch.
    #[schema(required, value_type = Option<String>)]
    last_batch_id: Option<Cursor>,
    /// True only if the last response that the app committed had `favorites`. The server then
    /// never returns them again.
    favorites_migrated: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UploadedBatch {
    uploaded_at: i64,
    #[schema(value_type = Batch)]
    batch: Box<RawValue>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RefreshResponse {
    /// In upload order, from all of the account's eReaders, unpaired ones included.
    batches: Vec<UploadedBatch>,
    #[schema(required, value_type = Option<String>)]
    last_batch_id: Option<Cursor>,
    has_more: bool,
    pairings: Vec<Pairing>,
    /// Null if the account has none or an app has acknowledged them.
    #[schema(required)]
    favorites: Option<WirelessFavorites>,
}

#[derive(sqlx::FromRow)]
struct BatchLocation {
    batch_number: u64,
    object_key: String,
    byte_count: i32,
    uploaded_at: i64,
}

/// Returns a page of batches, the paired eReaders and the favorites to migrate.
#[utoipa::path(
    post, path = "/wireless/refresh", tag = "wireless",
    request_body = RefreshRequest,
    responses((status = 200, body = RefreshResponse)),
)]
pub async fn refresh_batches(
    State(state): State<AppState>,
    Subscriber(user): Subscriber,
    JsonBody(request): JsonBody<RefreshRequest>,
) -> ApiResult<Json<RefreshResponse>> {
    if request.favorites_migrated {
        favorites::acknowledge_favorites(&state.pool, user.account_key).await?;
    }
    let (mut snapshot, account) = begin_snapshot(&state.pool, user.account_key).await?;
    let latest = Cursor {
        generation: account.library_generation,
        position: account.batch_number,
    };
    let start = request
        .last_batch_id
        .filter(|cursor| cursor.is_at_or_before(latest));
    let after_number = start.map_or(0, |cursor| cursor.position);
    let locations = list_page_locations(&mut snapshot, user.account_key, after_number).await?;
    let pairings = load_pairings(&mut *snapshot, user.account_key).await?;
    let favorites = favorites::load_favorites(&mut snapshot, user.account_key).await?;
    snapshot.commit().await?;

    let end = locations.last().map(|location| Cursor {
        position: location.batch_number,
        ..latest
    });
    let batches = stream::iter(locations)
        .map(|location| download_batch(&state, user.account_key, location))
        .buffered(DOWNLOAD_CONCURRENCY)
        .try_filter_map(futures_util::future::ok)
        .try_collect()
        .await?;
    Ok(Json(RefreshResponse {
        batches,
        last_batch_id: end.or(start),
        has_more: end.is_some_and(|end| end.position < latest.position),
        pairings,
        favorites,
    }))
}

async fn list_page_locations(
    connection: &mut MySqlConnection,
    account_key: AccountKey,
    after_number: u64,
) -> sqlx::Result<Vec<BatchLocation>> {
    let select = sqlx::query_as(
        "SELECT batch_number, object_key, byte_count, uploaded_at FROM wireless_batches
         WHERE account_key = ? AND batch_number > ? ORDER BY batch_number LIMIT ?",
    );
    let select = select
        .bind(account_key)
        .bind(after_number)
        .bind(MAX_PAGE_BATCHES);
    let mut locations: Vec<BatchLocation> = select.fetch_all(connection).await?;
    locations.truncate(count_page_items(
        locations.iter().map(|location| location.byte_count),
    ));
    Ok(locations)
}

/// A batch whose object is missing or corrupt loses its hash, so that the eReader's next sync
/// sends it again.
async fn download_batch(
    state: &AppState,
    account_key: AccountKey,
    location: BatchLocation,
) -> ApiResult<Option<UploadedBatch>> {
    let body = state.object_store.download(&location.object_key).await?;
    if let Some(batch) = body.and_then(|body| serde_json::from_slice(&body).ok()) {
        let uploaded_at = location.uploaded_at;
        return Ok(Some(UploadedBatch { uploaded_at, batch }));
    }
    tracing::warn!(key = location.object_key, "unreadable batch skipped");
    sqlx::query(
        "UPDATE wireless_batches SET batch_hash = ''
         WHERE account_key = ? AND batch_number = ? AND object_key = ?",
    )
    .bind(account_key)
    .bind(location.batch_number)
    .bind(&location.object_key)
    .execute(&state.pool)
    .await?;
    Ok(None)
}
