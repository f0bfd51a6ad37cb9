import { z } from 'zod';

import { createDailyPickPlanner } from '@/services/dailyPick/dailyPickPlanner';
import type { Library } from '@/services/database/library';
import type { Clock, RandomSource } from '@/services/system';
import type { DailyPick } from '@/types/library';

import { createPersistedStore } from './createPersistedStore';

type Planner = ReturnType<typeof createDailyPickPlanner>;

const schema = z.object({ picks: z.array(z.object({ date: z.iso.date(), noteId: z.string() })) });

export const usePickHistoryStore = createPersistedStore<{ picks: DailyPick[] }>(
    { name: 'pickHistory', version: 1, schema },
    { picks: [] },
);

const persistedHistory = {
    getPicks: () => usePickHistoryStore.getState().picks,
    setPicks: (picks: DailyPick[]) => void usePickHistoryStore.setState({ picks }),
};

function createMemoryHistory(): typeof persistedHistory {
    let storedPicks: DailyPick[] = [];
    return {
        getPicks: () => storedPicks,
        setPicks: (picks) => void (storedPicks = picks),
    };
}

const plannersByLibrary = new WeakMap<Library, Planner>();

/** Returns the one planner of `library`, so that Home, reminders and widgets agree. */
export function getDailyPickPlanner(
    library: Library,
    { clock, random }: { clock: Clock; random: RandomSource },
): Planner {
    let planner = plannersByLibrary.get(library);
    if (!planner) {
        const history = library.isReadOnly ? createMemoryHistory() : persistedHistory;
        planner = createDailyPickPlanner({ library, clock, random, history });
        plannersByLibrary.set(library, planner);
    }
    return planner;
}
