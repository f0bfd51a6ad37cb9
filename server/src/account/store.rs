//! The account row, whose lock serializes all writes to the account's data.

use sqlx::{MySqlConnection, MySqlExecutor, MySqlPool, MySqlTransaction};

use crate::{
    config::StorageLimits,
    error::{ApiError, ApiResult},
    identifiers::{AccountKey, LibraryGeneration},
};

/// Stored data that counts against `StorageLimits`, or a change of it.
#[derive(Clone, Copy, Default, sqlx::FromRow)]
pub struct Usage {
    pub book_count: i64,
    pub note_count: i64,
    pub byte_count: i64,
}

#[derive(sqlx::FromRow)]
pub struct Account {
    pub account_key: AccountKey,
    pub library_generation: LibraryGeneration,
    pub version: u64,
    pub batch_number: u64,
    pub revision: u64,
    #[sqlx(flatten)]
    pub usage: Usage,
}

impl Usage {
    pub fn from_byte_count(byte_count: i64) -> Self {
        Self {
            byte_count,
            ..Self::default()
        }
    }
}

impl Account {
    pub fn require_generation(&self, generation: LibraryGeneration) -> ApiResult<()> {
        if generation != self.library_generation {
            return Err(ApiError::LibraryGenerationMismatch);
        }
        Ok(())
    }

    /// Only growth is refused, so an account above a limit can still change its favorites.
    pub fn add_usage(&mut self, change: Usage, limits: &StorageLimits) -> ApiResult<()> {
        let current = self.usage;
        self.usage = Usage {
            book_count: add_within_limit(
                current.book_count,
                change.book_count,
                limits.max_books_per_account,
                "books",
            )?,
            note_count: add_within_limit(
                current.note_count,
                change.note_count,
                limits.max_notes_per_account,
                "notes",
            )?,
            byte_count: add_within_limit(
                current.byte_count,
                change.byte_count,
                limits.max_bytes_per_account,
                "bytes",
            )?,
        };
        Ok(())
    }
}

fn add_within_limit(count: i64, change: i64, limit: i64, unit: &'static str) -> ApiResult<i64> {
    if change > 0 && count + change > limit {
        return Err(ApiError::StorageLimitExceeded { unit, limit });
    }
    Ok(count + change)
}

/// A transaction that holds the account's lock. Make no S3 or SMTP call while it is open.
pub struct AccountTransaction {
    transaction: MySqlTransaction<'static>,
    pub account: Account,
}

impl AccountTransaction {
    /// The upsert comes first: locking a missing row deadlocks, and an earlier read would fix a
    /// snapshot that predates the lock.
    pub async fn begin(pool: &MySqlPool, account_key: AccountKey) -> sqlx::Result<Self> {
        let mut transaction = pool.begin().await?;
        upsert_account(&mut *transaction, account_key).await?;
        let account = sqlx::query_as("SELECT * FROM accounts WHERE account_key = ? FOR UPDATE")
            .bind(account_key)
            .fetch_one(&mut *transaction)
            .await?;
        Ok(Self {
            transaction,
            account,
        })
    }

    pub fn connection(&mut self) -> &mut MySqlConnection {
        &mut self.transaction
    }

    /// Saves `account`, and thereby notifies the account's WebSocket clients on every instance.
    pub async fn commit(mut self) -> sqlx::Result<()> {
        sqlx::query(
            "UPDATE accounts
             SET library_generation = ?, version = ?, batch_number = ?, book_count = ?,
                 note_count = ?, byte_count = ?, revision = revision + 1
             WHERE account_key = ?",
        )
        .bind(self.account.library_generation)
        .bind(self.account.version)
        .bind(self.account.batch_number)
        .bind(self.account.usage.book_count)
        .bind(self.account.usage.note_count)
        .bind(self.account.usage.byte_count)
        .bind(self.account.account_key)
        .execute(&mut *self.transaction)
        .await?;
        self.transaction.commit().await
    }

    /// For a transaction that changed neither `account` nor anything that an app displays.
    pub async fn commit_without_event(self) -> sqlx::Result<()> {
        self.transaction.commit().await
    }
}

/// Starts a read transaction whose snapshot contains the account, creating it on first use.
pub async fn begin_snapshot(
    pool: &MySqlPool,
    account_key: AccountKey,
) -> sqlx::Result<(MySqlTransaction<'static>, Account)> {
    loop {
        let mut transaction = pool.begin().await?;
        if let Some(account) = find_account(&mut *transaction, account_key).await? {
            return Ok((transaction, account));
        }
        transaction.rollback().await?;
        upsert_account(pool, account_key).await?;
    }
}

/// A check without the lock, to refuse an object before it is uploaded to S3.
pub async fn check_usage(
    pool: &MySqlPool,
    account_key: AccountKey,
    change: Usage,
    limits: &StorageLimits,
) -> ApiResult<()> {
    load_account(pool, account_key)
        .await?
        .add_usage(change, limits)
}

/// Creates the account on first use.
pub async fn load_account(pool: &MySqlPool, account_key: AccountKey) -> sqlx::Result<Account> {
    loop {
        if let Some(account) = find_account(pool, account_key).await? {
            return Ok(account);
        }
        upsert_account(pool, account_key).await?;
    }
}

async fn find_account(
    executor: impl MySqlExecutor<'_>,
    account_key: AccountKey,
) -> sqlx::Result<Option<Account>> {
    sqlx::query_as("SELECT * FROM accounts WHERE account_key = ?")
        .bind(account_key)
        .fetch_optional(executor)
        .await
}

async fn upsert_account(
    executor: impl MySqlExecutor<'_>,
    account_key: AccountKey,
) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO accounts (account_key, library_generation) VALUES (?, ?)
         ON DUPLICATE KEY UPDATE account_key = account_key",
    )
    .bind(account_key)
    .bind(LibraryGeneration::generate())
    .execute(executor)
    .await?;
    Ok(())
}

/// Returns the number of accounts.
pub async fn rotate_library_generations(pool: &MySqlPool) -> sqlx::Result<u64> {
    let update = sqlx::query(
        "UPDATE accounts SET library_generation = RANDOM_BYTES(8), revision = revision + 1",
    );
    Ok(update.execute(pool).await?.rows_affected())
}
