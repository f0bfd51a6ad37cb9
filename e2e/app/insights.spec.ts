import { expect, test } from '@playwright/test';

import { buildCurationRecords } from '@dev/testing/curationRecords';

import { openPreview, openTab, pressControl } from '../support/preview';

const NOW = new Date(2027, 5, 15, 12);

test.beforeEach(async ({ page }) => {
    await page.clock.setSystemTime(NOW);
    await openPreview(page, { records: buildCurationRecords(NOW.getTime()) });
});

test('Insights steps through the years and opens a book', async ({ page }) => {
    await openTab(page, 'Library');
    await pressControl(page, 'Insights');
    await expect(page.getByRole('img', { name: 'June: 2 highlights' })).toBeVisible();

    await pressControl(page, 'Previous year');
    await pressControl(page, 'Crossings: 1 highlight');

    await expect(page.getByRole('heading', { name: 'Crossings' })).toBeVisible();
});

test('a related note opens on top of the note', async ({ page }) => {
    await openTab(page, 'Favorites');
    await pressControl(page, /A graft takes/);

    await pressControl(page, /^Every stranger/);
    await expect(page.getByText('1 of 1')).toBeVisible();
    await pressControl(page, 'Back');

    await expect(page.getByText('1 of 2')).toBeVisible();
});

test('On this day opens a note from an earlier year', async ({ page }) => {
    await pressControl(page, /1 year ago · Pear Country$/);

    await expect(page.getByText(/^[12] of 2$/)).toBeVisible();
});
