use std::{
    future, io,
    net::SocketAddr,
    sync::{
        Arc,
        atomic::{AtomicUsize, Ordering},
    },
};

use tokio::{
    io::copy_bidirectional,
    net::TcpStream,
    sync::{Notify, watch},
};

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
    state: Arc<ProxyState>,
}

#[derive(Default)]
struct ProxyState {
    silent_connection_count: AtomicUsize,
    stall_signal: Notify,
}

impl Proxy {
    pub async fn start(target: SocketAddr) -> Self {
        let (listener, address) = bind_listener().await;
        let proxy = Self {
            address,
            mode: watch::Sender::new(ProxyMode::Forward),
            state: Arc::default(),
        };
        let (mut modes, state) = (proxy.mode.subscribe(), proxy.state.clone());
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                let mode = *modes.borrow_and_update();
                let (mut modes, state) = (modes.clone(), state.clone());
                tokio::spawn(async move {
                    tokio::select! {
                        biased;
                        _ = modes.changed() => {}
                        _ = serve_connection(client, target, mode, &state) => {}
                    }
                });
            }
        });
        proxy
    }

    pub fn set_mode(&self, mode: ProxyMode) {
        self.mode.send_replace(mode);
    }

    /// Stops forwarding on the open connections without closing them, as after a failover. New
    /// connections are not affected.
    pub fn stall_open_connections(&self) {
        self.state.stall_signal.notify_waiters();
    }

    pub async fn wait_for_silent_connection(&self) {
        wait_until(async || self.state.silent_connection_count.load(Ordering::SeqCst) > 0).await;
    }
}

async fn serve_connection(
    mut client: TcpStream,
    target: SocketAddr,
    mode: ProxyMode,
    state: &ProxyState,
) -> io::Result<()> {
    match mode {
        ProxyMode::Down => Ok(()),
        ProxyMode::Silent => {
            state.silent_connection_count.fetch_add(1, Ordering::SeqCst);
            future::pending().await
        }
        ProxyMode::Forward => {
            let mut upstream = TcpStream::connect(target).await?;
            client.set_nodelay(true)?;
            upstream.set_nodelay(true)?;
            tokio::select! {
                biased;
                () = state.stall_signal.notified() => future::pending().await,
                result = copy_bidirectional(&mut client, &mut upstream) => result.map(drop),
            }
        }
    }
}
