import { type QueryKey, useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { Library } from '@/services/database/library';

import { useLibrary } from './useLibrary';

/** Reads from the library on screen, and again after each change to it. */
export function useLibraryQuery<Data>(
    key: QueryKey,
    readData: (library: Library) => Promise<Data>,
    options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'>,
) {
    const library = useLibrary();
    return useQuery({
        queryKey: [library.id, ...key],
        queryFn: () => readData(library),
        ...options,
    });
}
