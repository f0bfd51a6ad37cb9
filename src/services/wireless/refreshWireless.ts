import type { Api, Schemas } from '@/services/api/api';
import { ApiError } from '@/services/api/apiError';
import { fetchPages } from '@/services/api/fetchPages';
import { mergeRecords } from '@/services/database/merge/mergeRecords';
import { selectFirst } from '@/services/database/sqlDatabase';
import { type ImportServices, runImport } from '@/services/import/runImport';
import { mapKoboBook } from '@/services/kobo/mapKoboBook';
import { downloadCovers } from '@/services/sync/transferCovers';
import type { ImportChunk, ImportRun } from '@/types/import';

type RefreshPage = Schemas['RefreshResponse'];

interface RefreshContext extends ImportServices {
    accountId: string;
    api: Api;
    onCoverSaved(coverHash: string): void;
}

export interface WirelessResult {
    /** Null when no eReader has sent anything new. */
    run: ImportRun | null;
    movedFavoriteCount: number;
    pairings: Schemas['Pairing'][];
}

async function readLastBatchId({ library, accountId }: RefreshContext): Promise<string | null> {
    const row = await selectFirst<{ lastBatchId: string | null }>(
        library.database,
        'SELECT last_batch_id AS lastBatchId FROM wireless_state WHERE account_id = ?',
        [accountId],
    );
    return row?.lastBatchId ?? null;
}

/** Stores the page's `lastBatchId` in the import's transaction, so no batch is ever skipped. */
async function importPage(
    context: RefreshContext,
    { batches, pairings, lastBatchId }: RefreshPage,
    continuedRun: ImportRun | null,
): Promise<ImportRun> {
    const { hasher, accountId } = context;
    async function* mapBatches(): AsyncGenerator<ImportChunk> {
        for (const { batch, uploadedAt: readAt } of batches) {
            const { coverHash } = batch;
            yield await mapKoboBook(batch, { hasher, source: 'wireless', readAt, coverHash });
        }
    }
    return runImport(context, {
        source: 'wireless',
        chunks: mapBatches(),
        eReaderModel: pairings.length === 1 ? pairings[0]?.readerModel : null,
        continuedRun,
        async beforeCommit(transaction) {
            await transaction.execute(
                'REPLACE INTO wireless_state (account_id, last_batch_id) VALUES (?, ?)',
                [accountId, lastBatchId],
            );
        },
    });
}

/** Imports the new batches as one run. Each page commits by itself. */
async function importBatches(context: RefreshContext) {
    const storedBatchId = await readLastBatchId(context);
    const pages = fetchPages<RefreshPage>((previousPage) =>
        context.api.refreshWireless({
            lastBatchId: previousPage?.lastBatchId ?? storedBatchId,
            favoritesMigrated: false,
        }),
    );
    let run: ImportRun | null = null;
    // fetchPages yields at least one page.
    let lastPage!: RefreshPage;
    for await (lastPage of pages) {
        if (lastPage.batches.length > 0) run = await importPage(context, lastPage, run);
    }
    return { run, lastPage };
}

/** Resolves to the number of notes that changed, so a repeated delivery counts as 0. */
async function mergeFavorites(
    { library }: RefreshContext,
    favorites: Schemas['WirelessFavorites'],
): Promise<number> {
    const { notes } = await library.database.runTransaction((transaction) =>
        mergeRecords(transaction, favorites, 'wirelessFavorites'),
    );
    library.notifyChange({ origin: 'import' });
    return notes.addedCount + notes.updatedCount;
}

function ignoreApiError(error: unknown): void {
    if (!(error instanceof ApiError)) throw error;
}

/** Brings in what the account's eReaders have sent since this device last refreshed. */
export async function refreshWireless(context: RefreshContext): Promise<WirelessResult> {
    const { run, lastPage } = await importBatches(context);
    const { favorites, lastBatchId, pairings } = lastPage;
    const movedFavoriteCount = favorites ? await mergeFavorites(context, favorites) : 0;

    // The notes are stored by now. If one of these requests fails, the next refresh repeats it.
    if (favorites) {
        await context.api
            .refreshWireless({ lastBatchId, favoritesMigrated: true })
            .catch(ignoreApiError);
    }
    if (run || pairings.length > 0) await downloadCovers(context).catch(ignoreApiError);
    return { run, movedFavoriteCount, pairings };
}
