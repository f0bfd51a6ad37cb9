import { z } from 'zod';

import { type Billing, type Entitlement, NO_ENTITLEMENT } from '@/services/entitlement/billing';
import type { EntitlementCache } from '@/services/entitlement/permissions';
import type { Clock } from '@/services/system';

import { createPersistedStore } from './createPersistedStore';

const schema = z.object({
    entitlement: z.object({
        active: z.boolean(),
        trial: z.boolean(),
        expiresAt: z.number().nullable(),
    }),
    checkedAt: z.number(),
});

export const useEntitlementStore = createPersistedStore<EntitlementCache>(
    { name: 'entitlement', version: 1, schema },
    { entitlement: NO_ENTITLEMENT, checkedAt: 0 },
);

// Requests are numbered, so that a slow answer cannot replace the answer to a later request.
let lastRequestNumber = 0;
let savedRequestNumber = 0;

function saveAnswer(entitlement: Entitlement, checkedAt: number, requestNumber: number): void {
    if (requestNumber < savedRequestNumber) return;
    savedRequestNumber = requestNumber;
    useEntitlementStore.setState({ entitlement, checkedAt });
}

/** Caches the result of a purchase or restore, which outranks every refresh still in flight. */
export function saveEntitlement(entitlement: Entitlement, clock: Clock): void {
    saveAnswer(entitlement, clock.getTime(), ++lastRequestNumber);
}

/** Asks `billing` and caches its answer. Never rejects: without an answer the cache stays. */
export async function refreshEntitlement({
    billing,
    clock,
}: {
    billing: Billing;
    clock: Clock;
}): Promise<void> {
    const requestNumber = ++lastRequestNumber;
    const entitlement = await billing.getEntitlement().catch(() => null);
    if (entitlement) saveAnswer(entitlement, clock.getTime(), requestNumber);
}
