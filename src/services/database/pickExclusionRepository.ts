import type { BookSummary } from '@/types/library';

import { BOOK_SUMMARY_COLUMNS, toBookSummary, type BookSummaryRow } from './rows';
import { countRows } from './sqlDatabase';
import type { RepositoryContext } from './userEdits';

/**
 * About four English words or eight Chinese characters. UTF-8 length compares scripts fairly: a
 * Chinese character takes three bytes and carries about as much as three Latin letters.
 */
const MIN_HIGHLIGHT_BYTES = 24;

/** Per-device settings that the `pickable_notes` view applies. They never sync. */
export function createPickExclusionRepository({ database, applyUserEdit }: RepositoryContext) {
    return {
        async listExcludedBooks(): Promise<BookSummary[]> {
            const rows = await database.selectAll<BookSummaryRow>(
                `SELECT ${BOOK_SUMMARY_COLUMNS} FROM excluded_books
                CROSS JOIN visible_books ON id = book_id ORDER BY normalized_title, id`,
            );
            return rows.map(toBookSummary);
        },

        setBookExcluded: (bookId: string, isExcluded: boolean) =>
            applyUserEdit((transaction) =>
                transaction.execute(
                    isExcluded
                        ? 'INSERT OR IGNORE INTO excluded_books (book_id) VALUES (?)'
                        : 'DELETE FROM excluded_books WHERE book_id = ?',
                    [bookId],
                ),
            ),

        async areShortHighlightsExcluded(): Promise<boolean> {
            const sql = 'SELECT 1 FROM pick_settings WHERE min_highlight_bytes > 0';
            return (await countRows(database, sql)) > 0;
        },

        /** False for an empty library. */
        async areAllNotesExcluded(): Promise<boolean> {
            const sql = `SELECT 1 WHERE EXISTS (SELECT 1 FROM visible_books)
                AND NOT EXISTS (SELECT 1 FROM pickable_notes)`;
            return (await countRows(database, sql)) > 0;
        },

        setShortHighlightsExcluded: (areExcluded: boolean) =>
            applyUserEdit((transaction) =>
                transaction.execute('UPDATE pick_settings SET min_highlight_bytes = ?', [
                    areExcluded ? MIN_HIGHLIGHT_BYTES : 0,
                ]),
            ),
    };
}
