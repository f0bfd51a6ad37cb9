import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/services/database/sqlDatabase';

/** `name` is a file in `directory` (by default the app's database directory) or `:memory:`. */
export async function openExpoDatabase(name: string, directory?: string): Promise<SqlConnection> {
    // By default, callers that open the same name share a connection and its transaction.
    const database = await openDatabaseAsync(name, { useNewConnection: true }, directory);

    return {
        executeScript: (sql) => database.execAsync(sql),
        execute: async (sql, parameters = []) =>
            (await database.runAsync(sql, [...parameters])).changes,
        selectAll: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
            database.getAllAsync<Row>(sql, [...parameters]),
        close: () => database.closeAsync(),
    };
}
