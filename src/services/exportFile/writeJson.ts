import { fromByteArray } from 'base64-js';

import { MAX_EXPORT_FILE_BYTES } from '@/services/import/limits';
import type { ImportWarning, SkippedByType } from '@/types/import';
import type { Book, Note } from '@/types/library';

import { toBookRecord, toNoteRecord } from './records';
import { SCHEMA_VERSION } from './schemaVersion';

/** Covers past this total are left out, so that they never make a file too large to import. */
const MAX_TOTAL_COVER_LENGTH = MAX_EXPORT_FILE_BYTES / 2;
/** Each chunk costs its consumer one write call. */
const MIN_CHUNK_LENGTH = 256 * 1024;

export interface JsonSource {
    exportedAt: number;
    books: readonly Book[];
    /** Results of `serializeNotes`. */
    serializedNotePages: AsyncIterable<string> | Iterable<string>;
    readCover(coverHash: string): Promise<Uint8Array | null>;
    skippedByType: SkippedByType;
    warnings: readonly ImportWarning[];
}

/** Returns the elements of a JSON array, without its brackets. */
export function serializeNotes(notes: readonly Note[]): string {
    return JSON.stringify(notes.map(toNoteRecord)).slice(1, -1);
}

/** Yields an export file, holding about one cover or page at a time. */
export async function* writeJson(source: JsonSource): AsyncGenerator<string> {
    let chunk = '';
    for await (const fragment of writeFragments(source)) {
        chunk += fragment;
        if (chunk.length < MIN_CHUNK_LENGTH) continue;
        yield chunk;
        chunk = '';
    }
    yield chunk;
}

async function* writeFragments(source: JsonSource): AsyncGenerator<string> {
    const exportedAt = new Date(source.exportedAt).toISOString();
    yield `{"schemaVersion":${SCHEMA_VERSION},"exportedAt":"${exportedAt}",\n"books":[`;

    const warnings = new Set(source.warnings);
    let remainingCoverLength = MAX_TOTAL_COVER_LENGTH;
    let separator = '\n';
    for (const book of source.books) {
        const jpegBytes = book.coverHash ? await source.readCover(book.coverHash) : null;
        const coverLength = Math.ceil((jpegBytes?.length ?? 0) / 3) * 4;
        let coverJpegBase64: string | undefined;
        if (coverLength > remainingCoverLength) {
            warnings.add('coversUnreadable');
        } else if (jpegBytes) {
            remainingCoverLength -= coverLength;
            coverJpegBase64 = fromByteArray(jpegBytes);
        }
        yield separator + JSON.stringify(toBookRecord(book, coverJpegBase64));
        separator = ',\n';
    }

    yield '\n],\n"notes":[';
    separator = '\n';
    for await (const serializedNotes of source.serializedNotePages) {
        if (serializedNotes === '') continue;
        yield separator + serializedNotes;
        separator = ',\n';
    }

    yield `\n],\n"skippedByType":${JSON.stringify(source.skippedByType)},`;
    yield `"warnings":${JSON.stringify([...warnings])}}\n`;
}
