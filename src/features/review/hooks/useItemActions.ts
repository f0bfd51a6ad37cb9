import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import type { ReviewItem } from '@/services/review/reviewSchedule';

import { useReviewEdit } from './useReviewEdit';

export function useItemActions() {
    const { t } = useTranslation();
    const applyEdit = useReviewEdit();
    return {
        /** Pauses an active item, or resumes a paused one. */
        toggleState: (item: ReviewItem) =>
            applyEdit(async ({ setState }) => {
                const state = item.state === 'active' ? 'paused' : 'active';
                await setState(item.noteId, state);
                showToast(t(`review.stateChanged.${state}`));
            }),

        removeItem: (item: ReviewItem) =>
            applyEdit(async ({ removeItems, restoreItem }) => {
                await removeItems([item.noteId]);
                showToast(t('review.removed'), {
                    label: t('common.undo'),
                    onPress: () => applyEdit(() => restoreItem(item)),
                });
            }),
    };
}
