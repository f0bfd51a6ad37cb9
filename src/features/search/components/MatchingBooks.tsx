import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';
import { BookRow } from '@/features/library/components/BookRow';
import { joinDetails } from '@/i18n/formatters';
import { findMatchRanges } from '@/services/database/search/matchRanges';
import type { BookSummary } from '@/types/library';
import type { SearchQuery } from '@/types/query';

const COLLAPSED_BOOK_COUNT = 3;

export function MatchingBooks({ books, query }: { books: BookSummary[]; query: SearchQuery }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isExpanded, setIsExpanded] = useState(false);
    const visibleBooks = isExpanded ? books : books.slice(0, COLLAPSED_BOOK_COUNT);
    const { text, scope } = query;
    return (
        <RowGroup>
            {visibleBooks.map((book) => (
                <Box key={book.id} paddingHorizontal="m">
                    <BookRow
                        book={book}
                        coverSize="small"
                        subtitle={joinDetails(
                            book.author,
                            t('common.noteCount', { count: book.noteCount }),
                        )}
                        titleRanges={scope === 'author' ? [] : findMatchRanges(book.title, text)}
                        subtitleRanges={scope === 'title' ? [] : findMatchRanges(book.author, text)}
                        onPress={() => navigation.navigate('Book', { bookId: book.id })}
                    />
                </Box>
            ))}
            {visibleBooks.length < books.length && (
                <Button
                    variant="plain"
                    label={t('search.showMoreBooks')}
                    onPress={() => setIsExpanded(true)}
                />
            )}
        </RowGroup>
    );
}
