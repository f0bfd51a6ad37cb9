import { useMutation, useQueryClient } from '@tanstack/react-query';

import { playImpactHaptic } from '@/components/haptics';
import { useLibrary } from '@/hooks/useLibrary';
import { useWriteGuard } from '@/hooks/useWriteGuard';
import type { Note } from '@/types/library';

/** `isFavorite` changes at once, and changes back if the write fails. */
export function useFavorite(note: Note) {
    const library = useLibrary();
    const queryClient = useQueryClient();
    const guardWrite = useWriteGuard();
    const { mutate, isPending, variables } = useMutation({
        mutationFn: ({ id, favorite }: Pick<Note, 'id' | 'favorite'>) =>
            library.notes.setFavorite(id, favorite),
        // Stay pending until the refetch that the write started delivers the stored value.
        onSuccess: () =>
            queryClient.invalidateQueries({ queryKey: [library.id] }, { cancelRefetch: false }),
    });

    // A list recycles this hook's state for other notes.
    const isFavorite = isPending && variables.id === note.id ? variables.favorite : note.favorite;

    function setFavorite(favorite: boolean) {
        guardWrite(() => {
            playImpactHaptic();
            mutate({ id: note.id, favorite });
        });
    }

    return { isFavorite, setFavorite };
}
