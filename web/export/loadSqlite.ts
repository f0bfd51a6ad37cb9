import initializeSqlite, { type Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import wasmDataUrl from '@sqlite.org/sqlite-wasm/sqlite3.wasm?url&inline';

// The package's types leave out Emscripten's options.
type Initializer = (options: { locateFile(): string }) => Promise<Sqlite3Static>;

/** Loads the wasm file from a data: URL, since the page's policy blocks every other fetch. */
export function loadSqlite(): Promise<Sqlite3Static> {
    return (initializeSqlite as Initializer)({ locateFile: () => wasmDataUrl });
}
