import { openLibrary } from '@/services/database/library';
import { signedOutBilling } from '@/services/entitlement/signedOutBilling';
import { memoizeAsync } from '@/services/memoizeAsync';
import { type Clock, systemClock } from '@/services/system';
import type { AppServices } from '@/types/appServices';

import { createExpoCoverStore } from './expoCoverStore';
import { openExpoDatabase } from './expoDatabase';
import { createExpoEReaderPicker } from './expoEReaderPicker';
import { expoFiles } from './expoFiles';
import { expoHasher } from './expoHasher';
import { expoLinks } from './expoLinks';
import { NativeHtmlView } from './NativeHtmlView';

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
        billing: signedOutBilling,
        coverStore: createExpoCoverStore(),
        eReaderPicker: createExpoEReaderPicker(),
        files: expoFiles,
        HtmlView: NativeHtmlView,
        webUrl: process.env.EXPO_PUBLIC_WEB_URL || null,
        links: expoLinks,
    };
}
