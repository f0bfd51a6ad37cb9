import type { CoverStore } from '@/services/covers/coverStore';

export function createMemoryCoverStore(): CoverStore {
    const bytesByHash = new Map<string, Uint8Array>();
    return {
        async save(coverHash, jpegBytes) {
            bytesByHash.set(coverHash, jpegBytes);
        },
        read: async (coverHash) => bytesByHash.get(coverHash) ?? null,
        getUri: (coverHash) => `memory://covers/${coverHash}.jpg`,
        listHashes: async () => [...bytesByHash.keys()],
        async remove(coverHashes) {
            for (const coverHash of coverHashes) bytesByHash.delete(coverHash);
        },
        clear: async () => bytesByHash.clear(),
    };
}
