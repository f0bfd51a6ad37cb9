import { createHash } from 'node:crypto';

import * as fc from 'fast-check';

import { MAX_PASSAGE_BYTES } from '@/services/import/limits';
import { countSkipped } from '@/services/import/skippedCounts';
import { createKoboFixture, type BookOptions } from '@dev/kobo/koboFixture';
import { nodeHasher } from '@dev/node/nodeHasher';

import {
    BOOK_COLUMNS,
    BOOKMARK_COLUMNS,
    CONTENT_COLUMNS,
    type BookmarkRow,
    type KoboBookRows,
} from './koboRows';
import { mapKoboBook } from './mapKoboBook';

const READ_AT = 1_800_000_000_000;
const CREATED_AT = Date.parse('2026-03-01T10:00:00.250Z');

const mapRows = (rows: KoboBookRows) =>
    mapKoboBook(rows, { hasher: nodeHasher, source: 'cable', readAt: READ_AT, coverHash: null });
const hashText = (text: string) => createHash('sha256').update(text).digest('hex');

function buildRows(columns: BookmarkRow = {}, options?: BookOptions): KoboBookRows {
    const book = createKoboFixture().addBook(options);
    return { ...book, bookmarkRows: [{ ...book.addBookmark('text'), ...columns }] };
}

it('maps a book and its note', async () => {
    const rows = buildRows(
        { BookmarkID: 'id', Text: '\u00a0 a\nb ', Annotation: ' mine ', Type: 'note', Color: 2 },
        { title: 'Été', author: null },
    );

    const { books, notes } = await mapRows(rows);

    const sourceBookId = 'file:///mnt/onboard/Été.kepub.epub';
    expect(books).toEqual([
        {
            id: hashText(sourceBookId),
            sourceBookId,
            title: 'Été',
            author: '',
            format: 'kepub',
            hasFallbackTitle: false,
            coverHash: null,
            updatedAt: READ_AT,
            deleted: false,
            deletedChangedAt: 0,
        },
    ]);
    expect(notes).toEqual([
        {
            id: hashText(`${sourceBookId}id`),
            bookId: hashText(sourceBookId),
            sourceNoteId: 'id',
            highlight: 'a\nb',
            annotation: 'mine',
            chapter: 'One',
            locationKey: '00000001.00000000.00000001.00000001.00000000.00100000',
            color: 'blue',
            createdAt: CREATED_AT,
            modifiedAt: CREATED_AT,
            importedAt: READ_AT,
            favorite: false,
            favoriteChangedAt: 0,
            source: 'cable',
            deleted: false,
            deletedChangedAt: 0,
        },
    ]);
});

it.each([
    [{ Hidden: 'false' }, { highlight: 'text' }],
    [{ Hidden: 0 }, { highlight: 'text' }],
    [{ Type: undefined, Color: undefined }, { color: null }],
    [{ Annotation: '' }, { annotation: null }],
    [
        { Text: null, Annotation: 'mine' },
        { highlight: '', annotation: 'mine' },
    ],
    [{ Color: 0 }, { color: 'yellow' }],
    [{ Color: 1 }, { color: 'pink' }],
    [{ Color: 3 }, { color: 'green' }],
    [{ Color: 4 }, { color: 'gray' }],
    [{ Color: 9 }, { color: null }],
    [{ Color: null }, { color: null }],
    [{ DateModified: null }, { createdAt: CREATED_AT, modifiedAt: CREATED_AT }],
    [{ DateModified: '2026-03-01T10:00:01.250' }, { modifiedAt: CREATED_AT + 1000 }],
    [{ DateCreated: '' }, { createdAt: CREATED_AT - 250, modifiedAt: CREATED_AT - 250 }],
    [
        { DateCreated: null, DateModified: null },
        { createdAt: 0, modifiedAt: 0 },
    ],
])('maps %j to %j', async (columns, expectedFields) => {
    expect((await mapRows(buildRows(columns))).notes).toMatchObject([expectedFields]);
});

