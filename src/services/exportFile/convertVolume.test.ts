import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { importFromEReader } from '@/services/import/importFromEReader';
import type { ImportServices } from '@/services/import/runImport';
import {
    BOOK_LAYOUTS,
    createFakeJpeg,
    createKoboFixture,
    SECRET_MARKER,
} from '@dev/kobo/koboFixture';
import { writeKoboVolume } from '@dev/kobo/writeKoboVolume';
import { nodeHasher } from '@dev/node/nodeHasher';
import { createNodeVolume } from '@dev/node/nodeVolume';
import { exportToText, readRecordsWithoutSource } from '@dev/testing/exportFile';
import { createImportServices } from '@dev/testing/importServices';
import { createPickedFile, joinChunks } from '@dev/testing/files';

import { convertVolume } from './convertVolume';
import { importExportFile } from './importExportFile';

let volumeDirectory: string;

beforeAll(async () => {
    volumeDirectory = await mkdtemp(join(tmpdir(), 'linekept-test-'));
    const fixture = createKoboFixture();
    for (const layout of BOOK_LAYOUTS) {
        const book = fixture.addBook({ layout, coverJpeg: createFakeJpeg(layout) });
        book.addBookmark(`In ${layout} 📚`, { columns: { Annotation: 'say "no"', Type: 'note' } });
        book.addBookmark('Undated', {
            paragraph: 2,
            columns: { DateCreated: null, DateModified: null },
        });
        book.addMarkup();
    }
    await writeKoboVolume(volumeDirectory, fixture, { corruptObjects: ['WordList'] });
});

afterAll(() => rm(volumeDirectory, { recursive: true }));

const importByCable = (services: ImportServices) =>
    importFromEReader(services, createNodeVolume(volumeDirectory));
const convertToText = (services: ImportServices) =>
    joinChunks(convertVolume(createNodeVolume(volumeDirectory), services));

it('gives the records and the result of a cable import', async () => {
    const [cable, file] = [await createImportServices(), await createImportServices()];
    const { added, skippedByType, warnings } = await importByCable(cable);

    const run = await importExportFile(file, createPickedFile(await convertToText(file)));

    expect([added, skippedByType, warnings]).toEqual([8, { handwritten: 4 }, ['unrelatedDamage']]);
    expect(run).toMatchObject({ added, skippedByType, warnings });
    expect(await readRecordsWithoutSource(file.library)).toEqual(
        await readRecordsWithoutSource(cable.library),
    );
});

it('writes no account token or serial number', async () => {
    expect(await convertToText(await createImportServices())).not.toContain(SECRET_MARKER);
});

it.each(['before', 'after'])(
    'restores favorites, removals and covers from a backup imported %s a cable import',
    async (order) => {
        const original = await createImportServices();
        await importByCable(original);
        const noteIds = (await readRecordsWithoutSource(original.library)).notes.map(
            ({ id }) => id,
        );
        await original.library.notes.setFavorite(String(noteIds[0]), true);
        await original.library.notes.setRemoved(String(noteIds[1]), true);
        const backup = createPickedFile(await exportToText(original, 'json'));
        const restored = await createImportServices();

        if (order === 'after') await importByCable(restored);
        await importExportFile(restored, backup);
        if (order === 'before') await importByCable(restored);

        const jpegBytes = createFakeJpeg('epub');
        const restoredCover = await restored.coverStore.readCover(
            await nodeHasher.hashBytes(jpegBytes),
        );
        expect(await readRecordsWithoutSource(restored.library)).toEqual(
            await readRecordsWithoutSource(original.library),
        );
        expect(Uint8Array.from(restoredCover ?? [])).toEqual(jpegBytes);
    },
);
