//! Shared by the tests and the benchmark.

pub mod server;
pub mod tls;
pub mod volume;

pub fn compute_sha256_hex(bytes: &[u8]) -> String {
    hex::encode(aws_lc_rs::digest::digest(&aws_lc_rs::digest::SHA256, bytes))
}
