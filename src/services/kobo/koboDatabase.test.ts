import { readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';

import { createSeededRandom } from '@/services/dailyPick/seededRandom';
import { toImportFailure } from '@/services/import/importError';
import { importFromEReader } from '@/services/import/importFromEReader';
import type { FixtureBook } from '@dev/kobo/koboFixture';
import { createLargeFixture } from '@dev/kobo/largeFixture';
import { KOBO_PAGE_SIZE } from '@dev/kobo/writeKoboDatabase';
import { getDatabasePath, overwritePage } from '@dev/kobo/writeKoboVolume';
import { createFortyNoteFixture, createTestVolume, readBackupRecords } from '@dev/testing/eReader';
import { createImportServices } from '@dev/testing/importServices';

import type { EReaderVolume } from './eReaderVolume';

const largeFixture = createLargeFixture(200);

async function importIntoEmptyLibrary(volume: EReaderVolume) {
    const services = await createImportServices();
    const run = await importFromEReader(services, volume);
    return { run, ...(await readBackupRecords(services.library)) };
}

async function zeroPageWithText(rootDirectory: string, text: string) {
    const offset = readFileSync(getDatabasePath(rootDirectory)).lastIndexOf(text);
    await overwritePage(rootDirectory, Math.floor(offset / KOBO_PAGE_SIZE) + 1);
}

it.each([
    ['WordList', 'unrelatedDamage'],
    ['bookmark_volume', 'unrelatedDamage'],
    ['sqlite_autoindex_Bookmark_1', 'unrelatedDamage'],
    ['content_bookid_index', 'unrelatedDamage'],
    ['content', 'bookDetailsDamaged'],
])('imports every note with one warning when %s is corrupt', async (name, expectedWarning) => {
    const volume = await createTestVolume(createFortyNoteFixture(), { corruptObjects: [name] });

    const { run } = await importIntoEmptyLibrary(volume);

    expect(run).toMatchObject({ added: 40, warnings: [expectedWarning] });
});

it('refuses a database whose Bookmark root page is corrupt', async () => {
    const volume = await createTestVolume(createFortyNoteFixture(), {
        corruptObjects: ['Bookmark'],
    });

    await expect(importIntoEmptyLibrary(volume)).rejects.toMatchObject({
        failure: { kind: 'damagedDatabase' },
    });
});

it('imports every note from a file that is one page short', async () => {
    const sql = 'CREATE TABLE Event (Payload BLOB); INSERT INTO Event VALUES (zeroblob(20000))';
    const volume = await createTestVolume(createFortyNoteFixture(), { sql });
    const databasePath = getDatabasePath(volume.rootDirectory);
    truncateSync(databasePath, statSync(databasePath).size - KOBO_PAGE_SIZE);

    const { run } = await importIntoEmptyLibrary(volume);

    expect(run).toMatchObject({ added: 40, warnings: ['unrelatedDamage'] });
});

it('loses only the notes on a corrupt Bookmark page', async () => {
    const volume = await createTestVolume(largeFixture);
    await zeroPageWithText(volume.rootDirectory, `${largeFixture.books[2]?.bookmarkRows[9]?.Text}`);

    const { run } = await importIntoEmptyLibrary(volume);

    expect(run.warnings).toEqual(['notesDamaged']);
    expect(run.added).toBeGreaterThanOrEqual(197);
    expect(run.added).toBeLessThan(200);
});

it('warns when a corrupt page header hides a note without an error', async () => {
    const volume = await createTestVolume(createFortyNoteFixture());
    const databasePath = getDatabasePath(volume.rootDirectory);
    const bytes = readFileSync(databasePath);
    const textOffset = bytes.indexOf('Passage 20');
    // Bytes 3 and 4 of a page hold its cell count.
    const cellCountOffset = textOffset - (textOffset % KOBO_PAGE_SIZE) + 3;
    bytes.writeUInt16BE(bytes.readUInt16BE(cellCountOffset) - 1, cellCountOffset);
    writeFileSync(databasePath, bytes);

    const { run } = await importIntoEmptyLibrary(volume);

    expect(run).toMatchObject({ added: 39, warnings: ['notesDamaged'] });
});

it.each([
    ['Bookmark', 'notesDamaged', (book) => book.bookmarkRows[9]!.Text],
    ['content', 'bookDetailsDamaged', (book) => book.contentRows[9]!.Title],
] satisfies [string, string, (book: FixtureBook) => unknown][])(
    'warns when a page of %s was overwritten by another of its pages',
    async (_tableName, expectedWarning, getText) => {
        const volume = await createTestVolume(largeFixture);
        const bytes = readFileSync(getDatabasePath(volume.rootDirectory));
        const [sourceIndex, targetIndex] = [0, 2].map((bookIndex) =>
            Math.floor(
                bytes.lastIndexOf(`${getText(largeFixture.books[bookIndex]!)}`) / KOBO_PAGE_SIZE,
            ),
        );
        const sourcePage = bytes
            .subarray(sourceIndex! * KOBO_PAGE_SIZE)
            .subarray(0, KOBO_PAGE_SIZE);
        await overwritePage(volume.rootDirectory, targetIndex! + 1, sourcePage);

        const { run } = await importIntoEmptyLibrary(volume);

        expect(run.warnings).toEqual([expectedWarning]);
    },
);

it('loses only the chapters of the book on a corrupt content page', async () => {
    const fixture = createLargeFixture(200);
    fixture.books[0]!.contentRows[31]!.Title = 'Corrupt chapter';
    const volume = await createTestVolume(fixture);
    await zeroPageWithText(volume.rootDirectory, 'Corrupt chapter');

    const { run, notes } = await importIntoEmptyLibrary(volume);

    expect(run).toMatchObject({ added: 200, warnings: ['bookDetailsDamaged'] });
    expect(notes.filter((note) => note.chapter === null)).toHaveLength(50);
});

it('never changes stored records, and never loses a note silently, under random page damage', async () => {
    const volume = await createTestVolume(largeFixture);
    const databasePath = getDatabasePath(volume.rootDirectory);
    const intactBytes = readFileSync(databasePath);
    const services = await createImportServices();
    await importFromEReader(services, volume);
    const intactRecords = await readBackupRecords(services.library);
    const random = createSeededRandom('page damage');

    for (let trial = 0; trial < 60; trial += 1) {
        writeFileSync(databasePath, intactBytes);
        for (let damageIndex = 0; damageIndex <= trial % 4; damageIndex += 1) {
            const pageNumber = 1 + Math.floor((random() * intactBytes.length) / KOBO_PAGE_SIZE);
            const bytes = new Uint8Array(KOBO_PAGE_SIZE).map(() => (trial % 2) * random() * 256);
            await overwritePage(volume.rootDirectory, pageNumber, bytes);
        }

        const outcome = await importFromEReader(services, volume).then(
            (run) =>
                run.noteCount === 200 || run.warnings.includes('notesDamaged') ? 'ok' : 'lost',
            (error: unknown) => toImportFailure(error).kind,
        );

        expect(['ok', 'damagedDatabase']).toContain(outcome);
        expect(await readBackupRecords(services.library)).toEqual(intactRecords);
    }
});
