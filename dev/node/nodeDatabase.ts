import { DatabaseSync } from 'node:sqlite';

import type { SqlConnection, SqlValue } from '@/services/database/sqlDatabase';

export function openNodeDatabase(path = ':memory:', { readOnly = false } = {}): SqlConnection {
    const database = new DatabaseSync(path, { readOnly });

    return {
        executeScript: async (sql) => database.exec(sql),
        execute: async (sql, parameters = []) =>
            Number(database.prepare(sql).run(...parameters).changes),
        selectAll: async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
            database.prepare(sql).all(...parameters) as Row[],
        close: async () => database.close(),
    };
}
