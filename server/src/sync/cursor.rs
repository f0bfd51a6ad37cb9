use serde::{Deserialize, Deserializer, Serialize, Serializer, de};

use crate::identifiers::LibraryGeneration;

/// A position in one of an account's counters. Clients see an opaque string.
#[derive(Clone, Copy)]
pub struct Cursor {
    pub generation: LibraryGeneration,
    pub position: u64,
}

impl Cursor {
    /// False for a cursor from before a library deletion, or from after a restored backup.
    pub fn is_at_or_before(self, latest: Self) -> bool {
        self.generation == latest.generation && self.position <= latest.position
    }

    fn parse(text: &str) -> Option<Self> {
        let (generation, position) = text.split_once('.')?;
        Some(Self {
            generation: generation.parse().ok()?,
            position: position.parse().ok()?,
        })
    }
}

impl Serialize for Cursor {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_str(&format_args!("{}.{}", self.generation, self.position))
    }
}

impl<'de> Deserialize<'de> for Cursor {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let text = String::deserialize(deserializer)?;
        Self::parse(&text).ok_or_else(|| de::Error::custom("invalid cursor"))
    }
}
