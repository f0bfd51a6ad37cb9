import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import { memoizeAsync } from '@/services/memoizeAsync';

declare global {
    interface Window {
        /** Set by public/index.html. */
        initializeSqlite(): Promise<Sqlite3Static>;
    }
}

export const loadSqlite = memoizeAsync(() => window.initializeSqlite());
