import type { ImportChunk, ImportProgress, ImportRun } from '@/types/import';
import type { ImportSource } from '@/types/library';

import { addSkippedCounts, countSkipped } from './skippedCounts';

const PREVIEW_BOOK_COUNT = 3;

export function createImportRun(
    source: ImportSource,
    startedAt: number,
    eReaderModel: string | null = null,
): ImportRun {
    return {
        id: `${startedAt.toString(36)}-${Math.random().toString(36).slice(2)}`,
        source,
        startedAt,
        status: 'running',
        failureKind: null,
        eReaderModel,
        bookCount: 0,
        noteCount: 0,
        added: 0,
        updated: 0,
        skippedByType: {},
        warnings: [],
        previewBooks: [],
        removedBookIds: [],
    };
}

export function addChunkToRun(run: ImportRun, chunk: ImportChunk): ImportRun {
    const previewBooks = chunk.books
        .filter((book) => !book.deleted)
        .slice(-PREVIEW_BOOK_COUNT)
        .map(({ id, title, author, coverHash }) => ({ id, title, author, coverHash }));
    const earlierBooks = run.previewBooks.filter(
        (earlierBook) => !previewBooks.some((book) => book.id === earlierBook.id),
    );
    return {
        ...run,
        bookCount: run.bookCount + chunk.books.length,
        noteCount: run.noteCount + chunk.notes.length,
        skippedByType: addSkippedCounts(run.skippedByType, chunk.skippedByType),
        warnings: [...new Set([...run.warnings, ...chunk.warnings])],
        previewBooks: [...earlierBooks, ...previewBooks].slice(-PREVIEW_BOOK_COUNT),
    };
}

export function toImportProgress(run: ImportRun, recordCount: number | undefined): ImportProgress {
    const { bookCount, noteCount, previewBooks } = run;
    const skippedCount = countSkipped(run.skippedByType);
    const fraction = recordCount ? Math.min((noteCount + skippedCount) / recordCount, 1) : null;
    return { bookCount, noteCount, skippedCount, fraction, previewBooks };
}
