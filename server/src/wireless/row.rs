use std::fmt;

use serde::{
    Deserialize, Deserializer,
    de::{Error, IgnoredAny, MapAccess, Visitor},
};
use serde_json::value::RawValue;
use utoipa::{
    PartialSchema, ToSchema,
    openapi::{ObjectBuilder, RefOr, Schema, Type, schema::SchemaType},
};

/// A database row keyed by the eReader's column names. Parsing checks that its values are strings,
/// numbers or null and keeps none of them, so validating a batch allocates nothing.
pub struct EReaderRow;

impl<'de> Deserialize<'de> for EReaderRow {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        deserializer.deserialize_map(Self)
    }
}

impl<'de> Visitor<'de> for EReaderRow {
    type Value = Self;

    fn expecting(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        formatter.write_str("an object")
    }

    fn visit_map<A: MapAccess<'de>>(self, mut columns: A) -> Result<Self, A::Error> {
        while let Some((_, value)) = columns.next_entry::<IgnoredAny, &RawValue>()? {
            let is_container = value.get().starts_with(['{', '[']);
            if is_container || matches!(value.get(), "true" | "false") {
                return Err(A::Error::custom("expected a string, a number or null"));
            }
        }
        Ok(self)
    }
}

impl PartialSchema for EReaderRow {
    fn schema() -> RefOr<Schema> {
        let value_types = SchemaType::from_iter([Type::String, Type::Number, Type::Null]);
        let value = ObjectBuilder::new().schema_type(value_types);
        ObjectBuilder::new()
            .additional_properties(Some(value))
            .into()
    }
}

impl ToSchema for EReaderRow {}
