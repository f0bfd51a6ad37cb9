import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { createTestClock, createTestLibrary } from '@dev/testing/library';
import { buildBook, buildNote } from '@dev/testing/libraryFactories';
import { createTestServices } from '@dev/testing/services';

import { AppProviders } from './AppProviders';

test('a change during the first load of a query is not lost', async () => {
    const note = buildNote();
    const library = await createTestLibrary({ books: [buildBook()], notes: [note] });
    const services = createTestServices(library, createTestClock());
    const remainingWork = Promise.withResolvers<void>();
    const readFavorite = jest.fn(async () => {
        const storedNote = await library.notes.getNote(note.id);
        await remainingWork.promise;
        return storedNote?.favorite;
    });
    const { result } = await renderHook(() => useLibraryQuery(['favorite'], readFavorite).data, {
        wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
    });
    await waitFor(() => expect(readFavorite).toHaveBeenCalled());

    await act(() => library.notes.setFavorite(note.id, true));
    remainingWork.resolve();

    await waitFor(() => expect(result.current).toBe(true));
});
