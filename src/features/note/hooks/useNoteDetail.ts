import { keepPreviousData } from '@tanstack/react-query';

import { useLibraryQuery } from '@/hooks/useLibraryQuery';

/** The note and its position in its book; null if the library does not show the note. */
export function useNoteDetail(noteId: string) {
    return useLibraryQuery(
        ['noteDetail', noteId],
        async ({ notes }) => {
            const [note, position] = await Promise.all([
                notes.getNote(noteId),
                notes.getPosition(noteId),
            ]);
            return note && position ? { note, position } : null;
        },
        { placeholderData: keepPreviousData },
    );
}
