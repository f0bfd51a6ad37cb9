import { areBooksEqual, areNotesEqual } from '@/services/database/merge/mergeRules';
import {
    BOOK_COLUMNS,
    type BookRow,
    NOTE_COLUMNS,
    type NoteRow,
    toBook,
    toNote,
} from '@/services/database/rows';
import { countRows, selectBatch, type SqlExecutor } from '@/services/database/sqlDatabase';
import type { Book, Note } from '@/types/library';

/** The server's limits are 1,000 records and 16 MiB of JSON, in which a byte can take six. */
const MAX_BATCH_RECORDS = 1_000;
const MAX_BATCH_TEXT_BYTES = 2 * 1024 * 1024;
/** The server rejects a favorite or removal stamped further ahead of its own time. */
const MAX_CLOCK_SKEW_MS = 5 * 60_000;

export interface SyncedTable<Entity, Row> {
    name: 'books' | 'notes';
    columns: string;
    textColumns: string[];
    /** The flags whose `_changed_at` column this device's clock sets. */
    flagColumns: string[];
    toRecord(row: Row): Entity;
    areEqual(left: Entity, right: Entity): boolean;
}

export const BOOKS_TABLE: SyncedTable<Book, BookRow> = {
    name: 'books',
    columns: BOOK_COLUMNS,
    textColumns: ['source_book_id', 'title', 'author'],
    flagColumns: ['deleted'],
    toRecord: toBook,
    areEqual: areBooksEqual,
};

export const NOTES_TABLE: SyncedTable<Note, NoteRow> = {
    name: 'notes',
    columns: NOTE_COLUMNS,
    textColumns: ['source_note_id', 'highlight', 'annotation', 'chapter'],
    flagColumns: ['deleted', 'favorite'],
    toRecord: toNote,
    areEqual: areNotesEqual,
};

export interface PendingRecord<Entity> {
    record: Entity;
    rowId: number;
    revision: number;
}

export function countPendingNotes(executor: SqlExecutor): Promise<number> {
    return countRows(executor, 'SELECT 1 FROM notes WHERE is_pending');
}

/** Reads as many pending records after `afterRowId` as fit in one push, and at least one. */
export async function readPendingBatch<Entity, Row>(
    executor: SqlExecutor,
    { name, columns, textColumns, toRecord }: SyncedTable<Entity, Row>,
    afterRowId: number,
): Promise<PendingRecord<Entity>[]> {
    const byteCount = textColumns.map((column) => `ifnull(octet_length(${column}), 0)`).join(' + ');
    const rows = await selectBatch<Row & { row_id: number; revision: number }>(
        executor,
        `row_id, revision, ${columns}`,
        `${name} WHERE row_id IN (
            WITH candidates AS (
                SELECT row_id, ${byteCount} AS byte_count FROM ${name}
                WHERE is_pending AND row_id > ? ORDER BY row_id LIMIT ${MAX_BATCH_RECORDS}
            ), totals AS (
                SELECT row_id, byte_count, sum(byte_count) OVER (ORDER BY row_id) AS total_byte_count
                FROM candidates
            )
            SELECT row_id FROM totals
            WHERE total_byte_count <= max(byte_count, ${MAX_BATCH_TEXT_BYTES})
        )
        ORDER BY row_id`,
        [afterRowId],
    );
    return rows.map((row) => ({
        record: toRecord(row),
        rowId: row.row_id,
        revision: row.revision,
    }));
}

/** A record that changed again after it was read stays pending. */
export async function clearPendingFlags<Entity, Row>(
    transaction: SqlExecutor,
    { name }: SyncedTable<Entity, Row>,
    pushedRecords: readonly PendingRecord<Entity>[],
): Promise<void> {
    await transaction.execute(
        `UPDATE ${name} SET is_pending = 0
        WHERE (row_id, revision) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
        [JSON.stringify(pushedRecords.map(({ rowId, revision }) => [rowId, revision]))],
    );
}

/**
 * Converts the timestamps that the server would reject from this device's clock to the server's,
 * keeping each later than the synced change that it replaced. Resolves to the number of
 * corrected timestamps.
 */
export async function correctChangeTimes<Entity, Row>(
    transaction: SqlExecutor,
    { name, flagColumns }: SyncedTable<Entity, Row>,
    { deviceTime, serverTime }: { deviceTime: number; serverTime: number },
): Promise<number> {
    const latestAcceptedTime = serverTime + MAX_CLOCK_SKEW_MS;
    let correctedCount = 0;
    for (const column of flagColumns) {
        correctedCount += await transaction.execute(
            `UPDATE ${name} SET ${column}_changed_at = max(
                min(${column}_changed_at - ?, ?),
                min(${column}_replaced_at + 1, ?)
            )
            WHERE is_pending AND ${column}_changed_at > ?`,
            [deviceTime - serverTime, serverTime, latestAcceptedTime, latestAcceptedTime],
        );
    }
    return correctedCount;
}
