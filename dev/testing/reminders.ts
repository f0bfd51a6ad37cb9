import { lightFormat } from 'date-fns/lightFormat';

import { createI18n } from '@/i18n';
import { createDailyPickPlanner } from '@/services/dailyPick/dailyPickPlanner';
import { createSeededRandom } from '@/services/dailyPick/seededRandom';
import type { Library } from '@/services/database/library';
import {
    DEFAULT_REMINDER_SETTINGS,
    type ReminderSettings,
    type ReminderSlot,
    type ReminderSource,
} from '@/services/reminders/reminderSettings';
import type { ScheduleContext } from '@/services/schedules/scheduleContext';

import { buildEntitlementCache } from '../billing/presets';

/** Parses `YYYY-MM-DD HH:mm` in the local time zone. */
export function parseLocalTime(text: string): number {
    return new Date(text.replace(' ', 'T')).getTime();
}

export function formatLocalTime(time: number): string {
    return lightFormat(time, 'yyyy-MM-dd HH:mm');
}

/** `timing` is `08:00` for a fixed slot and `12:00-14:00` for a window. */
export function buildSlot(timing: string, source: ReminderSource = 'all'): ReminderSlot {
    const [start = timing, end] = timing.split('-');
    const slot = { id: `${source} ${timing}`, enabled: true, source };
    return end
        ? { ...slot, kind: 'window', windowStart: start, windowEnd: end }
        : { ...slot, kind: 'fixed', time: start };
}

/** `quietHours` has the form `22:00-07:00`. */
export function buildSettings(slots: ReminderSlot[], quietHours?: string): ReminderSettings {
    const [quietStart, quietEnd] = quietHours?.split('-') ?? [];
    return quietStart && quietEnd
        ? { slots, hasQuietHours: true, quietStart, quietEnd }
        : { ...DEFAULT_REMINDER_SETTINGS, slots };
}

/** The context of a subscriber, with picks planned from `now`. */
export async function buildScheduleContext(
    library: Library,
    now: number,
): Promise<ScheduleContext> {
    const planner = createDailyPickPlanner({
        library,
        clock: { getTime: () => now },
        random: createSeededRandom('picks'),
        history: { getPicks: () => [], setPicks: () => undefined },
    });
    return {
        library,
        now,
        picks: await planner.refreshPicks(),
        entitlement: buildEntitlementCache('subscriber', now),
        t: createI18n('en').t,
    };
}
