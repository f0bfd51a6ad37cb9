import type { EReaderVolume } from '@/services/kobo/eReaderVolume';
import { openEReader } from '@/services/kobo/openEReader';
import type { ImportRun } from '@/types/import';

import { runImport, type ImportOptions, type ImportServices } from './runImport';

export async function importFromEReader(
    services: ImportServices,
    volume: EReaderVolume,
    options: ImportOptions = {},
): Promise<ImportRun> {
    const eReader = await openEReader(volume, services);
    try {
        return await runImport(services, {
            ...options,
            source: 'cable',
            chunks: eReader.readBooks(),
            recordCount: eReader.recordCount,
            eReaderModel: eReader.model,
        });
    } finally {
        await eReader.close();
    }
}
