import {
    type Billing,
    BillingError,
    type Entitlement,
    NO_ENTITLEMENT,
} from '@/services/entitlement/billing';
import type { Clock, Unsubscribe } from '@/services/system';
import { createPersistedStore } from '@/stores/createPersistedStore';
import { refreshEntitlement } from '@/stores/useEntitlementStore';

import { buildEntitlement, type EntitlementPreset } from './presets';

const PRICE = '$2.99';

/** `cancelled` and `failed` apply to purchase and restore; `pending` never answers the paywall. */
export const BILLING_OUTCOMES = [
    'success',
    'cancelled',
    'failed',
    'offline',
    'noOffer',
    'pending',
] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

type EntitlementListener = (entitlement: Entitlement) => Promise<void>;

/** The store's side of the subscription. The app has its own cache of it. */
export const useFakeBillingStore = createPersistedStore<{
    entitlement: Entitlement;
    outcome: BillingOutcome;
}>(
    { name: 'development.billing', version: 1 },
    { entitlement: NO_ENTITLEMENT, outcome: 'success' },
);

const listeners = new Set<EntitlementListener>();

/** A purchase or a preset waits for `listener` before the app learns of the change. */
export function subscribeToFakeEntitlement(listener: EntitlementListener): Unsubscribe {
    listeners.add(listener);
    return () => void listeners.delete(listener);
}

export async function setFakeEntitlement(entitlement: Entitlement): Promise<void> {
    await Promise.all([...listeners].map((listener) => listener(entitlement)));
    useFakeBillingStore.setState({ entitlement });
}

export async function applyEntitlementPreset(
    preset: EntitlementPreset,
    services: { billing: Billing; clock: Clock },
): Promise<void> {
    await setFakeEntitlement(buildEntitlement(preset, services.clock.getTime()));
    await refreshEntitlement(services);
}

async function applyOutcome(applicableOutcomes: BillingOutcome[]): Promise<void> {
    const { outcome } = useFakeBillingStore.getState();
    if (!applicableOutcomes.includes(outcome)) return;
    if (outcome === 'pending') await new Promise(() => undefined);
    throw new BillingError(outcome === 'offline' || outcome === 'cancelled' ? outcome : 'failed');
}

function isTrialEligible(): boolean {
    return useFakeBillingStore.getState().entitlement.expiresAt === null;
}

export function readFakeEntitlement(clock: Clock): Entitlement {
    const { entitlement } = useFakeBillingStore.getState();
    const hasExpired = clock.getTime() >= (entitlement.expiresAt ?? Infinity);
    return hasExpired ? { ...entitlement, active: false, trial: false } : entitlement;
}

/** A store whose subscription never renews: it expires when `clock` reaches `expiresAt`. */
export function createFakeBilling(clock: Clock): Billing {
    return {
        async getOffer() {
            await applyOutcome(['offline', 'pending']);
            if (useFakeBillingStore.getState().outcome === 'noOffer') return null;
            return { price: PRICE, isTrialEligible: isTrialEligible() };
        },
        async purchase() {
            await applyOutcome(['offline', 'pending', 'cancelled', 'failed', 'noOffer']);
            const preset = isTrialEligible() ? 'trial' : 'subscriber';
            await setFakeEntitlement(buildEntitlement(preset, clock.getTime()));
            return readFakeEntitlement(clock);
        },
        async restore() {
            await applyOutcome(['offline', 'pending', 'cancelled', 'failed']);
            return readFakeEntitlement(clock);
        },
        async getEntitlement() {
            await applyOutcome(['offline']);
            return readFakeEntitlement(clock);
        },
    };
}
