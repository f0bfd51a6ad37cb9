import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useMyLibrary } from '@/hooks/useLibrary';

/** The import history, newest first. */
export function useImportRuns() {
    const library = useMyLibrary();
    const query = useQuery({
        queryKey: [library.id, 'importRuns'],
        queryFn: () => library.importRuns.listRuns(),
    });
    const { refetch } = query;
    // A run that failed or changed nothing does not notify the library's subscribers.
    useFocusEffect(useCallback(() => void refetch(), [refetch]));
    return query;
}
