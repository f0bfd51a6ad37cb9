import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { useLibrary } from '@/hooks/useLibrary';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import {
    countDuplicatePairs,
    dismissDuplicatePair,
    keepNewerNotes,
    undoResolution,
    type DuplicateResolution,
} from '@/services/duplicates/duplicatePairs';

export function useDuplicateCounts() {
    const { data } = useLibraryQuery(['duplicateCounts'], countDuplicatePairs);
    return data ?? { pairCount: 0, bulkCount: 0 };
}

export function useDuplicateActions() {
    const { t } = useTranslation();
    const library = useLibrary();
    const undo = useMutation({
        mutationFn: (resolution: DuplicateResolution) => undoResolution(library, resolution),
    });
    const keepNewer = useMutation({
        mutationFn: (olderNoteId: string | undefined) => keepNewerNotes(library, olderNoteId),
        onSuccess: (resolution) => {
            const count = resolution.removedNoteIds.length;
            // A second tap on the same button must not replace the toast that holds the Undo.
            if (count === 0) return;
            showToast(t('curation.duplicates.resolved', { count }), {
                label: t('common.undo'),
                onPress: () => undo.mutate(resolution),
            });
        },
    });
    const keepBoth = useMutation({
        mutationFn: (olderNoteId: string) => dismissDuplicatePair(library, olderNoteId),
    });
    return { keepNewer, keepBoth };
}
