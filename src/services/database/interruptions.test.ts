import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { importFromEReader } from '@/services/import/importFromEReader';
import { openNodeDatabase } from '@dev/node/nodeDatabase';
import {
    createFortyNoteFixture,
    createTemporaryDirectory,
    createTestVolume,
} from '@dev/testing/eReader';
import { createTestClock, mergeIntoLibrary } from '@dev/testing/library';
import { buildBook, buildNotes } from '@dev/testing/libraryFactories';
import { readRecords } from '@dev/testing/readRecords';
import { setUpFakeServer, type SyncDevice } from '@dev/testing/syncDevice';

import { openLibrary } from './library';
import type { SqlConnection } from './sqlDatabase';

const FAVORITE = { favorite: true, favoriteChangedAt: Date.UTC(2026, 5, 1) };
const buildFavorites = (prefix: string) =>
    buildNotes(3, (index) => ({ ...FAVORITE, sourceNoteId: `${prefix} ${index}` }));

const OPERATIONS = {
    'a cable import': async (device: SyncDevice) =>
        importFromEReader(device, await createTestVolume(createFortyNoteFixture())),
    'a sync': (device: SyncDevice) => device.runSync(),
    'a wireless refresh': (device: SyncDevice) => device.refreshWireless(),
};

/** Throws from a hook to fail the statement. */
type StatementHook = (sql: string) => void;

function openStoredLibrary(directory: string, beforeWrite: StatementHook = () => {}) {
    const connection = openNodeDatabase(join(directory, 'library.sqlite'));
    const hookedConnection: SqlConnection = {
        ...connection,
        async execute(sql, parameters) {
            beforeWrite(sql);
            return connection.execute(sql, parameters);
        },
        async executeScript(sql) {
            if (sql !== 'ROLLBACK') beforeWrite(sql);
            await connection.executeScript(sql);
        },
    };
    const clock = createTestClock();
    return openLibrary({ id: 'test', connection: hookedConnection, clock, isReadOnly: false });
}

/** An account with notes in the cloud, wireless batches and wireless favorites. */
async function setUpAccount() {
    const { server, account, connectDevice } = setUpFakeServer({ pageSize: 2 });
    const otherDevice = await connectDevice({
        books: [buildBook()],
        notes: buildFavorites('cloud'),
    });
    await otherDevice.runSync();
    server.pairEReader(account.id);
    server.uploadBooks(account.id, createFortyNoteFixture().books);
    account.wirelessFavorites = { books: [buildBook()], notes: buildFavorites('wireless') };
    return { connectDevice, otherDevice };
}

/**
 * Fails every write from number `writeLimit` on, as a kill or full storage does, and then runs
 * `operation` again on the files as they were at that moment.
 */
async function runWithInterruption(
    operation: (device: SyncDevice) => Promise<unknown>,
    writeLimit: number,
) {
    const { connectDevice, otherDevice } = await setUpAccount();
    const [directory, snapshotDirectory] = [createTemporaryDirectory(), createTemporaryDirectory()];
    const takeSnapshot = () => cpSync(directory, snapshotDirectory, { recursive: true });
    let writeCount = -Infinity;
    const library = await openStoredLibrary(directory, () => {
        writeCount += 1;
        if (writeCount === writeLimit) takeSnapshot();
        if (writeCount >= writeLimit) throw new Error('database or disk is full');
    });
    await mergeIntoLibrary(library, { books: [buildBook()], notes: buildFavorites('local') });

    writeCount = 0;
    await operation(await connectDevice({ library })).catch(() => {});
    const wasInterrupted = writeCount >= writeLimit;
    if (!wasInterrupted) takeSnapshot();
    await library.database.close();

    const relaunchedDevice = await connectDevice({
        library: await openStoredLibrary(snapshotDirectory),
    });
    await operation(relaunchedDevice);
    await relaunchedDevice.runSync();
    await otherDevice.runSync();
    const records = [await relaunchedDevice.readRecords(), await otherDevice.readRecords()];
    await relaunchedDevice.library.database.close();
    return { wasInterrupted, records };
}

it.each(Object.entries(OPERATIONS))('%s can stop at any write', async (_, operation) => {
    const { records: expectedRecords } = await runWithInterruption(operation, Infinity);

    for (let writeLimit = 1; ; writeLimit += 1) {
        const { wasInterrupted, records } = await runWithInterruption(operation, writeLimit);
        if (!wasInterrupted) break;
        expect(records).toEqual(expectedRecords);
    }
});

it('deletes the library although there is no space to compact its file', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const library = await openStoredLibrary(createTemporaryDirectory(), (sql) => {
        if (sql.includes('VACUUM')) throw new Error('database or disk is full');
    });
    await mergeIntoLibrary(library, { books: [buildBook()], notes: buildNotes(3) });

    await library.clearData();

    expect(await readRecords(library)).toEqual({ books: [], notes: [] });
});
