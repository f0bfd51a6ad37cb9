//! S3 objects. Every object is referenced by a row or listed in `unreferenced_objects`, so a
//! crash at any point leaves no orphan. Keys are never reused, so a deletion cannot race an upload.

use std::time::Duration;

use aws_sdk_s3::{
    config::{Credentials, Region, RequestChecksumCalculation},
    operation::get_object::GetObjectError,
};
use axum::body::Bytes;
use futures_util::future::try_join_all;
use sqlx::{MySqlConnection, MySqlPool};

use crate::{
    config::S3Config,
    error::{ApiError, ApiResult},
    identifiers::AccountKey,
};

const DELETE_CONCURRENCY: u32 = 16;
const MIN_CHARGED_BYTES: usize = 16 * 1024;

pub struct ObjectStore {
    client: aws_sdk_s3::Client,
    bucket: String,
    timeout: Duration,
}

/// An uploaded object that is deleted after an hour unless `retain` commits.
pub struct PendingObject {
    pub key: String,
}

impl PendingObject {
    /// Call this in the transaction that stores `key`.
    pub async fn retain(&self, connection: &mut MySqlConnection) -> sqlx::Result<()> {
        cancel_object_deletion(connection, &self.key).await
    }

    /// Schedules the object for the next deletion job, when a concurrent upload made it redundant.
    pub async fn discard(&self, connection: &mut MySqlConnection) -> sqlx::Result<()> {
        release_object(connection, &self.key).await
    }
}

impl ObjectStore {
    pub fn new(config: S3Config) -> Self {
        let (key_id, secret) = (config.s3_access_key_id, config.s3_secret_access_key);
        let client_config = aws_sdk_s3::Config::builder()
            .endpoint_url(config.s3_endpoint)
            .region(Region::new(config.s3_region))
            .credentials_provider(Credentials::new(key_id, secret, None, None, "environment"))
            .force_path_style(true)
            // Not every S3-compatible store accepts the optional checksum headers.
            .request_checksum_calculation(RequestChecksumCalculation::WhenRequired)
            .build();
        Self {
            client: aws_sdk_s3::Client::from_conf(client_config),
            bucket: config.s3_bucket,
            timeout: config.s3_timeout,
        }
    }

    pub async fn upload(
        &self,
        pool: &MySqlPool,
        account_key: AccountKey,
        body: Bytes,
    ) -> ApiResult<PendingObject> {
        let key = format!("{account_key}/{:032x}", rand::random::<u128>());
        sqlx::query(
            "INSERT INTO unreferenced_objects (object_key, delete_at)
             VALUES (?, NOW(3) + INTERVAL 1 HOUR)",
        )
        .bind(&key)
        .execute(pool)
        .await?;
        let request = self.client.put_object().bucket(&self.bucket).key(&key);
        self.run_with_timeout(async { Ok(request.body(body.into()).send().await?) })
            .await?;
        Ok(PendingObject { key })
    }

    /// `None` if S3 lacks the object, as after MySQL is restored from a backup older than the bucket.
    pub async fn download(&self, key: &str) -> ApiResult<Option<Bytes>> {
        let request = self.client.get_object().bucket(&self.bucket).key(key);
        self.run_with_timeout(async {
            match request.send().await {
                Ok(response) => Ok(Some(response.body.collect().await?.into_bytes())),
                Err(error)
                    if error
                        .as_service_error()
                        .is_some_and(GetObjectError::is_no_such_key) =>
                {
                    tracing::warn!(key, "referenced object is missing");
                    Ok(None)
                }
                Err(error) => Err(error.into()),
            }
        })
        .await
    }

    /// Progress is saved per object, so a run that times out is continued by the next one.
    pub async fn delete_unreferenced_objects(&self, pool: &MySqlPool) -> ApiResult<()> {
        loop {
            let keys: Vec<String> = sqlx::query_scalar(
                "SELECT object_key FROM unreferenced_objects WHERE delete_at <= NOW(3) LIMIT ?",
            )
            .bind(DELETE_CONCURRENCY)
            .fetch_all(pool)
            .await?;
            if keys.is_empty() {
                return Ok(());
            }
            try_join_all(keys.iter().map(|key| self.delete_object(pool, key))).await?;
        }
    }

    async fn delete_object(&self, pool: &MySqlPool, key: &str) -> ApiResult<()> {
        let request = self.client.delete_object().bucket(&self.bucket).key(key);
        self.run_with_timeout(async { Ok(request.send().await?) })
            .await?;
        Ok(cancel_object_deletion(&mut *pool.acquire().await?, key).await?)
    }

    /// The SDK's own operation timeout does not cover reading a response body.
    async fn run_with_timeout<T>(
        &self,
        operation: impl Future<Output = anyhow::Result<T>>,
    ) -> ApiResult<T> {
        let result = tokio::time::timeout(self.timeout, operation).await;
        let result = result.unwrap_or_else(|elapsed| Err(elapsed.into()));
        result.map_err(|error| ApiError::unavailable("object storage", error))
    }
}

/// The size that counts against the storage limit. The minimum bounds the number of objects.
pub fn get_charged_byte_count(body: &[u8]) -> i64 {
    body.len().max(MIN_CHARGED_BYTES) as i64
}

/// Call this in the transaction that removes the last reference to `key`.
pub async fn release_object(connection: &mut MySqlConnection, key: &str) -> sqlx::Result<()> {
    let upsert = sqlx::query(
        "INSERT INTO unreferenced_objects (object_key) VALUES (?)
         ON DUPLICATE KEY UPDATE delete_at = NOW(3)",
    );
    upsert.bind(key).execute(connection).await.map(drop)
}

async fn cancel_object_deletion(connection: &mut MySqlConnection, key: &str) -> sqlx::Result<()> {
    let delete = sqlx::query("DELETE FROM unreferenced_objects WHERE object_key = ?");
    delete.bind(key).execute(connection).await.map(drop)
}
