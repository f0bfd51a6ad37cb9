import type { SqlDatabase, SqlExecutor } from './sqlDatabase';

/** Resolves to the number of changed rows. `editTime` is the clock's time. */
export type UserEdit = (transaction: SqlExecutor, editTime: number) => Promise<number>;

export interface RepositoryContext {
    database: SqlDatabase;
    /** Runs `edit` in a transaction, then notifies subscribers if it changed a row. */
    applyUserEdit(edit: UserEdit): Promise<void>;
}

type FlagChange = { ids: readonly string[]; value: boolean } & (
    { table: 'notes'; column: 'favorite' | 'deleted' } | { table: 'books'; column: 'deleted' }
);

/** Sets a synced flag on the records in `ids` whose value differs, and queues them for sync. */
export function setFlag(
    transaction: SqlExecutor,
    editTime: number,
    { table, column, ids, value }: FlagChange,
): Promise<number> {
    // The timestamp exceeds the previous one even when this device's clock is behind, so the edit
    // wins over the change that it replaces.
    return transaction.execute(
        `UPDATE ${table}
        SET ${column} = ?, ${column}_changed_at = max(?, ${column}_changed_at + 1),
            ${column}_replaced_at = iif(is_pending, ${column}_replaced_at, ${column}_changed_at),
            is_pending = 1, revision = revision + 1
        WHERE id IN (SELECT value FROM json_each(?)) AND ${column} != ?`,
        [Number(value), editTime, JSON.stringify(ids), Number(value)],
    );
}
