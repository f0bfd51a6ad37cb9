import * as fc from 'fast-check';

import {
    BOOK_LAYOUTS,
    createKoboFixture,
    type BookOptions,
    type FixtureBook,
} from '@dev/kobo/koboFixture';

import { compareTexts } from './contentId';
import { toBookmark } from './koboRows';
import { locateBookmarks } from './locateBookmarks';

const addBook = (options?: BookOptions) => createKoboFixture().addBook(options);

const listLocations = ({ volumeId, contentRows, bookmarkRows }: FixtureBook) =>
    locateBookmarks(volumeId, contentRows, bookmarkRows.map(toBookmark));

/** Returns [text, chapter] in locationKey order. */
function locateFixtureBookmarks(book: FixtureBook) {
    return listLocations(book)
        .map((location, index) => ({ ...location, text: book.bookmarkRows[index]?.Text }))
        .sort((first, second) => compareTexts(first.locationKey, second.locationKey))
        .map(({ text, chapter }) => [text, chapter]);
}

const listTexts = (book: FixtureBook) => locateFixtureBookmarks(book).map(([text]) => text);

describe.each(BOOK_LAYOUTS)('%s', (layout) => {
    it('recovers the reading order and chapters from rows in any order', () => {
        const position = fc.tuple(fc.nat(11), fc.integer({ min: 1, max: 120 }));
        fc.assert(
            fc.property(
                fc.array(fc.boolean(), { minLength: 12, maxLength: 12 }),
                fc.uniqueArray(position, { selector: String, maxLength: 20 }),
                (tocFlags, positions) => {
                    const files = tocFlags.map(
                        (isInToc, index) =>
                            [
                                `ch${index}.xhtml`,
                                isInToc || index === 0 ? `C${index}` : null,
                            ] as const,
                    );
                    const book = addBook({ layout, files });
                    book.contentRows.reverse();
                    for (const [fileIndex, paragraph] of positions) {
                        book.addBookmark(`${fileIndex}:${paragraph}`, { fileIndex, paragraph });
                    }

                    const expected = [...positions]
                        .sort((first, second) => first[0] - second[0] || first[1] - second[1])
                        .map(([fileIndex, paragraph]) => [
                            `${fileIndex}:${paragraph}`,
                            files.slice(0, fileIndex + 1).findLast(([, chapter]) => chapter)?.[1],
                        ]);
                    expect(locateFixtureBookmarks(book)).toEqual(expected);
                },
            ),
            { seed: 1, numRuns: 50 },
        );
    });

    it('follows the book’s order where file names sort differently', () => {
        const book = addBook({
            layout,
            files: [
                ['z.xhtml', 'Preface'],
                ['a.xhtml', 'One'],
            ],
        });
        book.addBookmark('second', { fileIndex: 1 });
        book.addBookmark('first', { paragraph: 50 });

        expect(locateFixtureBookmarks(book)).toEqual([
            ['first', 'Preface'],
            ['second', 'One'],
        ]);
    });

    it('accepts ! and # in the book’s file name', () => {
        const book = addBook({ layout, title: 'Wow! C# (1)!' });
        book.addBookmark('text');

        expect(locateFixtureBookmarks(book)).toEqual([['text', 'One']]);
    });

    it('orders files without content rows', () => {
        const book = addBook({
            layout,
            files: [
                ['ch2.xhtml', 'Two'],
                ['ch10.xhtml', 'Ten'],
            ],
        });
        book.addBookmark('second', { fileIndex: 1 });
        book.addBookmark('first', { paragraph: 9 });

        expect(locateFixtureBookmarks({ ...book, contentRows: [] })).toEqual([
            ['first', null],
            ['second', null],
        ]);
    });

    it('keeps a key when other bookmarks are added', () => {
        const book = addBook({
            layout,
            files: [
                ['a.xhtml', 'One'],
                ['b.xhtml', null],
            ],
        });
        book.addBookmark('existing', { paragraph: 5 });
        const [before] = listLocations(book);

        book.addBookmark('earlier');
        book.addBookmark('later', { fileIndex: 1 });

        const [after] = listLocations(book);
        expect(after).toEqual(before);
    });
});

