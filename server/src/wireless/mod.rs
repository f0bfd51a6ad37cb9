//! Wireless updates: an eReader uploads one batch of unmapped rows per book, and the app pulls
//! the batches and maps them with its cable importer.

mod attempts;
mod codes;
mod device;
mod eligibility;
mod export_file;
mod favorites;
mod hashes;
mod pairings;
mod refresh;
mod row;
mod upload;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::{
    codes::delete_expired_codes, export_file::read_favorites, favorites::save_favorites,
};
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(eligibility::check_eligibility))
        .routes(routes!(codes::create_pairing_code))
        .routes(routes!(codes::pair_device))
        .routes(routes!(pairings::list_pairings))
        .routes(routes!(pairings::delete_pairing))
        .routes(routes!(device::check_device, device::unpair_device))
        .routes(routes!(hashes::compare_batch_hashes))
        .routes(routes!(upload::upload_batch))
        .routes(routes!(upload::upload_device_cover))
        .routes(routes!(refresh::refresh_batches))
}
