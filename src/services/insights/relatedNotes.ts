import type { Library } from '@/services/database/library';
import {
    NOTE_WITH_BOOK_COLUMNS,
    toNoteWithBook,
    type NoteWithBookRow,
} from '@/services/database/rows';
import { buildNoteRowIdExpression } from '@/services/database/search/searchIndex';
import type { SqlExecutor } from '@/services/database/sqlDatabase';
import { getPassage } from '@/services/notes/noteText';
import type { Note, NoteWithBook } from '@/types/library';

import { extractTerms, type Term } from './extractTerms';

const MAX_RELATED_COUNT = 3;
const MIN_SHARED_TERM_COUNT = 2;

/** A term is rare when it occurs in at most this share of the notes, within these limits. */
const RARE_TERM_SHARE = 0.08;
const MIN_RARE_TERM_LIMIT = 4;
const MAX_RARE_TERM_LIMIT = 150;

interface RareTerm extends Term {
    noteRowIds: number[];
}

interface Similarity {
    score: number;
    sharedTermCount: number;
    lastEndIndex: number;
}

/** Returns up to three notes from other books that share rare terms with `note`, closest first. */
export async function findRelatedNotes(library: Library, note: Note): Promise<NoteWithBook[]> {
    const { noteCount } = await library.books.getTotals();
    const terms = extractTerms(getPassage(note));
    const rareTerms = await findRareTerms(library.database, terms, noteCount);

    // Another copy of the same book is not another book.
    const rows = await library.database.selectAll<NoteWithBookRow>(
        `SELECT ${NOTE_WITH_BOOK_COLUMNS}
        FROM (SELECT key AS score_rank, value AS row_id FROM json_each(?))
        CROSS JOIN visible_notes USING (row_id)
        WHERE book_row_id NOT IN (
            SELECT copies.row_id FROM books
            JOIN books AS copies USING (normalized_title, normalized_author) WHERE books.id = ?
        )
        ORDER BY score_rank LIMIT ${MAX_RELATED_COUNT}`,
        [JSON.stringify(rankCloseNotes(rareTerms, noteCount)), note.bookId],
    );
    return rows.map(toNoteWithBook);
}

/** Stops reading a term's matches at the limit, so a common term costs no more than a rare one. */
async function findRareTerms(
    executor: SqlExecutor,
    terms: Term[],
    noteCount: number,
): Promise<RareTerm[]> {
    const matchLimit = Math.min(
        Math.max(Math.round(noteCount * RARE_TERM_SHARE), MIN_RARE_TERM_LIMIT),
        MAX_RARE_TERM_LIMIT,
    );
    const rows = await executor.selectAll<{ rowIdsJson: string }>(
        `SELECT (
            SELECT json_group_array(${buildNoteRowIdExpression('index_rowid')}) FROM (
                SELECT rowid AS index_rowid FROM note_index WHERE note_index MATCH term.value
                LIMIT ${matchLimit + 1}
            )
        ) AS rowIdsJson
        FROM json_each(?) AS term ORDER BY term.key`,
        [JSON.stringify(terms.map((term) => `{highlight annotation}: "${term.phrase}"`))],
    );
    return terms
        .map((term, index) => ({
            ...term,
            noteRowIds: JSON.parse(rows[index]?.rowIdsJson ?? '[]') as number[],
        }))
        .filter((term) => term.noteRowIds.length <= matchLimit);
}

/** Scores notes by the inverse document frequency of the terms that they share. */
function rankCloseNotes(terms: RareTerm[], noteCount: number): number[] {
    const similarityByRowId = new Map<number, Similarity>();
    for (const { noteRowIds, startIndex, endIndex } of terms) {
        const weight = Math.log(1 + noteCount / noteRowIds.length);
        for (const rowId of noteRowIds) {
            const previous = similarityByRowId.get(rowId);
            // Overlapping character pairs are parts of one word.
            if (previous && startIndex < previous.lastEndIndex) continue;
            similarityByRowId.set(rowId, {
                score: (previous?.score ?? 0) + weight,
                sharedTermCount: (previous?.sharedTermCount ?? 0) + 1,
                lastEndIndex: endIndex,
            });
        }
    }

    // At this score, one note in the library would share the terms by chance.
    const chanceScore = Math.log(noteCount);
    return [...similarityByRowId]
        .filter(
            ([, { score, sharedTermCount }]) =>
                sharedTermCount >= MIN_SHARED_TERM_COUNT && score > chanceScore,
        )
        .sort(([, left], [, right]) => right.score - left.score)
        .map(([rowId]) => rowId);
}
