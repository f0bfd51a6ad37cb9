import type { Book, Note } from '@/types/library';

import {
    BOOK_COLUMNS,
    NOTE_COLUMNS,
    toBook,
    toBookValues,
    toNote,
    toNoteValues,
    type BookRow,
    type NoteRow,
} from '../rows';
import { normalizeText } from '../search/normalizeText';
import { selectBatch, type SqlExecutor } from '../sqlDatabase';

// A batch crosses to SQLite as one JSON parameter, which is one native call on a phone.

export async function readBooks(executor: SqlExecutor, ids: readonly string[]): Promise<Book[]> {
    const rows = await selectBatch<BookRow>(
        executor,
        BOOK_COLUMNS,
        'books WHERE id IN (SELECT value FROM json_each(?))',
        [JSON.stringify(ids)],
    );
    return rows.map(toBook);
}

export async function readNotes(executor: SqlExecutor, ids: readonly string[]): Promise<Note[]> {
    const rows = await selectBatch<NoteRow>(
        executor,
        NOTE_COLUMNS,
        'notes WHERE id IN (SELECT value FROM json_each(?))',
        [JSON.stringify(ids)],
    );
    return rows.map(toNote);
}

/** Builds a statement whose parameters are a JSON array of value arrays and `is_pending`. */
function buildUpsert(
    table: string,
    columnList: string,
    computedColumns: Record<string, string> = {},
) {
    const boundColumns = columnList.split(/,\s*/);
    const columns = [...boundColumns, ...Object.keys(computedColumns)];
    const expressions = [
        ...boundColumns.map((_, index) => `value ->> ${index}`),
        ...Object.values(computedColumns),
    ];
    const assignments = columns
        .filter((column) => column !== 'id')
        .map((column) => `${column} = excluded.${column}`);
    // Without MATERIALIZED, json_each renders `value` as text again for every column.
    return `WITH records AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
        INSERT INTO ${table} (is_pending, ${columns.join(', ')})
        SELECT ?, ${expressions.join(', ')} FROM records WHERE TRUE
        ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')},
            is_pending = is_pending OR excluded.is_pending,
            revision = revision + excluded.is_pending`;
}

const UPSERT_BOOKS = buildUpsert('books', `${BOOK_COLUMNS}, normalized_title, normalized_author`);

const UPSERT_NOTES = buildUpsert('notes', NOTE_COLUMNS, {
    book_row_id: '(SELECT row_id FROM books WHERE books.id = value ->> 1)',
});

/** With `isLocalChange` false, the sync state of existing rows stays as it is. */
export async function writeBooks(
    executor: SqlExecutor,
    books: readonly Book[],
    isLocalChange: boolean,
): Promise<void> {
    const rows = books.map((book) => [
        ...toBookValues(book),
        normalizeText(book.title),
        normalizeText(book.author),
    ]);
    await executor.execute(UPSERT_BOOKS, [JSON.stringify(rows), Number(isLocalChange)]);
}

export async function writeNotes(
    executor: SqlExecutor,
    notes: readonly Note[],
    isLocalChange: boolean,
): Promise<void> {
    const rows = notes.map(toNoteValues);
    await executor.execute(UPSERT_NOTES, [JSON.stringify(rows), Number(isLocalChange)]);
}
