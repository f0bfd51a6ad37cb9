import type { RepositoryContext } from '../userEdits';
import { parseQueryPhrases } from './normalizeText';

const MAX_RECENT_SEARCH_COUNT = 8;

/** Its writes do not notify the library's subscribers, since no book or note changes. */
export function createRecentSearchRepository({ database }: RepositoryContext) {
    return {
        /** Lists the query texts, newest first. */
        async listSearches(): Promise<string[]> {
            const rows = await database.selectAll<{ text: string }>(
                'SELECT text FROM recent_searches ORDER BY rowid DESC',
            );
            return rows.map((row) => row.text);
        },

        /** Ignores a text without a word, and moves a repeated one to the front. */
        async addSearch(text: string): Promise<void> {
            if (parseQueryPhrases(text).length === 0) {
                return;
            }
            await database.runTransaction(async (transaction) => {
                await transaction.execute('INSERT OR REPLACE INTO recent_searches VALUES (?)', [
                    text.trim(),
                ]);
                await transaction.execute(
                    `DELETE FROM recent_searches WHERE rowid NOT IN (
                        SELECT rowid FROM recent_searches
                        ORDER BY rowid DESC LIMIT ${MAX_RECENT_SEARCH_COUNT}
                    )`,
                );
            });
        },

        clearSearches: () => database.executeScript('DELETE FROM recent_searches'),
    };
}
