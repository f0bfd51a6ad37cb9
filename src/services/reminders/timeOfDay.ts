import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

/** A wall-clock time, `HH:mm`. */
export type TimeOfDay = string;

/** Crosses midnight when `end` is before `start`, and is empty when they are equal. */
export interface TimeRange {
    start: TimeOfDay;
    end: TimeOfDay;
}

export function toMinuteOfDay(time: TimeOfDay): number {
    return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

export function toTimeOfDay(time: number | Date): TimeOfDay {
    return lightFormat(time, 'HH:mm');
}

/** For pickers and formatters. The date has no daylight-saving change, so every time exists. */
export function toReferenceDate(time: TimeOfDay): Date {
    return new Date(2026, 0, 15, 0, toMinuteOfDay(time));
}

export function countRangeMinutes({ start, end }: TimeRange): number {
    return (toMinuteOfDay(end) - toMinuteOfDay(start) + minutesInDay) % minutesInDay;
}

/** `start` is inside the range and `end` is outside. */
export function isInRange(time: TimeOfDay, range: TimeRange): boolean {
    return countRangeMinutes({ start: range.start, end: time }) < countRangeMinutes(range);
}

export function addMinutesToTime(time: TimeOfDay, minuteCount: number): TimeOfDay {
    return toTimeOfDay(addMinutes(toReferenceDate(time), minuteCount));
}
