//! Authentication by device token. Anyone with a cable can read that token from the eReader, so
//! no route that accepts it returns notes or account details.

use axum::{
    extract::{FromRequestParts, State},
    http::{StatusCode, request::Parts},
};
use serde::{Deserialize, de::DeserializeOwned};
use sqlx::MySqlConnection;

use super::pairings::revoke_pairing;
use crate::{
    auth::get_bearer_token,
    error::{ApiError, ApiResult},
    identifiers::{AccountKey, PairingId, Sha256Hash},
    state::AppState,
};

const SCHEMA_VERSION: u32 = 1;

/// A paired eReader. It can upload whether or not the account has a subscription.
#[derive(sqlx::FromRow)]
pub struct Device {
    pub pairing_id: PairingId,
    pub account_key: AccountKey,
}

impl Device {
    /// Leaves the column of a `None` unchanged. Fails if the pairing was revoked meanwhile.
    pub async fn update_status(
        &self,
        connection: &mut MySqlConnection,
        firmware: Option<&str>,
        last_sync_at: Option<i64>,
    ) -> ApiResult<()> {
        let update = sqlx::query(
            "UPDATE pairings
             SET firmware = COALESCE(?, firmware), last_sync_at = COALESCE(?, last_sync_at)
             WHERE id = ?",
        );
        let update = update
            .bind(firmware)
            .bind(last_sync_at)
            .bind(self.pairing_id);
        if update.execute(connection).await?.rows_affected() == 0 {
            return Err(ApiError::Unauthenticated);
        }
        Ok(())
    }
}

impl FromRequestParts<AppState> for Device {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let device: Self = sqlx::query_as(
            "SELECT id AS pairing_id, account_key FROM pairings WHERE token_hash = ?",
        )
        .bind(Sha256Hash::digest(get_bearer_token(parts)?))
        .fetch_optional(&state.pool)
        .await?
        .ok_or(ApiError::Unauthenticated)?;
        state.rate_limits.check_pairing(device.pairing_id)?;
        tracing::Span::current().record("account_key", device.account_key.to_string());
        Ok(device)
    }
}

/// Checks `schemaVersion` before the rest, whose shape can differ in another version.
pub fn parse_versioned_body<T: DeserializeOwned>(body: &[u8]) -> ApiResult<T> {
    #[derive(Deserialize)]
    #[serde(rename_all = "camelCase")]
    struct Envelope {
        schema_version: u32,
    }

    if serde_json::from_slice::<Envelope>(body)?.schema_version != SCHEMA_VERSION {
        return Err(ApiError::UploaderOutdated {
            expected: SCHEMA_VERSION,
        });
    }
    Ok(serde_json::from_slice(body)?)
}

/// Reports whether the device token is still valid.
#[utoipa::path(
    get, path = "/wireless/device", tag = "wireless", security(("deviceToken" = [])),
    responses((status = 204)),
)]
pub async fn check_device(_: Device) -> StatusCode {
    StatusCode::NO_CONTENT
}

/// Revokes the device token of the request. The eReader's batches stay.
#[utoipa::path(
    delete, path = "/wireless/device", tag = "wireless", security(("deviceToken" = [])),
    responses((status = 204)),
)]
pub async fn unpair_device(State(state): State<AppState>, device: Device) -> ApiResult<StatusCode> {
    revoke_pairing(&state.pool, device.account_key, device.pairing_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
