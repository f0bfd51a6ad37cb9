import { selectBatch, type SqlExecutor, type SqlValue } from '@/services/database/sqlDatabase';

import { catchCorruption } from './integrityChecks';

type RowIdsByKey = Map<string, number[]>;

export interface KoboTable<Row> {
    hasColumn(name: string): boolean;
    /**
     * Groups row ids by the value of `keyColumn`, for `keys` only when given. Resolves to null
     * when both the table and the column's index are corrupt.
     */
    groupRowIds(keyColumn: string, keys?: readonly string[]): Promise<RowIdsByKey | null>;
    /** Resolves to the rows of each group, or to null for a group with an unreadable row. */
    readGroups(rowIdGroups: readonly (readonly number[])[]): Promise<(Row[] | null)[]>;
}

/** Reads those of `allowedColumns` that this firmware has. Tolerates corrupt pages. */
export async function openKoboTable<Column extends string>(
    database: SqlExecutor,
    tableName: string,
    allowedColumns: readonly Column[],
): Promise<KoboTable<Partial<Record<Column, SqlValue>>>> {
    type Row = Partial<Record<Column, SqlValue>>;

    const tableInfo = await database.selectAll<{ name: string; type: string }>(
        `PRAGMA table_info(${tableName})`,
    );
    const typeByName = new Map(tableInfo.map(({ name, type }) => [name.toLowerCase(), type]));
    const hasColumn = (name: string) => typeByName.has(name.toLowerCase());
    const columns = allowedColumns.filter(hasColumn);
    // Any column can hold a blob, which is read as text. A TEXT column holds no number to preserve.
    const selectList = columns.map((name) =>
        typeByName.get(name.toLowerCase()) === 'TEXT'
            ? `CAST(${name} AS TEXT) AS ${name}`
            : `iif(typeof(${name}) = 'blob', CAST(${name} AS TEXT), ${name}) AS ${name}`,
    );

    async function groupRowIds(keyColumn: string, keys?: readonly string[]) {
        const selectGroups = (indexClause: string) =>
            catchCorruption(
                database.selectAll<{ key: string | null; rowIds: string }>(
                    `SELECT CAST(${keyColumn} AS TEXT) AS key, json_group_array(rowid) AS rowIds
                FROM ${tableName} ${indexClause}
                ${keys ? `WHERE ${keyColumn} IN (SELECT value FROM json_each(?))` : ''}
                GROUP BY ${keyColumn}`,
                    keys ? [JSON.stringify(keys)] : [],
                ),
            );
        // The table comes first, since a corrupt index can omit rows without an error.
        const groups = (await selectGroups('NOT INDEXED')) ?? (await selectGroups(''));
        if (!groups) return null;
        const rowIdsByKey: RowIdsByKey = new Map();
        for (const { key, rowIds } of groups) {
            const earlierRowIds = rowIdsByKey.get(key ?? '') ?? [];
            rowIdsByKey.set(key ?? '', earlierRowIds.concat(JSON.parse(rowIds) as number[]));
        }
        return rowIdsByKey;
    }

    async function readGroups(groups: readonly (readonly number[])[]): Promise<(Row[] | null)[]> {
        const rowIds = groups.flat();
        if (rowIds.length === 0) return groups.map(() => []);
        // CROSS JOIN fixes the loop order, so the rows arrive in the order of `rowIds`.
        const source = `(SELECT ${selectList.join(', ')} FROM (SELECT value FROM json_each(?)) AS ids
            CROSS JOIN ${tableName} ON ${tableName}.rowid = ids.value)`;
        const rows = await catchCorruption(
            selectBatch<Row>(database, columns.join(', '), source, [JSON.stringify(rowIds)]),
        );
        if (rows?.length === rowIds.length) {
            let endIndex = 0;
            return groups.map(({ length }) => {
                endIndex += length;
                return rows.slice(endIndex - length, endIndex);
            });
        }
        if (groups.length === 1) return [null];
        const middleIndex = Math.ceil(groups.length / 2);
        return [
            ...(await readGroups(groups.slice(0, middleIndex))),
            ...(await readGroups(groups.slice(middleIndex))),
        ];
    }

    return { hasColumn, groupRowIds, readGroups };
}
