use std::{
    net::SocketAddr,
    sync::{Arc, Mutex},
};

use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::TcpStream,
};

use super::{bind_listener, wait_until};

type Messages = Arc<Mutex<Vec<String>>>;

/// Records raw messages. It refuses every recipient whose address starts with `unknown`.
pub struct SmtpServer {
    pub address: SocketAddr,
    messages: Messages,
}

impl SmtpServer {
    pub async fn start() -> Self {
        let (listener, address) = bind_listener().await;
        let messages = Messages::default();
        let writer = messages.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_session(stream, writer.clone()));
            }
        });
        Self { address, messages }
    }

    pub fn list_messages(&self) -> Vec<String> {
        self.messages.lock().unwrap().clone()
    }

    pub async fn wait_for_message(&self) -> String {
        wait_until(async || !self.list_messages().is_empty()).await;
        self.list_messages().remove(0)
    }
}

async fn serve_session(stream: TcpStream, messages: Messages) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut message = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message += &(line + "\n");
            }
            messages.lock().unwrap().push(message);
        }
        let is_refused = command.starts_with("RCPT TO:<unknown");
        let reply = if is_refused {
            "550 no such mailbox\r\n"
        } else {
            "250 ok\r\n"
        };
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}
