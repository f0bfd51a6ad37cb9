//! Cover images, addressed by their SHA-256 and private to an account.

mod store;

use axum::{
    Json,
    extract::State,
    http::{StatusCode, header},
    response::IntoResponse,
};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::store::{filter_stored_hashes, release_unused_covers, store_cover};
use crate::{
    auth::Subscriber,
    error::ApiResult,
    extract::{Path, RawBody},
    identifiers::Sha256Hash,
    limits::MAX_COVER_BYTES,
    state::AppState,
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_missing_covers))
        .routes(routes!(download_cover, upload_cover))
}

/// The bytes of a JPEG file.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct Jpeg(#[expect(dead_code, reason = "only describes a body in OpenAPI")] Vec<u8>);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MissingCoversResponse {
    cover_hashes: Vec<Sha256Hash>,
}

/// Lists the covers that the account's books refer to and that no device has uploaded.
#[utoipa::path(
    get, path = "/covers/missing", tag = "covers",
    responses((status = 200, body = MissingCoversResponse)),
)]
async fn list_missing_covers(
    State(state): State<AppState>,
    Subscriber(user): Subscriber,
) -> ApiResult<Json<MissingCoversResponse>> {
    let cover_hashes = store::list_missing_hashes(&state.pool, user.account_key).await?;
    Ok(Json(MissingCoversResponse { cover_hashes }))
}

/// Returns a cover that a device of this account has uploaded.
#[utoipa::path(
    get, path = "/covers/{coverHash}", tag = "covers",
    params(("coverHash" = String, Path)),
    responses((status = 200, body = Jpeg, content_type = "image/jpeg")),
)]
async fn download_cover(
    State(state): State<AppState>,
    Subscriber(user): Subscriber,
    Path(cover_hash): Path<Sha256Hash>,
) -> ApiResult<impl IntoResponse> {
    let jpeg = store::load_cover(&state, user.account_key, cover_hash).await?;
    let headers = [
        (header::CONTENT_TYPE, "image/jpeg"),
        (header::CACHE_CONTROL, "no-store"),
        (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
    ];
    Ok((headers, jpeg))
}

/// Stores a cover under the SHA-256 of its bytes. Repeating an upload changes nothing.
#[utoipa::path(
    put, path = "/covers/{coverHash}", tag = "covers",
    params(("coverHash" = String, Path)),
    request_body(content = Jpeg, content_type = "image/jpeg"),
    responses((status = 204)),
)]
async fn upload_cover(
    State(state): State<AppState>,
    Subscriber(user): Subscriber,
    Path(cover_hash): Path<Sha256Hash>,
    RawBody(jpeg): RawBody<MAX_COVER_BYTES>,
) -> ApiResult<StatusCode> {
    store_cover(&state, user.account_key, cover_hash, jpeg).await?;
    Ok(StatusCode::NO_CONTENT)
}
