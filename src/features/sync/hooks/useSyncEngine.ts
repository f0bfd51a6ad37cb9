import { useMyLibrary } from '@/hooks/useLibrary';
import { useServices } from '@/hooks/useServices';
import type { SyncEngine } from '@/services/sync/syncEngine';
import { getSyncEngine } from '@/stores/syncEngines';

/** Null in a build without a server. */
export function useSyncEngine(): SyncEngine | null {
    return getSyncEngine(useMyLibrary(), useServices());
}
