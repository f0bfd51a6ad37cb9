import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { MarkedText } from '@/components/MarkedText';
import { Text } from '@/components/Text';
import { BookRow } from '@/features/library/components/BookRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsTablet } from '@/hooks/useIsTablet';
import { joinDetails } from '@/i18n/formatters';
import type { NoteWithBook } from '@/types/library';

import { FeaturedPassage } from './FeaturedPassage';

export function NoteBody({ note }: { note: NoteWithBook }) {
    const { t } = useTranslation();
    const isTablet = useIsTablet();
    const navigation = useNavigation();
    const { formatDate } = useFormatters();
    return (
        <Box gap="m" paddingTop={isTablet ? 'xxl' : 'm'} paddingHorizontal="s">
            {note.chapter && <Text variant="label">{note.chapter}</Text>}
            {note.highlight !== '' && (
                <FeaturedPassage text={note.highlight} variant="passageDetail" selectable />
            )}
            {note.annotation && (
                <Box padding="m" gap="s" borderRadius="card" backgroundColor="surfaceMuted">
                    <Text variant="label">{t('note.yourNote')}</Text>
                    <MarkedText
                        text={note.annotation}
                        variant={note.highlight === '' ? 'passageLong' : 'body'}
                        selectable
                    />
                </Box>
            )}
            <BookRow
                book={note.book}
                coverSize="small"
                subtitle={joinDetails(
                    note.book.author,
                    note.createdAt > 0 && formatDate(note.createdAt),
                )}
                onPress={() => navigation.navigate('Book', { bookId: note.bookId }, { pop: true })}
            />
        </Box>
    );
}
