import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { mergeIntoLibrary } from '@dev/testing/library';
import { buildBook, buildNote, buildNotes, createTestId } from '@dev/testing/libraryFactories';
import { offsetClock, setUpFakeServer, type SyncDevice } from '@dev/testing/syncDevice';

import { countPendingNotes } from './pendingRecords';

const book = buildBook();
const note = buildNote();
const records = { books: [book], notes: [note] };
const PULL = 'POST /sync/pull';
const PUSH = 'POST /sync/push';

async function setUpSyncedDevices({ firstOffsetMs = 0, secondOffsetMs = 0 } = {}) {
    const backend = setUpFakeServer();
    const { clock, connectDevice } = backend;
    const first = await connectDevice({ ...records, clock: offsetClock(clock, firstOffsetMs) });
    const second = await connectDevice({ clock: offsetClock(clock, secondOffsetMs) });
    await first.runSync();
    await second.runSync();
    const advanceMinutes = (minutes: number) =>
        clock.setTime(clock.getTime() + minutes * millisecondsInMinute);
    return { ...backend, first, second, advanceMinutes };
}

async function syncInOrder(...devices: SyncDevice[]) {
    for (const device of devices) await device.runSync();
}

function readFavorites(...devices: SyncDevice[]) {
    return Promise.all(devices.map(async (device) => (await device.readNote(note.id))?.favorite));
}

describe('transfer', () => {
    it.each([0, 1, 3, 4, 7])('copies %i notes in pages of 4 records', async (noteCount) => {
        const { connectDevice } = setUpFakeServer({ pageSize: 4 });
        const first = await connectDevice({ books: [book], notes: buildNotes(noteCount) });
        const second = await connectDevice();

        await syncInOrder(first, second);

        expect((await second.readRecords()).notes).toHaveLength(noteCount);
        expect(await second.readRecords()).toEqual(await first.readRecords());
    });

    it('sends one record for one favorite', async () => {
        const device = await setUpFakeServer().connectDevice({
            books: [book],
            notes: buildNotes(20),
        });
        await device.runSync();
        const bodies: unknown[] = [];
        device.setOutcome(async (route, request) => {
            if (route === PUSH) bodies.push(await request.clone().json());
            return 'normal' as const;
        });

        await device.library.notes.setFavorite(note.id, true);
        await device.runSync();

        expect(bodies).toMatchObject([{ books: [], notes: [{ id: note.id, favorite: true }] }]);
    });

    it('splits a push by bytes', async () => {
        const notes = buildNotes(5, () => ({ highlight: '書'.repeat(300_000) }));
        const { connectDevice, account } = setUpFakeServer();
        const device = await connectDevice({ notes });

        await device.runSync();

        expect(device.routes.filter((route) => route === PUSH)).toHaveLength(3);
        expect(account.library.listNotes()).toHaveLength(5);
    });

    it('reports the progress of a large upload and download', async () => {
        const { connectDevice } = setUpFakeServer();
        const first = await connectDevice({ books: [book], notes: buildNotes(1_200) });
        const second = await connectDevice();

        await syncInOrder(first, second);

        expect([...first.progressReports, ...second.progressReports]).toEqual([
            { phase: 'upload', noteCount: 1_000, totalNoteCount: 1_200 },
            { phase: 'download', noteCount: 999 },
        ]);
    });

    it('syncs the removal of a book', async () => {
        const { first, second } = await setUpSyncedDevices();

        await first.library.books.setRemoved(book.id, true);
        await syncInOrder(first, second);

        expect((await second.readRecords()).books).toMatchObject([{ deleted: true }]);
    });

    it('leaves review items on their device', async () => {
        const { first, second } = await setUpSyncedDevices();
        await first.library.database.execute(
            "INSERT INTO review_items VALUES (?, 'active', 0, 0, 1, 0)",
            [note.id],
        );

        await syncInOrder(first, second);

        expect(await second.library.database.selectAll('SELECT * FROM review_items')).toEqual([]);
    });

    it("keeps the first device's favorite after a fresh import on the second", async () => {
        const { first, connectDevice, clock } = await setUpSyncedDevices();
        await first.library.notes.setFavorite(note.id, true);
        await first.runSync();
        const fresh = await connectDevice();
        const notes = [{ ...note, importedAt: clock.getTime() + 1 }];
        await mergeIntoLibrary(fresh.library, { books: [book], notes }, 'cable');

        await syncInOrder(fresh, first);

        expect(await readFavorites(first, fresh)).toEqual([true, true]);
    });
});

