import { DatabaseSync } from 'node:sqlite';

import type { SqlConnection, SqlValue } from '@/services/database/sqlDatabase';

export function openNodeDatabase(path = ':memory:', { readOnly = false } = {}): SqlConnection {
    // expo-sqlite is not defensive either. Defensive mode ignores PRAGMA writable_schema.
    const database = new DatabaseSync(path, { readOnly, defensive: false });

    return {
        executeScript: async (sql) => database.exec(sql),
        execute: async (sql, parameters = []) =>
            Number(database.prepare(sql).run(...parameters).changes),
        selectAll: async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
            database.prepare(sql).all(...parameters) as Row[],
        close: async () => database.close(),
    };
}
