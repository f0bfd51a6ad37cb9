import * as fc from 'fast-check';

import { truncateText } from './truncateText';

test.each([
    ['The sea keeps time.', 19, 'The sea keeps time.'],
    ['The sea\n\n keeps time.', 19, 'The sea keeps time.'],
    ['The sea keeps time.', 17, 'The sea keeps…'],
    ['The sea keeps time.', 13, 'The sea keeps…'],
    ['Wait, then walk', 8, 'Wait…'],
    ['A pneumonoultramicroscopic word', 10, 'A pneumono…'],
    ['海記得時間，人卻不記得。', 12, '海記得時間…'],
    ['البحر يحفظ الوقت', 13, 'البحر يحفظ…'],
    ['📚📚📚', 5, '📚📚…'],
    ['', 0, ''],
])('cuts %j at %i columns to %j', (text, maxColumnCount, expectedText) => {
    expect(truncateText(text, maxColumnCount)).toBe(expectedText);
});

test('never exceeds the limit or splits a surrogate pair', () => {
    const property = fc.property(
        fc.string({ unit: 'grapheme', maxLength: 60 }),
        fc.integer({ min: 1, max: 40 }),
        (text, maxColumnCount) => {
            const truncated = truncateText(text, maxColumnCount);
            expect([...truncated].length).toBeLessThanOrEqual(maxColumnCount + 1);
            expect(truncated.isWellFormed()).toBe(true);
        },
    );
    fc.assert(property, { seed: 1 });
});
