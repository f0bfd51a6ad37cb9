import { createExcerpt, findMatchRanges, MAX_EXCERPT_LENGTH } from './matchRanges';

describe('findMatchRanges', () => {
    it.each([
        ['Light, delight and lighthouses', 'light', ['Light', 'light']],
        ['Die Straße', 'strasse', ['Straße']],
        ['Un cafe\u0301 noir', 'CAFÉ', ['cafe\u0301']],
        ['🥰 I don’t', "don't", ['don’t']],
        ['學而時習之，不亦說乎', '時習 說', ['時習', '說']],
        ['Remembering', 'rem remember', ['Remember']],
        ['North wind', '*', []],
    ])('marks in %j for %j the parts %j', (text, queryText, expectedParts) => {
        const ranges = findMatchRanges(text, queryText);

        expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expectedParts);
    });
});

describe('createExcerpt', () => {
    it.each([
        ['an early match', 'compass'],
        ['no match', 'harbor'],
    ])('returns the whole text for %s', (_label, queryText) => {
        const text = `A compass ${'word '.repeat(100)}`;

        expect(createExcerpt(text, queryText, 40)).toBe(text);
    });

    it('starts at a word shortly before a late match', () => {
        const text = `${'wandering '.repeat(30)}by compass alone`;

        expect(createExcerpt(text, 'compass', 40)).toBe(
            '…wandering wandering wandering by compass alone',
        );
    });

    it.each([
        ['early', 'compass'],
        ['late', 'harbor'],
        ['missing', 'lantern'],
    ])(
        'returns MAX_EXCERPT_LENGTH characters of a 1 MB text whose match is %s',
        (_label, queryText) => {
            const text = `compass ${'word '.repeat(100)}harbor ${'word '.repeat(200_000)}`;

            expect(createExcerpt(text, queryText, 40)).toHaveLength(MAX_EXCERPT_LENGTH);
        },
    );

    it('keeps a match near the start for a short context', () => {
        expect(createExcerpt('A Natural History of Small Harbors', 'harb', 10)).toBe(
            '…of Small Harbors',
        );
    });

    it('does not split a surrogate pair in text without spaces', () => {
        expect(createExcerpt(`${'𠀀'.repeat(100)}書`, '書', 40)).toBe(`…${'𠀀'.repeat(40)}書`);
    });
});
