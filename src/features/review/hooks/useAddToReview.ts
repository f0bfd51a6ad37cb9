import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import type { ReviewScope } from '@/services/review/reviewRepository';

import { useReviewEdit } from './useReviewEdit';

/** Returns a function that adds the notes of `scope` to review, and offers Undo. */
export function useAddToReview(): (scope: ReviewScope) => void {
    const { t } = useTranslation();
    const applyEdit = useReviewEdit();
    return (scope) =>
        applyEdit(async ({ addNotes, removeItems }) => {
            const noteIds = await addNotes(scope);
            if (noteIds.length === 0) return showToast(t('review.nothingAdded'));
            showToast(t('review.added', { count: noteIds.length }), {
                label: t('common.undo'),
                onPress: () => applyEdit(() => removeItems(noteIds)),
            });
        });
}
