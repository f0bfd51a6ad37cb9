import { expect, type Page, test } from '@playwright/test';

import { buildEntitlementStores } from '../support/plus';
import { chooseInMenu, openPreview, openTab, pressControl } from '../support/preview';
import { captureScreen } from '../support/screenshots';

async function openPaywall(page: Page, stores?: Record<string, object>) {
    await openPreview(page, { stores });
    await openTab(page, 'Settings');
    await pressControl(page, /^Linekept Plus/);
}

/** With large text, the checkout follows the last benefit instead of being a fixed footer. */
function captureCheckout(page: Page, name: string): Promise<void> {
    return captureScreen(page, name, page.getByText('Medium, large and lock screen.'));
}

test('purchase', async ({ page }) => {
    await openPaywall(page);
    await captureScreen(page, 'paywall');
    await captureCheckout(page, 'paywall-scrolled');
    await pressControl(page, 'Privacy');
    await captureScreen(page, 'privacy');
    await pressControl(page, 'Back');
    for (const outcome of ['cancelled', 'failed']) {
        await chooseInMenu(page, 'Purchase outcome', outcome);
        await pressControl(page, 'Start free trial');
        await captureCheckout(page, `paywall-${outcome}`);
    }
    await chooseInMenu(page, 'Purchase outcome', 'success');
    await pressControl(page, 'Start free trial');
    await captureScreen(page, 'paywall-success');
    await pressControl(page, 'Continue');
    await captureScreen(page, 'settings-trial');
    await pressControl(page, /^Linekept Plus/);
    await captureScreen(page, 'paywall-subscribed');
});

test('after a lapse', async ({ page }) => {
    await openPaywall(page, buildEntitlementStores('lapsed'));
    await expect(page.getByText('$2.99 a month')).toBeVisible();
    await pressControl(page, 'Restore purchase');
    await expect(page.getByText('No active subscription was found.')).toBeVisible();
    await captureCheckout(page, 'paywall-lapsed');
    await pressControl(page, 'Close');
    await captureScreen(page, 'settings-lapsed');
});

const OUTCOMES_BY_NAME = { loading: 'pending', 'no-offer': 'noOffer', offline: 'offline' };

for (const [name, outcome] of Object.entries(OUTCOMES_BY_NAME)) {
    test(`offer: ${name}`, async ({ page }) => {
        await openPaywall(page, { 'development.billing': { outcome } });
        await captureCheckout(page, `paywall-${name}`);
    });
}
