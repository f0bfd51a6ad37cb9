import { expect, test } from '@playwright/test';

import { buildSampleRecords } from '@/services/sample/sampleLibrary';

import { openPreview, openTab, pressControl } from '../support/preview';

test.beforeEach(async ({ page }) => {
    await openPreview(page, { records: buildSampleRecords(Date.now()) });
    await openTab(page, 'Favorites');
});

test('an open sheet stays on screen when the phone rotates', async ({ page }) => {
    await pressControl(page, 'Export');
    await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });

    await page.setViewportSize({ width: 844, height: 390 });

    await expect(page.getByRole('radio', { name: /^Markdown/ })).toBeInViewport({ ratio: 0.99 });
});

test('the Undo button of a hidden toast is disabled', async ({ page }) => {
    await page.getByRole('button', { name: 'Remove from favorites' }).first().click();

    await pressControl(page, 'Undo');

    await expect(page.getByRole('button', { name: 'Undo', includeHidden: true })).toBeDisabled();
});

test('a toast never covers a tab while it slides in', async ({ page }) => {
    const tab = page.getByRole('tab', { name: 'Home' });
    const hitTest = await tab.evaluateHandle((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        const result = { coveredFrameCount: 0 };
        requestAnimationFrame(function checkFrame() {
            const topElement = document.elementFromPoint(x + width / 2, y + height / 2);
            if (!element.contains(topElement)) result.coveredFrameCount += 1;
            requestAnimationFrame(checkFrame);
        });
        return result;
    });

    await page.getByRole('button', { name: 'Remove from favorites' }).first().click();
    await pressControl(page, 'Undo');

    expect(await hitTest.jsonValue()).toEqual({ coveredFrameCount: 0 });
});
