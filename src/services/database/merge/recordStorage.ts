import type { Book, Note } from '@/types/library';

import { BOOK_COLUMNS, NOTE_COLUMNS, toBook, toNote, type BookRow, type NoteRow } from '../rows';
import { normalizeText } from '../search/normalizeText';
import type { SqlExecutor } from '../sqlDatabase';

// A batch crosses to SQLite as one JSON parameter, which is one native call on a phone.

export async function readBooks(executor: SqlExecutor, ids: readonly string[]): Promise<Book[]> {
    const rows = await executor.selectAll<BookRow>(
        `SELECT ${BOOK_COLUMNS} FROM books WHERE id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(ids)],
    );
    return rows.map(toBook);
}

export async function readNotes(executor: SqlExecutor, ids: readonly string[]): Promise<Note[]> {
    const rows = await executor.selectAll<NoteRow>(
        `SELECT ${NOTE_COLUMNS} FROM notes WHERE id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(ids)],
    );
    return rows.map(toNote);
}

/** Builds a statement that takes `is_pending` and a JSON array of records, in that order. */
function buildUpsert(table: string, expressionByColumn: Record<string, string>): string {
    const columns = Object.keys(expressionByColumn);
    const assignments = columns.map((column) => `${column} = excluded.${column}`);
    return `INSERT INTO ${table} (is_pending, id, ${columns.join(', ')})
        SELECT ?, value ->> 'id', ${Object.values(expressionByColumn).join(', ')}
        FROM json_each(?) WHERE TRUE
        ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')},
            is_pending = is_pending OR excluded.is_pending,
            revision = revision + excluded.is_pending`;
}

const UPSERT_BOOKS = buildUpsert('books', {
    source_book_id: "value ->> 'sourceBookId'",
    title: "value ->> 'title'",
    author: "value ->> 'author'",
    format: "value ->> 'format'",
    has_fallback_title: "value ->> 'hasFallbackTitle'",
    cover_hash: "value ->> 'coverHash'",
    updated_at: "value ->> 'updatedAt'",
    deleted: "value ->> 'deleted'",
    deleted_changed_at: "value ->> 'deletedChangedAt'",
    normalized_title: "value ->> 'normalizedTitle'",
    normalized_author: "value ->> 'normalizedAuthor'",
});

const UPSERT_NOTES = buildUpsert('notes', {
    book_row_id: "(SELECT row_id FROM books WHERE books.id = value ->> 'bookId')",
    book_id: "value ->> 'bookId'",
    source_note_id: "value ->> 'sourceNoteId'",
    highlight: "value ->> 'highlight'",
    annotation: "value ->> 'annotation'",
    chapter: "value ->> 'chapter'",
    location_key: "value ->> 'locationKey'",
    color: "value ->> 'color'",
    created_at: "value ->> 'createdAt'",
    modified_at: "value ->> 'modifiedAt'",
    imported_at: "value ->> 'importedAt'",
    favorite: "value ->> 'favorite'",
    favorite_changed_at: "value ->> 'favoriteChangedAt'",
    source: "value ->> 'source'",
    deleted: "value ->> 'deleted'",
    deleted_changed_at: "value ->> 'deletedChangedAt'",
});

/** With `isLocalChange` false, the sync state of existing rows stays as it is. */
export async function writeBooks(
    executor: SqlExecutor,
    books: readonly Book[],
    isLocalChange: boolean,
): Promise<void> {
    const records = books.map((book) => ({
        ...book,
        normalizedTitle: normalizeText(book.title),
        normalizedAuthor: normalizeText(book.author),
    }));
    await executor.execute(UPSERT_BOOKS, [Number(isLocalChange), JSON.stringify(records)]);
}

export async function writeNotes(
    executor: SqlExecutor,
    notes: readonly Note[],
    isLocalChange: boolean,
): Promise<void> {
    await executor.execute(UPSERT_NOTES, [Number(isLocalChange), JSON.stringify(notes)]);
}
