import { useQuery } from '@tanstack/react-query';

import { useMyLibrary } from '@/hooks/useLibrary';
import { useServices } from '@/hooks/useServices';
import { selectNoteId } from '@/services/dailyPick/selectNoteId';
import type { ReminderSource } from '@/services/reminders/reminderSettings';
import { createReviewRepository } from '@/services/review/reviewRepository';

/** Whether each source of My Library has no note to send; undefined until that is known. */
export function useEmptySources(): Record<ReminderSource, boolean> | undefined {
    const library = useMyLibrary();
    const { random } = useServices();
    return useQuery({
        queryKey: [library.id, 'emptyReminderSources'],
        async queryFn() {
            const reviewEntries = await createReviewRepository(library).listDueEntries({
                time: Number.MAX_SAFE_INTEGER,
                limit: 1,
                skipsExcludedBooks: true,
            });
            return {
                all: !(await selectNoteId(library, { source: 'all', random })),
                favorites: !(await selectNoteId(library, { source: 'favorites', random })),
                review: reviewEntries.length === 0,
            };
        },
    }).data;
}
