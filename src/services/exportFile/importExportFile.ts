import { toByteArray } from 'base64-js';

import type { PickedFile } from '@/services/files/files';
import { ImportError } from '@/services/import/importError';
import { MAX_COVER_BYTES, MAX_EXPORT_FILE_BYTES } from '@/services/import/limits';
import { runImport, type ImportOptions, type ImportServices } from '@/services/import/runImport';
import { countSkipped } from '@/services/import/skippedCounts';
import type { Hasher } from '@/services/system';
import type { Cover, ImportChunk, ImportRun } from '@/types/import';

import { parseExportFile, type ParsedExportFile } from './parseExportFile';
import { fromBookRecord } from './records';
import { isSqliteHeader, SQLITE_HEADER_LENGTH } from './sqliteHeader';

/** Base64 of bytes that start with FF D8 FF, the JPEG signature. */
const JPEG_BASE64 = /^\/9j\/[A-Za-z0-9+/]*={0,2}$/;

async function readExportText(file: PickedFile): Promise<string> {
    try {
        const header = await file.readHeader(SQLITE_HEADER_LENGTH).catch((cause: unknown) => {
            throw new ImportError('unreadableFile', { cause });
        });
        if (isSqliteHeader(header)) throw new ImportError('databaseFilePicked');
        if (file.byteCount > MAX_EXPORT_FILE_BYTES) throw new ImportError('fileTooLarge');

        // The file is readable, so this fails on its content: iOS rejects bytes that are not text.
        return await file.readText().catch((cause: unknown) => {
            throw new ImportError('invalidFile', { cause });
        });
    } finally {
        file.deleteCopy();
    }
}

async function decodeCover(base64: unknown, hasher: Hasher): Promise<Cover | null> {
    if (typeof base64 !== 'string' || base64.length % 4 !== 0 || !JPEG_BASE64.test(base64)) {
        return null;
    }
    const jpegBytes = toByteArray(base64);
    if (jpegBytes.length > MAX_COVER_BYTES) return null;
    return { hash: await hasher.hashBytes(jpegBytes), jpegBytes };
}

async function* readChunks(
    { books, skippedByType, warnings }: ParsedExportFile,
    hasher: Hasher,
): AsyncGenerator<ImportChunk> {
    for (const { record, notes } of books) {
        const cover = await decodeCover(record.coverJpegBase64, hasher);
        yield {
            books: [fromBookRecord(record, cover?.hash ?? null)],
            notes,
            covers: cover ? [cover] : [],
            skippedByType: {},
            warnings: record.coverJpegBase64 && !cover ? ['coversUnreadable'] : [],
        };
    }
    yield { books: [], notes: [], covers: [], skippedByType, warnings };
}

/** Merges an export file into the library. A refused file throws an ImportError and changes nothing. */
export async function importExportFile(
    services: ImportServices,
    file: PickedFile,
    { signal, onProgress }: ImportOptions = {},
): Promise<ImportRun> {
    const { hasher } = services;
    const parsedFile = await parseExportFile(await readExportText(file), { hasher, signal });
    const noteCount = parsedFile.books.reduce((count, { notes }) => count + notes.length, 0);

    return runImport(services, {
        source: 'file',
        chunks: readChunks(parsedFile, hasher),
        recordCount: noteCount + countSkipped(parsedFile.skippedByType),
        signal,
        onProgress,
    });
}
