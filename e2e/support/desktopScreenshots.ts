import type { Page } from '@playwright/test';

/** Saves a desktop page as screenshots/desktop-<scheme>/<name>.png, in light and dark. */
export async function capturePage(page: Page, name: string): Promise<void> {
    await page.mouse.move(0, 0);
    await page.evaluate(() => document.fonts.ready);
    for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.screenshot({
            path: `screenshots/desktop-${colorScheme}/${name}.png`,
            fullPage: true,
        });
    }
}
