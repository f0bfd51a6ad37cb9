//! The uploader's state, which lives in the temporary directory. A file that is open on the
//! eReader's volume when USB storage starts can corrupt the volume, so no state is kept there.

use std::fs::{self, File, Permissions, TryLockError};
use std::os::unix::{fs::PermissionsExt, process::CommandExt};
use std::path::{Path, PathBuf};
use std::{env, io, process::Command};

use crate::message;

const LOCK_FILE_NAME: &str = "lock";
const RESULT_FILE_NAME: &str = "result";
const EXECUTABLE_FILE_NAME: &str = "uploader";

pub struct RuntimeDirectory {
    path: PathBuf,
}

impl RuntimeDirectory {
    pub fn new(path: PathBuf) -> Self {
        Self { path }
    }

    /// Returns `None` while another sync holds the lock. Closing the file releases the lock, as do
    /// `exec` and the end of the process.
    pub fn try_lock(&self) -> io::Result<Option<File>> {
        fs::create_dir_all(&self.path)?;
        let file = File::create(self.path.join(LOCK_FILE_NAME))?;
        match file.try_lock() {
            Ok(()) => Ok(Some(file)),
            Err(TryLockError::WouldBlock) => Ok(None),
            Err(TryLockError::Error(error)) => Err(error),
        }
    }

    pub fn write_result(&self, result: &str) -> io::Result<()> {
        fs::write(self.path.join(RESULT_FILE_NAME), result)
    }

    pub fn read_status(&self) -> String {
        if matches!(self.try_lock(), Ok(None)) {
            return message::RUNNING.to_owned();
        }
        fs::read_to_string(self.path.join(RESULT_FILE_NAME))
            .unwrap_or_else(|_| message::NOT_SYNCED.to_owned())
    }

    /// If the executable is inside `volume_directory`, replaces this process with a copy in the
    /// runtime directory and does not return. The caller must hold the lock.
    pub fn relocate_executable(&self, volume_directory: &Path) -> io::Result<()> {
        let executable_path = env::current_exe()?;
        if !executable_path.starts_with(volume_directory.canonicalize()?) {
            return Ok(());
        }
        let copy_path = self.path.join(EXECUTABLE_FILE_NAME);
        fs::copy(executable_path, &copy_path)?;
        fs::set_permissions(&copy_path, Permissions::from_mode(0o700))?;
        Err(Command::new(copy_path).args(env::args_os().skip(1)).exec())
    }
}
