use std::collections::HashSet;

use axum::body::Bytes;
use futures_util::TryStreamExt;
use sqlx::{MySqlExecutor, MySqlPool, QueryBuilder};

use crate::{
    account::{AccountTransaction, Usage, check_usage},
    clock::now_ms,
    database::{push_in_clause, retry_on_conflict},
    error::{ApiError, ApiResult},
    identifiers::{AccountKey, Sha256Hash},
    objects::{get_charged_byte_count, release_object},
    state::AppState,
};

/// The bytes that the app and the uploader check, so that no cover that they accept is refused.
const JPEG_SIGNATURE: [u8; 2] = [0xff, 0xd8];
/// A cover can be uploaded before the book or batch that refers to it.
const UNUSED_COVER_GRACE_MS: i64 = 24 * 60 * 60 * 1000;

/// A condition on `covers`. Its parameter is the latest `uploaded_at` to consider.
macro_rules! unused_cover_condition {
    () => {
        "uploaded_at <= ?
         AND NOT EXISTS (SELECT 1 FROM books b
             WHERE b.account_key = covers.account_key AND b.cover_hash = covers.cover_hash)
         AND NOT EXISTS (SELECT 1 FROM wireless_batches w
             WHERE w.account_key = covers.account_key AND w.cover_hash = covers.cover_hash)"
    };
}

#[derive(sqlx::FromRow)]
struct CoverRow {
    cover_hash: Sha256Hash,
    object_key: String,
    byte_count: i64,
}

async fn find_object_key(
    executor: impl MySqlExecutor<'_>,
    account_key: AccountKey,
    cover_hash: Sha256Hash,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar("SELECT object_key FROM covers WHERE account_key = ? AND cover_hash = ?")
        .bind(account_key)
        .bind(cover_hash)
        .fetch_optional(executor)
        .await
}

pub async fn list_missing_hashes(
    pool: &MySqlPool,
    account_key: AccountKey,
) -> sqlx::Result<Vec<Sha256Hash>> {
    sqlx::query_scalar(
        "SELECT DISTINCT books.cover_hash FROM books LEFT JOIN covers USING (account_key, cover_hash)
         WHERE books.account_key = ? AND books.cover_hash IS NOT NULL AND covers.object_key IS NULL",
    )
    .bind(account_key)
    .fetch_all(pool)
    .await
}

/// Returns those of `cover_hashes` that the account has stored.
pub async fn filter_stored_hashes(
    pool: &MySqlPool,
    account_key: AccountKey,
    cover_hashes: &[Sha256Hash],
) -> sqlx::Result<HashSet<Sha256Hash>> {
    let mut builder = QueryBuilder::new("SELECT cover_hash FROM covers WHERE account_key = ");
    builder.push_bind(account_key).push(" AND cover_hash");
    push_in_clause(&mut builder, cover_hashes);
    let query = builder.build_query_scalar::<Sha256Hash>().persistent(false);
    query.fetch(pool).try_collect().await
}

/// If S3 lacks the object, the cover's row is deleted, so that a device uploads it again.
pub async fn load_cover(
    state: &AppState,
    account_key: AccountKey,
    cover_hash: Sha256Hash,
) -> ApiResult<Bytes> {
    let object_key = find_object_key(&state.pool, account_key, cover_hash).await?;
    let object_key = object_key.ok_or(ApiError::NotFound)?;
    if let Some(jpeg) = state.object_store.download(&object_key).await? {
        return Ok(jpeg);
    }
    retry_on_conflict(|| async {
        let mut transaction = AccountTransaction::begin(&state.pool, account_key).await?;
        let select =
            sqlx::query_as("SELECT * FROM covers WHERE account_key = ? AND object_key = ?");
        let select = select.bind(account_key).bind(&object_key);
        let covers = select.fetch_all(transaction.connection()).await?;
        release_covers(transaction, covers).await
    })
    .await?;
    Err(ApiError::NotFound)
}

