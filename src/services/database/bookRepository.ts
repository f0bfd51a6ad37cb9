import type { BookSummary } from '@/types/library';
import type { BookOrder, Page } from '@/types/query';

import { createPage, PAGE_SIZE, parseCursor } from './paging';
import { BOOK_SUMMARY_COLUMNS, toBookSummary, type BookSummaryRow } from './rows';
import { selectFirst, type SqlValue } from './sqlDatabase';
import { setFlag, type RepositoryContext } from './userEdits';

interface LibraryTotals {
    bookCount: number;
    noteCount: number;
    favoriteCount: number;
}

type SortableBookRow = BookSummaryRow & { row_id: number; normalized_title: string };

interface BookOrdering {
    orderBy: string;
    afterCursor: string;
    getSortKey: (row: SortableBookRow) => SqlValue[];
}

const BOOK_ORDERINGS: Record<BookOrder, BookOrdering> = {
    recent: {
        orderBy: 'last_highlighted_at DESC, row_id DESC',
        afterCursor: '(last_highlighted_at, row_id) < (?, ?)',
        getSortKey: (row) => [row.last_highlighted_at, row.row_id],
    },
    title: {
        orderBy: 'normalized_title, id',
        afterCursor: '(normalized_title, id) > (?, ?)',
        getSortKey: (row) => [row.normalized_title, row.id],
    },
};

export function createBookRepository({ database, applyUserEdit }: RepositoryContext) {
    return {
        async listBooks(query: {
            order: BookOrder;
            cursor: string | null;
        }): Promise<Page<BookSummary>> {
            const { orderBy, afterCursor, getSortKey } = BOOK_ORDERINGS[query.order];
            const rows = await database.selectAll<SortableBookRow>(
                `SELECT ${BOOK_SUMMARY_COLUMNS}, row_id, normalized_title FROM visible_books
                ${query.cursor === null ? '' : `WHERE ${afterCursor}`}
                ORDER BY ${orderBy} LIMIT ${PAGE_SIZE + 1}`,
                parseCursor(query.cursor),
            );
            return createPage(rows, { toItem: toBookSummary, getSortKey });
        },

        async getBook(id: string): Promise<BookSummary | null> {
            const row = await selectFirst<BookSummaryRow>(
                database,
                `SELECT ${BOOK_SUMMARY_COLUMNS} FROM visible_books WHERE id = ?`,
                [id],
            );
            return row && toBookSummary(row);
        },

        async getTotals(): Promise<LibraryTotals> {
            const row = await selectFirst<LibraryTotals>(
                database,
                `SELECT count(*) AS bookCount, sum(note_count) AS noteCount,
                    sum(favorite_count) AS favoriteCount
                FROM visible_books`,
            );
            return {
                bookCount: row?.bookCount ?? 0,
                noteCount: row?.noteCount ?? 0,
                favoriteCount: row?.favoriteCount ?? 0,
            };
        },

        setRemoved: (id: string, isRemoved: boolean) =>
            applyUserEdit((transaction, editTime) =>
                setFlag(transaction, editTime, {
                    table: 'books',
                    column: 'deleted',
                    ids: [id],
                    value: isRemoved,
                }),
            ),
    };
}
