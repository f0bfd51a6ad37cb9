import { mergeBooks, mergeNotes } from '@/services/database/merge/mergeRecords';
import type { Book, Note } from '@/types/library';

import { readRecords } from '../testing/readRecords';
import { openPreviewLibrary, type ReadOutcome, useReadOutcomeStore } from './library';
import { previewServices } from './previewServices';

/** What browser tests and screenshots can do besides using the screens. */
export const automation = {
    async seedLibrary({ books, notes }: { books: Book[]; notes: Note[] }): Promise<void> {
        const library = await previewServices.getLibrary();
        await library.database.runTransaction(async (transaction) => {
            await mergeBooks(transaction, books, 'file');
            await mergeNotes(transaction, notes, 'file');
        });
        library.notifyChange({ origin: 'import' });
    },
    readLibrary: async () => readRecords(await previewServices.getLibrary()),
    saveLibrary: async () => (await openPreviewLibrary()).saveLibrary(),
    setReadOutcome: (outcome: ReadOutcome) => useReadOutcomeStore.setState({ outcome }),
    openLink: previewServices.links.openLink,
};

declare global {
    interface Window {
        linekept: typeof automation;
    }
}
