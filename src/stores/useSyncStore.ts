import { z } from 'zod';
import { create } from 'zustand';

import { createPersistedStore } from './createPersistedStore';

/** The Cloud sync toggle. It stays on through a lapse, so that sync resumes after a renewal. */
export const useSyncStore = createPersistedStore(
    { name: 'sync', version: 1, schema: z.object({ isEnabled: z.boolean() }) },
    { isEnabled: false },
);

export const useConflictPromptStore = create(() => ({ isDismissed: false }));
