import type { SqlConnection } from '@/services/database/sqlDatabase';
import { ImportError, toImportFailure } from '@/services/import/importError';
import { MAX_DATABASE_BYTES } from '@/services/import/limits';
import type { Clock, Hasher } from '@/services/system';
import type { ImportChunk } from '@/types/import';

import { createCoverReader } from './coverReader';
import type { EReaderVolume } from './eReaderVolume';
import { openKoboDatabase } from './koboDatabase';
import { toText } from './koboRows';
import { mapKoboBook } from './mapKoboBook';
import { parseVersionFile } from './versionFile';

const KOBO_DIRECTORY = '.kobo';
const DATABASE_NAME = 'KoboReader.sqlite';
const VERSION_NAME = 'version';
/** Either file can hold the difference between the main file and the last commit. */
const SIDECAR_SUFFIXES = ['-wal', '-journal'];
/** Root entries of Tolino models that run Android, and of Sony Readers. */
const OTHER_EREADER_NAMES = ['.tolino', 'Sony_Reader'];

export interface EReader {
    model: string | null;
    /** Notes plus skipped records. */
    recordCount: number;
    /** Yields one chunk for each book, then one that holds only the warnings. */
    readBooks(): AsyncIterable<ImportChunk>;
    /** Deletes the copy of the database. */
    close(): Promise<void>;
}

/** `volume` is the eReader's root or its `.kobo` directory, from which covers are out of reach. */
export async function openEReader(
    volume: EReaderVolume,
    { hasher, clock }: { hasher: Hasher; clock: Clock },
): Promise<EReader> {
    const { directoryPath, names } = await findKoboDirectory(volume);
    const toPath = (name: string) => (directoryPath === '' ? name : `${directoryPath}/${name}`);

    async function isConnected(): Promise<boolean> {
        const currentNames = await volume.listNames(directoryPath).catch((): string[] => []);
        return currentNames.includes(DATABASE_NAME);
    }

    const model = names.includes(VERSION_NAME)
        ? await readModel(volume, toPath(VERSION_NAME))
        : null;
    const connection = await copyDatabase(
        volume,
        toPath(DATABASE_NAME),
        SIDECAR_SUFFIXES.filter((suffix) => names.includes(DATABASE_NAME + suffix)),
    );
    const database = await openKoboDatabase(connection).catch(async (error: unknown) => {
        await connection.close();
        throw error;
    });

    async function* readBooks(): AsyncGenerator<ImportChunk> {
        const coverReader = createCoverReader(volume);
        const readAt = clock.getTime();
        let hasUnreadableCover = false;

        async function readCover(imageId: string): Promise<Uint8Array | null> {
            try {
                return imageId === '' ? null : await coverReader.readCover(imageId);
            } catch (cause) {
                if (!(await isConnected())) throw new ImportError('disconnected', { cause });
                hasUnreadableCover = true;
                return null;
            }
        }

        for await (const rows of database.readBookRows()) {
            const chunk = await mapKoboBook(rows, {
                hasher,
                source: 'cable',
                readAt,
                coverHash: null,
            });
            const [book] = chunk.books;
            const jpegBytes = book && (await readCover(toText(rows.bookRow?.ImageId)));
            if (book && jpegBytes) {
                book.coverHash = await hasher.hashBytes(jpegBytes);
                chunk.covers.push({ hash: book.coverHash, jpegBytes });
            }
            yield chunk;
        }
        const warnings = database.listWarnings();
        if (hasUnreadableCover) warnings.push('coversUnreadable');
        yield { books: [], notes: [], covers: [], skippedByType: {}, warnings };
    }

    return {
        model,
        recordCount: database.bookmarkCount,
        readBooks,
        close: () => connection.close(),
    };
}

async function findKoboDirectory(volume: EReaderVolume) {
    const listNames = (directoryPath: string) =>
        volume.listNames(directoryPath).catch((cause: unknown) => {
            throw new ImportError('accessDenied', { cause });
        });

    const rootNames = await listNames('');
    if (rootNames.includes(KOBO_DIRECTORY)) {
        const names = await listNames(KOBO_DIRECTORY);
        if (!names.includes(DATABASE_NAME)) throw new ImportError('unsupportedEReader');
        return { directoryPath: KOBO_DIRECTORY, names };
    }
    if (rootNames.includes(DATABASE_NAME)) return { directoryPath: '', names: rootNames };

    const isKindle = rootNames.includes('documents') && rootNames.includes('system');
    const isOtherEReader = isKindle || OTHER_EREADER_NAMES.some((name) => rootNames.includes(name));
    throw new ImportError(isOtherEReader ? 'unsupportedEReader' : 'wrongDirectory');
}

async function readModel(volume: EReaderVolume, versionPath: string): Promise<string | null> {
    // The model is only a label, so an unreadable version file does not stop the import.
    const bytes = await volume.readBytes(versionPath).catch(() => new Uint8Array());
    return parseVersionFile(new TextDecoder().decode(bytes))?.model ?? null;
}

async function copyDatabase(
    volume: EReaderVolume,
    databasePath: string,
    sidecarSuffixes: readonly string[],
): Promise<SqlConnection> {
    try {
        let byteCount = 0;
        for (const suffix of ['', ...sidecarSuffixes]) {
            byteCount += await volume.getByteCount(databasePath + suffix);
        }
        if (byteCount > MAX_DATABASE_BYTES) throw new ImportError('databaseTooLarge');
        return await volume.openDatabaseCopy(databasePath, sidecarSuffixes);
    } catch (cause) {
        const { kind } = toImportFailure(cause);
        throw new ImportError(kind === 'unexpected' ? 'disconnected' : kind, { cause });
    }
}
