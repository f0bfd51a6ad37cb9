import { expect, test } from '@playwright/test';

import { buildSampleRecords } from '@/services/sample/sampleLibrary';

import { buildEntitlementStores } from '../support/plus';
import { chooseInMenu, openPreview, openTab, press } from '../support/preview';
import { captureScreen } from '../support/screenshots';

const records = buildSampleRecords(Date.now());
const READ_OUTCOMES_BY_STATE = { loading: 'slow', error: 'failing' } as const;

for (const [state, outcome] of Object.entries(READ_OUTCOMES_BY_STATE)) {
    test.describe(state, () => {
        test.beforeEach(async ({ page }) => {
            await openPreview(page, { records, stores: buildEntitlementStores('subscriber') });
            await expect(page.getByTestId('featured-card')).toBeVisible();
            await page.evaluate((value) => window.linekept.setReadOutcome(value), outcome);
            // Moving the clock remounts the app, which empties its query cache.
            await chooseInMenu(page, /^Clock/, '+1 day');
        });

        test('tabs', async ({ page }) => {
            for (const tabName of ['Home', 'Library', 'Favorites', 'Review']) {
                await openTab(page, tabName);
                await captureScreen(page, `${tabName.toLowerCase()}-${state}`);
            }
        });

        test('screens under Settings', async ({ page }) => {
            await openTab(page, 'Settings');
            for (const rowName of ['Widgets', 'Duplicates', 'Removed']) {
                await press(page, new RegExp(`^${rowName}`));
                await captureScreen(page, `${rowName.toLowerCase()}-${state}`);
                await press(page, 'Back');
            }
        });

        test('note', async ({ page }) => {
            await page.evaluate(() => window.linekept.openLink('linekept://note/unread'));
            await captureScreen(page, `note-${state}`);
        });
    });
}

test('a library that cannot be opened', async ({ page }) => {
    await page.route('**/sqlite3.wasm', (route) => route.abort());
    await openPreview(page);
    await expect(page.getByText('Your library didn’t open')).toBeVisible();
    await captureScreen(page, 'library-open-error');
});

test('an error thrown by a screen', async ({ page }) => {
    await openPreview(page, { records });
    await expect(page.getByTestId('featured-card')).toBeVisible();
    // Each note card formats a date while it renders.
    await page.evaluate(() => Object.assign(Date.prototype, { toLocaleString: undefined }));
    await openTab(page, 'Favorites');
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await captureScreen(page, 'recovery');
});
