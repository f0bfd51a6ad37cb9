import { parseVersionFile } from '@/services/kobo/versionFile';
import type { Hasher } from '@/services/system';

import type { BrowserDirectory } from '../../export/browserDirectory';
import type { DeviceInfo } from '../setupApi';
import { readNickelMenuArchive } from './nickelMenu';
import type { SetupVolume } from './setupVolume';
import * as layout from './volumeLayout';

/** What the setup page found on a volume. */
export interface EReader {
    volume: SetupVolume;
    device: DeviceInfo;
    model: string | null;
    hasUploaderFiles: boolean;
    /** Null when the file is missing or damaged. */
    configuration: layout.UploaderConfiguration | null;
    hasNickelMenu: boolean;
    hasNickelMenuUninstallFlag: boolean;
    hasOtherMenuFiles: boolean;
    /** The archive that the eReader will install after it is ejected. */
    pendingArchive: 'nickelMenu' | 'other' | null;
}

const KNOWN_MENU_PATHS = [
    layout.MENU_PATH,
    layout.MENU_SWAP_PATH,
    layout.NICKEL_MENU_DOC_PATH,
    layout.NICKEL_MENU_UNINSTALL_PATH,
];

async function hasEntry(directory: BrowserDirectory, path: string): Promise<boolean> {
    const names = path.split('/');
    for (const [index, name] of names.entries()) {
        const siblingNames = await directory.listNames(names.slice(0, index).join('/'));
        if (!siblingNames.includes(name)) return false;
    }
    return true;
}

async function findFile(directory: BrowserDirectory, path: string): Promise<Blob | null> {
    return (await hasEntry(directory, path)) ? directory.getFile(path) : null;
}

async function listMenuPaths(directory: BrowserDirectory): Promise<string[]> {
    if (!(await hasEntry(directory, layout.NICKEL_MENU_DIRECTORY))) return [];
    const names = await directory.listNames(layout.NICKEL_MENU_DIRECTORY);
    // NickelMenu ignores hidden files, such as the ._* files that macOS writes.
    return names
        .filter((name) => !name.startsWith('.'))
        .map((name) => `${layout.NICKEL_MENU_DIRECTORY}/${name}`);
}

async function readConfiguration(directory: BrowserDirectory) {
    const text = await (await findFile(directory, layout.CONFIGURATION_PATH))?.text();
    try {
        return layout.configurationSchema.parse(JSON.parse(text ?? ''));
    } catch {
        return null;
    }
}

async function identifyPendingArchive(directory: BrowserDirectory, hasher: Hasher) {
    const file = await findFile(directory, layout.ARCHIVE_PATH);
    if (!file) return null;
    return (await readNickelMenuArchive(file, hasher)) ? 'nickelMenu' : 'other';
}

/** Resolves to null if `volume` is not the root of an eReader. Writes nothing. */
export async function inspectVolume(volume: SetupVolume, hasher: Hasher): Promise<EReader | null> {
    const { directory } = volume;
    const versionFile = await findFile(directory, layout.VERSION_PATH);
    const version = versionFile && parseVersionFile(await versionFile.text());
    if (!version) return null;

    const { model, ...device } = version;
    const menuPaths = await listMenuPaths(directory);
    return {
        volume,
        device,
        model,
        hasUploaderFiles:
            menuPaths.includes(layout.MENU_PATH) ||
            (await hasEntry(directory, layout.UPLOADER_DIRECTORY)),
        configuration: await readConfiguration(directory),
        hasNickelMenu: menuPaths.includes(layout.NICKEL_MENU_DOC_PATH),
        hasNickelMenuUninstallFlag: menuPaths.includes(layout.NICKEL_MENU_UNINSTALL_PATH),
        hasOtherMenuFiles: menuPaths.some((path) => !KNOWN_MENU_PATHS.includes(path)),
        pendingArchive: await identifyPendingArchive(directory, hasher),
    };
}
