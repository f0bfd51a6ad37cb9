import { expect, test } from '@playwright/test';

import { buildSampleRecords } from '@/services/sample/sampleLibrary';
import { buildCurationRecords } from '@dev/testing/curationRecords';
import { buildBook, buildNote } from '@dev/testing/libraryFactories';

import { importFerryBook, openMoreMenu, removeFromMenu } from '../support/curation';
import { openPreview, openTab, pressControl } from '../support/preview';
import { captureScreen } from '../support/screenshots';

const records = buildCurationRecords(Date.now());

test('removing and restoring', async ({ page }) => {
    await openPreview(page, { records });
    await openTab(page, 'Settings');
    await pressControl(page, 'Removed');
    await captureScreen(page, 'removed-empty');
    await pressControl(page, 'Back');
    await openTab(page, 'Favorites');
    await pressControl(page, /A graft takes/);
    await captureScreen(page, 'note-related');
    await openMoreMenu(page);
    await captureScreen(page, 'note-menu');
    await pressControl(page, /^Remove note/);
    await openTab(page, 'Library');
    await pressControl(page, /^Crossings/);
    await removeFromMenu(page, 'book');
    await openTab(page, 'Settings');
    await pressControl(page, 'Removed');
    await captureScreen(page, 'removed');
});

test('picks', async ({ page }) => {
    await openPreview(page, { records });
    await pressControl(page, 'Show another');
    await captureScreen(page, 'home-another');
    await captureScreen(page, 'home-on-this-day', page.getByText('On this day'));
    await openTab(page, 'Library');
    for (const { title } of records.books) {
        await pressControl(page, new RegExp(`^${title}`));
        await openMoreMenu(page);
        await pressControl(page, 'Leave out of picks', 'switch');
        if (title === 'Crossings') await captureScreen(page, 'book-menu');
        await pressControl(page, 'Close');
        await pressControl(page, 'Back');
    }
    await openTab(page, 'Home');
    await captureScreen(page, 'home-all-left-out');
    await pressControl(page, 'Change what gets picked');
    await captureScreen(page, 'pick-settings');
});

test('filters and recent searches', async ({ page }) => {
    await openPreview(page, { records });
    await pressControl(page, 'Search');
    for (const text of ['windfall', 'winter']) {
        await page.getByRole('searchbox').fill(text);
        await page.getByRole('searchbox').press('Enter');
    }
    await pressControl(page, 'Green', 'checkbox');
    await expect(page.getByRole('heading', { name: '1 note' })).toBeVisible();
    await captureScreen(page, 'search-filtered');
    await pressControl(page, 'Clear search');
    await captureScreen(page, 'search-recent');
    await pressControl(page, 'Back');
    await openTab(page, 'Library');
    await pressControl(page, /^Pear Country/);
    await pressControl(page, 'Has my note', 'checkbox');
    await captureScreen(page, 'book-filtered');
    await pressControl(page, 'Blue', 'checkbox');
    await captureScreen(page, 'book-filtered-empty');
});

test('duplicates', async ({ page }, testInfo) => {
    await openPreview(page);
    await pressControl(page, 'Import my highlights');
    await importFerryBook(page, testInfo, 'first');
    await pressControl(page, 'Open My Library');
    await pressControl(page, /^The Early Ferry/);
    await removeFromMenu(page, 'book');
    await pressControl(page, 'Import my highlights');
    await importFerryBook(page, testInfo, 'resized');
    await expect(page.getByText('You removed this book')).toBeVisible();
    await captureScreen(page, 'import-result-removed-book');
    await pressControl(page, 'Restore The Early Ferry');
    await captureScreen(page, 'import-result-duplicates');
    await pressControl(page, /^2 duplicates found/);
    await captureScreen(page, 'duplicates');
    await pressControl(page, 'Keep the latest in 2 pairs');
    await captureScreen(page, 'duplicates-empty');
});

test('insights', async ({ page }) => {
    const undatedRecords = { books: [buildBook()], notes: [buildNote({ createdAt: 0 })] };
    await openPreview(page, { records: undatedRecords });
    await openTab(page, 'Library');
    await pressControl(page, 'Insights');
    await captureScreen(page, 'insights-empty');
    const yearEnd = new Date(new Date().getFullYear(), 0).getTime();
    await page.evaluate((seed) => window.linekept.seedLibrary(seed), buildSampleRecords(yearEnd));
    await captureScreen(page, 'insights');
    await pressControl(page, 'Authors', 'radio');
    await captureScreen(page, 'insights-authors');
});
