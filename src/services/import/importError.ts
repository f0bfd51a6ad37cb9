import type { ImportFailure, ImportFailureKind } from '@/types/import';

/** An expected failure, for which the user gets a specific message. */
export class ImportError extends Error {
    readonly failure: ImportFailure;

    constructor(kind: ImportFailureKind, options?: ErrorOptions) {
        super(`import failed: ${kind}`, options);
        this.name = 'ImportError';
        this.failure = { kind };
    }
}

// expo-sqlite and expo-file-system report the native error code only inside the message.
const STORAGE_FULL_PATTERN = /database or disk is full|SQLITE_FULL|ENOSPC|QuotaExceededError/;

export function toImportFailure(error: unknown): ImportFailure {
    if (error instanceof ImportError) return error.failure;
    return { kind: STORAGE_FULL_PATTERN.test(String(error)) ? 'storageFull' : 'unexpected' };
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
    if (signal?.aborted) throw new ImportError('cancelled');
}
