import type { CoverStore } from '@/services/covers/coverStore';
import type { Library } from '@/services/database/library';
import { mergeBooks, mergeNotes } from '@/services/database/merge/mergeRecords';
import type { SqlExecutor } from '@/services/database/sqlDatabase';
import { createDuplicateFinder } from '@/services/duplicates/duplicateFinder';
import type { Clock, Hasher } from '@/services/system';
import type { ImportChunk, ImportProgress, ImportRun } from '@/types/import';
import type { Book, ImportSource, Note } from '@/types/library';

import { throwIfCancelled, toImportFailure } from './importError';
import { addChunkToRun, createImportRun, toImportProgress } from './importRun';
import { removeUnusedCovers } from './removeUnusedCovers';

const RECORDS_PER_BATCH = 1_000;

export interface ImportServices {
    library: Library;
    coverStore: CoverStore;
    hasher: Hasher;
    clock: Clock;
}

export interface ImportOptions {
    signal?: AbortSignal;
    onProgress?: (progress: ImportProgress) => void;
}

export interface ImportRequest extends ImportOptions {
    source: ImportSource;
    /** Consumed inside the transaction, so it must not call the library. */
    chunks: AsyncIterable<ImportChunk> | Iterable<ImportChunk>;
    /** Notes plus skipped records, when known in advance. */
    recordCount?: number;
    eReaderModel?: string | null;
    /** Adds to this run's counts instead of recording a new run. */
    continuedRun?: ImportRun | null;
    beforeCommit?: (transaction: SqlExecutor) => Promise<void>;
}

/** Merges `request.chunks` in one transaction. When it rejects, no book or note has changed. */
export async function runImport(
    { library, coverStore, clock }: ImportServices,
    request: ImportRequest,
): Promise<ImportRun> {
    throwIfCancelled(request.signal);
    const startedRun =
        request.continuedRun ??
        createImportRun(request.source, clock.getTime(), request.eReaderModel);
    await library.importRuns.saveRun(startedRun);
    try {
        const { run, hasChanges } = await library.database.runTransaction(async (transaction) => {
            const result = await mergeChunks(transaction, coverStore, startedRun, request);
            await library.importRuns.saveRun(result.run, transaction);
            await request.beforeCommit?.(transaction);
            throwIfCancelled(request.signal);
            return result;
        });
        if (hasChanges) library.notifyChange({ origin: 'import' });
        return run;
    } catch (error) {
        const failureKind = toImportFailure(error).kind;
        // With full storage this write fails too, and must not replace the original error.
        await library.importRuns
            .saveRun({ ...startedRun, status: 'failed', failureKind })
            .catch(() => {});
        throw error;
    } finally {
        // A failure here only leaves files for the next import to remove.
        await removeUnusedCovers(library, coverStore).catch(() => {});
    }
}

async function mergeChunks(
    transaction: SqlExecutor,
    coverStore: CoverStore,
    startedRun: ImportRun,
    { source, chunks, recordCount, signal, onProgress }: ImportRequest,
): Promise<{ run: ImportRun; hasChanges: boolean }> {
    let run = startedRun;
    let changedBookCount = 0;
    const pendingBooks: Book[] = [];
    const pendingNotes: Note[] = [];
    const duplicateFinder = await createDuplicateFinder(transaction);

    async function mergePendingRecords(): Promise<void> {
        while (pendingBooks.length > 0) {
            const books = pendingBooks.splice(0, RECORDS_PER_BATCH);
            const { addedCount, updatedCount } = await mergeBooks(transaction, books, source);
            changedBookCount += addedCount + updatedCount;
        }
        if (pendingNotes.length === 0) return;
        await duplicateFinder.addImportedNotes(pendingNotes);
        const result = await mergeNotes(transaction, pendingNotes.splice(0), source);
        run = {
            ...run,
            added: run.added + result.addedCount,
            updated: run.updated + result.updatedCount,
            removedBookIds: [...new Set([...run.removedBookIds, ...result.removedBookIds])],
        };
    }

    for await (const chunk of chunks) {
        throwIfCancelled(signal);
        for (const { hash, jpegBytes } of chunk.covers) await coverStore.saveCover(hash, jpegBytes);
        run = addChunkToRun(run, chunk);
        onProgress?.(toImportProgress(run, recordCount));
        for (const book of chunk.books) pendingBooks.push(book);
        for (const note of chunk.notes) {
            if (pendingNotes.push(note) < RECORDS_PER_BATCH) continue;
            await mergePendingRecords();
            throwIfCancelled(signal);
        }
    }
    await mergePendingRecords();
    await duplicateFinder.savePairs();
    return {
        run: { ...run, status: 'done' },
        hasChanges: changedBookCount + run.added + run.updated > 0,
    };
}
