import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';

import { type Entitlement, NO_ENTITLEMENT } from '@/services/entitlement/billing';
import type { EntitlementCache } from '@/services/entitlement/permissions';

export const ENTITLEMENT_PRESETS = ['free', 'trial', 'subscriber', 'expiring', 'lapsed'] as const;
export type EntitlementPreset = (typeof ENTITLEMENT_PRESETS)[number];

const PERIOD_MS = 30 * millisecondsInDay;

/** Long enough to close the development menu and watch the lapse happen. */
const EXPIRING_PERIOD_MS = 10 * millisecondsInSecond;

export function buildEntitlement(preset: EntitlementPreset, time: number): Entitlement {
    switch (preset) {
        case 'free':
            return NO_ENTITLEMENT;
        case 'trial':
            return { active: true, trial: true, expiresAt: time + PERIOD_MS };
        case 'subscriber':
            return { active: true, trial: false, expiresAt: time + PERIOD_MS };
        case 'expiring':
            return { active: true, trial: false, expiresAt: time + EXPIRING_PERIOD_MS };
        case 'lapsed':
            return { active: false, trial: false, expiresAt: time - millisecondsInDay };
    }
}

export function buildEntitlementCache(preset: EntitlementPreset, time: number): EntitlementCache {
    return { entitlement: buildEntitlement(preset, time), checkedAt: time };
}
