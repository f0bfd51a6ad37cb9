import { expect, type Page } from '@playwright/test';

import type { Book, Note } from '@/types/library';

import { DEVICES, emulateDevice } from './devices';

interface PreviewOptions {
    records?: { books: Book[]; notes: Note[] };
    /** Initial state of persisted stores, by store name. */
    stores?: Record<string, object>;
    isFirstLaunch?: boolean;
}

/** Opens the app in the browser preview, and waits for its first screen. */
export async function openPreview(
    page: Page,
    { records, stores, isFirstLaunch = false }: PreviewOptions = {},
): Promise<void> {
    const settings = { hasSeenOnboarding: !isFirstLaunch, ...stores?.settings };
    await page.addInitScript(
        (statesByName) => {
            for (const [name, state] of Object.entries(statesByName)) {
                localStorage[`linekept.${name}`] ??= JSON.stringify({ state, version: 1 });
            }
        },
        { ...stores, settings },
    );
    await emulateDevice(page, DEVICES.phone);
    await page.goto('/?frame=off');
    await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
    if (records) await page.evaluate((seed) => window.linekept.seedLibrary(seed), records);
}

/** Closes and reopens the app. */
export async function reopenPreview(page: Page): Promise<void> {
    await page.evaluate(() => window.linekept.saveLibrary());
    await page.reload();
}

/** Clicks the control with this role and accessible name. A string must match the whole name. */
export function pressControl(
    page: Page,
    name: string | RegExp,
    role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> {
    return page.getByRole(role, { name, exact: true }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
    return pressControl(page, name, 'tab');
}

/** Opens the development menu, clicks `choice` in its section `title`, and closes it. */
export async function chooseInMenu(page: Page, title: string | RegExp, choice: string) {
    await pressControl(page, 'Development menu');
    await page.getByRole('group', { name: title }).getByLabel(choice, { exact: true }).click();
    await pressControl(page, 'Close menu');
}
