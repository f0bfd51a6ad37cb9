import { createPage, PAGE_SIZE, parseCursor } from '@/services/database/paging';
import {
    NOTE_WITH_BOOK_COLUMNS,
    type NoteWithBookRow,
    toNoteWithBook,
} from '@/services/database/rows';
import { selectFirst, type SqlExecutor, type SqlValue } from '@/services/database/sqlDatabase';
import type { RepositoryContext } from '@/services/database/userEdits';
import type { NoteWithBook } from '@/types/library';
import type { Page } from '@/types/query';

import {
    advanceReviewItem,
    FIRST_INTERVAL_DAYS,
    type ReviewItem,
    type ReviewState,
} from './reviewSchedule';

export type ReviewScope =
    { kind: 'note'; noteId: string } | { kind: 'book'; bookId: string } | { kind: 'favorites' };

export interface ReviewEntry {
    item: ReviewItem;
    note: NoteWithBook;
}

export interface ReviewSummary {
    activeCount: number;
    pausedCount: number;
    dueCount: number;
    /** The earliest due time of an active item. */
    nextDueAt: number | null;
}

interface DueQuery {
    time: number;
    limit: number;
    /** Leaves out the books that the user excluded from picks and reminders. */
    skipsExcludedBooks?: boolean;
}

type EntryRow = NoteWithBookRow & ReviewItem & { item_row_id: number };

const ITEM_COLUMNS = `note_id AS noteId, state, added_at AS addedAt, next_due_at AS nextDueAt,
    interval_days AS intervalDays, times_shown AS timesShown`;

// The item of a removed note stays stored, and is back in the list when the note is restored.
const SELECT_ENTRIES = `SELECT ${ITEM_COLUMNS}, review_items.rowid AS item_row_id,
    ${NOTE_WITH_BOOK_COLUMNS} FROM review_items CROSS JOIN visible_notes ON id = note_id`;

// Counting skips these few items instead of joining every item to visible_notes.
const HIDDEN_ITEM_ROW_IDS = `SELECT rowid FROM review_items WHERE note_id IN (
    SELECT id FROM notes WHERE deleted
    UNION ALL
    SELECT id FROM notes WHERE book_row_id IN (SELECT row_id FROM books WHERE deleted))`;

// 'active' sorts before 'paused'.
const ENTRY_ORDER = 'state, next_due_at, review_items.rowid';
const EMPTY_SUMMARY: ReviewSummary = {
    activeCount: 0,
    pausedCount: 0,
    dueCount: 0,
    nextDueAt: null,
};

function toItem(row: ReviewItem): ReviewItem {
    const { noteId, state, addedAt, nextDueAt, intervalDays, timesShown } = row;
    return { noteId, state, addedAt, nextDueAt, intervalDays, timesShown };
}

function toEntry(row: EntryRow): ReviewEntry {
    return { item: toItem(row), note: toNoteWithBook(row) };
}

function buildScopeCondition(scope: ReviewScope): { sql: string; parameters: SqlValue[] } {
    switch (scope.kind) {
        case 'note':
            return { sql: 'id = ?', parameters: [scope.noteId] };
        case 'book':
            return {
                sql: 'book_row_id = (SELECT row_id FROM books WHERE id = ?)',
                parameters: [scope.bookId],
            };
        case 'favorites':
            return { sql: 'favorite', parameters: [] };
    }
}

async function selectItem(executor: SqlExecutor, noteId: string): Promise<ReviewItem | null> {
    const sql = `SELECT ${ITEM_COLUMNS} FROM review_items WHERE note_id = ?`;
    const row = await selectFirst<ReviewItem>(executor, sql, [noteId]);
    return row && toItem(row);
}

