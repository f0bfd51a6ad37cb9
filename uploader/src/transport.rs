//! The HTTP agent: verified TLS, no redirects and no proxy.

use std::{env, fs, time::Duration};

use rustls::CertificateError;
use ureq::Agent;
use ureq::http::Uri;
use ureq::tls::{PemItem, RootCerts, TlsConfig, parse_pem};

use crate::SyncError;
use crate::concurrency::MAX_CONCURRENT_UPLOADS;

const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
const RESPONSE_TIMEOUT: Duration = Duration::from_secs(30);

/// `api_url` must use HTTPS, unless its host is a loopback address.
pub fn create_agent(api_url: &str) -> Result<Agent, SyncError> {
    let uri: Uri = api_url
        .parse()
        .map_err(|error| SyncError::Configuration(format!("apiUrl: {error}")))?;
    let is_loopback = matches!(uri.host(), Some("localhost" | "127.0.0.1" | "[::1]"));
    if uri.scheme_str() != Some("https") && !is_loopback {
        return Err(SyncError::Configuration("apiUrl must use https".to_owned()));
    }
    let tls_config = TlsConfig::builder()
        .root_certs(load_root_certificates()?)
        .build();
    Ok(Agent::config_builder()
        .tls_config(tls_config)
        .proxy(None)
        .max_idle_connections_per_host(MAX_CONCURRENT_UPLOADS)
        .max_redirects(0)
        .http_status_as_error(false)
        .timeout_resolve(Some(CONNECT_TIMEOUT))
        .timeout_connect(Some(CONNECT_TIMEOUT))
        .timeout_recv_response(Some(RESPONSE_TIMEOUT))
        .user_agent(concat!("linekept-uploader/", env!("CARGO_PKG_VERSION")))
        .build()
        .new_agent())
}

/// The eReader has no certificate store, so the Mozilla roots are embedded. As in OpenSSL, a PEM
/// file named by `SSL_CERT_FILE` replaces them.
fn load_root_certificates() -> Result<RootCerts, SyncError> {
    let Some(path) = env::var_os("SSL_CERT_FILE") else {
        return Ok(RootCerts::WebPki);
    };
    let pem = fs::read(path)
        .map_err(|error| SyncError::Configuration(format!("SSL_CERT_FILE: {error}")))?;
    let certificates = parse_pem(&pem).filter_map(|item| match item {
        Ok(PemItem::Certificate(certificate)) => Some(certificate),
        _ => None,
    });
    Ok(certificates.into())
}

pub fn classify_transport_error(error: ureq::Error) -> SyncError {
    match get_certificate_error(&error) {
        Some(
            CertificateError::ExpiredContext { .. } | CertificateError::NotValidYetContext { .. },
        ) => SyncError::CertificateTime,
        Some(_) => SyncError::CertificateUntrusted,
        None => SyncError::Connection(error),
    }
}

/// ureq reports a failed handshake as an `io::Error` that wraps the `rustls::Error`.
fn get_certificate_error(error: &ureq::Error) -> Option<&CertificateError> {
    let ureq::Error::Io(io_error) = error else {
        return None;
    };
    match io_error.get_ref()?.downcast_ref()? {
        rustls::Error::InvalidCertificate(certificate_error) => Some(certificate_error),
        _ => None,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn plain_http_is_accepted_only_for_loopback() {
        for (api_url, is_accepted) in [
            ("https://api.invalid", true),
            ("http://localhost:8080", true),
            ("http://127.0.0.1:8080", true),
            ("http://api.invalid", false),
            ("http://localhost.invalid", false),
            ("api.invalid", false),
        ] {
            assert_eq!(create_agent(api_url).is_ok(), is_accepted, "{api_url}");
        }
    }
}
