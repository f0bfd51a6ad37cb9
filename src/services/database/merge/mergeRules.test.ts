import * as fc from 'fast-check';

import { buildBook, buildNote } from '@dev/testing/libraryFactories';

import { mergeBook, mergeNote, resolveBook, resolveNote } from './mergeRules';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const timeArbitrary = fc.integer({ min: 0, max: 3 });

/** The text follows the merge key, so two notes with equal keys have equal content. */
const noteArbitrary = fc
    .record({
        modifiedAt: timeArbitrary,
        chapter: fc.constantFrom(null, 'One'),
        color: fc.constantFrom(null, 'blue' as const),
        importedAt: timeArbitrary,
        favorite: fc.boolean(),
        favoriteChangedAt: timeArbitrary,
        deleted: fc.boolean(),
        deletedChangedAt: timeArbitrary,
    })
    .map((fields) =>
        buildNote({ ...fields, highlight: `${fields.modifiedAt} ${fields.importedAt}` }),
    );

const bookArbitrary = fc
    .record({
        hasFallbackTitle: fc.boolean(),
        hasCover: fc.boolean(),
        updatedAt: timeArbitrary,
        deleted: fc.boolean(),
        deletedChangedAt: timeArbitrary,
    })
    .map(({ hasCover, ...fields }) =>
        buildBook({
            ...fields,
            title: `${fields.hasFallbackTitle} ${fields.updatedAt}`,
            coverHash: hasCover ? `cover-${fields.updatedAt}` : null,
        }),
    );

describe('mergeNote', () => {
    it('gives the same result in any order', () => {
        fc.assert(
            fc.property(noteArbitrary, noteArbitrary, noteArbitrary, (first, second, third) => {
                expect(mergeNote(mergeNote(first, second), third)).toEqual(
                    mergeNote(mergeNote(third, second), first),
                );
            }),
            PROPERTY_OPTIONS,
        );
    });

    it('is idempotent', () => {
        fc.assert(
            fc.property(noteArbitrary, noteArbitrary, (stored, incoming) => {
                const merged = mergeNote(stored, incoming);
                expect(mergeNote(merged, incoming)).toEqual(merged);
            }),
            PROPERTY_OPTIONS,
        );
    });
});

describe('mergeBook', () => {
    it('is commutative', () => {
        fc.assert(
            fc.property(bookArbitrary, bookArbitrary, (left, right) => {
                expect(mergeBook(left, right)).toEqual(mergeBook(right, left));
            }),
            PROPERTY_OPTIONS,
        );
    });

    it('is idempotent', () => {
        fc.assert(
            fc.property(bookArbitrary, bookArbitrary, (stored, incoming) => {
                const merged = mergeBook(stored, incoming);
                expect(mergeBook(merged, incoming)).toEqual(merged);
            }),
            PROPERTY_OPTIONS,
        );
    });
});

describe('resolveNote', () => {
    describe.each(['cable', 'file', 'wireless'] as const)('in a %s import', (mode) => {
        it('never changes a favorite or a removal that the user has set', () => {
            fc.assert(
                fc.property(noteArbitrary, noteArbitrary, (stored, incoming) => {
                    fc.pre(stored.favoriteChangedAt > 0 && stored.deletedChangedAt > 0);
                    const { favorite, favoriteChangedAt, deleted, deletedChangedAt } = stored;
                    expect(resolveNote(stored, incoming, mode)).toMatchObject({
                        favorite,
                        favoriteChangedAt,
                        deleted,
                        deletedChangedAt,
                    });
                }),
                PROPERTY_OPTIONS,
            );
        });

        it('keeps importedAt and source when the content is equal', () => {
            const stored = buildNote({ importedAt: 1, source: 'wireless' });
            const incoming = buildNote({ importedAt: 2, source: 'file' });

            expect(resolveNote(stored, incoming, mode)).toEqual(stored);
        });

        it('keeps content that was modified later than the imported content', () => {
            const stored = buildNote({ highlight: 'New', modifiedAt: 2, importedAt: 1 });
            const incoming = buildNote({ highlight: 'Old', modifiedAt: 1, importedAt: 2 });

            expect(resolveNote(stored, incoming, mode)).toEqual(stored);
        });
    });

    it("takes a file's favorite and removal where the user has set none", () => {
        const incoming = buildNote({
            favorite: true,
            favoriteChangedAt: 5,
            deleted: true,
            deletedChangedAt: 6,
        });

        expect(resolveNote(buildNote(), incoming, 'file')).toEqual(incoming);
    });

    it('takes edited text from a cable import even when the clock is behind', () => {
        const stored = buildNote({ highlight: 'Old', importedAt: 100 });
        const incoming = buildNote({ highlight: 'New', importedAt: 50 });

        expect(resolveNote(stored, incoming, 'cable')).toEqual({ ...incoming, importedAt: 101 });
    });

    it('ignores text from a file that was read from the eReader earlier', () => {
        const stored = buildNote({ highlight: 'New', importedAt: 100 });
        const incoming = buildNote({ highlight: 'Old', importedAt: 50 });

        expect(resolveNote(stored, incoming, 'file')).toEqual(stored);
    });

    it("takes the server's content on a tie", () => {
        const serverNote = buildNote({ highlight: 'Server' });

        expect(resolveNote(buildNote(), serverNote, 'sync')).toEqual(serverNote);
    });

    it('lets a later wireless favorite replace an earlier local change', () => {
        const stored = buildNote({ favorite: false, favoriteChangedAt: 1 });
        const incoming = buildNote({ favorite: true, favoriteChangedAt: 2 });

        expect(resolveNote(stored, incoming, 'wirelessFavorites')).toEqual(incoming);
    });
});

describe('resolveBook in a cable import', () => {
    const stored = buildBook({ coverHash: 'old', updatedAt: 100 });

    it.each([
        ['equal metadata', { coverHash: 'old' }],
        ['a missing cover', { coverHash: null }],
        ['a fallback title', { title: 'Unknown book', hasFallbackTitle: true }],
    ])('keeps the stored book against %s', (_label, overrides) => {
        const incoming = buildBook({ ...overrides, updatedAt: 200 });

        expect(resolveBook(stored, incoming, 'cable')).toEqual(stored);
    });

    it('takes a new cover even when the clock is behind', () => {
        const incoming = buildBook({ coverHash: 'new', updatedAt: 50 });

        expect(resolveBook(stored, incoming, 'cable')).toEqual({ ...incoming, updatedAt: 101 });
    });

    it('keeps the book removed', () => {
        const removedBook = buildBook({ deleted: true, deletedChangedAt: 1 });

        expect(resolveBook(removedBook, buildBook(), 'cable')).toEqual(removedBook);
    });
});
