import type { Library } from '@/services/database/library';
import { PAGE_SIZE } from '@/services/database/paging';
import { runImport } from '@/services/import/runImport';
import type { Book, Note } from '@/types/library';
import { createMemoryCoverStore } from '@dev/node/memoryCoverStore';
import { nodeHasher } from '@dev/node/nodeHasher';
import { collectPages, createTestClock, createTestLibrary } from '@dev/testing/library';
import { buildBook, buildNote, buildNotes } from '@dev/testing/libraryFactories';

import {
    countDuplicatePairs,
    dismissDuplicatePair,
    keepNewerNotes,
    listDuplicatePairs,
    undoResolution,
} from './duplicatePairs';

const FIRST_PART = 'The ferry left before the fog had lifted,';
const SECOND_PART = 'and nobody on the quay thought it unusual,';
const THIRD_PART = 'for it had always trusted the bell.';
const OTHER_LOCATION = '00000009.00000000';

const book = buildBook();
const movedBook = buildBook({ sourceBookId: 'file:///mnt/onboard/Read/The Salt Road.epub' });

const original = buildNote({ sourceNoteId: 'original', highlight: FIRST_PART, importedAt: 1 });

function buildLaterNote(overrides: Partial<Note> = {}) {
    const highlight = `${FIRST_PART} ${SECOND_PART}`;
    return buildNote({ sourceNoteId: 'later', highlight, importedAt: 2, ...overrides });
}

function importNotes(library: Library, notes: Note[], books: Book[] = [book, movedBook]) {
    const coverStore = createMemoryCoverStore();
    return runImport(
        { library, coverStore, hasher: nodeHasher, clock: createTestClock() },
        {
            source: 'cable',
            chunks: [{ books, notes, covers: [], skippedByType: {}, warnings: [] }],
        },
    );
}

/** Runs one import for each list of notes. */
async function createImportedLibrary(...imports: Note[][]) {
    const library = await createTestLibrary();
    for (const notes of imports) await importNotes(library, notes);
    return library;
}

async function listPairNames(library: Library) {
    const pairs = await collectPages((cursor) => listDuplicatePairs(library, cursor));
    return pairs.map(({ older, newer }) => `${older.sourceNoteId} -> ${newer.sourceNoteId}`).sort();
}

describe('an import offers', () => {
    it.each([
        ['an extended highlight', {}],
        ['a shortened highlight', { highlight: 'before the fog' }],
        ['the same passage from another eReader', { highlight: FIRST_PART }],
        ['a passage with other line breaks', { highlight: FIRST_PART.replace(' ', '\n  ') }],
        ['a passage in a moved book', { highlight: FIRST_PART, bookId: movedBook.id }],
        ['a passage in another edition', { bookId: movedBook.id, locationKey: OTHER_LOCATION }],
    ])('%s', async (_label, overrides) => {
        const library = await createImportedLibrary([original], [buildLaterNote(overrides)]);

        expect(await listPairNames(library)).toEqual(['original -> later']);
    });

    it('an extended Chinese highlight', async () => {
        const library = await createImportedLibrary(
            [{ ...original, highlight: '渡船在霧散之前' }],
            [buildLaterNote({ highlight: '渡船在霧散之前就開走了。' })],
        );

        expect(await listPairNames(library)).toEqual(['original -> later']);
    });

    it('equal passages in two copies of a book on one eReader', async () => {
        const copy = buildLaterNote({ highlight: FIRST_PART, bookId: movedBook.id });

        const library = await createImportedLibrary([original, copy]);

        expect(await listPairNames(library)).toEqual(['original -> later']);
    });

    it('to keep the later reading when an old export is imported afterwards', async () => {
        const library = await createImportedLibrary([buildLaterNote()], [original]);

        expect(await listPairNames(library)).toEqual(['original -> later']);
    });

    it('to keep the last version of a highlight that was resized twice', async () => {
        const lastNote = buildNote({ sourceNoteId: 'last', highlight: SECOND_PART, importedAt: 3 });

        const library = await createImportedLibrary([original], [buildLaterNote()], [lastNote]);

        expect(await listPairNames(library)).toEqual(['later -> last', 'original -> last']);
    });

    it('more pairs than fit a page', async () => {
        const notes = buildNotes(PAGE_SIZE + 1, () => ({ importedAt: 1 }));
        const copies = buildNotes(PAGE_SIZE + 1, () => ({ bookId: movedBook.id, importedAt: 2 }));

        const library = await createImportedLibrary(notes, copies);

        expect(new Set(await listPairNames(library)).size).toBe(PAGE_SIZE + 1);
    });
});

