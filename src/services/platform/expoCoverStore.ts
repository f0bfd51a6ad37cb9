import { Directory, File, Paths } from 'expo-file-system';

import type { CoverStore } from '@/services/covers/coverStore';

const EXTENSION = '.jpg';

export function createExpoCoverStore(): CoverStore {
    // iOS moves the app's container on updates, so only the hash is ever persisted.
    const directory = new Directory(Paths.document, 'covers');
    const directoryUri = directory.uri;
    const getFile = (coverHash: string) => new File(directory, coverHash + EXTENSION);
    let savedCount = 0;

    return {
        async saveCover(coverHash, jpegBytes) {
            const file = getFile(coverHash);
            if (file.exists) return;
            directory.create({ idempotent: true });
            savedCount += 1;
            const partialFile = new File(Paths.cache, `cover-${savedCount}.partial`);
            await partialFile.write(jpegBytes);
            await partialFile.move(file, { overwrite: true });
        },
        async readCover(coverHash) {
            const file = getFile(coverHash);
            return file.exists ? file.bytes() : null;
        },
        getUri: (coverHash) => Paths.join(directoryUri, coverHash + EXTENSION),
        async listHashes() {
            if (!directory.exists) return [];
            return directory.list().map((file) => file.name.slice(0, -EXTENSION.length));
        },
        async removeCovers(coverHashes) {
            for (const file of coverHashes.map(getFile)) if (file.exists) file.delete();
        },
        async clearCovers() {
            if (directory.exists) directory.delete();
        },
    };
}
