import type { Library } from '@/services/database/library';
import type { AppServices } from '@/types/appServices';

import { createFakeBackend } from '../api/fakeBackend';
import { createFakeConnectivity } from '../api/fakeConnectivity';
import { createFakeBilling } from '../billing/fakeBilling';
import { createFakeLinks } from '../links/fakeLinks';
import { createMemoryCoverStore } from '../node/memoryCoverStore';
import { openNodeDatabase } from '../node/nodeDatabase';
import { nodeHasher } from '../node/nodeHasher';
import { fakeNotifier } from '../notifier/fakeNotifier';
import { createFakeWidgets } from '../widgets/fakeWidgets';
import { createFakeEReaderPicker } from './fakeEReaderPicker';
import { FakeHtmlView } from './FakeHtmlView';
import { FakeTimePicker } from './FakeTimePicker';
import { createFakeFiles } from './files';
import type { createTestClock } from './library';

export function createTestServices(library: Library, clock: ReturnType<typeof createTestClock>) {
    return {
        clock,
        random: () => 0,
        hasher: nodeHasher,
        getLibrary: async () => library,
        openMemoryConnection: async () => openNodeDatabase(),
        billing: createFakeBilling(clock),
        cloud: createFakeBackend({ clock }).cloud,
        connectivity: createFakeConnectivity(),
        coverStore: createMemoryCoverStore(),
        eReaderPicker: createFakeEReaderPicker(),
        files: createFakeFiles(),
        HtmlView: FakeHtmlView,
        webUrl: 'https://linekept.example/',
        links: createFakeLinks(),
        notifier: fakeNotifier,
        widgets: createFakeWidgets(),
        TimePicker: FakeTimePicker,
        setNativeColorScheme() {},
    } satisfies AppServices;
}
