import * as fc from 'fast-check';

import {
    MAX_COVER_BYTES,
    MAX_EXPORT_FILE_BYTES,
    MAX_METADATA_LENGTH,
    MAX_PASSAGE_BYTES,
} from '@/services/import/limits';
import { buildNoteOfBook, exportToText, readRecordsWithoutSource } from '@dev/testing/exportFile';
import { createImportServices } from '@dev/testing/importServices';
import { createPickedFile } from '@dev/testing/files';
import { buildBook, buildNote, buildNotes, createTestId } from '@dev/testing/libraryFactories';

import { importExportFile } from './importExportFile';
import { toBookRecord, toNoteRecord } from './records';

const bookRecord = toBookRecord(buildBook(), undefined);
const noteRecord = toNoteRecord(buildNote({ sourceNoteId: 'first' }));
const otherNoteRecord = toNoteRecord(buildNote({ sourceNoteId: 'second' }));

function buildFile(overrides = {}) {
    return {
        schemaVersion: 1,
        exportedAt: '2027-01-10T09:00:00.000Z',
        books: [bookRecord],
        notes: [noteRecord],
        skippedByType: {},
        warnings: [],
        ...overrides,
    };
}

async function importText(text: string) {
    const services = await createImportServices();
    const run = await importExportFile(services, createPickedFile(text));
    return { run, ...(await readRecordsWithoutSource(services.library)) };
}

const importFile = (overrides = {}) => importText(JSON.stringify(buildFile(overrides)));
const buildFailure = (kind: string) => ({ failure: { kind } });

describe('a refused file', () => {
    it('changes nothing when it does not match the schema', async () => {
        const services = await createImportServices({ books: [buildBook()], notes: buildNotes(3) });
        const backupBefore = await exportToText(services, 'json');

        const result = importExportFile(services, createPickedFile('{"items": []}'));

        await expect(result).rejects.toMatchObject(buildFailure('invalidFile'));
        expect(await exportToText(services, 'json')).toBe(backupBefore);
        expect(await services.library.importRuns.listRuns()).toEqual([]);
    });

    it.each([
        ['empty', ''],
        ['not JSON', '# Highlights'],
        ['null', 'null'],
        ['an array', '[]'],
        ['truncated', JSON.stringify(buildFile()).slice(0, -20)],
        ['without a notes array', JSON.stringify(buildFile({ notes: {} }))],
        ['at schemaVersion 0', JSON.stringify(buildFile({ schemaVersion: 0 }))],
        ['without one valid note', JSON.stringify(buildFile({ notes: [{}, 7] }))],
    ])('is invalid when it is %s', async (_, text) => {
        await expect(importText(text)).rejects.toMatchObject(buildFailure('invalidFile'));
    });

    it('is reported as newer whatever the rest of a later schema looks like', async () => {
        await expect(importText('{"schemaVersion": 2}')).rejects.toMatchObject(
            buildFailure('newerSchema'),
        );
    });

    it('is not read when it exceeds the size limit', async () => {
        const readText = jest.fn();
        const file = { ...createPickedFile('{}'), byteCount: MAX_EXPORT_FILE_BYTES + 1, readText };

        await expect(importExportFile(await createImportServices(), file)).rejects.toMatchObject(
            buildFailure('fileTooLarge'),
        );
        expect(readText).not.toHaveBeenCalled();
    });

    it('is recognized as an eReader database by its header, and its copy is deleted', async () => {
        const deleteCopy = jest.fn();
        const file = { ...createPickedFile('SQLite format 3\0…', 'renamed.json'), deleteCopy };

        await expect(importExportFile(await createImportServices(), file)).rejects.toMatchObject(
            buildFailure('databaseFilePicked'),
        );
        expect(deleteCopy).toHaveBeenCalledTimes(1);
    });

    it('is unreadable when it cannot be opened', async () => {
        const file = {
            ...createPickedFile('{}'),
            readHeader: () => Promise.reject(new Error('EIO')),
        };

        await expect(importExportFile(await createImportServices(), file)).rejects.toMatchObject(
            buildFailure('unreadableFile'),
        );
    });
});

describe('a file that was saved again', () => {
    const reverseKeys = (value: object) => Object.fromEntries(Object.entries(value).reverse());

    it.each([
        ['a byte order mark', `\uFEFF${JSON.stringify(buildFile())}`],
        ['CRLF', JSON.stringify(buildFile(), null, 2).replaceAll('\n', '\r\n')],
        [
            'other key order',
            JSON.stringify(reverseKeys(buildFile({ notes: [reverseKeys(noteRecord)] }))),
        ],
        [
            'unknown keys',
            JSON.stringify(buildFile({ tool: 'x', notes: [{ ...noteRecord, tags: [] }] })),
        ],
        ['nulls left out', JSON.stringify(buildFile(), (_, value) => value ?? undefined)],
        [
            'a UTC offset',
            JSON.stringify(buildFile()).replaceAll('T09:00:00.000Z', 'T17:00:00+08:00'),
        ],
    ])('imports the same with %s', async (_, text) => {
        const { books, notes } = await importFile();

        expect(await importText(text)).toMatchObject({ books, notes, run: { added: 1 } });
    });
});

