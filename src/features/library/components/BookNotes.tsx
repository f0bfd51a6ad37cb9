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

const MAX_LARGE_TITLE_LENGTH = 40;
/** Where the header would get less width beside the actions, they move above it. */
const MIN_HEADER_WIDTH = 340;

function BookHeader({ book }: { book: BookSummary }) {
    const { t } = useTranslation();
    return (
        <Box
            flexDirection="row"
            alignItems="center"
            gap="l"
            paddingVertical="s"
            flexGrow={1}
            flexShrink={1}
            flexBasis={MIN_HEADER_WIDTH}
        >
            <BookCover book={book} size="shelf" hasShadow />
            <Box flex={1} gap="xs">
                <Text
                    role="heading"
                    variant={
                        book.title.length > MAX_LARGE_TITLE_LENGTH ? 'headlineSmall' : 'headline'
                    }
                    numberOfLines={6}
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

interface BookNotesProps {
    bookId: string;
    /** Controls beside the header, where no navigation bar holds them. */
    actions?: ReactNode;
}

/** A book's notes in reading order, under their chapters. */
export function BookNotes({ bookId, actions }: BookNotesProps) {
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
                        <Box
                            flexDirection="row"
                            flexWrap="wrap-reverse"
                            alignItems="flex-end"
                            justifyContent="flex-end"
                            columnGap="m"
                            paddingTop={actions ? 's' : 'none'}
                        >
                            <BookHeader book={book} />
                            {actions && (
                                <Box flexDirection="row" gap="s" paddingVertical="s">
                                    {actions}
                                </Box>
                            )}
                        </Box>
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
