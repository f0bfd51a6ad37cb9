import type { BindableValue, Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { SqlConnection, SqlValue } from '@/services/database/sqlDatabase';

export interface WasmConnection extends SqlConnection {
    /** Returns the database as the bytes of a SQLite file. */
    exportBytes(): Uint8Array<ArrayBuffer>;
}

export interface DatabaseFiles {
    database: Uint8Array;
    wal?: Uint8Array;
    journal?: Uint8Array;
}

let openedFileCount = 0;

/** Opens an empty database, or a private copy of `files` with its -wal or -journal applied. */
export function openWasmConnection(sqlite: Sqlite3Static, files?: DatabaseFiles): WasmConnection {
    if (!files) return createConnection(sqlite, new sqlite.oo1.DB(':memory:'), () => {});

    // sqlite3_deserialize ignores -wal and -journal, so the bytes go to the module's in-memory
    // file system instead.
    const path = `/database-${++openedFileCount}.sqlite`;
    const entries = [
        [path, files.database],
        [`${path}-wal`, files.wal],
        [`${path}-journal`, files.journal],
    ] as const;
    for (const [filePath, bytes] of entries) {
        if (bytes?.length) sqlite.capi.sqlite3_js_posix_create_file(filePath, bytes);
    }
    const database = new sqlite.oo1.DB(path, 'w');
    // The wasm build has no shared memory, without which a WAL opens only in exclusive mode.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');

    // The module exports no unlink; overwriting each file releases its memory.
    return createConnection(sqlite, database, () => {
        for (const [filePath] of entries) {
            sqlite.capi.sqlite3_js_posix_create_file(filePath, new Uint8Array(1));
        }
    });
}

function toBindings(parameters: readonly SqlValue[] = []): readonly BindableValue[] | undefined {
    // The library throws when a statement without parameters is given an empty array.
    return parameters.length > 0 ? parameters : undefined;
}

function createConnection(
    sqlite: Sqlite3Static,
    database: Database,
    releaseFiles: () => void,
): WasmConnection {
    return {
        async executeScript(sql) {
            database.exec(sql);
        },
        async execute(sql, parameters) {
            database.exec({ sql, bind: toBindings(parameters) });
            return database.changes();
        },
        async selectAll<Row>(sql: string, parameters?: readonly SqlValue[]) {
            return database.selectObjects(sql, toBindings(parameters)) as Row[];
        },
        exportBytes: () => sqlite.capi.sqlite3_js_db_export(database),
        async close() {
            database.close();
            releaseFiles();
        },
    };
}
