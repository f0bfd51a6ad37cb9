import { expect, test } from '@playwright/test';

import { buildCurationRecords } from '@dev/testing/curationRecords';

import { importFerryBook, openMoreMenu, removeFromMenu } from '../support/curation';
import { openPreview, openTab, pressControl, reopenPreview } from '../support/preview';

test.describe('with a library', () => {
    test.beforeEach(({ page }) => openPreview(page, { records: buildCurationRecords(Date.now()) }));

    test('a removed note comes back with Undo', async ({ page }) => {
        await openTab(page, 'Favorites');
        await pressControl(page, /Windfall/);
        await removeFromMenu(page, 'note');
        await expect(page.getByRole('button', { name: /Windfall/ })).toBeHidden();

        await pressControl(page, 'Undo');

        await expect(page.getByRole('button', { name: /Windfall/ })).toBeVisible();
    });

    test('a removed book is restored from Settings after a restart', async ({ page }) => {
        await openTab(page, 'Library');
        await pressControl(page, /^Crossings/);
        await removeFromMenu(page, 'book');
        await expect(page.getByText('1 book · 2 notes')).toBeVisible();
        await reopenPreview(page);

        await openTab(page, 'Settings');
        await pressControl(page, 'Removed');
        await pressControl(page, 'Restore Crossings');

        await expect(page.getByRole('heading', { name: 'Nothing removed' })).toBeVisible();
    });

    test('a book that is left out is not picked', async ({ page }) => {
        await openTab(page, 'Library');
        await pressControl(page, /^Pear Country/);
        await openMoreMenu(page);
        await pressControl(page, 'Leave out of picks', 'switch');
        await expect(page.getByRole('switch', { name: 'Leave out of picks' })).toBeChecked();

        await reopenPreview(page);

        await expect(page.getByTestId('featured-card')).toContainText('Every stranger');
    });

    test('Show another leaves today’s pick as it was', async ({ page }) => {
        const card = page.getByTestId('featured-card');
        await expect(card).toContainText('Today’s pick');
        const pickText = await card.textContent();

        await pressControl(page, 'Show another');
        await expect(card).toContainText('From your library');
        await reopenPreview(page);

        await expect(card).toHaveText(pickText!);
    });

    test('a color filter narrows Favorites', async ({ page }) => {
        await openTab(page, 'Favorites');

        await pressControl(page, 'Green', 'checkbox');

        await expect(page.getByTestId('note-card').filter({ visible: true })).toHaveText([
            /A graft/,
        ]);
    });

    test('a search that led to a note is offered again', async ({ page }) => {
        await pressControl(page, 'Search');
        await page.getByRole('searchbox').fill('windfall');
        await page.getByTestId('note-card').getByText('is still fruit').click();
        await expect(page.getByText('2 of 2')).toBeVisible();
        await reopenPreview(page);

        await pressControl(page, 'Search');
        await pressControl(page, 'windfall');

        await expect(page.getByTestId('note-card')).toHaveText([/Windfall/]);
    });
});

test.describe('after an import', () => {
    test.beforeEach(async ({ page }, testInfo) => {
        await openPreview(page);
        await pressControl(page, 'Import my highlights');
        await importFerryBook(page, testInfo, 'first');
        await pressControl(page, 'Open My Library');
        await pressControl(page, /^The Early Ferry/);
    });

    test('one tap keeps resized highlights and their favorite', async ({ page }, testInfo) => {
        await page.getByRole('button', { name: 'Add to favorites' }).first().click();
        await pressControl(page, 'Back');
        await pressControl(page, 'Import');
        await importFerryBook(page, testInfo, 'resized');

        await pressControl(page, /^2 duplicates found/);
        await pressControl(page, 'Keep the latest in 2 pairs');

        await pressControl(page, 'Done');
        await pressControl(page, 'Open My Library');
        await expect(page.getByText('1 book · 2 notes')).toBeVisible();
        await openTab(page, 'Favorites');
        await expect(page.getByRole('button', { name: /Nobody on the quay/ })).toBeVisible();
    });

    test('the result restores a removed book that gained notes', async ({ page }, testInfo) => {
        await removeFromMenu(page, 'book');
        await pressControl(page, 'Import my highlights');
        await importFerryBook(page, testInfo, 'resized');

        await pressControl(page, 'Restore The Early Ferry');

        await pressControl(page, 'Open My Library');
        await expect(page.getByText('1 book · 4 notes')).toBeVisible();
    });
});
