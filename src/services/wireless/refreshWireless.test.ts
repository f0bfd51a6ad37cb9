import { createKoboFixture } from '@dev/kobo/koboFixture';
import { buildBook, buildNotes, createTestId } from '@dev/testing/libraryFactories';
import { setUpFakeServer, type SyncDevice } from '@dev/testing/syncDevice';

import { countPendingNotes } from '../sync/pendingRecords';

const REFRESH = 'POST /wireless/refresh';
const FAVORITED_AT = Date.UTC(2026, 5, 1);

/** An eReader that has sent five books of two notes each, in pages of two books. */
async function setUpPairedAccount() {
    const backend = setUpFakeServer({ pageSize: 2 });
    const fixture = createKoboFixture();
    for (let index = 0; index < 5; index += 1) {
        const book = fixture.addBook();
        book.addBookmark(`First passage of book ${index}`);
        book.addBookmark(`Second passage of book ${index}`);
    }
    const firstBook = fixture.books[0]!;
    firstBook.addMarkup();
    backend.server.pairEReader('reader');
    backend.server.uploadBooks('reader', fixture.books);
    return { ...backend, firstBook, device: await backend.connectDevice() };
}

async function setUpAccountWithFavorites() {
    const context = await setUpPairedAccount();
    context.account.wirelessFavorites = {
        books: [buildBook()],
        notes: buildNotes(5, () => ({ favorite: true, favoriteChangedAt: FAVORITED_AT })),
    };
    return context;
}

async function listFavorites(device: SyncDevice) {
    return (await device.readRecords()).notes.filter((note) => note.favorite);
}

describe('batches', () => {
    it('imports every page as one run', async () => {
        const { device } = await setUpPairedAccount();

        const { run } = await device.refreshWireless();

        expect(run).toMatchObject({
            source: 'wireless',
            eReaderModel: 'Kobo Libra Colour',
            bookCount: 5,
            added: 10,
            skippedByType: { handwritten: 1 },
        });
        expect(await device.library.importRuns.listRuns()).toEqual([run]);
    });

    it('records no run when nothing is new', async () => {
        const { device } = await setUpPairedAccount();
        await device.refreshWireless();

        expect(await device.refreshWireless()).toMatchObject({ run: null });
        expect(await device.library.importRuns.listRuns()).toHaveLength(1);
    });

    it("updates a book's title, author and cover", async () => {
        const { device, server, account, firstBook, clock } = await setUpPairedAccount();
        await device.refreshWireless();
        const coverHash = createTestId('cover');
        account.library.covers.set(coverHash, Uint8Array.of(0xff, 0xd8).buffer);
        const bookRow = { ...firstBook.bookRow, Title: 'Renamed', Attribution: 'Ines Calder' };
        clock.setTime(clock.getTime() + 1_000);
        server.uploadBooks('reader', [{ ...firstBook, bookRow, coverHash }]);

        await device.refreshWireless();

        expect((await device.readRecords()).books).toContainEqual(
            expect.objectContaining({ title: 'Renamed', author: 'Ines Calder', coverHash }),
        );
        expect(await device.coverStore.listHashes()).toEqual([coverHash]);
    });

    it('fetches a cover that arrived after its batch', async () => {
        const { device, server, account, firstBook } = await setUpPairedAccount();
        const coverHash = createTestId('cover');
        server.uploadBooks('reader', [{ ...firstBook, coverHash }]);
        await device.refreshWireless();
        account.library.covers.set(coverHash, Uint8Array.of(0xff, 0xd8).buffer);

        await device.refreshWireless();

        expect(await device.coverStore.listHashes()).toEqual([coverHash]);
    });

    it.each([1, 2, 3])('loses no batch when response %i is lost', async (requestNumber) => {
        const { device } = await setUpPairedAccount();
        device.setOutcome(() =>
            device.routes.length === requestNumber ? 'responseLost' : 'normal',
        );
        await expect(device.refreshWireless()).rejects.toMatchObject({ kind: 'offline' });

        const { run } = await device.refreshWireless();

        expect(run?.bookCount).toBe(5 - 2 * (requestNumber - 1));
        expect((await device.readRecords()).notes).toHaveLength(10);
    });

    it('loses no batch or favorite when the import does not commit', async () => {
        const { device } = await setUpAccountWithFavorites();
        await device.library.database.executeScript(
            `CREATE TRIGGER fail_commit BEFORE INSERT ON wireless_state
            BEGIN SELECT RAISE(ABORT, 'killed'); END`,
        );
        await expect(device.refreshWireless()).rejects.toThrow('killed');
        await device.library.database.executeScript('DROP TRIGGER fail_commit');

        const result = await device.refreshWireless();

        expect(result).toMatchObject({ run: { added: 10 }, movedFavoriteCount: 5 });
    });

    it('gives a second phone every note', async () => {
        const { device, connectDevice } = await setUpPairedAccount();
        await device.refreshWireless();
        const secondPhone = await connectDevice();

        await secondPhone.refreshWireless();

        expect(await secondPhone.readRecords()).toEqual(await device.readRecords());
    });

    it('brings every note back after Delete library', async () => {
        const { device } = await setUpPairedAccount();
        await device.refreshWireless();
        await device.engine.deleteLibrary(null);

        expect((await device.refreshWireless()).run?.added).toBe(10);
    });
});

describe('wireless favorites', () => {
    it('moves five favorites on the first refresh, and none on the second', async () => {
        const { device } = await setUpAccountWithFavorites();

        const first = await device.refreshWireless();
        const second = await device.refreshWireless();

        expect([first.movedFavoriteCount, second.movedFavoriteCount]).toEqual([5, 0]);
        expect(await listFavorites(device)).toHaveLength(5);
    });

    it('keeps their original time and queues them for sync', async () => {
        const { device } = await setUpAccountWithFavorites();

        await device.refreshWireless();

        expect((await listFavorites(device))[0]?.favoriteChangedAt).toBe(FAVORITED_AT);
        expect(await countPendingNotes(device.library.database)).toBe(15);
    });

    it('moves them once per account', async () => {
        const { device, connectDevice } = await setUpAccountWithFavorites();
        await device.refreshWireless();

        const result = await (await connectDevice()).refreshWireless();

        expect(result.movedFavoriteCount).toBe(0);
    });

    it("keeps the user's later change when they are delivered again", async () => {
        const { device, account } = await setUpAccountWithFavorites();
        device.setOutcome(async (route, request) =>
            route === REFRESH && (await request.clone().json()).favoritesMigrated
                ? 'offline'
                : 'normal',
        );
        await device.refreshWireless();
        await device.library.notes.setFavorite((await listFavorites(device))[0]!.id, false);
        device.setOutcome('normal');

        await device.refreshWireless();

        expect(await listFavorites(device)).toHaveLength(4);
        expect(account.wirelessFavorites).toBeNull();
    });
});
