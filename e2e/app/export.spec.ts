import { expect, type Page } from '@playwright/test';

import { buildSampleRecords } from '@/services/sample/sampleLibrary';

import { importDirectory, importFile } from '../support/import';
import { openPreview, openTab, pressControl } from '../support/preview';
import {
    downloadFile,
    dropPaths,
    parseWithoutReadTimes,
    saveExportFile,
    test,
} from '../web/exportPage';

/** Opens an empty app, runs `importSource` from Choose Import, and ends in My Library. */
async function importIntoEmptyApp(page: Page, importSource: () => Promise<void>) {
    await openPreview(page);
    await pressControl(page, 'Import my highlights');
    await importSource();
    await expect(page.getByRole('heading', { name: '40 notes added' })).toBeVisible();
}

async function exportBackup(page: Page) {
    await openTab(page, 'Settings');
    await pressControl(page, 'Export');
    await pressControl(page, /^JSON/, 'radio');
    return downloadFile(page, 'Export 40 notes');
}

test('a file from the export page gives the records that Cable gives', async ({
    page,
    browser,
    site,
    writeVolume,
}) => {
    const directory = await writeVolume();
    await page.goto(site.url);
    await dropPaths(page, [directory]);
    const exportFile = await saveExportFile(page);

    await importIntoEmptyApp(page, () => importFile(page, exportFile.path));
    await expect(page.getByText('2 skipped (handwritten)')).toBeVisible();
    await pressControl(page, 'Open My Library');
    const fileRecords = parseWithoutReadTimes((await exportBackup(page)).text);

    const cablePage = await browser.newPage();
    await importIntoEmptyApp(cablePage, () => importDirectory(cablePage, directory));
    await pressControl(cablePage, 'Open My Library');
    const cableRecords = parseWithoutReadTimes((await exportBackup(cablePage)).text);
    await cablePage.close();

    expect(cableRecords.notes).toHaveLength(40);
    expect(cableRecords.books).toEqual(
        Array(3).fill(expect.objectContaining({ coverJpegBase64: expect.any(String) })),
    );
    expect(fileRecords).toEqual(cableRecords);
});

test('exports one book as Markdown and closes the sheet', async ({ page }) => {
    await openPreview(page, { records: buildSampleRecords(Date.now()) });
    await openTab(page, 'Library');
    await pressControl(page, /^The Tide Clerk/);
    await pressControl(page, 'Export');

    const { name, text } = await downloadFile(page, 'Export 10 notes');

    expect(name).toMatch(/^The Tide Clerk \d{4}-\d\d-\d\d\.md$/);
    expect(text.match(/^# .*/gm)).toEqual(['# The Tide Clerk']);
    await expect(page.getByRole('dialog', { name: 'Export' })).toBeHidden();
});
