import { Directory, File, Paths } from 'expo-file-system';

import type { SqlConnection } from '@/services/database/sqlDatabase';
import { ImportError } from '@/services/import/importError';
import type { EReaderPicker, EReaderVolume } from '@/services/kobo/eReaderVolume';

import { openExpoDatabase } from './expoDatabase';

/** iOS, then Android. */
const CANCEL_ERROR_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];
const COPY_NAME = 'copy.sqlite';

let copyCount = 0;

export function createExpoEReaderPicker(): EReaderPicker {
    const copiesDirectory = new Directory(Paths.cache, 'eReaderCopies');
    // A copy holds the user's Kobo account tokens, and one remains if the app was killed.
    if (copiesDirectory.exists) copiesDirectory.delete();

    return {
        async pickVolume() {
            try {
                return createVolume(await Directory.pickDirectoryAsync(), copiesDirectory);
            } catch (cause) {
                const { code = '' } = cause as { code?: string };
                if (CANCEL_ERROR_CODES.includes(code)) return null;
                throw new ImportError('accessDenied', { cause });
            }
        },
    };
}

function createVolume(root: Directory, copiesDirectory: Directory): EReaderVolume {
    // On Android a child's URI cannot be derived from its path; it comes only from a listing.
    const entriesByPath = new Map<string, Directory | File>([['', root]]);

    function getFile(filePath: string): File {
        const entry = entriesByPath.get(filePath);
        if (!(entry instanceof File)) throw new Error(`filePath ${filePath} is not a listed file`);
        return entry;
    }

    return {
        async listNames(directoryPath) {
            const directory = entriesByPath.get(directoryPath);
            if (!(directory instanceof Directory)) {
                throw new Error(`directoryPath ${directoryPath} is not a listed directory`);
            }
            const entries = directory.list();
            // Android lists an unreadable directory as empty.
            if (entries.length === 0 && !directory.exists) {
                throw new Error(`directoryPath ${directoryPath} is unreadable`);
            }
            return entries.map((entry) => {
                // At a volume's root, Android prefixes the volume id: `1A2B-3C4D:.kobo`.
                const name = entry.name.slice(entry.name.lastIndexOf(':') + 1);
                entriesByPath.set(directoryPath === '' ? name : `${directoryPath}/${name}`, entry);
                return name;
            });
        },
        getByteCount: async (filePath) => getFile(filePath).size,
        readBytes: async (filePath) => getFile(filePath).bytes(),
        openDatabaseCopy: async (databasePath, sidecarSuffixes) =>
            openCopy(
                ['', ...sidecarSuffixes].map((suffix) => ({
                    source: getFile(databasePath + suffix),
                    copyName: COPY_NAME + suffix,
                })),
                new Directory(copiesDirectory, String(++copyCount)),
            ),
    };
}

async function openCopy(
    files: { source: File; copyName: string }[],
    directory: Directory,
): Promise<SqlConnection> {
    // iOS localizes its out-of-space error, so free space is compared before copying.
    const byteCount = files.reduce((total, { source }) => total + source.size, 0);
    if (byteCount > Paths.availableDiskSpace) throw new ImportError('storageFull');

    directory.create({ intermediates: true });
    try {
        for (const { source, copyName } of files) {
            const expectedSize = source.size;
            const copy = new File(directory, copyName);
            await source.copy(copy);
            if (copy.size < expectedSize) throw new ImportError('disconnected');
        }
        const connection = await openExpoDatabase(COPY_NAME, directory.uri);
        return {
            ...connection,
            close: () => connection.close().finally(() => directory.delete()),
        };
    } catch (error) {
        directory.delete();
        throw error;
    }
}
