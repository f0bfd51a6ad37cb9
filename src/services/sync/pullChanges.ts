import type { Schemas } from '@/services/api/api';
import { fetchPages } from '@/services/api/fetchPages';

import { mergeServerRecords } from './mergeServerRecords';
import type { SyncContext } from './syncContext';
import { writeSyncState } from './syncState';

/** Merges every page after `since`, and resolves to the cloud library's generation. */
export async function pullChanges(
    { accountId, api, library, onProgress }: SyncContext,
    since: string | null,
): Promise<string> {
    const pages = fetchPages<Schemas['PullResponse']>((previousPage) =>
        api.pullChanges(previousPage?.cursor ?? since),
    );
    let libraryGeneration = '';
    let noteCount = 0;
    let changedPageCount = 0;
    try {
        for await (const page of pages) {
            libraryGeneration = page.libraryGeneration;
            if (page.cursor === since) continue;
            const hasChanges = await library.database.runTransaction(async (transaction) => {
                const { cursor } = page;
                await writeSyncState(transaction, { accountId, libraryGeneration, cursor });
                return mergeServerRecords(transaction, page);
            });
            if (!hasChanges) continue;

            // Screens reload after the first page and after the last, not after each one.
            changedPageCount += 1;
            if (changedPageCount === 1) library.notifyChange({ origin: 'sync' });
            noteCount += page.notes.length;
            if (page.hasMore) onProgress({ phase: 'download', noteCount });
        }
    } finally {
        if (changedPageCount > 1) library.notifyChange({ origin: 'sync' });
    }
    return libraryGeneration;
}
