import { collectPages, createTestClock, createTestLibrary, getIds } from '@dev/testing/library';
import { buildBook, buildNote, buildNotes } from '@dev/testing/libraryFactories';

import { PAGE_SIZE } from './paging';

const book = buildBook();
const books = [book];

describe('listByBook', () => {
    it('pages through the notes in reading order', async () => {
        const notes = buildNotes(PAGE_SIZE * 2 + 1);
        const library = await createTestLibrary({ books, notes: [...notes].reverse() });

        const listedNotes = await collectPages((cursor) =>
            library.notes.listByBook({ bookId: book.id, cursor }),
        );

        expect(getIds(listedNotes)).toEqual(getIds(notes));
    });

    it('pages through notes that share a location and a time', async () => {
        const notes = buildNotes(PAGE_SIZE + 1, () => ({ locationKey: '00000000', createdAt: 0 }));
        const library = await createTestLibrary({ books, notes });

        const listedNotes = await collectPages((cursor) =>
            library.notes.listByBook({ bookId: book.id, cursor }),
        );

        expect(getIds(listedNotes)).toEqual(getIds(notes));
    });

    it.each([
        [{ color: 'blue' }, ['note-1', 'note-3']],
        [{ hasAnnotation: true }, ['note-2', 'note-3']],
        [{ color: 'blue', hasAnnotation: true }, ['note-3']],
    ] as const)('applies the filter %j', async (filter, expectedSourceIds) => {
        const notes = buildNotes(4, (index) => ({
            color: index % 2 === 1 ? 'blue' : 'yellow',
            annotation: index >= 2 ? 'My note' : null,
        }));
        const library = await createTestLibrary({ books, notes });

        const page = await library.notes.listByBook({ bookId: book.id, filter, cursor: null });

        expect(page.items.map((note) => note.sourceNoteId)).toEqual(expectedSourceIds);
    });
});

describe('listFavorites', () => {
    it('pages through the favorites, most recently favorited first', async () => {
        const notes = buildNotes(PAGE_SIZE * 3, (index) => ({
            favorite: index % 2 === 0,
            favoriteChangedAt: 1_000 - index,
        }));
        const library = await createTestLibrary({ books, notes });

        const favorites = await collectPages((cursor) => library.notes.listFavorites({ cursor }));

        expect(getIds(favorites)).toEqual(getIds(notes.filter((note) => note.favorite)));
    });

    it('leaves out the notes of a removed book', async () => {
        const library = await createTestLibrary({
            books: [buildBook({ deleted: true })],
            notes: [buildNote({ favorite: true })],
        });

        expect((await library.notes.listFavorites({ cursor: null })).items).toEqual([]);
    });
});

describe('getNote', () => {
    it('returns every field as it was stored, with the book', async () => {
        const note = buildNote({
            highlight: `“It's 100% \\ "text"; --\u0000 你好 🥰”\n`,
            annotation: '{"json": [1]}',
            chapter: '12',
        });
        const library = await createTestLibrary({ books, notes: [note] });

        expect(await library.notes.getNote(note.id)).toEqual({
            ...note,
            book: { id: book.id, title: book.title, author: book.author, coverHash: null },
        });
    });
});

describe('getNotes', () => {
    it('keeps the order of the ids and skips removed and unknown ones', async () => {
        const notes = buildNotes(3, (index) => ({ deleted: index === 1 }));
        const library = await createTestLibrary({ books, notes });

        const foundNotes = await library.notes.getNotes(['unknown', ...getIds(notes).reverse()]);

        expect(foundNotes.map((note) => note.sourceNoteId)).toEqual(['note-2', 'note-0']);
    });
});

describe('getPosition', () => {
    const notes = buildNotes(4, (index) => ({ deleted: index === 1 }));
    const [firstId, removedId, middleId, lastId] = getIds(notes);

    it.each([
        ['first', firstId, { index: 0, noteCount: 3, previousId: null, nextId: middleId }],
        ['middle', middleId, { index: 1, noteCount: 3, previousId: firstId, nextId: lastId }],
        ['last', lastId, { index: 2, noteCount: 3, previousId: middleId, nextId: null }],
        ['removed', removedId, null],
    ])('locates the %s note among the visible ones', async (_label, id, expectedPosition) => {
        const library = await createTestLibrary({ books, notes });

        expect(await library.notes.getPosition(id!)).toEqual(expectedPosition);
    });
});

describe('setFavorite', () => {
    it.each([
        ['the current time', 1_000, 5_000],
        ['a time after the previous change when the clock is behind', 9_000, 9_001],
    ])('stamps the change with %s', async (_label, favoriteChangedAt, expectedTime) => {
        const note = buildNote({ favoriteChangedAt });
        const clock = createTestClock(5_000);
        const library = await createTestLibrary({ books, notes: [note], clock });

        await library.notes.setFavorite(note.id, true);

        expect(await library.notes.getNote(note.id)).toMatchObject({
            favorite: true,
            favoriteChangedAt: expectedTime,
        });
    });
});
