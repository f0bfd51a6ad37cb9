use serde::{Deserialize, Serialize};
use sqlx::{MySql, query_builder::Separated};
use utoipa::ToSchema;

use super::record::{Record, RecordKind, select_winner};
use crate::{account::Usage, identifiers::Sha256Hash};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[repr(u8)]
pub enum HighlightColor {
    Yellow = 0,
    Pink = 1,
    Blue = 2,
    Green = 3,
    Gray = 4,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[repr(u8)]
pub enum ImportSource {
    Cable = 0,
    File = 1,
    Wireless = 2,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
pub struct Note {
    pub id: Sha256Hash,
    pub book_id: Sha256Hash,
    pub source_note_id: String,
    pub highlight: String,
    #[schema(required)]
    pub annotation: Option<String>,
    #[schema(required)]
    pub chapter: Option<String>,
    pub location_key: String,
    #[schema(required)]
    pub color: Option<HighlightColor>,
    pub created_at: i64,
    pub modified_at: i64,
    pub imported_at: i64,
    pub source: ImportSource,
    pub favorite: bool,
    pub favorite_changed_at: i64,
    pub deleted: bool,
    pub deleted_changed_at: i64,
}

impl Record for Note {
    const KIND: RecordKind = RecordKind::Note;
    const TABLE: &str = "notes";
    const COLUMNS: &[&str] = &[
        "book_id",
        "source_note_id",
        "highlight",
        "annotation",
        "chapter",
        "location_key",
        "color",
        "created_at",
        "modified_at",
        "imported_at",
        "source",
        "favorite",
        "favorite_changed_at",
        "deleted",
        "deleted_changed_at",
    ];
    const UNIT_USAGE: Usage = Usage {
        book_count: 0,
        note_count: 1,
        byte_count: 0,
    };

    fn id(&self) -> Sha256Hash {
        self.id
    }

    fn text_byte_count(&self) -> usize {
        self.source_note_id.len()
            + self.highlight.len()
            + self.annotation.as_ref().map_or(0, String::len)
            + self.chapter.as_ref().map_or(0, String::len)
            + self.location_key.len()
    }

    fn timestamps(&self) -> impl Iterator<Item = i64> {
        [
            self.created_at,
            self.modified_at,
            self.imported_at,
            self.favorite_changed_at,
            self.deleted_changed_at,
        ]
        .into_iter()
    }

    fn last_user_change_at(&self) -> i64 {
        self.favorite_changed_at.max(self.deleted_changed_at)
    }

    fn merge(&self, incoming: &Self) -> Self {
        let content = select_winner(self, incoming, |note| {
            (
                note.modified_at,
                note.chapter.is_some(),
                note.color.is_some(),
                note.imported_at,
            )
        });
        let favorite = select_winner(self, incoming, |note| {
            (note.favorite_changed_at, note.favorite)
        });
        let deletion = select_winner(self, incoming, |note| {
            (note.deleted_changed_at, !note.deleted)
        });
        Self {
            favorite: favorite.favorite,
            favorite_changed_at: favorite.favorite_changed_at,
            deleted: deletion.deleted,
            deleted_changed_at: deletion.deleted_changed_at,
            ..content.clone()
        }
    }

    fn bind_columns(&self, row: &mut Separated<'_, MySql, &'static str>) {
        row.push_bind(self.book_id)
            .push_bind(&self.source_note_id)
            .push_bind(&self.highlight)
            .push_bind(&self.annotation)
            .push_bind(&self.chapter)
            .push_bind(&self.location_key)
            .push_bind(self.color)
            .push_bind(self.created_at)
            .push_bind(self.modified_at)
            .push_bind(self.imported_at)
            .push_bind(self.source)
            .push_bind(self.favorite)
            .push_bind(self.favorite_changed_at)
            .push_bind(self.deleted)
            .push_bind(self.deleted_changed_at);
    }
}
