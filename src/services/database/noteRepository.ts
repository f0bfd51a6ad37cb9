import type { NoteWithBook } from '@/types/library';
import type { NoteFilter, Page } from '@/types/query';

import { buildFilterCondition } from './noteFilter';
import { createPage, PAGE_SIZE, parseCursor } from './paging';
import { NOTE_WITH_BOOK_COLUMNS, toNoteWithBook, type NoteWithBookRow } from './rows';
import { selectFirst, type SqlExecutor } from './sqlDatabase';
import { setFlag, type RepositoryContext } from './userEdits';

interface NotePosition {
    /** Zero-based, in the reading order of the book's visible notes. */
    index: number;
    noteCount: number;
    previousId: string | null;
    nextId: string | null;
}

interface NoteListQuery {
    filter?: NoteFilter;
    cursor: string | null;
}

type SortableNoteRow = NoteWithBookRow & { row_id: number };

const SIBLING_NOTES = 'notes WHERE book_row_id = note.book_row_id AND NOT deleted';
const READING_ORDER = 'location_key, created_at, row_id';
const NOTE_SORT_KEY = '(note.location_key, note.created_at, note.row_id)';

/** Returns the visible notes among `ids`, in the order of `ids`. */
export async function readVisibleNotes(
    executor: SqlExecutor,
    ids: readonly string[],
): Promise<NoteWithBook[]> {
    const rows = await executor.selectAll<NoteWithBookRow>(
        `SELECT ${NOTE_WITH_BOOK_COLUMNS}
        FROM (SELECT key AS id_index, value AS id FROM json_each(?))
        CROSS JOIN visible_notes USING (id)
        ORDER BY id_index`,
        [JSON.stringify(ids)],
    );
    return rows.map(toNoteWithBook);
}

export function createNoteRepository({ database, applyUserEdit }: RepositoryContext) {
    return {
        getNotes: (ids: readonly string[]) => readVisibleNotes(database, ids),

        async getNote(id: string): Promise<NoteWithBook | null> {
            const [note] = await readVisibleNotes(database, [id]);
            return note ?? null;
        },

        /** Lists a book's notes in reading order. */
        async listByBook(query: NoteListQuery & { bookId: string }): Promise<Page<NoteWithBook>> {
            const filter = buildFilterCondition(query.filter);
            const rows = await database.selectAll<SortableNoteRow>(
                `SELECT ${NOTE_WITH_BOOK_COLUMNS}, row_id FROM visible_notes
                WHERE book_row_id = (SELECT row_id FROM books WHERE id = ?) AND ${filter.sql}
                    ${query.cursor === null ? '' : `AND (${READING_ORDER}) > (?, ?, ?)`}
                ORDER BY ${READING_ORDER} LIMIT ${PAGE_SIZE + 1}`,
                [query.bookId, ...filter.parameters, ...parseCursor(query.cursor)],
            );
            return createPage(rows, {
                toItem: toNoteWithBook,
                getSortKey: (row) => [row.location_key, row.created_at, row.row_id],
            });
        },

        /** Lists the favorites, most recently favorited first. */
        async listFavorites(query: NoteListQuery): Promise<Page<NoteWithBook>> {
            const filter = buildFilterCondition(query.filter);
            const rows = await database.selectAll<SortableNoteRow>(
                `SELECT ${NOTE_WITH_BOOK_COLUMNS}, row_id FROM visible_notes
                WHERE favorite AND ${filter.sql}
                    ${query.cursor === null ? '' : 'AND (favorite_changed_at, row_id) < (?, ?)'}
                ORDER BY favorite_changed_at DESC, row_id DESC LIMIT ${PAGE_SIZE + 1}`,
                [...filter.parameters, ...parseCursor(query.cursor)],
            );
            return createPage(rows, {
                toItem: toNoteWithBook,
                getSortKey: (row) => [row.favorite_changed_at, row.row_id],
            });
        },

        async getPosition(id: string): Promise<NotePosition | null> {
            const row = await selectFirst<NotePosition>(
                database,
                `SELECT
                    (SELECT count(*) FROM ${SIBLING_NOTES}
                        AND (${READING_ORDER}) < ${NOTE_SORT_KEY}) AS "index",
                    (SELECT note_count FROM books WHERE row_id = note.book_row_id) AS noteCount,
                    (SELECT id FROM ${SIBLING_NOTES} AND (${READING_ORDER}) < ${NOTE_SORT_KEY}
                        ORDER BY location_key DESC, created_at DESC, row_id DESC
                        LIMIT 1) AS previousId,
                    (SELECT id FROM ${SIBLING_NOTES} AND (${READING_ORDER}) > ${NOTE_SORT_KEY}
                        ORDER BY ${READING_ORDER} LIMIT 1) AS nextId
                FROM visible_notes AS note WHERE id = ?`,
                [id],
            );
            return row && { ...row };
        },

        setFavorite: (id: string, favorite: boolean) =>
            applyUserEdit((transaction, editTime) =>
                setFlag(transaction, editTime, {
                    table: 'notes',
                    column: 'favorite',
                    ids: [id],
                    value: favorite,
                }),
            ),

        setRemoved: (id: string, isRemoved: boolean) =>
            applyUserEdit((transaction, editTime) =>
                setFlag(transaction, editTime, {
                    table: 'notes',
                    column: 'deleted',
                    ids: [id],
                    value: isRemoved,
                }),
            ),
    };
}
