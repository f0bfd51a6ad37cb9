import type { Permissions } from '@/services/entitlement/permissions';

import type { TimeOfDay, TimeRange } from './timeOfDay';

export const REMINDER_KINDS = ['fixed', 'window'] as const;
export const REMINDER_SOURCES = ['all', 'favorites', 'review'] as const;
export type ReminderSource = (typeof REMINDER_SOURCES)[number];

export type SlotTiming =
    | { kind: 'fixed'; time: TimeOfDay }
    | { kind: 'window'; windowStart: TimeOfDay; windowEnd: TimeOfDay };

export type ReminderSlot = SlotTiming & { id: string; enabled: boolean; source: ReminderSource };

export interface ReminderSettings {
    slots: ReminderSlot[];
    /** `quietStart` and `quietEnd` keep their values while this is false. */
    hasQuietHours: boolean;
    quietStart: TimeOfDay;
    quietEnd: TimeOfDay;
}

export const DEFAULT_REMINDER_TIME = '08:00';

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
    slots: [],
    hasQuietHours: false,
    quietStart: '22:00',
    quietEnd: '07:00',
};

/** The range of a fixed slot is empty. */
export function getSlotRange(slot: SlotTiming): TimeRange {
    return slot.kind === 'fixed'
        ? { start: slot.time, end: slot.time }
        : { start: slot.windowStart, end: slot.windowEnd };
}

export function getQuietRange(settings: ReminderSettings): TimeRange | null {
    return settings.hasQuietHours ? { start: settings.quietStart, end: settings.quietEnd } : null;
}

/** The settings that apply. Without the subscription, slot 1 is fixed and draws on all notes. */
export function getEffectiveSettings(
    settings: ReminderSettings,
    permissions: Permissions,
): ReminderSettings {
    const slots = settings.slots.slice(0, permissions.maxReminderSlots);
    return permissions.reminders
        ? { ...settings, slots }
        : { ...settings, slots: slots.map(toFreeSlot), hasQuietHours: false };
}

function toFreeSlot(slot: ReminderSlot): ReminderSlot {
    const { id, enabled } = slot;
    return { id, enabled, kind: 'fixed', time: getSlotRange(slot).start, source: 'all' };
}
