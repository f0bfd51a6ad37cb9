import { createStore } from 'zustand/vanilla';

import type { Cloud } from '@/services/account/cloud';
import { isApiError, toCloudFailure } from '@/services/api/apiError';
import type { Connectivity } from '@/services/api/connectivity';
import type { ImportServices } from '@/services/import/runImport';
import { createSerialQueue } from '@/services/serialQueue';
import type { RandomSource } from '@/services/system';
import { refreshWireless, type WirelessResult } from '@/services/wireless/refreshWireless';

import type { SyncProgress } from './syncContext';
import { syncLibrary } from './syncLibrary';
import { startSyncScheduler, type SyncOutcome, type SyncScheduler } from './syncScheduler';
import { resetSyncState } from './syncState';

export interface SyncStatus {
    isSyncing: boolean;
    progress: SyncProgress | null;
    /** Of the last sync since the engine started. */
    outcome: SyncOutcome | null;
    finishedAt: number;
}

/** `merge` uploads the local library into the cloud library; `replace` deletes it first. */
export type ConflictResolution = 'merge' | 'replace';

interface SyncEngineOptions extends ImportServices {
    cloud: Cloud;
    connectivity: Connectivity;
    random: RandomSource;
    clearLocalLibrary(): Promise<void>;
    onCoverSaved(coverHash: string): void;
}

export type SyncEngine = ReturnType<typeof createSyncEngine>;

export const IDLE_SYNC_STATUS: SyncStatus = {
    isSyncing: false,
    progress: null,
    outcome: null,
    finishedAt: 0,
};

/**
 * Runs everything that moves records between the server and one library. The operations share one
 * queue, so no response is applied after the library has been deleted.
 */
export function createSyncEngine(options: SyncEngineOptions) {
    const { cloud, library, clock, clearLocalLibrary } = options;
    const store = createStore<SyncStatus>(() => IDLE_SYNC_STATUS);
    const enqueue = createSerialQueue();
    let active: {
        accountId: string;
        controller: AbortController;
        scheduler: SyncScheduler;
    } | null = null;

    async function runSync(accountId: string, signal: AbortSignal): Promise<SyncOutcome> {
        const setStatus = (status: Partial<SyncStatus>) => signal.aborted || store.setState(status);
        setStatus({ isSyncing: true });
        const outcome = await enqueue(() => {
            if (signal.aborted) throw new Error('sync was stopped');
            return syncLibrary({
                ...options,
                accountId,
                api: cloud.createApi(accountId, signal),
                onProgress: (progress) => setStatus({ progress }),
            });
        }).catch((error: unknown): SyncOutcome => {
            return { state: 'failed', failure: toCloudFailure(error) };
        });
        setStatus({ isSyncing: false, progress: null, outcome, finishedAt: clock.getTime() });
        return outcome;
    }

    /** Aborts a running sync. Pending changes and the cursor stay. */
    function stopSync(): void {
        active?.controller.abort();
        active?.scheduler.stopScheduler();
        active = null;
        store.setState(IDLE_SYNC_STATUS);
    }

    function startSync(accountId: string): void {
        stopSync();
        const controller = new AbortController();
        const scheduler = startSyncScheduler({
            ...options,
            runSync: () => runSync(accountId, controller.signal),
            openEvents: (listeners) => cloud.openEvents(accountId, listeners),
        });
        active = { accountId, controller, scheduler };
    }

    async function deleteCloudLibrary(accountId: string): Promise<void> {
        const api = cloud.createApi(accountId);
        const { libraryGeneration } = await api.fetchAccount();
        await api.deleteLibrary(libraryGeneration).catch((error: unknown) => {
            // Another device deleted it between the two requests.
            if (!isApiError(error, 'libraryGenerationMismatch')) throw error;
        });
    }

    return {
        store,
        startSync,
        stopSync,

        /** Call when the app returns to the foreground. */
        resumeSync: () => active?.scheduler.reconnectAndSync(),

        /** Resolves to null when the engine is stopped. */
        async syncNow(): Promise<SyncOutcome | null> {
            const startedWith = active;
            const outcome = await startedWith?.scheduler.syncNow();
            return outcome && active === startedWith ? outcome : null;
        },

        async resolveConflict(resolution: ConflictResolution): Promise<void> {
            if (!active) return;
            const { accountId, scheduler } = active;
            await enqueue(async () => {
                if (resolution === 'replace') await clearLocalLibrary();
                await library.database.runTransaction((transaction) =>
                    resetSyncState(transaction, accountId),
                );
            });
            store.setState({ outcome: null });
            void scheduler.syncNow();
        },

        refreshWireless: (accountId: string): Promise<WirelessResult> =>
            enqueue(() =>
                refreshWireless({ ...options, accountId, api: cloud.createApi(accountId) }),
            ),

        /**
         * Deletes the local library, after the cloud library of `cloudAccountId` if that is not
         * null. A started engine would then download the cloud library again.
         */
        deleteLibrary(cloudAccountId: string | null): Promise<void> {
            return enqueue(async () => {
                if (cloudAccountId !== null) await deleteCloudLibrary(cloudAccountId);
                await clearLocalLibrary();
            });
        },
    };
}
