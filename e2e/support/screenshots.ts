import type { Locator, Page } from '@playwright/test';

import { DEVICES, emulateDevice } from './devices';
import { runWithFontScale } from './fontScale';

/** A screen whose markup is unchanged for this long has finished loading and moving. */
const QUIET_PERIOD_MS = 250;
const MAX_QUIET_PERIOD_COUNT = 12;
const HIDE_DEVELOPMENT_MENU = '[aria-label="Development menu"] { display: none }';

interface Variant {
    device: typeof DEVICES.phone;
    colorScheme?: 'light' | 'dark';
    language?: 'zh-Hant';
    fontScale?: number;
}

const VARIANTS: Record<string, Variant> = {
    ...Object.fromEntries(
        Object.entries(DEVICES).flatMap(([deviceName, device]) => [
            [`${deviceName}-light`, { device }],
            [`${deviceName}-dark`, { device, colorScheme: 'dark' }],
        ]),
    ),
    'phone-large-text': { device: DEVICES.phone, fontScale: 2 },
    'small-phone-chinese': { device: DEVICES['small-phone'], language: 'zh-Hant' },
};

/** Sheets and toasts move by inline styles, so their positions are part of the markup. */
function readMarkup(page: Page): Promise<string> {
    // Playwright hides a text field's caret for a screenshot, and leaves an empty attribute.
    return page.evaluate(() => document.body.innerHTML.replaceAll(' style=""', ''));
}

/** Returns the settled markup, or null for a screen that keeps changing, such as an import's. */
async function waitUntilSettled(page: Page): Promise<string | null> {
    for (let periodCount = 0; periodCount < MAX_QUIET_PERIOD_COUNT; periodCount += 1) {
        const markup = await readMarkup(page);
        await page.waitForTimeout(QUIET_PERIOD_MS);
        if (markup === (await readMarkup(page))) return markup;
    }
    return null;
}

/** Takes the screenshot again if the screen changed meanwhile, as when a toast starts to leave. */
export async function takeSettledScreenshot(page: Page, path?: string): Promise<Buffer> {
    const markup = await waitUntilSettled(page);
    const screenshot = await page.screenshot({ path, style: HIDE_DEVELOPMENT_MENU });
    if (markup === null || markup === (await readMarkup(page))) return screenshot;
    await waitUntilSettled(page);
    return page.screenshot({ path, style: HIDE_DEVELOPMENT_MENU });
}

async function applyVariant(page: Page, { device, colorScheme = 'light', language }: Variant) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate((value) => window.linekept.setLanguage(value ?? 'system'), language);
    await emulateDevice(page, device);
}

/**
 * Saves the current screen as screenshots/<variant>/<name>.png, with `scrollTarget` scrolled into
 * view. SCREENSHOT_VARIANTS, a regular expression over the variant names, selects fewer.
 */
export async function captureScreen(
    page: Page,
    name: string,
    scrollTarget?: Locator,
): Promise<void> {
    // Resolved once, because its English text does not match in Chinese.
    const scrollElement = await scrollTarget?.elementHandle();

    async function saveScreenshot(variantName: string) {
        if (scrollElement) {
            await waitUntilSettled(page);
            await scrollElement.evaluate((element) => element.scrollIntoView({ block: 'center' }));
        }
        await takeSettledScreenshot(page, `screenshots/${variantName}/${name}.png`);
    }

    const variantPattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');
    // Resizing the window while a sheet opens would interrupt it.
    await waitUntilSettled(page);
    for (const [variantName, variant] of Object.entries(VARIANTS)) {
        if (!variantPattern.test(variantName)) continue;
        await applyVariant(page, variant);
        if (variant.fontScale) {
            await runWithFontScale(page, variant.fontScale, () => saveScreenshot(variantName));
        } else {
            await saveScreenshot(variantName);
        }
    }
    await applyVariant(page, { device: DEVICES.phone });
}
