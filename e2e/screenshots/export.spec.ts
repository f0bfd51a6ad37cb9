import { test } from '@playwright/test';

import { buildSampleRecords } from '@/services/sample/sampleLibrary';

import { openPreview, openTab, press } from '../support/preview';
import { captureScreen } from '../support/screenshots';

test('export sheet', async ({ page }) => {
    await openPreview(page, { records: buildSampleRecords(Date.now()) });
    await openTab(page, 'Settings');
    await press(page, 'Export');
    await press(page, /^JSON/, 'radio');
    await captureScreen(page, 'export-backup');
    await press(page, /^Markdown/, 'radio');
    await press(page, 'One book', 'radio');
    await captureScreen(page, 'export-book');
    await press(page, /Change$/);
    await captureScreen(page, 'export-choose-book');
});

test('export sheet of an empty library', async ({ page }) => {
    await openPreview(page);
    await openTab(page, 'Settings');
    await press(page, 'Export');
    await captureScreen(page, 'export-empty');
});
