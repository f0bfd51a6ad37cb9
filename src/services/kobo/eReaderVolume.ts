import type { SqlConnection } from '@/services/database/sqlDatabase';

/**
 * A directory that the user picked. Nothing here can write to it. Paths are relative to it and
 * joined by `/`; the empty path is the directory itself.
 */
export interface EReaderVolume {
    /** Lists files and subdirectories, hidden ones included. */
    listNames(directoryPath: string): Promise<string[]>;
    getByteCount(filePath: string): Promise<number>;
    /** Copies a small file into memory. */
    readBytes(filePath: string): Promise<Uint8Array>;
    /**
     * Copies `databasePath`, and `databasePath + suffix` for each of `sidecarSuffixes`, to private
     * storage and opens the copy. Closing the connection deletes the copy.
     */
    openDatabaseCopy(
        databasePath: string,
        sidecarSuffixes: readonly string[],
    ): Promise<SqlConnection>;
}

export interface EReaderPicker {
    /** Resolves to null on cancel, which is also how iOS reports denied access. */
    pickVolume(): Promise<EReaderVolume | null>;
}
