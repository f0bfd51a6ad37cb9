import { expect, type Page } from '@playwright/test';

import { createKoboFixture } from '@dev/kobo/koboFixture';

import { chooseFiles } from './import';
import { pressControl } from './preview';
import {
    acceptRisks,
    chooseArchive,
    expectCard,
    failNextWrite,
    NICKEL_MENU_FILES,
    openSetupPage,
    submitCode,
    writeFiles,
    writePickerVolume,
} from './setupPage';

interface StateOptions {
    url: string;
    createCode(): Promise<string>;
    /** An empty directory for the volume of the ZIP path. */
    volumeDirectory: string;
    onState(name: string): Promise<void>;
}

const FIRMWARE_5_VERSION = 'N0,4.9.77,5.18.0,0,0,00000000-0000-0000-0000-000000000390';

/** Brings the setup page into each of its states, for screenshots and accessibility checks. */
export async function visitSetupStates(
    page: Page,
    { url, createCode, volumeDirectory, onState }: StateOptions,
): Promise<void> {
    async function reportCard(name: string, title: string) {
        await expectCard(page, title);
        await onState(name);
    }

    async function reportFailure(name: string) {
        await expect(page.getByRole('alert')).toBeVisible();
        await onState(name);
    }

    await openSetupPage(page, url);
    await reportCard('start', 'Connect your eReader');
    await pressControl(page, 'Choose eReader');
    await reportFailure('not-an-ereader');

    await writePickerVolume(page, { '.kobo/version': FIRMWARE_5_VERSION });
    const { promise: busyStateReported, resolve } = Promise.withResolvers<void>();
    await page.route('**/eligibility', (route) => busyStateReported.then(() => route.continue()));
    await pressControl(page, 'Choose eReader');
    await expect(page.getByRole('status')).toContainText('One moment');
    await onState('busy');
    resolve();
    await reportCard('ineligible', 'This software can’t sync wirelessly');

    await pressControl(page, 'Start over');
    await writePickerVolume(page);
    await pressControl(page, 'Choose eReader');
    await reportCard('consent', 'This eReader can sync wirelessly');
    await acceptRisks(page);
    await reportCard('archive', 'Get NickelMenu');
    await chooseArchive(page, Uint8Array.of(1));
    await reportFailure('wrong-archive');
    await chooseArchive(page);
    await reportCard('code', 'Pair with your account');
    await submitCode(page, 'K7QM-2XDA');
    await reportFailure('wrong-code');
    await failNextWrite(page);
    await submitCode(page, await createCode());
    await reportCard('write-failed', 'Setup didn’t finish');
    await pressControl(page, 'Try again');
    await reportCard('installed', 'Your eReader is ready');

    await pressControl(page, 'Start over');
    await writePickerVolume(page, NICKEL_MENU_FILES);
    await pressControl(page, 'Choose eReader');
    await reportCard('manage', 'Linekept is on this eReader');
    await pressControl(page, 'Uninstall');
    await reportCard('confirm-uninstall', 'Uninstall from this eReader?');
    await pressControl(page, 'Uninstall');
    await reportCard('uninstalled', 'Linekept was removed');

    await page.evaluate(() => Reflect.deleteProperty(window, 'showDirectoryPicker'));
    await pressControl(page, 'Start over');
    await onState('unsupported-browser');
    await pressControl(page, 'Set up with a ZIP file instead');
    await reportCard('zip-start', 'Set up with a ZIP file');
    await writeFiles(volumeDirectory, Object.fromEntries(createKoboFixture().files));
    await chooseFiles(page, 'Choose eReader', volumeDirectory);
    await acceptRisks(page);
    await chooseArchive(page);
    await submitCode(page, await createCode());
    await reportCard('zip-ready', 'Your ZIP file is ready');

    await pressControl(page, 'Start over');
    await pressControl(page, 'Set up with a ZIP file instead');
    await writeFiles(volumeDirectory, { '.adds/nm/linekept': '' });
    await chooseFiles(page, 'Choose eReader', volumeDirectory);
    await pressControl(page, 'Uninstall');
    await expectCard(page, 'Uninstall from this eReader?');
    await pressControl(page, 'Uninstall');
    await reportCard('zip-uninstalled', 'Finish uninstalling');
}
