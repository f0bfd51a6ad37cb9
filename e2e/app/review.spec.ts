import { expect, test } from '@playwright/test';

import { buildBook, buildNotes } from '@dev/testing/libraryFactories';

import { addToReview, buildEntitlementStores, finishRound, swipeRow } from '../support/plus';
import {
    chooseInMenu,
    openPreview,
    openTab,
    pressControl,
    reopenPreview,
} from '../support/preview';

const records = { books: [buildBook({ title: 'Tides' })], notes: buildNotes(12) };

test.beforeEach(async ({ page }) => {
    await openPreview(page, { records, stores: buildEntitlementStores('subscriber') });
    await openTab(page, 'Review');
    await addToReview(page, 'Tides');
});

test('finishes a review in rounds, and the notes return the next day', async ({ page }) => {
    await pressControl(page, 'Review 10 notes');
    await finishRound(page, 10);
    await pressControl(page, 'Review 2 more');
    await finishRound(page, 2);
    await expect(page.getByRole('heading', { name: 'You’re all caught up' })).toBeVisible();
    await pressControl(page, 'Done');
    await expect(page.getByText('12 active', { exact: true })).toBeVisible();

    await chooseInMenu(page, /^Clock/, '+1 day');

    await expect(page.getByText('12 notes to review')).toBeVisible();
    await pressControl(page, 'Start');
    await expect(page.getByText('Comes back in 2 days')).toBeVisible();
});

test('a swipe pauses a note, which stays paused after reopening', async ({ page }) => {
    await swipeRow(page.getByRole('button', { name: /numbered 0/ }));
    await pressControl(page, 'Pause');
    await expect(page.getByText('11 due · 11 active · 1 paused')).toBeVisible();

    await reopenPreview(page);

    await expect(page.getByText('11 notes to review')).toBeVisible();
});

test('a swipe removes a note, and Undo brings it back', async ({ page }) => {
    await swipeRow(page.getByRole('button', { name: /numbered 0/ }));
    await pressControl(page, 'Remove');
    await expect(page.getByText('11 due · 11 active')).toBeVisible();

    await pressControl(page, 'Undo');

    await expect(page.getByText('12 due · 12 active')).toBeVisible();
});

test('swiping a second row closes the first', async ({ page }) => {
    await swipeRow(page.getByRole('button', { name: /numbered 0/ }));

    await swipeRow(page.getByRole('button', { name: /numbered 1 / }));

    await expect(page.getByRole('button', { name: 'Pause', exact: true })).toHaveCount(1);
});

test('a row opens its note', async ({ page }) => {
    await pressControl(page, /numbered 1 /);

    await expect(page.getByText('2 of 12')).toBeVisible();
});