describe('KEPUB', () => {
    const FILE_ID = '/mnt/onboard/Book 1.kepub.epub!OEBPS!ch1.xhtml';

    function addTocEntry(book: FixtureBook, ContentID: string, Title: string) {
        book.contentRows.push({ ContentID, ContentType: '899', Title, VolumeIndex: 1 });
    }

    it.each([
        [`${FILE_ID}#part-2`, 'Section'],
        [`${FILE_ID}#unlisted`, 'One'],
        [FILE_ID, 'One'],
        ['OEBPS/../OEBPS/ch1.xhtml', 'One'],
        ['ch1.xhtml', 'One'],
        ['/mnt/onboard/Book 1.kepub.epub!!OEBPS/ch%31.xhtml', 'One'],
        ['/mnt/onboard/Book 1.kepub.epub!OEBPS!missing.xhtml', null],
    ])('resolves ContentID %s to chapter %s', (ContentID, expectedChapter) => {
        const book = addBook();
        addTocEntry(book, `${FILE_ID}#part-2-2`, 'Section');
        book.addBookmark('text', { columns: { ContentID } });

        expect(locateFixtureBookmarks(book)).toEqual([['text', expectedChapter]]);
    });

    it('gives a file without an entry the last entry of the preceding file', () => {
        const book = addBook({
            files: [
                ['ch1.xhtml', 'One'],
                ['a.xhtml', null],
            ],
        });
        addTocEntry(book, `${FILE_ID}#last-2`, 'Last section');
        book.addBookmark('text', { fileIndex: 1 });

        expect(locateFixtureBookmarks(book)).toEqual([['text', 'Last section']]);
    });

    it('prefers the nested entry among entries with one target', () => {
        const book = addBook({ files: [['ch1.xhtml', 'Part One']] });
        addTocEntry(book, `${FILE_ID}-2`, 'Chapter 1');
        book.addBookmark('text');

        expect(locateFixtureBookmarks(book)).toEqual([['text', 'Chapter 1']]);
    });

    it.each([
        [
            'before the first entry',
            [
                ['a.xhtml', null],
                ['b.xhtml', 'One'],
            ],
        ],
        [
            'in a book without entries',
            [
                ['a.xhtml', null],
                ['b.xhtml', null],
            ],
        ],
    ] as const)('has no chapter %s', (_description, files) => {
        const book = addBook({ files });
        book.addBookmark('text');

        expect(locateFixtureBookmarks(book)).toEqual([['text', null]]);
    });

    it('orders by paragraph, sentence and offset before ChapterProgress', () => {
        const book = addBook();
        for (const [text, span, StartOffset, ChapterProgress] of [
            ['4', '10\\.1', 0, 0.1],
            ['3', '9\\.10', 0, 0.2],
            ['2', '9\\.2', 100, 0.3],
            ['1', '9\\.2', 20, 0.4],
        ] as const) {
            const StartContainerPath = `span#kobo\\.${span}`;
            book.addBookmark(text, {
                columns: { StartContainerPath, StartOffset, ChapterProgress },
            });
        }

        expect(listTexts(book)).toEqual(['1', '2', '3', '4']);
    });

    it('never uses the title of a spine row as a chapter', () => {
        const book = addBook({ files: [['ch1.xhtml', null]] });
        book.contentRows[0]!.Title = 'item-1';
        book.addBookmark('text');

        expect(locateFixtureBookmarks(book)).toEqual([['text', null]]);
    });

    it('reads a spine whose rows have UUIDs', () => {
        const book = addBook();
        book.addBookmark('text');
        const contentRows = [
            { ContentID: 'uuid-a', ContentType: '9', Title: 'ch1.xhtml', VolumeIndex: 0 },
            {
                ContentID: 'uuid-b',
                ContentType: '899',
                Title: 'One',
                ChapterIDBookmarked: 'uuid-a',
            },
        ] as FixtureBook['contentRows'];

        expect(locateFixtureBookmarks({ ...book, contentRows })).toEqual([['text', 'One']]);
    });
});

describe('EPUB', () => {
    it('orders the files of one chapter by progress on firmware 4', () => {
        const files = [
            ['m.xhtml', 'One'],
            ['z.xhtml', null],
            ['a.xhtml', null],
        ] as const;
        const book = addBook({ layout: 'epub', files });
        book.addBookmark('3', { fileIndex: 2, paragraph: 1 });
        book.addBookmark('2', { fileIndex: 1, paragraph: 2 });
        book.addBookmark('1', { fileIndex: 0, paragraph: 3 });

        expect(listTexts(book)).toEqual(['1', '2', '3']);
    });

    it('orders one file by point steps and offset, whatever the progress', () => {
        const book = addBook({ layout: 'epub' });
        for (const [text, point, ChapterProgress] of [
            ['4', '/1/4/10/1:0', 0.1],
            ['3', '/1/4/8/3:100', 0.666667],
            ['2', '/1/4/8/3:20', 2 / 3],
            ['1', '/1/4/8/2/1:500', 0.9],
        ] as const) {
            const StartContainerPath = `OEBPS/ch1.xhtml#point(${point})`;
            book.addBookmark(text, { columns: { StartContainerPath, ChapterProgress } });
        }

        expect(listTexts(book)).toEqual(['1', '2', '3', '4']);
    });

    it('takes the first of several entries in one file on firmware 5', () => {
        const files = [
            ['ch1.xhtml#a', 'First'],
            ['ch1.xhtml#b', 'Second'],
        ] as const;
        const book = addBook({ layout: 'firmware5Epub', files });
        book.addBookmark('text', { columns: { ContentID: `${book.volumeId}!!OEBPS/ch1.xhtml` } });

        expect(locateFixtureBookmarks(book)).toEqual([['text', 'First']]);
    });

    it('resolves a firmware 4 bookmark after an update to firmware 5', () => {
        const book = addBook({ layout: 'epub' });
        book.addBookmark('text');
        const { contentRows } = addBook({ layout: 'firmware5Epub' });

        expect(locateFixtureBookmarks({ ...book, contentRows })).toEqual([['text', 'One']]);
    });
});
