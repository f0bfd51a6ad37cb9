import { strToU8, zipSync } from 'fflate';

import type { UploaderAssets } from '../uploaderAssets';
import type { EReader } from './inspectVolume';
import type { VolumeWriter } from './setupVolume';
import * as layout from './volumeLayout';

export interface Installation {
    assets: UploaderAssets;
    configuration: layout.UploaderConfiguration;
    /** NickelMenu's verified archive, if it is to be installed. */
    archive: Uint8Array | null;
}

const TEMPORARY_PATH = '.kobo/linekept.partial';

/** In the order of writing: the menu entries appear only after the program that they start. */
function listFiles({ assets, configuration }: Installation): [path: string, bytes: Uint8Array][] {
    return [
        [layout.EXECUTABLE_PATH, assets.executable],
        [layout.LICENSES_PATH, assets.licenses],
        [layout.CONFIGURATION_PATH, strToU8(JSON.stringify(configuration, null, 4))],
        [layout.MENU_PATH, strToU8(layout.MENU_CONFIGURATION)],
    ];
}

async function writeVerifiedFile(writer: VolumeWriter, path: string, bytes: Uint8Array) {
    const storedBytes = new Uint8Array(await (await writer.writeFile(path, bytes)).arrayBuffer());
    if (
        storedBytes.length !== bytes.length ||
        storedBytes.some((byte, index) => byte !== bytes[index])
    ) {
        throw new Error(`the bytes read back from "${path}" differ from the bytes written`);
    }
}

export async function checkWriteAccess(writer: VolumeWriter): Promise<void> {
    await writeVerifiedFile(writer, TEMPORARY_PATH, Uint8Array.of(1));
    await writer.removeEntry(TEMPORARY_PATH);
}

/** Safe to repeat after a failure. */
export async function writeInstallation(
    writer: VolumeWriter,
    installation: Installation,
): Promise<void> {
    await writer.removeEntry(layout.MENU_SWAP_PATH);
    for (const [path, bytes] of listFiles(installation)) {
        await writeVerifiedFile(writer, path, bytes);
    }
    await writer.removeEntry(layout.NICKEL_MENU_UNINSTALL_PATH);
    if (installation.archive) {
        // The eReader would extract a partial archive as root, so it gets its name last.
        await writeVerifiedFile(writer, TEMPORARY_PATH, installation.archive);
        await writer.renameFile(TEMPORARY_PATH, layout.ARCHIVE_PATH);
    }
}

/**
 * The ZIP has no `.kobo` directory, because a file manager that replaces directories would delete
 * the user's notes with it. The user moves the archive there instead.
 */
export function createInstallationZip(installation: Installation): Blob {
    const files = Object.fromEntries(listFiles(installation));
    if (installation.archive) files[layout.ARCHIVE_FILE_NAME] = installation.archive;
    return new Blob([zipSync(files).slice()], { type: 'application/zip' });
}

/** NickelMenu stays if the user installed it, or if another program uses it. */
export function canRemoveNickelMenu({
    volume,
    configuration,
    hasOtherMenuFiles,
}: EReader): boolean {
    return (
        volume.writer !== null &&
        configuration?.isNickelMenuInstalledBySetup === true &&
        !hasOtherMenuFiles
    );
}

export async function removeInstallation(writer: VolumeWriter): Promise<void> {
    await writer.removeEntry(layout.MENU_PATH);
    await writer.removeEntry(layout.MENU_SWAP_PATH);
    await writer.removeEntry(layout.UPLOADER_DIRECTORY);
    await writer.removeEntry(TEMPORARY_PATH);
}

export async function removeNickelMenu(writer: VolumeWriter, eReader: EReader): Promise<void> {
    if (eReader.pendingArchive === 'nickelMenu') await writer.removeEntry(layout.ARCHIVE_PATH);
    if (!eReader.hasNickelMenu) return;
    await writeVerifiedFile(writer, layout.NICKEL_MENU_UNINSTALL_PATH, new Uint8Array());
    // If this file stayed, a later setup would take NickelMenu to be installed.
    await writer.removeEntry(layout.NICKEL_MENU_DOC_PATH);
}
