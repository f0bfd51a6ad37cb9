import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { BookCover } from '@/components/BookCover';
import { SectionLabel } from '@/components/SectionLabel';
import { Touchable } from '@/components/Touchable';
import { useBooks } from '@/features/library/hooks/useBooks';
import { spacing } from '@/theme/tokens';

const MAX_BOOK_COUNT = 10;

export function RecentBooks() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const books = useBooks('recent').data?.slice(0, MAX_BOOK_COUNT);
    if (!books?.length) return null;
    return (
        <>
            <SectionLabel>{t('home.recentBooks')}</SectionLabel>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                style={{ flexGrow: 0, marginHorizontal: -spacing.m }}
                contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: spacing.m }}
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
            </ScrollView>
        </>
    );
}
