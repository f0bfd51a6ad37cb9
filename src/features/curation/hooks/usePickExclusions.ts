import { useMutation } from '@tanstack/react-query';

import { useLibrary } from '@/hooks/useLibrary';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { useWriteGuard } from '@/hooks/useWriteGuard';

export function usePickExclusions() {
    const { pickExclusions } = useLibrary();
    const guardWrite = useWriteGuard();
    const query = useLibraryQuery(['pickExclusions'], async () => ({
        excludedBooks: await pickExclusions.listExcludedBooks(),
        areShortHighlightsExcluded: await pickExclusions.areShortHighlightsExcluded(),
    }));
    const { mutate } = useMutation({ mutationFn: (write: () => Promise<void>) => write() });
    const runWrite = (write: () => Promise<void>) => guardWrite(() => mutate(write));

    return {
        query,
        setBookExcluded: (bookId: string, isExcluded: boolean) =>
            runWrite(() => pickExclusions.setBookExcluded(bookId, isExcluded)),
        setShortHighlightsExcluded: (areExcluded: boolean) =>
            runWrite(() => pickExclusions.setShortHighlightsExcluded(areExcluded)),
    };
}
