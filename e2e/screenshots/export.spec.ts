import { test } from '@playwright/test';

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
