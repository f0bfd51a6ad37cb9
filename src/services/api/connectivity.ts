import type { Unsubscribe } from '@/services/system';

export interface Connectivity {
    /** Calls `listener` when the device gains a network connection or moves to another one. */
    subscribeToReconnect(listener: () => void): Unsubscribe;
}
