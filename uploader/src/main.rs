use std::{env, io, path::Path, process::ExitCode};

use linekept_uploader::runtime::RuntimeDirectory;
use linekept_uploader::{Timeouts, message, sync_volume};

const DEFAULT_VOLUME_DIRECTORY: &str = "/mnt/onboard";
const USAGE: &str = "usage: uploader sync [VOLUME_DIRECTORY] | uploader status";

fn main() -> ExitCode {
    let arguments: Vec<String> = env::args().skip(1).collect();
    let arguments: Vec<&str> = arguments.iter().map(String::as_str).collect();
    let runtime_directory = RuntimeDirectory::new(env::temp_dir().join("linekept"));
    let volume_directory = match arguments[..] {
        ["sync"] => DEFAULT_VOLUME_DIRECTORY,
        ["sync", volume_directory] => volume_directory,
        ["status"] => {
            // NickelMenu discards the output of a command that fails, so status always succeeds.
            println!("{}", runtime_directory.read_status());
            return ExitCode::SUCCESS;
        }
        _ => {
            eprintln!("{USAGE}");
            return ExitCode::FAILURE;
        }
    };
    run_sync(&runtime_directory, Path::new(volume_directory)).unwrap_or_else(|error| {
        eprintln!("could not use the runtime directory: {error}");
        ExitCode::FAILURE
    })
}

fn run_sync(runtime_directory: &RuntimeDirectory, volume_directory: &Path) -> io::Result<ExitCode> {
    let Some(lock) = runtime_directory.try_lock()? else {
        return Ok(ExitCode::SUCCESS);
    };
    // This result remains if the process is killed.
    runtime_directory.write_result(message::INTERRUPTED)?;
    runtime_directory.relocate_executable(volume_directory)?;

    let (result, exit_code) = match sync_volume(volume_directory, Timeouts::default()) {
        Ok(summary) => (message::describe_summary(&summary), ExitCode::SUCCESS),
        Err(error) => {
            eprintln!("{error}");
            (
                message::describe_error(&error).to_owned(),
                ExitCode::FAILURE,
            )
        }
    };
    runtime_directory.write_result(&result)?;
    drop(lock);
    Ok(exit_code)
}
