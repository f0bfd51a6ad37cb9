//! Fixed-length identifiers: `BINARY` in MySQL and lowercase hex in JSON.

use std::{fmt, str::FromStr};

use serde::{Deserialize, Deserializer, Serialize, Serializer, de};
use sha2::{Digest as _, Sha256};
use utoipa::ToSchema;

#[derive(Debug, thiserror::Error)]
#[error("expected {0} lowercase hex digits")]
pub struct ParseHexError(usize);

macro_rules! define_identifier {
    ($(#[$attribute:meta])* $name:ident, $byte_count:literal) => {
        $(#[$attribute])*
        #[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, sqlx::Type, ToSchema)]
        #[sqlx(transparent)]
        #[schema(value_type = String)]
        pub struct $name([u8; $byte_count]);

        impl FromStr for $name {
            type Err = ParseHexError;

            fn from_str(text: &str) -> Result<Self, Self::Err> {
                let mut bytes = [0; $byte_count];
                let has_uppercase = text.bytes().any(|byte| byte.is_ascii_uppercase());
                match hex::decode_to_slice(text, &mut bytes) {
                    Ok(()) if !has_uppercase => Ok(Self(bytes)),
                    _ => Err(ParseHexError(2 * $byte_count)),
                }
            }
        }

        impl fmt::Display for $name {
            fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
                let mut digits = [0; 2 * $byte_count];
                hex::encode_to_slice(self.0, &mut digits).map_err(|_| fmt::Error)?;
                formatter.write_str(str::from_utf8(&digits).map_err(|_| fmt::Error)?)
            }
        }

        impl Serialize for $name {
            fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
                serializer.collect_str(self)
            }
        }

        impl<'de> Deserialize<'de> for $name {
            fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
                String::deserialize(deserializer)?.parse().map_err(de::Error::custom)
            }
        }
    };
}

define_identifier!(
    /// A SHA-256 hash as 64 lowercase hex digits.
    Sha256Hash,
    32
);

define_identifier!(
    /// Identifies an account in MySQL, S3 and logs, whatever the length and alphabet of its `sub`.
    AccountKey,
    16
);

define_identifier!(
    /// An opaque value that changes when the cloud library is deleted or a backup is restored.
    LibraryGeneration,
    8
);

define_identifier!(
    /// Identifies a paired eReader.
    PairingId,
    16
);

impl Sha256Hash {
    pub fn digest(bytes: impl AsRef<[u8]>) -> Self {
        Self(Sha256::digest(bytes).into())
    }
}

impl AccountKey {
    pub fn from_account_id(account_id: &str) -> Self {
        let Sha256Hash(hash) = Sha256Hash::digest(account_id);
        Self(std::array::from_fn(|index| hash[index]))
    }
}

impl LibraryGeneration {
    pub fn generate() -> Self {
        Self(rand::random())
    }
}

impl PairingId {
    pub fn generate() -> Self {
        Self(rand::random())
    }
}