describe('interruptions', () => {
    it.each([PULL, PUSH])('keeps a favorite that changes during %s', async (changedRoute) => {
        const { first, second, advanceMinutes } = await setUpSyncedDevices();
        await second.library.notes.setRemoved(note.id, true);
        await second.runSync();
        await first.library.notes.setFavorite(note.id, true);
        advanceMinutes(1);
        first.setOutcome(async (route) => {
            if (route === changedRoute) await first.library.notes.setFavorite(note.id, false);
            return 'normal' as const;
        });

        await syncInOrder(first, first, second);

        const expected = {
            favorite: false,
            favoriteChangedAt: first.clock.getTime(),
            deleted: true,
        };
        expect(await second.readNote(note.id)).toMatchObject(expected);
    });

    it('continues after the last stored page', async () => {
        const { connectDevice } = setUpFakeServer({ pageSize: 4 });
        await (await connectDevice({ books: [book], notes: buildNotes(11) })).runSync();
        const device = await connectDevice();
        device.setOutcome(() => (device.routes.length > 2 ? 'offline' : 'normal'));
        await expect(device.runSync()).rejects.toMatchObject({ kind: 'offline' });
        device.setOutcome('normal');
        device.routes.length = 0;

        await device.runSync();

        expect(device.routes.filter((route) => route === PULL)).toHaveLength(1);
        expect((await device.readRecords()).notes).toHaveLength(11);
    });

    it('resends a push whose response was lost, without a new version', async () => {
        const { first, account } = await setUpSyncedDevices();
        await first.library.notes.setFavorite(note.id, true);
        first.setOutcome((route) => (route === PUSH ? 'responseLost' : 'normal'));
        await expect(first.runSync()).rejects.toMatchObject({ kind: 'offline' });
        const version = account.library.getVersion();
        first.setOutcome('normal');

        await first.runSync();

        expect(account.library.getVersion()).toBe(version);
        expect(await countPendingNotes(first.library.database)).toBe(0);
    });

    it.each([
        ['401', 'unauthenticated'],
        ['402', 'subscriptionRequired'],
        ['403', 'subscriptionRequired'],
        ['500', 'offline'],
    ] as const)('keeps a pending change through status %s', async (status, kind) => {
        const { first, second } = await setUpSyncedDevices();
        await first.library.notes.setFavorite(note.id, true);
        first.setOutcome((route) => (route === PUSH ? status : 'normal'));
        await expect(first.runSync()).rejects.toMatchObject({ kind });
        first.setOutcome('normal');

        await syncInOrder(first, second);

        expect(await readFavorites(second)).toEqual([true]);
    });
});

describe('clocks', () => {
    it.each([millisecondsInDay, -millisecondsInDay])(
        'lets a device whose clock is off by %i ms undo a change that it has seen',
        async (secondOffsetMs) => {
            const { first, second, advanceMinutes } = await setUpSyncedDevices({ secondOffsetMs });
            await first.library.notes.setFavorite(note.id, true);
            await syncInOrder(first, second);
            advanceMinutes(1);

            await second.library.notes.setFavorite(note.id, false);
            await syncInOrder(second, first);

            expect(await readFavorites(first, second)).toEqual([false, false]);
        },
    );

    it('lets a device a day ahead undo a change from a device a few minutes ahead', async () => {
        const { first, second } = await setUpSyncedDevices({
            firstOffsetMs: 4 * millisecondsInMinute,
            secondOffsetMs: millisecondsInDay,
        });
        await first.library.notes.setFavorite(note.id, true);
        await syncInOrder(first, second);

        await second.library.notes.setFavorite(note.id, false);
        await syncInOrder(second, first);

        expect(await readFavorites(first, second)).toEqual([false, false]);
    });

    it('lets a later change beat one stamped a day ahead', async () => {
        const { first, second, advanceMinutes } = await setUpSyncedDevices({
            firstOffsetMs: millisecondsInDay,
        });
        await first.library.notes.setFavorite(note.id, true);
        advanceMinutes(1);
        await second.library.notes.setFavorite(note.id, true);
        await second.library.notes.setFavorite(note.id, false);
        advanceMinutes(1);

        await syncInOrder(second, first, second);

        expect(await readFavorites(first, second)).toEqual([false, false]);
    });

    it('keeps the favorite when timestamps are equal', async () => {
        const { first, second, clock } = await setUpSyncedDevices();
        await first.library.notes.setFavorite(note.id, true);
        await first.library.notes.setFavorite(note.id, false);
        clock.setTime(clock.getTime() + 1);
        await second.library.notes.setFavorite(note.id, true);

        await syncInOrder(first, second, first);

        expect(await readFavorites(first, second)).toEqual([true, true]);
    });
});

describe('covers', () => {
    const coverHash = createTestId('cover');
    const jpegBytes = Uint8Array.of(0xff, 0xd8, 1);

    async function setUpDeviceWithCover() {
        const { connectDevice } = setUpFakeServer();
        const first = await connectDevice({ books: [buildBook({ coverHash })], notes: [note] });
        await first.coverStore.saveCover(coverHash, jpegBytes);
        return { first, second: await connectDevice() };
    }

    it('syncs notes while the cover upload fails', async () => {
        const { first, second } = await setUpDeviceWithCover();
        first.setOutcome((route) => (route.startsWith('PUT /covers') ? '500' : 'normal'));

        expect(await first.runSync()).toMatchObject({ state: 'synced', hasPendingCovers: true });
        await second.runSync();

        expect((await second.readRecords()).notes).toHaveLength(1);
        expect(second.routes).not.toContain(`GET /covers/${coverHash}`);
    });

    it('transfers a cover once in each direction', async () => {
        const { first, second } = await setUpDeviceWithCover();

        await syncInOrder(first, second, first, second);

        expect(await second.coverStore.readCover(coverHash)).toEqual(jpegBytes);
        expect(
            [...first.routes, ...second.routes].filter((route) => route.endsWith(coverHash)),
        ).toEqual([`PUT /covers/${coverHash}`, `GET /covers/${coverHash}`]);
    });
});
