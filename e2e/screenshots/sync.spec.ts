import type { Page } from '@playwright/test';

import { buildSampleRecords } from '@/services/sample/sampleLibrary';
import { buildBook, buildNotes } from '@dev/testing/libraryFactories';

import { expect, openSignedInPreview, openWireless, test } from '../support/cloud';
import { buildEntitlementStores } from '../support/plus';
import { chooseInMenu, openPreview, openTab, pressControl } from '../support/preview';
import { captureScreen } from '../support/screenshots';

const FAKE_SERVER_SECTION = /^Fake server/;
const fakeBackendStores = {
    'development.backend': { kind: 'fake' },
    reminders: { wasOffered: true },
};
const subscriberStores = { ...fakeBackendStores, ...buildEntitlementStores('subscriber') };

async function captureWhenShown(page: Page, text: string | RegExp, name: string) {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await captureScreen(page, name);
}

async function openSyncedSettings(page: Page) {
    await openPreview(page, { stores: subscriberStores, records: buildSampleRecords(Date.now()) });
    await openTab(page, 'Settings');
    await pressControl(page, 'Cloud sync', 'switch');
    await expect(page.getByText(/^Up to date/)).toBeVisible();
    await captureScreen(page, 'settings-synced');
}

test('an existing library', async ({ page }) => {
    await openPreview(page, { stores: fakeBackendStores, isFirstLaunch: true });
    await pressControl(page, 'I already have a library');
    await captureWhenShown(page, 'Welcome back', 'onboarding-existing-library');
});

test('account and deletion', async ({ page }) => {
    await openSyncedSettings(page);
    await pressControl(page, /^Account/);
    await captureWhenShown(page, 'Sign out', 'account');
    await pressControl(page, 'Close');
    await chooseInMenu(page, 'API outcome', 'offline');
    await pressControl(page, 'Delete library');
    await captureWhenShown(page, 'Delete your library?', 'delete-library');
    await pressControl(page, 'Also delete from the cloud', 'switch');
    await pressControl(page, 'Delete here and in the cloud');
    await captureWhenShown(page, /Nothing was deleted/, 'delete-library-offline');
    await pressControl(page, 'Cancel');
    await captureScreen(page, 'settings-offline', page.getByText(/Changes will sync later/));
});

test('conflicts and interruptions', async ({ page }) => {
    await openSyncedSettings(page);
    await chooseInMenu(page, FAKE_SERVER_SECTION, 'Delete the cloud library');
    await captureWhenShown(page, 'Your cloud library was deleted', 'sync-cloud-deleted');
    await pressControl(page, /^Upload this library/);
    await expect(page.getByText(/^Up to date/)).toBeVisible();
    await chooseInMenu(page, FAKE_SERVER_SECTION, 'Use another login next');
    await chooseInMenu(page, FAKE_SERVER_SECTION, 'Expire the sign-in');
    await openTab(page, 'Home');
    await captureWhenShown(page, 'Sign in again to keep syncing.', 'home-sign-in-again');
    await pressControl(page, 'Sign in');
    await captureWhenShown(page, 'This library is from another account', 'sync-other-account');
    await pressControl(page, /^Replace this device/);
    await captureWhenShown(page, 'Delete your library?', 'sync-confirm-replace');
    await pressControl(page, 'Back');
    await pressControl(page, /^Keep both/);
    await openTab(page, 'Settings');
    await chooseInMenu(page, 'Subscription', 'lapsed');
    await captureWhenShown(page, /^Sync is paused/, 'settings-sync-paused');
});

test('first sync', async ({ page, backend }) => {
    const { accountId } = await backend.createSubscriber();
    const records = { books: [buildBook()], notes: buildNotes(2_400) };
    await openSignedInPreview(page, backend, accountId, { records });
    let pushCount = 0;
    // The books and the first batch of notes reach the server; later pushes stay pending.
    await page.route('**/sync/push', (route) => (++pushCount <= 2 ? route.continue() : undefined));
    await pressControl(page, 'Cloud sync', 'switch');
    await captureWhenShown(page, /^Uploading/, 'settings-uploading');
    await openTab(page, 'Home');
    await captureScreen(page, 'home-uploading');
});

test('a build without a server', async ({ page }) => {
    await openPreview(page, { stores: { 'development.backend': { kind: 'none' } } });
    await openTab(page, 'Settings');
    await captureScreen(page, 'settings-no-server');
    await openWireless(page);
    await captureWhenShown(page, /need the Linekept server/, 'wireless-no-server');
});

test('wireless', async ({ page }) => {
    await page.clock.install();
    await openPreview(page, { stores: fakeBackendStores });
    await openWireless(page);
    await captureWhenShown(page, 'See Linekept Plus', 'wireless-locked');
    await chooseInMenu(page, 'Subscription', 'subscriber');
    await captureWhenShown(page, 'Not signed in', 'wireless-signed-out');
    await pressControl(page, 'Sign in');
    await captureWhenShown(page, 'Not paired yet', 'wireless-unpaired');
    await pressControl(page, 'Get a pairing code');
    await captureWhenShown(page, 'Your pairing code', 'wireless-code');
    await page.clock.fastForward('11:00');
    await captureWhenShown(page, /^This code has expired/, 'wireless-code-expired');
    await chooseInMenu(page, FAKE_SERVER_SECTION, 'Pair an eReader');
    await captureWhenShown(page, 'Waiting for the first sync', 'wireless-waiting');
    await chooseInMenu(page, FAKE_SERVER_SECTION, 'Sync the eReader');
    await pressControl(page, 'Refresh');
    await captureWhenShown(page, /notes added$/, 'wireless-result');
});

test('wireless failures', async ({ page }) => {
    await openPreview(page, { stores: subscriberStores });
    await openWireless(page);
    await pressControl(page, 'Sign in');
    await chooseInMenu(page, FAKE_SERVER_SECTION, 'Pair an eReader');
    await chooseInMenu(page, FAKE_SERVER_SECTION, 'Sync the eReader');
    await captureWhenShown(page, /^Last sync/, 'wireless-paired');
    await pressControl(page, /^Kobo Libra Colour/);
    await captureWhenShown(page, /^Once unpaired/, 'wireless-unpair');
    await pressControl(page, 'Close');
    await chooseInMenu(page, 'API outcome', 'offline');
    await captureWhenShown(page, /^You’re offline/, 'wireless-offline');
    await chooseInMenu(page, 'API outcome', 'normal');
    await chooseInMenu(page, 'Subscription', 'lapsed');
    await captureWhenShown(page, 'Subscribe again', 'wireless-lapsed');
    await chooseInMenu(page, 'Subscription', 'subscriber');
    await expect(page.getByRole('alert').getByText(/^You’re offline/)).toBeHidden();
    await chooseInMenu(page, 'API outcome', 'timeout');
    await pressControl(page, 'Refresh');
    await captureWhenShown(page, 'Refreshing…', 'wireless-refreshing');
});

test('wireless while the eReaders load', async ({ page }) => {
    await openPreview(page, { stores: subscriberStores });
    await openTab(page, 'Settings');
    await pressControl(page, /^Account/);
    await expect(page.getByText(/^Active until/)).toBeVisible();
    await chooseInMenu(page, 'API outcome', 'timeout');
    await openWireless(page);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page, 'wireless-loading');
});
