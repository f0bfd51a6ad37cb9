import { addDays } from 'date-fns/addDays';

import type { Library } from '@/services/database/library';
import { countRows } from '@/services/database/sqlDatabase';
import { createSerialQueue } from '@/services/serialQueue';
import type { Clock, RandomSource } from '@/services/system';
import type { DailyPick } from '@/types/library';

import { formatLocalDate } from './localDate';
import { selectNoteId } from './selectNoteId';

const PLANNED_DAY_COUNT = 7;
const NO_REPEAT_PICK_COUNT = 30;

/** Holds past and planned picks in date order. */
interface PickHistory {
    getPicks(): readonly DailyPick[];
    setPicks(picks: DailyPick[]): void;
}

interface DailyPickPlannerOptions {
    library: Library;
    clock: Clock;
    random: RandomSource;
    history: PickHistory;
}

interface DailyPickPlanner {
    /** Resolves to today's pick and those of the next 7 days, or to none without a pickable note. */
    refreshPicks(): Promise<DailyPick[]>;
}

export function createDailyPickPlanner({
    library,
    clock,
    random,
    history,
}: DailyPickPlannerOptions): DailyPickPlanner {
    const enqueue = createSerialQueue();
    let hasLibraryChanged = false;
    library.subscribe(() => {
        hasLibraryChanged = true;
    });

    async function planPicks(): Promise<DailyPick[]> {
        const isPlanOutdated = hasLibraryChanged;
        hasLibraryChanged = false;

        const now = clock.getTime();
        const today = formatLocalDate(now);
        const storedPicks = history.getPicks();
        const pastPicks = storedPicks.filter((pick) => pick.date < today);
        const reusablePicks = await filterPickable(
            library,
            storedPicks.filter(({ date }) => date === today || (date > today && !isPlanOutdated)),
        );
        const excludedPickCount = await getExcludedPickCount(library);

        const picks = pastPicks.slice(-NO_REPEAT_PICK_COUNT);
        const pastPickCount = picks.length;
        for (let dayOffset = 0; dayOffset <= PLANNED_DAY_COUNT; dayOffset += 1) {
            const date = formatLocalDate(addDays(now, dayOffset));
            const excludedNoteIds = picks
                .slice(Math.max(0, picks.length - excludedPickCount))
                .map((pick) => pick.noteId);
            const storedNoteId = reusablePicks.find((pick) => pick.date === date)?.noteId;
            const noteId =
                storedNoteId && (date === today || !excludedNoteIds.includes(storedNoteId))
                    ? storedNoteId
                    : await selectNoteId(library, { source: 'all', random, excludedNoteIds });
            if (noteId !== null) {
                picks.push({ date, noteId });
            }
        }

        if (JSON.stringify(picks) !== JSON.stringify(storedPicks)) {
            history.setPicks(picks);
        }
        return picks.slice(pastPickCount);
    }

    return { refreshPicks: () => enqueue(planPicks) };
}

async function filterPickable({ database }: Library, picks: DailyPick[]): Promise<DailyPick[]> {
    const rows = await database.selectAll<{ id: string }>(
        'SELECT id FROM pickable_notes WHERE id IN (SELECT value FROM json_each(?))',
        [JSON.stringify(picks.map((pick) => pick.noteId))],
    );
    return picks.filter((pick) => rows.some((row) => row.id === pick.noteId));
}

/** Returns the number of preceding picks that a day must not repeat. */
async function getExcludedPickCount({ database }: Library): Promise<number> {
    const pickableCount = await countRows(
        database,
        `SELECT 1 FROM pickable_notes LIMIT ${NO_REPEAT_PICK_COUNT + 1}`,
    );
    if (pickableCount > NO_REPEAT_PICK_COUNT) {
        return NO_REPEAT_PICK_COUNT;
    }
    return pickableCount > 1 ? 1 : 0;
}
