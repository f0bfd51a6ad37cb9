import { buildBook, buildNote } from '@dev/testing/libraryFactories';
import { setUpFakeServer, type SyncDevice } from '@dev/testing/syncDevice';

const book = buildBook();
const note = buildNote();
const partnerNote = buildNote({ sourceNoteId: 'partner' });
const PULL = 'POST /sync/pull';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

/** Runs the timers that are due within `durationMs`, and each sync that they start. */
async function advanceTime({ engine }: SyncDevice, durationMs = 0) {
    await jest.advanceTimersByTimeAsync(durationMs);
    while (engine.store.getState().isSyncing) await jest.advanceTimersByTimeAsync(0);
}

async function setUpRunningDevice() {
    const backend = setUpFakeServer();
    const device = await backend.connectDevice({ books: [book], notes: [note] });
    device.engine.startSync('reader');
    await advanceTime(device, 1_000);
    await advanceTime(device, 1_000);
    device.routes.length = 0;
    const getOutcome = () => device.engine.store.getState().outcome;
    return { ...backend, device, getOutcome };
}

/** Holds the device's next pull until the returned function is called. */
async function holdNextPull(device: SyncDevice) {
    const requested = Promise.withResolvers<void>();
    const released = Promise.withResolvers<'normal'>();
    device.setOutcome(() => {
        device.setOutcome('normal');
        requested.resolve();
        return released.promise;
    });
    void device.engine.syncNow();
    await requested.promise;
    return () => released.resolve('normal');
}

describe('triggers', () => {
    it('syncs when it starts', async () => {
        const { account } = await setUpRunningDevice();

        expect(account.library.listNotes()).toEqual([note]);
    });

    it('sends nothing while idle', async () => {
        const { device } = await setUpRunningDevice();

        await advanceTime(device, 3_600_000);

        expect(device.routes).toEqual([]);
    });

    it('syncs after a local change', async () => {
        const { device, account } = await setUpRunningDevice();

        await device.library.notes.setFavorite(note.id, true);
        await advanceTime(device, 300);

        expect(account.library.listNotes()).toMatchObject([{ favorite: true }]);
    });

    it('syncs after a server event', async () => {
        const { device, connectDevice } = await setUpRunningDevice();

        await (await connectDevice({ notes: [partnerNote] })).runSync();
        await advanceTime(device, 1);

        expect(await device.readNote(partnerNote.id)).toEqual(partnerNote);
    });

    it('syncs at once when the network returns', async () => {
        const { device, getOutcome } = await setUpRunningDevice();
        device.setOutcome('offline');
        await device.engine.syncNow();
        device.setOutcome('normal');

        device.connectivity.emitReconnect();
        await advanceTime(device);

        expect(getOutcome()).toMatchObject({ state: 'synced' });
    });

    it('sends nothing after it stops', async () => {
        const { device } = await setUpRunningDevice();

        device.engine.stopSync();
        await device.library.notes.setFavorite(note.id, true);
        device.connectivity.emitReconnect();
        await advanceTime(device, 3_600_000);

        expect(device.routes).toEqual([]);
    });
});

describe('failures', () => {
    it('doubles the retry delay up to five minutes, whatever changes meanwhile', async () => {
        const { device } = await setUpRunningDevice();
        const startTime = Date.now();
        const requestSeconds: number[] = [];
        device.setOutcome(() => {
            requestSeconds.push((Date.now() - startTime) / 1_000);
            return '500';
        });

        await device.engine.syncNow();
        await device.library.notes.setFavorite(note.id, true);
        for (let second = 0; second < 1_200; second += 2) await advanceTime(device, 2_000);

        expect(requestSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1_110]);
    });

    it('treats a timeout as offline', async () => {
        const { device } = await setUpRunningDevice();
        device.setOutcome('timeout');

        const outcome = device.engine.syncNow();
        await jest.advanceTimersByTimeAsync(90_000);

        expect(await outcome).toEqual({ state: 'failed', failure: 'offline' });
    });

    it('waits for a sign-in after a persistent 401', async () => {
        const { device, getOutcome } = await setUpRunningDevice();
        device.setOutcome('401');

        await device.engine.syncNow();
        await advanceTime(device, 3_600_000);

        expect(getOutcome()).toEqual({ state: 'failed', failure: 'unauthenticated' });
        expect(device.routes).toEqual([PULL, PULL]);
    });

    it('resumes by itself after a renewal', async () => {
        const { device, entitlement, account } = await setUpRunningDevice();
        entitlement.active = false;
        await device.library.notes.setFavorite(note.id, true);
        expect(await device.engine.syncNow()).toMatchObject({ failure: 'subscriptionRequired' });

        entitlement.active = true;
        await advanceTime(device, 2_000);

        expect(account.library.listNotes()).toMatchObject([{ favorite: true }]);
    });

    it('syncs a change without delay while a cover transfer is backing off', async () => {
        const { device, account } = await setUpRunningDevice();
        device.setOutcome((route) => (route.includes('/covers') ? '500' : 'normal'));
        await device.engine.syncNow();

        await device.library.notes.setFavorite(note.id, true);
        await advanceTime(device, 300);

        expect(account.library.listNotes()).toMatchObject([{ favorite: true }]);
    });
});

