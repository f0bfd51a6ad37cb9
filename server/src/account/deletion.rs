use axum::{Json, extract::State};
use serde::{Deserialize, Serialize};
use sqlx::MySqlPool;
use utoipa::{IntoParams, ToSchema};

use super::{AccountTransaction, Usage};
use crate::{
    auth::User,
    database::retry_on_conflict,
    error::ApiResult,
    extract::Query,
    identifiers::LibraryGeneration,
    jobs::{Job, enqueue_job},
    mail::Notice,
    state::AppState,
};

/// Each statement takes the account key.
const DELETE_STATEMENTS: [&str; 7] = [
    "INSERT INTO unreferenced_objects (object_key)
     SELECT object_key FROM wireless_batches WHERE account_key = ?",
    "INSERT INTO unreferenced_objects (object_key)
     SELECT object_key FROM covers WHERE account_key = ?",
    "DELETE FROM wireless_batches WHERE account_key = ?",
    "DELETE FROM wireless_favorites WHERE account_key = ?",
    "DELETE FROM covers WHERE account_key = ?",
    "DELETE FROM notes WHERE account_key = ?",
    "DELETE FROM books WHERE account_key = ?",
];

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct DeleteLibraryParams {
    /// The generation to delete, so that a late retry cannot delete newer uploads.
    library_generation: LibraryGeneration,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeleteLibraryResponse {
    library_generation: LibraryGeneration,
}

/// Deletes the account's books, notes, covers and wireless batches. Needs no subscription.
#[utoipa::path(
    delete, path = "/library", tag = "account",
    params(DeleteLibraryParams),
    responses((status = 200, body = DeleteLibraryResponse, description = "The new generation")),
)]
pub async fn delete_library(
    State(state): State<AppState>,
    user: User,
    Query(params): Query<DeleteLibraryParams>,
) -> ApiResult<Json<DeleteLibraryResponse>> {
    let library_generation =
        retry_on_conflict(|| delete_generation(&state.pool, &user, params.library_generation))
            .await?;
    Ok(Json(DeleteLibraryResponse { library_generation }))
}

async fn delete_generation(
    pool: &MySqlPool,
    user: &User,
    generation: LibraryGeneration,
) -> ApiResult<LibraryGeneration> {
    let mut transaction = AccountTransaction::begin(pool, user.account_key).await?;
    transaction.account.require_generation(generation)?;
    for statement in DELETE_STATEMENTS {
        let query = sqlx::query(statement).bind(user.account_key);
        query.execute(transaction.connection()).await?;
    }
    enqueue_job(transaction.connection(), &Job::DeleteUnreferencedObjects).await?;
    if let Some(address) = user.verified_email() {
        let job = Job::SendNotice {
            address: address.to_owned(),
            notice: Notice::LibraryDeleted,
        };
        enqueue_job(transaction.connection(), &job).await?;
    }

    let next_generation = LibraryGeneration::generate();
    transaction.account.library_generation = next_generation;
    transaction.account.version = 0;
    transaction.account.batch_number = 0;
    transaction.account.usage = Usage::default();
    transaction.commit().await?;
    Ok(next_generation)
}
