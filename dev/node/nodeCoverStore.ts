import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { CoverStore } from '@/services/covers/coverStore';

const EXTENSION = '.jpg';

export function createNodeCoverStore(directory: string): CoverStore {
    const getPath = (coverHash: string) => join(directory, coverHash + EXTENSION);
    return {
        async saveCover(coverHash, jpegBytes) {
            const path = getPath(coverHash);
            if (existsSync(path)) return;
            await mkdir(directory, { recursive: true });
            await writeFile(`${path}.partial`, jpegBytes);
            await rename(`${path}.partial`, path);
        },
        readCover: async (coverHash) =>
            existsSync(getPath(coverHash)) ? readFile(getPath(coverHash)) : null,
        getUri: (coverHash) => pathToFileURL(getPath(coverHash)).href,
        async listHashes() {
            const names = existsSync(directory) ? await readdir(directory) : [];
            return names
                .filter((name) => name.endsWith(EXTENSION))
                .map((name) => basename(name, EXTENSION));
        },
        async removeCovers(coverHashes) {
            for (const coverHash of coverHashes) await rm(getPath(coverHash), { force: true });
        },
        clearCovers: () => rm(directory, { recursive: true, force: true }),
    };
}
