import type { Page } from '@playwright/test';

import { DEVICES, emulateDevice } from './devices';

/** Long enough for a list to measure again and for a sheet to finish moving. */
const LAYOUT_SETTLE_MS = 600;
const HIDE_DEVELOPMENT_MENU = '[aria-label="Development menu"] { display: none }';

/**
 * Saves the current screen as screenshots/<device>-<scheme>/<name>.png for each device in light and
 * dark. SCREENSHOT_VARIANTS, a regular expression over those directory names, selects fewer.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
    const variantPattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');
    for (const [deviceName, device] of Object.entries(DEVICES)) {
        for (const colorScheme of ['light', 'dark'] as const) {
            const variant = `${deviceName}-${colorScheme}`;
            if (!variantPattern.test(variant)) continue;
            await emulateDevice(page, device);
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(LAYOUT_SETTLE_MS);
            await page.screenshot({
                path: `screenshots/${variant}/${name}.png`,
                style: HIDE_DEVELOPMENT_MENU,
            });
        }
    }
    await emulateDevice(page, DEVICES.phone);
    await page.emulateMedia({ colorScheme: 'light' });
}
