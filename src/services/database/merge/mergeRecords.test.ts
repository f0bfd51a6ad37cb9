import * as fc from 'fast-check';

import { createTestLibrary, getIds, mergeIntoLibrary } from '@dev/testing/library';
import { buildBook, buildNote, buildNotes } from '@dev/testing/libraryFactories';

import type { Library } from '../library';
import { selectFirst } from '../sqlDatabase';

const book = buildBook();
const books = [book];

function getSyncState({ database }: Library) {
    return selectFirst(database, 'SELECT is_pending, revision FROM notes');
}

function getTotalChanges({ database }: Library) {
    return selectFirst(database, 'SELECT total_changes() AS changeCount');
}

function countMatches(library: Library, text: string) {
    return library.search.searchNotes({ text, scope: 'all' }, null).then((page) => page.matchCount);
}

describe('mergeNotes', () => {
    it('counts added and updated notes and keeps those missing from the source', async () => {
        const [missing, unchanged, edited, added] = buildNotes(4);
        const library = await createTestLibrary({ books, notes: [missing!, unchanged!, edited!] });

        const result = await mergeIntoLibrary(
            library,
            { notes: [unchanged!, { ...edited!, highlight: 'Edited' }, added!] },
            'cable',
        );

        expect(result.notes).toEqual({ addedCount: 1, updatedCount: 1, removedBookIds: [] });
        expect(await library.books.getTotals()).toMatchObject({ noteCount: 4 });
    });

    it('counts an id that a batch repeats once', async () => {
        const library = await createTestLibrary({ books });
        const notes = [
            buildNote({ modifiedAt: 2, highlight: 'New' }),
            buildNote({ modifiedAt: 1 }),
        ];

        const result = await mergeIntoLibrary(library, { notes });

        expect(result.notes).toMatchObject({ addedCount: 1, updatedCount: 0 });
        expect(await library.notes.getNote(buildNote().id)).toMatchObject({ highlight: 'New' });
    });

    it('writes no row for an unchanged re-import', async () => {
        const library = await createTestLibrary({ books, notes: buildNotes(3) });
        const changesBefore = await getTotalChanges(library);

        await mergeIntoLibrary(
            library,
            {
                books: [buildBook({ updatedAt: book.updatedAt + 1 })],
                notes: buildNotes(3, () => ({ importedAt: book.updatedAt + 1 })),
            },
            'cable',
        );

        expect(await getTotalChanges(library)).toEqual(changesBefore);
    });

    it('reports a removed book that gained a note, and keeps it removed', async () => {
        const library = await createTestLibrary({ books, notes: buildNotes(1) });
        await library.books.setRemoved(book.id, true);

        const result = await mergeIntoLibrary(library, { books, notes: buildNotes(2) }, 'cable');

        expect(result.notes.removedBookIds).toEqual([book.id]);
        expect(await library.books.getBook(book.id)).toBeNull();
    });

    it('replaces the search entry of an edited note', async () => {
        const library = await createTestLibrary({ books, notes: [buildNote()] });
        const editedNote = buildNote({ highlight: 'Compass', createdAt: 5_000 });

        await mergeIntoLibrary(library, { notes: [editedNote] }, 'cable');

        expect(await countMatches(library, 'map')).toBe(0);
        expect(await countMatches(library, 'compass')).toBe(1);
    });
});

describe('mergeBooks', () => {
    it('makes the notes of a renamed book searchable by the new title only', async () => {
        const library = await createTestLibrary({ books, notes: buildNotes(2) });

        await mergeIntoLibrary(library, { books: [buildBook({ title: 'Harbor' })] }, 'cable');

        expect(await countMatches(library, 'salt')).toBe(0);
        expect(await countMatches(library, 'harbor')).toBe(2);
    });

    it('shows notes that arrived before their book', async () => {
        const library = await createTestLibrary({ notes: buildNotes(2) });

        await mergeIntoLibrary(library, { books }, 'sync');

        expect(await library.books.getBook(book.id)).toMatchObject({ noteCount: 2 });
        expect(await countMatches(library, 'salt passage')).toBe(2);
    });
});

describe('the sync state of a note', () => {
    const editedNote = buildNote({ highlight: 'Edited', modifiedAt: Date.UTC(2027, 0, 1) });

    it('is not pending after sync added the note', async () => {
        const library = await createTestLibrary({ books });

        await mergeIntoLibrary(library, { notes: [buildNote()] }, 'sync');

        expect(await getSyncState(library)).toEqual({ is_pending: 0, revision: 0 });
    });

    it('is pending with a new revision after an import changed the note', async () => {
        const library = await createTestLibrary({ books });
        await mergeIntoLibrary(library, { notes: [buildNote()] }, 'sync');

        await mergeIntoLibrary(library, { notes: [editedNote] }, 'cable');

        expect(await getSyncState(library)).toEqual({ is_pending: 1, revision: 1 });
    });

    it('stays pending when sync changes other fields', async () => {
        const library = await createTestLibrary({ books });
        await mergeIntoLibrary(library, { notes: [buildNote()] }, 'sync');
        await library.notes.setFavorite(editedNote.id, true);

        await mergeIntoLibrary(library, { notes: [editedNote] }, 'sync');

        expect(await getSyncState(library)).toEqual({ is_pending: 1, revision: 1 });
    });
});

describe('derived data', () => {
    const noteArbitrary = fc
        .record({
            sourceNoteId: fc.constantFrom('a', 'b', 'c'),
            highlight: fc.constantFrom('north', 'south'),
            createdAt: fc.constantFrom(0, 1_000, 2_000),
            modifiedAt: fc.nat(3),
            favorite: fc.boolean(),
            favoriteChangedAt: fc.nat(3),
            deleted: fc.boolean(),
            deletedChangedAt: fc.nat(3),
        })
        .map(buildNote);
    const stepArbitrary = fc.record({
        books: fc.constantFrom([], books),
        notes: fc.array(noteArbitrary, { maxLength: 4 }),
        mode: fc.constantFrom('cable' as const, 'file' as const, 'sync' as const),
    });

    it('agrees with the records after any sequence of merges', async () => {
        await fc.assert(
            fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 6 }), async (steps) => {
                const library = await createTestLibrary();
                for (const { mode, ...records } of steps) {
                    await mergeIntoLibrary(library, records, mode);
                }
                await mergeIntoLibrary(library, { books });

                const backup = await library.records.listNotes({ kind: 'backup' }, null);
                const notes = backup.items.filter((note) => !note.deleted);
                const matches = await library.search.searchNotes(
                    { text: 'north', scope: 'all' },
                    null,
                );
                const summary = await library.books.getBook(book.id);

                expect(getIds(matches.items).sort()).toEqual(
                    getIds(notes.filter((note) => note.highlight === 'north')).sort(),
                );
                expect(summary?.noteCount ?? 0).toBe(notes.length);
                expect(summary?.favoriteCount ?? 0).toBe(
                    notes.filter((note) => note.favorite).length,
                );
                expect(summary?.lastHighlightedAt ?? 0).toBe(
                    Math.max(0, ...notes.map((note) => note.createdAt)),
                );
            }),
            { seed: 1, numRuns: 100 },
        );
    });
});
