import type { ZodType } from 'zod';

import { ImportError, throwIfCancelled } from '@/services/import/importError';
import { addSkippedCounts } from '@/services/import/skippedCounts';
import type { Hasher } from '@/services/system';
import { IMPORT_WARNINGS, type ImportWarning, type SkippedByType } from '@/types/import';
import type { Note } from '@/types/library';

import {
    bookRecordSchema,
    envelopeSchema,
    newerEnvelopeSchema,
    noteRecordSchema,
    type BookRecord,
} from './exportFileSchema';
import { fromNoteRecord } from './records';

const BATCH_SIZE = 1000;
const BYTE_ORDER_MARK = /^\uFEFF/;

export interface ParsedExportFile {
    /** Each book that has a valid note. Its cover is not decoded yet. */
    books: { record: BookRecord; notes: Note[] }[];
    /** The counts that the file reports, plus its own bad records. */
    skippedByType: SkippedByType;
    warnings: ImportWarning[];
}

interface ParseOptions {
    hasher: Hasher;
    signal?: AbortSignal;
}

function parseEnvelope(text: string) {
    let value: unknown;
    try {
        value = JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
    } catch (cause) {
        throw new ImportError('invalidFile', { cause });
    }
    const result = envelopeSchema.safeParse(value);
    if (result.success) return result.data;
    const isNewer = newerEnvelopeSchema.safeParse(value).success;
    throw new ImportError(isNewer ? 'newerSchema' : 'invalidFile', { cause: result.error });
}

/**
 * Keeps the values that match `schema` and whose id is the hash of `getIdSource(record)`. A record
 * with another id would overwrite an unrelated one, and be added again by the next cable import.
 */
async function selectValidRecords<FileRecord extends { id: string }>(
    values: readonly unknown[],
    schema: ZodType<FileRecord>,
    getIdSource: (record: FileRecord) => string,
    { hasher, signal }: ParseOptions,
): Promise<FileRecord[]> {
    const validRecords: FileRecord[] = [];
    for (let start = 0; start < values.length; start += BATCH_SIZE) {
        // Hashing resolves in microtasks, so without a timer the screen would freeze.
        if (start > 0) await new Promise((resolve) => setTimeout(resolve));
        throwIfCancelled(signal);
        const records = values
            .slice(start, start + BATCH_SIZE)
            .flatMap((value) => schema.safeParse(value).data ?? []);
        const expectedIds = await hasher.hashTexts(records.map(getIdSource));
        validRecords.push(...records.filter((record, index) => record.id === expectedIds[index]));
    }
    return validRecords;
}

/** Skips and counts bad records. Throws an ImportError when nothing in `text` is usable. */
export async function parseExportFile(
    text: string,
    options: ParseOptions,
): Promise<ParsedExportFile> {
    const envelope = parseEnvelope(text);

    const bookRecords = await selectValidRecords(
        envelope.books,
        bookRecordSchema,
        (record) => record.sourceBookId,
        options,
    );
    const bookById = new Map(
        bookRecords.map((record) => [record.id, { record, notes: [] as Note[] }]),
    );
    const noteRecords = await selectValidRecords(
        envelope.notes,
        noteRecordSchema,
        (record) => `${bookById.get(record.bookId)?.record.sourceBookId}${record.sourceNoteId}`,
        options,
    );

    let invalidCount = envelope.books.length - bookRecords.length;
    invalidCount += envelope.notes.length - noteRecords.length;
    let emptyCount = 0;
    for (const record of noteRecords) {
        const note = fromNoteRecord(record);
        const book = bookById.get(note.bookId);
        if (!book) invalidCount++;
        else if (!note.highlight && !note.annotation) emptyCount++;
        else book.notes.push(note);
    }

    const books = [...bookById.values()].filter(({ notes }) => notes.length > 0);
    if (books.length === 0 && invalidCount > 0) throw new ImportError('invalidFile');

    return {
        books,
        skippedByType: addSkippedCounts(envelope.skippedByType, {
            invalid: invalidCount,
            empty: emptyCount,
        }),
        warnings: IMPORT_WARNINGS.filter((warning) => envelope.warnings.includes(warning)),
    };
}
