import { useMutation } from '@tanstack/react-query';

import { useMyLibrary } from '@/hooks/useLibrary';
import { useServices } from '@/hooks/useServices';
import { getPermissions } from '@/services/entitlement/permissions';
import { createReviewRepository } from '@/services/review/reviewRepository';
import { useEntitlementStore } from '@/stores/useEntitlementStore';

/** Returns a function that advances the review item of a note opened from its reminder. */
export function useMarkShown(): (noteId: string) => void {
    const library = useMyLibrary();
    const { clock } = useServices();
    return useMutation({
        async mutationFn(noteId: string) {
            if (!getPermissions(useEntitlementStore.getState(), clock.getTime()).review) return;
            await createReviewRepository(library).markShown(noteId);
        },
    }).mutate;
}
