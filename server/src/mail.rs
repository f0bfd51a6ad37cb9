//! Security notices. Only jobs send them, so a slow SMTP server never delays a request.

use std::time::Duration;

use anyhow::{Context, anyhow};
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
};
use serde::{Deserialize, Serialize};

use crate::config::MailConfig;

#[derive(Serialize, Deserialize)]
#[serde(rename_all = "camelCase", rename_all_fields = "camelCase")]
pub enum Notice {
    EReaderPaired { reader_model: String },
    LibraryDeleted,
}

impl Notice {
    fn subject(&self) -> &'static str {
        match self {
            Self::EReaderPaired { .. } => "An eReader was paired with your Linekept account",
            Self::LibraryDeleted => "Your Linekept cloud library was deleted",
        }
    }

    fn body(&self) -> String {
        match self {
            Self::EReaderPaired { reader_model } => format!(
                "A {reader_model} was paired with your Linekept account. It can now send its \
                 highlights and notes to your library. It cannot read your library.\n\n\
                 If this wasn't you, open Wireless in the Linekept app and tap Unpair. Then \
                 change the password of the account you sign in with.\n"
            ),
            Self::LibraryDeleted => "The books, notes and covers in your Linekept cloud library \
                 were deleted. Your other phones and tablets keep their own copies, and your \
                 eReader is unchanged.\n\n\
                 If this wasn't you, change the password of the account you sign in with. Then \
                 open Linekept on a device that still has your library to upload it again.\n"
                .to_owned(),
        }
    }
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    timeout: Duration,
}

impl Mailer {
    pub fn new(config: MailConfig) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .map_err(|_| anyhow!("SMTP_URL is not a valid smtp or smtps URL"))?;
        Ok(Self {
            transport: transport.build(),
            sender: config.mail_from,
            timeout: config.smtp_timeout,
        })
    }

    /// Returns `Ok` for a recipient that can never be reached, because an error is retried.
    /// An SMTP reply can quote the address, so only its code is reported.
    pub async fn send_notice(&self, address: &str, notice: &Notice) -> anyhow::Result<()> {
        let Ok(address) = address.parse() else {
            tracing::warn!("notice dropped: the email claim is not an address");
            return Ok(());
        };
        let message_id = format!(
            "<{:032x}@{}>",
            rand::random::<u128>(),
            self.sender.email.domain()
        );
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, address))
            .message_id(Some(message_id))
            .subject(notice.subject())
            .header(ContentType::TEXT_PLAIN)
            .body(notice.body())?;

        // lettre's own timeout covers only the connect.
        let send_result = tokio::time::timeout(self.timeout, self.transport.send(message)).await;
        let Err(error) = send_result.context("no SMTP reply within SMTP_TIMEOUT_SECONDS")? else {
            return Ok(());
        };
        match error.status().map(u16::from) {
            // RFC 5321 uses 550 to 553 for the mailbox. Other codes, such as 535, report a problem
            // of the sender or the SMTP server.
            Some(code @ 550..=553) => {
                tracing::warn!(
                    code,
                    "notice dropped: the SMTP server refused the recipient"
                );
                Ok(())
            }
            Some(code) => Err(anyhow!("the SMTP server replied with {code}")),
            None => Err(error.into()),
        }
    }
}
