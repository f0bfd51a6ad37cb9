use axum::body::Bytes;
use reqwest::{Method, RequestBuilder, header::HeaderMap};
use serde_json::{Value, json};

use super::records::hash_bytes;

#[derive(Clone)]
pub struct Client {
    pub base_url: String,
    pub token: String,
    http_client: reqwest::Client,
}

#[derive(Debug)]
pub struct ApiResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Bytes,
}

impl ApiResponse {
    pub async fn fetch(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        Self {
            status: response.status().as_u16(),
            headers: response.headers().clone(),
            body: response.bytes().await.unwrap(),
        }
    }

    #[track_caller]
    pub fn expect_json(&self) -> Value {
        self.expect_status(200);
        serde_json::from_slice(&self.body).unwrap()
    }

    #[track_caller]
    pub fn expect_status(&self, expected_status: u16) {
        assert_eq!(self.status, expected_status, "{:?}", self.body);
    }

    #[track_caller]
    pub fn expect_error(&self, expected_status: u16, expected_code: &str) {
        self.expect_status(expected_status);
        let body: Value = serde_json::from_slice(&self.body).unwrap();
        assert_eq!(body["code"], expected_code, "{body}");
        assert!(body["message"].is_string(), "{body}");
        assert_eq!(self.headers["content-type"], "application/json");
    }
}

impl Client {
    pub fn new(base_url: &str, token: &str) -> Self {
        // Plain HTTP on loopback needs neither a proxy nor the system's certificates.
        let builder = reqwest::Client::builder().no_proxy().tls_certs_only([]);
        Self {
            base_url: base_url.to_owned(),
            token: token.to_owned(),
            http_client: builder.build().unwrap(),
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http_client
            .request(method, format!("{}{path}", self.base_url));
        if self.token.is_empty() {
            request
        } else {
            request.bearer_auth(&self.token)
        }
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        ApiResponse::fetch(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        ApiResponse::fetch(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        self.send_bytes(Method::POST, path, body.to_string()).await
    }

    pub async fn send_bytes(
        &self,
        method: Method,
        path: &str,
        body: impl Into<Bytes>,
    ) -> ApiResponse {
        ApiResponse::fetch(self.build_request(method, path).body(body.into())).await
    }

    pub async fn get_generation(&self) -> String {
        let account = self.get("/account").await.expect_json();
        account["libraryGeneration"].as_str().unwrap().to_owned()
    }

    pub async fn push(&self, books: &[Value], notes: &[Value]) -> ApiResponse {
        let generation = self.get_generation().await;
        let body = json!({ "libraryGeneration": generation, "books": books, "notes": notes });
        self.post("/sync/push", body).await
    }

    pub async fn push_notes(&self, notes: &[Value]) -> Value {
        self.push(&[], notes).await.expect_json()
    }

    pub async fn pull(&self, since: &Value) -> ApiResponse {
        self.post("/sync/pull", json!({ "since": since })).await
    }

    pub async fn pull_first_page(&self) -> Value {
        self.pull(&Value::Null).await.expect_json()
    }

    /// Returns the notes of each page.
    pub async fn pull_note_pages(&self) -> Vec<Vec<Value>> {
        let mut page = self.pull_first_page().await;
        let mut note_pages = Vec::new();
        loop {
            note_pages.push(page["notes"].as_array().unwrap().clone());
            if page["hasMore"] == false {
                return note_pages;
            }
            page = self.pull(&page["cursor"]).await.expect_json();
        }
    }

    pub async fn delete_library(&self) -> Value {
        let path = format!("/library?libraryGeneration={}", self.get_generation().await);
        self.delete(&path).await.expect_json()
    }

    pub async fn upload_cover(&self, jpeg: &[u8]) -> ApiResponse {
        let path = format!("/covers/{}", hash_bytes(jpeg));
        self.send_bytes(Method::PUT, &path, jpeg.to_vec()).await
    }

    pub async fn download_cover(&self, jpeg: &[u8]) -> ApiResponse {
        self.get(&format!("/covers/{}", hash_bytes(jpeg))).await
    }
}
