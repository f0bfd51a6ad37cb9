import { selectFirst, type SqlExecutor } from '@/services/database/sqlDatabase';
import type { Note } from '@/types/library';

import {
    matchDuplicates,
    type CandidateNote,
    type DuplicatePairIds,
    type ImportPresence,
} from './matchDuplicates';

type CandidateRow = Omit<CandidateNote, 'presence'> & { rowId: number };

/**
 * Finds the duplicates that one import creates. Create it in the import's transaction before the
 * first merge, pass it every imported note, and call `savePairs` after the last merge.
 */
export async function createDuplicateFinder(transaction: SqlExecutor) {
    const lastExistingRowId = await getLastNoteRowId(transaction);
    const presentRowIds = new Set<number>();

    function getPresence(rowId: number): ImportPresence {
        if (rowId > lastExistingRowId) return 'added';
        return presentRowIds.has(rowId) ? 'present' : 'absent';
    }

    /** Groups books by title and author, and keeps the groups in which a pair is possible. */
    function listBookGroups() {
        return transaction.selectAll<{ bookRowIdsJson: string }>(
            `SELECT json_group_array(row_id) AS bookRowIdsJson FROM books
            GROUP BY normalized_title, normalized_author
            HAVING (
                count(*) > 1 OR max(row_id IN (
                    SELECT book_row_id FROM notes
                    WHERE row_id <= ? AND row_id NOT IN (SELECT value FROM json_each(?))
                        AND NOT deleted
                ))
            ) AND max(row_id IN (SELECT book_row_id FROM notes WHERE row_id > ?))`,
            [lastExistingRowId, JSON.stringify([...presentRowIds]), lastExistingRowId],
        );
    }

    async function listCandidates(bookRowIdsJson: string): Promise<CandidateNote[]> {
        const rows = await transaction.selectAll<CandidateRow>(
            `SELECT row_id AS rowId, id, book_id AS bookId, location_key AS locationKey,
                coalesce(nullif(highlight, ''), annotation) AS passage
            FROM notes WHERE book_row_id IN (SELECT value FROM json_each(?)) AND NOT deleted
            ORDER BY imported_at DESC, created_at DESC, row_id DESC`,
            [bookRowIdsJson],
        );
        return rows.map(({ rowId, ...note }) => ({ ...note, presence: getPresence(rowId) }));
    }

    return {
        async addImportedNotes(notes: readonly Note[]): Promise<void> {
            if (lastExistingRowId === 0) return;
            const rows = await transaction.selectAll<{ row_id: number }>(
                'SELECT row_id FROM notes WHERE id IN (SELECT value FROM json_each(?))',
                [JSON.stringify(notes.map((note) => note.id))],
            );
            for (const row of rows) presentRowIds.add(row.row_id);
        },

        async savePairs(): Promise<void> {
            if ((await getLastNoteRowId(transaction)) === lastExistingRowId) return;
            for (const { bookRowIdsJson } of await listBookGroups()) {
                const candidates = await listCandidates(bookRowIdsJson);
                await insertPairs(transaction, matchDuplicates(candidates));
            }
            await flattenPairChains(transaction);
        },
    };
}

async function getLastNoteRowId(executor: SqlExecutor): Promise<number> {
    const sql = 'SELECT max(row_id) AS rowId FROM notes';
    return (await selectFirst<{ rowId: number | null }>(executor, sql))?.rowId ?? 0;
}

async function insertPairs(executor: SqlExecutor, pairs: DuplicatePairIds[]): Promise<void> {
    await executor.execute(
        `INSERT OR REPLACE INTO duplicate_pairs (older_note_id, newer_note_id)
        SELECT value ->> 'olderNoteId', value ->> 'newerNoteId' FROM json_each(?)`,
        [JSON.stringify(pairs)],
    );
}

/** Turns A-B and B-C into A-C and B-C, so that A's favorite moves to the note that is kept. */
async function flattenPairChains(executor: SqlExecutor): Promise<void> {
    await executor.execute(
        `UPDATE duplicate_pairs SET newer_note_id = successor.newer_note_id
        FROM duplicate_pairs AS successor
        WHERE successor.older_note_id = duplicate_pairs.newer_note_id`,
    );
}
