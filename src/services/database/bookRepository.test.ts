import { collectPages, createTestLibrary } from '@dev/testing/library';
import { buildBook, buildNote, buildNotes } from '@dev/testing/libraryFactories';

import { PAGE_SIZE } from './paging';

/** One book for each title, each with one note that is newer than the previous book's. */
function createLibraryWithTitles(titles: string[], getCreatedAt = (index: number) => index) {
    const books = titles.map((title, index) => buildBook({ sourceBookId: `book-${index}`, title }));
    const notes = books.map((book, index) =>
        buildNote({ bookId: book.id, createdAt: getCreatedAt(index) }),
    );
    return createTestLibrary({ books, notes });
}

describe('listBooks', () => {
    it('sorts by the newest note', async () => {
        const library = await createLibraryWithTitles(['Old', 'Middle', 'New']);

        const page = await library.books.listBooks({ order: 'recent', cursor: null });

        expect(page.items.map((book) => book.title)).toEqual(['New', 'Middle', 'Old']);
    });

    it('sorts titles without regard to case, accents and punctuation', async () => {
        const library = await createLibraryWithTitles(['Zebra', 'apple', 'Émile', '“Fern”']);

        const page = await library.books.listBooks({ order: 'title', cursor: null });

        expect(page.items.map((book) => book.title)).toEqual(['apple', 'Émile', '“Fern”', 'Zebra']);
    });

    describe.each(['recent', 'title'] as const)('in %s order', (order) => {
        it.each([0, 1, PAGE_SIZE, PAGE_SIZE + 1])(
            'returns each of %i books with equal sort values once',
            async (bookCount) => {
                const titles = Array(bookCount).fill('Same');
                const library = await createLibraryWithTitles(titles, () => 1);

                const books = await collectPages((cursor) =>
                    library.books.listBooks({ order, cursor }),
                );

                expect(books).toHaveLength(bookCount);
                expect(new Set(books.map((book) => book.id)).size).toBe(bookCount);
            },
        );
    });
});

describe('book summaries', () => {
    const book = buildBook();
    const olderNote = buildNote({ sourceNoteId: 'older', createdAt: 1_000 });
    const newerNote = buildNote({ sourceNoteId: 'newer', createdAt: 2_000, favorite: true });

    it('leave out a removed note', async () => {
        const library = await createTestLibrary({ books: [book], notes: [olderNote, newerNote] });

        await library.notes.setRemoved(newerNote.id, true);

        expect(await library.books.getBook(book.id)).toMatchObject({
            noteCount: 1,
            favoriteCount: 0,
            lastHighlightedAt: 1_000,
        });
    });

    it('hide a book whose last note is removed', async () => {
        const library = await createTestLibrary({ books: [book], notes: [olderNote] });

        await library.notes.setRemoved(olderNote.id, true);

        expect(await library.books.getBook(book.id)).toBeNull();
    });
});

describe('setRemoved', () => {
    const book = buildBook();
    const notes = buildNotes(3, (index) => ({ favorite: index === 0 }));

    it('takes the book and its notes out of the totals', async () => {
        const library = await createTestLibrary({ books: [book], notes });

        await library.books.setRemoved(book.id, true);

        expect(await library.books.getTotals()).toEqual({
            bookCount: 0,
            noteCount: 0,
            favoriteCount: 0,
        });
    });

    it('restores the book without a note that was removed separately', async () => {
        const library = await createTestLibrary({ books: [book], notes });
        await library.notes.setRemoved(notes[2]!.id, true);
        await library.books.setRemoved(book.id, true);

        await library.books.setRemoved(book.id, false);

        expect(await library.books.getTotals()).toEqual({
            bookCount: 1,
            noteCount: 2,
            favoriteCount: 1,
        });
    });
});
