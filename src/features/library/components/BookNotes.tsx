import BookX from 'lucide-react-native/icons/book-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { FilterBar, NoFilterMatches } from '@/features/curation/components/FilterBar';
import { NoteCard } from '@/features/note/components/NoteCard';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { joinDetails } from '@/i18n/formatters';
import type { BookSummary, NoteWithBook } from '@/types/library';
import type { NoteFilter } from '@/types/query';

import { useBook } from '../hooks/useBooks';

function BookHeader({ book }: { book: BookSummary }) {
    const { t } = useTranslation();
    return (
        <Box flexDirection="row" alignItems="center" gap="l" paddingVertical="s">
            <BookCover book={book} size="shelf" hasShadow />
            <Box flex={1} gap="xs">
                <Text
                    role="heading"
                    variant="headline"
                    numberOfLines={5}
                    maxFontSizeMultiplier={1.4}
                >
                    {book.title}
                </Text>
                {book.author !== '' && (
                    <Text color="contentSecondary" numberOfLines={2}>
                        {book.author}
                    </Text>
                )}
                <Text variant="small" marginTop="xs">
                    {joinDetails(
                        t('common.noteCount', { count: book.noteCount }),
                        book.favoriteCount > 0 &&
                            t('common.favoriteCount', { count: book.favoriteCount }),
                    )}
                </Text>
            </Box>
        </Box>
    );
}

function renderNote(note: NoteWithBook, previousNote: NoteWithBook | undefined): ReactNode {
    const startsSection = note.chapter !== previousNote?.chapter;
    return (
        <>
            {startsSection &&
                (note.chapter ? <SectionLabel>{note.chapter}</SectionLabel> : <Box padding="s" />)}
            <NoteCard note={note} />
        </>
    );
}

/** A book's notes in reading order, under their chapters. */
export function BookNotes({ bookId }: { bookId: string }) {
    const { t } = useTranslation();
    const { data: book } = useBook(bookId);
    const [filter, setFilter] = useState<NoteFilter>({});
    const query = usePagedQuery(['bookNotes', bookId, filter], ({ notes }, cursor) =>
        notes.listByBook({ bookId, filter, cursor }),
    );
    return (
        <PagedList
            query={query}
            getKey={(note) => note.id}
            header={
                book && (
                    <Box gap="s">
                        <BookHeader book={book} />
                        <FilterBar filter={filter} onChange={setFilter} />
                    </Box>
                )
            }
            renderItem={renderNote}
            emptyState={
                book ? (
                    <NoFilterMatches onClear={() => setFilter({})} />
                ) : (
                    <EmptyState
                        icon={BookX}
                        title={t('library.missingBook.title')}
                        message={t('library.missingBook.message')}
                    />
                )
            }
        />
    );
}
