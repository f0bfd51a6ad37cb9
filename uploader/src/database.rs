//! Read-only access to the live `KoboReader.sqlite`. A SQLite authorizer enforces the column
//! allow-list, so no query can reach account tokens, DRM keys or the text around a highlight.

use std::{borrow::Cow, collections::BTreeMap, path::Path, time::Duration};

use rusqlite::hooks::{AuthAction, AuthContext, Authorization};
use rusqlite::{Connection, ErrorCode, OpenFlags, Result, Row, types::ValueRef};
use serde::{Serialize, Serializer};
use serde_json::{Value, json};

use crate::SyncError;

const DATABASE_PATH: &str = ".kobo/KoboReader.sqlite";
const BUSY_TIMEOUT: Duration = Duration::from_secs(10);

const BOOKMARK_COLUMNS: &[&str] = &[
    "BookmarkID",
    "VolumeID",
    "ContentID",
    "StartContainerPath",
    "StartOffset",
    "Text",
    "Annotation",
    "DateCreated",
    "DateModified",
    "ChapterProgress",
    "Hidden",
    "Type",
    "Color",
];
/// Of the `content` row that describes a book.
const BOOK_COLUMNS: &[&str] = &["ContentID", "MimeType", "Title", "Attribution", "ImageId"];
/// Of the `content` rows that list a book's files and chapters.
const CHAPTER_COLUMNS: &[&str] = &[
    "ContentID",
    "ContentType",
    "Title",
    "adobe_location",
    "ChapterIDBookmarked",
    "VolumeIndex",
];

/// Serializes as an object whose keys are the column names, without copying the row's text.
pub struct RowView<'a> {
    columns: &'a [&'static str],
    row: &'a Row<'a>,
}

impl Serialize for RowView<'_> {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        let values =
            (0..self.columns.len()).map(|index| ColumnValue::from(self.row.get_ref_unwrap(index)));
        serializer.collect_map(self.columns.iter().zip(values))
    }
}

#[derive(Serialize)]
#[serde(untagged)]
enum ColumnValue<'a> {
    Null,
    Integer(i64),
    Real(f64),
    Text(Cow<'a, str>),
}

impl<'a> From<ValueRef<'a>> for ColumnValue<'a> {
    fn from(value: ValueRef<'a>) -> Self {
        match value {
            ValueRef::Null => Self::Null,
            ValueRef::Integer(number) => Self::Integer(number),
            ValueRef::Real(number) => Self::Real(number),
            // `from_utf8` validates several times faster than `from_utf8_lossy`.
            ValueRef::Text(bytes) | ValueRef::Blob(bytes) => Self::Text(
                str::from_utf8(bytes).map_or_else(|_| String::from_utf8_lossy(bytes), Cow::from),
            ),
        }
    }
}

pub struct BookContent {
    /// Null if the `content` table has no row for the book.
    pub book_row: Value,
    pub content_rows: Vec<Value>,
}

/// One read transaction, which ends when the value is dropped.
pub struct DatabaseSnapshot {
    connection: Connection,
    bookmark_columns: Vec<&'static str>,
    book_columns: Vec<&'static str>,
    chapter_columns: Vec<&'static str>,
}

impl DatabaseSnapshot {
    pub fn open(volume_directory: &Path) -> Result<Self> {
        // Never set `immutable`: it silently omits the rows that are still in the write-ahead log.
        let mut connection = Connection::open_with_flags(
            volume_directory.join(DATABASE_PATH),
            OpenFlags::SQLITE_OPEN_READ_ONLY | OpenFlags::SQLITE_OPEN_NO_MUTEX,
        )?;
        connection.busy_timeout(BUSY_TIMEOUT)?;
        connection.authorizer(Some(authorize_action))?;
        connection.execute_batch("BEGIN")?;
        Ok(Self {
            bookmark_columns: list_present_columns(&connection, "Bookmark", BOOKMARK_COLUMNS)?,
            book_columns: list_present_columns(&connection, "content", BOOK_COLUMNS)?,
            chapter_columns: list_present_columns(&connection, "content", CHAPTER_COLUMNS)?,
            connection,
        })
    }

    /// Groups the `rowid` of every bookmark by `VolumeID`. It uses no index, as one may be corrupt.
    pub fn list_bookmark_row_ids(&self) -> Result<BTreeMap<String, Vec<i64>>> {
        let mut statement = self
            .connection
            .prepare("SELECT rowid, VolumeID FROM Bookmark NOT INDEXED")?;
        let mut rows = statement.query([])?;
        let mut row_ids_by_volume_id = BTreeMap::<String, Vec<i64>>::new();
        while let Some(row) = rows.next()? {
            if let ColumnValue::Text(volume_id) = row.get_ref(1)?.into() {
                row_ids_by_volume_id
                    .entry(volume_id.into_owned())
                    .or_default()
                    .push(row.get(0)?);
            }
        }
        Ok(row_ids_by_volume_id)
    }

