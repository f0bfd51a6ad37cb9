import { millisecondsInDay } from 'date-fns/constants';

import type { Entitlement } from './billing';

const GRACE_PERIOD_MS = 3 * millisecondsInDay;

export const MAX_REMINDER_SLOTS = 5;

/** `reminders` covers windows, quiet hours and sources; `widgets` every size except small. */
export type PlusFeature = 'sync' | 'review' | 'reminders' | 'widgets' | 'wireless';

export type Permissions = Record<PlusFeature, boolean> & { maxReminderSlots: number };

export type SubscriptionStatus = 'free' | 'trial' | 'active' | 'lapsed';

/** The last answer of `Billing`, and when it arrived. */
export interface EntitlementCache {
    entitlement: Entitlement;
    checkedAt: number;
}

const FREE_PERMISSIONS: Permissions = {
    sync: false,
    review: false,
    reminders: false,
    widgets: false,
    wireless: false,
    maxReminderSlots: 1,
};

const PLUS_PERMISSIONS: Permissions = {
    sync: true,
    review: true,
    reminders: true,
    widgets: true,
    wireless: true,
    maxReminderSlots: MAX_REMINDER_SLOTS,
};

/**
 * Returns when an active entitlement ends unless `Billing` answers again, or null if it is inactive
 * or has no end. The grace period keeps a renewal that the app has not seen from acting as a lapse.
 */
export function getAccessEndTime({ entitlement, checkedAt }: EntitlementCache): number | null {
    if (!entitlement.active || entitlement.expiresAt === null) return null;
    // An active answer is final even after expiresAt, as when the device's clock is ahead.
    return Math.max(entitlement.expiresAt, checkedAt) + GRACE_PERIOD_MS;
}

export function getSubscriptionStatus(cache: EntitlementCache, time: number): SubscriptionStatus {
    const { active, trial, expiresAt } = cache.entitlement;
    if (active && time < (getAccessEndTime(cache) ?? Infinity)) return trial ? 'trial' : 'active';
    return expiresAt === null ? 'free' : 'lapsed';
}

export function isSubscribed(status: SubscriptionStatus): boolean {
    return status === 'trial' || status === 'active';
}

/** Decides what the user may do at `time`, which can be in the future. */
export function getPermissions(cache: EntitlementCache, time: number): Permissions {
    return isSubscribed(getSubscriptionStatus(cache, time)) ? PLUS_PERMISSIONS : FREE_PERMISSIONS;
}
