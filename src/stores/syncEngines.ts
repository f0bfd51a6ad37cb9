import type { Library } from '@/services/database/library';
import { createSyncEngine, type SyncEngine } from '@/services/sync/syncEngine';
import type { AppServices } from '@/types/appServices';

import { usePickHistoryStore } from './dailyPickPlanners';
import { useCoverDownloadStore } from './useCoverDownloadStore';

/** The library's change notification then clears reminders and widgets. */
export async function clearLocalLibrary(
    library: Library,
    { coverStore, files }: AppServices,
): Promise<void> {
    usePickHistoryStore.setState({ picks: [] });
    await library.clearData();
    await coverStore.clearCovers();
    files.deleteCacheFiles();
    useCoverDownloadStore.setState({}, true);
}

const enginesByLibrary = new WeakMap<Library, SyncEngine>();

/** Returns the one engine of `library`, or null in a build without a server. */
export function getSyncEngine(library: Library, services: AppServices): SyncEngine | null {
    const { cloud } = services;
    if (!cloud) return null;
    let engine = enginesByLibrary.get(library);
    if (!engine) {
        engine = createSyncEngine({
            ...services,
            cloud,
            library,
            clearLocalLibrary: () => clearLocalLibrary(library, services),
            onCoverSaved: (coverHash) => useCoverDownloadStore.setState({ [coverHash]: true }),
        });
        enginesByLibrary.set(library, engine);
    }
    return engine;
}
