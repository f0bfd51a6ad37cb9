import { createAccountBilling, signInForRestore } from '@/services/account/accountBilling';
import type { Cloud } from '@/services/account/cloud';
import { type Billing, type Entitlement, NO_ENTITLEMENT } from '@/services/entitlement/billing';
import { createPersistedStore } from '@/stores/createPersistedStore';

import { buildClaims, type TestAccountClaims } from '../backend/testAccounts';
import {
    setFakeEntitlement,
    subscribeToFakeEntitlement,
    useFakeBillingStore,
} from '../billing/fakeBilling';

/** The test login whose entitlement the fake store last took over. */
const useLinkedLoginStore = createPersistedStore<{ accountId: string | null }>(
    { name: 'development.linkedLogin', version: 1 },
    { accountId: null },
);

function toClaims(accountId: string, { active, trial, expiresAt }: Entitlement): TestAccountClaims {
    if (expiresAt === null) return buildClaims(accountId);
    // The development clock can be ahead of the server's.
    const endTime = active ? expiresAt : Math.min(expiresAt, Date.now());
    return {
        ...buildClaims(accountId),
        subscription_expires_at: Math.floor(endTime / 1000),
        subscription_trial: trial,
    };
}

/** As in the release build, Restore signs in first. */
export function withSignInForRestore(billing: Billing, cloud: Cloud): Billing {
    return {
        ...billing,
        async restore() {
            await billing.restore();
            await signInForRestore(cloud);
            return billing.getEntitlement();
        },
    };
}

/** Keeps `fakeBilling` and the signed-in test login at the provider `issuer` in agreement. */
export function linkBillingToTestLogin(
    fakeBilling: Billing,
    cloud: Cloud,
    issuer: string,
): Billing {
    const accountBilling = createAccountBilling(cloud);

    async function updateTestLogin(entitlement: Entitlement): Promise<void> {
        const account = await cloud.session.loadAccount();
        if (!account) return;
        const body = JSON.stringify(toClaims(account.id, entitlement));
        await fetch(`${issuer}/test-accounts/${account.id}`, { method: 'PUT', body });
        await cloud.refreshClaims(account.id);
    }
    subscribeToFakeEntitlement((entitlement) =>
        updateTestLogin(entitlement).catch((error: unknown) => {
            console.warn('The test login was not updated.', error);
        }),
    );

    async function getEntitlement(): Promise<Entitlement> {
        const purchased = await fakeBilling.getEntitlement();
        const accountId = (await cloud.session.loadAccount())?.id ?? null;
        const linkedAccountId = useLinkedLoginStore.getState().accountId;
        if (accountId === null && linkedAccountId === null) return purchased;

        const granted = accountId ? await accountBilling.getEntitlement() : NO_ENTITLEMENT;
        const wasPurchasedBeforeSignIn = linkedAccountId === null && purchased.active;
        useLinkedLoginStore.setState({ accountId });
        if (granted.active || !wasPurchasedBeforeSignIn) {
            useFakeBillingStore.setState({ entitlement: granted });
        }

        // These differ after such a purchase, and when the development clock has passed expiresAt.
        const entitlement = await fakeBilling.getEntitlement();
        if (entitlement.active !== granted.active) await setFakeEntitlement(entitlement);
        return entitlement;
    }

    return withSignInForRestore({ ...fakeBilling, getEntitlement }, cloud);
}
