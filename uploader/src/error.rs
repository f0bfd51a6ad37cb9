use std::io;

#[derive(Debug, thiserror::Error)]
pub enum SyncError {
    #[error("invalid configuration: {0}")]
    Configuration(String),
    #[error("could not read KoboReader.sqlite: {0}")]
    Database(#[from] rusqlite::Error),
    #[error("could not encode a batch: {0}")]
    Encoding(#[from] io::Error),
    #[error("could not reach the server: {0}")]
    Connection(ureq::Error),
    #[error("the system time is outside the certificate's validity period")]
    CertificateTime,
    #[error("the server's certificate is not trusted")]
    CertificateUntrusted,
    #[error("the server rejected the device token")]
    Unpaired,
    #[error("the server does not accept this schemaVersion")]
    UploaderOutdated,
    #[error("the server does not accept this model, firmware or kernel")]
    IneligibleDevice,
    #[error("the account's storage limit is exceeded")]
    StorageLimitExceeded,
    #[error("the request body exceeds the server's limit")]
    RequestTooLarge,
    #[error("the server is unavailable (HTTP status {status})")]
    ServerUnavailable { status: u16 },
    #[error("unexpected response (HTTP status {status})")]
    UnexpectedResponse { status: u16 },
    #[error("the sync exceeded its total timeout")]
    DeadlineExceeded,
}
