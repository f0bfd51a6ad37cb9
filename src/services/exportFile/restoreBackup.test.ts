import { importFromEReader } from '@/services/import/importFromEReader';
import { UNUSUAL_FIXTURES } from '@dev/kobo/unusualFixtures';
import { createTestVolume } from '@dev/testing/eReader';
import { exportToText, readRecordsWithoutSource } from '@dev/testing/exportFile';
import { createImportServices } from '@dev/testing/importServices';
import { createPickedFile } from '@dev/testing/files';

import { importExportFile } from './importExportFile';

it.each(Object.entries(UNUSUAL_FIXTURES))('restores a cable import with %s', async (_, fixture) => {
    const [services, restored] = [await createImportServices(), await createImportServices()];
    await importFromEReader(services, await createTestVolume(fixture));
    const backup = createPickedFile(await exportToText(services, 'json'));

    const run = await importExportFile(restored, backup);

    expect(run.added).toBe(1);
    expect(await readRecordsWithoutSource(restored.library)).toEqual(
        await readRecordsWithoutSource(services.library),
    );
});
