//! A loopback stand-in for the server's device routes. It records requests and injects faults.
//! e2e/app/wirelessEndToEnd.spec.ts runs the uploader against the real server.

use std::collections::HashMap;
use std::io::{self, BufRead, BufReader, Read, Write};
use std::net::TcpListener;
use std::sync::{Arc, Mutex};
use std::thread;

use flate2::read::GzDecoder;
use rustls::{ServerConfig, ServerConnection, StreamOwned};
use serde_json::{Value, json};

use super::{compute_sha256_hex, tls::TlsIdentity};

#[derive(Clone)]
pub struct Request {
    pub path: String,
    /// The request line and the headers.
    pub head: String,
    /// Decompressed.
    pub body: Vec<u8>,
}

impl Request {
    pub fn parse_json(&self) -> Value {
        serde_json::from_slice(&self.body).unwrap()
    }
}

pub enum Fault {
    ErrorResponse {
        status: u16,
        code: &'static str,
    },
    /// Handles the request, then closes the connection without a response.
    LostResponse,
}

type Interceptor = Arc<dyn Fn(&Request) -> Option<Fault> + Send + Sync>;

#[derive(Default)]
struct State {
    requests: Vec<Request>,
    /// By request path.
    upload_hashes: HashMap<String, String>,
    interceptor: Option<Interceptor>,
}

pub struct TestServer {
    pub url: String,
    pub root_certificate_pem: String,
    state: Arc<Mutex<State>>,
}

impl TestServer {
    pub fn start() -> Self {
        Self::start_with_tls(TlsIdentity::generate("localhost", 2020..2099))
    }

    pub fn start_with_tls(identity: TlsIdentity) -> Self {
        Self {
            root_certificate_pem: identity.root_certificate_pem,
            ..Self::listen(Some(identity.server_config))
        }
    }

    pub fn start_without_tls() -> Self {
        Self::listen(None)
    }

    fn listen(tls_config: Option<Arc<ServerConfig>>) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let scheme = if tls_config.is_some() {
            "https"
        } else {
            "http"
        };
        let url = format!(
            "{scheme}://localhost:{}",
            listener.local_addr().unwrap().port()
        );
        let state = Arc::<Mutex<State>>::default();
        let thread_state = state.clone();
        thread::spawn(move || {
            for stream in listener.incoming().flatten() {
                stream.set_nodelay(true).unwrap();
                let (state, tls_config) = (thread_state.clone(), tls_config.clone());
                thread::spawn(move || match tls_config {
                    Some(config) => serve_connection(
                        StreamOwned::new(ServerConnection::new(config).unwrap(), stream),
                        &state,
                    ),
                    None => serve_connection(stream, &state),
                });
            }
        });
        Self {
            url,
            root_certificate_pem: String::new(),
            state,
        }
    }

    pub fn intercept(
        &self,
        interceptor: impl Fn(&Request) -> Option<Fault> + Send + Sync + 'static,
    ) {
        self.state.lock().unwrap().interceptor = Some(Arc::new(interceptor));
    }

    /// Makes every batch and cover missing again.
    pub fn clear_uploads(&self) {
        self.state.lock().unwrap().upload_hashes.clear();
    }

    /// Returns the requests since the last call whose path contains `path_part`, and clears the log.
    pub fn take_requests(&self, path_part: &str) -> Vec<Request> {
        let mut requests = std::mem::take(&mut self.state.lock().unwrap().requests);
        requests.retain(|request| request.path.contains(path_part));
        requests
    }
}

fn serve_connection(stream: impl Read + Write, state: &Mutex<State>) -> io::Result<()> {
    let mut reader = BufReader::new(stream);
    loop {
        let request = read_request(&mut reader)?;
        state.lock().unwrap().requests.push(request.clone());
        let interceptor = state.lock().unwrap().interceptor.clone();
        let (status, body) = match interceptor.and_then(|interceptor| interceptor(&request)) {
            Some(Fault::ErrorResponse { status, code }) => {
                (status, json!({ "code": code }).to_string())
            }
            Some(Fault::LostResponse) => {
                handle_request(&request, &mut state.lock().unwrap());
                return Ok(());
            }
            None => handle_request(&request, &mut state.lock().unwrap()),
        };
        let response = format!(
            "HTTP/1.1 {status} Test\r\nLocation: /redirected\r\nContent-Length: {}\r\n\r\n{body}",
            body.len()
        );
        reader.get_mut().write_all(response.as_bytes())?;
        reader.get_mut().flush()?;
    }
}

fn read_request(reader: &mut impl BufRead) -> io::Result<Request> {
    let mut head = String::new();
    while !head.ends_with("\r\n\r\n") {
        if reader.read_line(&mut head)? == 0 {
            return Err(io::ErrorKind::UnexpectedEof.into());
        }
    }
    let content_length = head
        .lines()
        .find_map(|line| line.strip_prefix("content-length: "));
    let mut body = vec![0; content_length.unwrap().parse().unwrap()];
    reader.read_exact(&mut body)?;
    if head.contains("content-encoding: gzip") {
        let compressed_body = std::mem::take(&mut body);
        GzDecoder::new(compressed_body.as_slice()).read_to_end(&mut body)?;
    }
    let path = head.split(' ').nth(1).unwrap().to_owned();
    Ok(Request { path, head, body })
}

fn handle_request(request: &Request, state: &mut State) -> (u16, String) {
    if request.path != "/wireless/batch-hashes" {
        state
            .upload_hashes
            .insert(request.path.clone(), compute_sha256_hex(&request.body));
        return (204, String::new());
    }
    let body = request.parse_json();
    let list_missing = |route: &str, id_key: &str, hash_key: &str| -> Vec<&str> {
        let entries = body["batches"].as_array().unwrap().iter();
        entries
            .filter_map(|entry| {
                let id = entry[id_key].as_str()?;
                let stored_hash = state.upload_hashes.get(&format!("/wireless/{route}/{id}"));
                (stored_hash.map(String::as_str) != entry[hash_key].as_str()).then_some(id)
            })
            .collect()
    };
    let response = json!({
        "missingBookIds": list_missing("batches", "bookId", "batchHash"),
        "missingCoverHashes": list_missing("covers", "coverHash", "coverHash"),
    });
    (200, response.to_string())
}
