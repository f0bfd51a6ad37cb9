import type {
    ImportFailureKind,
    ImportProgress,
    ImportWarning,
    SkippedByType,
} from '@/types/import';

export interface ExportedBook {
    id: string;
    title: string;
    author: string;
    noteCount: number;
    cover: Blob | null;
}

export interface ExportResult {
    file: Blob;
    exportedAt: number;
    eReaderModel: string | null;
    /** Most notes first. */
    books: ExportedBook[];
    noteCount: number;
    skippedByType: SkippedByType;
    warnings: ImportWarning[];
}

/** The worker receives one ExportSource, and ends with `done` or `failed`. */
export type WorkerMessage =
    | { status: 'reading'; progress: ImportProgress }
    | { status: 'done'; result: ExportResult }
    | { status: 'failed'; failureKind: ImportFailureKind };
