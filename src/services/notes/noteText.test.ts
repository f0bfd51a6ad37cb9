import { buildBook, buildNote } from '@dev/testing/libraryFactories';

import { formatNoteAsText } from './noteText';

const book = buildBook({ title: 'Tides', author: 'Ana Reis' });
const note = { ...buildNote({ highlight: 'A line.', annotation: 'Mine.' }), book };

test('quotes the highlight and names its source', () => {
    expect(formatNoteAsText(note, { includesAnnotation: false })).toBe(
        '“A line.”\n— Ana Reis, Tides',
    );
});

test('appends the annotation when includesAnnotation is true', () => {
    expect(formatNoteAsText(note, { includesAnnotation: true })).toBe(
        '“A line.”\n— Ana Reis, Tides\n\nMine.',
    );
});

test('does not quote or repeat an annotation that has no highlight', () => {
    expect(formatNoteAsText({ ...note, highlight: '' }, { includesAnnotation: true })).toBe(
        'Mine.\n— Ana Reis, Tides',
    );
});

test('omits a missing author', () => {
    const anonymousNote = { ...note, book: { ...book, author: '' } };

    expect(formatNoteAsText(anonymousNote, { includesAnnotation: false })).toBe(
        '“A line.”\n— Tides',
    );
});
