import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import * as fc from 'fast-check';

import { buildEntitlementCache, type EntitlementPreset } from '@dev/billing/presets';
import { buildSettings, buildSlot, formatLocalTime, parseLocalTime } from '@dev/testing/reminders';
import { setTimeZone } from '@dev/testing/timeZone';

import { planOccurrences } from './planOccurrences';
import type { ReminderSettings } from './reminderSettings';

beforeEach(() => setTimeZone('America/New_York'));

function planForSettings(
    settings: ReminderSettings,
    now: number,
    preset: EntitlementPreset = 'subscriber',
) {
    return planOccurrences(settings, buildEntitlementCache(preset, now), now);
}

function planTimes(
    settings: ReminderSettings,
    now = '2027-01-10 00:00',
    preset?: EntitlementPreset,
) {
    return planForSettings(settings, parseLocalTime(now), preset).map(({ fireAt }) =>
        formatLocalTime(fireAt),
    );
}

const getTimeOfDay = (localTime: string) => localTime.slice(11);

/** An entitlement whose grace period ends at `localTime`. */
function buildEntitlementEndingAt(localTime: string) {
    const expiresAt = parseLocalTime(localTime) - 3 * millisecondsInDay;
    return { entitlement: { active: true, trial: false, expiresAt }, checkedAt: 0 };
}

test.each([
    ['07:59', '2027-01-10 08:00', '2027-01-16 08:00'],
    ['08:00', '2027-01-11 08:00', '2027-01-17 08:00'],
])('at %s, an 08:00 slot is planned 7 times, from %s to %s', (time, first, last) => {
    const times = planTimes(buildSettings([buildSlot('08:00')]), `2027-01-10 ${time}`);

    expect([times.length, times[0], times.at(-1)]).toEqual([7, first, last]);
});

test('a disabled slot is not planned', () => {
    expect(planTimes(buildSettings([{ ...buildSlot('08:00'), enabled: false }]))).toEqual([]);
});

describe('a window', () => {
    function planYearOfTimes(settings: ReminderSettings) {
        return Array.from({ length: 52 }, (_, weekIndex) =>
            planForSettings(settings, new Date(2027, 0, 1 + 7 * weekIndex, 9).getTime()),
        ).flatMap((week) => week.map(({ fireAt }) => getTimeOfDay(formatLocalTime(fireAt))));
    }

    test('spreads its times evenly', () => {
        const times = planYearOfTimes(buildSettings([buildSlot('12:00-16:00')]));

        const countsByHour = Object.groupBy(times, (time) => time.slice(0, 2));
        expect(Object.keys(countsByHour)).toEqual(['12', '13', '14', '15']);
        for (const hourTimes of Object.values(countsByHour)) {
            expect(hourTimes!.length / times.length).toBeCloseTo(0.25, 1);
        }
    });

    test('can cross midnight', () => {
        const times = planYearOfTimes(buildSettings([buildSlot('23:00-01:00')]));

        expect(new Set(times.map((time) => time.slice(0, 2)))).toEqual(new Set(['23', '00']));
    });

    test('of 21:00-23:00 with quiet hours of 22:00-07:00 fires before 22:00 or at 07:00', () => {
        const times = planYearOfTimes(buildSettings([buildSlot('21:00-23:00')], '22:00-07:00'));

        const kinds = times.map((time) => (time.startsWith('21:') ? 'before 22:00' : time));
        expect(new Set(kinds)).toEqual(new Set(['before 22:00', '07:00']));
    });

    test('keeps its wall-clock times in another time zone', () => {
        const settings = buildSettings([buildSlot('12:00-14:00')]);
        const timesInNewYork = planTimes(settings);

        setTimeZone('Asia/Taipei');

        expect(planTimes(settings)).toEqual(timesInNewYork);
    });
});

test.each([
    ['21:59', '22:00-07:00', '2027-01-10 21:59'],
    ['22:00', '22:00-07:00', '2027-01-11 07:00'],
    ['03:00', '22:00-07:00', '2027-01-11 07:00'],
    ['07:00', '22:00-07:00', '2027-01-11 07:00'],
    ['13:30', '13:00-14:45', '2027-01-10 14:45'],
    ['13:00', '13:00-13:00', '2027-01-10 13:00'],
])('a slot at %s with quiet hours of %s next fires at %s', (time, quietHours, expectedTime) => {
    const times = planTimes(buildSettings([buildSlot(time)], quietHours), '2027-01-10 12:00');

    expect(times[0]).toBe(expectedTime);
});

test("last night's reminder stays planned when the app opens during quiet hours", () => {
    const times = planTimes(buildSettings([buildSlot('23:00')], '22:00-07:00'), '2027-01-10 06:00');

    expect(times[0]).toBe('2027-01-10 07:00');
});

test.each([
    [['08:04', '08:00'], undefined, ['08:00', '08:10']],
    [['08:00', '08:10'], undefined, ['08:00', '08:10']],
    [['08:00', '08:05', '08:15'], undefined, ['08:00', '08:10', '08:20']],
    [['23:57', '00:02'], undefined, ['23:57', '00:07']],
    [['22:30', '23:30'], '22:00-07:00', ['07:00', '07:10']],
    [['21:55', '21:58'], '22:00-07:00', ['21:55', '07:00']],
])('slots at %j with quiet hours of %s fire at %j', (slotTimes, quietHours, expectedTimes) => {
    const settings = buildSettings(
        slotTimes.map((time) => buildSlot(time)),
        quietHours,
    );

    const times = planTimes(settings, '2027-01-10 07:30').slice(0, slotTimes.length);

    expect(times.map(getTimeOfDay)).toEqual(expectedTimes);
});

