use std::{
    net::SocketAddr,
    sync::{
        Arc,
        atomic::{AtomicUsize, Ordering},
    },
};

use tokio::{net::TcpStream, sync::watch};

use super::{bind_listener, wait_until};

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum ProxyMode {
    Forward,
    /// Closes each connection at once.
    Down,
    /// Accepts each connection and never answers.
    Silent,
}

/// A TCP proxy that simulates outages. Changing the mode closes the open connections.
pub struct Proxy {
    pub address: SocketAddr,
    mode: watch::Sender<ProxyMode>,
    silent_connection_count: Arc<AtomicUsize>,
}

impl Proxy {
    pub async fn start(target: SocketAddr) -> Self {
        let (listener, address) = bind_listener().await;
        let proxy = Self {
            address,
            mode: watch::Sender::new(ProxyMode::Forward),
            silent_connection_count: Arc::default(),
        };
        let (mut modes, silent_count) = (
            proxy.mode.subscribe(),
            proxy.silent_connection_count.clone(),
        );
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                let mode = *modes.borrow_and_update();
                if mode == ProxyMode::Silent {
                    silent_count.fetch_add(1, Ordering::SeqCst);
                }
                let mut modes = modes.clone();
                tokio::spawn(async move {
                    tokio::select! {
                        biased;
                        _ = modes.changed() => {}
                        _ = serve_connection(client, target, mode) => {}
                    }
                });
            }
        });
        proxy
    }

    pub fn set_mode(&self, mode: ProxyMode) {
        self.mode.send_replace(mode);
    }

    pub async fn wait_for_silent_connection(&self) {
        wait_until(async || self.silent_connection_count.load(Ordering::SeqCst) > 0).await;
    }
}

async fn serve_connection(
    mut client: TcpStream,
    target: SocketAddr,
    mode: ProxyMode,
) -> std::io::Result<()> {
    match mode {
        ProxyMode::Down => Ok(()),
        ProxyMode::Silent => std::future::pending().await,
        ProxyMode::Forward => {
            let mut upstream = TcpStream::connect(target).await?;
            client.set_nodelay(true)?;
            upstream.set_nodelay(true)?;
            tokio::io::copy_bidirectional(&mut client, &mut upstream)
                .await
                .map(drop)
        }
    }
}