    /// Holds one row at a time, so memory use does not depend on the size of a book.
    pub fn for_each_bookmark_row(
        &self,
        row_ids: &[i64],
        mut visit_row: impl FnMut(RowView<'_>) -> Result<(), SyncError>,
    ) -> Result<(), SyncError> {
        let columns = &self.bookmark_columns;
        let query = format!("SELECT {} FROM Bookmark WHERE rowid = ?", columns.join(","));
        let mut statement = self.connection.prepare_cached(&query)?;
        for row_id in row_ids {
            statement.query_row([row_id], |row| Ok(visit_row(RowView { columns, row })))??;
        }
        Ok(())
    }

    /// Returns no rows, and no error, if the `content` table is corrupt or missing.
    pub fn read_book_content(&self, volume_id: &str) -> Result<BookContent> {
        Ok(BookContent {
            book_row: self
                .read_content_rows(&self.book_columns, "ContentID", volume_id)?
                .pop()
                .unwrap_or_default(),
            content_rows: self.read_content_rows(&self.chapter_columns, "BookID", volume_id)?,
        })
    }

    fn read_content_rows(
        &self,
        columns: &[&'static str],
        key_column: &str,
        volume_id: &str,
    ) -> Result<Vec<Value>> {
        if columns.is_empty() {
            return Ok(Vec::new());
        }
        // A corrupt index leaves the table itself readable, by a slower full scan.
        for index_clause in ["", "NOT INDEXED"] {
            let query = format!(
                "SELECT {} FROM content {index_clause} WHERE {key_column} = ? ORDER BY rowid",
                columns.join(",")
            );
            let mut statement = self.connection.prepare_cached(&query)?;
            let rows: Result<Vec<Value>> = statement
                .query_map([volume_id], |row| Ok(json!(RowView { columns, row })))?
                .collect();
            if !rows.as_ref().is_err_and(is_corruption) {
                return rows;
            }
        }
        Ok(Vec::new())
    }
}

fn is_corruption(error: &rusqlite::Error) -> bool {
    error.sqlite_error_code() == Some(ErrorCode::DatabaseCorrupt)
}

fn is_allowed_column(table_name: &str, column_name: &str) -> bool {
    match (table_name, column_name) {
        ("Bookmark" | "content", "ROWID") | ("content", "BookID") => true,
        ("Bookmark", _) => BOOKMARK_COLUMNS.contains(&column_name),
        ("content", _) => {
            BOOK_COLUMNS.contains(&column_name) || CHAPTER_COLUMNS.contains(&column_name)
        }
        _ => false,
    }
}

fn authorize_action(context: AuthContext<'_>) -> Authorization {
    match context.action {
        AuthAction::Read {
            table_name,
            column_name,
        } if is_allowed_column(table_name, column_name) => Authorization::Allow,
        AuthAction::Pragma {
            pragma_name: "table_info",
            ..
        }
        | AuthAction::Select
        | AuthAction::Transaction { .. } => Authorization::Allow,
        _ => Authorization::Deny,
    }
}

/// Older firmware lacks some allow-listed columns, such as `Type` and `Color`. The result is
/// sorted, so that a batch's hash does not depend on the order of the allow-list.
fn list_present_columns(
    connection: &Connection,
    table_name: &str,
    allowed_columns: &[&'static str],
) -> Result<Vec<&'static str>> {
    let present_columns: Vec<String> = connection
        .prepare(&format!("PRAGMA table_info({table_name})"))?
        .query_map([], |row| row.get("name"))?
        .collect::<Result<_>>()?;
    let mut columns = allowed_columns.to_vec();
    columns.retain(|column| present_columns.iter().any(|present| present == column));
    columns.sort_unstable();
    Ok(columns)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn authorizer_denies_statements_outside_the_allow_list() {
        let mut connection = Connection::open_in_memory().unwrap();
        connection
            .execute_batch(
                "CREATE TABLE Bookmark (Text, ContextString); CREATE TABLE user (AuthToken);",
            )
            .unwrap();
        connection.authorizer(Some(authorize_action)).unwrap();

        for query in [
            "SELECT ContextString FROM Bookmark",
            "SELECT * FROM Bookmark",
            "SELECT AuthToken FROM user",
            "DELETE FROM Bookmark",
            "PRAGMA wal_checkpoint",
        ] {
            let error_code = connection.prepare(query).unwrap_err().sqlite_error_code();
            assert_eq!(
                error_code,
                Some(ErrorCode::AuthorizationForStatementDenied),
                "{query}"
            );
        }
    }
}
