import { expect } from '@playwright/test';

import { buildSampleRecords } from '@/services/sample/sampleLibrary';
import { createKoboFixture } from '@dev/kobo/koboFixture';
import { getDatabasePath } from '@dev/kobo/writeKoboVolume';

import { capturePage } from '../support/desktopScreenshots';
import { dropPaths, saveExportFile, test } from '../web/exportPage';

test.use({ viewport: { width: 1180, height: 760 }, contextOptions: { reducedMotion: 'reduce' } });

function createSampleFixture() {
    const fixture = createKoboFixture();
    const { books, notes } = buildSampleRecords(Date.now());
    for (const { id, title, author } of books) {
        const book = fixture.addBook({ title, author });
        for (const note of notes) if (note.bookId === id) book.addBookmark(note.highlight);
    }
    fixture.books.slice(0, 2).forEach((book) => book.addMarkup());
    return fixture;
}

test('export page', async ({ page, site, writeVolume }) => {
    const directory = await writeVolume(createSampleFixture());
    await page.goto(site.url);
    await capturePage(page, 'export-start');

    await dropPaths(page, [`${directory}/.kobo/version`]);
    await expect(page.getByRole('alert')).toBeVisible();
    await capturePage(page, 'export-wrong-file');

    await dropPaths(page, [directory]);
    await expect(page.getByText('books found')).toBeVisible();
    await capturePage(page, 'export-ready');

    await dropPaths(page, [getDatabasePath(directory)]);
    await expect(page.getByText('Please note')).toBeVisible();
    await saveExportFile(page);
    await page.getByText('books found').click();
    await capturePage(page, 'export-saved');

    await page.getByLabel('Language').selectOption('zh-Hant');
    await capturePage(page, 'export-saved-zh-Hant');
});

test('export page while it reads', async ({ page, context, site, writeVolume }) => {
    await context.route('**/exportWorker*', () => {});
    await page.goto(site.url);
    await dropPaths(page, [await writeVolume()]);
    await capturePage(page, 'export-reading');
});

test('export page in another browser', async ({ page, site }) => {
    await page.addInitScript(() => Reflect.deleteProperty(window, 'showDirectoryPicker'));
    await page.goto(site.url);
    await capturePage(page, 'export-unsupported-browser');
});

test('compatibility page', async ({ page, site }) => {
    await page.goto(`${site.url}compatibility/`);
    await capturePage(page, 'compatibility');
});
