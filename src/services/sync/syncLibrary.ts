import { isApiError } from '@/services/api/apiError';

import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { SyncContext } from './syncContext';
import { hasRecords, readSyncState, resetSyncState } from './syncState';
import { transferCovers } from './transferCovers';

/** The local library belongs to another cloud library than the account's current one. */
export type SyncConflict = 'otherAccount' | 'cloudLibraryDeleted';

export type SyncResult =
    | { state: 'conflict'; conflict: SyncConflict }
    | {
          state: 'synced';
          /** Records that the server rejected. They stay on this device, and stay pending. */
          rejectedCount: number;
          isStorageFull: boolean;
          /** Books and notes are in sync, but a cover transfer failed. */
          hasPendingCovers: boolean;
      };

async function exchangeChanges(context: SyncContext, cursor: string | null): Promise<SyncResult> {
    const libraryGeneration = await pullChanges(context, cursor);
    const rejections = await pushChanges({ ...context, libraryGeneration });
    const hasPendingCovers = await transferCovers(context).then(
        () => false,
        (error: unknown) => {
            if (isApiError(error, 'offline')) return true;
            throw error;
        },
    );
    return {
        state: 'synced',
        rejectedCount: rejections.length,
        isStorageFull: rejections.some(({ reason }) => reason === 'storageLimitExceeded'),
        hasPendingCovers,
    };
}

/** An empty library has nothing to erase or upload, so it needs no decision from the user. */
async function handleConflict(context: SyncContext, conflict: SyncConflict): Promise<SyncResult> {
    const hasConflict = await context.library.database.runTransaction(async (transaction) => {
        if (await hasRecords(transaction)) return true;
        await resetSyncState(transaction, context.accountId);
        return false;
    });
    return hasConflict ? { state: 'conflict', conflict } : exchangeChanges(context, null);
}

/**
 * Pulls, pushes and transfers covers. It may be interrupted at any point: each page and each push
 * commits by itself, and repeating one changes nothing. Run one at a time.
 */
export async function syncLibrary(context: SyncContext): Promise<SyncResult> {
    const { accountId, library } = context;
    const state =
        (await readSyncState(library.database)) ??
        (await library.database.runTransaction((transaction) =>
            resetSyncState(transaction, accountId),
        ));
    if (state.accountId !== accountId) return handleConflict(context, 'otherAccount');
    try {
        return await exchangeChanges(context, state.cursor);
    } catch (error) {
        if (!isApiError(error, 'libraryGenerationMismatch')) throw error;
        return handleConflict(context, 'cloudLibraryDeleted');
    }
}
