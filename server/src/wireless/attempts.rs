//! The limit on failed pairing codes per client address.

use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use axum::http::{HeaderMap, HeaderName};
use sqlx::MySqlPool;

use crate::{
    clock::{duration_until, now_ms},
    error::{ApiError, ApiResult},
};

const MAX_FAILED_ATTEMPTS: i32 = 10;
const WINDOW_MS: i64 = 10 * 60 * 1000;

/// Takes the header's last entry, which the load balancer wrote; a client can forge the others.
/// An IPv6 client usually controls a whole /64 prefix, so that counts as one address.
pub fn get_client_address(
    peer: SocketAddr,
    headers: &HeaderMap,
    header_name: Option<&HeaderName>,
) -> String {
    let forwarded = header_name.and_then(|name| {
        let value = headers.get_all(name).iter().next_back()?.to_str().ok()?;
        value.rsplit(',').next()?.trim().parse::<IpAddr>().ok()
    });
    match forwarded.unwrap_or(peer.ip()).to_canonical() {
        IpAddr::V4(address) => address.to_string(),
        IpAddr::V6(address) => {
            Ipv6Addr::from_bits(address.to_bits() & (u128::MAX << 64)).to_string()
        }
    }
}

/// Counts the attempt before its code is checked, so that parallel guesses cannot pass the limit.
pub async fn reserve_attempt(pool: &MySqlPool, client_address: &str) -> ApiResult<()> {
    let now = now_ms();
    let mut transaction = pool.begin().await?;
    sqlx::query(
        "INSERT INTO pairing_attempts (client_address, attempt_count, expires_at) VALUES (?, 1, ?)
         ON DUPLICATE KEY UPDATE attempt_count = IF(expires_at > ?, attempt_count + 1, 1),
                                 expires_at = IF(expires_at > ?, expires_at, VALUES(expires_at))",
    )
    .bind(client_address)
    .bind(now + WINDOW_MS)
    .bind(now)
    .bind(now)
    .execute(&mut *transaction)
    .await?;
    let (attempt_count, expires_at): (i32, i64) = sqlx::query_as(
        "SELECT attempt_count, expires_at FROM pairing_attempts WHERE client_address = ?",
    )
    .bind(client_address)
    .fetch_one(&mut *transaction)
    .await?;
    if attempt_count > MAX_FAILED_ATTEMPTS {
        let retry_after = duration_until(expires_at);
        return Err(ApiError::RateLimited { retry_after });
    }
    Ok(transaction.commit().await?)
}

/// For an attempt whose code was valid.
pub async fn release_attempt(pool: &MySqlPool, client_address: &str) -> sqlx::Result<()> {
    let update = sqlx::query(
        "UPDATE pairing_attempts SET attempt_count = attempt_count - 1 WHERE client_address = ?",
    );
    update.bind(client_address).execute(pool).await.map(drop)
}

pub async fn delete_expired_attempts(pool: &MySqlPool) -> sqlx::Result<()> {
    let delete = sqlx::query("DELETE FROM pairing_attempts WHERE expires_at <= ?");
    delete.bind(now_ms()).execute(pool).await.map(drop)
}
