import { collectPages, createTestLibrary, getIds, mergeIntoLibrary } from '@dev/testing/library';
import { buildBook, buildNote, buildNotes } from '@dev/testing/libraryFactories';

import { PAGE_SIZE } from './paging';

const book = buildBook();
const note = buildNote();
const records = { books: [book], notes: [note] };

describe('the removed records', () => {
    it('pages through the notes, most recently removed first', async () => {
        const notes = buildNotes(PAGE_SIZE + 1, (index) => ({
            deleted: true,
            deletedChangedAt: 1_000 - index,
        }));
        const { removed } = await createTestLibrary({ books: [book], notes });

        expect(getIds(await collectPages(removed.listNotes))).toEqual(getIds(notes));
    });

    it('lists a removed book instead of its removed notes', async () => {
        const library = await createTestLibrary(records);

        await library.notes.setRemoved(note.id, true);
        await library.books.setRemoved(book.id, true);

        expect(getIds(await library.removed.listBooks())).toEqual([book.id]);
        expect((await library.removed.listNotes(null)).items).toEqual([]);
    });

    it.each(['cable', 'file', 'wireless'] as const)(
        'stay removed after a %s import',
        async (mode) => {
            const library = await createTestLibrary(records);
            await library.notes.setRemoved(note.id, true);

            await mergeIntoLibrary(library, records, mode);

            expect(await library.notes.getNote(note.id)).toBeNull();
        },
    );

    it('stay removed when a backup is restored after a cable import', async () => {
        const oldLibrary = await createTestLibrary(records);
        await oldLibrary.notes.setRemoved(note.id, true);
        const backup = await oldLibrary.records.listNotes({ kind: 'backup' }, null);
        const newLibrary = await createTestLibrary(records);

        await mergeIntoLibrary(newLibrary, { notes: backup.items }, 'file');

        expect(await newLibrary.notes.getNote(note.id)).toBeNull();
    });

    it('are queued for sync', async () => {
        const library = await createTestLibrary();
        await mergeIntoLibrary(library, records, 'sync');

        await library.books.setRemoved(book.id, true);

        const pendingRecords = await library.database.selectAll(
            'SELECT id FROM books WHERE is_pending UNION ALL SELECT id FROM notes WHERE is_pending',
        );
        expect(pendingRecords).toEqual([{ id: book.id }]);
    });
});
