import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { pressControl } from '../support/preview';
import {
    acceptRisks,
    expectCard,
    openSetupPage,
    writeFiles,
    writePickerVolume,
} from '../support/setupPage';
import { runWithEnvironment, WEB_DIRECTORY } from '../support/setupSite';
import { expectAccessible } from './accessibility';
import { startSite } from './site';

const ELF_MACHINE_ARM = 40;
const ELF_MACHINE_X86_64 = 62;

function createElfHeader(machine: number): Buffer {
    const header = Buffer.alloc(20);
    header.write('\x7fELF');
    header.writeUInt16LE(machine, 18);
    return header;
}

async function buildRelease(uploaderFiles: Record<string, string | Buffer>): Promise<string> {
    const { build } = await import('vite');
    const uploaderDirectory = test.info().outputPath('uploader');
    const outDir = test.info().outputPath('site');
    await writeFiles(uploaderDirectory, uploaderFiles);
    await runWithEnvironment({ UPLOADER_DIRECTORY: uploaderDirectory }, () =>
        build({ root: WEB_DIRECTORY, logLevel: 'silent', build: { outDir } }),
    );
    return outDir;
}

test('the release build includes the ARM uploader', async () => {
    const uploader = createElfHeader(ELF_MACHINE_ARM);

    const outDir = await buildRelease({ uploader, LICENSES: 'MIT' });

    expect(await readFile(`${outDir}/setup/uploader.bin`)).toEqual(uploader);
});

test('the release build fails without the uploader', async () => {
    await expect(buildRelease({})).rejects.toThrow('npm run build:uploader');
});

test('the release build fails with an uploader for another processor', async () => {
    const uploader = createElfHeader(ELF_MACHINE_X86_64);

    await expect(buildRelease({ uploader, LICENSES: 'MIT' })).rejects.toThrow('no ARM build');
});

test('a build without the API’s address says that setup is unavailable', async ({ page }) => {
    const site = await runWithEnvironment({ EXPO_PUBLIC_API_URL: '' }, () => startSite(['setup']));
    try {
        await page.goto(`${site.url}setup/`);

        await expectCard(page, 'Wireless setup isn’t available here');
        await expectAccessible(page);
    } finally {
        await site.stopSite();
    }
});

test('in development the page says how to build the uploader, then finds it', async ({ page }) => {
    const { createServer } = await import('vite');
    const uploaderDirectory = test.info().outputPath('uploader');
    const environment = {
        NODE_ENV: 'development',
        UPLOADER_DIRECTORY: uploaderDirectory,
        EXPO_PUBLIC_API_URL: 'http://localhost/api',
    };
    const server = await runWithEnvironment(environment, () =>
        createServer({
            root: WEB_DIRECTORY,
            cacheDir: test.info().outputPath('cache'),
            logLevel: 'silent',
            server: { port: 0, watch: null },
        }),
    );
    try {
        await server.listen();
        await page.route('http://localhost/api/**', (route) =>
            route.fulfill({ json: { reason: null } }),
        );
        await openSetupPage(page, `${server.resolvedUrls?.local[0]}setup/`);
        await writePickerVolume(page);
        await pressControl(page, 'Choose eReader');
        await acceptRisks(page);
        await expect(page.getByRole('alert')).toContainText('npm run build:uploader');

        await writeFiles(uploaderDirectory, { uploader: 'binary', LICENSES: 'MIT' });
        await pressControl(page, 'Continue');

        await expect(page.getByRole('heading', { name: 'Get NickelMenu' })).toBeVisible();
    } finally {
        await server.close();
    }
});
