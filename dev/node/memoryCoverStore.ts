import type { CoverStore } from '@/services/covers/coverStore';

export function createMemoryCoverStore(): CoverStore {
    const bytesByHash = new Map<string, Uint8Array>();
    return {
        async saveCover(coverHash, jpegBytes) {
            bytesByHash.set(coverHash, jpegBytes);
        },
        readCover: async (coverHash) => bytesByHash.get(coverHash) ?? null,
        getUri: (coverHash) => `memory://covers/${coverHash}.jpg`,
        listHashes: async () => [...bytesByHash.keys()],
        async removeCovers(coverHashes) {
            for (const coverHash of coverHashes) bytesByHash.delete(coverHash);
        },
        clearCovers: async () => bytesByHash.clear(),
    };
}
