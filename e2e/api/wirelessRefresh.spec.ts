import { WIRELESS_FAVORITES_PATH } from '@dev/backend/settings';
import type { Backend } from '@dev/backend/startBackend';
import { buildClaims } from '@dev/backend/testAccounts';
import { createLargeFixture } from '@dev/kobo/largeFixture';
import { pairEReaderWithAccount } from '@dev/testing/eReaderUploads';
import { connectToBackend, type SyncDevice } from '@dev/testing/syncDevice';

import { expect, test } from '../support/cloud';

const NOTE_COUNT = 150;
const books = createLargeFixture(NOTE_COUNT).books;

async function setUpPairedPhone(backend: Backend) {
    const { accountId } = await backend.createSubscriber();
    const phone = await connectToBackend(backend, accountId);
    const api = phone.cloud.createApi(accountId);
    return { accountId, phone, api, eReader: await pairEReaderWithAccount(backend.apiUrl, api) };
}

async function expectEveryNote(phone: SyncDevice) {
    await phone.refreshWireless();
    expect((await phone.readRecords()).notes).toHaveLength(NOTE_COUNT);
}

test('the first refresh moves five favorites, and the second adds none', async ({ backend }) => {
    const { accountId, phone } = await setUpPairedPhone(backend);
    await backend.runServerCommand([
        'import-wireless-favorites',
        accountId,
        WIRELESS_FAVORITES_PATH,
    ]);
    phone.setOutcome('responseLost');
    await expect(phone.refreshWireless()).rejects.toMatchObject({ kind: 'offline' });
    phone.setOutcome('normal');

    const first = await phone.refreshWireless();
    const second = await phone.refreshWireless();

    expect([first.movedFavoriteCount, second.movedFavoriteCount]).toEqual([5, 0]);
    const { notes } = await phone.readRecords();
    expect(notes.map(({ favorite }) => favorite)).toEqual([true, true, true, true, true]);
});

test('a second phone gets every note, and sync leaves both equal', async ({ backend }) => {
    const { accountId, phone, eReader } = await setUpPairedPhone(backend);
    await eReader.uploadBooks(books);
    await expectEveryNote(phone);
    const secondPhone = await connectToBackend(backend, accountId);

    await expectEveryNote(secondPhone);
    for (const device of [phone, secondPhone, phone]) await device.runSync();

    expect(await secondPhone.readRecords()).toEqual(await phone.readRecords());
});

test('a new phone gets every note after the eReader was unpaired', async ({ backend }) => {
    const { accountId, phone, api, eReader } = await setUpPairedPhone(backend);
    await eReader.uploadBooks(books);
    const { pairings } = await phone.refreshWireless();
    await api.deletePairing(pairings[0]?.id ?? '');

    await expectEveryNote(await connectToBackend(backend, accountId));
});

test('a renewal after a 90-day lapse brings every note sent meanwhile', async ({ backend }) => {
    const { accountId, phone, eReader } = await setUpPairedPhone(backend);
    await eReader.uploadBooks(books.slice(0, 1));
    await phone.refreshWireless();
    await backend.setTestAccount(accountId, buildClaims(accountId, -90));
    await phone.cloud.refreshClaims(accountId);
    await eReader.uploadBooks(books);
    await expect(phone.refreshWireless()).rejects.toMatchObject({ kind: 'subscriptionRequired' });

    await backend.setTestAccount(accountId, buildClaims(accountId, 30));

    await expectEveryNote(phone);
});

test('a refresh after Delete library brings every note back', async ({ backend }) => {
    const { phone, eReader } = await setUpPairedPhone(backend);
    await eReader.uploadBooks(books);
    await phone.refreshWireless();

    await phone.engine.deleteLibrary(null);

    await expectEveryNote(phone);
});

test("after the cloud library is deleted, the eReader's next sync restores it", async ({
    backend,
}) => {
    const { accountId, phone, eReader } = await setUpPairedPhone(backend);
    const secondPhone = await connectToBackend(backend, accountId);
    await eReader.uploadBooks(books.slice(0, 1));
    await secondPhone.refreshWireless();
    await phone.engine.deleteLibrary(accountId);
    expect(await phone.refreshWireless()).toMatchObject({ run: null });

    await eReader.uploadBooks(books);

    await expectEveryNote(phone);
    await expectEveryNote(secondPhone);
});
