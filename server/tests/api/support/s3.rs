use std::{io, path::Path};

use axum::{Router, error_handling::HandleError, http::StatusCode, serve::ListenerExt};
use s3s::{auth::SimpleAuth, service::S3ServiceBuilder};
use tokio::net::TcpListener;

/// An S3 API with signature checks that stores an object as `data_directory/bucket/key`.
pub fn build_s3_router(
    data_directory: &Path,
    bucket: &str,
    access_key_id: &str,
    secret_access_key: &str,
) -> anyhow::Result<Router> {
    std::fs::create_dir_all(data_directory.join(bucket))?;
    let file_system = s3s_fs::FileSystem::new(data_directory)
        .map_err(|error| anyhow::anyhow!("cannot open {}: {error:?}", data_directory.display()))?;
    let mut builder = S3ServiceBuilder::new(file_system);
    builder.set_auth(SimpleAuth::from_single(access_key_id, secret_access_key));
    let service = HandleError::new(builder.build(), async |_| StatusCode::INTERNAL_SERVER_ERROR);
    Ok(Router::new().fallback_service(service))
}

/// Without `TCP_NODELAY`, each download waits 40 ms for a delayed ACK of its headers.
pub async fn serve_s3(listener: TcpListener, router: Router) -> io::Result<()> {
    let listener = listener.tap_io(|stream| drop(stream.set_nodelay(true)));
    axum::serve(listener, router).await
}
