import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import { formatLocalDate } from '@/services/dailyPick/localDate';
import { createSeededRandom } from '@/services/dailyPick/seededRandom';
import {
    type EntitlementCache,
    getAccessEndTime,
    getPermissions,
} from '@/services/entitlement/permissions';

import {
    getEffectiveSettings,
    getQuietRange,
    getSlotRange,
    type ReminderSettings,
    type ReminderSlot,
    type ReminderSource,
} from './reminderSettings';
import {
    countRangeMinutes,
    isInRange,
    type TimeRange,
    toMinuteOfDay,
    toTimeOfDay,
} from './timeOfDay';

const SCHEDULED_DAY_COUNT = 7;
const MIN_SPACING_MS = 10 * millisecondsInMinute;

/** A window and then quiet hours can each move an occurrence past a midnight. */
export const MAX_DELAY_DAY_COUNT = 2;

/** One slot on one local date. */
export interface Occurrence {
    /** Survives a change of time zone, quiet hours or entitlement, but not of the start time. */
    id: string;
    fireAt: number;
    source: ReminderSource;
}

/** Lists the occurrences of the 7 days after `now` in time order, with a foreseeable lapse. */
export function planOccurrences(
    settings: ReminderSettings,
    entitlement: EntitlementCache,
    now: number,
): Occurrence[] {
    const horizon = addDays(now, SCHEDULED_DAY_COUNT).getTime();
    const lapseTime = getAccessEndTime(entitlement) ?? Infinity;
    const listPermittedAt = (time: number) =>
        listOccurrences(getEffectiveSettings(settings, getPermissions(entitlement, time)), now);

    const isLapseAhead = now < lapseTime && lapseTime <= horizon;
    const occurrences = isLapseAhead
        ? joinAtLapse(listPermittedAt(now), listPermittedAt(lapseTime), lapseTime)
        : listPermittedAt(now);
    return occurrences.filter(({ fireAt }) => now < fireAt && fireAt <= horizon);
}

function joinAtLapse(subscribed: Occurrence[], lapsed: Occurrence[], lapseTime: number) {
    const beforeLapse = subscribed.filter(({ fireAt }) => fireAt < lapseTime);
    const afterLapse = lapsed.filter(
        ({ id, fireAt }) =>
            fireAt >= lapseTime &&
            beforeLapse.every(
                (other) => other.id !== id && fireAt - other.fireAt >= MIN_SPACING_MS,
            ),
    );
    return [...beforeLapse, ...afterLapse];
}

/** Depends on the local date of `now` and not on its time, so reopening the app moves nothing. */
function listOccurrences(settings: ReminderSettings, now: number): Occurrence[] {
    const slots = settings.slots.filter((slot) => slot.enabled);
    const occurrences: Occurrence[] = [];
    for (let dayOffset = -MAX_DELAY_DAY_COUNT; dayOffset <= SCHEDULED_DAY_COUNT; dayOffset += 1) {
        occurrences.push(...slots.map((slot) => createOccurrence(slot, addDays(now, dayOffset))));
    }

    // Both rules only delay and preserve the order, so one pass in time order satisfies both.
    const quietRange = getQuietRange(settings);
    let earliestTime = -Infinity;
    return occurrences
        .sort((first, second) => first.fireAt - second.fireAt)
        .map((occurrence) => {
            const fireAt = skipQuietHours(Math.max(occurrence.fireAt, earliestTime), quietRange);
            earliestTime = fireAt + MIN_SPACING_MS;
            return { ...occurrence, fireAt };
        });
}

function createOccurrence(slot: ReminderSlot, day: Date): Occurrence {
    const range = getSlotRange(slot);
    const id = `${slot.id}/${formatLocalDate(day)}/${range.start}`;
    const offsetMinutes = Math.floor(createSeededRandom(id)() * countRangeMinutes(range));
    const minute = toMinuteOfDay(range.start) + offsetMinutes;
    const fireAt = new Date(day.getFullYear(), day.getMonth(), day.getDate(), 0, minute).getTime();
    return { id, fireAt, source: slot.source };
}

/** Returns the first time from `time` that is outside `quietRange`. */
function skipQuietHours(time: number, quietRange: TimeRange | null): number {
    if (!quietRange) return time;
    const timeOfDay = toTimeOfDay(time);
    if (!isInRange(timeOfDay, quietRange)) return time;
    // Stops at each full hour, where daylight saving can move the wall clock.
    const stepMinutes = Math.min(
        countRangeMinutes({ start: timeOfDay, end: quietRange.end }),
        minutesInHour - (toMinuteOfDay(timeOfDay) % minutesInHour),
    );
    return skipQuietHours(time + stepMinutes * millisecondsInMinute, quietRange);
}
