import { mkdir, open, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { openNodeDatabase } from '@dev/node/nodeDatabase';

import type { KoboFixture } from './koboFixture';
import { KOBO_PAGE_SIZE, writeKoboDatabase } from './writeKoboDatabase';

export interface VolumeOptions {
    /** Runs after the rows are written, for example to drop a column. */
    sql?: string;
    /** Tables or indexes whose root page is zeroed. */
    corruptObjects?: readonly string[];
}

export function getDatabasePath(rootDirectory: string): string {
    return join(rootDirectory, '.kobo', 'KoboReader.sqlite');
}

/** Lays out `rootDirectory` as a mounted eReader, with the database in WAL mode. */
export async function writeKoboVolume(
    rootDirectory: string,
    fixture: KoboFixture,
    { sql = '', corruptObjects = [] }: VolumeOptions = {},
): Promise<void> {
    await mkdir(join(rootDirectory, '.kobo'), { recursive: true });
    for (const [path, bytes] of fixture.files) {
        await mkdir(dirname(join(rootDirectory, path)), { recursive: true });
        await writeFile(join(rootDirectory, path), bytes);
    }

    const database = openNodeDatabase(getDatabasePath(rootDirectory));
    await database.executeScript('PRAGMA synchronous = OFF');
    await writeKoboDatabase(database, fixture);
    await database.executeScript(`${sql}; PRAGMA journal_mode = WAL`);
    const corruptPages = await database.selectAll<{ rootpage: number }>(
        'SELECT rootpage FROM sqlite_schema WHERE name IN (SELECT value FROM json_each(?))',
        [JSON.stringify(corruptObjects)],
    );
    await database.close();
    for (const { rootpage } of corruptPages) await overwritePage(rootDirectory, rootpage);
}

/** `pageNumber` starts at 1, as in SQLite. */
export async function overwritePage(
    rootDirectory: string,
    pageNumber: number,
    bytes: Uint8Array = new Uint8Array(KOBO_PAGE_SIZE),
): Promise<void> {
    const file = await open(getDatabasePath(rootDirectory), 'r+');
    await file.write(bytes, 0, bytes.length, (pageNumber - 1) * KOBO_PAGE_SIZE);
    await file.close();
}
