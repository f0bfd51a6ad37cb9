//! Requests and request data of the wireless routes.

use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};

use super::{
    ApiResponse, Client, TestApp,
    records::{compress_gzip, hash_bytes},
};

pub fn build_device_info(model_number: u32, firmware: &str, kernel: &str) -> Value {
    let hardware_id = format!("00000000-0000-0000-0000-{model_number:012}");
    json!({ "hardwareId": hardware_id, "firmware": firmware, "kernel": kernel })
}

pub fn build_eligible_device() -> Value {
    build_device_info(390, "4.46.23836", "4.9.77")
}

pub fn build_batch(text: &str) -> Value {
    json!({
        "schemaVersion": 1,
        "bookRow": { "Title": "Title", "Attribution": null },
        "contentRows": [],
        "bookmarkRows": [{ "BookmarkID": "1", "Text": text, "ChapterProgress": 0.25 }],
        "coverHash": null,
    })
}

pub fn get_book_id(book_index: usize) -> String {
    hash_bytes(format!("book-{book_index}"))
}

pub async fn create_code(user: &Client) -> String {
    let response = user.post("/wireless/pairing-codes", Value::Null).await;
    response.expect_json()["code"].as_str().unwrap().to_owned()
}

pub async fn redeem_code(app: &TestApp, code: &str) -> ApiResponse {
    let body = json!({ "code": code, "device": build_eligible_device() });
    app.create_client("").post("/wireless/pair", body).await
}

/// Returns a client with the device token.
pub async fn pair_device(app: &TestApp, user: &Client) -> Client {
    let response = redeem_code(app, &create_code(user).await)
        .await
        .expect_json();
    app.create_client(response["deviceToken"].as_str().unwrap())
}

/// `batches[index]` belongs to the book of that index.
pub fn build_hashes_body(batches: &[Value]) -> Value {
    let build_summary = |(index, batch): (usize, &Value)| {
        json!({
            "bookId": get_book_id(index),
            "batchHash": hash_bytes(batch.to_string()),
            "coverHash": batch["coverHash"],
        })
    };
    let summaries: Vec<_> = batches.iter().enumerate().map(build_summary).collect();
    json!({ "schemaVersion": 1, "device": build_eligible_device(), "batches": summaries })
}

pub fn build_batch_request(device: &Client, book_index: usize, batch: &Value) -> RequestBuilder {
    let path = format!("/wireless/batches/{}", get_book_id(book_index));
    device
        .build_request(Method::PUT, &path)
        .header("content-encoding", "gzip")
        .body(compress_gzip(batch.to_string().as_bytes()))
}

pub async fn upload_batch(device: &Client, book_index: usize, batch: &Value) -> ApiResponse {
    ApiResponse::fetch(build_batch_request(device, book_index, batch)).await
}

pub async fn upload_device_cover(device: &Client, jpeg: &[u8]) -> ApiResponse {
    let path = format!("/wireless/covers/{}", hash_bytes(jpeg));
    device.send_bytes(Method::PUT, &path, jpeg.to_vec()).await
}

pub async fn list_pairings(user: &Client) -> Vec<Value> {
    let response = user.get("/wireless/pairings").await.expect_json();
    response["pairings"].as_array().unwrap().clone()
}

pub async fn request_refresh(user: &Client, last_batch_id: &Value) -> ApiResponse {
    let body = json!({ "lastBatchId": last_batch_id, "favoritesMigrated": false });
    user.post("/wireless/refresh", body).await
}

pub async fn fetch_refresh_page(user: &Client, last_batch_id: &Value) -> Value {
    request_refresh(user, last_batch_id).await.expect_json()
}

pub fn get_batches(page: &Value) -> Vec<Value> {
    let entries = page["batches"].as_array().unwrap();
    entries.iter().map(|entry| entry["batch"].clone()).collect()
}
