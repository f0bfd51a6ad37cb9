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
import { MAX_SEARCH_COUNT } from '@/services/database/search/searchRepository';
import type { NoteFilter, SearchQuery } from '@/types/query';

import { useSearchResults } from '../hooks/useSearchResults';
import { MatchingBooks } from './MatchingBooks';

interface SearchResultsProps {
    query: SearchQuery;
    onChangeFilter: (filter: NoteFilter) => void;
    onSearchEverywhere: () => void;
}

export function SearchResults({ query, onChangeFilter, onSearchEverywhere }: SearchResultsProps) {
    const { t } = useTranslation();
    const { notesQuery, noteCount, books } = useSearchResults(query);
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
                    {books.length > 0 && (
                        <Box marginTop="s">
                            <MatchingBooks key={query.text} books={books} query={query} />
                        </Box>
                    )}
                    {noteCount > 0 && (
                        <SectionLabel>
                            {noteCount > MAX_SEARCH_COUNT
                                ? t('search.manyNotes', { limit: MAX_SEARCH_COUNT })
                                : t('common.noteCount', { count: noteCount })}
                        </SectionLabel>
                    )}
                </>
            }
            emptyState={emptyState}
            renderItem={(note) => <NoteCard note={note} showsBook searchQuery={query} />}
        />
    );
}
