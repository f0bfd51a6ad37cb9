import type { Library } from '@/services/database/library';
import {
    BOOK_COLUMNS,
    type BookRow,
    NOTE_COLUMNS,
    type NoteRow,
    toBook,
    toNote,
} from '@/services/database/rows';

/** Every book and note in id order, the removed ones included. */
export async function readRecords({ database }: Library) {
    const books = await database.selectAll<BookRow>(
        `SELECT ${BOOK_COLUMNS} FROM books ORDER BY id`,
    );
    const notes = await database.selectAll<NoteRow>(
        `SELECT ${NOTE_COLUMNS} FROM notes ORDER BY id`,
    );
    return { books: books.map(toBook), notes: notes.map(toNote) };
}
