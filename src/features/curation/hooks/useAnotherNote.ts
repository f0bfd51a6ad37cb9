import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { useLibrary } from '@/hooks/useLibrary';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { useServices } from '@/hooks/useServices';
import { selectNoteId } from '@/services/dailyPick/selectNoteId';

/** Draws notes other than the pick, and repeats none until all have been shown. */
export function useAnotherNote(pickId: string) {
    const { t } = useTranslation();
    const library = useLibrary();
    const { random } = useServices();
    const [shownIds, setShownIds] = useState<string[]>([]);
    const currentIds = shownIds.slice(-1);
    const { data: notes } = useLibraryQuery(
        ['anotherNote', currentIds],
        () => library.notes.getNotes(currentIds),
        { placeholderData: keepPreviousData },
    );

    const selectExcept = (noteIds: string[]) =>
        selectNoteId(library, { source: 'all', random, excludedNoteIds: [pickId, ...noteIds] });

    const { mutate: showAnother } = useMutation({
        mutationFn: async () => {
            const unseenId = await selectExcept(shownIds);
            if (unseenId) return setShownIds([...shownIds, unseenId]);
            const repeatedId = await selectExcept(currentIds);
            if (repeatedId) return setShownIds([repeatedId]);
            showToast(t('curation.another.none'));
        },
    });

    return { anotherNote: notes?.[0], showAnother, showPick: () => setShownIds([]) };
}
