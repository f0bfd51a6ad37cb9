import { test as base, expect, type Page } from '@playwright/test';
import { execFile } from 'node:child_process';
import { chmod, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import type { components } from '@/services/api/schema.generated';
import type { Backend } from '@dev/backend/startBackend';
import { createKoboFixture } from '@dev/kobo/koboFixture';
import { NICKEL_MENU_STAND_IN } from '@dev/testing/setupPage';

import { NICKEL_MENU_RELEASE } from '../../web/setup/install/nickelMenu';
import { pressControl } from './preview';
import { startSetupSite, type SetupSite } from './setupSite';

export type VolumeFiles = Record<string, string | Uint8Array>;

export const NICKEL_MENU_FILES = { '.adds/nm/doc': 'NickelMenu' };

export const test = base.extend<{ account: Account }, { setupSite: SetupSite }>({
    setupSite: [
        // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
        async ({}, use, { project }) => {
            const site = await startSetupSite([new URL(project.use.baseURL ?? '').origin]);
            await use(site);
            await site.stopSite();
        },
        // A first run compiles the server and the uploader.
        { scope: 'worker', timeout: 1_800_000 },
    ],
    account: async ({ setupSite }, use) => use(await createAccount(setupSite.backend)),
});

type Account = Awaited<ReturnType<typeof createAccount>>;

/** A subscriber who does through the API what the app's Wireless screen does. */
async function createAccount(backend: Backend) {
    const { accessToken } = await backend.createSubscriber();
    async function sendRequest(method: string, route: string): Promise<Response> {
        const headers = { Authorization: `Bearer ${accessToken}` };
        const response = await fetch(`${backend.apiUrl}/wireless/${route}`, { method, headers });
        expect(response.ok, `${method} ${route}`).toBe(true);
        return response;
    }
    return {
        createCode: async (): Promise<string> =>
            (await (await sendRequest('POST', 'pairing-codes')).json()).code,
        listPairings: async (): Promise<components['schemas']['Pairing'][]> =>
            (await (await sendRequest('GET', 'pairings')).json()).pairings,
        unpair: (pairingId: string) => sendRequest('DELETE', `pairings/${pairingId}`),
    };
}

/**
 * Opens the setup page with stand-ins for what a headless browser lacks: the directory picker
 * returns the origin's private file system, and `NICKEL_MENU_STAND_IN` has the real archive's hash.
 */
export async function openSetupPage(page: Page, url: string): Promise<void> {
    await page.addInitScript(
        ({ archiveSha256, archiveByteCount, fillByte }) => {
            window.showDirectoryPicker = () => navigator.storage.getDirectory();
            const computeDigest = crypto.subtle.digest.bind(crypto.subtle);
            const archiveDigest = Uint8Array.from(archiveSha256.match(/../g) ?? [], (hex) =>
                parseInt(hex, 16),
            );
            crypto.subtle.digest = async (algorithm, data) => {
                const isStandIn =
                    data instanceof Uint8Array &&
                    data.length === archiveByteCount &&
                    data.every((byte) => byte === fillByte);
                return isStandIn ? archiveDigest.buffer : computeDigest(algorithm, data);
            };
        },
        { ...NICKEL_MENU_RELEASE, fillByte: NICKEL_MENU_STAND_IN[0] },
    );
    await page.goto(url);
}

/** Puts an eligible eReader's version file, and `files`, behind the directory picker. */
export async function writePickerVolume(page: Page, files: VolumeFiles = {}): Promise<void> {
    const entries = Object.entries({ ...Object.fromEntries(createKoboFixture().files), ...files });
    await page.evaluate(
        async (fileEntries) => {
            for (const [filePath, bytes] of fileEntries) {
                const names = filePath.split('/');
                const fileName = names.pop() ?? '';
                let directory = await navigator.storage.getDirectory();
                for (const name of names)
                    directory = await directory.getDirectoryHandle(name, { create: true });
                const fileHandle = await directory.getFileHandle(fileName, { create: true });
                await new Blob([Uint8Array.from(bytes)])
                    .stream()
                    .pipeTo(await fileHandle.createWritable());
            }
        },
        entries.map(([filePath, contents]) => [filePath, [...Buffer.from(contents)]] as const),
    );
}

/** Resolves to every file behind the directory picker, in the order of their paths. */
export async function readPickerVolume(page: Page): Promise<Record<string, Buffer>> {
    const entries = await page.evaluate(async () => {
        const dataUrlEntries: [string, string][] = [];
        const root = await navigator.storage.getDirectory();
        const directories = new Map([['', root]]);
        for (const [prefix, directory] of directories) {
            for await (const [name, handle] of directory) {
                if (handle instanceof FileSystemDirectoryHandle) {
                    directories.set(`${prefix}${name}/`, handle);
                    continue;
                }
                const reader = new FileReader();
                reader.readAsDataURL(await (await directory.getFileHandle(name)).getFile());
                await new Promise((resolve) => (reader.onload = resolve));
                dataUrlEntries.push([prefix + name, String(reader.result)]);
            }
        }
        return dataUrlEntries.sort();
    });
    return Object.fromEntries(
        entries.map(([filePath, dataUrl]) => [
            filePath,
            Buffer.from(dataUrl.split(',')[1] ?? '', 'base64'),
        ]),
    );
}

export async function writeFiles(directory: string, files: VolumeFiles): Promise<void> {
    for (const [filePath, contents] of Object.entries(files)) {
        await mkdir(path.dirname(path.join(directory, filePath)), { recursive: true });
        await writeFile(path.join(directory, filePath), contents);
    }
}

export async function acceptRisks(page: Page): Promise<void> {
    await page.getByLabel('I understand the risk').check();
    await pressControl(page, 'Continue');
}

export async function chooseArchive(
    page: Page,
    bytes: Uint8Array = NICKEL_MENU_STAND_IN,
): Promise<void> {
    const fileChooser = page.waitForEvent('filechooser');
    await pressControl(page, 'Choose KoboRoot.tgz');
    const file = { name: 'KoboRoot.tgz', mimeType: 'application/gzip', buffer: Buffer.from(bytes) };
    await (await fileChooser).setFiles(file);
}

export async function submitCode(page: Page, code: string): Promise<void> {
    await page.getByLabel('Pairing code').fill(code);
    await page.getByLabel('Pairing code').press('Enter');
}

export function expectCard(page: Page, title: string): Promise<void> {
    return expect(page.getByRole('heading', { level: 2 })).toHaveText(title);
}

/** Makes the next write to the volume fail, as when the cable is pulled. */
export async function failNextWrite(page: Page): Promise<void> {
    await page.evaluate(() => {
        const { prototype } = FileSystemFileHandle;
        const { createWritable } = prototype;
        prototype.createWritable = () => {
            prototype.createWritable = createWritable;
            return Promise.reject(new DOMException('the volume is gone', 'NotFoundError'));
        };
    });
}

/** Taps "Sync highlights", waits for it to end, and resolves to the text of "Sync result". */
export async function syncFromEReader(volumeDirectory: string): Promise<string> {
    const executablePath = path.join(volumeDirectory, '.adds/linekept/uploader');
    // On the eReader's FAT volume every file is executable.
    await chmod(executablePath, 0o755);
    const env = { ...process.env, TMPDIR: path.dirname(volumeDirectory) };
    // A failed sync exits with 1 and explains itself in the result.
    await new Promise((resolve) =>
        execFile(executablePath, ['sync', volumeDirectory], { env }, resolve),
    );
    return (await promisify(execFile)(executablePath, ['status'], { env })).stdout.trim();
}
