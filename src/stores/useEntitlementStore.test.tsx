import { type Entitlement, NO_ENTITLEMENT } from '@/services/entitlement/billing';
import { createFakeBilling, useFakeBillingStore } from '@dev/billing/fakeBilling';
import { buildEntitlement } from '@dev/billing/presets';
import { presetEntitlement } from '@dev/testing/entitlement';
import { createTestClock } from '@dev/testing/library';

import { refreshEntitlement, saveEntitlement, useEntitlementStore } from './useEntitlementStore';

const clock = createTestClock();
const billing = createFakeBilling(clock);
const activeEntitlement = buildEntitlement('subscriber', clock.getTime());

/** Starts a refresh, and returns the function that answers and awaits it. */
function startSlowRefresh() {
    let resolveAnswer: (entitlement: Entitlement) => void;
    const getEntitlement = () => new Promise<Entitlement>((resolve) => (resolveAnswer = resolve));
    const refresh = refreshEntitlement({ billing: { ...billing, getEntitlement }, clock });
    return (entitlement: Entitlement) => {
        resolveAnswer(entitlement);
        return refresh;
    };
}

test('keeps the cache when Billing cannot answer', async () => {
    presetEntitlement('subscriber');
    useFakeBillingStore.setState({ entitlement: NO_ENTITLEMENT, outcome: 'offline' });

    await refreshEntitlement({ billing, clock });

    expect(useEntitlementStore.getState().entitlement).toEqual(activeEntitlement);
});

test('a refresh that started before a purchase does not undo it', async () => {
    const answerRefresh = startSlowRefresh();
    saveEntitlement(activeEntitlement, clock);

    await answerRefresh(NO_ENTITLEMENT);

    expect(useEntitlementStore.getState().entitlement).toEqual(activeEntitlement);
});

test('the later of two refreshes wins, also when it is answered first', async () => {
    const answerFirstRefresh = startSlowRefresh();
    const answerSecondRefresh = startSlowRefresh();

    await answerSecondRefresh(activeEntitlement);
    await answerFirstRefresh(NO_ENTITLEMENT);

    expect(useEntitlementStore.getState().entitlement).toEqual(activeEntitlement);
});
