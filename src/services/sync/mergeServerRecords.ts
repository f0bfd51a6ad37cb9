import { mergeRecords } from '@/services/database/merge/mergeRecords';
import type { SqlExecutor } from '@/services/database/sqlDatabase';
import type { Book, Note } from '@/types/library';

/** Resolves to true if a local record changed. */
export async function mergeServerRecords(
    transaction: SqlExecutor,
    records: { books?: Book[]; notes?: Note[] },
): Promise<boolean> {
    const { books, notes } = await mergeRecords(transaction, records, 'sync');
    return [books, notes].some((counts) => counts.addedCount + counts.updatedCount > 0);
}
