import type { Library } from '@/services/database/library';
import { createPage, PAGE_SIZE, parseCursor } from '@/services/database/paging';
import { selectFirst } from '@/services/database/sqlDatabase';
import { setFlag } from '@/services/database/userEdits';
import type { NoteWithBook } from '@/types/library';
import type { Page } from '@/types/query';

export interface DuplicatePair {
    older: NoteWithBook;
    newer: NoteWithBook;
    /** The newer note lacks the older one's annotation, so `keepNewerNotes` needs its id. */
    needsOwnDecision: boolean;
}

/** What `keepNewerNotes` changed. */
export interface DuplicateResolution {
    removedNoteIds: string[];
    favoritedNoteIds: string[];
    reviewedNoteIds: string[];
}

interface PairRow {
    pair_row_id: number;
    older_note_id: string;
    newer_note_id: string;
    needs_own_decision: number;
    moves_favorite: number;
}

const DELETED_FLAG = { table: 'notes', column: 'deleted' } as const;
const FAVORITE_FLAG = { table: 'notes', column: 'favorite' } as const;

const VISIBLE_PAIRS = `(
    SELECT duplicate_pairs.rowid AS pair_row_id, older_note_id, newer_note_id,
        instr(ifnull(newer.annotation, ''), older.annotation) IS 0 AS needs_own_decision,
        older.favorite AND NOT newer.favorite AS moves_favorite
    FROM duplicate_pairs
    CROSS JOIN visible_notes AS older ON older.id = older_note_id
    CROSS JOIN visible_notes AS newer ON newer.id = newer_note_id
)`;

/** `bulkCount` is the number of pairs that `keepNewerNotes` resolves without an id. */
export async function countDuplicatePairs({ database }: Library) {
    const row = await selectFirst<{ pairCount: number; bulkCount: number | null }>(
        database,
        `SELECT count(*) AS pairCount, sum(NOT needs_own_decision) AS bulkCount
        FROM ${VISIBLE_PAIRS}`,
    );
    return { pairCount: row?.pairCount ?? 0, bulkCount: row?.bulkCount ?? 0 };
}

export async function listDuplicatePairs(
    { database, notes }: Library,
    cursor: string | null,
): Promise<Page<DuplicatePair>> {
    const rows = await database.selectAll<PairRow>(
        `SELECT * FROM ${VISIBLE_PAIRS} ${cursor === null ? '' : 'WHERE pair_row_id < ?'}
        ORDER BY pair_row_id DESC LIMIT ${PAGE_SIZE + 1}`,
        parseCursor(cursor),
    );
    const page = createPage(rows, { toItem: (row) => row, getSortKey: (row) => [row.pair_row_id] });
    const pairedNotes = await notes.getNotes(
        page.items.flatMap((row) => [row.older_note_id, row.newer_note_id]),
    );
    const notesById = new Map(pairedNotes.map((note) => [note.id, note]));
    const items = page.items.flatMap((row) => {
        const older = notesById.get(row.older_note_id);
        const newer = notesById.get(row.newer_note_id);
        const needsOwnDecision = row.needs_own_decision === 1;
        return older && newer ? [{ older, newer, needsOwnDecision }] : [];
    });
    return { ...page, items };
}

/**
 * Removes the older note of one pair, or without `olderNoteId` of every pair that loses no
 * annotation by it. The newer note takes over the favorite and the review schedule.
 */
export async function keepNewerNotes(
    library: Library,
    olderNoteId?: string,
): Promise<DuplicateResolution> {
    const resolution: DuplicateResolution = {
        removedNoteIds: [],
        favoritedNoteIds: [],
        reviewedNoteIds: [],
    };
    await library.applyUserEdit(async (transaction, editTime) => {
        const pairs = await transaction.selectAll<PairRow>(
            `SELECT * FROM ${VISIBLE_PAIRS}
            WHERE ${olderNoteId === undefined ? 'NOT needs_own_decision' : 'older_note_id = ?'}`,
            olderNoteId === undefined ? [] : [olderNoteId],
        );
        resolution.removedNoteIds = pairs.map((pair) => pair.older_note_id);
        resolution.favoritedNoteIds = pairs
            .filter((pair) => pair.moves_favorite)
            .map((pair) => pair.newer_note_id);

        const reviewRows = await transaction.selectAll<{ note_id: string }>(
            `INSERT OR IGNORE INTO review_items
                (note_id, state, added_at, next_due_at, interval_days, times_shown)
            SELECT newer_note_id, state, added_at, next_due_at, interval_days, times_shown
            FROM duplicate_pairs JOIN review_items ON note_id = older_note_id
            WHERE older_note_id IN (SELECT value FROM json_each(?))
            RETURNING note_id`,
            [JSON.stringify(resolution.removedNoteIds)],
        );
        resolution.reviewedNoteIds = reviewRows.map((row) => row.note_id);

        await setFlag(transaction, editTime, {
            ...FAVORITE_FLAG,
            ids: resolution.favoritedNoteIds,
            value: true,
        });
        return setFlag(transaction, editTime, {
            ...DELETED_FLAG,
            ids: resolution.removedNoteIds,
            value: true,
        });
    });
    return resolution;
}

export function undoResolution(library: Library, resolution: DuplicateResolution): Promise<void> {
    return library.applyUserEdit(async (transaction, editTime) => {
        await transaction.execute(
            'DELETE FROM review_items WHERE note_id IN (SELECT value FROM json_each(?))',
            [JSON.stringify(resolution.reviewedNoteIds)],
        );
        await setFlag(transaction, editTime, {
            ...FAVORITE_FLAG,
            ids: resolution.favoritedNoteIds,
            value: false,
        });
        return setFlag(transaction, editTime, {
            ...DELETED_FLAG,
            ids: resolution.removedNoteIds,
            value: false,
        });
    });
}

/** Keeps both notes. A later import does not offer the pair again. */
export function dismissDuplicatePair(library: Library, olderNoteId: string): Promise<void> {
    return library.applyUserEdit((transaction) =>
        transaction.execute('DELETE FROM duplicate_pairs WHERE older_note_id = ?', [olderNoteId]),
    );
}