it.each([
    [{ Hidden: 'true' }, 'deletedOnSource'],
    [{ Hidden: 1 }, 'deletedOnSource'],
    [{ Type: 'markup', Text: null }, 'handwritten'],
    [{ Type: 'dogear', Text: '' }, 'pageBookmark'],
    [{ Type: undefined, Text: null }, 'pageBookmark'],
    [{ Text: ' \n', Annotation: '' }, 'empty'],
    [{ Type: 'sticker' }, 'unsupported'],
    [{ BookmarkID: null }, 'invalid'],
])('skips %j as %s', async (columns, expectedType) => {
    const { books, notes, skippedByType } = await mapRows(buildRows(columns));

    expect([books, notes, skippedByType]).toEqual([[], [], { [expectedType]: 1 }]);
});

it.each([
    ['application/pdf', 'pdf'],
    ['application/x-kobo-html+instapaper', 'unsupported'],
    ['application/x-kobo-mp3z', 'unsupported'],
    ['application/x-cbz', 'unsupported'],
])('skips a highlight in %s as %s', async (mimeType, expectedType) => {
    const { skippedByType } = await mapRows(buildRows({}, { mimeType }));

    expect(skippedByType).toEqual({ [expectedType]: 1 });
});

it('limits a passage by its UTF-8 size', async () => {
    const Text = 'é'.repeat(MAX_PASSAGE_BYTES / 2);

    expect((await mapRows(buildRows({ Text }))).skippedByType).toEqual({});
    expect((await mapRows(buildRows({ Text: `${Text}a` }))).skippedByType).toEqual({ invalid: 1 });
});

describe('without a book row', () => {
    it.each([
        ['file:///mnt/onboard/x/Gone 1.5.kepub.epub', 'Gone 1.5', 'kepub'],
        ['file:///mnt/sd/100% Gone.EPUB', '100% Gone', 'epub'],
        ['5f0c1a52-0000-4000-8000-000000000001', 'Unknown book', 'kepub'],
    ])('titles %s "%s"', async (volumeId, title, format) => {
        const { books } = await mapRows({ ...buildRows({}, { volumeId }), bookRow: null });

        expect(books).toMatchObject([{ title, format, author: '', hasFallbackTitle: true }]);
    });

    it.each([
        ['file:///mnt/onboard/paper.pdf', 'pdf'],
        ['file:///mnt/onboard/story.txt', 'unsupported'],
        ['1234', 'unsupported'],
    ])('skips %s as %s', async (volumeId, expectedType) => {
        const rows = { ...buildRows({ ContentID: volumeId }, { volumeId }), bookRow: null };

        expect((await mapRows(rows)).skippedByType).toEqual({ [expectedType]: 1 });
    });
});

it('falls back to the file name when the book row has no title', async () => {
    const rows = buildRows({}, { title: ' ', volumeId: 'file:///mnt/onboard/Name.epub' });

    expect((await mapRows(rows)).books).toMatchObject([{ title: 'Name', hasFallbackTitle: true }]);
});

it('turns rows with arbitrary values into valid notes or skipped counts', async () => {
    const value = fc.oneof(
        fc.constantFrom(null, '9', '899', 'highlight', 'v!!a#b', 'v#(999999999999)%', '#point(/-1'),
        fc.string({ unit: 'binary' }),
        fc.double({ noNaN: true }),
    );
    const buildRow = (columns: readonly string[]) =>
        fc.record(Object.fromEntries(columns.map((name) => [name, value])), { requiredKeys: [] });
    const arbitraryRows = fc.record({
        bookRow: buildRow(BOOK_COLUMNS).map((row) => ({
            ...row,
            MimeType: 'application/epub+zip',
        })),
        contentRows: fc.array(buildRow(CONTENT_COLUMNS)),
        bookmarkRows: fc.array(
            buildRow(BOOKMARK_COLUMNS).map((row) => ({ ...row, VolumeID: 'v', Type: 'note' })),
        ),
    });

    await fc.assert(
        fc.asyncProperty(arbitraryRows, async (rows) => {
            const { notes, skippedByType } = await mapRows(rows);

            expect(notes.length + countSkipped(skippedByType)).toBe(rows.bookmarkRows.length);
            for (const note of notes) {
                expect(note.locationKey).toMatch(/^\d{8}(\.\d{8})+$/);
                expect(note.highlight || note.annotation).toBeTruthy();
                expect(note.modifiedAt).toBeGreaterThanOrEqual(note.createdAt);
            }
        }),
        { seed: 1, numRuns: 200 },
    );
});
