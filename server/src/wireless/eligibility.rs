//! The only module that decides which eReaders support wireless updates.

use axum::Json;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    error::{ApiError, ApiResult},
    extract::JsonBody,
};

const MAX_FIELD_BYTES: usize = 64;
const HARDWARE_ID_PREFIX: &str = "00000000-0000-0000-0000-000000000";
/// NickelMenu does not run on firmware 5 or later.
const SUPPORTED_FIRMWARE_MAJOR: u32 = 4;
/// The release that moved the menu to the bottom bar.
const MIN_FIRMWARE: [u32; 3] = [4, 23, 15505];
const MIN_KERNEL: [u32; 3] = [4, 1, 0];

/// Fields of `.kobo/version`. The serial number is never sent.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeviceInfo {
    hardware_id: String,
    pub firmware: String,
    kernel: String,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum IneligibilityReason {
    UnsupportedModel,
    FirmwareTooNew,
    FirmwareTooOld,
    KernelTooOld,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Eligibility {
    eligible: bool,
    /// Null for an unknown model.
    #[schema(required)]
    reader_model: Option<&'static str>,
    /// The first reason that applies; null if eligible.
    #[schema(required)]
    reason: Option<IneligibilityReason>,
}

/// Reports whether an eReader supports wireless updates.
#[utoipa::path(
    post, path = "/wireless/eligibility", tag = "wireless", security(()),
    request_body = DeviceInfo,
    responses((status = 200, body = Eligibility)),
)]
pub async fn check_eligibility(
    JsonBody(device): JsonBody<DeviceInfo>,
) -> ApiResult<Json<Eligibility>> {
    Ok(Json(device.evaluate_eligibility()?))
}

impl DeviceInfo {
    /// Returns the name of the model.
    pub fn require_eligibility(&self) -> ApiResult<&'static str> {
        let eligibility = self.evaluate_eligibility()?;
        let reader_model = eligibility.reader_model.filter(|_| eligibility.eligible);
        reader_model.ok_or(ApiError::IneligibleDevice)
    }

    fn evaluate_eligibility(&self) -> ApiResult<Eligibility> {
        let fields = [&self.hardware_id, &self.firmware, &self.kernel];
        if fields.iter().any(|field| field.len() > MAX_FIELD_BYTES) {
            return Err(ApiError::InvalidRequest(format!(
                "hardwareId, firmware or kernel exceeds the limit of {MAX_FIELD_BYTES} bytes"
            )));
        }
        let model_number = self.hardware_id.strip_prefix(HARDWARE_ID_PREFIX);
        let model_number = model_number.and_then(|digits| digits.parse().ok());
        let firmware = parse_version(&self.firmware);
        let reason = if !model_number.is_some_and(is_model_supported) {
            Some(IneligibilityReason::UnsupportedModel)
        } else if firmware[0] > SUPPORTED_FIRMWARE_MAJOR {
            Some(IneligibilityReason::FirmwareTooNew)
        } else if firmware < MIN_FIRMWARE {
            Some(IneligibilityReason::FirmwareTooOld)
        } else if parse_version(&self.kernel) < MIN_KERNEL {
            Some(IneligibilityReason::KernelTooOld)
        } else {
            None
        };
        Ok(Eligibility {
            eligible: reason.is_none(),
            reader_model: model_number.and_then(get_model_name),
            reason,
        })
    }
}

/// Ignores suffixes, as in `3.0.35+`. A missing or unreadable component is 0.
fn parse_version(text: &str) -> [u32; 3] {
    let mut components = text.split('.').map(|component| {
        let digits = component
            .split(|character: char| !character.is_ascii_digit())
            .next();
        digits.and_then(|digits| digits.parse().ok())
    });
    std::array::from_fn(|_| components.next().flatten().unwrap_or(0))
}

fn is_model_supported(model_number: u32) -> bool {
    matches!(model_number, 376..=380 | 382..=384 | 386..=391 | 393 | 395)
}

fn get_model_name(model_number: u32) -> Option<&'static str> {
    Some(match model_number {
        310 | 320 => "Kobo Touch",
        330 => "Kobo Glo",
        340 => "Kobo Mini",
        350 => "Kobo Aura HD",
        360 => "Kobo Aura",
        370 => "Kobo Aura H2O",
        371 => "Kobo Glo HD",
        372 => "Kobo Touch 2.0",
        373 | 381 => "Kobo Aura ONE",
        374 | 378 => "Kobo Aura H2O Edition 2",
        375 | 379 => "Kobo Aura Edition 2",
        376 => "Kobo Clara HD",
        377 | 380 => "Kobo Forma",
        382 => "Kobo Nia",
        383 => "Kobo Sage",
        384 => "Kobo Libra H2O",
        386 => "Kobo Clara 2E",
        387 => "Kobo Elipsa",
        388 => "Kobo Libra 2",
        389 => "Kobo Elipsa 2E",
        390 => "Kobo Libra Colour",
        391 | 395 => "Kobo Clara BW",
        393 => "Kobo Clara Colour",
        _ => return None,
    })
}
