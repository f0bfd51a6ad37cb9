import { get, set } from 'idb-keyval';
import { create } from 'zustand';

import { openLibrary } from '@/services/database/library';
import type { SqlConnection } from '@/services/database/sqlDatabase';
import { memoizeAsync } from '@/services/memoizeAsync';

import { openWasmConnection } from '../../web/sqlite/wasmConnection';
import { developmentClock } from '../clock/developmentClock';
import { loadSqlite } from './sqlite';

const STORAGE_KEY = 'library';

export const READ_OUTCOMES = ['normal', 'slow', 'failing'] as const;
export type ReadOutcome = (typeof READ_OUTCOMES)[number];

/** Lets the development menu and the screenshots show loading and error states. */
export const useReadOutcomeStore = create<{ outcome: ReadOutcome }>(() => ({ outcome: 'normal' }));

function waitForOutcomeChange(): Promise<void> {
    return new Promise((resolve) => {
        const unsubscribe = useReadOutcomeStore.subscribe(() => {
            unsubscribe();
            resolve();
        });
    });
}

async function applyReadOutcome(): Promise<void> {
    const { outcome } = useReadOutcomeStore.getState();
    if (outcome === 'failing') throw new Error('The read outcome is "failing".');
    if (outcome === 'slow') await waitForOutcomeChange();
}

/** My Library in memory, saved to IndexedDB after each write so that a reload keeps it. */
export const openPreviewLibrary = memoizeAsync(async () => {
    const [sqlite, bytes] = await Promise.all([loadSqlite(), get<Uint8Array>(STORAGE_KEY)]);
    const wasmConnection = openWasmConnection(sqlite, bytes && { database: bytes });
    performance.mark('library loaded');
    let isSaveScheduled = false;
    let isAutoSaveOn = true;

    async function saveLibrary(): Promise<void> {
        // A transaction of its own waits for the writer's, so only committed rows are saved.
        const savedBytes = await library.database.runTransaction(async () => {
            isSaveScheduled = false;
            return wasmConnection.exportBytes();
        });
        await set(STORAGE_KEY, savedBytes);
    }

    const connection: SqlConnection = {
        ...wasmConnection,
        async execute(sql, parameters) {
            const changedRowCount = await wasmConnection.execute(sql, parameters);
            if (changedRowCount > 0 && isAutoSaveOn && !isSaveScheduled) {
                isSaveScheduled = true;
                setTimeout(saveLibrary);
            }
            return changedRowCount;
        },
        async selectAll(sql, parameters) {
            await applyReadOutcome();
            return wasmConnection.selectAll(sql, parameters);
        },
    };
    const library = await openLibrary({
        id: 'user',
        connection,
        clock: developmentClock,
        isReadOnly: false,
    });
    return { library, saveLibrary, stopAutoSave: () => void (isAutoSaveOn = false) };
});
