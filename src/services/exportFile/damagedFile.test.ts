import { readFileSync } from 'node:fs';

import { createSeededRandom } from '@/services/dailyPick/seededRandom';
import { toImportFailure } from '@/services/import/importError';
import { exportToText, readRecordsWithoutSource } from '@dev/testing/exportFile';
import { createImportServices } from '@dev/testing/importServices';
import { createPickedFile } from '@dev/testing/files';

import { importExportFile } from './importExportFile';

const RUN_COUNT = 100;
const REPLACEMENT_BYTES = [...new TextEncoder().encode('0129aZ-:."\\,{}[] \0'), 0xc3, 0xff];

const intactBytes = readFileSync(require.resolve('@dev/fixtures/version1/export.json'));
const intactNoteCount = JSON.parse(intactBytes.toString()).notes.length;

function* generateMutations() {
    const random = createSeededRandom('mutations');
    const pickIndex = (length: number) => Math.floor(random() * length);
    for (let runIndex = 0; runIndex < RUN_COUNT; runIndex += 1) {
        const bytes = Uint8Array.from(intactBytes);
        for (let count = 0; count <= runIndex % 3; count += 1) {
            const replacement = REPLACEMENT_BYTES[pickIndex(REPLACEMENT_BYTES.length)] ?? 0;
            bytes[pickIndex(bytes.length)] = replacement;
        }
        yield createPickedFile(bytes);
    }
}

it('refuses a truncated file and changes nothing', async () => {
    const services = await createImportServices();

    for (let byteCount = 0; byteCount < intactBytes.length - 1; byteCount += 37) {
        const file = createPickedFile(intactBytes.subarray(0, byteCount));
        const failure = await importExportFile(services, file).catch(toImportFailure);
        expect(failure).toEqual({ kind: 'invalidFile' });
    }

    expect(await readRecordsWithoutSource(services.library)).toEqual({ books: [], notes: [] });
});

it('refuses a mutated file, or imports or counts each of its notes', async () => {
    for (const file of generateMutations()) {
        const services = await createImportServices();

        const result = await importExportFile(services, file).catch(toImportFailure);

        if ('kind' in result) {
            expect(['invalidFile', 'newerSchema']).toContain(result.kind);
        } else {
            const countedCount = result.added + (result.skippedByType.invalid ?? 0);
            expect(countedCount).toBeGreaterThanOrEqual(intactNoteCount);
        }
    }
});

it('can back up and restore whatever a mutated file added', async () => {
    for (const file of generateMutations()) {
        const [services, restored] = [await createImportServices(), await createImportServices()];
        await importExportFile(services, file).catch(toImportFailure);

        await importExportFile(restored, createPickedFile(await exportToText(services, 'json')));

        expect(await readRecordsWithoutSource(restored.library)).toEqual(
            await readRecordsWithoutSource(services.library),
        );
    }
});
