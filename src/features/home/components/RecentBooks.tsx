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

export function RecentBooks() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isTablet = useIsTablet();
    const books = useBooks('recent').data?.slice(0, MAX_BOOK_COUNT);
    if (!books?.length) return null;

    const covers = (
        <Box
            flexDirection="row"
            flexWrap={isTablet ? 'wrap' : 'nowrap'}
            gap={isTablet ? 'l' : 'sm'}
        >
            {books.map((book) => (
                <Touchable
                    key={book.id}
                    aria-label={book.title}
                    onPress={() => navigation.navigate('Book', { bookId: book.id })}
                >
                    <BookCover book={book} size="shelf" />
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
