//! SQL for books and notes.
//!
//! Each distinct row count is another prepared statement in MySQL's memory, so only a few row
//! counts are cached.

use std::{collections::HashMap, ops::RangeInclusive};

use futures_util::TryStreamExt;
use serde::{Serializer, ser::SerializeSeq};
use sqlx::{MySql, MySqlConnection, QueryBuilder};

use super::record::Record;
use crate::{
    database::push_in_clause,
    error::{ApiError, ApiResult},
    identifiers::{AccountKey, Sha256Hash},
    limits::{MAX_PAGE_RECORDS, MAX_PUSH_BODY_BYTES},
};

const IDS_PER_SELECT: usize = 512;
const ROWS_PER_UPSERT: usize = 100;
/// A larger record gets its own statement, which keeps chunks below `max_allowed_packet`.
const MAX_CHUNKED_RECORD_BYTES: usize = 64 * 1024;

pub struct Versioned<R> {
    pub version: u64,
    pub record: R,
}

fn start_select<R: Record>(index_name: &str, account_key: AccountKey) -> QueryBuilder<MySql> {
    let (columns, table) = (R::COLUMNS.join(", "), R::TABLE);
    let mut builder = QueryBuilder::new(format!(
        "SELECT id, {columns} FROM {table} FORCE INDEX ({index_name}) WHERE account_key = "
    ));
    builder.push_bind(account_key);
    builder
}

/// Fails when the stored text exceeds what one push may carry, which bounds memory and the
/// response when short records are pushed over long ones.
pub async fn load_records_by_id<R: Record>(
    connection: &mut MySqlConnection,
    account_key: AccountKey,
    ids: &[Sha256Hash],
) -> ApiResult<HashMap<Sha256Hash, R>> {
    let mut records = HashMap::new();
    let mut byte_count = 0;
    for chunk in ids.chunks(IDS_PER_SELECT) {
        let mut padded_ids = chunk.to_vec();
        padded_ids.resize(chunk.len().next_power_of_two(), chunk[0]);
        let mut builder = start_select::<R>("PRIMARY", account_key);
        push_in_clause(builder.push(" AND id"), &padded_ids);
        let mut rows = builder.build_query_as::<R>().fetch(&mut *connection);
        while let Some(record) = rows.try_next().await? {
            byte_count += record.text_byte_count();
            if byte_count > MAX_PUSH_BODY_BYTES {
                return Err(ApiError::RequestTooLarge {
                    name: "the stored size in bytes of the pushed records",
                    limit: MAX_PUSH_BODY_BYTES,
                });
            }
            records.insert(record.id(), record);
        }
    }
    Ok(records)
}

/// Appends the records with a version in `versions` to `json` as an array, in version order. Each
/// row is serialized as it arrives, while MySQL is still reading the following ones.
pub async fn write_records_by_version<R: Record>(
    connection: &mut MySqlConnection,
    account_key: AccountKey,
    versions: &RangeInclusive<u64>,
    json: &mut Vec<u8>,
) -> ApiResult<()> {
    let mut serializer = serde_json::Serializer::new(json);
    let mut array = serializer.serialize_seq(None)?;
    if !versions.is_empty() {
        let mut builder = start_select::<R>("version_index", account_key);
        builder.push(" AND version >= ").push_bind(versions.start());
        builder.push(" AND version <= ").push_bind(versions.end());
        let mut rows = builder.push(" ORDER BY version").build().fetch(connection);
        while let Some(row) = rows.try_next().await? {
            array.serialize_element(&R::from_row(&row)?)?;
        }
    }
    Ok(array.end()?)
}

/// Returns `(version, byte_count)` of up to one page of records with `version > after_version`.
pub async fn list_record_sizes<R: Record>(
    connection: &mut MySqlConnection,
    account_key: AccountKey,
    after_version: u64,
) -> sqlx::Result<Vec<(u64, i32)>> {
    let mut builder = QueryBuilder::new(format!(
        "SELECT version, byte_count FROM {} FORCE INDEX (version_index) WHERE account_key = ",
        R::TABLE
    ));
    builder
        .push_bind(account_key)
        .push(" AND version > ")
        .push_bind(after_version);
    builder.push(format_args!(" ORDER BY version LIMIT {MAX_PAGE_RECORDS}"));
    builder.build_query_as().fetch_all(connection).await
}

pub async fn save_records<R: Record>(
    connection: &mut MySqlConnection,
    account_key: AccountKey,
    rows: &[Versioned<R>],
) -> sqlx::Result<()> {
    let (small_rows, large_rows): (Vec<_>, Vec<_>) = rows
        .iter()
        .partition(|row| row.record.text_byte_count() <= MAX_CHUNKED_RECORD_BYTES);
    for chunk in small_rows
        .chunks(ROWS_PER_UPSERT)
        .chain(large_rows.chunks(1))
    {
        let mut builder = build_upsert(account_key, chunk);
        let is_cached = matches!(chunk.len(), 1 | ROWS_PER_UPSERT);
        let query = builder.build().persistent(is_cached);
        query.execute(&mut *connection).await?;
    }
    Ok(())
}

fn build_upsert<R: Record>(account_key: AccountKey, rows: &[&Versioned<R>]) -> QueryBuilder<MySql> {
    let columns = [&["version", "byte_count"], R::COLUMNS].concat();
    let (table, column_list) = (R::TABLE, columns.join(", "));
    let mut builder = QueryBuilder::new(format!(
        "INSERT INTO {table} (account_key, id, {column_list}) "
    ));
    builder.push_values(rows, |mut values, Versioned { version, record }| {
        values.push_bind(account_key).push_bind(record.id());
        values
            .push_bind(version)
            .push_bind(record.text_byte_count() as i64);
        record.bind_columns(&mut values);
    });
    let mut assignments = builder.push(" ON DUPLICATE KEY UPDATE ").separated(", ");
    for column in columns {
        assignments.push(format_args!("{column} = VALUES({column})"));
    }
    builder
}
