import { isApiError } from '@/services/api/apiError';
import {
    type Billing,
    BillingError,
    type Entitlement,
    NO_ENTITLEMENT,
} from '@/services/entitlement/billing';

import type { Cloud } from './cloud';

function throwBillingError(error: unknown): never {
    throw new BillingError(isApiError(error, 'offline') ? 'offline' : 'failed');
}

async function fetchEntitlement(cloud: Cloud): Promise<Entitlement> {
    const account = await cloud.session.loadAccount();
    if (!account) return NO_ENTITLEMENT;
    const api = cloud.createApi(account.id);
    const { entitlement } = await api.fetchAccount();
    if (entitlement.active) return entitlement;
    // The token may predate a renewal.
    await cloud.refreshClaims(account.id);
    return (await api.fetchAccount()).entitlement;
}

/** Rejects with `BillingError` unless the user is, or ends up, signed in. */
export async function signInForRestore({ session }: Cloud): Promise<void> {
    const account = await session.ensureSignedIn().catch(throwBillingError);
    if (!account) throw new BillingError('cancelled');
}

/** Has no store behind it: it reports the signed-in account's subscription, and sells nothing. */
export function createAccountBilling(cloud: Cloud | null): Billing {
    const getEntitlement = async () =>
        cloud ? fetchEntitlement(cloud).catch(throwBillingError) : NO_ENTITLEMENT;
    return {
        getOffer: async () => null,
        purchase: () => Promise.reject(new BillingError('failed')),
        async restore() {
            if (cloud) await signInForRestore(cloud);
            return getEntitlement();
        },
        getEntitlement,
    };
}
