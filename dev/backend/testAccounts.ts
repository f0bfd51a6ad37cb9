/** Access token claims. Times are Unix seconds. */
export interface TestAccountClaims {
    email?: string;
    email_verified?: boolean;
    /** Absent if the account never subscribed. */
    subscription_expires_at?: number;
    subscription_trial?: boolean;
}

const DAY_SECONDS = 86_400;

/** A negative `subscriptionDays` gives a lapsed account, and none a free one. */
export function buildClaims(accountId: string, subscriptionDays?: number): TestAccountClaims {
    const claims = { email: `${accountId}@example.test`, email_verified: true };
    if (subscriptionDays === undefined) return claims;
    const nowSeconds = Math.floor(Date.now() / 1000);
    return { ...claims, subscription_expires_at: nowSeconds + subscriptionDays * DAY_SECONDS };
}

export function createTestAccounts(): Map<string, TestAccountClaims> {
    return new Map([
        ['subscriber', buildClaims('subscriber', 30)],
        ['free', buildClaims('free')],
        ['lapsed', buildClaims('lapsed', -1)],
    ]);
}
