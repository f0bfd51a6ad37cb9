//! Detects changes made through any instance by polling `accounts.revision`.

use std::{collections::HashMap, mem, time::Duration};

use sqlx::{MySqlPool, QueryBuilder};
use tokio::sync::{Mutex, watch};

use crate::{
    account::load_account,
    database::{push_in_clause, run_with_timeout},
    identifiers::AccountKey,
};

const POLL_INTERVAL: Duration = Duration::from_millis(500);
const ACCOUNTS_PER_QUERY: usize = 500;

#[derive(Default)]
pub struct RevisionWatcher {
    senders: Mutex<HashMap<AccountKey, watch::Sender<u64>>>,
}

impl RevisionWatcher {
    /// The receiver is notified of every commit after this call.
    pub async fn subscribe(
        &self,
        pool: &MySqlPool,
        account_key: AccountKey,
    ) -> sqlx::Result<watch::Receiver<u64>> {
        let revision = load_account(pool, account_key).await?.revision;
        let mut senders = self.senders.lock().await;
        let sender = senders
            .entry(account_key)
            .or_insert_with(|| watch::Sender::new(revision));
        Ok(sender.subscribe())
    }

    pub async fn run_polling_loop(&self, pool: &MySqlPool, timeout: Duration) {
        loop {
            tokio::time::sleep(POLL_INTERVAL).await;
            if let Err(cause) = run_with_timeout(timeout, self.poll_revisions(pool)).await {
                tracing::warn!(%cause, "revision poll failed");
            }
        }
    }

    async fn poll_revisions(&self, pool: &MySqlPool) -> sqlx::Result<()> {
        let watched_keys = self.list_watched_accounts().await;
        for account_keys in watched_keys.chunks(ACCOUNTS_PER_QUERY) {
            let mut builder =
                QueryBuilder::new("SELECT account_key, revision FROM accounts WHERE account_key");
            push_in_clause(&mut builder, account_keys);
            let query = builder
                .build_query_as::<(AccountKey, u64)>()
                .persistent(false);
            let revisions = query.fetch_all(pool).await?;

            let senders = self.senders.lock().await;
            for (account_key, revision) in revisions {
                if let Some(sender) = senders.get(&account_key) {
                    sender.send_if_modified(|last_revision| {
                        mem::replace(last_revision, revision) != revision
                    });
                }
            }
        }
        Ok(())
    }

    async fn list_watched_accounts(&self) -> Vec<AccountKey> {
        let mut senders = self.senders.lock().await;
        senders.retain(|_, sender| !sender.is_closed());
        senders.keys().copied().collect()
    }
}
