import { millisecondsInDay } from 'date-fns/constants';

import {
    advanceReviewItem,
    getLastShownTime,
    isReviewDue,
    type ReviewItem,
} from './reviewSchedule';

const NOW = new Date(2027, 0, 10, 12).getTime();

const newItem: ReviewItem = {
    noteId: 'note',
    state: 'active',
    addedAt: NOW,
    nextDueAt: NOW,
    intervalDays: 1,
    timesShown: 0,
};

test.each([
    ['active', -1, false],
    ['active', 0, true],
    ['paused', 0, false],
    ['paused', 365 * millisecondsInDay, false],
] as const)('an item that is %s, %i ms after nextDueAt, is due: %s', (state, ms, isDue) => {
    expect(isReviewDue({ ...newItem, state }, NOW + ms)).toBe(isDue);
});

test('the waits between showings are 1, 2, 4 … 60 days', () => {
    let item = newItem;
    const waitDays = Array.from({ length: 9 }, () => {
        const shownAt = item.nextDueAt;
        item = advanceReviewItem(item, shownAt);
        return Math.round((item.nextDueAt - shownAt) / millisecondsInDay);
    });

    expect(waitDays).toEqual([1, 2, 4, 8, 16, 32, 60, 60, 60]);
});

test('the wait of an overdue item starts when it is shown', () => {
    const shownAt = new Date(2027, 0, 20, 9).getTime();

    expect(advanceReviewItem(newItem, shownAt)).toEqual({
        ...newItem,
        nextDueAt: new Date(2027, 0, 21, 9).getTime(),
        intervalDays: 2,
        timesShown: 1,
    });
});

test('an item that is not due does not advance', () => {
    expect(advanceReviewItem(newItem, NOW - 1)).toEqual(newItem);
});

test('an item that was never shown has no last shown time', () => {
    expect(getLastShownTime(newItem)).toBeNull();
});

test('getLastShownTime returns the time of each showing', () => {
    let item = newItem;
    for (let showingCount = 0; showingCount < 9; showingCount += 1) {
        const shownAt = item.nextDueAt + 3 * millisecondsInDay;
        item = advanceReviewItem(item, shownAt);

        expect(getLastShownTime(item)).toBe(shownAt);
    }
});
