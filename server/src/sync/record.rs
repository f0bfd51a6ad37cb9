use serde::{Serialize, de::DeserializeOwned};
use sqlx::{FromRow, MySql, mysql::MySqlRow, query_builder::Separated};
use utoipa::ToSchema;

use crate::{account::Usage, identifiers::Sha256Hash};

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum RecordKind {
    Book,
    Note,
}

/// What push, pull and storage need from a book or a note.
pub trait Record:
    Clone
    + PartialEq
    + Serialize
    + DeserializeOwned
    + for<'r> FromRow<'r, MySqlRow>
    + Send
    + Sync
    + Unpin
{
    const KIND: RecordKind;
    const TABLE: &str;
    /// The columns after `id`, in the order of `bind_columns`.
    const COLUMNS: &[&str];
    /// The usage of one record without its text.
    const UNIT_USAGE: Usage;

    fn id(&self) -> Sha256Hash;

    fn text_byte_count(&self) -> usize;

    fn timestamps(&self) -> impl Iterator<Item = i64>;

    /// The latest timestamp that came from a phone's clock instead of an eReader's.
    fn last_user_change_at(&self) -> i64;

    /// Merges each group of fields independently. On a full tie, `self` stays.
    fn merge(&self, incoming: &Self) -> Self;

    fn bind_columns(&self, row: &mut Separated<'_, MySql, &'static str>);
}

/// Returns `incoming` only if its key is strictly greater.
pub fn select_winner<'a, R, K: Ord>(stored: &'a R, incoming: &'a R, get_key: fn(&R) -> K) -> &'a R {
    if get_key(incoming) > get_key(stored) {
        incoming
    } else {
        stored
    }
}
