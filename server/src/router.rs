//! The routes, their middleware and the OpenAPI document.

use std::time::{Duration, Instant};

use axum::{
    Router,
    extract::{MatchedPath, Request, State},
    http::{HeaderValue, Method, header},
    middleware::{self, Next},
    response::{IntoResponse, Response},
};
use tower_http::{
    CompressionLevel, catch_panic::CatchPanicLayer, compression::CompressionLayer, cors::CorsLayer,
    decompression::RequestDecompressionLayer,
};
use tracing::Instrument;
use utoipa::{
    OpenApi,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};
use utoipa_axum::router::OpenApiRouter;

use crate::{
    account, covers,
    error::{ApiError, ErrorBody, ensure_error_body},
    events::{self, ClientMessage, ServerMessage},
    health,
    state::AppState,
    sync, wireless,
};

const CORS_MAX_AGE: Duration = Duration::from_secs(7200);

#[derive(OpenApi)]
#[openapi(
    info(title = "Linekept API"),
    security(("accessToken" = [])),
    components(schemas(ErrorBody, ClientMessage, ServerMessage))
)]
struct ApiDocument;

fn collect_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .merge(account::build_routes())
        .merge(covers::build_routes())
        .merge(events::build_routes())
        .merge(health::build_routes())
        .merge(sync::build_routes())
        .merge(wireless::build_routes())
}

pub fn build_router(
    state: AppState,
    allowed_origins: Vec<HeaderValue>,
    request_timeout: Duration,
) -> Router {
    let cors = CorsLayer::new()
        .allow_origin(allowed_origins)
        .allow_methods([Method::GET, Method::POST, Method::PUT, Method::DELETE])
        .allow_headers([header::AUTHORIZATION, header::CONTENT_TYPE])
        .expose_headers([header::RETRY_AFTER])
        .max_age(CORS_MAX_AGE);
    Router::from(collect_routes())
        .fallback(async || ApiError::NotFound)
        .layer(middleware::from_fn_with_state(
            request_timeout,
            enforce_timeout,
        ))
        .layer(RequestDecompressionLayer::new())
        .layer(CatchPanicLayer::new())
        .layer(middleware::map_response(ensure_error_body))
        .layer(middleware::from_fn(log_request))
        .layer(CompressionLayer::new().quality(CompressionLevel::Fastest))
        .layer(cors)
        .with_state(state)
}

/// Adds the security schemes, and `ErrorBody` as every operation's default response.
pub fn build_openapi() -> openapi::OpenApi {
    let mut document = collect_routes().into_openapi();
    document.info.license = None;
    let components = document.components.get_or_insert_default();
    for name in ["accessToken", "deviceToken"] {
        components.add_security_scheme(
            name,
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    }

    let error_content = Content::new(Some(Ref::from_schema_name("ErrorBody")));
    let error_response = ResponseBuilder::new()
        .description("An error; `code` identifies it")
        .content("application/json", error_content)
        .build();
    for item in document.paths.paths.values_mut() {
        let operations = [
            &mut item.get,
            &mut item.post,
            &mut item.put,
            &mut item.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("default".to_owned(), error_response.clone().into());
        }
    }
    document
}

async fn enforce_timeout(
    State(timeout): State<Duration>,
    request: Request,
    next: Next,
) -> Response {
    match tokio::time::timeout(timeout, next.run(request)).await {
        Ok(response) => response,
        Err(elapsed) => ApiError::unavailable("the server", elapsed).into_response(),
    }
}

/// Logs the route's template, never the URL, a header or the body.
async fn log_request(route: Option<MatchedPath>, request: Request, next: Next) -> Response {
    let span = tracing::info_span!(
        "request",
        method = %request.method(),
        route = route.as_ref().map(MatchedPath::as_str),
        account_key = tracing::field::Empty,
    );
    let start_time = Instant::now();
    let response = next.run(request).instrument(span.clone()).await;
    let duration_ms = start_time.elapsed().as_millis() as u64;
    tracing::info!(parent: &span, status = response.status().as_u16(), duration_ms, "finished");
    response
}
