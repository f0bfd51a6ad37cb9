import * as fc from 'fast-check';

import type { SearchScope } from '@/types/query';
import { collectPages, createTestLibrary, getIds } from '@dev/testing/library';
import { buildBook, buildNote, buildNotes } from '@dev/testing/libraryFactories';

import type { Library } from '../library';
import { PAGE_SIZE } from '../paging';
import { findMatchRanges } from './matchRanges';
import { MAX_SEARCH_COUNT } from './searchRepository';

const book = buildBook({ title: 'The Salt Road', author: 'Mara Ellison' });
const books = [book];

function searchAllPages(library: Library, text: string, scope: SearchScope = 'all') {
    return collectPages((cursor) => library.search.searchNotes({ text, scope }, cursor));
}

async function isMatch(highlight: string, queryText: string) {
    const library = await createTestLibrary({ books, notes: [buildNote({ highlight })] });
    return (await searchAllPages(library, queryText, 'highlight')).length === 1;
}

describe('searchNotes', () => {
    it('finds the notes of an author from the local database alone', async () => {
        const otherBook = buildBook({ sourceBookId: 'other', author: 'Tomas Reed' });
        const notes = buildNotes(2);
        const library = await createTestLibrary({
            books: [book, otherBook],
            notes: [...notes, buildNote({ bookId: otherBook.id })],
        });
        const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));

        const matches = await searchAllPages(library, 'Ellison', 'author');

        expect(getIds(matches)).toEqual(getIds(notes).reverse());
        expect(fetchSpy).not.toHaveBeenCalled();
        fetchSpy.mockRestore();
    });

    it.each([
        ['Remembering', 'REMEM'],
        ['A café in Zürich', 'cafe zurich'],
        ['A cafe', 'café'],
        ['cafe\u0301', 'café'],
        ['Straße', 'strasse'],
        ['Søren in Łódź', 'soren lodz'],
        ['Don’t stop', "don't"],
        ['The ﬁrst ofﬁce', 'first office'],
        ['moun\u00adtain', 'mountain'],
        ['🥰love', 'love'],
        ['ΟΔΌΣ', 'οδος'],
        ['Война и мир', 'ВОЙН'],
        ['كتاب جميل', 'جميل'],
        ['नई किताब', 'किता'],
        ['學而時習之', '習'],
        ['學而時習之', '時習'],
        ['用iPhone讀書', 'iphone 讀'],
        ['ｶﾞﾗｽの窓', 'ガラス'],
        ['나는 도서관에 간다', '서관'],
        ['Stay NEAR or not', 'NEAR OR NOT'],
        ['title: "quoted"', 'title: "quoted'],
    ])('matches %j with %j', async (highlight, queryText) => {
        expect(await isMatch(highlight, queryText)).toBe(true);
    });

    it.each([
        ['Remembering', 'member'],
        ['North wind', 'north rain'],
        ['North wind', 'north OR rain'],
        ['學而時習之', '習時'],
        ['からす', 'がらす'],
        ['North wind', ''],
        ['North wind', ' * " % _ '],
    ])('does not match %j with %j', async (highlight, queryText) => {
        expect(await isMatch(highlight, queryText)).toBe(false);
    });

    it.each([
        ['title', 'salt'],
        ['author', 'mara'],
        ['highlight', 'compass'],
        ['note', 'reread'],
    ] as const)('searches only its own field in the %s scope', async (scope, expectedWord) => {
        const notes = [buildNote({ highlight: 'Compass', annotation: 'Reread' })];
        const library = await createTestLibrary({ books, notes });
        const matchingWords = [];

        for (const word of ['salt', 'mara', 'compass', 'reread']) {
            if ((await searchAllPages(library, word, scope)).length > 0) {
                matchingWords.push(word);
            }
        }

        expect(matchingWords).toEqual([expectedWord]);
    });

    it('accepts words that are spread over the note and its book', async () => {
        const library = await createTestLibrary({ books, notes: [buildNote()] });

        expect(await searchAllPages(library, 'ellison promise')).toHaveLength(1);
    });

    it.each([1, PAGE_SIZE, PAGE_SIZE + 1])(
        'lists %i matches in their own text before those through the book, each newest first',
        async (ownMatchCount) => {
            const notes = buildNotes(ownMatchCount + PAGE_SIZE + 1, (index) =>
                index < ownMatchCount ? { highlight: 'Salt water' } : {},
            );
            const library = await createTestLibrary({ books, notes: [...notes].reverse() });

            expect(getIds(await searchAllPages(library, 'salt'))).toEqual([
                ...getIds(notes.slice(0, ownMatchCount)).reverse(),
                ...getIds(notes.slice(ownMatchCount)).reverse(),
            ]);
        },
    );

    it('sorts notes with missing and far-future dates', async () => {
        const times = [Date.UTC(9999, 0), Date.UTC(2026, 0), 0];
        const notes = buildNotes(3, (index) => ({ createdAt: times[index] }));
        const library = await createTestLibrary({ books, notes });

        expect(getIds(await searchAllPages(library, 'passage'))).toEqual(getIds(notes));
    });

    it('leaves out removed notes and notes that fail the filter', async () => {
        const notes = buildNotes(3, (index) => ({
            deleted: index === 0,
            color: index === 1 ? 'pink' : 'blue',
        }));
        const library = await createTestLibrary({ books, notes });
        const query = { text: 'passage', scope: 'all', filter: { color: 'blue' } } as const;

        const page = await library.search.searchNotes(query, null);

        expect(page.items.map((note) => note.sourceNoteId)).toEqual(['note-2']);
        expect(page.matchCount).toBe(1);
    });

    it('accepts any typed text', async () => {
        const library = await createTestLibrary({ books, notes: [buildNote()] });
        const syntax = fc.constantFrom(
            ...'"\'*:^(){}+-,. \0',
            'NOT',
            'AND',
            'NEAR',
            'title',
            '\u0301',
        );
        const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: syntax }));

        await fc.assert(
            fc.asyncProperty(textArbitrary, async (text) => {
                const matches = await searchAllPages(library, text);
                const firstPage = await library.search.searchNotes({ text, scope: 'all' }, null);
                expect(firstPage.matchCount).toBe(matches.length);
            }),
            { seed: 1, numRuns: 300 },
        );
    });

    it('finds a note exactly when findMatchRanges marks it', async () => {
        const characterArbitrary = fc.constantFrom(
            ...'aAéÉßsøİıσς書かがㄅ한😀🥰½’ .,-',
            '\u0301',
            '\u00ad',
        );
        const textArbitrary = (maxLength: number) =>
            fc.string({ unit: characterArbitrary, maxLength });
        const highlights = await fc.sample(textArbitrary(8), { seed: 1, numRuns: 200 });
        const notes = buildNotes(highlights.length, (index) => ({ highlight: highlights[index] }));
        const library = await createTestLibrary({ books, notes });

        await fc.assert(
            fc.asyncProperty(textArbitrary(3), async (text) => {
                fc.pre(!text.includes(' '));
                const matches = await searchAllPages(library, text, 'highlight');
                expect(matches.map((note) => note.highlight).reverse()).toEqual(
                    highlights.filter((highlight) => findMatchRanges(highlight, text).length > 0),
                );
            }),
            { seed: 1, numRuns: 200 },
        );
    });

    it('finds every word with a Latin letter or punctuation by its own spelling', async () => {
        const words = [
            ...Array.from({ length: 0x160 }, (_, index) => 0x20 + index),
            ...Array.from({ length: 0x60 }, (_, index) => 0x2000 + index),
        ].map((codePoint) => `w${codePoint}${String.fromCodePoint(codePoint)}end`);
        const notes = buildNotes(words.length, (index) => ({ highlight: words[index] }));
        const library = await createTestLibrary({ books, notes });
        const missingWords = [];

        for (const word of words) {
            const matches = await searchAllPages(library, word);
            if (!matches.some((note) => note.highlight === word)) {
                missingWords.push(word);
            }
        }

        expect(missingWords).toEqual([]);
    });
});

describe('matchCount', () => {
    it('stops one above MAX_SEARCH_COUNT', async () => {
        const library = await createTestLibrary({ books, notes: buildNotes(MAX_SEARCH_COUNT + 5) });

        const page = await library.search.searchNotes({ text: 'passage', scope: 'all' }, null);

        expect(page.matchCount).toBe(MAX_SEARCH_COUNT + 1);
    });
});

describe('searchBooks', () => {
    it.each([
        ['salt mara', 'all', 1],
        ['salt', 'title', 1],
        ['salt', 'author', 0],
        ['salt', 'highlight', 0],
        ['promise', 'all', 0],
    ] as const)('for %j in the %s scope finds %i', async (text, scope, expectedCount) => {
        const library = await createTestLibrary({ books, notes: [buildNote()] });

        expect(await library.search.searchBooks({ text, scope })).toHaveLength(expectedCount);
    });

    it('leaves out a removed book', async () => {
        const library = await createTestLibrary({ books, notes: [buildNote()] });

        await library.books.setRemoved(book.id, true);

        expect(await library.search.searchBooks({ text: 'salt', scope: 'all' })).toEqual([]);
    });
});
