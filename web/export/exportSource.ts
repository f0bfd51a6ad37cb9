import { isSqliteHeader, SQLITE_HEADER_LENGTH } from '@/services/exportFile/sqliteHeader';

import { mapFilesByPath } from './browserDirectory';

const DATABASE_NAME = 'KoboReader.sqlite';
const SIDECAR_SUFFIXES = ['-wal', '-journal'];

/** What the user chose, in a form that can be posted to a worker. */
export type ExportSource =
    | { kind: 'handle'; handle: FileSystemDirectoryHandle }
    | { kind: 'paths'; fileByPath: Map<string, Blob>; isWalChecked: boolean };

/** For the files of an `<input webkitdirectory>`. */
export function createSourceFromDirectoryFiles(files: readonly File[]): ExportSource {
    return { kind: 'paths', fileByPath: mapFilesByPath(files), isWalChecked: true };
}

async function findDatabaseFile(files: readonly File[]): Promise<File | undefined> {
    const exactMatch = files.find((file) => file.name === DATABASE_NAME);
    if (exactMatch) return exactMatch;
    // A copy can have another name, such as "KoboReader (1).sqlite".
    for (const file of files) {
        const header = await file.slice(0, SQLITE_HEADER_LENGTH).arrayBuffer();
        if (isSqliteHeader(new Uint8Array(header))) return file;
    }
    return undefined;
}

/** For a database chosen without its directory. Resolves to null when `files` holds none. */
export async function createSourceFromLooseFiles(
    files: readonly File[],
): Promise<ExportSource | null> {
    const databaseFile = await findDatabaseFile(files);
    if (!databaseFile) return null;

    const fileByPath = new Map<string, Blob>([[DATABASE_NAME, databaseFile]]);
    for (const suffix of SIDECAR_SUFFIXES) {
        const sidecarFile = files.find((file) => file.name === databaseFile.name + suffix);
        if (sidecarFile) fileByPath.set(DATABASE_NAME + suffix, sidecarFile);
    }
    return { kind: 'paths', fileByPath, isWalChecked: fileByPath.has(`${DATABASE_NAME}-wal`) };
}
