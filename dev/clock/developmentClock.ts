import type { Clock } from '@/services/system';
import { createPersistedStore } from '@/stores/createPersistedStore';

export const useClockStore = createPersistedStore(
    { name: 'development.clock', version: 1 },
    { offsetMs: 0 },
);

/** The system's time, moved by the development menu. */
export const developmentClock: Clock = {
    getTime: () => Date.now() + useClockStore.getState().offsetMs,
};
