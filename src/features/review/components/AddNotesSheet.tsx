import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { BookChooser } from '@/features/export/components/BookChooser';
import { useLibraryTotals } from '@/features/library/hooks/useBooks';
import type { ReviewScope } from '@/services/review/reviewRepository';

import { useAddToReview } from '../hooks/useAddToReview';

/** Adds all favorites, or a whole book, to review. */
export function AddNotesSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
    const { t } = useTranslation();
    const favoriteCount = useLibraryTotals().data?.favoriteCount ?? 0;
    const addToReview = useAddToReview();

    function addScope(scope: ReviewScope) {
        onClose();
        addToReview(scope);
    }

    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={t('review.addNotes')}>
            <Text variant="caption">{t('review.singleNoteHint')}</Text>
            {favoriteCount > 0 && (
                <RowGroup>
                    <Row
                        icon={Heart}
                        label={t('review.addFavorites')}
                        description={t('common.noteCount', { count: favoriteCount })}
                        hasChevron={false}
                        onPress={() => addScope({ kind: 'favorites' })}
                    />
                </RowGroup>
            )}
            <Text role="heading" variant="label" marginTop="s">
                {t('review.wholeBook')}
            </Text>
            <BookChooser onSelect={(book) => addScope({ kind: 'book', bookId: book.id })} />
        </Sheet>
    );
}
