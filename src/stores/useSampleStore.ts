import { create } from 'zustand';

import type { Library } from '@/services/database/library';

/** Holds the sample library while the user explores it. Every launch opens My Library. */
export const useSampleStore = create<{ sampleLibrary: Library | null }>(() => ({
    sampleLibrary: null,
}));
