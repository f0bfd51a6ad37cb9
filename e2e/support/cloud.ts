import { test as baseTest, expect, type Page } from '@playwright/test';

import { type Backend, startBackend } from '@dev/backend/startBackend';

import { openPreview, openTab, pressControl } from './preview';

type PreviewOptions = Parameters<typeof openPreview>[1];

export { expect };

/** A first run compiles the server. */
export const BACKEND_START_TIMEOUT_MS = 900_000;

/** `backend` is the real server, shared by the tests of one worker. */
export const test = baseTest.extend<object, { backend: Backend }>({
    backend: [
        // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
        async ({}, use, { project }) => {
            const backend = await startBackend({ allowedOrigins: [String(project.use.baseURL)] });
            await use(backend);
            await backend.stopBackend();
        },
        { scope: 'worker', timeout: BACKEND_START_TIMEOUT_MS },
    ],
});

/** Opens the preview with `backend` instead of its build settings. */
export function openConnectedPreview(page: Page, backend: Backend, options: PreviewOptions = {}) {
    const { apiUrl, issuer, clientId, scopes, audience } = backend;
    const settings = { apiUrl, issuer, clientId, scopes, audience };
    const stores = { ...options.stores, 'development.backend': { settings } };
    return openPreview(page, { ...options, stores });
}

/** Presses the button `name`, then chooses `accountId` on the provider's page. */
export async function signInWith(page: Page, name: string | RegExp, accountId: string) {
    const [popup] = await Promise.all([page.waitForEvent('popup'), pressControl(page, name)]);
    const closed = popup.waitForEvent('close', { timeout: 90_000 });
    await popup.getByRole('link', { name: accountId, exact: true }).click({ noWaitAfter: true });
    await closed;
}

/** Signs in to a subscriber's account, and ends on Settings. */
export async function openSignedInPreview(
    page: Page,
    backend: Backend,
    accountId: string,
    options?: PreviewOptions,
): Promise<void> {
    await openConnectedPreview(page, backend, options);
    await openTab(page, 'Settings');
    await signInWith(page, /^Account/, accountId);
    await expect(page.getByText(/^Active until/)).toBeVisible();
}

export async function openWireless(page: Page): Promise<void> {
    await openTab(page, 'Settings');
    await pressControl(page, 'Import');
    await pressControl(page, /^Wireless/);
}

/** Resolves to the code as the Wireless screen shows it, such as `ABCD-EFGH`. */
export async function requestPairingCode(page: Page): Promise<string> {
    await pressControl(page, 'Get a pairing code');
    return page.getByText(/^[0-9A-Z]{4}-[0-9A-Z]{4}$/).innerText();
}

/** Every record of My Library, the removed ones included. */
export function readLibrary(page: Page) {
    return page.evaluate(() => window.linekept.readLibrary());
}
