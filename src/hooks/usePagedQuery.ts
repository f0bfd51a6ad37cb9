import {
    type InfiniteData,
    keepPreviousData,
    type QueryKey,
    useInfiniteQuery,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Library } from '@/services/database/library';
import type { Page } from '@/types/query';

import { useLibrary } from './useLibrary';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
    return pages.flatMap((page) => page.items);
}

/** `useLibraryQuery` for a `PagedList`. After `key` changes, the old items stay until new ones load. */
export function usePagedQuery<Item>(
    key: QueryKey,
    readPage: (library: Library, cursor: string | null) => Promise<Page<Item>>,
): PagedQuery<Item> {
    const library = useLibrary();
    return useInfiniteQuery({
        queryKey: [library.id, ...key],
        queryFn: ({ pageParam }) => readPage(library, pageParam),
        initialPageParam: null as string | null,
        getNextPageParam: (page) => page.nextCursor,
        placeholderData: keepPreviousData,
        select: flattenPages<Item>,
    });
}
