import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useLibrary } from '@/hooks/useLibrary';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { buildPagedQueryOptions, flattenPages } from '@/hooks/usePagedQuery';
import type { NoteWithBook } from '@/types/library';
import type { SearchQuery } from '@/types/query';

export function useSearchResults(query: SearchQuery) {
    const { data: books = [] } = useLibraryQuery(
        ['searchBooks', query],
        ({ search }) => search.searchBooks(query),
        { placeholderData: keepPreviousData },
    );
    // Both observers share one cache entry, and so one read.
    const options = buildPagedQueryOptions(useLibrary(), ['search', query], ({ search }, cursor) =>
        search.searchNotes(query, cursor),
    );
    const notesQuery = useInfiniteQuery({ ...options, select: flattenPages<NoteWithBook> });
    const countQuery = useInfiniteQuery({
        ...options,
        select: ({ pages }) => pages[0]?.matchCount,
    });
    return { books, notesQuery, noteCount: countQuery.data ?? 0 };
}
