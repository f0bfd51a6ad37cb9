import { countRows, selectFirst, type SqlExecutor } from '@/services/database/sqlDatabase';

/** Whose cloud library this device's library follows, and how much of it has been pulled. */
interface SyncState {
    accountId: string;
    /** Both are null until the first page is pulled. */
    libraryGeneration: string | null;
    cursor: string | null;
}

export function readSyncState(executor: SqlExecutor): Promise<SyncState | null> {
    return selectFirst<SyncState>(
        executor,
        'SELECT account_id AS accountId, library_generation AS libraryGeneration, cursor FROM sync_state',
    );
}

export async function writeSyncState(executor: SqlExecutor, state: SyncState): Promise<void> {
    await executor.execute(
        'REPLACE INTO sync_state (id, account_id, library_generation, cursor) VALUES (1, ?, ?, ?)',
        [state.accountId, state.libraryGeneration, state.cursor],
    );
}

/** Makes the next sync pull the whole cloud library of `accountId` and push every local record. */
export async function resetSyncState(
    transaction: SqlExecutor,
    accountId: string,
): Promise<SyncState> {
    await transaction.execute('UPDATE books SET is_pending = 1 WHERE NOT is_pending');
    await transaction.execute('UPDATE notes SET is_pending = 1 WHERE NOT is_pending');
    const state = { accountId, libraryGeneration: null, cursor: null };
    await writeSyncState(transaction, state);
    return state;
}

export async function hasRecords(executor: SqlExecutor): Promise<boolean> {
    const sql = 'SELECT 1 FROM books UNION ALL SELECT 1 FROM notes LIMIT 1';
    return (await countRows(executor, sql)) > 0;
}
