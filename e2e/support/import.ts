import type { FileChooser, Page } from '@playwright/test';

import { pressControl } from './preview';

/** Clicks `buttonName`, which opens a file input, and gives it `files`. */
export async function chooseFiles(
    page: Page,
    buttonName: string,
    files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
    const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressControl(page, buttonName),
    ]);
    await chooser.setFiles(files);
}

/** From Choose Import, picks the preview's volume `choice`, such as "Sample eReader". */
export async function importVolume(page: Page, choice: string): Promise<void> {
    await pressControl(page, /^Cable/);
    await pressControl(page, 'Choose my eReader');
    await pressControl(page, choice);
}

/** From Choose Import, imports `rootDirectory` by cable. */
export async function importDirectory(page: Page, rootDirectory: string): Promise<void> {
    await pressControl(page, /^Cable/);
    await pressControl(page, 'Choose my eReader');
    await chooseFiles(page, 'A directory on this computer', rootDirectory);
}

/** From Choose Import, imports the export file at `filePath`. */
export async function importFile(page: Page, filePath: string): Promise<void> {
    await pressControl(page, /^File/);
    await chooseFiles(page, 'Choose the file', filePath);
}

export function createJsonFile(text: string) {
    return { name: 'export.json', mimeType: 'application/json', buffer: Buffer.from(text) };
}
