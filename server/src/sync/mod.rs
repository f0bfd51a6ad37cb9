//! Cloud sync of books and notes.
//!
//! There are two orderings. Client timestamps decide which value wins a merge. A per-account
//! version, assigned under the account's lock, decides what a device still has to pull.

mod book;
mod cursor;
mod note;
mod pull;
mod push;
mod record;
mod store;
mod validation;

#[cfg(test)]
mod merge_tests;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::{
    book::{Book, BookFormat},
    cursor::Cursor,
    note::{HighlightColor, ImportSource, Note},
    validation::validate_record,
};
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(pull::pull_changes))
        .routes(routes!(push::push_changes))
}
