//! The text that "Sync result" shows. NickelMenu does not wrap it, so each line is short.

use crate::{SyncError, SyncSummary};

pub const NOT_SYNCED: &str = "Not synced since the last restart.";
pub const RUNNING: &str = "Still syncing. Check again shortly.";
pub const INTERRUPTED: &str = "The last sync stopped early.\nTap Sync highlights to try again.";

pub fn describe_summary(summary: &SyncSummary) -> String {
    let mut lines = Vec::new();
    match summary {
        SyncSummary { book_count: 0, .. } => {
            lines.push("No highlights on this eReader yet.".to_owned());
        }
        SyncSummary {
            sent_book_count: 0, ..
        } => {
            lines.push("No new notes since the last sync.".to_owned());
        }
        SyncSummary {
            sent_book_count, ..
        } => {
            lines.push(format!(
                "Sent the notes of {}.",
                format_book_count(*sent_book_count)
            ));
            lines.push("Now tap Refresh in the app.".to_owned());
        }
    }
    if summary.oversized_book_count > 0 {
        let books = format_book_count(summary.oversized_book_count);
        lines.push(format!("{books} had too many notes to send."));
        lines.push("Import those notes by cable.".to_owned());
    }
    if summary.has_unsent_covers {
        lines.push("Some covers will follow next time.".to_owned());
    }
    lines.join("\n")
}

pub fn describe_error(error: &SyncError) -> &'static str {
    match error {
        SyncError::Configuration(_) => "Setup is incomplete.\nRun setup again on your computer.",
        SyncError::Database(_) | SyncError::Encoding(_) => {
            "Couldn't read your highlights.\nRestart the eReader and try again,\nor import by cable."
        }
        SyncError::Connection(_) => "Couldn't connect.\nCheck Wi-Fi and try again.",
        SyncError::CertificateTime => "Check the date and time in Settings.",
        SyncError::CertificateUntrusted => {
            "Couldn't connect securely.\nTry another Wi-Fi network,\nor run setup again to update."
        }
        SyncError::Unpaired => "This eReader is no longer paired.\nRun setup again to pair it.",
        SyncError::UploaderOutdated => "Run setup again to update.",
        SyncError::IneligibleDevice => {
            "This eReader's software can't sync.\nImport by cable instead."
        }
        SyncError::StorageLimitExceeded => {
            "Your Linekept cloud storage is full.\nImport by cable instead."
        }
        SyncError::RequestTooLarge
        | SyncError::ServerUnavailable { .. }
        | SyncError::UnexpectedResponse { .. } => {
            "Linekept isn't available right now.\nTry again later."
        }
        SyncError::DeadlineExceeded => {
            "The sync ran out of time.\nTap Sync highlights to send the rest."
        }
    }
}

fn format_book_count(book_count: usize) -> String {
    match book_count {
        1 => "1 book".to_owned(),
        _ => format!("{book_count} books"),
    }
}
