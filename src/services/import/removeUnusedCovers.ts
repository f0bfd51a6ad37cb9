import type { CoverStore } from '@/services/covers/coverStore';
import type { Library } from '@/services/database/library';

/** Removes covers that were replaced, or saved by an import that rolled back. */
export function removeUnusedCovers(library: Library, coverStore: CoverStore): Promise<void> {
    // The transaction keeps another import from saving a cover between the query and the removal.
    return library.database.runTransaction(async (transaction) => {
        const storedHashes = await coverStore.listHashes();
        const rows = await transaction.selectAll<{ coverHash: string }>(
            'SELECT value AS coverHash FROM json_each(?) EXCEPT SELECT cover_hash FROM books',
            [JSON.stringify(storedHashes)],
        );
        await coverStore.removeCovers(rows.map((row) => row.coverHash));
    });
}
