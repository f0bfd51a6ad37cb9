import { addSkippedCounts, countSkipped } from '@/services/import/skippedCounts';
import type { EReaderVolume } from '@/services/kobo/eReaderVolume';
import { openEReader } from '@/services/kobo/openEReader';
import type { Clock, Hasher } from '@/services/system';
import type { ImportProgress, ImportWarning, SkippedByType } from '@/types/import';
import type { Book, Note } from '@/types/library';

import { writeJson } from './writeJson';

interface ConversionServices {
    hasher: Hasher;
    clock: Clock;
}

export interface VolumeContents {
    eReaderModel: string | null;
    books: { book: Book; notes: Note[] }[];
    jpegBytesByHash: Map<string, Uint8Array>;
    noteCount: number;
    skippedByType: SkippedByType;
    warnings: ImportWarning[];
}

/** Reads the records that a cable import of `volume` would merge. Throws an ImportError. */
export async function readVolumeContents(
    volume: EReaderVolume,
    services: ConversionServices,
    onProgress?: (progress: ImportProgress) => void,
): Promise<VolumeContents> {
    const eReader = await openEReader(volume, services);
    const contents: VolumeContents = {
        eReaderModel: eReader.model,
        books: [],
        jpegBytesByHash: new Map(),
        noteCount: 0,
        skippedByType: {},
        warnings: [],
    };
    try {
        for await (const { books, notes, covers, skippedByType, warnings } of eReader.readBooks()) {
            const [book] = books;
            if (book) contents.books.push({ book, notes });
            for (const cover of covers) contents.jpegBytesByHash.set(cover.hash, cover.jpegBytes);
            contents.noteCount += notes.length;
            contents.skippedByType = addSkippedCounts(contents.skippedByType, skippedByType);
            contents.warnings = [...new Set([...contents.warnings, ...warnings])];

            const skippedCount = countSkipped(contents.skippedByType);
            onProgress?.({
                bookCount: contents.books.length,
                noteCount: contents.noteCount,
                skippedCount,
                fraction: Math.min(
                    1,
                    (contents.noteCount + skippedCount) / (eReader.recordCount || 1),
                ),
            });
        }
    } finally {
        await eReader.close();
    }
    return contents;
}

export function writeVolumeContents(
    { books, jpegBytesByHash, skippedByType, warnings }: VolumeContents,
    exportedAt: number,
): AsyncGenerator<string> {
    return writeJson({
        exportedAt,
        books: books.map(({ book }) => book),
        notePages: books.map(({ notes }) => notes),
        readCover: async (coverHash) => jpegBytesByHash.get(coverHash) ?? null,
        skippedByType,
        warnings,
    });
}

/** Yields the export file for `volume`. A refused volume throws before the first chunk. */
export async function* convertVolume(
    volume: EReaderVolume,
    services: ConversionServices,
): AsyncGenerator<string> {
    const contents = await readVolumeContents(volume, services);
    yield* writeVolumeContents(contents, services.clock.getTime());
}
