import { keepPreviousData } from '@tanstack/react-query';

import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { useServices } from '@/hooks/useServices';
import { loadYearInsights } from '@/services/insights/yearInsights';

/** The insights of `selectedYear`, by default of the latest year with notes; null if there is none. */
export function useYearInsights(selectedYear: number | undefined) {
    const { clock } = useServices();
    return useLibraryQuery(
        ['insights', selectedYear],
        (library) =>
            loadYearInsights(library, selectedYear ?? new Date(clock.getTime()).getFullYear()),
        { placeholderData: keepPreviousData },
    );
}
