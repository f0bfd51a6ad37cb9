import { expect, type Page, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { buildSampleRecords } from '@/services/sample/sampleLibrary';
import { buildBook, buildNotes } from '@dev/testing/libraryFactories';

import {
    chooseInMenu,
    openPreview,
    openTab,
    pressControl,
    reopenPreview,
} from '../support/preview';

const records = buildSampleRecords(Date.now());

function getPickedPassage(page: Page) {
    return page.getByTestId('featured-card').getByRole('button').nth(1);
}

test('Today’s pick is the same when the app is opened twice on one day', async ({ page }) => {
    await openPreview(page, { records });
    const passage = await getPickedPassage(page).innerText();

    await reopenPreview(page);

    await expect(getPickedPassage(page)).toHaveText(passage, { useInnerText: true });
});

test('Today’s pick changes on the next day', async ({ page }) => {
    await openPreview(page, { records });
    const passage = await getPickedPassage(page).innerText();

    await chooseInMenu(page, /^Clock/, '+1 day');

    await expect(getPickedPassage(page)).not.toHaveText(passage, { useInnerText: true });
});

test('searching for an author works offline', async ({ page, context }) => {
    await openPreview(page, { records });
    await context.setOffline(true);

    await pressControl(page, 'Search');
    await page.getByRole('searchbox').fill('lucia berrocal');

    await expect(page.getByRole('heading', { name: '10 notes' })).toBeVisible();
    await expect(page.getByTestId('note-card').first()).toContainText('Night Train to Averne');
});

test('a favorite made in Note Detail is in Favorites after a restart', async ({ page }) => {
    await openPreview(page, { records });
    await openTab(page, 'Library');
    await pressControl(page, /^The Tide Clerk/);
    await pressControl(page, /^A harbor at low tide/);
    await pressControl(page, 'Add to favorites');
    await expect(page.getByRole('button', { name: 'Remove from favorites' })).toBeVisible();

    await reopenPreview(page);
    await openTab(page, 'Favorites');

    await expect(page.getByTestId('note-card').first()).toContainText('A harbor at low tide');
});

// FlashList reuses its rows, so their order shows in their positions and not in the tree.
test('Library sorts by title', async ({ page }) => {
    await openPreview(page, { records });
    await openTab(page, 'Library');
    const getTop = async (name: RegExp) =>
        (await page.getByRole('button', { name }).boundingBox())!.y;
    const getTopDifference = async () => (await getTop(/^Bread/)) - (await getTop(/^Night Train/));
    await expect.poll(getTopDifference).toBeGreaterThan(0);

    await pressControl(page, 'Title', 'radio');

    await expect.poll(getTopDifference).toBeLessThan(0);
});

test('a long book loads its later pages while scrolling', async ({ page }) => {
    const notes = buildNotes(120, (index) => ({
        highlight: `Passage ${index}.`,
        locationKey: String(index).padStart(8, '0'),
    }));
    await openPreview(page, { records: { books: [buildBook({ title: 'Long' })], notes } });
    await openTab(page, 'Library');
    await pressControl(page, /^Long/);
    await page.getByRole('button', { name: /^Passage 0\./ }).hover();

    await expect(async () => {
        await page.mouse.wheel(0, 4000);
        await expect(page.getByRole('button', { name: /^Passage 119\./ })).toBeInViewport({
            timeout: 500,
        });
    }).toPass();
});

test('Share image produces a PNG', async ({ page }) => {
    await openPreview(page, { records });
    await pressControl(page, 'Share');

    const download = page.waitForEvent('download');
    await pressControl(page, 'Share image');

    const bytes = await readFile(await (await download).path());
    expect(bytes.subarray(1, 4).toString()).toBe('PNG');
});

test('the app follows a Traditional Chinese system, dates included', async ({ browser }) => {
    const page = await browser.newPage({ locale: 'zh-TW' });
    await page.clock.setSystemTime('2027-01-10T12:00:00Z');

    await openPreview(page, { records });

    await expect(page.getByText('今日精選')).toBeVisible();
    await expect(page.getByText(/1月10日\s?星期日/)).toBeVisible();
    await page.close();
});

test('the preview opens in a phone-sized frame', async ({ page }) => {
    await page.setViewportSize({ width: 1280, height: 1000 });

    await page.goto('/');

    const app = page.frameLocator('iframe');
    await expect(app.getByRole('button', { name: 'Import my highlights' })).toBeVisible();
    expect(await app.locator('body').boundingBox()).toMatchObject({ width: 390, height: 844 });
});
