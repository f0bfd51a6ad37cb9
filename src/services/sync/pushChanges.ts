import type { Schemas } from '@/services/api/api';
import type { Book, Note } from '@/types/library';

import { mergeServerRecords } from './mergeServerRecords';
import {
    BOOKS_TABLE,
    clearPendingFlags,
    correctChangeTimes,
    countPendingNotes,
    NOTES_TABLE,
    type PendingRecord,
    readPendingBatch,
    type SyncedTable,
} from './pendingRecords';
import type { SyncContext } from './syncContext';

type Rejection = Schemas['RejectedRecord'];

interface PushContext extends SyncContext {
    libraryGeneration: string;
}

/** Pushes `batch` and stores the outcome. With `needsResend`, it corrected some timestamps. */
async function pushBatch<Entity extends Book | Note, Row>(
    { api, library, clock, libraryGeneration }: PushContext,
    table: SyncedTable<Entity, Row>,
    batch: PendingRecord<Entity>[],
): Promise<{ rejections: Rejection[]; needsResend: boolean }> {
    // Read before the request, so that latency cannot move a corrected timestamp into the past.
    const deviceTime = clock.getTime();
    const { rejected, serverTime, ...response } = await api.pushChanges({
        libraryGeneration,
        books: [],
        notes: [],
        [table.name]: batch.map(({ record }) => record),
    });

    const pushedById = new Map(batch.map((pending) => [pending.record.id, pending]));
    const accepted: PendingRecord<Entity>[] = [];
    const changedByServer: Entity[] = [];
    for (const merged of response[table.name] as Entity[]) {
        const pushed = pushedById.get(merged.id);
        if (!pushed) continue;
        accepted.push(pushed);
        if (!table.areEqual(pushed.record, merged)) changedByServer.push(merged);
    }

    const isClockAhead = rejected.some(({ reason }) => reason === 'timestampInFuture');
    const { hasChanges, correctedCount } = await library.database.runTransaction(
        async (transaction) => {
            await clearPendingFlags(transaction, table, accepted);
            return {
                hasChanges: await mergeServerRecords(transaction, {
                    [table.name]: changedByServer,
                }),
                correctedCount: isClockAhead
                    ? await correctChangeTimes(transaction, table, { deviceTime, serverTime })
                    : 0,
            };
        },
    );
    if (hasChanges) library.notifyChange({ origin: 'sync' });
    return { rejections: rejected, needsResend: correctedCount > 0 };
}

async function pushTable<Entity extends Book | Note, Row>(
    context: PushContext,
    table: SyncedTable<Entity, Row>,
    onBatchPushed?: (acceptedCount: number) => void,
): Promise<Rejection[]> {
    const allRejections: Rejection[] = [];
    let afterRowId = 0;
    for (;;) {
        const batch = await readPendingBatch(context.library.database, table, afterRowId);
        const lastRecord = batch.at(-1);
        if (!lastRecord) return allRejections;
        const { rejections, needsResend } = await pushBatch(context, table, batch);
        onBatchPushed?.(batch.length - rejections.length);
        if (needsResend) continue;
        allRejections.push(...rejections);
        afterRowId = lastRecord.rowId;
    }
}

/** Pushes every pending record, and resolves to those that the server rejected. They stay pending. */
export async function pushChanges(context: PushContext): Promise<Rejection[]> {
    const bookRejections = await pushTable(context, BOOKS_TABLE);
    const totalNoteCount = await countPendingNotes(context.library.database);
    let noteCount = 0;
    const noteRejections = await pushTable(context, NOTES_TABLE, (acceptedCount) => {
        noteCount += acceptedCount;
        if (acceptedCount > 0 && noteCount < totalNoteCount) {
            context.onProgress({ phase: 'upload', noteCount, totalNoteCount });
        }
    });
    return [...bookRejections, ...noteRejections];
}
