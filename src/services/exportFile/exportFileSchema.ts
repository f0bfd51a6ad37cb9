import { z } from 'zod';

import { exceedsPassageLimit, MAX_METADATA_LENGTH } from '@/services/import/limits';
import { BOOK_FORMATS, HIGHLIGHT_COLORS } from '@/types/library';

import { SCHEMA_VERSION } from './schemaVersion';

/** With the `u` flag this matches only an unpaired surrogate, which UTF-8 cannot encode. */
const UNPAIRED_SURROGATE = /[\uD800-\uDFFF]/u;

const text = z.string().refine((value) => !UNPAIRED_SURROGATE.test(value));
const passage = text.refine((value) => !exceedsPassageLimit(value));
const metadata = text.max(MAX_METADATA_LENGTH);

/** An offset can move a time into the year 10000, which this format cannot write. */
const MAX_TIME = Date.UTC(10_000, 0, 1) - 1;

const timestamp = z.iso.datetime({ offset: true }).refine((value) => {
    const time = Date.parse(value);
    return time >= 0 && time <= MAX_TIME;
});

const removalFields = {
    deleted: z.boolean().nullish(),
    deletedChangedAt: timestamp.nullish(),
};

export const bookRecordSchema = z.object({
    id: z.string(),
    sourceBookId: metadata.min(1),
    title: metadata,
    author: metadata.nullish(),
    format: z.enum(BOOK_FORMATS),
    updatedAt: timestamp,
    hasFallbackTitle: z.boolean().nullish(),
    // A bad cover does not invalidate its book.
    coverJpegBase64: z.unknown().optional(),
    ...removalFields,
});

export const noteRecordSchema = z.object({
    id: z.string(),
    bookId: z.string(),
    sourceNoteId: metadata.min(1),
    highlight: passage,
    annotation: passage.nullish(),
    chapter: metadata.nullish(),
    locationKey: z
        .string()
        .max(MAX_METADATA_LENGTH, { abort: true })
        .regex(/^\d{8}(\.\d{8})*$/),
    color: z.enum(HIGHLIGHT_COLORS).nullish(),
    createdAt: timestamp,
    modifiedAt: timestamp,
    importedAt: timestamp,
    favorite: z.boolean().nullish(),
    favoriteChangedAt: timestamp.nullish(),
    ...removalFields,
});

export type BookRecord = z.infer<typeof bookRecordSchema>;
export type NoteRecord = z.infer<typeof noteRecordSchema>;

/** Records stay unchecked here, so that a bad one is skipped and does not reject the file. */
export const envelopeSchema = z.object({
    schemaVersion: z.literal(SCHEMA_VERSION),
    books: z.array(z.unknown()),
    notes: z.array(z.unknown()),
    skippedByType: z.record(z.string(), z.int().nonnegative().catch(0)).catch({}),
    warnings: z.array(z.unknown()).catch([]),
});

export const newerEnvelopeSchema = z.object({ schemaVersion: z.int().gt(SCHEMA_VERSION) });
