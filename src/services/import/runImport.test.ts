import type { ImportChunk, ImportProgress } from '@/types/import';
import { readBackupRecords } from '@dev/testing/eReader';
import { createImportServices } from '@dev/testing/importServices';
import { buildBook, buildNote, buildNotes } from '@dev/testing/libraryFactories';

import { toImportFailure } from './importError';
import { runImport, type ImportRequest, type ImportServices } from './runImport';

let services: ImportServices;

beforeEach(async () => {
    services = await createImportServices();
});

function buildChunk(overrides: Partial<ImportChunk> = {}): ImportChunk {
    const notes = [buildNote()];
    return {
        books: [buildBook()],
        notes,
        covers: [],
        skippedByType: {},
        warnings: [],
        ...overrides,
    };
}

const buildCoverChunk = (hash: string, updatedAt: number) =>
    buildChunk({
        books: [buildBook({ coverHash: hash, updatedAt })],
        covers: [{ hash, jpegBytes: new Uint8Array(1) }],
    });

const importChunks = (chunks: ImportRequest['chunks'], request?: Partial<ImportRequest>) =>
    runImport(services, { source: 'file', chunks, ...request });

it('sums the chunks and stores the run', async () => {
    const run = await importChunks([
        buildChunk({ skippedByType: { pdf: 1 }, warnings: ['coversUnreadable'] }),
        buildChunk({
            books: [],
            notes: [],
            skippedByType: { pdf: 2 },
            warnings: ['coversUnreadable'],
        }),
    ]);

    expect(run).toMatchObject({
        status: 'done',
        added: 1,
        skippedByType: { pdf: 3 },
        warnings: ['coversUnreadable'],
    });
    expect(await services.library.importRuns.listRuns()).toEqual([run]);
});

it('reports progress over notes and skipped records', async () => {
    const reports: ImportProgress[] = [];

    await importChunks([buildChunk({ skippedByType: { pdf: 1 } })], {
        recordCount: 4,
        onProgress: (progress) => reports.push(progress),
    });

    expect(reports).toMatchObject([{ bookCount: 1, noteCount: 1, skippedCount: 1, fraction: 0.5 }]);
});

it('notifies subscribers only when a record changed', async () => {
    const listener = jest.fn();
    services.library.subscribe(listener);

    await importChunks([buildChunk()]);
    await importChunks([buildChunk()]);

    expect(listener.mock.calls).toEqual([[{ origin: 'import' }]]);
});

it('names a removed book that gained a note', async () => {
    await importChunks([buildChunk()]);
    await services.library.books.setRemoved(buildBook().id, true);

    const run = await importChunks([buildChunk({ notes: [buildNote({ sourceNoteId: 'new' })] })]);

    expect(run.removedBookIds).toEqual([buildBook().id]);
});

it('removes a cover that was replaced', async () => {
    await importChunks([buildCoverChunk('old', 1)]);

    await importChunks([buildCoverChunk('new', 2)]);

    expect(await services.coverStore.listHashes()).toEqual(['new']);
});

it('rolls back merged batches on cancel', async () => {
    const controller = new AbortController();
    function* generateChunks() {
        yield { ...buildCoverChunk('cover', 1), notes: buildNotes(2_500) };
        controller.abort();
    }

    await expect(
        importChunks(generateChunks(), { signal: controller.signal }),
    ).rejects.toMatchObject({
        failure: { kind: 'cancelled' },
    });

    expect(await readBackupRecords(services.library)).toEqual({ books: [], notes: [] });
    expect(await services.coverStore.listHashes()).toEqual([]);
    expect(await services.library.importRuns.listRuns()).toMatchObject([
        { status: 'failed', failureKind: 'cancelled', added: 0 },
    ]);
});

it('rolls back when beforeCommit rejects', async () => {
    const beforeCommit = () => Promise.reject(new Error('cursor write failed'));

    await expect(importChunks([buildChunk()], { beforeCommit })).rejects.toThrow('cursor write');

    expect(await readBackupRecords(services.library)).toEqual({ books: [], notes: [] });
});

it('reports full storage and keeps the library as it was', async () => {
    await importChunks([buildChunk()]);
    const recordsBefore = await readBackupRecords(services.library);
    // SQLite raises the limit to the current page count.
    await services.library.database.executeScript('PRAGMA max_page_count = 1');

    const failure = await importChunks([buildChunk({ notes: buildNotes(500) })]).catch(
        toImportFailure,
    );

    expect(failure).toEqual({ kind: 'storageFull' });
    expect(await readBackupRecords(services.library)).toEqual(recordsBefore);
});
