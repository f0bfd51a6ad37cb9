import { clear, createStore, delMany, entries, get, set } from 'idb-keyval';

import type { CoverStore } from '@/services/covers/coverStore';
import { memoizeAsync } from '@/services/memoizeAsync';

const store = createStore('linekept-covers', 'covers');
const uriByHash = new Map<string, string>();

function addUri(coverHash: string, jpegBytes: Uint8Array): void {
    const blob = new Blob([jpegBytes.slice()], { type: 'image/jpeg' });
    uriByHash.set(coverHash, URL.createObjectURL(blob));
}

/** `getUri` is synchronous, so this must resolve before a cover renders. */
export const loadPreviewCovers = memoizeAsync(async () => {
    for (const [coverHash, jpegBytes] of await entries<string, Uint8Array>(store)) {
        addUri(coverHash, jpegBytes);
    }
});

export const previewCoverStore: CoverStore = {
    async saveCover(coverHash, jpegBytes) {
        if (uriByHash.has(coverHash)) return;
        await set(coverHash, jpegBytes, store);
        addUri(coverHash, jpegBytes);
    },
    readCover: async (coverHash) => (await get<Uint8Array>(coverHash, store)) ?? null,
    getUri: (coverHash) => uriByHash.get(coverHash) ?? 'data:,',
    listHashes: async () => [...uriByHash.keys()],
    async removeCovers(coverHashes) {
        await delMany([...coverHashes], store);
        for (const coverHash of coverHashes) uriByHash.delete(coverHash);
    },
    async clearCovers() {
        await clear(store);
        uriByHash.clear();
    },
};
