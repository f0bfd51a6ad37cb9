import { expect } from '@playwright/test';

import { expectAccessible } from './accessibility';
import { test } from './exportPage';

const ENGLISH_TITLE = 'Take your highlights with you.';
const CHINESE_TITLE = '把你的畫線 帶在身邊。';

test('links the export page and the compatibility page', async ({ page, site }) => {
    await page.goto(site.url);
    await expectAccessible(page);

    await page.getByRole('link', { name: 'Which eReaders work?' }).click();
    await expect(page.getByRole('table')).toContainText('Kobo');
    await expectAccessible(page);

    await page.getByRole('link', { name: 'Export' }).click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(ENGLISH_TITLE);
});

test('keeps the chosen language on the next page', async ({ page, site }) => {
    await page.goto(site.url);

    await page.getByLabel('Language').selectOption('繁體中文');
    await page.getByRole('link', { name: '哪些閱讀器可以使用？' }).click();

    await expect(page.getByRole('table')).toContainText('無線');
    await expect(page.locator('html')).toHaveAttribute('lang', 'zh-Hant');
});

test.describe('in a browser that is set to Traditional Chinese', () => {
    test.use({ locale: 'zh-TW' });

    test('opens in Traditional Chinese', async ({ page, site }) => {
        await page.goto(site.url);

        await expect(page.getByRole('heading', { level: 1 })).toHaveText(CHINESE_TITLE);
    });
});

test('tells a browser without the directory picker to use Chrome or Edge', async ({
    page,
    site,
}) => {
    await page.addInitScript(() => Reflect.deleteProperty(window, 'showDirectoryPicker'));

    await page.goto(site.url);

    await expect(
        page.getByRole('heading', { name: 'Open this page in Chrome or Edge' }),
    ).toBeVisible();
    await expect(page.getByRole('button', { name: 'Choose my eReader' })).toBeHidden();
    await expectAccessible(page);
});

for (const pagePath of ['', 'compatibility/']) {
    test(`/${pagePath} fits a window of 320 pixels`, async ({ page, site }) => {
        await page.setViewportSize({ width: 320, height: 640 });

        await page.goto(site.url + pagePath);
        await page.getByRole('heading', { level: 1 }).waitFor();

        expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    });
}
