import {
    readVolumeContents,
    writeVolumeContents,
    type VolumeContents,
} from '@/services/exportFile/convertVolume';
import { MIME_TYPES } from '@/services/files/files';
import { toImportFailure } from '@/services/import/importError';
import { systemClock } from '@/services/system';
import type { ImportProgress } from '@/types/import';

import { createDirectoryFromHandle, createDirectoryFromPaths } from './browserDirectory';
import { createBrowserVolume } from './browserVolume';
import type { ExportSource } from './exportSource';
import { loadSqlite } from './loadSqlite';
import { webCryptoHasher } from './webCryptoHasher';
import type { ExportedBook, ExportResult, WorkerMessage } from './workerMessages';

const PROGRESS_INTERVAL_MS = 50;

let lastProgressTime = -Infinity;

function sendMessage(message: WorkerMessage): void {
    self.postMessage(message);
}

function reportProgress(progress: ImportProgress): void {
    if (performance.now() - lastProgressTime < PROGRESS_INTERVAL_MS) return;
    lastProgressTime = performance.now();
    sendMessage({ status: 'reading', progress });
}

function listExportedBooks({ books, jpegBytesByHash }: VolumeContents): ExportedBook[] {
    return books
        .map(({ book: { id, title, author, coverHash }, noteCount }) => {
            const jpegBytes = coverHash && jpegBytesByHash.get(coverHash);
            const cover = jpegBytes ? new Blob([jpegBytes.slice()], { type: 'image/jpeg' }) : null;
            return { id, title, author, noteCount, cover };
        })
        .sort((first, second) => second.noteCount - first.noteCount);
}

async function exportVolume(source: ExportSource): Promise<ExportResult> {
    const directory =
        source.kind === 'handle'
            ? createDirectoryFromHandle(source.handle)
            : createDirectoryFromPaths(source.fileByPath);
    const contents = await readVolumeContents(
        createBrowserVolume(await loadSqlite(), directory),
        { hasher: webCryptoHasher, clock: systemClock },
        reportProgress,
    );
    if (source.kind === 'paths' && !source.isWalChecked) contents.warnings.push('walNotChecked');

    const exportedAt = systemClock.getTime();
    const chunks = await Array.fromAsync(writeVolumeContents(contents, exportedAt));
    return {
        file: new Blob(chunks, { type: MIME_TYPES.json }),
        exportedAt,
        eReaderModel: contents.eReaderModel,
        books: listExportedBooks(contents),
        noteCount: contents.noteCount,
        skippedByType: contents.skippedByType,
        warnings: contents.warnings,
    };
}

self.onmessage = async ({ data: source }: MessageEvent<ExportSource>) => {
    try {
        sendMessage({ status: 'done', result: await exportVolume(source) });
    } catch (error) {
        console.error(error);
        sendMessage({ status: 'failed', failureKind: toImportFailure(error).kind });
    }
};
