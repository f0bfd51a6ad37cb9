//! The uploader's configuration and the eReader's identity, both read from the volume.

use std::{fs, path::Path};

use serde::{Deserialize, Serialize};

use crate::SyncError;

const CONFIGURATION_PATH: &str = ".adds/linekept/config.json";
const VERSION_PATH: &str = ".kobo/version";

/// Written by the setup page.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Configuration {
    pub api_url: String,
    pub device_token: String,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct DeviceInfo {
    hardware_id: String,
    firmware: String,
    kernel: String,
}

pub fn read_configuration(volume_directory: &Path) -> Result<Configuration, SyncError> {
    serde_json::from_str(&read_text(volume_directory, CONFIGURATION_PATH)?)
        .map_err(|error| SyncError::Configuration(format!("{CONFIGURATION_PATH}: {error}")))
}

pub fn read_device_info(volume_directory: &Path) -> Result<DeviceInfo, SyncError> {
    let version = read_text(volume_directory, VERSION_PATH)?;
    let fields: Vec<&str> = version.split(',').map(str::trim).collect();
    let [_serial_number, kernel, firmware, _, _, hardware_id] = fields[..] else {
        return Err(SyncError::Configuration(format!(
            "{VERSION_PATH} has {} fields, expected 6",
            fields.len()
        )));
    };
    Ok(DeviceInfo {
        hardware_id: hardware_id.to_owned(),
        firmware: firmware.to_owned(),
        kernel: kernel.to_owned(),
    })
}

fn read_text(volume_directory: &Path, relative_path: &str) -> Result<String, SyncError> {
    fs::read_to_string(volume_directory.join(relative_path))
        .map_err(|error| SyncError::Configuration(format!("{relative_path}: {error}")))
}