describe('a bad record', () => {
    it.each([
        ['is not an object', null],
        ['has a number as highlight', { ...otherNoteRecord, highlight: 7 }],
        [
            'has a date that does not exist',
            { ...otherNoteRecord, createdAt: '2026-02-30T00:00:00Z' },
        ],
        ['has a date without a zone', { ...otherNoteRecord, modifiedAt: '2026-03-01T10:00:00' }],
        ['has a date after 9999', { ...otherNoteRecord, createdAt: '9999-12-31T23:59:59-01:00' }],
        [
            'has an overlong chapter',
            { ...otherNoteRecord, chapter: 'x'.repeat(MAX_METADATA_LENGTH + 1) },
        ],
        [
            'has an overlong locationKey',
            { ...otherNoteRecord, locationKey: '00000000'.padEnd(8_999_999, '.00000000') },
        ],
        ['has a malformed locationKey', { ...otherNoteRecord, locationKey: '1.2' }],
        ['has the id of another note', { ...otherNoteRecord, id: noteRecord.id, highlight: 'x' }],
        ['has no book in the file', { ...otherNoteRecord, bookId: createTestId('absent') }],
        ['has an unpaired surrogate', { ...otherNoteRecord, highlight: 'cut \uD83D' }],
        [
            'exceeds the passage limit',
            { ...otherNoteRecord, annotation: 'x'.repeat(MAX_PASSAGE_BYTES + 1) },
        ],
    ])('is skipped and counted when it %s', async (_, badRecord) => {
        const { run, notes } = await importFile({ notes: [badRecord, noteRecord] });

        expect(run).toMatchObject({ added: 1, skippedByType: { invalid: 1 } });
        expect(notes.map((note) => note.highlight)).toEqual([noteRecord.highlight]);
    });

    it('counts as empty when it has no text', async () => {
        const { run } = await importFile({
            notes: [noteRecord, { ...otherNoteRecord, highlight: ' ' }],
        });

        expect(run.skippedByType).toEqual({ empty: 1 });
    });

    it('takes its notes with it when it is a book', async () => {
        const badBook = buildBook({ sourceBookId: 'bad' });

        const { run } = await importFile({
            books: [bookRecord, { ...toBookRecord(badBook, undefined), format: 'pdf' }],
            notes: [noteRecord, toNoteRecord(buildNoteOfBook(badBook, 'orphan'))],
        });

        expect(run).toMatchObject({ added: 1, skippedByType: { invalid: 2 } });
    });

    it.each([['not base64!'], [btoa('<svg/>')], [42]])(
        'keeps its book and warns when it is the cover %p',
        async (coverJpegBase64) => {
            const { run, books } = await importFile({
                books: [{ ...bookRecord, coverJpegBase64 }],
            });

            expect(run).toMatchObject({ added: 1, warnings: ['coversUnreadable'] });
            expect(books).toEqual([buildBook()]);
        },
    );

    it('keeps its book and warns when it is a cover that is too large to sync', async () => {
        const coverJpegBase64 = btoa('\xff\xd8\xff'.padEnd(MAX_COVER_BYTES + 1));

        const { run } = await importFile({ books: [{ ...bookRecord, coverJpegBase64 }] });

        expect(run).toMatchObject({ added: 1, warnings: ['coversUnreadable'] });
    });

    it('never affects the other note, whatever value a field has', async () => {
        const fieldName = fc.constantFrom(...Object.keys(otherNoteRecord), 'deleted');
        const property = fc.asyncProperty(fieldName, fc.jsonValue(), async (name, value) => {
            const { run, notes } = await importFile({
                notes: [noteRecord, { ...otherNoteRecord, [name]: value }],
            });

            const { invalid = 0, empty = 0 } = run.skippedByType;
            expect(run.added + invalid + empty).toBe(2);
            expect(buildNote({ sourceNoteId: 'first' })).toMatchObject(
                notes.find(({ id }) => id === noteRecord.id) ?? { id: null },
            );
        });
        await fc.assert(property, { seed: 1, numRuns: 100 });
    });
});

it('reports the known counts and warnings that the file carries', async () => {
    const { run } = await importFile({
        skippedByType: { handwritten: 2, pdf: -1, hologram: 5 },
        warnings: ['walNotChecked', 'fromTheFuture'],
    });

    expect(run.skippedByType).toEqual({ handwritten: 2 });
    expect(run.warnings).toEqual(['walNotChecked']);
});

it('accepts the export of an empty library', async () => {
    const { run } = await importText(await exportToText(await createImportServices(), 'json'));

    expect(run).toMatchObject({ status: 'done', added: 0 });
});

it('titles a book from its file name when its title is blank', async () => {
    const { books } = await importFile({ books: [{ ...bookRecord, title: ' ' }] });

    expect(books).toMatchObject([{ title: 'The Salt Road', hasFallbackTitle: true }]);
});

it('adds a repeated record once', async () => {
    const { run } = await importFile({ notes: [noteRecord, noteRecord] });

    expect(run.added).toBe(1);
});

it('leaves the library empty when it is cancelled', async () => {
    const services = await createImportServices();
    const controller = new AbortController();

    const result = importExportFile(services, createPickedFile(JSON.stringify(buildFile())), {
        signal: controller.signal,
        onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toMatchObject(buildFailure('cancelled'));
    expect(await readRecordsWithoutSource(services.library)).toEqual({ books: [], notes: [] });
});
