import { Dimensions, type ScaledSize } from 'react-native';

import type { Language } from '@/i18n';
import { mergeRecords } from '@/services/database/merge/mergeRecords';
import { useSettingsStore } from '@/stores/useSettingsStore';
import type { Book, Note } from '@/types/library';

import { readRecords } from '../testing/readRecords';
import { openPreviewLibrary, type ReadOutcome, useReadOutcomeStore } from './library';
import { previewServices } from './previewServices';

// A browser has no font scale, so `Dimensions` reports 1 after every resize.
let emulatedFontScale = 1;
Dimensions.addEventListener('change', (dimensions: { window: ScaledSize }) => {
    dimensions.window.fontScale = emulatedFontScale;
});

/** What browser tests and screenshots can do besides using the screens. */
export const automation = {
    async seedLibrary(records: { books: Book[]; notes: Note[] }): Promise<void> {
        const library = await previewServices.getLibrary();
        await library.database.runTransaction((transaction) =>
            mergeRecords(transaction, records, 'file'),
        );
        library.notifyChange({ origin: 'import' });
    },
    readLibrary: async () => readRecords(await previewServices.getLibrary()),
    saveLibrary: async () => (await openPreviewLibrary()).saveLibrary(),
    /** Each save copies the whole database, a cost that a benchmark of the app must leave out. */
    stopAutoSave: async () => (await openPreviewLibrary()).stopAutoSave(),
    setReadOutcome: (outcome: ReadOutcome) => useReadOutcomeStore.setState({ outcome }),
    setLanguage: (language: Language | 'system') => void useSettingsStore.setState({ language }),
    /** Sets the `fontScale` that `useWindowDimensions` reports. It resizes no text. */
    reportFontScale(fontScale: number): void {
        emulatedFontScale = fontScale;
        window.visualViewport?.dispatchEvent(new Event('resize'));
    },
    openLink: previewServices.links.openLink,
};

declare global {
    interface Window {
        linekept: typeof automation;
    }
}
