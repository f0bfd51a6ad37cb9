import * as fc from 'fast-check';

import { parseKoboDate } from './parseKoboDate';

it.each([
    ['2026-08-13T21:24:36.152', '2026-08-13T21:24:36.152Z'],
    ['2026-08-13T21:24:36', '2026-08-13T21:24:36.000Z'],
    ['2026-08-13T21:24:36Z', '2026-08-13T21:24:36.000Z'],
    ['2026-08-13T21:24:36.1', '2026-08-13T21:24:36.100Z'],
    ['2026-08-13T21:24:36.152999Z', '2026-08-13T21:24:36.152Z'],
    ['2026-08-13 21:24:36', '2026-08-13T21:24:36.000Z'],
    ['2026-08-13T21:24:36+02:00', '2026-08-13T19:24:36.000Z'],
])('parses %s as %s', (text, expectedDate) => {
    expect(new Date(parseKoboDate(text)).toISOString()).toBe(expectedDate);
});

it.each(['', 'never', '0000-00-00T00:00:00', '1969-12-31T23:59:59', '2026-13-01T00:00:00'])(
    'returns 0 for %j',
    (text) => {
        expect(parseKoboDate(text)).toBe(0);
    },
);

it('reads every zoneless date as UTC', () => {
    fc.assert(
        fc.property(fc.integer({ min: 1, max: Date.UTC(2100, 0) }), (time) => {
            expect(parseKoboDate(new Date(time).toISOString().replace('Z', ''))).toBe(time);
        }),
        { seed: 1 },
    );
});
