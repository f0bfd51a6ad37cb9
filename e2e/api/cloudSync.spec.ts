import { millisecondsInMinute } from 'date-fns/constants';

import { systemClock } from '@/services/system';
import { type Backend, startBackend } from '@dev/backend/startBackend';
import { buildClaims } from '@dev/backend/testAccounts';
import { createTestClock } from '@dev/testing/library';
import { buildBook, buildNote, buildNotes } from '@dev/testing/libraryFactories';
import { connectToBackend, type SyncDevice } from '@dev/testing/syncDevice';
import { runSyncSimulation } from '@dev/testing/syncSimulation';

import { BACKEND_START_TIMEOUT_MS, expect, test } from '../support/cloud';

const note = buildNote();
const records = { books: [buildBook()], notes: [note] };
const KILL_INTERVAL_STEPS = 80;
const DOWNTIME_STEPS = 15;

async function connectSubscriber(backend: Backend, options = records) {
    const { accountId } = await backend.createSubscriber();
    return { accountId, device: await connectToBackend(backend, accountId, options) };
}

for (const order of ['the earlier change first', 'the later change first']) {
    test(`the later of two offline favorite changes wins, syncing ${order}`, async ({
        backend,
    }) => {
        const { accountId } = await backend.createSubscriber();
        const tenOClock = Date.now() - 60 * millisecondsInMinute;
        const clock = createTestClock(tenOClock - millisecondsInMinute);
        const first = await connectToBackend(backend, accountId, { ...records, clock });
        const second = await connectToBackend(backend, accountId, { clock });
        await first.runSync();
        await second.runSync();
        await second.library.notes.setFavorite(note.id, true);

        clock.setTime(tenOClock);
        await first.library.notes.setFavorite(note.id, true);
        clock.setTime(tenOClock + 5 * millisecondsInMinute);
        await second.library.notes.setFavorite(note.id, false);
        const devices = order === 'the earlier change first' ? [first, second] : [second, first];
        for (const device of [...devices, ...devices]) await device.runSync();

        const expected = { favorite: false, favoriteChangedAt: clock.getTime() };
        expect(await first.readNote(note.id)).toMatchObject(expected);
        expect(await second.readNote(note.id)).toMatchObject(expected);
    });
}

for (const seed of ['server 1', 'server 2']) {
    test(`three devices converge across server kills, seed "${seed}"`, async ({ backend }) => {
        const { accountId } = await backend.createSubscriber();

        const { editCount } = await runSyncSimulation({
            seed,
            stepCount: 4 * KILL_INTERVAL_STEPS,
            clock: systemClock,
            connectDevice: (options) => connectToBackend(backend, accountId, options),
            async beforeStep(stepIndex) {
                const phase = (stepIndex + KILL_INTERVAL_STEPS / 2) % KILL_INTERVAL_STEPS;
                if (phase === 0) await backend.killServer();
                if (phase === DOWNTIME_STEPS) await backend.restartServer();
            },
        });

        expect(editCount).toBeGreaterThan(50);
    });
}

test('the largest passages and unusual text arrive unchanged', async ({ backend }) => {
    const texts = [
        '書'.repeat(330_000),
        '"\\\n\u0001'.repeat(250_000),
        "'; DROP TABLE notes; 📚 عربي",
    ];
    const notes = buildNotes(9, (index) => ({ highlight: texts[index % texts.length] ?? '' }));
    const { accountId, device } = await connectSubscriber(backend, { ...records, notes });
    const second = await connectToBackend(backend, accountId);

    await device.runSync();
    await second.runSync();

    expect(await second.readRecords()).toEqual(await device.readRecords());
});

test('two accounts keep separate copies of one note id', async ({ backend }) => {
    const { device: first } = await connectSubscriber(backend);
    const { device: second } = await connectSubscriber(backend);
    await first.library.notes.setFavorite(note.id, true);

    await first.runSync();
    await second.runSync();

    expect(await second.readNote(note.id)).toEqual(note);
});

test('a server event starts a sync, also after a server restart', async ({ backend }) => {
    const { accountId, device: first } = await connectSubscriber(backend);
    const second = await connectToBackend(backend, accountId);
    second.engine.startSync(accountId);
    await second.engine.syncNow();

    await backend.restartServer();
    await first.runSync();

    await expect.poll(() => second.readNote(note.id)).toEqual(note);
    second.engine.stopSync();
});

test.describe('failures', () => {
    async function expectFailure(device: SyncDevice, kind: string) {
        await expect(device.runSync()).rejects.toMatchObject({ kind });
    }

    test('a stopped server is offline', async ({ backend }) => {
        const { device } = await connectSubscriber(backend);
        await backend.killServer();

        await expectFailure(device, 'offline').finally(backend.restartServer);
    });

    test('a token that the server refuses is refreshed once', async ({ backend }) => {
        const { device } = await connectSubscriber(backend);
        device.setOutcome((_route, request) => {
            request.headers.set('Authorization', 'Bearer expired');
            return 'normal';
        });

        await expectFailure(device, 'unauthenticated');

        expect(device.routes).toEqual(['POST /sync/pull', 'POST /sync/pull']);
    });

    test('a lapse stops sync, and the next token after a renewal resumes it', async ({
        backend,
    }) => {
        const { accountId, device } = await connectSubscriber(backend);
        await backend.setTestAccount(accountId, buildClaims(accountId, -1));
        await device.cloud.refreshClaims(accountId);
        await expectFailure(device, 'subscriptionRequired');

        await backend.setTestAccount(accountId, buildClaims(accountId, 30));

        expect(await device.runSync()).toMatchObject({ state: 'synced', rejectedCount: 0 });
    });

    test('a deletion after a lapse reaches the other device as a conflict', async ({ backend }) => {
        const { accountId, device: first } = await connectSubscriber(backend);
        const second = await connectToBackend(backend, accountId);
        await first.runSync();
        await second.runSync();
        await second.library.notes.setFavorite(note.id, true);
        await backend.setTestAccount(accountId, buildClaims(accountId, -1));
        await first.cloud.refreshClaims(accountId);

        await first.engine.deleteLibrary(accountId);

        expect(await second.runSync()).toEqual({
            state: 'conflict',
            conflict: 'cloudLibraryDeleted',
        });
        expect((await second.cloud.createApi(accountId).pullChanges(null)).notes).toEqual([]);
        expect(await second.readNote(note.id)).toMatchObject({ favorite: true });
    });

    test('notes above the storage limit stay on the device', async () => {
        test.setTimeout(BACKEND_START_TIMEOUT_MS);
        const backend = await startBackend({ serverEnvironment: { MAX_NOTES_PER_ACCOUNT: '3' } });
        try {
            const { device } = await connectSubscriber(backend, {
                ...records,
                notes: buildNotes(5),
            });

            expect(await device.runSync()).toMatchObject({ rejectedCount: 2, isStorageFull: true });
            expect((await device.readRecords()).notes).toHaveLength(5);
        } finally {
            await backend.stopBackend();
        }
    });
});
