import { expoConnectivity } from '@/services/platform/expoConnectivity';
import { expoHasher } from '@/services/platform/expoHasher';
import type { AppServices } from '@/types/appServices';

import { openWasmConnection } from '../../web/sqlite/wasmConnection';
import { previewBackend } from '../api/previewBackend';
import { developmentClock } from '../clock/developmentClock';
import { createFakeLinks } from '../links/fakeLinks';
import { fakeNotifier } from '../notifier/fakeNotifier';
import { createFakeWidgets } from '../widgets/fakeWidgets';
import { BrowserTimePicker } from './BrowserTimePicker';
import { loadPreviewCovers, previewCoverStore } from './eReader/coverStore';
import { previewEReaderPicker } from './eReader/eReaderPicker';
import { browserFiles } from './files';
import { FrameHtmlView } from './FrameHtmlView';
import { openPreviewLibrary } from './library';
import { loadSqlite } from './sqlite';

export const previewServices = {
    clock: developmentClock,
    random: Math.random,
    hasher: expoHasher,
    async getLibrary() {
        await loadPreviewCovers();
        return (await openPreviewLibrary()).library;
    },
    openMemoryConnection: async () => openWasmConnection(await loadSqlite()),
    ...previewBackend.services,
    connectivity: expoConnectivity,
    coverStore: previewCoverStore,
    eReaderPicker: previewEReaderPicker,
    files: browserFiles,
    HtmlView: FrameHtmlView,
    notifier: fakeNotifier,
    widgets: createFakeWidgets(),
    TimePicker: BrowserTimePicker,
    setNativeColorScheme() {},
    webUrl: process.env.EXPO_PUBLIC_WEB_URL || 'http://localhost:5173',
    // `?link=linekept://note/ID` launches the preview as that link would launch the app.
    links: createFakeLinks(new URLSearchParams(location.search).get('link')),
} satisfies AppServices;
