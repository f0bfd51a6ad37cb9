import type { Book } from '@/types/library';
import { createTestLibrary } from '@dev/testing/library';
import { buildBook, buildNote, buildNotes } from '@dev/testing/libraryFactories';

import {
    countNotesByDay,
    findAdjacentYears,
    loadYearInsights,
    rankAuthors,
    rankBooks,
} from './yearInsights';

/** The dates are in local time, as they have no offset. */
function createLibraryWithDates(dates: string[]) {
    const notes = buildNotes(dates.length, (index) => ({
        createdAt: dates[index] === '' ? 0 : new Date(dates[index]!).getTime(),
    }));
    return createTestLibrary({ books: [buildBook()], notes });
}

describe('day and month counts', () => {
    it('counts by local day, up to the last millisecond of a leap year', async () => {
        const library = await createLibraryWithDates([
            '2023-12-31T23:59:59.999',
            '2024-01-01T00:00:00',
            '2024-02-29T08:00:00',
            '2024-02-29T23:00:00',
            '2024-12-31T23:59:59.999',
            '2025-01-01T00:00:00',
        ]);

        const { dayCounts, monthCounts } = (await loadYearInsights(library, 2024))!;

        expect([dayCounts[0], dayCounts[59], dayCounts[365]]).toEqual([1, 2, 1]);
        expect(monthCounts).toEqual([1, 2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
    });

    it('counts only visible notes', async () => {
        const removedBook = buildBook({ sourceBookId: 'removed', deleted: true });
        const library = await createTestLibrary({
            books: [buildBook(), removedBook],
            notes: [
                ...buildNotes(2, (index) => ({ deleted: index === 0 })),
                buildNote({ bookId: removedBook.id }),
                buildNote({ bookId: 'not synced yet' }),
            ],
        });

        expect((await countNotesByDay(library, 2026)).filter(Boolean)).toEqual([1]);
    });
});

describe('findAdjacentYears', () => {
    it.each([
        [2021, { previousYear: null, nextYear: 2024 }],
        [2024, { previousYear: 2021, nextYear: null }],
    ])('skips empty years and undated notes around %i', async (year, expectedYears) => {
        const library = await createLibraryWithDates(['', '2021-06-01T12:00', '2024-06-01T12:00']);

        expect(await findAdjacentYears(library, year)).toEqual(expectedYears);
    });
});

describe('loadYearInsights', () => {
    it.each([
        [['2025-06-01T12:00', '2027-01-02T12:00'], 2027],
        [['2025-06-01T12:00', '2037-06-01T12:00'], 2025],
        [['2037-06-01T12:00'], 2037],
        [[''], null],
    ])('in 2027, for notes from %j, loads %s', async (dates, expectedYear) => {
        const library = await createLibraryWithDates(dates);

        expect((await loadYearInsights(library, 2027))?.year ?? null).toBe(expectedYear);
    });
});

describe('rankings', () => {
    function createLibraryWithBooks(entries: [Partial<Book>, noteCount: number, year?: number][]) {
        const books = entries.map(([fields], index) =>
            buildBook({ ...fields, sourceBookId: `book-${index}` }),
        );
        const notes = entries.flatMap(([, noteCount, year = 2026], index) =>
            buildNotes(noteCount, () => ({
                bookId: books[index]!.id,
                createdAt: Date.UTC(year, 5),
            })),
        );
        return createTestLibrary({ books, notes });
    }

    it("rankBooks lists the year's five most highlighted books and counts all", async () => {
        const library = await createLibraryWithBooks([
            ...[1, 2, 3, 4, 5, 6].map((count): [Partial<Book>, number] => [
                { title: `Book ${count}` },
                count,
            ]),
            [{ title: 'Earlier' }, 9, 2025],
        ]);

        const { bookCount, topBooks } = await rankBooks(library, 2026);

        expect(bookCount).toBe(6);
        expect(topBooks.map((book) => book.noteCount)).toEqual([6, 5, 4, 3, 2]);
    });

    it('rankAuthors adds up the spellings of an author and omits books without one', async () => {
        const library = await createLibraryWithBooks([
            [{ author: 'Ines Marques' }, 2],
            [{ author: 'Inês Marques' }, 2],
            [{ author: 'Tomas Reed' }, 3],
            [{ author: '' }, 9],
        ]);

        expect(await rankAuthors(library, 2026)).toEqual([
            { author: 'Ines Marques', noteCount: 4 },
            { author: 'Tomas Reed', noteCount: 3 },
        ]);
    });
});
