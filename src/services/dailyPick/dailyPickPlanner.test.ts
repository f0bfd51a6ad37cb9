import type { DailyPick } from '@/types/library';
import { createTestClock, createTestLibrary, mergeIntoLibrary } from '@dev/testing/library';
import { buildBook, buildNotes } from '@dev/testing/libraryFactories';

import { createDailyPickPlanner } from './dailyPickPlanner';
import { createSeededRandom } from './seededRandom';

/** Local time, counted in days from 1 March 2027. */
function getLocalTime(dayIndex: number, hour = 9, minute = 0) {
    return new Date(2027, 2, 1 + dayIndex, hour, minute).getTime();
}

async function createFixture(noteCount: number) {
    const library = await createTestLibrary({ books: [buildBook()], notes: buildNotes(noteCount) });
    const clock = createTestClock(getLocalTime(0));
    const random = createSeededRandom('test');
    let storedPicks: DailyPick[] = [];
    const history = {
        getPicks: () => storedPicks,
        setPicks: (picks: DailyPick[]) => {
            storedPicks = picks;
        },
    };
    const createPlanner = () => createDailyPickPlanner({ library, clock, random, history });
    return { library, clock, history, createPlanner, planner: createPlanner() };
}

function getNoteIds(picks: DailyPick[]) {
    return picks.map((pick) => pick.noteId);
}

describe('refreshPicks', () => {
    it('returns today and the next 7 days', async () => {
        const { planner } = await createFixture(100);

        const picks = await planner.refreshPicks();

        expect(picks.map((pick) => pick.date)).toEqual(
            [1, 2, 3, 4, 5, 6, 7, 8].map((day) => `2027-03-0${day}`),
        );
    });

    it('returns no picks for an empty library', async () => {
        const { planner } = await createFixture(0);

        expect(await planner.refreshPicks()).toEqual([]);
    });

    it('returns the same picks when the app is opened twice on one day', async () => {
        const { clock, createPlanner } = await createFixture(100);
        clock.setTime(getLocalTime(0, 0, 1));
        const firstPicks = await createPlanner().refreshPicks();

        clock.setTime(getLocalTime(0, 23, 59));

        expect(await createPlanner().refreshPicks()).toEqual(firstPicks);
    });

    it('gives concurrent callers the same picks', async () => {
        const { planner } = await createFixture(100);

        const [first, second] = await Promise.all([planner.refreshPicks(), planner.refreshPicks()]);

        expect(second).toEqual(first);
    });

    it('follows the plan on a later day', async () => {
        const { clock, planner } = await createFixture(100);
        const plannedPicks = await planner.refreshPicks();

        clock.setTime(getLocalTime(3, 0));

        expect((await planner.refreshPicks()).slice(0, 5)).toEqual(plannedPicks.slice(3));
    });

    it.each([1, 8])(
        'repeats none of 31 notes within 30 days when opened every %i days',
        async (intervalDays) => {
            const { clock, planner } = await createFixture(31);
            const shownPicks = [];

            for (let dayIndex = 0; dayIndex < 64; dayIndex += intervalDays) {
                clock.setTime(getLocalTime(dayIndex));
                shownPicks.push(...(await planner.refreshPicks()).slice(0, intervalDays));
            }

            const noteIds = getNoteIds(shownPicks);
            const repeatedIds = noteIds.filter((noteId, index) =>
                noteIds.slice(Math.max(0, index - 30), index).includes(noteId),
            );
            expect(noteIds).toHaveLength(64);
            expect(repeatedIds).toEqual([]);
        },
    );

    it('alternates between two notes', async () => {
        const { planner } = await createFixture(2);

        const noteIds = getNoteIds(await planner.refreshPicks());

        const [first, second] = noteIds;
        expect(second).not.toBe(first);
        expect(noteIds).toEqual([first, second, first, second, first, second, first, second]);
    });

    it('repeats the only note', async () => {
        const { planner } = await createFixture(1);

        const noteIds = getNoteIds(await planner.refreshPicks());

        expect(noteIds).toEqual(Array(8).fill(buildNotes(1)[0]?.id));
    });

    it("keeps today's pick and replans the other days after a library change", async () => {
        const { library, planner } = await createFixture(2);
        const oldPicks = await planner.refreshPicks();

        await mergeIntoLibrary(library, { notes: buildNotes(500) });
        library.notifyChange({ origin: 'import' });
        const newPicks = await planner.refreshPicks();

        expect(newPicks[0]).toEqual(oldPicks[0]);
        expect(new Set(getNoteIds(newPicks)).size).toBe(8);
    });

    it.each([0, 3])('replaces the pick of day %i when its note is removed', async (dayIndex) => {
        const { library, createPlanner } = await createFixture(100);
        const removedId = getNoteIds(await createPlanner().refreshPicks())[dayIndex]!;

        await library.notes.setRemoved(removedId, true);
        const noteIds = getNoteIds(await createPlanner().refreshPicks());

        expect(noteIds).toHaveLength(8);
        expect(noteIds).not.toContain(removedId);
    });

    it("keeps a day's pick when the clock goes back to that day", async () => {
        const { clock, planner } = await createFixture(100);
        const [firstDayPick] = await planner.refreshPicks();
        clock.setTime(getLocalTime(1));
        await planner.refreshPicks();

        clock.setTime(getLocalTime(0));

        expect((await planner.refreshPicks())[0]).toEqual(firstDayPick);
    });

    it('stores at most 30 past picks', async () => {
        const { clock, history, planner } = await createFixture(100);

        for (let dayIndex = 0; dayIndex < 70; dayIndex += 7) {
            clock.setTime(getLocalTime(dayIndex));
            await planner.refreshPicks();
        }

        expect(history.getPicks()).toHaveLength(38);
    });
});
