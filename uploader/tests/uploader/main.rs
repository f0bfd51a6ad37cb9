mod batches;
mod covers;
mod database;
mod failures;
mod privacy;
mod process;
mod retries;
#[path = "../support/mod.rs"]
mod support;

use support::{server::TestServer, volume::TestVolume};

const SENT_ONE_BOOK: &str = "Sent the notes of 1 book.\nNow tap Refresh in the app.";

/// A TLS server and a volume whose book `book-1` has one highlight.
fn create_fixture() -> (TestServer, TestVolume) {
    let server = TestServer::start();
    let volume = create_volume(&server);
    (server, volume)
}

fn create_volume(server: &TestServer) -> TestVolume {
    let volume = TestVolume::create(server);
    volume.add_book("book-1", &["First highlight"]);
    volume
}

/// Expects exactly one batch upload since the last call.
fn take_batch(server: &TestServer) -> serde_json::Value {
    let requests = server.take_requests("/batches/");
    assert_eq!(requests.len(), 1);
    requests[0].parse_json()
}
