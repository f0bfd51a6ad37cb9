import { expect, type Page, test } from '@playwright/test';

import { buildSampleRecords } from '@/services/sample/sampleLibrary';

import { addToReview, buildEntitlementStores } from '../support/plus';
import { chooseInMenu, openPreview, openTab, pressControl } from '../support/preview';
import { captureScreen } from '../support/screenshots';

const records = buildSampleRecords(Date.now());
const READ_OUTCOMES_BY_STATE = { loading: 'slow', error: 'failing' } as const;

for (const [state, outcome] of Object.entries(READ_OUTCOMES_BY_STATE)) {
    const applyReadOutcome = (page: Page) =>
        page.evaluate((value) => window.linekept.setReadOutcome(value), outcome);

    async function captureState(page: Page, screenName: string) {
        const indicator =
            state === 'loading'
                ? page.getByRole('progressbar', { name: 'Loading' })
                : page.getByRole('heading', { name: 'This didn’t load' });
        await expect(indicator.first()).toBeVisible();
        await captureScreen(page, `${screenName}-${state}`);
    }

    test.describe(state, () => {
        test.beforeEach(async ({ page }) => {
            await openPreview(page, { records, stores: buildEntitlementStores('subscriber') });
            await expect(page.getByTestId('featured-card')).toBeVisible();
        });

        test('tabs', async ({ page }) => {
            await applyReadOutcome(page);
            // Moving the clock remounts the app, which empties its query cache.
            await chooseInMenu(page, /^Clock/, '+1 day');
            for (const tabName of ['Home', 'Library', 'Favorites', 'Review']) {
                await openTab(page, tabName);
                await captureState(page, tabName.toLowerCase());
            }
        });

        test('screens under Library', async ({ page }) => {
            await openTab(page, 'Library');
            await expect(page.getByRole('button', { name: 'Insights' })).toBeVisible();
            await applyReadOutcome(page);
            await pressControl(page, /^The Tide Clerk/);
            await captureState(page, 'book');
            await pressControl(page, 'Back');
            await pressControl(page, 'Insights');
            await captureState(page, 'insights');
            await pressControl(page, 'Back');
            await pressControl(page, /^Search titles/);
            await page.getByRole('searchbox').fill('look');
            await captureState(page, 'search');
        });

        test('screens under Settings', async ({ page }) => {
            await applyReadOutcome(page);
            await chooseInMenu(page, /^Clock/, '+1 day');
            await openTab(page, 'Settings');
            for (const [screenName, rowName] of Object.entries({
                widgets: 'Widgets',
                'pick-settings': 'What gets picked',
                duplicates: 'Duplicates',
                removed: 'Removed',
            })) {
                await pressControl(page, rowName);
                await captureState(page, screenName);
                await pressControl(page, 'Back');
            }
        });

        test('note', async ({ page }) => {
            await applyReadOutcome(page);
            await page.evaluate(() => window.linekept.openLink('linekept://note/unread'));
            await captureState(page, 'note');
        });

        test('book chooser', async ({ page }) => {
            await openTab(page, 'Review');
            await expect(page.getByRole('button', { name: 'Add notes to review' })).toBeVisible();
            await applyReadOutcome(page);
            await pressControl(page, 'Add notes to review');
            await captureState(page, 'review-add');
        });

        test('review round', async ({ page }) => {
            await openTab(page, 'Review');
            await addToReview(page, 'All favorites');
            await expect(page.getByTestId('swipe-row').first()).toBeVisible();
            await applyReadOutcome(page);
            await pressControl(page, /^Review \d+ notes/);
            await captureState(page, 'review-card');
        });
    });
}

test('a library that cannot be opened', async ({ page }) => {
    await page.route('**/sqlite3.wasm', (route) => route.abort());
    await openPreview(page);
    await expect(page.getByText('Your library didn’t open')).toBeVisible();
    await captureScreen(page, 'library-open-error');
});

test('a book that is removed while it is open', async ({ page }) => {
    await openPreview(page, { records });
    await openTab(page, 'Library');
    await pressControl(page, /^The Tide Clerk/);
    const books = records.books.map((book) => ({ ...book, deleted: true, deletedChangedAt: 1 }));
    await page.evaluate((seed) => window.linekept.seedLibrary(seed), { books, notes: [] });
    await expect(page.getByText('This book isn’t in your library')).toBeVisible();
    await captureScreen(page, 'book-missing');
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
