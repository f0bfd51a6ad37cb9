import { createTestLibrary, mergeIntoLibrary } from '@dev/testing/library';
import { buildBook, buildNote, buildNotes } from '@dev/testing/libraryFactories';

import { countRows } from './sqlDatabase';

const book = buildBook();
const note = buildNote();

describe('subscribe', () => {
    it('notifies once for an edit and not for its repetition', async () => {
        const library = await createTestLibrary({ books: [book], notes: [note] });
        const listener = jest.fn();
        library.subscribe(listener);

        await library.notes.setFavorite(note.id, true);
        await library.notes.setFavorite(note.id, true);

        expect(listener.mock.calls).toEqual([[{ origin: 'user' }]]);
    });

    it('stops notifying after unsubscribing', async () => {
        const library = await createTestLibrary();
        const listener = jest.fn();

        library.subscribe(listener)();
        library.notifyChange({ origin: 'import' });

        expect(listener).not.toHaveBeenCalled();
    });
});

describe('a read-only library', () => {
    it('rejects an edit and keeps the note', async () => {
        const library = await createTestLibrary({ books: [book], notes: [note], isReadOnly: true });

        await expect(library.notes.setFavorite(note.id, true)).rejects.toThrow('read-only');
        expect(await library.notes.getNote(note.id)).toMatchObject({ favorite: false });
    });
});

describe('clear', () => {
    it('leaves no tombstones', async () => {
        const library = await createTestLibrary({ books: [book], notes: [note] });

        await library.clearData();

        const records = 'SELECT id FROM notes UNION ALL SELECT id FROM books';
        expect(await countRows(library.database, records)).toBe(0);
    });

    it('releases the storage of the deleted notes', async () => {
        const library = await createTestLibrary({ books: [book], notes: buildNotes(500) });

        await library.clearData();

        const rows = await library.database.selectAll('PRAGMA freelist_count');
        expect(rows).toEqual([{ freelist_count: 0 }]);
    });

    it('does not let old search entries match notes imported later', async () => {
        const library = await createTestLibrary({ books: [book], notes: [note] });

        await library.clearData();
        await mergeIntoLibrary(library, {
            books: [buildBook({ title: 'Other' })],
            notes: [buildNote({ highlight: 'Different text' })],
        });

        const page = await library.search.searchNotes({ text: 'map', scope: 'all' }, null);
        expect(page.matchCount).toBe(0);
        expect(await library.search.searchBooks({ text: 'salt', scope: 'all' })).toEqual([]);
    });
});
