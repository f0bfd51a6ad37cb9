import type { Note } from '@/types/library';

import type { SqlExecutor } from '../sqlDatabase';
import { foldText, needsFolding } from './normalizeText';

/**
 * A `note_index` rowid holds the note's creation time in seconds above its 24-bit `row_id`. FTS5
 * reads matches in rowid order, so a page of the newest matches needs no sort. The value exceeds
 * JavaScript's safe integers and must stay in SQL.
 */
const INDEX_ROWID = '((notes.created_at / 1000) << 24 | notes.row_id)';

/** Recovers `notes.row_id` from the SQL expression `indexRowid`. */
export function buildNoteRowIdExpression(indexRowid: string): string {
    return `(${indexRowid} & 0xffffff)`;
}

const REINDEX_BATCH_SIZE = 1_000;

type NoteText = Pick<Note, 'id' | 'highlight' | 'annotation'>;

/** Returns null when SQLite can index the stored text as it is. */
function foldIfNeeded(text: string | null): string | null {
    return text !== null && needsFolding(text) ? foldText(text) : null;
}

/** Adds stored notes to the index. One whose book is missing is added when the book arrives. */
export async function indexNotes(executor: SqlExecutor, notes: readonly NoteText[]): Promise<void> {
    const entries = notes.map((note) => [
        note.id,
        foldIfNeeded(note.highlight),
        foldIfNeeded(note.annotation),
    ]);
    // Without ORDER BY, FTS5 writes a new segment whenever a rowid is below the previous one.
    await executor.execute(
        `INSERT INTO note_index (rowid, highlight, annotation, title, author)
        SELECT ${INDEX_ROWID}, coalesce(value ->> 1, highlight), coalesce(value ->> 2, annotation),
            normalized_title, normalized_author
        FROM json_each(?)
        CROSS JOIN notes ON notes.id = value ->> 0
        CROSS JOIN books ON books.row_id = notes.book_row_id
        ORDER BY 1`,
        [JSON.stringify(entries)],
    );
}

/** Must run before the notes' `created_at` changes, since that is part of the rowid. */
export async function unindexNotes(executor: SqlExecutor, ids: readonly string[]): Promise<void> {
    if (ids.length === 0) {
        return;
    }
    await executor.execute(
        `DELETE FROM note_index WHERE rowid IN (
            SELECT ${INDEX_ROWID} FROM notes WHERE id IN (SELECT value FROM json_each(?))
        )`,
        [JSON.stringify(ids)],
    );
}

/** Indexes new or renamed books, and their notes, whose entries include the title and author. */
export async function indexBooks(executor: SqlExecutor, ids: readonly string[]): Promise<void> {
    const selectedBooks = 'books WHERE id IN (SELECT value FROM json_each(?))';
    const idsJson = JSON.stringify(ids);
    await executor.execute(
        `INSERT OR REPLACE INTO book_index (rowid, title, author)
        SELECT row_id, normalized_title, normalized_author FROM ${selectedBooks} ORDER BY row_id`,
        [idsJson],
    );

    const noteRows = await executor.selectAll<{ row_id: number }>(
        `SELECT row_id FROM notes WHERE book_row_id IN (SELECT row_id FROM ${selectedBooks})`,
        [idsJson],
    );
    for (let start = 0; start < noteRows.length; start += REINDEX_BATCH_SIZE) {
        const rowIds = noteRows.slice(start, start + REINDEX_BATCH_SIZE).map((row) => row.row_id);
        const notes = await executor.selectAll<NoteText>(
            `SELECT id, highlight, annotation FROM notes
            WHERE row_id IN (SELECT value FROM json_each(?))`,
            [JSON.stringify(rowIds)],
        );
        await unindexNotes(
            executor,
            notes.map((note) => note.id),
        );
        await indexNotes(executor, notes);
    }
}

export function clearSearchIndex(executor: SqlExecutor): Promise<void> {
    return executor.executeScript(`
        INSERT INTO note_index (note_index) VALUES ('delete-all');
        INSERT INTO book_index (book_index) VALUES ('delete-all');`);
}
