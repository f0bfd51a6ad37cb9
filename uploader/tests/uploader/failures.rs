use crate::support::server::{Fault, TestServer};
use crate::support::tls::TlsIdentity;
use crate::{create_fixture, create_volume};

const INSECURE: &str =
    "Couldn't connect securely.\nTry another Wi-Fi network,\nor run setup again to update.";
const INCOMPLETE_SETUP: &str = "Setup is incomplete.\nRun setup again on your computer.";

#[test]
fn each_refusal_has_its_own_result() {
    let (server, volume) = create_fixture();
    for (status, code, expected_result) in [
        (
            401,
            "unauthenticated",
            "This eReader is no longer paired.\nRun setup again to pair it.",
        ),
        (426, "uploaderOutdated", "Run setup again to update."),
        (
            422,
            "ineligibleDevice",
            "This eReader's software can't sync.\nImport by cable instead.",
        ),
        (
            413,
            "storageLimitExceeded",
            "Your Linekept cloud storage is full.\nImport by cable instead.",
        ),
        (
            200,
            "notTheExpectedBody",
            "Linekept isn't available right now.\nTry again later.",
        ),
    ] {
        server.intercept(move |_| Some(Fault::ErrorResponse { status, code }));

        assert_eq!(volume.sync(), expected_result);
    }
}

#[test]
fn unpairing_during_a_sync_stops_the_uploads() {
    let (server, volume) = create_fixture();
    for index in 2..=20 {
        volume.add_book(&format!("book-{index}"), &["Highlight"]);
    }
    server.intercept(|request| {
        let fault = Fault::ErrorResponse {
            status: 401,
            code: "unauthenticated",
        };
        request.path.contains("/batches/").then_some(fault)
    });

    assert_eq!(
        volume.sync(),
        "This eReader is no longer paired.\nRun setup again to pair it."
    );

    let concurrent_upload_count = 4;
    assert!(server.take_requests("/batches/").len() <= concurrent_upload_count);
}

#[test]
fn redirect_is_not_followed() {
    let (server, volume) = create_fixture();
    server.intercept(|_| {
        Some(Fault::ErrorResponse {
            status: 302,
            code: "",
        })
    });

    assert_eq!(
        volume.sync(),
        "Linekept isn't available right now.\nTry again later."
    );

    assert_eq!(server.take_requests("").len(), 1);
}

#[test]
fn invalid_certificate_receives_no_request() {
    for (host_name, valid_years, expected_result) in [
        (
            "localhost",
            2020..2021,
            "Check the date and time in Settings.",
        ),
        (
            "localhost",
            2098..2099,
            "Check the date and time in Settings.",
        ),
        ("other.invalid", 2020..2099, INSECURE),
    ] {
        let server = TestServer::start_with_tls(TlsIdentity::generate(host_name, valid_years));

        assert_eq!(create_volume(&server).sync(), expected_result);

        assert!(server.take_requests("").is_empty());
    }
}

#[test]
fn embedded_roots_reject_a_private_authority() {
    let (server, volume) = create_fixture();
    let mut command = volume.create_command();

    command
        .env_remove("SSL_CERT_FILE")
        .arg("sync")
        .arg(volume.get_path())
        .output()
        .unwrap();

    assert_eq!(volume.read_status(), INSECURE);
    assert!(server.take_requests("").is_empty());
}

#[test]
fn damaged_setup_file_asks_for_setup() {
    for (path, contents) in [
        (".adds/linekept/config.json", ""),
        (
            ".adds/linekept/config.json",
            r#"{"apiUrl":"https://localhost"}"#,
        ),
        (".kobo/version", "4.46.23836"),
    ] {
        let (_server, volume) = create_fixture();
        volume.write_file(path, contents);

        assert_eq!(volume.sync(), INCOMPLETE_SETUP, "{path}: {contents}");
    }
}
