import type { Clock, Unsubscribe } from '@/services/system';

import { createBookRepository } from './bookRepository';
import { createImportRunRepository } from './importRunRepository';
import { migrateDatabase } from './migrations';
import { createNoteRepository } from './noteRepository';
import { createPickExclusionRepository } from './pickExclusionRepository';
import { createRecordRepository } from './recordRepository';
import { createRemovedRepository } from './removedRepository';
import { createRecentSearchRepository } from './search/recentSearchRepository';
import { clearSearchIndex } from './search/searchIndex';
import { createSearchRepository } from './search/searchRepository';
import { createSqlDatabase, type SqlConnection } from './sqlDatabase';
import type { RepositoryContext, UserEdit } from './userEdits';

interface LibraryChange {
    origin: 'user' | 'import' | 'sync';
}

type LibraryListener = (change: LibraryChange) => void;

interface LibraryOptions {
    id: string;
    connection: SqlConnection;
    clock: Clock;
    /** Rejects the user's edits. The merge can still fill the library. */
    isReadOnly: boolean;
}

export type Library = Awaited<ReturnType<typeof openLibrary>>;

// cache_size is in KiB when negative. 16 MiB keeps the indexes of a large import in memory.
const CONNECTION_SETTINGS = `
    PRAGMA busy_timeout = 10000;
    PRAGMA journal_mode = WAL;
    PRAGMA journal_size_limit = 4194304;
    PRAGMA temp_store = MEMORY;
    PRAGMA cache_size = -16384;`;

const CLEARED_TABLES = [
    'notes',
    'books',
    'excluded_books',
    'duplicate_pairs',
    'recent_searches',
    'review_items',
    'import_runs',
    'sync_state',
    'wireless_state',
];

export async function openLibrary({ id, connection, clock, isReadOnly }: LibraryOptions) {
    const database = createSqlDatabase(connection);
    await database.executeScript(CONNECTION_SETTINGS);
    await migrateDatabase(database);

    const listeners = new Set<LibraryListener>();

    function notifyChange(change: LibraryChange): void {
        listeners.forEach((listener) => listener(change));
    }

    async function applyUserEdit(edit: UserEdit): Promise<void> {
        if (isReadOnly) {
            throw new Error(`Library "${id}" is read-only`);
        }
        const editTime = clock.getTime();
        const changedRowCount = await database.runTransaction((transaction) =>
            edit(transaction, editTime),
        );
        if (changedRowCount > 0) {
            notifyChange({ origin: 'user' });
        }
    }

    const context: RepositoryContext = { database, applyUserEdit };

    return {
        id,
        isReadOnly,
        database,
        applyUserEdit,
        books: createBookRepository(context),
        notes: createNoteRepository(context),
        search: createSearchRepository(context),
        recentSearches: createRecentSearchRepository(context),
        removed: createRemovedRepository(context),
        records: createRecordRepository(context),
        importRuns: createImportRunRepository(context),
        pickExclusions: createPickExclusionRepository(context),

        /** Code that writes through `database` calls this after its commit. */
        notifyChange,

        subscribe(listener: LibraryListener): Unsubscribe {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },

        /** Deletes all local data and the sync state, and leaves no tombstones. */
        async clearData(): Promise<void> {
            await applyUserEdit(async (transaction) => {
                let deletedRowCount = 0;
                for (const table of CLEARED_TABLES) {
                    deletedRowCount += await transaction.execute(`DELETE FROM ${table}`);
                }
                await clearSearchIndex(transaction);
                return deletedRowCount;
            });
            // Deleted text stays in the file's free pages until they are released. The deletion
            // has committed, so a failure here, as with full storage, must not report it as failed.
            await database
                .executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')
                .catch((error: unknown) => console.warn('VACUUM failed:', error));
        },
    };
}
