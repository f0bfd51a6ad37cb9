//! Finds a book's cover in the eReader's image cache.

use std::fs::File;
use std::io::Read;
use std::path::{Path, PathBuf};

use crate::compute_sha256_hex;

/// In order of preference. Cable import uses the same order, so both give the same `coverHash`.
const COVER_KINDS: [&str; 3] = ["N3_LIBRARY_FULL", "N3_LIBRARY_GRID", "N3_FULL"];
const MAX_COVER_BYTE_COUNT: u64 = 8 << 20;
const JPEG_SIGNATURE: [u8; 2] = [0xff, 0xd8];

/// Holds no image data, so memory use does not depend on the number of covers.
pub struct Cover {
    pub hash: String,
    path: PathBuf,
}

impl Cover {
    pub fn find(volume_directory: &Path, image_id: &str) -> Option<Self> {
        if image_id.contains('/') {
            return None;
        }
        let image_directory = volume_directory.join(get_image_directory(image_id));
        COVER_KINDS.iter().find_map(|kind| {
            let path = image_directory.join(format!("{image_id} - {kind}.parsed"));
            let hash = compute_sha256_hex(&read_jpeg(&path)?);
            Some(Self { hash, path })
        })
    }

    /// Returns `None` if the file was removed or changed after `find`.
    pub fn read_bytes(&self) -> Option<Vec<u8>> {
        read_jpeg(&self.path).filter(|bytes| compute_sha256_hex(bytes) == self.hash)
    }
}

fn read_jpeg(path: &Path) -> Option<Vec<u8>> {
    let mut file = File::open(path).ok()?;
    if file.metadata().ok()?.len() > MAX_COVER_BYTE_COUNT {
        return None;
    }
    let mut bytes = Vec::new();
    file.read_to_end(&mut bytes).ok()?;
    bytes.starts_with(&JPEG_SIGNATURE).then_some(bytes)
}

/// The firmware names two directory levels after the two low bytes of Qt 4's string hash.
fn get_image_directory(image_id: &str) -> String {
    let hash = image_id.bytes().fold(0_u32, |hash, byte| {
        let hash = (hash << 4).wrapping_add(byte.into());
        (hash ^ ((hash & 0xf000_0000) >> 23)) & 0x0fff_ffff
    });
    let [low_byte, second_byte, ..] = hash.to_le_bytes();
    format!(".kobo-images/{low_byte}/{second_byte}")
}
