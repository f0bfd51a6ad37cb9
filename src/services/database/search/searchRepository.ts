import type { BookSummary, NoteWithBook } from '@/types/library';
import type { Page, SearchQuery, SearchScope } from '@/types/query';

import { buildFilterCondition } from '../noteFilter';
import { readVisibleNotes } from '../noteRepository';
import { createPage, PAGE_SIZE, parseCursor } from '../paging';
import { BOOK_SUMMARY_COLUMNS, toBookSummary, type BookSummaryRow } from '../rows';
import { selectBatch } from '../sqlDatabase';
import type { RepositoryContext } from '../userEdits';
import { parseQueryPhrases } from './normalizeText';
import { buildNoteRowIdExpression } from './searchIndex';

export const MAX_SEARCH_COUNT = 1_000;

const MAX_BOOK_RESULTS = 20;

export interface SearchPage extends Page<NoteWithBook> {
    /** On the first page only. Stops one above `MAX_SEARCH_COUNT`. */
    matchCount: number | null;
}

interface Match {
    id: string;
    match_rank: number;
    rowid_text: string;
}

const COLUMNS_BY_SCOPE: Record<SearchScope, string | null> = {
    all: null,
    title: 'title',
    author: 'author',
    highlight: 'highlight',
    note: 'annotation',
};

const MATCHING_NOTES = `(SELECT rowid AS index_rowid FROM note_index WHERE note_index MATCH ?)
    CROSS JOIN visible_notes ON row_id = ${buildNoteRowIdExpression('index_rowid')}`;

/** Returns an FTS5 query, or null when `query` has no word. Phrases hold no quotation mark. */
function buildMatchExpression({ text, scope }: SearchQuery): string | null {
    const phrases = parseQueryPhrases(text).map((phrase) => `"${phrase}"*`);
    if (phrases.length === 0) {
        return null;
    }
    const column = COLUMNS_BY_SCOPE[scope];
    return `${column === null ? '' : `${column}: `}(${phrases.join(' ')})`;
}

/** Splits the matches into ranks: those in the note's own text, then those through its book. */
function buildRankExpressions(query: SearchQuery): string[] {
    const expression = buildMatchExpression(query);
    if (expression === null) {
        return [];
    }
    if (query.scope !== 'all') {
        return [expression];
    }
    const ownTextExpression = `{highlight annotation}: ${expression}`;
    return [ownTextExpression, `${expression} NOT ${ownTextExpression}`];
}

export function createSearchRepository({ database }: RepositoryContext) {
    /** Lists the matches after `cursor` by rank, and within a rank newest first. */
    async function listMatches(query: SearchQuery, cursor: string | null, limit: number) {
        const filter = buildFilterCondition(query.filter);
        const [cursorRank = 0, cursorRowid] = parseCursor(cursor);
        const matches: Match[] = [];

        for (const [rank, expression] of buildRankExpressions(query).entries()) {
            if (rank < Number(cursorRank) || matches.length === limit) continue;
            const bound = rank === cursorRank && cursorRowid ? [cursorRowid] : [];
            const rankMatches = await selectBatch<Match>(
                database,
                'id, match_rank, rowid_text',
                `(SELECT id, ${rank} AS match_rank, CAST(index_rowid AS TEXT) AS rowid_text
                FROM ${MATCHING_NOTES} WHERE ${filter.sql}
                    ${bound.length === 0 ? '' : 'AND index_rowid < CAST(? AS INTEGER)'}
                ORDER BY index_rowid DESC LIMIT ${limit - matches.length})`,
                [expression, ...filter.parameters, ...bound],
            );
            matches.push(...rankMatches);
        }
        return matches;
    }

    return {
        async searchNotes(query: SearchQuery, cursor: string | null): Promise<SearchPage> {
            // Starting a prefix query costs more than reading its matches, so one query also counts.
            const limit = (cursor === null ? MAX_SEARCH_COUNT : PAGE_SIZE) + 1;
            const matches = await listMatches(query, cursor, limit);
            const { items: ids, nextCursor } = createPage(matches, {
                toItem: (match) => match.id,
                getSortKey: (match) => [match.match_rank, match.rowid_text],
            });
            return {
                items: await readVisibleNotes(database, ids),
                nextCursor,
                matchCount: cursor === null ? matches.length : null,
            };
        },

        /** Lists the most recently highlighted books whose title or author matches. */
        async searchBooks(query: SearchQuery): Promise<BookSummary[]> {
            const expression = buildMatchExpression(query);
            if (expression === null || query.scope === 'highlight' || query.scope === 'note') {
                return [];
            }
            const rows = await database.selectAll<BookSummaryRow>(
                `SELECT ${BOOK_SUMMARY_COLUMNS} FROM visible_books
                WHERE row_id IN (SELECT rowid FROM book_index WHERE book_index MATCH ?)
                ORDER BY last_highlighted_at DESC, row_id DESC LIMIT ${MAX_BOOK_RESULTS}`,
                [expression],
            );
            return rows.map(toBookSummary);
        },
    };
}
