import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { createFakeJpeg, createKoboFixture, SECRET_MARKER } from '@dev/kobo/koboFixture';
import { createLargeFixture } from '@dev/kobo/largeFixture';
import { getDatabasePath } from '@dev/kobo/writeKoboVolume';
import { openNodeDatabase } from '@dev/node/nodeDatabase';
import { createNodeVolume } from '@dev/node/nodeVolume';
import {
    createFortyNoteFixture,
    createTemporaryDirectory,
    createTestVolume,
    readBackupRecords,
} from '@dev/testing/eReader';
import { createImportServices } from '@dev/testing/importServices';

import { importFromEReader } from './importFromEReader';
import { MAX_DATABASE_BYTES } from './limits';
import type { ImportServices } from './runImport';

let services: ImportServices;

beforeEach(async () => {
    services = await createImportServices();
});

function readTree(directory: string) {
    return readdirSync(directory, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => [entry.name, readFileSync(join(entry.parentPath, entry.name), 'hex')]);
}

function createCoverFixture() {
    const fixture = createKoboFixture();
    fixture.addBook({ coverJpeg: createFakeJpeg('first') }).addBookmark('first');
    fixture.addBook({ coverJpeg: createFakeJpeg('second') }).addBookmark('second');
    return fixture;
}

it('adds 40 notes and skips 2 handwritten markups', async () => {
    const run = await importFromEReader(services, await createTestVolume(createFortyNoteFixture()));

    expect(run).toMatchObject({ added: 40, updated: 0, bookCount: 3, warnings: [] });
    expect(run.skippedByType).toEqual({ handwritten: 2 });
    expect(run.eReaderModel).toBe('Kobo Libra Colour');
});

it('leaves the volume unchanged, deletes its copy and stores no secret', async () => {
    const volume = await createTestVolume(createCoverFixture());
    const filesBefore = readTree(volume.rootDirectory);

    const run = await importFromEReader(services, volume);

    expect(readTree(volume.rootDirectory)).toEqual(filesBefore);
    expect(readdirSync(volume.cacheDirectory)).toEqual([]);
    expect(JSON.stringify([run, await readBackupRecords(services.library)])).not.toContain(
        SECRET_MARKER,
    );
});

it('accepts the .kobo directory itself', async () => {
    const { rootDirectory } = await createTestVolume(createFortyNoteFixture());

    const run = await importFromEReader(services, createNodeVolume(join(rootDirectory, '.kobo')));

    expect(run).toMatchObject({ added: 40, eReaderModel: 'Kobo Libra Colour' });
});

it('imports without a version file, or the Type and Color columns', async () => {
    const fixture = createFortyNoteFixture();
    fixture.files.clear();
    const sql = 'ALTER TABLE Bookmark DROP Type; ALTER TABLE Bookmark DROP Color';

    const run = await importFromEReader(services, await createTestVolume(fixture, { sql }));

    expect(run).toMatchObject({
        added: 40,
        eReaderModel: null,
        skippedByType: { pageBookmark: 2 },
    });
});

it('reads text that is stored as a blob', async () => {
    const sql = 'UPDATE Bookmark SET Text = CAST(Text AS BLOB)';

    await importFromEReader(services, await createTestVolume(createCoverFixture(), { sql }));

    const { notes } = await readBackupRecords(services.library);
    expect(notes.map((note) => note.highlight)).toEqual(['first', 'second']);
});

it('completes with no notes when the eReader has no bookmarks', async () => {
    const run = await importFromEReader(services, await createTestVolume(createKoboFixture()));

    expect(run).toMatchObject({ status: 'done', noteCount: 0, warnings: [] });
});

describe('sidecar files', () => {
    /** Imports a snapshot of the volume, taken while the connection that ran `sql` is open. */
    async function importSnapshot(sql: string) {
        const { rootDirectory } = await createTestVolume(createLargeFixture(100));
        const writer = openNodeDatabase(getDatabasePath(rootDirectory));
        await writer.executeScript(sql);
        const snapshotDirectory = createTemporaryDirectory();
        cpSync(rootDirectory, snapshotDirectory, { recursive: true });
        await writer.close();
        await importFromEReader(services, createNodeVolume(snapshotDirectory));
        const { notes } = await readBackupRecords(services.library);
        return notes.filter((note) => note.highlight === 'edited').length;
    }

    it('reads a commit that is only in the -wal file', async () => {
        expect(await importSnapshot("UPDATE Bookmark SET Text = 'edited'")).toBe(100);
    });

    it('rolls back an unfinished write with the -journal file', async () => {
        const sql = `PRAGMA journal_mode = DELETE; PRAGMA cache_size = 1;
            BEGIN; UPDATE Bookmark SET Text = 'edited'`;

        expect(await importSnapshot(sql)).toBe(0);
    });
});

