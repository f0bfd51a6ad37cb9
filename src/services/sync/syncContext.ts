import type { Api } from '@/services/api/api';
import type { CoverStore } from '@/services/covers/coverStore';
import type { Library } from '@/services/database/library';
import type { Clock } from '@/services/system';

export type SyncProgress =
    | { phase: 'download'; noteCount: number }
    | { phase: 'upload'; noteCount: number; totalNoteCount: number };

export interface SyncContext {
    accountId: string;
    api: Api;
    library: Library;
    coverStore: CoverStore;
    clock: Clock;
    /** Called only during a transfer that takes several requests. */
    onProgress(progress: SyncProgress): void;
    onCoverSaved(coverHash: string): void;
}
