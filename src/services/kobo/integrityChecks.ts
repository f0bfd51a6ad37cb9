import { countRows, selectFirst, type SqlExecutor } from '@/services/database/sqlDatabase';

/** With `hiddenRows`, a scan of the table reports no error but no index agrees with its result. */
type TableCondition = 'intact' | 'damaged' | 'hiddenRows';

/** The statements are fixed and the file is a local copy, so a failure means corruption. */
export function catchCorruption<Result>(query: Promise<Result>): Promise<Result | null> {
    return query.catch(() => null);
}

/**
 * Compares the row ids of a table with those of each of its indexes. This visits all their pages,
 * and unlike `quick_check` decodes no column, which would cost more than reading the notes.
 */
export async function checkTable(
    database: SqlExecutor,
    tableName: string,
): Promise<TableCondition> {
    async function readChecksum(indexClause: string): Promise<string | undefined> {
        const sql = `SELECT count(*) || ' ' || total(rowid) AS checksum FROM ${tableName} ${indexClause}`;
        return (await catchCorruption(selectFirst<{ checksum: string }>(database, sql)))?.checksum;
    }

    const tableChecksum = await readChecksum('NOT INDEXED');
    if (tableChecksum === undefined) return 'damaged';
    const indexes = await database.selectAll<{ indexClause: string }>(
        `SELECT format('INDEXED BY "%w"', name) AS indexClause FROM pragma_index_list(?)
        WHERE NOT partial`,
        [tableName],
    );
    const indexChecksums = [];
    for (const { indexClause } of indexes) indexChecksums.push(await readChecksum(indexClause));
    if (indexChecksums.every((checksum) => checksum === tableChecksum)) return 'intact';
    const isContradicted = indexChecksums.some(Boolean) && !indexChecksums.includes(tableChecksum);
    return isContradicted ? 'hiddenRows' : 'damaged';
}

/** Runs `quick_check` on each table that is not in `excludedNames`, and on the list of free pages. */
export async function areTablesIntact(
    database: SqlExecutor,
    excludedNames: readonly string[] = [],
): Promise<boolean> {
    const selectProblems = `
        SELECT 1 FROM (
            SELECT 'sqlite_schema' AS name
            UNION ALL
            SELECT name FROM sqlite_schema WHERE type = 'table' AND rootpage > 0
                AND name COLLATE NOCASE NOT IN (SELECT value FROM json_each(?))
        ), pragma_quick_check(name)
        WHERE quick_check != 'ok' LIMIT 1`;
    const problemCount = countRows(database, selectProblems, [JSON.stringify(excludedNames)]);
    return (await catchCorruption(problemCount)) === 0;
}
