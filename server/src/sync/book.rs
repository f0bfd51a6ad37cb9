use serde::{Deserialize, Serialize};
use sqlx::{MySql, query_builder::Separated};
use utoipa::ToSchema;

use super::record::{Record, RecordKind, select_winner};
use crate::{account::Usage, identifiers::Sha256Hash};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[repr(u8)]
pub enum BookFormat {
    Epub = 0,
    Kepub = 1,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
pub struct Book {
    pub id: Sha256Hash,
    pub source_book_id: String,
    pub title: String,
    pub author: String,
    pub format: BookFormat,
    pub has_fallback_title: bool,
    #[schema(required)]
    pub cover_hash: Option<Sha256Hash>,
    pub updated_at: i64,
    pub deleted: bool,
    pub deleted_changed_at: i64,
}

impl Record for Book {
    const KIND: RecordKind = RecordKind::Book;
    const TABLE: &str = "books";
    const COLUMNS: &[&str] = &[
        "source_book_id",
        "title",
        "author",
        "format",
        "has_fallback_title",
        "cover_hash",
        "updated_at",
        "deleted",
        "deleted_changed_at",
    ];
    const UNIT_USAGE: Usage = Usage {
        book_count: 1,
        note_count: 0,
        byte_count: 0,
    };

    fn id(&self) -> Sha256Hash {
        self.id
    }

    fn text_byte_count(&self) -> usize {
        self.source_book_id.len() + self.title.len() + self.author.len()
    }

    fn timestamps(&self) -> impl Iterator<Item = i64> {
        [self.updated_at, self.deleted_changed_at].into_iter()
    }

    fn last_user_change_at(&self) -> i64 {
        self.deleted_changed_at
    }

    fn merge(&self, incoming: &Self) -> Self {
        let metadata = select_winner(self, incoming, |book| {
            (!book.has_fallback_title, book.updated_at)
        });
        let cover = select_winner(self, incoming, |book| {
            (book.cover_hash.is_some(), book.updated_at)
        });
        let deletion = select_winner(self, incoming, |book| {
            (book.deleted_changed_at, !book.deleted)
        });
        Self {
            cover_hash: cover.cover_hash,
            deleted: deletion.deleted,
            deleted_changed_at: deletion.deleted_changed_at,
            ..metadata.clone()
        }
    }

    fn bind_columns(&self, row: &mut Separated<'_, MySql, &'static str>) {
        row.push_bind(&self.source_book_id)
            .push_bind(&self.title)
            .push_bind(&self.author)
            .push_bind(self.format)
            .push_bind(self.has_fallback_title)
            .push_bind(self.cover_hash)
            .push_bind(self.updated_at)
            .push_bind(self.deleted)
            .push_bind(self.deleted_changed_at);
    }
}
