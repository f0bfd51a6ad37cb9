//! Favorites from an earlier wireless-only library, which move to the app once per account.

use anyhow::{bail, ensure};
use serde::{Deserialize, Serialize};
use sqlx::{MySqlConnection, MySqlPool};
use utoipa::ToSchema;

use crate::{
    identifiers::AccountKey,
    limits::MAX_WIRELESS_FAVORITES_BYTES,
    sync::{Book, Note},
};

#[derive(Serialize, Deserialize, ToSchema)]
pub struct WirelessFavorites {
    pub books: Vec<Book>,
    pub notes: Vec<Note>,
}

/// Never replaces earlier favorites: an app could acknowledge the old ones and lose the new ones.
pub async fn save_favorites(
    pool: &MySqlPool,
    account_key: AccountKey,
    favorites: &WirelessFavorites,
) -> anyhow::Result<()> {
    let payload = serde_json::to_vec(favorites)?;
    ensure!(
        payload.len() <= MAX_WIRELESS_FAVORITES_BYTES,
        "the favorites exceed the limit of {MAX_WIRELESS_FAVORITES_BYTES} bytes"
    );
    let insert = sqlx::query("INSERT INTO wireless_favorites (account_key, payload) VALUES (?, ?)");
    match insert.bind(account_key).bind(payload).execute(pool).await {
        Err(sqlx::Error::Database(error)) if error.is_unique_violation() => {
            bail!("this account's wireless favorites were already imported")
        }
        result => Ok(result.map(drop)?),
    }
}

pub async fn load_favorites(
    connection: &mut MySqlConnection,
    account_key: AccountKey,
) -> sqlx::Result<Option<WirelessFavorites>> {
    let select = sqlx::query_scalar(
        "SELECT payload FROM wireless_favorites WHERE account_key = ? AND payload IS NOT NULL",
    );
    let payload: Option<Vec<u8>> = select.bind(account_key).fetch_optional(connection).await?;
    let favorites = payload
        .map(|payload| serde_json::from_slice(&payload))
        .transpose();
    favorites.map_err(|_| sqlx::Error::Decode("wireless_favorites.payload is invalid".into()))
}

pub async fn acknowledge_favorites(pool: &MySqlPool, account_key: AccountKey) -> sqlx::Result<()> {
    let update = sqlx::query("UPDATE wireless_favorites SET payload = NULL WHERE account_key = ?");
    update.bind(account_key).execute(pool).await.map(drop)
}
