use futures_util::{SinkExt, StreamExt};
use serde_json::json;
use tokio::net::TcpStream;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async, tungstenite::Message};

use super::{Client, run_with_timeout};

pub struct EventSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl EventSocket {
    /// Sends the client's token as the first message.
    pub async fn connect(client: &Client) -> Self {
        let url = format!("{}/events", client.base_url.replace("http", "ws"));
        let (mut stream, _) = connect_async(url).await.unwrap();
        let message = json!({ "type": "authenticate", "token": client.token });
        stream
            .send(Message::text(message.to_string()))
            .await
            .unwrap();
        Self(stream)
    }

    /// Connects and consumes the initial event.
    pub async fn subscribe(client: &Client) -> Self {
        let mut socket = Self::connect(client).await;
        socket.expect_event().await;
        socket
    }

    pub async fn expect_event(&mut self) {
        assert_eq!(
            self.receive_message().await,
            Message::text(r#"{"type":"changed"}"#)
        );
    }

    /// Fails if an event arrives first.
    pub async fn expect_close(&mut self, expected_code: u16) {
        let Message::Close(Some(frame)) = self.receive_message().await else {
            panic!("expected a close frame");
        };
        assert_eq!(u16::from(frame.code), expected_code);
    }

    async fn receive_message(&mut self) -> Message {
        run_with_timeout(async {
            loop {
                let message = self.0.next().await.unwrap().unwrap();
                if !message.is_ping() {
                    return message;
                }
            }
        })
        .await
    }
}
