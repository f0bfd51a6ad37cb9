import { expect, test, type Page } from '@playwright/test';

import { chooseFiles, createJsonFile, importVolume } from '../support/import';
import { openPreview, pressControl } from '../support/preview';
import { captureScreen } from '../support/screenshots';

async function captureHeading(page: Page, heading: string | RegExp, name: string) {
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(page, name);
}

test.beforeEach(async ({ page }) => {
    await openPreview(page);
    await pressControl(page, 'Import my highlights');
});

test('cable import', async ({ page }) => {
    await pressControl(page, /^Cable/);
    await captureScreen(page, 'import-cable');
    await pressControl(page, 'Don’t see your eReader?');
    await captureScreen(page, 'import-cable-help');
    await pressControl(page, 'Try again');
    await pressControl(page, 'Slow cable');
    await expect(page.getByLabel(/^Books: ([3-9]|\d\d)/)).toBeVisible();
    await captureScreen(page, 'import-progress');
    await pressControl(page, 'Cancel');
});

test('results and history', async ({ page }) => {
    await importVolume(page, 'No highlights');
    await captureHeading(page, 'No highlights found', 'import-result-empty');
    await pressControl(page, 'Close');
    await importVolume(page, 'Unrelated damage');
    await captureHeading(page, /notes added/, 'import-result');
    await pressControl(page, 'Close');
    await importVolume(page, 'Sample eReader');
    await captureHeading(page, 'Already up to date', 'import-result-unchanged');
    await pressControl(page, 'Close');
    await captureScreen(page, 'import-choose');
    await pressControl(page, /by cable/);
    await captureScreen(page, 'import-history');
    await pressControl(page, /1 warning/);
    await captureScreen(page, 'import-history-details');
});

test('cable failures', async ({ page }) => {
    await pressControl(page, /^Cable/);
    for (const choice of [
        'Access denied',
        'Wrong directory',
        'Unsupported eReader',
        'Cable pulled',
        'Storage full',
        'Damaged notes',
        'Database too large',
    ]) {
        await pressControl(page, 'Choose my eReader');
        await pressControl(page, choice);
        await expect(page.getByText('Nothing in your library has changed.')).toBeVisible();
        await captureScreen(page, `import-failure-${choice.toLowerCase().replaceAll(' ', '-')}`);
        await pressControl(page, 'Close');
    }
});

test('file import', async ({ page }) => {
    await pressControl(page, /^File/);
    await captureScreen(page, 'import-file');
    for (const [name, text] of Object.entries({
        'invalid-file': '{}',
        'newer-schema': '{"schemaVersion": 2}',
        'database-file': 'SQLite format 3\0',
    })) {
        await chooseFiles(page, 'Choose the file', createJsonFile(text));
        await expect(page.getByText('Nothing in your library has changed.')).toBeVisible();
        await captureScreen(page, `import-failure-${name}`);
        await pressControl(page, 'Close');
    }
});

test('compatibility', async ({ page }) => {
    await pressControl(page, 'Which eReaders work?');
    await captureScreen(page, 'compatibility');
});
