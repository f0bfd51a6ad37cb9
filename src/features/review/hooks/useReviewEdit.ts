import { useMutation } from '@tanstack/react-query';

import { playImpactHaptic } from '@/components/haptics';
import { usePlusGuard } from '@/features/plus/hooks/usePlusGuard';
import { useLibrary } from '@/hooks/useLibrary';
import { useWriteGuard } from '@/hooks/useWriteGuard';
import { createReviewRepository, type ReviewRepository } from '@/services/review/reviewRepository';

type ReviewEdit = (repository: ReviewRepository) => Promise<void>;

/** Returns a function that applies an edit, explains the sample library, or opens the paywall. */
export function useReviewEdit(): (edit: ReviewEdit) => void {
    const library = useLibrary();
    const guardWrite = useWriteGuard();
    const guardPlus = usePlusGuard();
    const { mutate } = useMutation({
        mutationFn: (edit: ReviewEdit) => edit(createReviewRepository(library)),
        onMutate: playImpactHaptic,
    });
    return (edit) => guardWrite(() => guardPlus('review', () => mutate(edit)));
}
