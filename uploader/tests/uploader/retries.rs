//! These call the library, because the binary's timeouts last minutes.

use std::sync::atomic::{AtomicUsize, Ordering};
use std::thread;
use std::time::Duration;

use linekept_uploader::{SyncError, Timeouts, message, sync_volume};

use crate::create_volume;
use crate::support::server::{Fault, TestServer};

const TIMEOUTS: Timeouts = Timeouts {
    retry_delay: Duration::ZERO,
    retry: Duration::from_secs(60),
    total: Duration::from_secs(300),
};
const NO_RETRY: Timeouts = Timeouts {
    retry: Duration::ZERO,
    ..TIMEOUTS
};

#[test]
fn temporary_failures_are_retried() {
    let server = TestServer::start_without_tls();
    let volume = create_volume(&server);
    let request_count = AtomicUsize::new(0);
    server.intercept(
        move |_| match request_count.fetch_add(1, Ordering::SeqCst) {
            0 | 4 => Some(Fault::LostResponse),
            1 => Some(Fault::ErrorResponse {
                status: 429,
                code: "rateLimited",
            }),
            3 => Some(Fault::ErrorResponse {
                status: 503,
                code: "unavailable",
            }),
            _ => None,
        },
    );

    let summary = sync_volume(&volume.get_path(), TIMEOUTS).unwrap();

    assert_eq!(summary.sent_book_count, 1);
    assert_eq!(server.take_requests("/batches/").len(), 3);
}

#[test]
fn persistent_connection_failure_reports_wifi() {
    let server = TestServer::start_without_tls();
    let volume = create_volume(&server);
    server.intercept(|_| Some(Fault::LostResponse));

    let error = sync_volume(&volume.get_path(), NO_RETRY).unwrap_err();

    assert_eq!(
        message::describe_error(&error),
        "Couldn't connect.\nCheck Wi-Fi and try again."
    );
}

#[test]
fn sync_after_a_failure_sends_only_the_remaining_books() {
    let server = TestServer::start_without_tls();
    let volume = create_volume(&server);
    volume.add_book("book-2", &["Second highlight"]);
    server.intercept(|request| {
        let fault = Fault::ErrorResponse {
            status: 503,
            code: "unavailable",
        };
        (request.parse_json()["bookRow"]["ContentID"] == "book-2").then_some(fault)
    });
    sync_volume(&volume.get_path(), NO_RETRY).unwrap_err();
    server.intercept(|_| None);

    let summary = sync_volume(&volume.get_path(), NO_RETRY).unwrap();

    assert_eq!((summary.book_count, summary.sent_book_count), (2, 1));
}

#[test]
fn total_timeout_ends_a_request_without_a_response() {
    let server = TestServer::start_without_tls();
    let volume = create_volume(&server);
    server.intercept(|_| {
        loop {
            thread::park();
        }
    });
    let timeouts = Timeouts {
        total: Duration::from_millis(200),
        ..TIMEOUTS
    };

    let result = sync_volume(&volume.get_path(), timeouts);

    assert!(
        matches!(result, Err(SyncError::DeadlineExceeded)),
        "{result:?}"
    );
}
