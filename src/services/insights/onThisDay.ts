import type { Library } from '@/services/database/library';
import {
    NOTE_WITH_BOOK_COLUMNS,
    toNoteWithBook,
    type NoteWithBookRow,
} from '@/services/database/rows';
import { selectFirst } from '@/services/database/sqlDatabase';
import type { NoteWithBook } from '@/types/library';

const MAX_YEARS_AGO = 30;

/**
 * Returns a pickable note from the local date of `now` in an earlier year, other than
 * `excludedNoteId`. A favorite comes first, then the newest.
 */
export async function findNoteOnThisDay(
    { database }: Library,
    now: number,
    excludedNoteId: string,
): Promise<NoteWithBook | null> {
    const today = new Date(now);
    const getDayStart = (yearsAgo: number, dayOffset: number) =>
        new Date(today.getFullYear() - yearsAgo, today.getMonth(), today.getDate() + dayOffset);
    const dayBounds = Array.from({ length: MAX_YEARS_AGO }, (_, index) => index + 1)
        // 29 February overflows into March in a common year.
        .filter((yearsAgo) => getDayStart(yearsAgo, 0).getMonth() === today.getMonth())
        .map((yearsAgo) => [
            getDayStart(yearsAgo, 0).getTime(),
            getDayStart(yearsAgo, 1).getTime(),
        ]);

    const row = await selectFirst<NoteWithBookRow>(
        database,
        `SELECT ${NOTE_WITH_BOOK_COLUMNS}
        FROM (SELECT value ->> 0 AS day_start, value ->> 1 AS day_end FROM json_each(?))
        CROSS JOIN pickable_notes ON created_at >= day_start AND created_at < day_end
        WHERE id != ?
        ORDER BY favorite DESC, created_at DESC, id LIMIT 1`,
        [JSON.stringify(dayBounds), excludedNoteId],
    );
    return row && toNoteWithBook(row);
}