describe('a cloud library that was deleted elsewhere', () => {
    async function setUpConflict() {
        const context = await setUpRunningDevice();
        await context.device.library.notes.setFavorite(note.id, true);
        context.account.deleteLibrary();
        await advanceTime(context.device, 3_600_000);
        return context;
    }

    it('is neither refilled nor mirrored before the user decides', async () => {
        const { device, account, getOutcome } = await setUpConflict();

        expect(getOutcome()).toEqual({ state: 'conflict', conflict: 'cloudLibraryDeleted' });
        expect(account.library.listNotes()).toEqual([]);
        expect(await device.readNote(note.id)).toMatchObject({ favorite: true });
    });

    it('gets every record back after a merge', async () => {
        const { device, account } = await setUpConflict();

        await device.engine.resolveConflict('merge');
        await advanceTime(device);

        expect(account.library.listBooks()).toEqual([book]);
        expect(account.library.listNotes()).toMatchObject([{ favorite: true }]);
    });

    it('needs no decision on a device with an empty library', async () => {
        const { connectDevice, account } = setUpFakeServer();
        const device = await connectDevice();
        await device.runSync();
        account.deleteLibrary();

        expect(await device.runSync()).toMatchObject({ state: 'synced' });
    });
});

describe('another account', () => {
    async function setUpAccountSwitch() {
        const context = await setUpRunningDevice();
        const { device, connectDevice, server } = context;
        await (await connectDevice({ loginId: 'partner', notes: [partnerNote] })).runSync();
        async function switchAccount() {
            device.identityProvider.loginId = 'partner';
            await device.cloud.session.signIn();
            device.engine.startSync('partner');
        }
        return { ...context, switchAccount, partnerLibrary: server.getAccount('partner').library };
    }

    it('receives nothing from a sync that was running during the switch', async () => {
        const { device, switchAccount, partnerLibrary, getOutcome } = await setUpAccountSwitch();
        await device.library.notes.setFavorite(note.id, true);
        const releasePull = await holdNextPull(device);

        await switchAccount();
        releasePull();
        await advanceTime(device, 1_000);

        expect(getOutcome()).toEqual({ state: 'conflict', conflict: 'otherAccount' });
        expect(partnerLibrary.listNotes()).toEqual([partnerNote]);
    });

    it.each([
        ['merge', 2],
        ['replace', 1],
    ] as const)('has the same notes as the device after "%s"', async (resolution, noteCount) => {
        const { device, switchAccount, partnerLibrary } = await setUpAccountSwitch();
        await switchAccount();
        await advanceTime(device);

        await device.engine.resolveConflict(resolution);
        await advanceTime(device);

        expect(partnerLibrary.listNotes()).toHaveLength(noteCount);
        expect((await device.readRecords()).notes).toHaveLength(noteCount);
    });
});

describe('deleteLibrary', () => {
    it('discards a response that arrives afterwards, and leaves the cloud copy', async () => {
        const { device, connectDevice, account } = await setUpRunningDevice();
        const releasePull = await holdNextPull(device);
        await (await connectDevice({ notes: [partnerNote] })).runSync();

        device.engine.stopSync();
        const deletion = device.engine.deleteLibrary(null);
        releasePull();
        await deletion;
        await advanceTime(device, 1_000);

        expect(await device.readRecords()).toEqual({ books: [], notes: [] });
        expect(account.library.listNotes()).toEqual([note, partnerNote]);
    });

    it('deletes the cloud copy after a lapse', async () => {
        const { device, entitlement, account } = await setUpRunningDevice();
        entitlement.active = false;

        await device.engine.deleteLibrary('reader');

        expect(account.library.listNotes()).toEqual([]);
    });

    it('keeps the local library when the cloud cannot be reached', async () => {
        const { device } = await setUpRunningDevice();
        device.setOutcome('offline');

        await expect(device.engine.deleteLibrary('reader')).rejects.toMatchObject({
            kind: 'offline',
        });

        expect((await device.readRecords()).notes).toEqual([note]);
    });
});
