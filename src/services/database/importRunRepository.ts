import type { ImportRun } from '@/types/import';

import { selectFirst, type SqlExecutor } from './sqlDatabase';
import type { RepositoryContext } from './userEdits';

interface ImportRunRow {
    run_json: string;
}

function toImportRun(row: ImportRunRow): ImportRun {
    return JSON.parse(row.run_json) as ImportRun;
}

export function createImportRunRepository({ database }: RepositoryContext) {
    return {
        /** Inserts or replaces `run`. Inside a transaction, pass that as `executor`. */
        async saveRun(run: ImportRun, executor: SqlExecutor = database): Promise<void> {
            await executor.execute(
                'INSERT OR REPLACE INTO import_runs (id, started_at, run_json) VALUES (?, ?, ?)',
                [run.id, run.startedAt, JSON.stringify(run)],
            );
        },

        /** Lists the runs, newest first. */
        async listRuns(): Promise<ImportRun[]> {
            const rows = await database.selectAll<ImportRunRow>(
                'SELECT run_json FROM import_runs ORDER BY started_at DESC, rowid DESC',
            );
            return rows.map(toImportRun);
        },

        async getRun(id: string): Promise<ImportRun | null> {
            const row = await selectFirst<ImportRunRow>(
                database,
                'SELECT run_json FROM import_runs WHERE id = ?',
                [id],
            );
            return row && toImportRun(row);
        },
    };
}
