import { openAsBlob } from 'node:fs';
import { basename } from 'node:path';

import type { PickedFile } from '@/services/files/files';

export async function openNodePickedFile(path: string): Promise<PickedFile> {
    const blob = await openAsBlob(path);
    return {
        name: basename(path),
        byteCount: blob.size,
        readHeader: async (byteCount) =>
            new Uint8Array(await blob.slice(0, byteCount).arrayBuffer()),
        readText: () => blob.text(),
        // The file is read in place, so no copy exists.
        deleteCopy: () => {},
    };
}
