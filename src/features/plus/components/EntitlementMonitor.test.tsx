import { act, render } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';

import { ServicesContext } from '@/hooks/useServices';
import { getSubscriptionStatus } from '@/services/entitlement/permissions';
import { systemClock } from '@/services/system';
import { useEntitlementStore } from '@/stores/useEntitlementStore';
import type { AppServices } from '@/types/appServices';
import {
    createFakeBilling,
    setFakeEntitlement,
    useFakeBillingStore,
} from '@dev/billing/fakeBilling';
import { buildEntitlement } from '@dev/billing/presets';
import { presetEntitlement } from '@dev/testing/entitlement';

import { EntitlementMonitor } from './EntitlementMonitor';

const PERIOD_MS = 30 * millisecondsInDay;

beforeEach(() => {
    jest.useFakeTimers();
    presetEntitlement('subscriber', Date.now());
});
afterEach(() => jest.useRealTimers());

async function renderMonitor() {
    const services = { billing: createFakeBilling(systemClock), clock: systemClock };
    await render(
        <ServicesContext value={services as AppServices}>
            <EntitlementMonitor />
        </ServicesContext>,
    );
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getStatus = () => getSubscriptionStatus(useEntitlementStore.getState(), Date.now());

test('refreshes the entitlement when the app opens', async () => {
    await setFakeEntitlement(buildEntitlement('lapsed', Date.now()));

    await renderMonitor();

    expect(getStatus()).toBe('lapsed');
});

test('refreshes the entitlement when the app returns to the foreground', async () => {
    await renderMonitor();
    await setFakeEntitlement(buildEntitlement('lapsed', Date.now()));

    await act(async () => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active'));

    expect(getStatus()).toBe('lapsed');
});

test('lapses at expiresAt while the app is open', async () => {
    await renderMonitor();

    await advanceTime(PERIOD_MS - 1);
    expect(getStatus()).toBe('active');

    await advanceTime(1);
    expect(getStatus()).toBe('lapsed');
});

test('stores a renewal at expiresAt', async () => {
    await renderMonitor();
    await advanceTime(PERIOD_MS - 1);
    const renewedEntitlement = buildEntitlement('subscriber', Date.now());
    await setFakeEntitlement(renewedEntitlement);

    await advanceTime(1);

    expect(useEntitlementStore.getState().entitlement).toEqual(renewedEntitlement);
});

test('offline at expiresAt, stays active until Billing responds', async () => {
    await renderMonitor();
    useFakeBillingStore.setState({ outcome: 'offline' });

    await advanceTime(PERIOD_MS + 10 * millisecondsInMinute);
    expect(getStatus()).toBe('active');

    useFakeBillingStore.setState({ outcome: 'success' });
    await advanceTime(millisecondsInMinute);
    expect(getStatus()).toBe('lapsed');
});
