import type { Library } from '@/services/database/library';
import type { AppServices } from '@/types/appServices';

import { createFakeLinks } from '../links/fakeLinks';
import { createMemoryCoverStore } from '../node/memoryCoverStore';
import { openNodeDatabase } from '../node/nodeDatabase';
import { nodeHasher } from '../node/nodeHasher';
import { createFakeFiles } from './files';
import type { createTestClock } from './library';

export function createTestServices(library: Library, clock: ReturnType<typeof createTestClock>) {
    return {
        clock,
        random: () => 0,
        hasher: nodeHasher,
        getLibrary: async () => library,
        openMemoryConnection: async () => openNodeDatabase(),
        coverStore: createMemoryCoverStore(),
        files: createFakeFiles(),
        links: createFakeLinks(),
    } satisfies AppServices;
}
