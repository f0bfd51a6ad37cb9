import { selectFirst, type SqlExecutor, type SqlValue } from '@/services/database/sqlDatabase';

type RowIdsByKey = Map<string, number[]>;

export interface KoboTable<Row> {
    hasColumn(name: string): boolean;
    /**
     * Groups row ids by the value of `keyColumn`, for `keys` only when given. Resolves to null
     * when both the table and the column's index are corrupt.
     */
    groupRowIds(keyColumn: string, keys?: readonly string[]): Promise<RowIdsByKey | null>;
    /** SQLite counts through an index where the table has one. Null when that is corrupt. */
    countIndexedRows(): Promise<number | null>;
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
    // Any column can hold a blob, which is read as text. A TEXT column holds no number to preserve.
    const jsonEntries = allowedColumns
        .filter(hasColumn)
        .map((name) =>
            typeByName.get(name.toLowerCase()) === 'TEXT'
                ? `'${name}', CAST(${name} AS TEXT)`
                : `'${name}', iif(typeof(${name}) = 'blob', CAST(${name} AS TEXT), ${name})`,
        );

    async function trySelectAll<Result>(sql: string, parameters: SqlValue[]) {
        try {
            return await database.selectAll<Result>(sql, parameters);
        } catch {
            // The statements are fixed and the file is a local copy, so the cause is corruption.
            return null;
        }
    }

    async function groupRowIds(keyColumn: string, keys?: readonly string[]) {
        const selectGroups = (indexClause: string) =>
            trySelectAll<{ key: string | null; rowIds: string }>(
                `SELECT CAST(${keyColumn} AS TEXT) AS key, json_group_array(rowid) AS rowIds
                FROM ${tableName} ${indexClause}
                ${keys ? `WHERE ${keyColumn} IN (SELECT value FROM json_each(?))` : ''}
                GROUP BY ${keyColumn}`,
                keys ? [JSON.stringify(keys)] : [],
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

    /** Omits a row that is missing, and resolves to no rows when one is corrupt. */
    async function readRows(rowIds: readonly number[]): Promise<Row[]> {
        try {
            // One JSON text crosses from SQLite to JavaScript faster than one value for each cell.
            // CROSS JOIN fixes the loop order, so the rows arrive in the order of `rowIds`.
            const result = await selectFirst<{ rowsJson: string }>(
                database,
                `SELECT json_group_array(json_object(${jsonEntries.join(', ')})) AS rowsJson
                FROM (SELECT value FROM json_each(?)) AS ids
                CROSS JOIN ${tableName} ON ${tableName}.rowid = ids.value`,
                [JSON.stringify(rowIds)],
            );
            return JSON.parse(result?.rowsJson ?? '[]') as Row[];
        } catch {
            // Corrupt text can also fail the parse: Android decodes UTF-8 without validating it.
            return [];
        }
    }

    async function readGroups(groups: readonly (readonly number[])[]): Promise<(Row[] | null)[]> {
        const rowIds = groups.flat();
        if (rowIds.length === 0) return groups.map(() => []);
        const rows = await readRows(rowIds);
        if (rows.length === rowIds.length) {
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

    async function countIndexedRows(): Promise<number | null> {
        const sql = `SELECT count(*) AS rowCount FROM ${tableName}`;
        return (await trySelectAll<{ rowCount: number }>(sql, []))?.[0]?.rowCount ?? null;
    }

    return { hasColumn, groupRowIds, countIndexedRows, readGroups };
}
