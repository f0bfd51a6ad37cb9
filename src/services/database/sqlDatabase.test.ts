import { openNodeDatabase } from '@dev/node/nodeDatabase';

import { countRows, createSqlDatabase, selectBatch } from './sqlDatabase';

async function createDatabase() {
    const database = createSqlDatabase(openNodeDatabase());
    await database.executeScript('CREATE TABLE items (value TEXT UNIQUE)');
    return database;
}

const SELECT_ITEMS = 'SELECT value FROM items';

describe('runTransaction', () => {
    it('commits and resolves to the result of the operation', async () => {
        const database = await createDatabase();

        const result = await database.runTransaction((transaction) =>
            transaction.execute("INSERT INTO items VALUES ('a'), ('b')"),
        );

        expect(result).toBe(2);
        expect(await countRows(database, SELECT_ITEMS)).toBe(2);
    });

    it('hides uncommitted rows from a read that starts during the transaction', async () => {
        const database = await createDatabase();
        let concurrentCount;

        const transactionResult = database.runTransaction(async (transaction) => {
            await transaction.execute("INSERT INTO items VALUES ('a')");
            concurrentCount = countRows(database, SELECT_ITEMS);
            await transaction.execute("INSERT INTO items VALUES ('b')");
            throw new Error('cancelled');
        });

        await expect(transactionResult).rejects.toThrow('cancelled');
        expect(await concurrentCount).toBe(0);
    });

    it('keeps a concurrent write when the transaction rolls back', async () => {
        const database = await createDatabase();

        await Promise.allSettled([
            database.runTransaction(async (transaction) => {
                await transaction.execute("INSERT INTO items VALUES ('rolled back')");
                throw new Error('cancelled');
            }),
            database.execute("INSERT INTO items VALUES ('kept')"),
        ]);

        expect(await database.selectAll(SELECT_ITEMS)).toEqual([{ value: 'kept' }]);
    });

    it('reports the original error when SQLite has already rolled back', async () => {
        const database = await createDatabase();

        const result = database.runTransaction((transaction) =>
            transaction.execute("INSERT OR ROLLBACK INTO items VALUES ('a'), ('a')"),
        );

        await expect(result).rejects.toThrow('UNIQUE constraint failed');
    });
});

describe('selectBatch', () => {
    it.each([
        ['text', '“It\'s” \\ "quoted"\u0000\n你好 🥰'],
        ['text that looks like JSON', '{"a":[1]}'],
        ['the greatest safe integer', Number.MAX_SAFE_INTEGER],
        ['null', null],
    ])('returns %s unchanged', async (_label, value) => {
        const rows = await selectBatch(openNodeDatabase(), 'value', '(SELECT ? AS value)', [value]);

        expect(rows).toEqual([{ value }]);
    });

    it('returns no rows for an empty source', async () => {
        expect(await selectBatch(await createDatabase(), 'value', 'items')).toEqual([]);
    });

    it('keeps the order of its source', async () => {
        const database = await createDatabase();
        await database.execute("INSERT INTO items VALUES ('b'), ('c'), ('a')");

        const rows = await selectBatch(database, 'value', 'items ORDER BY value DESC');

        expect(rows).toEqual([{ value: 'c' }, { value: 'b' }, { value: 'a' }]);
    });
});
