import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getDaysInYear } from 'date-fns/getDaysInYear';

import type { Library } from '@/services/database/library';
import { selectFirst } from '@/services/database/sqlDatabase';
import type { BookPreview } from '@/types/library';

// Years, months and days are those of the device's time zone. A note without a date is in none.

const RANKING_SIZE = 5;

interface BookRanking {
    bookCount: number;
    topBooks: (BookPreview & { noteCount: number })[];
}

interface AuthorCount {
    author: string;
    noteCount: number;
}

/** Reads only the `notes_by_time` index, where the `visible_notes` view would look up each book. */
const VISIBLE_NOTES = `notes WHERE NOT deleted AND book_row_id IS NOT NULL
    AND book_row_id NOT IN (SELECT row_id FROM books WHERE deleted)`;

/** Takes the start and end of the year. */
const WITH_YEAR_BOOKS = `WITH year_books AS MATERIALIZED (
    SELECT id, title, author, normalized_title, normalized_author, cover_hash, (
        SELECT count(*) FROM notes
        WHERE book_row_id = visible_books.row_id AND NOT deleted
            AND created_at >= ? AND created_at < ?
    ) AS year_note_count
    FROM visible_books
)`;

export type YearInsights = NonNullable<Awaited<ReturnType<typeof loadYearInsights>>>;

/**
 * Loads `preferredYear` if it has notes, else the nearest earlier year that has, else the nearest
 * later one. Resolves to null when no note has a date.
 */
export async function loadYearInsights(library: Library, preferredYear: number) {
    const year =
        (await findAdjacentYears(library, preferredYear + 1)).previousYear ??
        (await findAdjacentYears(library, preferredYear)).nextYear;
    if (year === null) return null;

    const dayCounts = await countNotesByDay(library, year);
    return {
        year,
        ...(await findAdjacentYears(library, year)),
        noteCount: sumCounts(dayCounts),
        dayCounts,
        monthCounts: sumByMonth(year, dayCounts),
        ...(await rankBooks(library, year)),
        topAuthors: await rankAuthors(library, year),
    };
}

function sumCounts(counts: readonly number[]): number {
    return counts.reduce((sum, count) => sum + count, 0);
}

function getYearBounds(year: number): [start: number, end: number] {
    return [Math.max(1, new Date(year, 0).getTime()), new Date(year + 1, 0).getTime()];
}

/** Returns the nearest years before and after `year` that have a note. */
export async function findAdjacentYears({ database }: Library, year: number) {
    const row = await selectFirst<Record<'previousTime' | 'nextTime', number | null>>(
        database,
        `SELECT
            (SELECT max(created_at) FROM ${VISIBLE_NOTES}
                AND created_at > 0 AND created_at < ?) AS previousTime,
            (SELECT min(created_at) FROM ${VISIBLE_NOTES} AND created_at >= ?) AS nextTime`,
        getYearBounds(year),
    );
    const toYear = (time?: number | null) => (time ? new Date(time).getFullYear() : null);
    return { previousYear: toYear(row?.previousTime), nextYear: toYear(row?.nextTime) };
}

/** Returns one count for each day of `year`, from 1 January. */
export async function countNotesByDay({ database }: Library, year: number): Promise<number[]> {
    const getDayStart = (dayIndex: number) => new Date(year, 0, 1 + dayIndex).getTime();
    const dayBounds = Array.from({ length: getDaysInYear(new Date(year, 0)) }, (_, dayIndex) => [
        Math.max(1, getDayStart(dayIndex)),
        getDayStart(dayIndex + 1),
    ]);
    const rows = await database.selectAll<{ noteCount: number }>(
        `SELECT (
            SELECT count(*) FROM ${VISIBLE_NOTES}
                AND created_at >= day.value ->> 0 AND created_at < day.value ->> 1
        ) AS noteCount
        FROM json_each(?) AS day ORDER BY day.key`,
        [JSON.stringify(dayBounds)],
    );
    return rows.map((row) => row.noteCount);
}

function sumByMonth(year: number, dayCounts: readonly number[]): number[] {
    const remainingCounts = [...dayCounts];
    return Array.from({ length: 12 }, (_, monthIndex) =>
        sumCounts(remainingCounts.splice(0, getDaysInMonth(new Date(year, monthIndex)))),
    );
}

export async function rankBooks({ database }: Library, year: number): Promise<BookRanking> {
    const rows = await database.selectAll<BookRanking['topBooks'][number] & { bookCount: number }>(
        `${WITH_YEAR_BOOKS}
        SELECT id, title, author, cover_hash AS coverHash, year_note_count AS noteCount,
            (SELECT count(*) FROM year_books WHERE year_note_count > 0) AS bookCount
        FROM year_books WHERE year_note_count > 0
        ORDER BY year_note_count DESC, normalized_title, id LIMIT ${RANKING_SIZE}`,
        getYearBounds(year),
    );
    return {
        bookCount: rows[0]?.bookCount ?? 0,
        topBooks: rows.map(({ bookCount: _bookCount, ...book }) => book),
    };
}

/** Spellings that differ only in case, accents or punctuation are one author. */
export function rankAuthors({ database }: Library, year: number): Promise<AuthorCount[]> {
    return database.selectAll<AuthorCount>(
        `${WITH_YEAR_BOOKS}
        SELECT min(author) AS author, sum(year_note_count) AS noteCount
        FROM year_books WHERE year_note_count > 0 AND normalized_author != ''
        GROUP BY normalized_author
        ORDER BY noteCount DESC, normalized_author LIMIT ${RANKING_SIZE}`,
        getYearBounds(year),
    );
}
