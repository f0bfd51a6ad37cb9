import { createSerialQueue } from '@/services/serialQueue';

export type SqlValue = string | number | null;

export interface SqlExecutor {
    /** Runs one or more statements that take no parameters. */
    executeScript(sql: string): Promise<void>;
    /** Runs one statement and resolves to the number of rows that it changed. */
    execute(sql: string, parameters?: readonly SqlValue[]): Promise<number>;
    selectAll<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection, as expo-sqlite, node:sqlite and SQLite wasm each provide it. */
export interface SqlConnection extends SqlExecutor {
    close(): Promise<void>;
}

/** A connection whose calls are serialized, so that none joins another caller's transaction. */
export interface SqlDatabase extends SqlConnection {
    /**
     * Commits when `operation` resolves and rolls back when it rejects. `operation` must use only
     * `transaction`: awaiting a call on this database from inside it deadlocks.
     */
    runTransaction<Result>(
        operation: (transaction: SqlExecutor) => Promise<Result>,
    ): Promise<Result>;
}

export function createSqlDatabase(connection: SqlConnection): SqlDatabase {
    const enqueue = createSerialQueue();

    return {
        executeScript: (sql) => enqueue(() => connection.executeScript(sql)),
        execute: (sql, parameters) => enqueue(() => connection.execute(sql, parameters)),
        selectAll: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
            enqueue(() => connection.selectAll<Row>(sql, parameters)),
        close: () => enqueue(() => connection.close()),
        runTransaction: (operation) =>
            enqueue(async () => {
                await connection.executeScript('BEGIN IMMEDIATE');
                try {
                    const result = await operation(connection);
                    await connection.executeScript('COMMIT');
                    return result;
                } catch (error) {
                    // SQLite rolls back by itself after some errors, such as SQLITE_FULL. ROLLBACK
                    // then fails, and its error must not replace the cause.
                    await connection.executeScript('ROLLBACK').catch(() => undefined);
                    throw error;
                }
            }),
    };
}

export async function selectFirst<Row>(
    executor: SqlExecutor,
    sql: string,
    parameters?: readonly SqlValue[],
): Promise<Row | null> {
    const [row] = await executor.selectAll<Row>(sql, parameters);
    return row ?? null;
}

/**
 * Runs `SELECT columnList FROM source`, for many wide rows. They cross from SQLite as one JSON text,
 * which is faster than one value for each cell. `columnList` holds only names, and no blob column.
 */
export async function selectBatch<Row>(
    executor: SqlExecutor,
    columnList: string,
    source: string,
    parameters?: readonly SqlValue[],
): Promise<Row[]> {
    // SQLite keeps the ORDER BY of a subquery that feeds this aggregate function.
    const result = await selectFirst<{ rowsJson: string }>(
        executor,
        `SELECT json_group_array(json_object(${columnList.replace(/\w+/g, "'$&', $&")})) AS rowsJson
        FROM (SELECT ${columnList} FROM ${source})`,
        parameters,
    );
    return JSON.parse(result?.rowsJson ?? '[]') as Row[];
}

/** Counts the rows of the SELECT statement `sql`. */
export async function countRows(
    executor: SqlExecutor,
    sql: string,
    parameters?: readonly SqlValue[],
): Promise<number> {
    const row = await selectFirst<{ rowCount: number }>(
        executor,
        `SELECT count(*) AS rowCount FROM (${sql})`,
        parameters,
    );
    return row?.rowCount ?? 0;
}
