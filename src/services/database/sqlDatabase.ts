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
    /** Commits when `operation` resolves and rolls back when it rejects. */
    runTransaction<Result>(
        operation: (transaction: SqlExecutor) => Promise<Result>,
    ): Promise<Result>;
}
