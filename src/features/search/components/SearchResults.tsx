import { keepPreviousData } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { SectionLabel } from '@/components/SectionLabel';
import {
    FilterBar,
    isFilterActive,
    NoFilterMatches,
} from '@/features/curation/components/FilterBar';
import { NoteCard } from '@/features/note/components/NoteCard';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { MAX_SEARCH_COUNT } from '@/services/database/search/searchRepository';
import type { NoteFilter, SearchQuery } from '@/types/query';

import { MatchingBooks } from './MatchingBooks';

function ResultsHeader({ query }: { query: SearchQuery }) {
    const { t } = useTranslation();
    const { data } = useLibraryQuery(
        ['searchSummary', query],
        async ({ search }) => ({
            books: await search.searchBooks(query),
            noteCount: await search.countNotes(query),
        }),
        { placeholderData: keepPreviousData },
    );
    if (!data) return null;
    return (
        <>
            {data.books.length > 0 && (
                <Box marginTop="s">
                    <MatchingBooks key={query.text} books={data.books} query={query} />
                </Box>
            )}
            {data.noteCount > 0 && (
                <SectionLabel>
                    {data.noteCount > MAX_SEARCH_COUNT
                        ? t('search.manyNotes', { limit: MAX_SEARCH_COUNT })
                        : t('common.noteCount', { count: data.noteCount })}
                </SectionLabel>
            )}
        </>
    );
}

interface SearchResultsProps {
    query: SearchQuery;
    onChangeFilter: (filter: NoteFilter) => void;
    onSearchEverywhere: () => void;
}

export function SearchResults({ query, onChangeFilter, onSearchEverywhere }: SearchResultsProps) {
    const { t } = useTranslation();
    const notesQuery = usePagedQuery(['search', query], ({ search }, cursor) =>
        search.searchNotes(query, cursor),
    );
    const emptyState = isFilterActive(query.filter) ? (
        <NoFilterMatches onClear={() => onChangeFilter({})} />
    ) : (
        <EmptyState
            icon={SearchX}
            title={t('search.noResults.title')}
            message={t('search.noResults.message')}
        >
            {query.scope !== 'all' && (
                <Button
                    variant="secondary"
                    label={t('search.noResults.action')}
                    onPress={onSearchEverywhere}
                />
            )}
        </EmptyState>
    );
    return (
        <PagedList
            query={notesQuery}
            scrollResetKey={query}
            getKey={(note) => note.id}
            header={
                <>
                    <FilterBar filter={query.filter} onChange={onChangeFilter} />
                    <ResultsHeader query={query} />
                </>
            }
            emptyState={emptyState}
            renderItem={(note) => <NoteCard note={note} showsBook searchQuery={query} />}
        />
    );
}