pub async fn store_cover(
    state: &AppState,
    account_key: AccountKey,
    cover_hash: Sha256Hash,
    jpeg: Bytes,
) -> ApiResult<()> {
    if !jpeg.starts_with(&JPEG_SIGNATURE) {
        return Err(ApiError::InvalidRequest(
            "the body is not a JPEG file".to_owned(),
        ));
    }
    if Sha256Hash::digest(&jpeg) != cover_hash {
        return Err(ApiError::InvalidRequest(
            "coverHash is not the SHA-256 of the body".to_owned(),
        ));
    }
    let stored_key = find_object_key(&state.pool, account_key, cover_hash).await?;
    if stored_key.is_some() {
        return Ok(());
    }

    let byte_count = get_charged_byte_count(&jpeg);
    let usage = Usage::from_byte_count(byte_count);
    check_usage(&state.pool, account_key, usage, &state.storage_limits).await?;
    let object = state
        .object_store
        .upload(&state.pool, account_key, jpeg)
        .await?;
    retry_on_conflict(|| async {
        let mut transaction = AccountTransaction::begin(&state.pool, account_key).await?;
        let stored_key = find_object_key(transaction.connection(), account_key, cover_hash).await?;
        if stored_key.is_some() {
            object.discard(transaction.connection()).await?;
            return Ok(transaction.commit_without_event().await?);
        }
        transaction
            .account
            .add_usage(usage, &state.storage_limits)?;
        object.retain(transaction.connection()).await?;
        sqlx::query(
            "INSERT INTO covers (account_key, cover_hash, object_key, byte_count, uploaded_at)
             VALUES (?, ?, ?, ?, ?)",
        )
        .bind(account_key)
        .bind(cover_hash)
        .bind(&object.key)
        .bind(byte_count)
        .bind(now_ms())
        .execute(transaction.connection())
        .await?;
        Ok(transaction.commit().await?)
    })
    .await
}

/// Marks the covers that no book or wireless batch refers to for deletion from S3.
pub async fn release_unused_covers(pool: &MySqlPool) -> ApiResult<()> {
    const SELECT_ACCOUNTS: &str = concat!(
        "SELECT DISTINCT account_key FROM covers WHERE ",
        unused_cover_condition!()
    );
    let cutoff_ms = now_ms() - UNUSED_COVER_GRACE_MS;
    let select = sqlx::query_scalar(SELECT_ACCOUNTS).bind(cutoff_ms);
    for account_key in select.fetch_all(pool).await? {
        retry_on_conflict(|| release_account_covers(pool, account_key, cutoff_ms)).await?;
    }
    Ok(())
}

async fn release_account_covers(
    pool: &MySqlPool,
    account_key: AccountKey,
    cutoff_ms: i64,
) -> ApiResult<()> {
    const SELECT_COVERS: &str = concat!(
        "SELECT * FROM covers WHERE account_key = ? AND ",
        unused_cover_condition!(),
        " LIMIT 1000"
    );
    let mut transaction = AccountTransaction::begin(pool, account_key).await?;
    let select = sqlx::query_as(SELECT_COVERS)
        .bind(account_key)
        .bind(cutoff_ms);
    let covers = select.fetch_all(transaction.connection()).await?;
    release_covers(transaction, covers).await
}

async fn release_covers(
    mut transaction: AccountTransaction,
    covers: Vec<CoverRow>,
) -> ApiResult<()> {
    let account_key = transaction.account.account_key;
    for cover in covers {
        sqlx::query("DELETE FROM covers WHERE account_key = ? AND cover_hash = ?")
            .bind(account_key)
            .bind(cover.cover_hash)
            .execute(transaction.connection())
            .await?;
        release_object(transaction.connection(), &cover.object_key).await?;
        transaction.account.usage.byte_count -= cover.byte_count;
    }
    Ok(transaction.commit().await?)
}
