import {
    type InfiniteData,
    infiniteQueryOptions,
    keepPreviousData,
    type QueryKey,
    useInfiniteQuery,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Library } from '@/services/database/library';
import type { Page } from '@/types/query';

import { useLibrary } from './useLibrary';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
    return pages.flatMap((page) => page.items);
}

/** After `key` changes, the old pages stay until the new first page loads. */
export function buildPagedQueryOptions<LoadedPage extends Page<unknown>>(
    library: Library,
    key: QueryKey,
    readPage: (library: Library, cursor: string | null) => Promise<LoadedPage>,
) {
    return infiniteQueryOptions({
        queryKey: [library.id, ...key],
        queryFn: ({ pageParam }) => readPage(library, pageParam),
        initialPageParam: null as string | null,
        getNextPageParam: (page: LoadedPage) => page.nextCursor,
        placeholderData: keepPreviousData,
    });
}

/** `useLibraryQuery` for a `PagedList`. */
export function usePagedQuery<Item>(
    key: QueryKey,
    readPage: (library: Library, cursor: string | null) => Promise<Page<Item>>,
): PagedQuery<Item> {
    const options = buildPagedQueryOptions(useLibrary(), key, readPage);
    return useInfiniteQuery({ ...options, select: flattenPages<Item> });
}