describe('re-import', () => {
    it('updates edited text and keeps the favorite', async () => {
        const fixture = createKoboFixture();
        const row = fixture.addBook().addBookmark('old');
        await importFromEReader(services, await createTestVolume(fixture));
        const { notes } = await readBackupRecords(services.library);
        await services.library.notes.setFavorite(notes[0]!.id, true);

        Object.assign(row, { Text: 'new', DateModified: '2026-04-01T00:00:00Z' });
        const run = await importFromEReader(services, await createTestVolume(fixture));

        expect(run).toMatchObject({ added: 0, updated: 1 });
        expect((await readBackupRecords(services.library)).notes).toMatchObject([
            { highlight: 'new', favorite: true },
        ]);
    });

    it.each([
        ['the notes are gone', 'DELETE FROM Bookmark'],
        ['the notes are hidden', "UPDATE Bookmark SET Hidden = 'true'"],
        ['the books are gone', 'DELETE FROM content'],
    ])('keeps every record when %s', async (_description, sql) => {
        await importFromEReader(services, await createTestVolume(createCoverFixture()));
        const recordsBefore = await readBackupRecords(services.library);

        await importFromEReader(services, await createTestVolume(createCoverFixture(), { sql }));

        expect(await readBackupRecords(services.library)).toEqual(recordsBefore);
        expect(await services.coverStore.listHashes()).toHaveLength(2);
    });

    it('writes only its own history row when nothing changed', async () => {
        const volume = await createTestVolume(createLargeFixture(200));
        await importFromEReader(services, volume);
        const countChanges = async () =>
            (
                await services.library.database.selectAll<{ changeCount: number }>(
                    'SELECT total_changes() AS changeCount',
                )
            )[0]!.changeCount;
        const changeCountBefore = await countChanges();

        await importFromEReader(services, volume);

        // The run is saved as running, then as done.
        expect((await countChanges()) - changeCountBefore).toBe(2);
    });
});

describe('covers', () => {
    it('stores each cover under the hash of its bytes', async () => {
        await importFromEReader(services, await createTestVolume(createCoverFixture()));

        const { books } = await readBackupRecords(services.library);
        const coverHash = await services.hasher.hashBytes(createFakeJpeg('first'));
        expect(books[0]?.coverHash).toBe(coverHash);
        expect([...(await services.coverStore.readCover(coverHash))!]).toEqual([
            ...createFakeJpeg('first'),
        ]);
    });

    it('warns about an unreadable cover and keeps the notes', async () => {
        const volume = await createTestVolume(createCoverFixture());
        const readBytes = () => Promise.reject(new Error('EIO'));

        const run = await importFromEReader(services, { ...volume, readBytes });

        expect(run).toMatchObject({ added: 2, warnings: ['coversUnreadable'] });
    });
});

describe('failures', () => {
    it.each([
        [[], 'wrongDirectory'],
        [['Books/a.epub'], 'wrongDirectory'],
        [['.kobo/BookReader.sqlite', '.kobo/._KoboReader.sqlite'], 'unsupportedEReader'],
        [['documents/My Clippings.txt', 'system/version.txt'], 'unsupportedEReader'],
        [['.kobo/KoboReader.sqlite'], 'damagedDatabase'],
    ])('refuses a directory with %j as %s', async (paths, kind) => {
        const directory = createTemporaryDirectory();
        for (const path of paths) {
            mkdirSync(dirname(join(directory, path)), { recursive: true });
            writeFileSync(join(directory, path), 'not a database');
        }

        await expect(
            importFromEReader(services, createNodeVolume(directory)),
        ).rejects.toMatchObject({
            failure: { kind },
        });
    });

    it('refuses a database without a Bookmark table and deletes the copy', async () => {
        const volume = await createTestVolume(createKoboFixture(), { sql: 'DROP TABLE Bookmark' });

        await expect(importFromEReader(services, volume)).rejects.toMatchObject({
            failure: { kind: 'unsupportedEReader' },
        });
        expect(readdirSync(volume.cacheDirectory)).toEqual([]);
    });

    it.each([
        ['accessDenied', { listNames: () => Promise.reject(new Error('EACCES')) }],
        ['databaseTooLarge', { getByteCount: async () => MAX_DATABASE_BYTES + 1 }],
        ['disconnected', { openDatabaseCopy: () => Promise.reject(new Error('EIO')) }],
        ['storageFull', { openDatabaseCopy: () => Promise.reject(new Error('ENOSPC')) }],
    ])('reports %s', async (kind, overrides) => {
        const volume = { ...(await createTestVolume(createKoboFixture())), ...overrides };

        await expect(importFromEReader(services, volume)).rejects.toMatchObject({
            failure: { kind },
        });
    });

    it('keeps nothing when the cable is pulled between two covers', async () => {
        const volume = await createTestVolume(createCoverFixture());
        const onProgress = () => {
            for (const name of ['.kobo', '.kobo-images']) {
                rmSync(join(volume.rootDirectory, name), { recursive: true, force: true });
            }
        };

        await expect(importFromEReader(services, volume, { onProgress })).rejects.toMatchObject({
            failure: { kind: 'disconnected' },
        });
        expect(await readBackupRecords(services.library)).toEqual({ books: [], notes: [] });
        expect(await services.coverStore.listHashes()).toEqual([]);
        expect(readdirSync(volume.cacheDirectory)).toEqual([]);
    });
});
