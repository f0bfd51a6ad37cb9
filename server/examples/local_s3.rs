//! An S3 server on loopback for development and end-to-end tests. It reads the server's own
//! `S3_*` variables and prints its address.

#[path = "../tests/api/support/s3.rs"]
mod s3;

use std::path::PathBuf;

use clap::Parser;
use tokio::net::TcpListener;

#[derive(Parser)]
struct Arguments {
    data_directory: PathBuf,
    #[arg(long, env)]
    s3_bucket: String,
    #[arg(long, env)]
    s3_access_key_id: String,
    #[arg(long, env)]
    s3_secret_access_key: String,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    let router = s3::build_s3_router(
        &arguments.data_directory,
        &arguments.s3_bucket,
        &arguments.s3_access_key_id,
        &arguments.s3_secret_access_key,
    )?;
    let listener = TcpListener::bind(("127.0.0.1", 0)).await?;
    println!("listening address={}", listener.local_addr()?);
    Ok(s3::serve_s3(listener, router).await?)
}
