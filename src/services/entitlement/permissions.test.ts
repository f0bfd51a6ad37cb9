import { millisecondsInDay } from 'date-fns/constants';

import { buildEntitlementCache } from '@dev/billing/presets';

import { getAccessEndTime, getPermissions, getSubscriptionStatus } from './permissions';

const NOW = Date.UTC(2027, 0, 10, 12);
const GRACE_PERIOD_MS = 3 * millisecondsInDay;

function buildCache(active: boolean, expiresAt: number | null) {
    return { entitlement: { active, trial: false, expiresAt }, checkedAt: NOW };
}

test.each([
    ['free', 'free'],
    ['trial', 'trial'],
    ['subscriber', 'active'],
    ['lapsed', 'lapsed'],
] as const)('the %s preset has the status %s', (preset, expectedStatus) => {
    expect(getSubscriptionStatus(buildEntitlementCache(preset, NOW), NOW)).toBe(expectedStatus);
});

test.each([
    ['free', false, 1],
    ['lapsed', false, 1],
    ['trial', true, 5],
    ['subscriber', true, 5],
] as const)('%s: Plus features %s, %i reminder slots', (preset, isAllowed, maxReminderSlots) => {
    expect(getPermissions(buildEntitlementCache(preset, NOW), NOW)).toEqual({
        sync: isAllowed,
        review: isAllowed,
        reminders: isAllowed,
        widgets: isAllowed,
        wireless: isAllowed,
        maxReminderSlots,
    });
});

test.each([
    [0, true],
    [GRACE_PERIOD_MS - 1, true],
    [GRACE_PERIOD_MS, false],
])('a cached active entitlement, %i ms after expiresAt, grants access: %s', (ms, isAllowed) => {
    const expiresAt = NOW + millisecondsInDay;

    expect(getPermissions(buildCache(true, expiresAt), expiresAt + ms).review).toBe(isAllowed);
});

test('an inactive answer gets no grace period, even before expiresAt', () => {
    expect(getSubscriptionStatus(buildCache(false, NOW + millisecondsInDay), NOW)).toBe('lapsed');
});

test('an active answer holds when the device clock is far past expiresAt', () => {
    const cache = buildCache(true, NOW - 365 * millisecondsInDay);

    expect(getAccessEndTime(cache)).toBe(NOW + GRACE_PERIOD_MS);
});

test('an active entitlement without expiresAt never ends', () => {
    expect(getSubscriptionStatus(buildCache(true, null), NOW * 2)).toBe('active');
});
