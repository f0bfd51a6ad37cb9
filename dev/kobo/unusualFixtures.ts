import { MAX_PASSAGE_BYTES } from '@/services/import/limits';

import { createKoboFixture, type BookOptions, type FixtureRow } from './koboFixture';

const OVERLONG_TEXT = 'x'.repeat(MAX_PASSAGE_BYTES + 1);

function createOneNoteFixture(columns: FixtureRow, book?: BookOptions) {
    const fixture = createKoboFixture();
    fixture.addBook({ layout: 'storeKepub', ...book }).addBookmark('A passage', { columns });
    return fixture;
}

/** Each eReader has one note that a cable import must add, and that no later path may lose. */
export const UNUSUAL_FIXTURES = {
    'NUL and control characters': createOneNoteFixture({ Text: 'a\0b\u0001c\u007f\ufffe\uffff' }),
    'a byte order mark and line separators': createOneNoteFixture({ Text: 'a\ufeff\u2028\r\nb' }),
    'text that looks like JSON': createOneNoteFixture({ Text: '{"a":[1]}', Annotation: 'null' }),
    'numbers in text columns': createOneNoteFixture({ Text: 1e21, BookmarkID: 7 }),
    'the largest passages': createOneNoteFixture({
        Text: '\u0001'.repeat(MAX_PASSAGE_BYTES),
        Annotation: '😀'.repeat(MAX_PASSAGE_BYTES / 4),
    }),
    'dates before 1970': createOneNoteFixture({ DateCreated: '1969-12-31T23:59:59.000' }),
    'dates in the year 9999': createOneNoteFixture({ DateCreated: '9999-12-30T23:59:59.999' }),
    'no dates': createOneNoteFixture({ DateCreated: null, DateModified: null }),
    'an overlong title': createOneNoteFixture({}, { title: OVERLONG_TEXT }),
    'an overlong author': createOneNoteFixture({}, { author: OVERLONG_TEXT }),
    'an overlong chapter': createOneNoteFixture({}, { files: [['ch1.xhtml', OVERLONG_TEXT]] }),
};
