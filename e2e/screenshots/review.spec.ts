import { test } from '@playwright/test';

import { buildSampleRecords } from '@/services/sample/sampleLibrary';
import { hardContentRecords } from '@dev/testing/hardContent';

import { addToReview, buildEntitlementStores, finishRound, swipeRow } from '../support/plus';
import { chooseInMenu, openPreview, openTab, pressControl } from '../support/preview';
import { captureScreen } from '../support/screenshots';

const records = buildSampleRecords(Date.now());
const stores = buildEntitlementStores('subscriber');

test('locked', async ({ page }) => {
    await openPreview(page);
    await openTab(page, 'Review');
    await captureScreen(page, 'review-locked-empty-library');
    await page.evaluate((seed) => window.linekept.seedLibrary(seed), records);
    await captureScreen(page, 'review-locked');
});

test('list', async ({ page }) => {
    await openPreview(page, { records, stores });
    await openTab(page, 'Review');
    await captureScreen(page, 'review-empty');
    await pressControl(page, 'Add notes to review');
    await captureScreen(page, 'review-add');
    await pressControl(page, /^All favorites/);
    await captureScreen(page, 'review-list');
    await swipeRow(page.getByTestId('swipe-row').nth(1));
    await captureScreen(page, 'review-swiped');
    await pressControl(page, 'Pause');
    await page.getByTestId('swipe-row').first().click();
    await captureScreen(page, 'note-in-review');
    await pressControl(page, 'Back');
    await chooseInMenu(page, 'Subscription', 'lapsed');
    await captureScreen(page, 'review-lapsed');
});

test('session', async ({ page }) => {
    await openPreview(page, { records, stores });
    await openTab(page, 'Review');
    await addToReview(page, 'All favorites');
    await addToReview(page, 'The Tide Clerk');
    await openTab(page, 'Home');
    await captureScreen(page, 'home-due', page.getByText(/^\d+ notes to review$/));
    await pressControl(page, 'Start');
    await finishRound(page, 10);
    await captureScreen(page, 'review-round-end');
    await pressControl(page, /^Review \d+ more/);
    await captureScreen(page, 'review-card');
    await chooseInMenu(page, 'Subscription', 'lapsed');
    await captureScreen(page, 'review-card-lapsed');
});

test('hard content', async ({ page }) => {
    await openPreview(page, { records: hardContentRecords, stores });
    await openTab(page, 'Review');
    await addToReview(page, 'A Complete and Unabridged');
    await pressControl(page, 'Review 5 notes');
    await captureScreen(page, 'hard-review-card');
    await finishRound(page, 5);
    await captureScreen(page, 'review-finished');
    await pressControl(page, 'Done');
    await captureScreen(page, 'hard-review-list');
    await chooseInMenu(page, /^Clock/, '+1 day');
    await pressControl(page, 'Start');
    await pressControl(page, 'Next');
    await captureScreen(page, 'review-card-repeat');
});
