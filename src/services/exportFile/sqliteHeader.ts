const SQLITE_HEADER = 'SQLite format 3\0';

export const SQLITE_HEADER_LENGTH = SQLITE_HEADER.length;

/** `header` is the first `SQLITE_HEADER_LENGTH` bytes of a file. */
export function isSqliteHeader(header: Uint8Array): boolean {
    return String.fromCharCode(...header) === SQLITE_HEADER;
}
