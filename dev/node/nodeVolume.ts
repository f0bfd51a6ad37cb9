import { chmod, copyFile, mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { EReaderVolume } from '@/services/kobo/eReaderVolume';

import { openNodeDatabase } from './nodeDatabase';

export function createNodeVolume(rootDirectory: string, cacheDirectory = tmpdir()): EReaderVolume {
    return {
        listNames: (directoryPath) => readdir(join(rootDirectory, directoryPath)),
        getByteCount: async (filePath) => (await stat(join(rootDirectory, filePath))).size,
        readBytes: (filePath) => readFile(join(rootDirectory, filePath)),
        async openDatabaseCopy(databasePath, sidecarSuffixes) {
            const copyDirectory = await mkdtemp(join(cacheDirectory, 'linekept-ereader-'));
            const deleteCopy = () => rm(copyDirectory, { recursive: true, force: true });
            const copyPath = join(copyDirectory, 'copy.sqlite');
            try {
                for (const suffix of ['', ...sidecarSuffixes]) {
                    await copyFile(join(rootDirectory, databasePath + suffix), copyPath + suffix);
                    // copyFile keeps the mode, and SQLite writes to the copy to apply a journal.
                    await chmod(copyPath + suffix, 0o600);
                }
                const connection = openNodeDatabase(copyPath);
                return { ...connection, close: () => connection.close().finally(deleteCopy) };
            } catch (error) {
                await deleteCopy();
                throw error;
            }
        },
    };
}
