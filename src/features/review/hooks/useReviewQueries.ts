import { keepPreviousData } from '@tanstack/react-query';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useServices } from '@/hooks/useServices';
import { createReviewRepository } from '@/services/review/reviewRepository';

export function useReviewSummary() {
    const { clock } = useServices();
    // The key recounts each minute. The count reads the clock, as a new item is due at once.
    return useLibraryQuery(
        ['reviewSummary', useCurrentTime()],
        (library) => createReviewRepository(library).getSummary(clock.getTime()),
        { placeholderData: keepPreviousData },
    );
}

export function useReviewEntries() {
    return usePagedQuery(['reviewEntries'], (library, cursor) =>
        createReviewRepository(library).listEntries(cursor),
    );
}

/** The data is null when the note is not in review. */
export function useReviewItem(noteId: string) {
    return useLibraryQuery(['reviewItem', noteId], (library) =>
        createReviewRepository(library).getItem(noteId),
    );
}
