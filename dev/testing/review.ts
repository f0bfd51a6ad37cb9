import { act } from '@testing-library/react-native';

import { createReviewRepository } from '@/services/review/reviewRepository';

import { presetEntitlement } from './entitlement';
import { buildBook, buildNotes } from './libraryFactories';
import { openTab, renderApp } from './renderApp';

/** Renders a subscriber's Review tab with `noteCount` due notes: "Passage 0", "Passage 1", … */
export async function renderReviewTab(noteCount: number) {
    const book = buildBook();
    const notes = buildNotes(noteCount, (index) => ({ highlight: `Passage ${index}` }));
    presetEntitlement('subscriber');
    const app = await renderApp({ books: [book], notes });
    const review = createReviewRepository(app.library);
    await act(() => review.addNotes({ kind: 'book', bookId: book.id }));
    await openTab('Review');

    const getItems = () => Promise.all(notes.map((note) => review.getItem(note.id)));
    return { ...app, notes, getItems };
}