describe.each([
    ['starts', '2027-03-13 12:00'],
    ['ends', '2027-11-06 12:00'],
])('when daylight saving %s', (_change, now) => {
    test('a fixed slot keeps its wall-clock time', () => {
        const times = planTimes(buildSettings([buildSlot('08:00')]), now);

        expect(times.map(getTimeOfDay)).toEqual(Array(7).fill('08:00'));
    });

    test('quiet hours end at their wall-clock time', () => {
        const times = planTimes(buildSettings([buildSlot('23:00')], '22:00-07:00'), now);

        expect(times.map(getTimeOfDay)).toEqual(Array(7).fill('07:00'));
    });
});

test('a time that daylight saving skips fires an hour later on the wall clock', () => {
    const times = planTimes(buildSettings([buildSlot('02:30')]), '2027-03-13 12:00');

    expect(times.slice(0, 2)).toEqual(['2027-03-14 03:30', '2027-03-15 02:30']);
});

test('a time that daylight saving repeats fires once', () => {
    const times = planTimes(buildSettings([buildSlot('01:30')]), '2027-11-06 12:00');

    expect(times.slice(0, 2)).toEqual(['2027-11-07 01:30', '2027-11-08 01:30']);
});

describe('without the subscription', () => {
    const settings = buildSettings(
        [buildSlot('22:30-23:30', 'favorites'), buildSlot('12:00')],
        '22:00-07:00',
    );

    test('only slot 1 fires, at the start of its window and from all notes', () => {
        const occurrences = planForSettings(settings, parseLocalTime('2027-01-10 00:00'), 'lapsed');

        expect(
            occurrences.map(({ fireAt, source }) => [
                getTimeOfDay(formatLocalTime(fireAt)),
                source,
            ]),
        ).toEqual(Array(7).fill(['22:30', 'all']));
    });

    test('the plan changes at the end of the grace period', () => {
        const entitlement = buildEntitlementEndingAt('2027-01-11 13:00');

        const occurrences = planOccurrences(
            settings,
            entitlement,
            parseLocalTime('2027-01-11 00:00'),
        );

        expect(occurrences.slice(0, 4).map(({ fireAt }) => formatLocalTime(fireAt))).toEqual([
            '2027-01-11 07:00',
            '2027-01-11 12:00',
            '2027-01-11 22:30',
            '2027-01-12 22:30',
        ]);
    });
});

describe.each(['America/New_York', 'Europe/London', 'Australia/Lord_Howe', 'America/Santiago'])(
    'any settings in %s',
    (timeZone) => {
        beforeEach(() => setTimeZone(timeZone));

        const timeOfDay = fc
            .nat(24 * 60 - 1)
            .map((minute) => new Date(minute * millisecondsInMinute).toISOString().slice(11, 16));
        const timeRange = fc.tuple(timeOfDay, timeOfDay).map((times) => times.join('-'));
        const anySettings = fc
            .tuple(fc.uniqueArray(fc.oneof(timeOfDay, timeRange), { maxLength: 5 }), timeRange)
            .map(([timings, quietHours]) =>
                buildSettings(
                    timings.map((timing) => buildSlot(timing)),
                    quietHours,
                ),
            );
        const anyTime = fc.integer({ min: Date.UTC(2027, 2, 1), max: Date.UTC(2027, 10, 14) });

        function assertForAll(predicate: (settings: ReminderSettings, now: number) => void) {
            fc.assert(fc.property(anySettings, anyTime, predicate), { seed: 1, numRuns: 100 });
        }

        test('never fire in quiet hours', () => {
            assertForAll((settings, now) => {
                const { quietStart, quietEnd } = settings;
                const quietTimes = planForSettings(settings, now)
                    .map(({ fireAt }) => getTimeOfDay(formatLocalTime(fireAt)))
                    .filter((time) =>
                        quietStart <= quietEnd
                            ? quietStart <= time && time < quietEnd
                            : quietStart <= time || time < quietEnd,
                    );
                expect(quietTimes).toEqual([]);
            });
        });

        test('keep 10 minutes between unique occurrences, also across a lapse', () => {
            assertForAll((settings, now) => {
                const entitlement = buildEntitlementEndingAt(formatLocalTime(now + 2e8));
                const occurrences = planOccurrences(settings, entitlement, now);
                const gaps = occurrences
                    .slice(1)
                    .map(({ fireAt }, index) => fireAt - occurrences[index]!.fireAt);
                expect(Math.min(...gaps)).toBeGreaterThanOrEqual(10 * millisecondsInMinute);
                expect(new Set(occurrences.map(({ id }) => id)).size).toBe(occurrences.length);
            });
        });

        test("stay within iOS's limit of 64 pending notifications", () => {
            assertForAll((settings, now) =>
                expect(planForSettings(settings, now).length).toBeLessThan(64),
            );
        });

        test('keep every time when the app reopens on the same day', () => {
            assertForAll((settings, now) => {
                const startOfToday = new Date(now).setHours(0, 0, 0, 0);
                const remaining = planForSettings(settings, startOfToday).filter(
                    ({ fireAt }) => fireAt > now,
                );
                expect(planForSettings(settings, now).slice(0, remaining.length)).toEqual(
                    remaining,
                );
            });
        });
    },
);
