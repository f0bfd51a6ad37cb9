mod deletion;
mod store;

use axum::{Json, extract::State};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::store::{
    Account, AccountTransaction, Usage, begin_snapshot, check_usage, load_account,
    rotate_library_generations,
};
use crate::{
    auth::{Entitlement, User},
    clock::now_ms,
    error::ApiResult,
    identifiers::LibraryGeneration,
    state::AppState,
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_account))
        .routes(routes!(deletion::delete_library))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccountResponse {
    /// The token's `sub` claim.
    account_id: String,
    #[schema(required)]
    email: Option<String>,
    entitlement: Entitlement,
    library_generation: LibraryGeneration,
    server_time: i64,
}

/// Returns the signed-in account and its entitlement. Needs no subscription.
#[utoipa::path(get, path = "/account", tag = "account", responses((status = 200, body = AccountResponse)))]
async fn get_account(
    State(state): State<AppState>,
    user: User,
) -> ApiResult<Json<AccountResponse>> {
    let account = load_account(&state.pool, user.account_key).await?;
    Ok(Json(AccountResponse {
        account_id: user.account_id,
        email: user.email,
        entitlement: user.entitlement,
        library_generation: account.library_generation,
        server_time: now_ms(),
    }))
}
