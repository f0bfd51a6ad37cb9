import { openNodeDatabase } from '@dev/node/nodeDatabase';

import { migrateDatabase } from './migrations';
import { createSqlDatabase } from './sqlDatabase';

const CREATE_ITEMS = 'CREATE TABLE items (value); INSERT INTO items VALUES (1)';
const INCREMENT_ITEMS = 'UPDATE items SET value = value + 1';

async function createVersionOneDatabase() {
    const database = createSqlDatabase(openNodeDatabase());
    await migrateDatabase(database, [CREATE_ITEMS]);
    return database;
}

describe('migrateDatabase', () => {
    it('applies each missing migration once', async () => {
        const database = await createVersionOneDatabase();

        await migrateDatabase(database, [CREATE_ITEMS, INCREMENT_ITEMS]);
        await migrateDatabase(database, [CREATE_ITEMS, INCREMENT_ITEMS]);

        expect(await database.selectAll('SELECT value FROM items')).toEqual([{ value: 2 }]);
    });

    it('changes nothing when a migration fails', async () => {
        const database = await createVersionOneDatabase();

        const result = migrateDatabase(database, [CREATE_ITEMS, INCREMENT_ITEMS, 'INVALID']);

        await expect(result).rejects.toThrow('syntax error');
        expect(await database.selectAll('SELECT * FROM items, pragma_user_version')).toEqual([
            { value: 1, user_version: 1 },
        ]);
    });

    it('rejects a database from a newer version of the app', async () => {
        const database = await createVersionOneDatabase();

        await expect(migrateDatabase(database, [])).rejects.toThrow(
            'Database schema version 1 is newer than the supported version 0',
        );
    });
});
