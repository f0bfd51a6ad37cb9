import type { Library } from '@/services/database/library';
import { createTestLibrary, getIds } from '@dev/testing/library';
import { buildBook, buildNote, buildNotes } from '@dev/testing/libraryFactories';

import { createSeededRandom } from './seededRandom';
import { selectNoteId } from './selectNoteId';

const book = buildBook();
const books = [book];

async function drawNoteIds(
    library: Library,
    drawCount: number,
    source: 'all' | 'favorites' = 'all',
) {
    const random = createSeededRandom('test');
    const noteIds = [];
    for (let index = 0; index < drawCount; index += 1) {
        noteIds.push(await selectNoteId(library, { source, random }));
    }
    return noteIds;
}

describe('selectNoteId', () => {
    it.each([
        ['every note is pickable', 0],
        ['most notes are removed', 500],
    ])('weights a favorite twice when %s', async (_label, removedCount) => {
        const notes = buildNotes(2 + removedCount, (index) => ({
            favorite: index === 0,
            deleted: index >= 2,
        }));
        const library = await createTestLibrary({ books, notes });

        const noteIds = await drawNoteIds(library, 1_500);

        const favoriteShare = noteIds.filter((id) => id === notes[0]?.id).length / noteIds.length;
        expect(favoriteShare).toBeCloseTo(2 / 3, 1);
    });

    it('selects the same notes for the same seed', async () => {
        const library = await createTestLibrary({ books, notes: buildNotes(100) });

        expect(await drawNoteIds(library, 5)).toEqual(await drawNoteIds(library, 5));
    });

    it('selects every favorite and no other note from the favorites source', async () => {
        const notes = buildNotes(200, (index) => ({ favorite: index >= 198 }));
        const library = await createTestLibrary({ books, notes });

        const noteIds = await drawNoteIds(library, 30, 'favorites');

        expect(new Set(noteIds)).toEqual(new Set(getIds(notes.slice(198))));
    });

    it('returns null when every note is in excludedNoteIds', async () => {
        const notes = buildNotes(3);
        const library = await createTestLibrary({ books, notes });

        const noteId = await selectNoteId(library, {
            source: 'all',
            random: createSeededRandom('test'),
            excludedNoteIds: getIds(notes),
        });

        expect(noteId).toBeNull();
    });

    it('skips the notes of an excluded book', async () => {
        const otherBook = buildBook({ sourceBookId: 'other' });
        const otherNote = buildNote({ bookId: otherBook.id });
        const library = await createTestLibrary({
            books: [book, otherBook],
            notes: [...buildNotes(20), otherNote],
        });

        await library.pickExclusions.setBookExcluded(book.id, true);

        expect(new Set(await drawNoteIds(library, 20))).toEqual(new Set([otherNote.id]));
    });

    it('selects a short highlight by default', async () => {
        const note = buildNote({ highlight: 'petrichor' });
        const library = await createTestLibrary({ books, notes: [note] });

        expect(await drawNoteIds(library, 1)).toEqual([note.id]);
    });

    it.each([
        [{ highlight: 'the old harbor' }, false],
        [{ highlight: '春風十里' }, false],
        [{ highlight: 'Nothing kept is ever quite lost.' }, true],
        [{ highlight: '留下的句子不會走遠' }, true],
        [{ highlight: 'petrichor', annotation: 'Rain' }, true],
    ])('with short highlights excluded, treats %j as pickable: %s', async (fields, isPickable) => {
        const note = buildNote(fields);
        const library = await createTestLibrary({ books, notes: [note] });

        await library.pickExclusions.setShortHighlightsExcluded(true);

        expect(await drawNoteIds(library, 1)).toEqual([isPickable ? note.id : null]);
    });
});
