import { openLibrary } from '@/services/database/library';
import { memoizeAsync } from '@/services/memoizeAsync';
import { type Clock, systemClock } from '@/services/system';
import type { AppServices } from '@/types/appServices';

import { createExpoCoverStore } from './expoCoverStore';
import { openExpoDatabase } from './expoDatabase';
import { expoFiles } from './expoFiles';
import { expoHasher } from './expoHasher';
import { expoLinks } from './expoLinks';

export function createPlatformServices(clock: Clock = systemClock): AppServices {
    return {
        clock,
        random: Math.random,
        hasher: expoHasher,
        getLibrary: memoizeAsync(async () => {
            const connection = await openExpoDatabase('library.sqlite');
            return openLibrary({ id: 'user', connection, clock, isReadOnly: false });
        }),
        openMemoryConnection: () => openExpoDatabase(':memory:'),
        coverStore: createExpoCoverStore(),
        files: expoFiles,
        links: expoLinks,
    };
}
