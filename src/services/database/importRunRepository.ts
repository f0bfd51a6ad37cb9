import type { ImportRun } from '@/types/import';

import type { SqlExecutor } from './sqlDatabase';
import type { RepositoryContext } from './userEdits';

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
            const rows = await database.selectAll<{ run_json: string }>(
                'SELECT run_json FROM import_runs ORDER BY started_at DESC, rowid DESC',
            );
            return rows.map((row) => JSON.parse(row.run_json) as ImportRun);
        },
    };
}
