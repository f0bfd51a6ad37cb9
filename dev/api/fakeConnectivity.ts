import type { Connectivity } from '@/services/api/connectivity';

export function createFakeConnectivity(): Connectivity & { emitReconnect(): void } {
    const listeners = new Set<() => void>();
    return {
        subscribeToReconnect(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        emitReconnect: () => listeners.forEach((listener) => listener()),
    };
}
