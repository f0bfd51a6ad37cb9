import type { Connectivity } from '@/services/api/connectivity';

export function createFakeConnectivity(): Connectivity & { reconnect(): void } {
    const listeners = new Set<() => void>();
    return {
        subscribeToReconnect(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        reconnect: () => listeners.forEach((listener) => listener()),
    };
}