export function createReviewRepository({ database, applyUserEdit }: RepositoryContext) {
    return {
        getItem: (noteId: string) => selectItem(database, noteId),

        /** Lists the active entries, then the paused ones, each by due time. */
        async listEntries(cursor: string | null): Promise<Page<ReviewEntry>> {
            const rows = await database.selectAll<EntryRow>(
                `${SELECT_ENTRIES} ${cursor === null ? '' : `WHERE (${ENTRY_ORDER}) > (?, ?, ?)`}
                ORDER BY ${ENTRY_ORDER} LIMIT ${PAGE_SIZE + 1}`,
                parseCursor(cursor),
            );
            return createPage(rows, {
                toItem: toEntry,
                getSortKey: (row) => [row.state, row.nextDueAt, row.item_row_id],
            });
        },

        /** Lists the entries that are due at `time`, most overdue first. */
        async listDueEntries(query: DueQuery): Promise<ReviewEntry[]> {
            const rows = await database.selectAll<EntryRow>(
                `${SELECT_ENTRIES}
                WHERE state = 'active' AND next_due_at <= ?
                    ${query.skipsExcludedBooks ? 'AND book_id NOT IN excluded_books' : ''}
                ORDER BY ${ENTRY_ORDER} LIMIT ?`,
                [query.time, query.limit],
            );
            return rows.map(toEntry);
        },

        async getSummary(time: number): Promise<ReviewSummary> {
            const row = await selectFirst<ReviewSummary>(
                database,
                `SELECT count(*) FILTER (WHERE state = 'active') AS activeCount,
                    count(*) FILTER (WHERE state = 'paused') AS pausedCount,
                    count(*) FILTER (WHERE state = 'active' AND next_due_at <= ?) AS dueCount,
                    min(next_due_at) FILTER (WHERE state = 'active') AS nextDueAt
                FROM review_items WHERE rowid NOT IN (${HIDDEN_ITEM_ROW_IDS})`,
                [time],
            );
            return { ...EMPTY_SUMMARY, ...row };
        },

        /** Adds the notes that have no item yet, due at once, and resolves to their ids. */
        async addNotes(scope: ReviewScope): Promise<string[]> {
            const condition = buildScopeCondition(scope);
            let noteIds: string[] = [];
            await applyUserEdit(async (transaction, editTime) => {
                // Equal due times sort by rowid, so a book is reviewed in reading order.
                const rows = await transaction.selectAll<{ id: string }>(
                    `SELECT id FROM visible_notes
                    WHERE ${condition.sql} AND id NOT IN (SELECT note_id FROM review_items)
                    ORDER BY book_row_id, location_key, created_at`,
                    condition.parameters,
                );
                noteIds = rows.map((row) => row.id);
                return transaction.execute(
                    `INSERT INTO review_items
                    SELECT value, 'active', ?, ?, ${FIRST_INTERVAL_DAYS}, 0 FROM json_each(?)`,
                    [editTime, editTime, JSON.stringify(noteIds)],
                );
            });
            return noteIds;
        },

        setState: (noteId: string, state: ReviewState) =>
            applyUserEdit((transaction) =>
                transaction.execute('UPDATE review_items SET state = ? WHERE note_id = ?', [
                    state,
                    noteId,
                ]),
            ),

        /** Advances the item if it is due, so showing a note twice doubles its interval once. */
        markShown: (noteId: string) =>
            applyUserEdit(async (transaction, editTime) => {
                const item = await selectItem(transaction, noteId);
                const advancedItem = item && advanceReviewItem(item, editTime);
                if (!advancedItem || advancedItem === item) return 0;
                const { nextDueAt, intervalDays, timesShown } = advancedItem;
                return transaction.execute(
                    `UPDATE review_items SET next_due_at = ?, interval_days = ?, times_shown = ?
                    WHERE note_id = ?`,
                    [nextDueAt, intervalDays, timesShown, noteId],
                );
            }),

        removeItems: (noteIds: readonly string[]) =>
            applyUserEdit((transaction) =>
                transaction.execute(
                    'DELETE FROM review_items WHERE note_id IN (SELECT value FROM json_each(?))',
                    [JSON.stringify(noteIds)],
                ),
            ),

        /** Puts a removed item back with the schedule that it had. */
        restoreItem: (item: ReviewItem) =>
            applyUserEdit((transaction) =>
                transaction.execute(
                    'REPLACE INTO review_items SELECT id, ?, ?, ?, ?, ? FROM notes WHERE id = ?',
                    [
                        item.state,
                        item.addedAt,
                        item.nextDueAt,
                        item.intervalDays,
                        item.timesShown,
                        item.noteId,
                    ],
                ),
            ),
    };
}

export type ReviewRepository = ReturnType<typeof createReviewRepository>;
