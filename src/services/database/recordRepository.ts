import type { Book, Note } from '@/types/library';
import type { Page } from '@/types/query';

import { createPage, parseCursor } from './paging';
import { BOOK_COLUMNS, NOTE_COLUMNS, toBook, toNote, type BookRow, type NoteRow } from './rows';
import { countRows, selectBatch, type SqlValue } from './sqlDatabase';
import type { RepositoryContext } from './userEdits';

/** `backup` is the only scope that includes removed records. */
export type RecordScope =
    { kind: 'backup' } | { kind: 'all' } | { kind: 'book'; bookId: string } | { kind: 'favorites' };

const RECORD_PAGE_SIZE = 1_000;

interface ScopeSelection {
    /** A FROM and WHERE clause over the columns of `books`. */
    books: string;
    noteCondition: string;
    parameters: SqlValue[];
}

function buildScopeSelection(scope: RecordScope): ScopeSelection {
    switch (scope.kind) {
        case 'backup':
            return { books: 'books WHERE TRUE', noteCondition: 'TRUE', parameters: [] };
        case 'all':
            return {
                books: 'visible_books WHERE TRUE',
                noteCondition: 'NOT deleted',
                parameters: [],
            };
        case 'book':
            return {
                books: 'visible_books WHERE id = ?',
                noteCondition: 'NOT deleted',
                parameters: [scope.bookId],
            };
        case 'favorites':
            return {
                books: 'visible_books WHERE favorite_count > 0',
                noteCondition: 'NOT deleted AND favorite',
                parameters: [],
            };
    }
}

function buildNoteSource({ books, noteCondition }: ScopeSelection): string {
    return `(SELECT row_id AS book_row_id, normalized_title, id AS sort_book_id FROM ${books})
        CROSS JOIN notes USING (book_row_id) WHERE ${noteCondition}`;
}

/** Reads whole records page by page, for export. */
export function createRecordRepository({ database }: RepositoryContext) {
    return {
        /** Lists the books in title order. */
        async listBooks(scope: RecordScope, cursor: string | null): Promise<Page<Book>> {
            const { books, parameters } = buildScopeSelection(scope);
            const rows = await selectBatch<BookRow & { normalized_title: string }>(
                database,
                `${BOOK_COLUMNS}, normalized_title`,
                `${books} ${cursor === null ? '' : 'AND (normalized_title, id) > (?, ?)'}
                ORDER BY normalized_title, id LIMIT ${RECORD_PAGE_SIZE + 1}`,
                [...parameters, ...parseCursor(cursor)],
            );
            return createPage(rows, {
                toItem: toBook,
                getSortKey: (row) => [row.normalized_title, row.id],
                pageSize: RECORD_PAGE_SIZE,
            });
        },

        /** Lists the notes in the book order of `listBooks`, and within a book in reading order. */
        async listNotes(scope: RecordScope, cursor: string | null): Promise<Page<Note>> {
            const selection = buildScopeSelection(scope);
            const sortColumns = 'normalized_title, sort_book_id, location_key, created_at, row_id';
            const sortKey = parseCursor(cursor);
            // The first comparison is implied by the second; it lets SQLite seek to the book.
            const afterCursor = `AND (normalized_title, sort_book_id) >= (?, ?)
                AND (${sortColumns}) > (?, ?, ?, ?, ?)`;
            const rows = await selectBatch<NoteRow & { normalized_title: string; row_id: number }>(
                database,
                `${NOTE_COLUMNS}, normalized_title, row_id`,
                `${buildNoteSource(selection)} ${cursor === null ? '' : afterCursor}
                ORDER BY ${sortColumns} LIMIT ${RECORD_PAGE_SIZE + 1}`,
                [...selection.parameters, ...sortKey.slice(0, 2), ...sortKey],
            );
            return createPage(rows, {
                toItem: toNote,
                getSortKey: (row) => [
                    row.normalized_title,
                    row.book_id,
                    row.location_key,
                    row.created_at,
                    row.row_id,
                ],
                pageSize: RECORD_PAGE_SIZE,
            });
        },

        countNotes(scope: RecordScope): Promise<number> {
            const selection = buildScopeSelection(scope);
            return countRows(
                database,
                `SELECT 1 FROM ${buildNoteSource(selection)}`,
                selection.parameters,
            );
        },
    };
}
