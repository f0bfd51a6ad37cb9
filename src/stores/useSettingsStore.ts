import { z } from 'zod';

import { LANGUAGES } from '@/i18n';
import { BOOK_ORDERS } from '@/types/query';

import { createPersistedStore } from './createPersistedStore';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const schema = z.object({
    appearance: z.enum(APPEARANCES),
    language: z.enum([...LANGUAGES, 'system']),
    bookOrder: z.enum(BOOK_ORDERS),
    hasSeenOnboarding: z.boolean(),
});

export const useSettingsStore = createPersistedStore<z.infer<typeof schema>>(
    { name: 'settings', version: 1, schema },
    { appearance: 'system', language: 'system', bookOrder: 'recent', hasSeenOnboarding: false },
);
