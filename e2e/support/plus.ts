import type { Page } from '@playwright/test';

import { buildEntitlementCache, type EntitlementPreset } from '@dev/billing/presets';

import { press } from './preview';

/** The `stores` option of `openPreview` for a user in the state `preset`. */
export function buildEntitlementStores(preset: EntitlementPreset) {
    const cache = buildEntitlementCache(preset, Date.now());
    return { entitlement: cache, 'development.billing': { entitlement: cache.entitlement } };
}

/** Subscribes on the open paywall, and leaves it. */
export async function buyPlus(page: Page): Promise<void> {
    await press(page, /^(Start free trial|Subscribe)$/);
    await press(page, 'Continue');
}
