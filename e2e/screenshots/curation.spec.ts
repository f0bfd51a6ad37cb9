import { expect, test } from '@playwright/test';

import { buildSampleRecords } from '@/services/sample/sampleLibrary';
import { buildCurationRecords } from '@dev/testing/curationRecords';
import { buildBook, buildNote } from '@dev/testing/libraryFactories';

import { importFerryBook, openMoreMenu, removeFromMenu } from '../support/curation';
import { openPreview, openTab, press } from '../support/preview';
import { captureScreen } from '../support/screenshots';

const records = buildCurationRecords(Date.now());

test('removing and restoring', async ({ page }) => {
    await openPreview(page, { records });
    await openTab(page, 'Settings');
    await press(page, 'Removed');
    await captureScreen(page, 'removed-empty');
    await press(page, 'Back');
    await openTab(page, 'Favorites');
    await press(page, /A graft takes/);
    await captureScreen(page, 'note-related');
    await openMoreMenu(page);
    await captureScreen(page, 'note-menu');
    await press(page, /^Remove note/);
    await openTab(page, 'Library');
    await press(page, /^Crossings/);
    await removeFromMenu(page, 'book');
    await openTab(page, 'Settings');
    await press(page, 'Removed');
    await captureScreen(page, 'removed');
});

test('picks', async ({ page }) => {
    await openPreview(page, { records });
    await press(page, 'Show another');
    await captureScreen(page, 'home-another');
    await captureScreen(page, 'home-on-this-day', page.getByText('On this day'));
    await openTab(page, 'Library');
    for (const { title } of records.books) {
        await press(page, new RegExp(`^${title}`));
        await openMoreMenu(page);
        await press(page, 'Leave out of picks', 'switch');
        if (title === 'Crossings') await captureScreen(page, 'book-menu');
        await press(page, 'Close');
        await press(page, 'Back');
    }
    await openTab(page, 'Home');
    await captureScreen(page, 'home-all-left-out');
    await press(page, 'Change what gets picked');
    await captureScreen(page, 'pick-settings');
});

test('filters and recent searches', async ({ page }) => {
    await openPreview(page, { records });
    await press(page, 'Search');
    for (const text of ['windfall', 'winter']) {
        await page.getByRole('searchbox').fill(text);
        await page.getByRole('searchbox').press('Enter');
    }
    await press(page, 'Green', 'checkbox');
    await expect(page.getByRole('heading', { name: '1 note' })).toBeVisible();
    await captureScreen(page, 'search-filtered');
    await press(page, 'Clear search');
    await captureScreen(page, 'search-recent');
    await press(page, 'Back');
    await openTab(page, 'Library');
    await press(page, /^Pear Country/);
    await press(page, 'Has my note', 'checkbox');
    await captureScreen(page, 'book-filtered');
    await press(page, 'Blue', 'checkbox');
    await captureScreen(page, 'book-filtered-empty');
});

test('duplicates', async ({ page }, testInfo) => {
    await openPreview(page);
    await press(page, 'Import my highlights');
    await importFerryBook(page, testInfo, 'first');
    await press(page, 'Open My Library');
    await press(page, /^The Early Ferry/);
    await removeFromMenu(page, 'book');
    await press(page, 'Import my highlights');
    await importFerryBook(page, testInfo, 'resized');
    await expect(page.getByText('You removed this book')).toBeVisible();
    await captureScreen(page, 'import-result-removed-book');
    await press(page, 'Restore The Early Ferry');
    await captureScreen(page, 'import-result-duplicates');
    await press(page, /^2 duplicates found/);
    await captureScreen(page, 'duplicates');
    await press(page, 'Keep the latest in 2 pairs');
    await captureScreen(page, 'duplicates-empty');
});

test('insights', async ({ page }) => {
    const undatedRecords = { books: [buildBook()], notes: [buildNote({ createdAt: 0 })] };
    await openPreview(page, { records: undatedRecords });
    await openTab(page, 'Library');
    await press(page, 'Insights');
    await captureScreen(page, 'insights-empty');
    const yearEnd = new Date(new Date().getFullYear(), 0).getTime();
    await page.evaluate((seed) => window.linekept.seedLibrary(seed), buildSampleRecords(yearEnd));
    await captureScreen(page, 'insights');
    await press(page, 'Authors', 'radio');
    await captureScreen(page, 'insights-authors');
});