describe('an import does not offer', () => {
    it('highlights that only overlap', async () => {
        const library = await createImportedLibrary(
            [{ ...original, highlight: `${FIRST_PART} ${SECOND_PART}` }],
            [buildLaterNote({ highlight: `${SECOND_PART} ${THIRD_PART}` })],
        );

        expect(await listPairNames(library)).toEqual([]);
    });

    it('nested highlights that are both still on the eReader', async () => {
        const library = await createImportedLibrary([original], [original, buildLaterNote()]);

        expect(await listPairNames(library)).toEqual([]);
    });

    it('a line that a book repeats', async () => {
        const refrain = buildLaterNote({ highlight: FIRST_PART, locationKey: OTHER_LOCATION });

        const library = await createImportedLibrary([original], [original, refrain]);

        expect(await listPairNames(library)).toEqual([]);
    });

    it('a few words that also occur elsewhere in the book', async () => {
        const words = buildLaterNote({ highlight: 'the fog', locationKey: OTHER_LOCATION });

        const library = await createImportedLibrary([original], [words]);

        expect(await listPairNames(library)).toEqual([]);
    });

    it("the same passage in another author's book", async () => {
        const anthology = buildBook({ sourceBookId: 'anthology', author: 'Tomas Reed' });
        const library = await createImportedLibrary([original]);

        await importNotes(library, [buildLaterNote({ bookId: anthology.id })], [anthology]);

        expect(await listPairNames(library)).toEqual([]);
    });

    it('a dismissed pair again', async () => {
        const library = await createImportedLibrary([original], [buildLaterNote()]);
        await dismissDuplicatePair(library, original.id);

        const unrelatedNote = buildNote({ sourceNoteId: 'unrelated', highlight: THIRD_PART });
        await importNotes(library, [buildLaterNote(), unrelatedNote]);

        expect(await listPairNames(library)).toEqual([]);
    });
});

describe('keepNewerNotes', () => {
    const laterNote = buildLaterNote();

    async function createFavoritedAndReviewedPair() {
        const library = await createImportedLibrary([original]);
        await library.notes.setFavorite(original.id, true);
        await library.database.execute(
            `INSERT INTO review_items (note_id, state, added_at, next_due_at, interval_days, times_shown)
            VALUES (?, 'paused', 1, 2, 8, 3)`,
            [original.id],
        );
        await importNotes(library, [laterNote]);
        return library;
    }

    function listVisibleState({ database }: Library) {
        return database.selectAll(
            `SELECT source_note_id, favorite, state, interval_days
            FROM visible_notes LEFT JOIN review_items ON note_id = id ORDER BY row_id`,
        );
    }

    it('is required before a note is removed', async () => {
        const library = await createImportedLibrary([original], [laterNote]);

        expect(await library.books.getTotals()).toMatchObject({ noteCount: 2 });
    });

    it('removes the older note and moves its favorite and review item', async () => {
        const library = await createFavoritedAndReviewedPair();

        await keepNewerNotes(library);

        expect(await listVisibleState(library)).toEqual([
            { source_note_id: 'later', favorite: 1, state: 'paused', interval_days: 8 },
        ]);
    });

    it('can be undone', async () => {
        const library = await createFavoritedAndReviewedPair();
        const stateBefore = await listVisibleState(library);

        await undoResolution(library, await keepNewerNotes(library));

        expect(await listVisibleState(library)).toEqual(stateBefore);
        expect(await listPairNames(library)).toEqual(['original -> later']);
    });

    it.each([
        ['Something else', 0],
        ['Mine', 1],
        ['Mine, and more', 1],
    ])('resolves "Mine" against the newer annotation "%s" %i times', async (annotation, count) => {
        const library = await createImportedLibrary(
            [{ ...original, annotation: 'Mine' }],
            [{ ...laterNote, annotation }],
        );

        const resolution = await keepNewerNotes(library);

        expect(resolution.removedNoteIds).toHaveLength(count);
    });

    describe('when only the older note has an annotation', () => {
        const annotatedNote = { ...original, annotation: 'Mine' };

        it('skips the pair without an id', async () => {
            const library = await createImportedLibrary([annotatedNote], [laterNote]);

            await keepNewerNotes(library);

            expect(await countDuplicatePairs(library)).toEqual({ pairCount: 1, bulkCount: 0 });
        });

        it("resolves the pair with the older note's id", async () => {
            const library = await createImportedLibrary([annotatedNote], [laterNote]);

            const resolution = await keepNewerNotes(library, annotatedNote.id);

            expect(resolution.removedNoteIds).toEqual([annotatedNote.id]);
        });
    });
});
