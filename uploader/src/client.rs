//! The server's device routes. Each is idempotent, so a failed request can be sent again.

use std::collections::HashSet;
use std::thread;
use std::time::{Duration, Instant};

use serde::Deserialize;
use serde_json::json;
use ureq::Agent;
use ureq::http::{Request, header, request::Builder};

use crate::batch::{BatchSummary, CompressedBatch};
use crate::transport::{classify_transport_error, create_agent};
use crate::volume::{Configuration, DeviceInfo};
use crate::{SCHEMA_VERSION, SyncError};

const MAX_RESPONSE_BYTE_COUNT: u64 = 1 << 20;

#[derive(Clone, Copy)]
pub struct Timeouts {
    /// The delay between two attempts of a request.
    pub retry_delay: Duration,
    /// How long a request is retried after its first failure. Wi-Fi may still be connecting.
    pub retry: Duration,
    /// The limit for all requests together.
    pub total: Duration,
}

impl Default for Timeouts {
    fn default() -> Self {
        Self {
            retry_delay: Duration::from_secs(2),
            retry: Duration::from_secs(60),
            total: Duration::from_secs(300),
        }
    }
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct MissingItems {
    pub missing_book_ids: HashSet<String>,
    pub missing_cover_hashes: HashSet<String>,
}

#[derive(Deserialize)]
struct ErrorBody {
    code: String,
}

pub struct ApiClient {
    agent: Agent,
    configuration: Configuration,
    timeouts: Timeouts,
    deadline: Instant,
}

impl ApiClient {
    pub fn new(configuration: Configuration, timeouts: Timeouts) -> Result<Self, SyncError> {
        Ok(Self {
            agent: create_agent(&configuration.api_url)?,
            configuration,
            timeouts,
            deadline: Instant::now() + timeouts.total,
        })
    }

    pub fn compare_hashes(
        &self,
        device: &DeviceInfo,
        batches: &[BatchSummary],
    ) -> Result<MissingItems, SyncError> {
        let hashes: Vec<_> = batches
            .iter()
            .map(|batch| {
                let cover_hash = batch.cover.as_ref().map(|cover| &cover.hash);
                json!({ "bookId": batch.book_id, "batchHash": batch.hash, "coverHash": cover_hash })
            })
            .collect();
        let body = json!({ "schemaVersion": SCHEMA_VERSION, "device": device, "batches": hashes });
        let request = Request::post(self.build_url("batch-hashes"))
            .header(header::CONTENT_TYPE, "application/json");
        let response_body = self.send_with_retry(request, body.to_string().as_bytes())?;
        serde_json::from_slice(&response_body)
            .map_err(|_| SyncError::UnexpectedResponse { status: 200 })
    }

    pub fn upload_batch(&self, batch: &CompressedBatch) -> Result<(), SyncError> {
        let request = Request::put(self.build_url(&format!("batches/{}", batch.book_id)))
            .header(header::CONTENT_TYPE, "application/json")
            .header(header::CONTENT_ENCODING, "gzip");
        self.send_with_retry(request, &batch.gzip_body)?;
        Ok(())
    }

    pub fn upload_cover(&self, cover_hash: &str, jpeg: &[u8]) -> Result<(), SyncError> {
        let request = Request::put(self.build_url(&format!("covers/{cover_hash}")))
            .header(header::CONTENT_TYPE, "image/jpeg");
        self.send_with_retry(request, jpeg)?;
        Ok(())
    }

    fn build_url(&self, route: &str) -> String {
        format!(
            "{}/wireless/{route}",
            self.configuration.api_url.trim_end_matches('/')
        )
    }

    /// Returns the body of the successful response.
    fn send_with_retry(&self, request: Builder, body: &[u8]) -> Result<Vec<u8>, SyncError> {
        let request = request
            .header(
                header::AUTHORIZATION,
                format!("Bearer {}", self.configuration.device_token),
            )
            .body(body)
            .map_err(|error| SyncError::Configuration(error.to_string()))?;
        let mut first_failure_time = None;
        while let Some(timeout) = self.deadline.checked_duration_since(Instant::now()) {
            match self.send_request(request.clone(), timeout) {
                Err(error @ (SyncError::Connection(_) | SyncError::ServerUnavailable { .. })) => {
                    let retry_start_time = first_failure_time.get_or_insert_with(Instant::now);
                    if retry_start_time.elapsed() >= self.timeouts.retry {
                        return Err(error);
                    }
                    thread::sleep(self.timeouts.retry_delay);
                }
                result => return result,
            }
        }
        Err(SyncError::DeadlineExceeded)
    }

    fn send_request(
        &self,
        request: Request<&[u8]>,
        timeout: Duration,
    ) -> Result<Vec<u8>, SyncError> {
        let request = self
            .agent
            .configure_request(request)
            .timeout_global(Some(timeout))
            .build();
        let mut response = self.agent.run(request).map_err(classify_transport_error)?;
        let body = response
            .body_mut()
            .with_config()
            .limit(MAX_RESPONSE_BYTE_COUNT)
            .read_to_vec()
            .map_err(classify_transport_error)?;
        if response.status().is_success() {
            return Ok(body);
        }
        Err(classify_error_response(response.status().as_u16(), &body))
    }
}

fn classify_error_response(status: u16, body: &[u8]) -> SyncError {
    // A load balancer's error page has no code.
    let code = serde_json::from_slice(body)
        .map(|body: ErrorBody| body.code)
        .unwrap_or_default();
    match (status, code.as_str()) {
        (_, "unauthenticated") => SyncError::Unpaired,
        (_, "uploaderOutdated") => SyncError::UploaderOutdated,
        (_, "ineligibleDevice") => SyncError::IneligibleDevice,
        (_, "storageLimitExceeded") => SyncError::StorageLimitExceeded,
        (413, _) => SyncError::RequestTooLarge,
        (408 | 429 | 500.., _) => SyncError::ServerUnavailable { status },
        _ => SyncError::UnexpectedResponse { status },
    }
}
