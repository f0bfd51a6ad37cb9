import type { Language } from '@/i18n';
import type { BookOrder } from '@/types/query';

import { createPersistedStore } from './createPersistedStore';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

interface Settings {
    appearance: (typeof APPEARANCES)[number];
    language: Language | 'system';
    bookOrder: BookOrder;
    hasSeenOnboarding: boolean;
}

export const useSettingsStore = createPersistedStore<Settings>(
    { name: 'settings', version: 1 },
    { appearance: 'system', language: 'system', bookOrder: 'recent', hasSeenOnboarding: false },
);
