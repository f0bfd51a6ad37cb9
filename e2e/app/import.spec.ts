import { expect, test, type Page } from '@playwright/test';

import { createKoboFixture } from '@dev/kobo/koboFixture';
import { writeKoboVolume } from '@dev/kobo/writeKoboVolume';

import { chooseFiles, createJsonFile, importDirectory, importVolume } from '../support/import';
import { openPreview, openTab, pressControl, reopenPreview } from '../support/preview';

const getHeading = (page: Page, name: string | RegExp) => page.getByRole('heading', { name });

test.beforeEach(async ({ page }) => {
    await openPreview(page, { stores: { reminders: { wasOffered: true } } });
    await pressControl(page, 'Import my highlights');
});

test('a cable import leads to today’s pick', async ({ page }) => {
    await importVolume(page, 'Sample eReader');
    await expect(page.getByText('2 skipped (handwritten)')).toBeVisible();

    await pressControl(page, 'See today’s pick');

    await expect(page.getByRole('button', { name: 'Add to favorites' })).toBeAttached();
});

test('a re-import updates edited text and keeps the favorite', async ({ page }, testInfo) => {
    const fixture = createKoboFixture();
    const row = fixture.addBook().addBookmark('The first wording.');
    await writeKoboVolume(testInfo.outputPath('first'), fixture);
    Object.assign(row, { Text: 'The second wording.', DateModified: '2026-04-01T00:00:00Z' });
    await writeKoboVolume(testInfo.outputPath('second'), fixture);
    await importDirectory(page, testInfo.outputPath('first'));
    await pressControl(page, 'Open My Library');
    await pressControl(page, /^Book 1/);
    await pressControl(page, 'Add to favorites');
    await pressControl(page, 'Back');

    await pressControl(page, 'Import');
    await importDirectory(page, testInfo.outputPath('second'));

    await expect(getHeading(page, '1 note updated')).toBeVisible();
    await pressControl(page, 'Open My Library');
    await openTab(page, 'Favorites');
    await expect(page.getByRole('button', { name: /The second wording/ })).toBeVisible();
});

test('a cover from the eReader still shows after a restart', async ({ page }, testInfo) => {
    const clip = { x: 0, y: 0, width: 60, height: 90 };
    const fixture = createKoboFixture();
    fixture
        .addBook({ coverJpeg: await page.screenshot({ type: 'jpeg', clip }) })
        .addBookmark('Text.');
    await writeKoboVolume(testInfo.outputPath('volume'), fixture);
    await importDirectory(page, testInfo.outputPath('volume'));
    await expect(getHeading(page, '1 note added')).toBeVisible();

    await reopenPreview(page);

    await expect(page.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 60);
});

test('cancelling midway leaves the library empty', async ({ page }) => {
    await importVolume(page, 'Slow cable');
    await expect(page.getByLabel(/^Books: [1-9]/)).toBeVisible();

    await pressControl(page, 'Cancel');

    await expect(getHeading(page, 'Cable')).toBeVisible();
    await pressControl(page, 'Back');
    await expect(page.getByRole('button', { name: /Import cancelled/ })).toBeVisible();
    await pressControl(page, 'Back');
    await expect(page.getByRole('button', { name: 'Import my highlights' })).toBeVisible();
});

test('dismissing the picker offers help, and a retry from there imports', async ({ page }) => {
    await importVolume(page, 'Cancel');
    await expect(getHeading(page, 'Don’t see your eReader?')).toBeVisible();

    await pressControl(page, 'Try again');
    await pressControl(page, 'Sample eReader');

    await expect(getHeading(page, /notes added/)).toBeVisible();
});

test('an invalid file is rejected', async ({ page }) => {
    await pressControl(page, /^File/);

    await chooseFiles(page, 'Choose the file', createJsonFile('{"items": []}'));

    await expect(getHeading(page, 'Not a valid export file')).toBeVisible();
});

test('the compatibility page opens offline', async ({ page, context }) => {
    await context.setOffline(true);

    await pressControl(page, 'Which eReaders work?');

    const frame = page.getByTitle('Which eReaders work?').contentFrame();
    await expect(frame.getByRole('heading', { name: 'What has been tested' })).toBeVisible();
});
