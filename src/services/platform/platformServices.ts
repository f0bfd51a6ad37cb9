import { Appearance, AppState } from 'react-native';

import { createAccountBilling } from '@/services/account/accountBilling';
import { openLibrary } from '@/services/database/library';
import { memoizeAsync } from '@/services/memoizeAsync';
import { type Clock, systemClock } from '@/services/system';
import type { AppServices } from '@/types/appServices';

import { clearTimeZoneCache } from './clearTimeZoneCache';
import { createExpoCloud } from './expoCloud';
import { expoConnectivity } from './expoConnectivity';
import { createExpoCoverStore } from './expoCoverStore';
import { openExpoDatabase } from './expoDatabase';
import { createExpoEReaderPicker } from './expoEReaderPicker';
import { expoFiles } from './expoFiles';
import { expoHasher } from './expoHasher';
import { expoLinks } from './expoLinks';
import { expoNotifier, withNotificationLinks } from './expoNotifier';
import { NativeHtmlView } from './NativeHtmlView';
import { NativeTimePicker } from './NativeTimePicker';
import { createExpoWidgets } from './widgets/expoWidgets';

export function createPlatformServices(clock: Clock = systemClock): AppServices {
    // Registered before any component's listener, so that those read the current time zone.
    AppState.addEventListener('change', clearTimeZoneCache);

    const cloud = createExpoCloud();
    const coverStore = createExpoCoverStore();
    return {
        clock,
        random: Math.random,
        hasher: expoHasher,
        getLibrary: memoizeAsync(async () => {
            const connection = await openExpoDatabase('library.sqlite');
            return openLibrary({ id: 'user', connection, clock, isReadOnly: false });
        }),
        openMemoryConnection: () => openExpoDatabase(':memory:'),
        billing: createAccountBilling(cloud),
        cloud,
        connectivity: expoConnectivity,
        coverStore,
        eReaderPicker: createExpoEReaderPicker(),
        files: expoFiles,
        HtmlView: NativeHtmlView,
        webUrl: process.env.EXPO_PUBLIC_WEB_URL || null,
        links: withNotificationLinks(expoLinks),
        notifier: expoNotifier,
        widgets: createExpoWidgets(coverStore),
        TimePicker: NativeTimePicker,
        setNativeColorScheme: Appearance.setColorScheme,
    };
}
