import { addDays } from 'date-fns/addDays';

export const FIRST_INTERVAL_DAYS = 1;
const MAX_INTERVAL_DAYS = 60;

/** The most notes that one round of review shows. */
export const ROUND_SIZE = 10;

export type ReviewState = 'active' | 'paused';

export interface ReviewItem {
    noteId: string;
    state: ReviewState;
    addedAt: number;
    nextDueAt: number;
    /** The wait that the next showing starts. */
    intervalDays: number;
    timesShown: number;
}

export function isReviewDue(item: ReviewItem, time: number): boolean {
    return item.state === 'active' && item.nextDueAt <= time;
}

/** Returns `item` as it is after being shown at `time`. An item that is not due does not change. */
export function advanceReviewItem(item: ReviewItem, time: number): ReviewItem {
    if (!isReviewDue(item, time)) return item;
    return {
        ...item,
        // Calendar days keep the local time of day across a daylight-saving change.
        nextDueAt: addDays(time, item.intervalDays).getTime(),
        intervalDays: Math.min(item.intervalDays * 2, MAX_INTERVAL_DAYS),
        timesShown: item.timesShown + 1,
    };
}

/** Returns when `item` was last shown, or null if it never was. */
export function getLastShownTime({ nextDueAt, timesShown }: ReviewItem): number | null {
    if (timesShown === 0) return null;
    const lastIntervalDays = Math.min(
        FIRST_INTERVAL_DAYS * 2 ** (timesShown - 1),
        MAX_INTERVAL_DAYS,
    );
    return addDays(nextDueAt, -lastIntervalDays).getTime();
}
