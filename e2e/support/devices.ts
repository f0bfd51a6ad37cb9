import type { Page } from '@playwright/test';

/** Window sizes and safe area insets. */
export const DEVICES = {
    phone: { width: 390, height: 844, top: 47, bottom: 34 },
    'small-phone': { width: 320, height: 640, top: 20, bottom: 0 },
    'tablet-portrait': { width: 820, height: 1180, top: 24, bottom: 20 },
    'tablet-landscape': { width: 1180, height: 820, top: 24, bottom: 20 },
};

export async function emulateDevice(page: Page, device: typeof DEVICES.phone): Promise<void> {
    const { width, height, ...insets } = device;
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
}
