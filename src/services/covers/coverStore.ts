/** Cover JPEGs on this device, addressed by the lowercase hex SHA-256 of their bytes. */
export interface CoverStore {
    /** Atomic, and does nothing when `coverHash` is already stored. */
    saveCover(coverHash: string, jpegBytes: Uint8Array): Promise<void>;
    /** Resolves to null when `coverHash` is not stored. */
    readCover(coverHash: string): Promise<Uint8Array | null>;
    /** Returns the URI for an image component. Loading it fails when the cover is not stored. */
    getUri(coverHash: string): string;
    listHashes(): Promise<string[]>;
    removeCovers(coverHashes: readonly string[]): Promise<void>;
    clearCovers(): Promise<void>;
}
