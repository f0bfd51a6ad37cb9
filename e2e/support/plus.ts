import { expect, type Locator, type Page } from '@playwright/test';

import { buildEntitlementCache, type EntitlementPreset } from '@dev/billing/presets';

import { pressControl } from './preview';

/** The `stores` option of `openPreview` for a user in the state `preset`. */
export function buildEntitlementStores(preset: EntitlementPreset) {
    const cache = buildEntitlementCache(preset, Date.now());
    return { entitlement: cache, 'development.billing': { entitlement: cache.entitlement } };
}

/** Subscribes on the open paywall, and leaves it. */
export async function buyPlus(page: Page): Promise<void> {
    await pressControl(page, /^(Start free trial|Subscribe)$/);
    await pressControl(page, 'Continue');
}

/** On the Review tab, adds the book or "All favorites" whose name starts with `name`. */
export async function addToReview(page: Page, name: string): Promise<void> {
    await pressControl(page, 'Add notes to review');
    await page
        .getByRole('dialog')
        .getByRole('button', { name: new RegExp(`^${name}`) })
        .click();
    await expect(page.getByRole('dialog')).toBeHidden();
}

/** Drags a row of the review list to the left, which reveals its actions. */
export async function swipeRow(row: Locator): Promise<void> {
    const { mouse } = row.page();
    await row.hover();
    const bounds = await row.boundingBox();
    if (!bounds) throw new Error('The row has no bounding box.');
    await mouse.down();
    await mouse.move(bounds.x, bounds.y + bounds.height / 2, { steps: 10 });
    await mouse.up();
}

/** Reads a whole round of `cardCount` cards, starting on its first. */
export async function finishRound(page: Page, cardCount: number): Promise<void> {
    for (let cardNumber = 1; cardNumber <= cardCount; cardNumber += 1) {
        await expect(
            page.getByText(`${cardNumber} of ${cardCount}`, { exact: true }),
        ).toBeVisible();
        await pressControl(page, cardNumber < cardCount ? 'Next' : 'Finish');
    }
}
