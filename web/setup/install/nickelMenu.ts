import type { Hasher } from '@/services/system';

export const NICKEL_MENU_RELEASE = {
    version: '0.6.0',
    url: 'https://github.com/pgaskin/NickelMenu/releases/tag/v0.6.0',
    archiveByteCount: 66_939,
    archiveSha256: '322ff9aa863860e8f5f7e0b55cae561c54bf95983b9bce1d19819d1225d064af',
};

/** Resolves to null unless `file` is the archive of `NICKEL_MENU_RELEASE`, byte for byte. */
export async function readNickelMenuArchive(
    file: Blob,
    hasher: Hasher,
): Promise<Uint8Array | null> {
    if (file.size !== NICKEL_MENU_RELEASE.archiveByteCount) return null;
    const bytes = new Uint8Array(await file.arrayBuffer());
    return (await hasher.hashBytes(bytes)) === NICKEL_MENU_RELEASE.archiveSha256 ? bytes : null;
}
