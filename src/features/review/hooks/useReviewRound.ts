import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { useLibrary } from '@/hooks/useLibrary';
import { useServices } from '@/hooks/useServices';
import { readReviewStep } from '@/services/review/reviewRound';
import type { NoteWithBook } from '@/types/library';

/** One round of review. Mount the component again for the next round. */
export function useReviewRound() {
    const library = useLibrary();
    const { clock } = useServices();
    const roundId = useId();
    const [shownNotes, setShownNotes] = useState<NoteWithBook[]>([]);

    // The key omits the library's id: showing a card changes the library, and a refetch would then
    // replace that card with the next one.
    const stepQuery = useQuery({
        queryKey: ['reviewStep', roundId, shownNotes.length],
        queryFn: () => readReviewStep(library, shownNotes.length, clock.getTime()),
        placeholderData: keepPreviousData,
        gcTime: 0,
    });

    function showNextCard() {
        const step = stepQuery.data;
        if (step?.kind === 'card' && !stepQuery.isPlaceholderData) {
            setShownNotes([...shownNotes, step.entry.note]);
        }
    }

    return { stepQuery, shownNotes, showNextCard };
}
