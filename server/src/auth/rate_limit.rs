use std::time::Duration;

use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter, clock::Clock};

use crate::{
    config::RateLimitConfig,
    error::{ApiError, ApiResult},
    identifiers::{AccountKey, PairingId},
};

const EVICTION_INTERVAL: Duration = Duration::from_secs(60);

/// Limits of this instance; instances do not share their counts.
pub struct RateLimits {
    by_account: DefaultKeyedRateLimiter<AccountKey>,
    /// Separate, so that a leaked device token cannot exhaust its account's quota.
    by_pairing: DefaultKeyedRateLimiter<PairingId>,
}

impl RateLimits {
    pub fn new(config: &RateLimitConfig) -> Self {
        let quota = Quota::per_second(config.rate_limit_per_second);
        let quota = quota.allow_burst(config.rate_limit_burst);
        Self {
            by_account: RateLimiter::keyed(quota),
            by_pairing: RateLimiter::keyed(quota),
        }
    }

    pub fn check_account(&self, account_key: AccountKey) -> ApiResult<()> {
        check_limit(&self.by_account, &account_key)
    }

    pub fn check_pairing(&self, pairing_id: PairingId) -> ApiResult<()> {
        check_limit(&self.by_pairing, &pairing_id)
    }

    /// Frees the entries of keys that are back at their full quota.
    pub async fn run_eviction_loop(&self) {
        loop {
            tokio::time::sleep(EVICTION_INTERVAL).await;
            self.by_account.retain_recent();
            self.by_pairing.retain_recent();
        }
    }
}

fn check_limit<K>(limiter: &DefaultKeyedRateLimiter<K>, key: &K) -> ApiResult<()>
where
    K: Clone + Eq + std::hash::Hash,
{
    limiter
        .check_key(key)
        .map_err(|denial| ApiError::RateLimited {
            retry_after: denial.wait_time_from(limiter.clock().now()),
        })
}
