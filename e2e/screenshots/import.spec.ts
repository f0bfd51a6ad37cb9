import { expect, test, type Page } from '@playwright/test';

import { chooseFiles, createJsonFile, importVolume } from '../support/import';
import { openPreview, press } from '../support/preview';
import { captureScreen } from '../support/screenshots';

async function captureHeading(page: Page, heading: string | RegExp, name: string) {
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(page, name);
}

test.beforeEach(async ({ page }) => {
    await openPreview(page);
    await press(page, 'Import my highlights');
});

test('cable import', async ({ page }) => {
    await press(page, /^Cable/);
    await captureScreen(page, 'import-cable');
    await press(page, 'Don’t see your eReader?');
    await captureScreen(page, 'import-cable-help');
    await press(page, 'Try again');
    await press(page, 'Slow cable');
    await expect(page.getByLabel(/^Books: ([3-9]|\d\d)/)).toBeVisible();
    await captureScreen(page, 'import-progress');
    await press(page, 'Cancel');
});

test('results and history', async ({ page }) => {
    await importVolume(page, 'No highlights');
    await captureHeading(page, 'No highlights found', 'import-result-empty');
    await press(page, 'Close');
    await importVolume(page, 'Unrelated damage');
    await captureHeading(page, /notes added/, 'import-result');
    await press(page, 'Close');
    await importVolume(page, 'Sample eReader');
    await captureHeading(page, 'Already up to date', 'import-result-unchanged');
    await press(page, 'Close');
    await captureScreen(page, 'import-choose');
    await press(page, /by cable/);
    await captureScreen(page, 'import-history');
    await press(page, /1 warning/);
    await captureScreen(page, 'import-history-details');
});

test('cable failures', async ({ page }) => {
    await press(page, /^Cable/);
    for (const choice of [
        'Access denied',
        'Wrong directory',
        'Unsupported eReader',
        'Cable pulled',
        'Storage full',
        'Damaged notes',
        'Database too large',
    ]) {
        await press(page, 'Choose my eReader');
        await press(page, choice);
        await expect(page.getByText('Nothing in your library has changed.')).toBeVisible();
        await captureScreen(page, `import-failure-${choice.toLowerCase().replaceAll(' ', '-')}`);
        await press(page, 'Close');
    }
});

test('file import', async ({ page }) => {
    await press(page, /^File/);
    await captureScreen(page, 'import-file');
    for (const [name, text] of Object.entries({
        'invalid-file': '{}',
        'newer-schema': '{"schemaVersion": 2}',
        'database-file': 'SQLite format 3\0',
    })) {
        await chooseFiles(page, 'Choose the file', createJsonFile(text));
        await expect(page.getByText('Nothing in your library has changed.')).toBeVisible();
        await captureScreen(page, `import-failure-${name}`);
        await press(page, 'Close');
    }
});

test('compatibility', async ({ page }) => {
    await press(page, 'Which eReaders work?');
    await captureScreen(page, 'compatibility');
});
