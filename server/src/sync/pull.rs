use axum::{Json, extract::State};
use serde::{Deserialize, Serialize};
use sqlx::MySqlConnection;
use utoipa::ToSchema;

use super::{Book, Cursor, Note, store};
use crate::{
    account::{Account, begin_snapshot},
    auth::Subscriber,
    clock::now_ms,
    error::{ApiError, ApiResult},
    extract::JsonBody,
    identifiers::LibraryGeneration,
    limits::{MAX_PAGE_RECORDS, count_page_items},
    state::AppState,
};

#[derive(Deserialize, ToSchema)]
pub struct PullRequest {
    /// The `cursor` of the previous page, or null for the whole library.
    #[schema(required, value_type = Option<String>)]
    since: Option<Cursor>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PullResponse {
    books: Vec<Book>,
    /// A note can arrive on an earlier page than its book.
    notes: Vec<Note>,
    #[schema(value_type = String)]
    cursor: Cursor,
    has_more: bool,
    library_generation: LibraryGeneration,
    server_time: i64,
}

/// Returns one page of the books and notes that changed after `since`.
#[utoipa::path(
    post, path = "/sync/pull", tag = "sync",
    request_body = PullRequest,
    responses((status = 200, body = PullResponse)),
)]
pub async fn pull_changes(
    State(state): State<AppState>,
    Subscriber(user): Subscriber,
    JsonBody(request): JsonBody<PullRequest>,
) -> ApiResult<Json<PullResponse>> {
    let account_key = user.account_key;
    let (mut snapshot, account) = begin_snapshot(&state.pool, account_key).await?;
    let generation = account.library_generation;
    let latest = Cursor {
        generation,
        position: account.version,
    };
    let after = match request.since {
        None => 0,
        Some(since) if since.is_at_or_before(latest) => since.position,
        Some(_) => return Err(ApiError::LibraryGenerationMismatch),
    };

    let (mut books, mut notes, mut through) = (Vec::new(), Vec::new(), after);
    if after < account.version {
        through = find_page_end(&mut snapshot, &account, after).await?;
        books = store::load_records_by_version(&mut snapshot, account_key, after, through).await?;
        notes = store::load_records_by_version(&mut snapshot, account_key, after, through).await?;
    }
    snapshot.commit().await?;
    Ok(Json(PullResponse {
        books,
        notes,
        cursor: Cursor {
            generation,
            position: through,
        },
        has_more: through < account.version,
        library_generation: generation,
        server_time: now_ms(),
    }))
}

/// Returns the version of the last record on the page that follows `after`.
async fn find_page_end(
    connection: &mut MySqlConnection,
    account: &Account,
    after: u64,
) -> sqlx::Result<u64> {
    let mut sizes =
        store::list_record_sizes::<Book>(connection, account.account_key, after).await?;
    sizes.extend(store::list_record_sizes::<Note>(connection, account.account_key, after).await?);
    sizes.sort();
    sizes.truncate(MAX_PAGE_RECORDS);
    sizes.truncate(count_page_items(
        sizes.iter().map(|&(_, byte_count)| byte_count),
    ));
    Ok(sizes
        .last()
        .map_or(account.version, |&(version, _)| version))
}
