import { keepPreviousData } from '@tanstack/react-query';

import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { useServices } from '@/hooks/useServices';
import { formatLocalDate } from '@/services/dailyPick/localDate';
import { getDailyPickPlanner } from '@/stores/dailyPickPlanners';

/** The pick for the local day of `now`; null when no note can be picked. */
export function useDailyPick(now: number) {
    const services = useServices();
    return useLibraryQuery(
        ['dailyPick', formatLocalDate(now)],
        async (library) => {
            const [pick] = await getDailyPickPlanner(library, services).refreshPicks();
            return pick ? library.notes.getNote(pick.noteId) : null;
        },
        { placeholderData: keepPreviousData },
    );
}
