import type { Hasher } from '@/services/system';
import { createKoboFixture } from '@dev/kobo/koboFixture';
import { nodeHasher } from '@dev/node/nodeHasher';

import { createDirectoryFromPaths } from '../../web/export/browserDirectory';
import { NICKEL_MENU_RELEASE } from '../../web/setup/install/nickelMenu';
import type { SetupVolume, VolumeWriter } from '../../web/setup/install/setupVolume';
import type { SetupApi } from '../../web/setup/setupApi';
import { SetupError } from '../../web/setup/setupError';

export const VALID_CODE = 'ABCD2345';

/** NickelMenu is not in this repository. These bytes have the size of its archive. */
export const NICKEL_MENU_STAND_IN = new Uint8Array(NICKEL_MENU_RELEASE.archiveByteCount).fill(7);

/** Gives `NICKEL_MENU_STAND_IN` the hash of the real archive. */
export const standInHasher: Hasher = {
    ...nodeHasher,
    hashBytes: async (bytes) =>
        Buffer.from(bytes).equals(NICKEL_MENU_STAND_IN)
            ? NICKEL_MENU_RELEASE.archiveSha256
            : nodeHasher.hashBytes(bytes),
};

export function createFakeSetupApi(): SetupApi & { tokens: Set<string> } {
    const tokens = new Set<string>();
    let tokenCount = 0;
    return {
        tokens,
        url: 'https://api.invalid',
        fetchIneligibilityReason: async () => null,
        async pairDevice(code) {
            if (code !== VALID_CODE) throw new SetupError('invalidPairingCode');
            const token = `token${++tokenCount}`;
            tokens.add(token);
            return token;
        },
        checkIsPaired: async (token) => tokens.has(token),
        revokeToken: async (token) => void tokens.delete(token),
    };
}

interface MemoryVolume extends SetupVolume {
    files: Map<string, Uint8Array>;
    /** In order, with the new path of each renamed file. */
    writtenPaths: string[];
    /** A write to this path loses its last byte. */
    damagedPath: string | null;
    listPaths(): string[];
    readText(path: string): string;
}

/** An eligible eReader with `extraFiles`. */
export function createMemoryVolume(extraFiles: Record<string, string | Uint8Array>): MemoryVolume {
    const { files } = createKoboFixture();
    for (const [path, contents] of Object.entries(extraFiles))
        files.set(path, Buffer.from(contents));

    const toBlob = (bytes: Uint8Array) => new Blob([bytes.slice()]);
    const writer: VolumeWriter = {
        async writeFile(path, bytes) {
            const storedBytes = path === volume.damagedPath ? bytes.slice(0, -1) : bytes;
            files.set(path, storedBytes);
            volume.writtenPaths.push(path);
            return toBlob(storedBytes);
        },
        async renameFile(path, newPath) {
            await writer.writeFile(newPath, files.get(path) ?? new Uint8Array());
            files.delete(path);
        },
        async removeEntry(path) {
            for (const filePath of files.keys()) {
                if (`${filePath}/`.startsWith(`${path}/`)) files.delete(filePath);
            }
        },
    };
    const volume: MemoryVolume = {
        files,
        writer,
        writtenPaths: [],
        damagedPath: null,
        get directory() {
            return createDirectoryFromPaths(
                new Map([...files].map(([path, bytes]) => [path, toBlob(bytes)])),
            );
        },
        listPaths: () => [...files.keys()].sort(),
        readText: (path) => new TextDecoder().decode(files.get(path)),
    };
    return volume;
}
