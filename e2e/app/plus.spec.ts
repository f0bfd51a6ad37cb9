import { expect, test } from '@playwright/test';

import { buildSampleRecords } from '@/services/sample/sampleLibrary';

import { addToReview, buildEntitlementStores, buyPlus } from '../support/plus';
import {
    chooseInMenu,
    openPreview,
    openTab,
    pressControl,
    reopenPreview,
} from '../support/preview';

const records = buildSampleRecords(Date.now());

test('buying from a locked action completes that action', async ({ page }) => {
    await openPreview(page, { records });
    await pressControl(page, 'Add to review');
    await expect(page.getByText('1 month free, then $2.99 a month')).toBeVisible();

    await buyPlus(page);

    await expect(page.getByRole('button', { name: 'In review. Pause' })).toBeVisible();
    await expect(page.getByText('1 note to review')).toBeVisible();
});

test('a locked action survives a visit to compatibility and a failed purchase', async ({
    page,
}) => {
    await openPreview(page, { records, stores: { 'development.billing': { outcome: 'failed' } } });
    await pressControl(page, 'Add to review');
    await pressControl(page, /Check mine$/, 'link');
    await pressControl(page, 'Back');
    await pressControl(page, 'Start free trial');
    await expect(page.getByText(/^The purchase didn’t go through/)).toBeVisible();

    await chooseInMenu(page, 'Purchase outcome', 'success');
    await buyPlus(page);

    await expect(page.getByText('1 note to review')).toBeVisible();
});

test('a purchase is kept when the app reopens offline', async ({ page }) => {
    await openPreview(page);
    await openTab(page, 'Review');
    await pressControl(page, 'See Linekept Plus');
    await buyPlus(page);
    await chooseInMenu(page, 'Purchase outcome', 'offline');

    await reopenPreview(page);

    await openTab(page, 'Settings');
    await expect(page.getByText(/^Free trial until/)).toBeVisible();
});

test('the subscription lapses at its expiry while the app is open', async ({ page }) => {
    await openPreview(page, { records, stores: buildEntitlementStores('subscriber') });
    await openTab(page, 'Review');
    await addToReview(page, 'The Tide Clerk');

    await chooseInMenu(page, 'Subscription', 'expiring');

    await expect(page.getByText(/^Linekept Plus has ended/)).toBeVisible({ timeout: 60_000 });
});

test('after a lapse, search and export work, and subscribing again resumes review', async ({
    page,
}) => {
    await openPreview(page, { records, stores: buildEntitlementStores('trial') });
    await openTab(page, 'Review');
    await addToReview(page, 'The Tide Clerk');
    await chooseInMenu(page, /^Clock/, '+30 days');

    await pressControl(page, 'Search');
    await page.getByRole('searchbox').fill('Imogen');
    await expect(page.getByTestId('note-card').first()).toContainText('The Tide Clerk');
    await pressControl(page, 'Back');

    await openTab(page, 'Settings');
    await expect(page.getByText(/^Ended .* Your notes are still here/)).toBeVisible();
    await pressControl(page, 'Export');
    const download = page.waitForEvent('download');
    await pressControl(page, `Export ${records.notes.length} notes`);
    expect((await download).suggestedFilename()).toMatch(/\.md$/);
    await expect(page.getByRole('dialog')).toBeHidden();

    await openTab(page, 'Review');
    await pressControl(page, 'Subscribe again');
    await buyPlus(page);
    await expect(page.getByText('10 due · 10 active')).toBeVisible();
});
