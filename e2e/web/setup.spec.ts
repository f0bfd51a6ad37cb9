import { expect, type Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';

import { SECRET_MARKER } from '@dev/kobo/koboFixture';
import { writeKoboVolume } from '@dev/kobo/writeKoboVolume';
import { NICKEL_MENU_STAND_IN } from '@dev/testing/setupPage';

import { chooseFiles } from '../support/import';
import { pressControl } from '../support/preview';
import {
    acceptRisks,
    chooseArchive,
    expectCard,
    failNextWrite,
    NICKEL_MENU_FILES,
    openSetupPage,
    readPickerVolume,
    submitCode,
    syncFromEReader,
    test,
    writeFiles,
    writePickerVolume,
    type VolumeFiles,
} from '../support/setupPage';
import { visitSetupStates } from '../support/setupStates';
import { expectAccessible } from './accessibility';
import { createThreeBookFixture, downloadFile } from './exportPage';

// One worker, and so one server and one build, for the whole file.
test.describe.configure({ mode: 'default' });

test.beforeEach(({ page, setupSite }) => openSetupPage(page, setupSite.url));

async function chooseVolume(page: Page, files?: VolumeFiles) {
    await writePickerVolume(page, files);
    await pressControl(page, 'Choose eReader');
}

async function installUploader(page: Page, code: string) {
    await chooseVolume(page, NICKEL_MENU_FILES);
    await acceptRisks(page);
    await submitCode(page, code);
    await expectCard(page, 'Your eReader is ready');
}

async function reopenVolume(page: Page) {
    await page.reload();
    await pressControl(page, 'Choose eReader');
    await expectCard(page, 'Linekept is on this eReader');
}

test('installs the uploader and the supplied NickelMenu, and pairs the eReader', async ({
    page,
    account,
}) => {
    await chooseVolume(page);
    await expect(page.getByText('Kobo Libra Colour, software 4.45.23640')).toBeVisible();
    await acceptRisks(page);
    await chooseArchive(page);
    await submitCode(page, (await account.createCode()).toLowerCase().replace(/..../, '$&-'));

    await expectCard(page, 'Your eReader is ready');
    const files = await readPickerVolume(page);
    expect(Object.keys(files)).toEqual([
        '.adds/linekept/LICENSES',
        '.adds/linekept/config.json',
        '.adds/linekept/uploader',
        '.adds/nm/linekept',
        '.kobo/KoboRoot.tgz',
        '.kobo/version',
    ]);
    expect(files['.kobo/KoboRoot.tgz']?.equals(NICKEL_MENU_STAND_IN)).toBe(true);
    expect(await account.listPairings()).toMatchObject([
        { readerModel: 'Kobo Libra Colour', lastSyncAt: null },
    ]);
});

test('no request contains the serial number', async ({ page, account }) => {
    const requestTexts: string[] = [];
    page.on('request', (request) => requestTexts.push(request.url() + request.postData()));

    await installUploader(page, await account.createCode());

    expect(requestTexts.filter((text) => text.includes('4.45.23640'))).toHaveLength(2);
    expect(requestTexts.join()).not.toContain(SECRET_MARKER);
});

test('cannot continue without consent', async ({ page }) => {
    await chooseVolume(page);

    await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
    expect(Object.keys(await readPickerVolume(page))).toEqual(['.kobo/version']);
});

for (const [kernel, firmware, modelNumber, title] of [
    ['4.9.77', '4.45.23640', 691, 'This model can’t sync wirelessly'],
    ['4.1.15', '4.20.14622', 376, 'Update your eReader first'],
    ['4.9.77', '5.18.0', 390, 'This software can’t sync wirelessly'],
    ['3.0.35+', '4.38.23171', 378, 'This eReader is too old to sync wirelessly'],
] as const) {
    test(`refuses model ${modelNumber} with firmware ${firmware} and kernel ${kernel}`, async ({
        page,
    }) => {
        const hardwareId = `00000000-0000-0000-0000-000000000${modelNumber}`;

        await chooseVolume(page, { '.kobo/version': `N0,${kernel},${firmware},0,0,${hardwareId}` });

        await expectCard(page, title);
    });
}

test('explains a directory that is not an eReader', async ({ page }) => {
    await pressControl(page, 'Choose eReader');

    await expect(page.getByRole('alert')).toContainText('That isn’t a Kobo eReader');
});

test('refuses an archive with another hash', async ({ page }) => {
    await chooseVolume(page);
    await acceptRisks(page);

    await chooseArchive(page, NICKEL_MENU_STAND_IN.with(100, 0));

    await expect(page.getByRole('alert')).toContainText('That isn’t the right file');
});

test('a wrong code stays in the focused field and installs nothing', async ({ page }) => {
    await chooseVolume(page, NICKEL_MENU_FILES);
    await acceptRisks(page);

    await submitCode(page, 'AAAA-AAAA');

    await expect(page.getByRole('alert')).toContainText('That code didn’t work');
    await expect(page.getByLabel('Pairing code')).toHaveValue('AAAA-AAAA');
    await expect(page.getByLabel('Pairing code')).toBeFocused();
    expect(Object.keys(await readPickerVolume(page))).toEqual(['.adds/nm/doc', '.kobo/version']);
});

test('the same code works once the connection is back', async ({ page, context, account }) => {
    await chooseVolume(page, NICKEL_MENU_FILES);
    await acceptRisks(page);
    await expectCard(page, 'Pair with your account');
    await context.setOffline(true);
    await submitCode(page, await account.createCode());
    await expect(page.getByRole('alert')).toContainText('You’re offline');

    await context.setOffline(false);
    await pressControl(page, 'Pair and install');

    await expectCard(page, 'Your eReader is ready');
});

test('a failed write is retried without a second pairing', async ({ page, account }) => {
    await chooseVolume(page, NICKEL_MENU_FILES);
    await acceptRisks(page);
    await expectCard(page, 'Pair with your account');
    await failNextWrite(page);
    await submitCode(page, await account.createCode());
    await expectCard(page, 'Setup didn’t finish');

    await pressControl(page, 'Try again');

    await expectCard(page, 'Your eReader is ready');
    expect(await account.listPairings()).toHaveLength(1);
});

test('a page served in place of the uploader is not installed', async ({ page }) => {
    await page.route('**/uploader.bin', (route) =>
        route.fulfill({ contentType: 'text/html', body: '<p>Home</p>' }),
    );
    await chooseVolume(page);

    await acceptRisks(page);

    await expect(page.getByRole('alert')).toContainText('Couldn’t download the Linekept program');
});

test('Repair restores a damaged uploader and keeps the pairing', async ({ page, account }) => {
    await installUploader(page, await account.createCode());
    const [originalFiles, originalPairings] = [
        await readPickerVolume(page),
        await account.listPairings(),
    ];
    await writePickerVolume(page, { '.adds/linekept/uploader': '' });
    await reopenVolume(page);

    await pressControl(page, 'Repair');

    await expectCard(page, 'Your eReader is ready');
    const uploaderPath = '.adds/linekept/uploader';
    expect((await readPickerVolume(page))[uploaderPath]?.equals(originalFiles[uploaderPath]!)).toBe(
        true,
    );
    expect(await account.listPairings()).toEqual(originalPairings);
});

test('Repair asks for a code after the app unpaired the eReader', async ({ page, account }) => {
    await installUploader(page, await account.createCode());
    const [pairing] = await account.listPairings();
    await account.unpair(pairing!.id);
    await reopenVolume(page);

    await pressControl(page, 'Repair');

    await expectCard(page, 'Pair with your account');
});

test('Uninstall removes its own files and unpairs the eReader', async ({ page, account }) => {
    await installUploader(page, await account.createCode());
    await reopenVolume(page);

    await pressControl(page, 'Uninstall');
    await expectCard(page, 'Uninstall from this eReader?');
    await pressControl(page, 'Uninstall');

    await expectCard(page, 'Linekept was removed');
    expect(Object.keys(await readPickerVolume(page))).toEqual(['.adds/nm/doc', '.kobo/version']);
    expect(await account.listPairings()).toEqual([]);
});

test('the ZIP file sets up a volume that the browser refuses to open', async ({
    page,
    account,
}, testInfo) => {
    const volumeDirectory = testInfo.outputPath('KOBOeReader');
    await writeKoboVolume(volumeDirectory, createThreeBookFixture());
    await page.evaluate(() => {
        window.showDirectoryPicker = () => Promise.reject(new DOMException('', 'AbortError'));
    });
    await pressControl(page, 'Choose eReader');
    await expect(page.getByRole('alert')).toContainText('set up with a ZIP file');

    await pressControl(page, 'Set up with a ZIP file instead');
    await chooseFiles(page, 'Choose eReader', volumeDirectory);
    await acceptRisks(page);
    await chooseArchive(page);
    await submitCode(page, await account.createCode());
    const zip = await downloadFile(page, 'Save ZIP file');
    await writeFiles(volumeDirectory, unzipSync(await readFile(zip.path)));

    expect(await syncFromEReader(volumeDirectory)).toBe(
        'Sent the notes of 3 books.\nNow tap Refresh in the app.',
    );
});

test('every state passes axe', async ({ context, setupSite, account }, testInfo) => {
    test.slow();
    const page = await context.newPage();
    await visitSetupStates(page, {
        url: setupSite.url,
        createCode: account.createCode,
        volumeDirectory: testInfo.outputPath('KOBOeReader'),
        onState: (name) => test.step(name, () => expectAccessible(page)),
    });
});
