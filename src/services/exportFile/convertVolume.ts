import { addChunkToRun, createImportRun, toImportProgress } from '@/services/import/importRun';
import type { EReaderVolume } from '@/services/kobo/eReaderVolume';
import { openEReader } from '@/services/kobo/openEReader';
import type { Clock, Hasher } from '@/services/system';
import type { ImportProgress, ImportRun } from '@/types/import';
import type { Book } from '@/types/library';

import { serializeNotes, writeJson } from './writeJson';

interface ConversionServices {
    hasher: Hasher;
    clock: Clock;
}

export interface VolumeContents extends Pick<
    ImportRun,
    'eReaderModel' | 'noteCount' | 'skippedByType' | 'warnings'
> {
    /** Notes are serialized at once, since keeping each one as an object slows garbage collection. */
    books: { book: Book; noteCount: number; serializedNotes: string }[];
    jpegBytesByHash: Map<string, Uint8Array>;
}

/** Reads the records that a cable import of `volume` would merge. Throws an ImportError. */
export async function readVolumeContents(
    volume: EReaderVolume,
    services: ConversionServices,
    onProgress?: (progress: ImportProgress) => void,
): Promise<VolumeContents> {
    const eReader = await openEReader(volume, services);
    const books: VolumeContents['books'] = [];
    const jpegBytesByHash = new Map<string, Uint8Array>();
    let run = createImportRun('cable', services.clock.getTime(), eReader.model);
    try {
        for await (const chunk of eReader.readBooks()) {
            const {
                books: [book],
                notes,
            } = chunk;
            if (book)
                books.push({
                    book,
                    noteCount: notes.length,
                    serializedNotes: serializeNotes(notes),
                });
            for (const cover of chunk.covers) jpegBytesByHash.set(cover.hash, cover.jpegBytes);
            run = addChunkToRun(run, chunk);
            onProgress?.(toImportProgress(run, eReader.recordCount));
        }
    } finally {
        await eReader.close();
    }
    return { ...run, books, jpegBytesByHash };
}

export function writeVolumeContents(
    { books, jpegBytesByHash, skippedByType, warnings }: VolumeContents,
    exportedAt: number,
): AsyncGenerator<string> {
    return writeJson({
        exportedAt,
        books: books.map(({ book }) => book),
        serializedNotePages: books.map(({ serializedNotes }) => serializedNotes),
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
