import { expect, test } from '@playwright/test';

import { buildSampleRecords } from '@/services/sample/sampleLibrary';
import { hardContentRecords } from '@dev/testing/hardContent';

import { openPreview, openTab, pressControl } from '../support/preview';
import { captureScreen } from '../support/screenshots';

const records = buildSampleRecords(Date.now());

test('reading', async ({ page }) => {
    await openPreview(page, { records });
    await captureScreen(page, 'home');
    await captureScreen(page, 'home-scrolled', page.getByText('Show another'));
    await openTab(page, 'Favorites');
    await captureScreen(page, 'favorites');
    await openTab(page, 'Library');
    await captureScreen(page, 'library');
    await pressControl(page, /^The Tide Clerk/);
    await captureScreen(page, 'book');
    await pressControl(page, /^I was hired/);
    await captureScreen(page, 'note');
    await pressControl(page, 'Share');
    await captureScreen(page, 'share-ink');
    await pressControl(page, 'Paper', 'radio');
    await pressControl(page, 'Include my note', 'switch');
    await captureScreen(page, 'share-paper');
});

test('search', async ({ page }) => {
    await openPreview(page, { records });
    await pressControl(page, 'Search');
    await captureScreen(page, 'search-prompt');
    await page.getByRole('searchbox').fill('look');
    await captureScreen(page, 'search');
    await page.getByRole('searchbox').fill('zeppelin');
    await captureScreen(page, 'search-no-results');
});

test('first launch and the sample library', async ({ page }) => {
    await openPreview(page, { isFirstLaunch: true });
    await captureScreen(page, 'onboarding');
    await pressControl(page, 'Explore the sample library');
    await expect(page.getByTestId('featured-card')).toBeVisible();
    await captureScreen(page, 'sample-home');
    await openTab(page, 'Library');
    await captureScreen(page, 'sample-library');
    await pressControl(page, /^The Tide Clerk/);
    await pressControl(page, /^I was hired/);
    await captureScreen(page, 'sample-note');
    await pressControl(page, 'Back');
    await pressControl(page, 'Back');
    await openTab(page, 'Review');
    await captureScreen(page, 'sample-review');
    await pressControl(page, 'Leave the sample library');
    await openTab(page, 'Home');
    await captureScreen(page, 'home-empty');
    await openTab(page, 'Library');
    await captureScreen(page, 'library-empty');
    await openTab(page, 'Favorites');
    await captureScreen(page, 'favorites-empty');
    await page.evaluate(() => window.linekept.openLink('linekept://note/unknown'));
    await captureScreen(page, 'note-missing');
});

test('settings', async ({ page }) => {
    await openPreview(page, { records });
    await openTab(page, 'Settings');
    await captureScreen(page, 'settings');
    await captureScreen(page, 'settings-scrolled', page.getByText('Delete library'));
    await pressControl(page, /^Appearance/);
    await captureScreen(page, 'settings-appearance');
    await pressControl(page, 'Close');
    await pressControl(page, /^Language/);
    await captureScreen(page, 'settings-language');
});

test('hard content', async ({ page }) => {
    const { books, notes } = hardContentRecords;
    await openPreview(page, { records: { books, notes: notes.slice(0, 1) } });
    await expect(page.getByText('Read all')).toBeAttached();
    await page.evaluate((seed) => window.linekept.seedLibrary(seed), hardContentRecords);
    await captureScreen(page, 'hard-home');
    await openTab(page, 'Library');
    await captureScreen(page, 'hard-library');
    await openTab(page, 'Home');
    await pressControl(page, /^Today’s pick/i);
    await captureScreen(page, 'hard-book');
    await pressControl(page, /^A long paragraph/);
    await pressControl(page, 'Share');
    await captureScreen(page, 'hard-share');
    await expect(page.getByRole('dialog').getByRole('button', { name: 'Copy' })).toBeInViewport();
    await pressControl(page, 'Close');
    for (const name of ['long', 'annotation-only', 'chinese', 'arabic']) {
        await captureScreen(page, `hard-note-${name}`);
        await pressControl(page, 'Next note');
    }
    await captureScreen(page, 'hard-note-emoji');
});

test('hard content in lists', async ({ page }) => {
    const { books, notes } = hardContentRecords;
    const favoriteNotes = notes.map((note) => ({ ...note, favorite: true, favoriteChangedAt: 1 }));
    await openPreview(page, { records: { books, notes: favoriteNotes } });
    await openTab(page, 'Favorites');
    await captureScreen(page, 'hard-favorites');
    await pressControl(page, 'Has my note', 'checkbox');
    await captureScreen(page, 'hard-favorites-annotated');
    await pressControl(page, 'Blue', 'checkbox');
    await captureScreen(page, 'favorites-filtered-empty');
    await openTab(page, 'Library');
    await pressControl(page, 'Insights');
    await captureScreen(page, 'hard-insights', page.getByLabel(/^A Complete.*highlights$/));
    await pressControl(page, 'Back');
    await pressControl(page, /^Search titles/);
    await page.getByRole('searchbox').fill('long');
    await captureScreen(page, 'hard-search');
});
