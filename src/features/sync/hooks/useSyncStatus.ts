import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { useSession } from '@/features/account/hooks/useSession';
import { usePermissions } from '@/features/plus/hooks/usePermissions';
import type { CloudFailure } from '@/services/api/apiError';
import { IDLE_SYNC_STATUS, type SyncStatus } from '@/services/sync/syncEngine';
import { useSyncStore } from '@/stores/useSyncStore';

import { useSyncEngine } from './useSyncEngine';

export type SyncPhase = 'unavailable' | 'off' | 'syncing' | 'synced' | 'conflict' | CloudFailure;

const idleStore = createStore(() => IDLE_SYNC_STATUS);

/** The engine's status, and the one phase that the user is shown. */
export function useSyncStatus(): SyncStatus & { phase: SyncPhase } {
    const engine = useSyncEngine();
    const status = useStore(engine?.store ?? idleStore);
    const isEnabled = useSyncStore((state) => state.isEnabled);
    const { isLoaded, account, isExpired } = useSession();
    const permissions = usePermissions();

    function getPhase(): SyncPhase {
        const { outcome, progress, isSyncing } = status;
        if (!engine) return 'unavailable';
        if (!isEnabled) return 'off';
        if (isLoaded && (!account || isExpired)) return 'unauthenticated';
        if (!permissions.sync) return 'subscriptionRequired';
        if (!outcome || progress) return 'syncing';
        // A problem stays on screen while it is retried.
        if (outcome.state === 'failed') return outcome.failure;
        if (outcome.state === 'conflict') return 'conflict';
        return isSyncing ? 'syncing' : 'synced';
    }

    return { ...status, phase: getPhase() };
}
