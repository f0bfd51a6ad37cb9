import { expect, test } from '@playwright/test';

import { buildSampleRecords } from '@/services/sample/sampleLibrary';
import { lightColors } from '@/theme/tokens';

import { DEVICES, emulateDevice } from '../support/devices';
import { addToReview, buildEntitlementStores } from '../support/plus';
import { openPreview, openTab, pressControl } from '../support/preview';
import { takeSettledScreenshot } from '../support/screenshots';

const { books, notes } = buildSampleRecords(Date.now());
const pickedNotes = notes.filter(({ highlight }) => highlight.startsWith('I was hired'));

function renderGallery(screenshots: Buffer[]): string {
    const images = screenshots.map(
        (screenshot) =>
            `<img style="border-radius: 36px" src="data:image/png;base64,${screenshot.toString('base64')}">`,
    );
    const style = `display: inline-flex; gap: 24px; padding: 24px; background: ${lightColors.outline}`;
    return `<main style="${style}">${images.join('')}</main>`;
}

test('image for the README', async ({ page }) => {
    // With one note in the library, that note is Today's pick.
    await openPreview(page, {
        records: { books, notes: pickedNotes },
        stores: buildEntitlementStores('subscriber'),
    });
    await expect(page.getByTestId('featured-card')).toBeVisible();
    await page.evaluate((seed) => window.linekept.seedLibrary(seed), { books, notes });
    // The image has no status bar or home indicator to leave room for.
    await emulateDevice(page, { ...DEVICES.phone, height: 780, top: 16, bottom: 8 });

    const home = await takeSettledScreenshot(page);
    await openTab(page, 'Library');
    const library = await takeSettledScreenshot(page);
    await pressControl(page, /^Notes on Looking Twice/);
    const book = await takeSettledScreenshot(page);
    await pressControl(page, 'Back');
    await pressControl(page, /^Search titles/);
    await page.getByRole('searchbox').fill('look');
    await page.getByRole('searchbox').blur();
    const search = await takeSettledScreenshot(page);
    await pressControl(page, 'Back');
    await openTab(page, 'Review');
    await addToReview(page, 'All favorites');
    await pressControl(page, /^Review \d+ notes/);
    await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
    await page.emulateMedia({ colorScheme: 'dark' });
    const review = await takeSettledScreenshot(page);

    await page.goto('about:blank');
    await page.setViewportSize({ width: 2200, height: 900 });
    await page.setContent(renderGallery([home, library, book, search, review]));
    await page.getByRole('main').screenshot({ path: 'screenshots/readme.png' });
});
