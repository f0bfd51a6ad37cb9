import { useNavigation, useRoute } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { Toggle } from '@/components/Toggle';
import { useAddToReview } from '@/features/review/hooks/useAddToReview';
import type { BookPreview } from '@/types/library';

import { usePickExclusions } from '../hooks/usePickExclusions';
import { useRemoval } from '../hooks/useRemoval';
import { MoreMenu } from './MoreMenu';

export function BookMenu({ book }: { book: BookPreview }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { removeRecord } = useRemoval('book');
    const addToReview = useAddToReview();
    const { query, setBookExcluded } = usePickExclusions();
    // On a tablet the menu is also in a pane of Library, which stays open.
    const closeScreen = useRoute().name === 'Book' ? () => navigation.goBack() : undefined;
    return (
        <MoreMenu
            title={book.title}
            actions={[
                {
                    icon: Repeat,
                    label: t('review.addBook'),
                    onPress: () => addToReview({ kind: 'book', bookId: book.id }),
                },
                {
                    icon: Trash,
                    label: t('curation.book.remove'),
                    description: t('curation.removeHint'),
                    isDestructive: true,
                    onPress: () => removeRecord(book.id, closeScreen),
                },
            ]}
        >
            <Row
                icon={EyeOff}
                label={t('curation.book.leaveOut')}
                description={t('curation.book.leaveOutHint')}
                trailing={
                    <Toggle
                        label={t('curation.book.leaveOut')}
                        isOn={query.data?.excludedBooks.some(({ id }) => id === book.id) ?? false}
                        onChange={(isExcluded) => setBookExcluded(book.id, isExcluded)}
                    />
                }
            />
        </MoreMenu>
    );
}
