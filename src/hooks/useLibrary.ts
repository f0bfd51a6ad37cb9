import { createContext, use } from 'react';

import type { Library } from '@/services/database/library';
import { useSampleStore } from '@/stores/useSampleStore';

export const MyLibraryContext = createContext<Library | null>(null);

/** For import, export, sync, reminders and widgets, which never use the sample library. */
export function useMyLibrary(): Library {
    const library = use(MyLibraryContext);
    if (!library) throw new Error('useMyLibrary requires a MyLibraryContext provider.');
    return library;
}

/** The library on screen: My Library, or the read-only sample library. */
export function useLibrary(): Library {
    const myLibrary = useMyLibrary();
    return useSampleStore((state) => state.sampleLibrary) ?? myLibrary;
}
