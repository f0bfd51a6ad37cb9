import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { EReaderVolume } from '@/services/kobo/eReaderVolume';

import { openWasmConnection } from '../sqlite/wasmConnection';
import type { BrowserDirectory } from './browserDirectory';

export function createBrowserVolume(
    sqlite: Sqlite3Static,
    directory: BrowserDirectory,
): EReaderVolume {
    async function readBytes(filePath: string): Promise<Uint8Array> {
        const file = await directory.getFile(filePath);
        return new Uint8Array(await file.arrayBuffer());
    }

    return {
        listNames: directory.listNames,
        getByteCount: async (filePath) => (await directory.getFile(filePath)).size,
        readBytes,
        async openDatabaseCopy(databasePath, sidecarSuffixes) {
            const readSidecar = async (suffix: string) =>
                sidecarSuffixes.includes(suffix) ? readBytes(databasePath + suffix) : undefined;
            return openWasmConnection(sqlite, {
                database: await readBytes(databasePath),
                wal: await readSidecar('-wal'),
                journal: await readSidecar('-journal'),
            });
        },
    };
}
