import type { Note } from '@/types/library';
import { createTestLibrary } from '@dev/testing/library';
import { buildBook, buildNote, buildNotes } from '@dev/testing/libraryFactories';

import { findRelatedNotes } from './relatedNotes';

const book = buildBook();
const bookCopy = buildBook({ sourceBookId: 'copy' });
const otherBook = buildBook({ sourceBookId: 'other', title: 'Lantern and Glacier' });
const PASSAGE = 'A lantern, a glacier and a sextant were worth keeping.';

/** Every filler note contains "worth keeping". */
const fillerNotes = buildNotes(100, () => ({ bookId: otherBook.id }));

async function findRelatedPassages(passage: string, candidates: Partial<Note>[]) {
    const note = buildNote({ highlight: passage });
    const candidateNotes = candidates.map((fields, index) =>
        buildNote({ sourceNoteId: `candidate-${index}`, bookId: otherBook.id, ...fields }),
    );
    const library = await createTestLibrary({
        books: [book, bookCopy, otherBook],
        notes: [note, ...candidateNotes, ...fillerNotes],
    });
    return (await findRelatedNotes(library, note)).map((relatedNote) => relatedNote.highlight);
}

describe('findRelatedNotes', () => {
    it('returns the three closest notes, closest first', async () => {
        const passages = await findRelatedPassages(PASSAGE, [
            { highlight: 'Lantern, glacier.' },
            { highlight: 'Glacier, lantern.' },
            { highlight: 'Lantern, sextant.' },
            { highlight: 'Lantern, glacier, sextant.' },
        ]);

        expect(passages).toHaveLength(3);
        expect(passages.slice(0, 2)).toEqual(['Lantern, glacier, sextant.', 'Lantern, sextant.']);
    });

    it.each([
        ['one rare word', { highlight: 'A sextant.' }],
        ['common words', { highlight: 'A sextant is worth keeping.' }],
        ['stop words', { highlight: 'And were they a sextant?' }],
        ['the same book', { highlight: PASSAGE, bookId: book.id }],
        ['a copy of the same book', { highlight: PASSAGE, bookId: bookCopy.id }],
        ['a removed note', { highlight: PASSAGE, deleted: true }],
    ])('finds no relation through %s', async (_label, candidate) => {
        expect(await findRelatedPassages(PASSAGE, [candidate])).toEqual([]);
    });

    it('relates Chinese passages by two words, not by one long word', async () => {
        const passages = await findRelatedPassages('圖書館外，燈塔守著冰河。', [
            { highlight: '冰河盡頭有一座燈塔。' },
            { highlight: '我走進圖書館。' },
        ]);

        expect(passages).toEqual(['冰河盡頭有一座燈塔。']);
    });

    it('returns nothing for a passage without words', async () => {
        expect(await findRelatedPassages('🥰 "*"', [])).toEqual([]);
    });
});
