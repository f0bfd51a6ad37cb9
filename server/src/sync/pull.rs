use axum::{extract::State, http::header, response::IntoResponse};
use serde::Deserialize;
use serde_json::json;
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

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
#[expect(dead_code, reason = "describes the JSON that `pull_changes` writes")]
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
) -> ApiResult<impl IntoResponse> {
    let account_key = user.account_key;
    let (mut snapshot, account) = begin_snapshot(&state.pool, account_key).await?;
    let generation = account.library_generation;
    let latest = Cursor {
        generation,
        position: account.version,
    };
    let after_version = match request.since {
        None => 0,
        Some(since) if since.is_at_or_before(latest) => since.position,
        Some(_) => return Err(ApiError::LibraryGenerationMismatch),
    };

    let last_version = find_page_end(&mut snapshot, &account, after_version).await?;
    let versions = after_version + 1..=last_version;

    let mut body = br#"{"books":"#.to_vec();
    store::write_records_by_version::<Book>(&mut snapshot, account_key, &versions, &mut body)
        .await?;
    body.extend(br#","notes":"#);
    store::write_records_by_version::<Note>(&mut snapshot, account_key, &versions, &mut body)
        .await?;
    snapshot.commit().await?;

    let cursor = Cursor {
        position: last_version,
        ..latest
    };
    for (name, value) in [
        ("cursor", json!(cursor)),
        ("hasMore", json!(last_version < account.version)),
        ("libraryGeneration", json!(generation)),
        ("serverTime", json!(now_ms())),
    ] {
        body.extend(format!(r#","{name}":{value}"#).as_bytes());
    }
    body.push(b'}');
    Ok(([(header::CONTENT_TYPE, "application/json")], body))
}

/// Returns the version of the last record on the page that follows `after_version`.
async fn find_page_end(
    connection: &mut MySqlConnection,
    account: &Account,
    after_version: u64,
) -> sqlx::Result<u64> {
    if after_version == account.version {
        return Ok(after_version);
    }
    let account_key = account.account_key;
    let mut sizes =
        store::list_record_sizes::<Book>(connection, account_key, after_version).await?;
    sizes.extend(store::list_record_sizes::<Note>(connection, account_key, after_version).await?);
    sizes.sort();
    sizes.truncate(MAX_PAGE_RECORDS);
    let byte_counts = sizes.iter().map(|&(_, byte_count)| byte_count);
    sizes.truncate(count_page_items(byte_counts));
    Ok(sizes
        .last()
        .map_or(account.version, |&(version, _)| version))
}
