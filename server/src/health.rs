use std::time::Duration;

use axum::{extract::State, http::StatusCode};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{database::run_with_timeout, error::ApiResult, state::AppState};

const READINESS_TIMEOUT: Duration = Duration::from_secs(3);

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(check_liveness))
        .routes(routes!(check_readiness))
}

/// Reports that the process responds.
#[utoipa::path(get, path = "/health/live", tag = "health", security(()), responses((status = 204)))]
async fn check_liveness() -> StatusCode {
    StatusCode::NO_CONTENT
}

/// Reports that MySQL responds. S3 and SMTP are not checked: notes sync without them.
#[utoipa::path(get, path = "/health/ready", tag = "health", security(()), responses((status = 204)))]
async fn check_readiness(State(state): State<AppState>) -> ApiResult<StatusCode> {
    let query = sqlx::query("SELECT 1").execute(&state.pool);
    run_with_timeout(READINESS_TIMEOUT, query).await?;
    Ok(StatusCode::NO_CONTENT)
}
