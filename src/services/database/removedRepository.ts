import type { BookSummary, NoteWithBook } from '@/types/library';
import type { Page } from '@/types/query';

import { createPage, PAGE_SIZE, parseCursor } from './paging';
import {
    BOOK_SUMMARY_COLUMNS,
    NOTE_WITH_BOOK_COLUMNS,
    toBookSummary,
    toNoteWithBook,
    type BookSummaryRow,
    type NoteWithBookRow,
} from './rows';
import type { RepositoryContext } from './userEdits';

/** Lists what the user can restore, most recently removed first. */
export function createRemovedRepository({ database }: RepositoryContext) {
    return {
        async listBooks(): Promise<BookSummary[]> {
            const rows = await database.selectAll<BookSummaryRow>(
                `SELECT ${BOOK_SUMMARY_COLUMNS} FROM books WHERE deleted
                ORDER BY deleted_changed_at DESC, row_id DESC`,
            );
            return rows.map(toBookSummary);
        },

        /** Omits the notes of a removed book, which restoring them would not make visible. */
        async listNotes(cursor: string | null): Promise<Page<NoteWithBook>> {
            const rows = await database.selectAll<NoteWithBookRow & { row_id: number }>(
                `SELECT ${NOTE_WITH_BOOK_COLUMNS}, row_id FROM notes
                CROSS JOIN (
                    SELECT row_id AS book_row_id, title AS book_title, author AS book_author,
                        cover_hash AS book_cover_hash
                    FROM books WHERE NOT deleted
                ) USING (book_row_id)
                WHERE deleted ${cursor === null ? '' : 'AND (deleted_changed_at, row_id) < (?, ?)'}
                ORDER BY deleted_changed_at DESC, row_id DESC LIMIT ${PAGE_SIZE + 1}`,
                parseCursor(cursor),
            );
            return createPage(rows, {
                toItem: toNoteWithBook,
                getSortKey: (row) => [row.deleted_changed_at, row.row_id],
            });
        },
    };
}
