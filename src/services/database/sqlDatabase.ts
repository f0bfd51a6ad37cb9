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
