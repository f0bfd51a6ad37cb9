import { collectPages, createTestLibrary, getIds } from '@dev/testing/library';
import { buildBook, buildNote, buildNotes } from '@dev/testing/libraryFactories';

const firstBook = buildBook({ sourceBookId: 'first', title: 'Alpha' });
const secondBook = buildBook({ sourceBookId: 'second', title: 'Beta' });

describe('record scopes', () => {
    const removedBook = buildBook({ sourceBookId: 'removed', title: 'Gamma', deleted: true });
    const books = [removedBook, secondBook, firstBook];
    const notes = [
        buildNote({ bookId: removedBook.id, sourceNoteId: 'in removed book', favorite: true }),
        buildNote({ bookId: secondBook.id, sourceNoteId: 'favorite', favorite: true }),
        buildNote({ bookId: firstBook.id, sourceNoteId: 'plain' }),
        buildNote({ bookId: firstBook.id, sourceNoteId: 'removed', deleted: true }),
    ];

    it.each([
        [
            { kind: 'backup' },
            ['Alpha', 'Beta', 'Gamma'],
            ['plain', 'removed', 'favorite', 'in removed book'],
        ],
        [{ kind: 'all' }, ['Alpha', 'Beta'], ['plain', 'favorite']],
        [{ kind: 'favorites' }, ['Beta'], ['favorite']],
        [{ kind: 'book', bookId: firstBook.id }, ['Alpha'], ['plain']],
    ] as const)('selects the records of %j', async (scope, expectedTitles, expectedSourceIds) => {
        const { records } = await createTestLibrary({ books, notes });

        const bookPage = await records.listBooks(scope, null);
        const notePage = await records.listNotes(scope, null);

        expect(bookPage.items.map((book) => book.title)).toEqual(expectedTitles);
        expect(notePage.items.map((note) => note.sourceNoteId)).toEqual(expectedSourceIds);
        expect(await records.countNotes(scope)).toBe(expectedSourceIds.length);
    });
});

describe('listNotes', () => {
    it('pages across books, by title and then in reading order', async () => {
        const notes = [firstBook, secondBook].flatMap((book) =>
            buildNotes(1_200, () => ({ bookId: book.id })),
        );
        const { records } = await createTestLibrary({
            books: [secondBook, firstBook],
            notes: [...notes].reverse(),
        });

        const listedNotes = await collectPages((cursor) =>
            records.listNotes({ kind: 'all' }, cursor),
        );

        expect(getIds(listedNotes)).toEqual(getIds(notes));
    });
});
