import { expoHasher } from '@/services/platform/expoHasher';
import type { AppServices } from '@/types/appServices';

import { openWasmConnection } from '../../web/sqlite/wasmConnection';
import { developmentClock } from '../clock/developmentClock';
import { createFakeLinks } from '../links/fakeLinks';
import { createMemoryCoverStore } from '../node/memoryCoverStore';
import { browserFiles } from './files';
import { openPreviewLibrary } from './library';
import { loadSqlite } from './sqlite';

export const previewServices = {
    clock: developmentClock,
    random: Math.random,
    hasher: expoHasher,
    getLibrary: async () => (await openPreviewLibrary()).library,
    openMemoryConnection: async () => openWasmConnection(await loadSqlite()),
    coverStore: createMemoryCoverStore(),
    files: browserFiles,
    // `?link=linekept://note/ID` launches the preview as that link would launch the app.
    links: createFakeLinks(new URLSearchParams(location.search).get('link')),
} satisfies AppServices;
