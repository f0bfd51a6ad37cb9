import type { Book, BookPreview, ImportSource, Note } from './library';

export const SKIPPED_TYPES = [
    'handwritten',
    'pdf',
    'pageBookmark',
    'deletedOnSource',
    'empty',
    'unsupported',
    'invalid',
] as const;
export type SkippedType = (typeof SKIPPED_TYPES)[number];

/** A key is present only when its count is above zero. */
export type SkippedByType = Partial<Record<SkippedType, number>>;

export const IMPORT_WARNINGS = [
    /** The eReader's database is corrupt outside the rows that the import reads. */
    'unrelatedDamage',
    /** Some `content` rows are unreadable, so titles or chapters are missing. */
    'bookDetailsDamaged',
    /** Some `Bookmark` rows are unreadable. */
    'notesDamaged',
    'coversUnreadable',
    /** The database was read without its directory, so rows in a `-wal` file were not seen. */
    'walNotChecked',
] as const;
export type ImportWarning = (typeof IMPORT_WARNINGS)[number];

export type ImportFailureKind =
    | 'cancelled'
    | 'storageFull'
    | 'unexpected'
    // eReader volume
    | 'accessDenied'
    | 'wrongDirectory'
    | 'unsupportedEReader'
    | 'damagedDatabase'
    | 'databaseTooLarge'
    | 'disconnected'
    // Export file
    | 'invalidFile'
    | 'newerSchema'
    | 'fileTooLarge'
    | 'databaseFilePicked'
    | 'unreadableFile';

export interface ImportFailure {
    kind: ImportFailureKind;
}

export interface ImportRun {
    id: string;
    source: ImportSource;
    startedAt: number;
    /** A run that stays `running` was killed, and its transaction rolled back. */
    status: 'running' | 'done' | 'failed';
    failureKind: ImportFailureKind | null;
    eReaderModel: string | null;
    /** Books and notes in the source, whether or not they changed the library. */
    bookCount: number;
    noteCount: number;
    added: number;
    updated: number;
    skippedByType: SkippedByType;
    warnings: ImportWarning[];
    /** Up to three of the source's books, for the result's illustration. */
    previewBooks: BookPreview[];
    /** Books that the user had removed and that gained a note. */
    removedBookIds: string[];
}

export interface ImportProgress {
    bookCount: number;
    noteCount: number;
    skippedCount: number;
    /** In [0, 1]; null while the total is unknown. */
    fraction: number | null;
    /** Up to three books, the one read last at the end. */
    previewBooks: BookPreview[];
}

export interface Cover {
    /** Lowercase hex SHA-256 of `jpegBytes`. */
    hash: string;
    jpegBytes: Uint8Array;
}

/** Part of an import. A note's book is in the same chunk or an earlier one. */
export interface ImportChunk {
    books: Book[];
    notes: Note[];
    covers: Cover[];
    skippedByType: SkippedByType;
    warnings: ImportWarning[];
}
