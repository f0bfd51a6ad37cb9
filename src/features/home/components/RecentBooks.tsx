import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { HorizontalScrollView } from '@/components/HorizontalScrollView';
import { SectionLabel } from '@/components/SectionLabel';
import { Touchable } from '@/components/Touchable';
import { useBooks } from '@/features/library/hooks/useBooks';
import { useIsTablet } from '@/hooks/useIsTablet';

const MAX_BOOK_COUNT = 10;
/** A tablet shows one row that does not scroll, and this many covers fill its column. */
const MAX_TABLET_BOOK_COUNT = 6;

export function RecentBooks() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isTablet = useIsTablet();
    const books = useBooks('recent').data?.slice(
        0,
        isTablet ? MAX_TABLET_BOOK_COUNT : MAX_BOOK_COUNT,
    );
    if (!books?.length) return null;

    const covers = (
        <Box flexDirection="row" gap={isTablet ? 'm' : 'sm'}>
            {books.map((book) => (
                <Touchable
                    key={book.id}
                    aria-label={book.title}
                    onPress={() => navigation.navigate('Book', { bookId: book.id })}
                >
                    <BookCover book={book} size={isTablet ? 'card' : 'shelf'} />
                </Touchable>
            ))}
        </Box>
    );
    return (
        <>
            <SectionLabel>{t('home.recentBooks')}</SectionLabel>
            {isTablet ? covers : <HorizontalScrollView>{covers}</HorizontalScrollView>}
        </>
    );
}
