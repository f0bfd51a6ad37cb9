import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { useLibrary } from '@/hooks/useLibrary';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { useWriteGuard } from '@/hooks/useWriteGuard';

/** Removes or restores a note or a book, and confirms it in a toast. A removal offers Undo. */
export function useRemoval(kind: 'note' | 'book') {
    const { t } = useTranslation();
    const library = useLibrary();
    const guardWrite = useWriteGuard();
    const repository = kind === 'note' ? library.notes : library.books;

    const { mutate: restoreRecord } = useMutation({
        mutationFn: (id: string) => repository.setRemoved(id, false),
        onSuccess: () => showToast(t(`curation.${kind}.restored`)),
    });
    const { mutate } = useMutation({
        mutationFn: ({ id }: { id: string; onRemoved?: () => void }) =>
            repository.setRemoved(id, true),
        onSuccess: (_result, { id, onRemoved }) => {
            onRemoved?.();
            showToast(t(`curation.${kind}.removed`), {
                label: t('common.undo'),
                onPress: () => restoreRecord(id),
            });
        },
    });

    return {
        restoreRecord,
        removeRecord: (id: string, onRemoved?: () => void) =>
            guardWrite(() => mutate({ id, onRemoved })),
    };
}

export function useRemovedBooks() {
    return useLibraryQuery(['removedBooks'], ({ removed }) => removed.listBooks());
}
