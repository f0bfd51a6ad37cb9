import { expect, type Page, test } from '@playwright/test';

import { buildEntitlementStores } from '../support/plus';
import { chooseInMenu, openPreview, openTab, press } from '../support/preview';
import { captureScreen } from '../support/screenshots';

async function openPaywall(page: Page, stores?: Record<string, object>) {
    await openPreview(page, { stores });
    await openTab(page, 'Settings');
    await press(page, /^Linekept Plus/);
}

test('purchase', async ({ page }) => {
    await openPaywall(page);
    await captureScreen(page, 'paywall');
    await captureScreen(page, 'paywall-scrolled', page.getByText('Every widget size'));
    await press(page, 'Privacy');
    await captureScreen(page, 'privacy');
    await press(page, 'Back');
    for (const outcome of ['cancelled', 'failed', 'success']) {
        await chooseInMenu(page, 'Purchase outcome', outcome);
        await press(page, 'Start free trial');
        await captureScreen(page, `paywall-${outcome}`);
    }
    await press(page, 'Continue');
    await captureScreen(page, 'settings-trial');
    await press(page, /^Linekept Plus/);
    await captureScreen(page, 'paywall-subscribed');
});

test('after a lapse', async ({ page }) => {
    await openPaywall(page, buildEntitlementStores('lapsed'));
    await expect(page.getByText('$2.99 a month')).toBeVisible();
    await press(page, 'Restore purchase');
    await expect(page.getByText('No active subscription was found.')).toBeVisible();
    await captureScreen(page, 'paywall-lapsed');
    await press(page, 'Close');
    await captureScreen(page, 'settings-lapsed');
});

const OUTCOMES_BY_NAME = { loading: 'pending', 'no-offer': 'noOffer', offline: 'offline' };

for (const [name, outcome] of Object.entries(OUTCOMES_BY_NAME)) {
    test(`offer: ${name}`, async ({ page }) => {
        await openPaywall(page, { 'development.billing': { outcome } });
        await captureScreen(page, `paywall-${name}`);
    });
}
