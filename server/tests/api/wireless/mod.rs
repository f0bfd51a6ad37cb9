mod batches;
mod eligibility;
mod favorites;
mod pairing;
mod refresh;

use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{
    ApiResponse, Client, TestApp,
    records::{compress_gzip, hash_bytes},
};

fn build_device_info(model_number: u32, firmware: &str, kernel: &str) -> Value {
    let hardware_id = format!("00000000-0000-0000-0000-{model_number:012}");
    json!({ "hardwareId": hardware_id, "firmware": firmware, "kernel": kernel })
}

fn build_eligible_device() -> Value {
    build_device_info(390, "4.46.23836", "4.9.77")
}

fn build_batch(text: &str) -> Value {
    json!({
        "schemaVersion": 1,
        "bookRow": { "Title": "Title", "Attribution": null },
        "contentRows": [],
        "bookmarkRows": [{ "BookmarkID": "1", "Text": text, "ChapterProgress": 0.25 }],
        "coverHash": null,
    })
}

fn get_book_id(book_index: usize) -> String {
    hash_bytes(format!("book-{book_index}"))
}

async fn create_code(user: &Client) -> String {
    let response = user.post("/wireless/pairing-codes", Value::Null).await;
    response.expect_json()["code"].as_str().unwrap().to_owned()
}

async fn redeem_code(app: &TestApp, code: &str) -> ApiResponse {
    let body = json!({ "code": code, "device": build_eligible_device() });
    app.create_client("").post("/wireless/pair", body).await
}

/// Returns a client with the device token.
async fn pair_device(app: &TestApp, user: &Client) -> Client {
    let response = redeem_code(app, &create_code(user).await)
        .await
        .expect_json();
    app.create_client(response["deviceToken"].as_str().unwrap())
}

async fn upload_batch(device: &Client, book_index: usize, batch: &Value) -> ApiResponse {
    let path = format!("/wireless/batches/{}", get_book_id(book_index));
    let request = device
        .build_request(Method::PUT, &path)
        .header("content-encoding", "gzip");
    ApiResponse::fetch(request.body(compress_gzip(batch.to_string().as_bytes()))).await
}

async fn list_pairings(user: &Client) -> Vec<Value> {
    let response = user.get("/wireless/pairings").await.expect_json();
    response["pairings"].as_array().unwrap().clone()
}

async fn refresh_after(user: &Client, last_batch_id: &Value) -> Value {
    let body = json!({ "lastBatchId": last_batch_id, "favoritesMigrated": false });
    user.post("/wireless/refresh", body).await.expect_json()
}

fn get_batches(page: &Value) -> Vec<Value> {
    let entries = page["batches"].as_array().unwrap();
    entries.iter().map(|entry| entry["batch"].clone()).collect()
}
