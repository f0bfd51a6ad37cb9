import { useTranslation } from 'react-i18next';

import { BookCover } from '@/components/BookCover';
import { Button } from '@/components/Button';
import { QueryErrorState } from '@/components/QueryErrorState';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Skeleton } from '@/components/Skeleton';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { joinDetails } from '@/i18n/formatters';
import type { BookPreview } from '@/types/library';

export function BookChooser({ onSelect }: { onSelect: (book: BookPreview) => void }) {
    const { t } = useTranslation();
    const booksQuery = usePagedQuery(['exportBooks'], (library, cursor) =>
        library.books.listBooks({ order: 'recent', cursor }),
    );

    if (booksQuery.isError) return <QueryErrorState />;
    if (!booksQuery.data) return <Skeleton cardCount={2} />;
    return (
        <>
            <RowGroup>
                {booksQuery.data.map((book) => (
                    <Row
                        key={book.id}
                        leading={<BookCover book={book} size="tiny" />}
                        label={book.title}
                        description={joinDetails(
                            book.author,
                            t('common.noteCount', { count: book.noteCount }),
                        )}
                        hasChevron={false}
                        onPress={() => onSelect(book)}
                    />
                ))}
            </RowGroup>
            {booksQuery.hasNextPage && (
                <Button
                    variant="plain"
                    label={t('export.showMoreBooks')}
                    isLoading={booksQuery.isFetchingNextPage}
                    onPress={() => void booksQuery.fetchNextPage()}
                />
            )}
        </>
    );
}
