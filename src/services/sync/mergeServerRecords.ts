import { mergeBooks, mergeNotes } from '@/services/database/merge/mergeRecords';
import type { SqlExecutor } from '@/services/database/sqlDatabase';
import type { Book, Note } from '@/types/library';

/** Resolves to true if a local record changed. */
export async function mergeServerRecords(
    transaction: SqlExecutor,
    { books = [], notes = [] }: { books?: Book[]; notes?: Note[] },
): Promise<boolean> {
    const results = [
        books.length > 0 && (await mergeBooks(transaction, books, 'sync')),
        notes.length > 0 && (await mergeNotes(transaction, notes, 'sync')),
    ];
    return results.some((counts) => counts && counts.addedCount + counts.updatedCount > 0);
}
