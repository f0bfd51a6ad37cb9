use std::process::{Child, Command};
use std::sync::mpsc;
use std::thread;
use std::time::Duration;

use crate::support::{server::TestServer, volume::TestVolume};
use crate::{SENT_ONE_BOOK, create_fixture};

/// A sync that waits for the response to its first request. Dropping it kills the process.
struct BlockedSync(Child);

impl BlockedSync {
    fn start(server: &TestServer, volume: &TestVolume, mut command: Command) -> Self {
        let (sender, receiver) = mpsc::channel();
        server.intercept(move |_| {
            sender.send(()).unwrap();
            loop {
                thread::park();
            }
        });
        let sync = Self(command.arg("sync").arg(volume.get_path()).spawn().unwrap());
        receiver.recv_timeout(Duration::from_secs(60)).unwrap();
        server.intercept(|_| None);
        sync
    }
}

impl Drop for BlockedSync {
    fn drop(&mut self) {
        self.0.kill().unwrap();
        self.0.wait().unwrap();
    }
}

#[test]
fn status_before_any_sync_reports_no_sync() {
    let (_server, volume) = create_fixture();

    assert_eq!(volume.read_status(), "Not synced since the last restart.");
}

#[test]
fn second_sync_exits_while_the_first_holds_the_lock() {
    let (server, volume) = create_fixture();
    let _sync = BlockedSync::start(&server, &volume, volume.create_command());

    assert_eq!(volume.sync(), "Still syncing. Check again shortly.");

    assert_eq!(server.take_requests("").len(), 1);
}

#[test]
fn killed_sync_is_reported_and_can_be_repeated() {
    let (server, volume) = create_fixture();

    drop(BlockedSync::start(
        &server,
        &volume,
        volume.create_command(),
    ));

    assert_eq!(
        volume.read_status(),
        "The last sync stopped early.\nTap Sync highlights to try again."
    );
    assert_eq!(volume.sync(), SENT_ONE_BOOK);
}

/// Always runs the host build: a process under qemu-arm cannot `exec` an ARM binary.
#[test]
#[cfg(target_os = "linux")]
fn installed_uploader_holds_no_file_on_the_volume_during_network_use() {
    use std::fs;

    let (server, volume) = create_fixture();
    let installed_path = volume.get_path().join(".adds/linekept/uploader");
    // With fs::copy, a process that another test forks could inherit the open file (ETXTBSY).
    let mut copy_command = Command::new("cp");
    copy_command
        .arg(env!("CARGO_BIN_EXE_uploader"))
        .arg(&installed_path)
        .status()
        .unwrap();
    let command = volume.create_command_from(&[installed_path.to_str().unwrap()]);

    let sync = BlockedSync::start(&server, &volume, command);

    let process_directory = format!("/proc/{}", sync.0.id());
    let executable_path = fs::read_link(format!("{process_directory}/exe")).unwrap();
    assert_eq!(
        executable_path,
        volume.get_temporary_directory().join("linekept/uploader")
    );
    for descriptor in fs::read_dir(format!("{process_directory}/fd")).unwrap() {
        let open_path = fs::read_link(descriptor.unwrap().path()).unwrap();
        assert!(!open_path.starts_with(volume.get_path()), "{open_path:?}");
    }
}
