import { useEntitlementStore } from '@/stores/useEntitlementStore';

import { useFakeBillingStore } from '../billing/fakeBilling';
import { buildEntitlementCache, type EntitlementPreset } from '../billing/presets';
import { createTestClock } from './library';

/** Sets both the fake store and the app's cache, as after an earlier launch. */
export function presetEntitlement(preset: EntitlementPreset, time = createTestClock().getTime()) {
    const cache = buildEntitlementCache(preset, time);
    useFakeBillingStore.setState({ entitlement: cache.entitlement });
    useEntitlementStore.setState(cache);
}
