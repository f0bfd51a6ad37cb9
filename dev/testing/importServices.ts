import type { ImportServices } from '@/services/import/runImport';
import type { Book, Note } from '@/types/library';
import { createMemoryCoverStore } from '@dev/node/memoryCoverStore';
import { nodeHasher } from '@dev/node/nodeHasher';

import { createTestClock, createTestLibrary } from './library';

export async function createImportServices(
    records: { books?: Book[]; notes?: Note[] } = {},
): Promise<ImportServices> {
    const clock = createTestClock();
    const library = await createTestLibrary({ ...records, clock });
    return { library, clock, hasher: nodeHasher, coverStore: createMemoryCoverStore() };
}
