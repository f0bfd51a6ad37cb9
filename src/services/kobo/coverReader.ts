import { MAX_COVER_BYTES } from '@/services/import/limits';

import type { EReaderVolume } from './eReaderVolume';

const IMAGES_DIRECTORY = '.kobo-images';
const LEGACY_IMAGES_DIRECTORY = '.kobo/images';
const COVER_KINDS = ['N3_LIBRARY_FULL', 'N3_LIBRARY_GRID', 'N3_FULL'];

export interface CoverReader {
    /** Resolves to null when the volume has no JPEG for `imageId`. */
    readCover(imageId: string): Promise<Uint8Array | null>;
}

/** Returns the subdirectory of `.kobo-images`, which the eReader derives with Qt 4's `qHash`. */
export function getCoverSubdirectory(imageId: string): string {
    let hash = 0;
    for (const byte of new TextEncoder().encode(imageId)) {
        hash = (hash << 4) + byte;
        hash ^= (hash & 0xf0000000) >>> 23;
        hash &= 0x0fffffff;
    }
    return `${hash & 0xff}/${(hash >>> 8) & 0xff}`;
}

export function createCoverReader(volume: EReaderVolume): CoverReader {
    const namesByDirectory = new Map<string, Set<string>>();

    async function listNames(directoryPath: string): Promise<Set<string>> {
        const names =
            namesByDirectory.get(directoryPath) ?? new Set(await volume.listNames(directoryPath));
        namesByDirectory.set(directoryPath, names);
        return names;
    }

    /** Walks down through listings, so an ImageId that contains `..` cannot leave the volume. */
    async function listNamesIfPresent(directoryPath: string): Promise<Set<string>> {
        const segments = directoryPath.split('/');
        for (const [index, segment] of segments.entries()) {
            const names = await listNames(segments.slice(0, index).join('/'));
            if (!names.has(segment)) return new Set();
        }
        return listNames(directoryPath);
    }

    async function readCover(imageId: string): Promise<Uint8Array | null> {
        const parsedNames = COVER_KINDS.map((kind) => `${imageId} - ${kind}.parsed`);
        const candidates: [directoryPath: string, fileNames: string[]][] = [
            [`${IMAGES_DIRECTORY}/${getCoverSubdirectory(imageId)}`, parsedNames],
            // Tolino
            [IMAGES_DIRECTORY, [imageId]],
            [LEGACY_IMAGES_DIRECTORY, parsedNames],
        ];
        for (const [directoryPath, fileNames] of candidates) {
            const names = await listNamesIfPresent(directoryPath);
            for (const fileName of fileNames.filter((name) => names.has(name))) {
                const filePath = `${directoryPath}/${fileName}`;
                if ((await volume.getByteCount(filePath)) > MAX_COVER_BYTES) continue;
                const bytes = await volume.readBytes(filePath);
                if (bytes[0] === 0xff && bytes[1] === 0xd8) return bytes;
            }
        }
        return null;
    }

    return { readCover };
}
