import { expect, type Page, test } from '@playwright/test';

import { buildSampleRecords } from '@/services/sample/sampleLibrary';

import { openPreview, openTab, pressControl } from '../support/preview';
import { captureScreen } from '../support/screenshots';

test('export sheet', async ({ page }) => {
    await openPreview(page, { records: buildSampleRecords(Date.now()) });
    await openTab(page, 'Settings');
    await pressControl(page, 'Export');
    await pressControl(page, /^JSON/, 'radio');
    await captureScreen(page, 'export-backup');
    await pressControl(page, /^Markdown/, 'radio');
    await pressControl(page, 'One book', 'radio');
    await captureScreen(page, 'export-book');
    await pressControl(page, /Change$/);
    await captureScreen(page, 'export-choose-book');
});

test('export sheet of an empty library', async ({ page }) => {
    await openPreview(page);
    await openTab(page, 'Settings');
    await pressControl(page, 'Export');
    await captureScreen(page, 'export-empty');
});

/** The preview hands every exported or shared file to the browser through an object URL. */
function breakFileWrites(page: Page): Promise<void> {
    return page.evaluate(() => {
        URL.createObjectURL = () => {
            throw new Error('ENOSPC');
        };
    });
}

test('a failed export', async ({ page }) => {
    await openPreview(page, { records: buildSampleRecords(Date.now()) });
    await openTab(page, 'Settings');
    await pressControl(page, 'Export');
    await breakFileWrites(page);
    await pressControl(page, /^Export \d+ notes/);
    await expect(page.getByText(/^There isn’t enough free space/)).toBeVisible();
    await captureScreen(page, 'export-failure');
});

test('a failed share', async ({ page }) => {
    await openPreview(page, { records: buildSampleRecords(Date.now()) });
    await pressControl(page, 'Share');
    await breakFileWrites(page);
    await pressControl(page, 'Share text');
    await expect(page.getByText(/^Couldn’t share that/)).toBeVisible();
    await captureScreen(page, 'share-failure');
});
