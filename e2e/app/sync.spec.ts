import type { Browser, Page } from '@playwright/test';

import type { Backend } from '@dev/backend/startBackend';
import { buildClaims } from '@dev/backend/testAccounts';
import { createKoboFixture } from '@dev/kobo/koboFixture';
import { writeKoboVolume } from '@dev/kobo/writeKoboVolume';
import { pairEReader } from '@dev/testing/eReaderUploads';
import { buildBook, buildNote } from '@dev/testing/libraryFactories';
import { connectToBackend } from '@dev/testing/syncDevice';

import {
    expect,
    openConnectedPreview,
    openSignedInPreview,
    openWireless,
    readLibrary,
    requestPairingCode,
    signInWith,
    test,
} from '../support/cloud';
import { importDirectory } from '../support/import';
import { buyPlus } from '../support/plus';
import { chooseInMenu, openTab, pressControl, reopenPreview } from '../support/preview';

const note = buildNote();
const records = { books: [buildBook()], notes: [note] };
const stores = { reminders: { wasOffered: true } };
const COVER_WIDTH = 60;

test.describe.configure({ timeout: 240_000 });

async function turnOnSync(page: Page) {
    await pressControl(page, 'Cloud sync', 'switch');
    await expect(page.getByText(/^Up to date/)).toBeVisible();
}

async function favoritePick(page: Page) {
    await openTab(page, 'Home');
    await pressControl(page, 'Add to favorites');
}

async function readCloudNotes(backend: Backend, accountId: string) {
    const { cloud } = await connectToBackend(backend, accountId);
    return (await cloud.createApi(accountId).pullChanges(null)).notes;
}

async function restoreOnNewDevice(browser: Browser, backend: Backend, accountId: string) {
    const page = await browser.newPage();
    await openConnectedPreview(page, backend, { isFirstLaunch: true });
    await pressControl(page, 'I already have a library');
    await signInWith(page, /^Sign in and sync/, accountId);
    return page;
}

test('a cover and a favorite reach a second device', async ({
    page,
    browser,
    backend,
}, testInfo) => {
    const { accountId } = await backend.createSubscriber();
    await openSignedInPreview(page, backend, accountId, { stores });
    await turnOnSync(page);
    const secondPage = await restoreOnNewDevice(browser, backend, accountId);
    const clip = { x: 0, y: 0, width: COVER_WIDTH, height: 90 };
    const fixture = createKoboFixture();
    const coverJpeg = await page.screenshot({ type: 'jpeg', clip });
    fixture.addBook({ coverJpeg }).addBookmark(note.highlight);
    await writeKoboVolume(testInfo.outputPath('volume'), fixture);

    await pressControl(page, 'Import');
    await importDirectory(page, testInfo.outputPath('volume'));
    await pressControl(page, 'See today’s pick');
    await favoritePick(page);

    await expect(secondPage.getByRole('button', { name: 'Remove from favorites' })).toBeVisible();
    await expect(secondPage.locator('img').first()).toHaveJSProperty('naturalWidth', COVER_WIDTH);
    await secondPage.close();
});

test('sync stops at a lapse and resumes at a renewal', async ({ page, backend }) => {
    const { accountId } = await backend.createSubscriber();
    await openSignedInPreview(page, backend, accountId, { records });
    await turnOnSync(page);
    const otherDevice = await connectToBackend(backend, accountId);

    await chooseInMenu(page, 'Subscription', 'lapsed');
    await favoritePick(page);
    await openTab(page, 'Settings');

    const pausedRow = page.getByRole('button', { name: /Sync is paused. Renew Linekept Plus/ });
    await expect(pausedRow).toBeVisible();
    await expect(readCloudNotes(backend, accountId)).rejects.toThrow('subscriptionRequired');
    await otherDevice.runSync();
    expect(await otherDevice.readNote(note.id)).toMatchObject({ favorite: false });

    await pausedRow.click();
    await buyPlus(page);

    await expect.poll(() => readCloudNotes(backend, accountId)).toMatchObject([{ favorite: true }]);
});

test('a change made offline syncs when the network returns', async ({ page, backend }) => {
    const { accountId } = await backend.createSubscriber();
    await openSignedInPreview(page, backend, accountId, { records });
    await turnOnSync(page);

    await page.context().setOffline(true);
    await favoritePick(page);
    await openTab(page, 'Settings');
    await expect(page.getByText(/^You’re offline/)).toBeVisible();
    await page.context().setOffline(false);

    await expect.poll(() => readCloudNotes(backend, accountId)).toMatchObject([{ favorite: true }]);
});

test('a purchase before sign-in reaches the login, which survives a relaunch', async ({
    page,
    backend,
}) => {
    const accountId = `free-${Date.now()}`;
    await backend.setTestAccount(accountId, buildClaims(accountId));
    await openConnectedPreview(page, backend, { records });
    await openTab(page, 'Settings');
    await pressControl(page, 'Cloud sync', 'switch');
    await pressControl(page, 'Start free trial');
    await signInWith(page, 'Continue', accountId);
    await expect(page.getByText(/^Up to date/)).toBeVisible();

    await reopenPreview(page);
    await favoritePick(page);

    await expect.poll(() => readCloudNotes(backend, accountId)).toMatchObject([{ favorite: true }]);
});

test('another account gets nothing until the user chooses', async ({ page, backend }) => {
    const first = await backend.createSubscriber();
    const second = await backend.createSubscriber();
    await openSignedInPreview(page, backend, first.accountId, { records });
    await turnOnSync(page);
    await pressControl(page, /^Account/);
    await pressControl(page, 'Sign out');
    await signInWith(page, /^Account/, second.accountId);
    await expect(page.getByText(/^Active until/)).toBeVisible();

    await pressControl(page, 'Cloud sync', 'switch');
    await expect(page.getByText('This library is from another account')).toBeVisible();
    expect(await readCloudNotes(backend, second.accountId)).toEqual([]);
    await pressControl(page, /^Keep both/);

    await expect.poll(() => readCloudNotes(backend, second.accountId)).toEqual([note]);
});

test('Delete library removes the cloud records on request', async ({ page, backend }) => {
    const { accountId } = await backend.createSubscriber();
    await openSignedInPreview(page, backend, accountId, { records });
    await turnOnSync(page);

    await pressControl(page, 'Delete library');
    await pressControl(page, 'Also delete from the cloud', 'switch');
    await pressControl(page, 'Delete here and in the cloud');

    await expect(page.getByText('Your library was deleted')).toBeVisible();
    expect(await readCloudNotes(backend, accountId)).toEqual([]);
    expect(await readLibrary(page)).toEqual({ books: [], notes: [] });
});

test('the Wireless screen follows an eReader from pairing to Unpair', async ({ page, backend }) => {
    const { accountId } = await backend.createSubscriber();
    const fixture = createKoboFixture();
    fixture.addBook().addBookmark(note.highlight);
    await openSignedInPreview(page, backend, accountId, { stores });
    await openWireless(page);

    const eReader = await pairEReader(backend.apiUrl, await requestPairingCode(page));
    await expect(page.getByText('Waiting for the first sync')).toBeVisible();
    await eReader.uploadBooks(fixture.books);
    await pressControl(page, 'Refresh');
    await expect(page.getByRole('heading', { name: '1 note added' })).toBeVisible();
    await pressControl(page, 'Close');
    await pressControl(page, /^Kobo Libra Colour/);
    await pressControl(page, 'Unpair');

    await expect(page.getByText('Not paired yet')).toBeVisible();
    await expect(eReader.uploadBooks(fixture.books)).rejects.toThrow('401');
});
