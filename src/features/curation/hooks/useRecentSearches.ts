import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useLibrary } from '@/hooks/useLibrary';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';

const QUERY_KEY = 'recentSearches';

function useRefetchSearches() {
    const { id } = useLibrary();
    const queryClient = useQueryClient();
    return () => queryClient.invalidateQueries({ queryKey: [id, QUERY_KEY] });
}

export function useRecentSearches() {
    const { recentSearches } = useLibrary();
    const { data: searches } = useLibraryQuery([QUERY_KEY], recentSearches.listSearches);
    const { mutate: clearSearches } = useMutation({
        mutationFn: recentSearches.clearSearches,
        onSuccess: useRefetchSearches(),
    });
    return { searches, clearSearches };
}

/** Records `text` when the user opens a result, and returns a function that records it now. */
export function useRecordSearch(text: string): () => void {
    const navigation = useNavigation();
    const { recentSearches } = useLibrary();
    const { mutate: addSearch } = useMutation({
        mutationFn: recentSearches.addSearch,
        onSuccess: useRefetchSearches(),
        // A search that is not recorded is not worth an error message.
        meta: { showsOwnError: true },
    });
    useEffect(
        () => navigation.addListener('blur', () => addSearch(text)),
        [navigation, addSearch, text],
    );
    return () => addSearch(text);
}
