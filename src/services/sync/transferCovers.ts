import { isApiError } from '@/services/api/apiError';

import type { SyncContext } from './syncContext';

const CONCURRENT_TRANSFER_COUNT = 4;

type CoverContext = Pick<SyncContext, 'api' | 'library' | 'coverStore' | 'onCoverSaved'>;

/** Skips a cover that the server lacks or refuses. Settles only after every transfer has. */
async function transferEach(
    coverHashes: readonly string[],
    transferCover: (coverHash: string) => Promise<void>,
): Promise<void> {
    const remainingHashes = [...coverHashes];
    async function runWorker(): Promise<void> {
        for (let hash = remainingHashes.pop(); hash; hash = remainingHashes.pop()) {
            await transferCover(hash).catch((error: unknown) => {
                if (!isApiError(error, 'notFound', 'refused')) throw error;
            });
        }
    }
    const workers = Array.from({ length: CONCURRENT_TRANSFER_COUNT }, runWorker);
    await Promise.allSettled(workers);
    await Promise.all(workers);
}

/** Downloads the covers that books name and this device lacks, the newest book's first. */
export async function downloadCovers(
    { api, library, coverStore, onCoverSaved }: CoverContext,
    unavailableHashes: readonly string[] = [],
): Promise<void> {
    const excludedHashes = [...(await coverStore.listHashes()), ...unavailableHashes];
    const rows = await library.database.selectAll<{ coverHash: string }>(
        `SELECT cover_hash AS coverHash FROM books
        WHERE cover_hash IS NOT NULL AND cover_hash NOT IN (SELECT value FROM json_each(?))
        GROUP BY cover_hash ORDER BY max(last_highlighted_at)`,
        [JSON.stringify(excludedHashes)],
    );
    await transferEach(
        rows.map((row) => row.coverHash),
        async (coverHash) => {
            await coverStore.saveCover(coverHash, await api.downloadCover(coverHash));
            onCoverSaved(coverHash);
        },
    );
}

/** Uploads the covers that the server lacks, then downloads those that this device lacks. */
export async function transferCovers(context: CoverContext): Promise<void> {
    const { api, coverStore } = context;
    const { coverHashes: missingHashes } = await api.fetchMissingCovers();
    await transferEach(missingHashes, async (coverHash) => {
        const jpegBytes = await coverStore.readCover(coverHash);
        if (jpegBytes) await api.uploadCover(coverHash, jpegBytes);
    });
    await downloadCovers(context, missingHashes);
}
