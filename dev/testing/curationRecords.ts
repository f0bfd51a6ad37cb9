import { subYears } from 'date-fns/subYears';

import { buildBook, buildNote } from './libraryFactories';

const orchardBook = buildBook({
    sourceBookId: 'orchard',
    title: 'Pear Country',
    author: 'Ida Voss',
});
const ferryBook = buildBook({ sourceBookId: 'ferry', title: 'Crossings', author: 'Tomas Reed' });

/** Two books whose first notes are related. The notes date from one and two years before `now`. */
export function buildCurationRecords(now: number) {
    const notes = [
        buildNote({
            bookId: orchardBook.id,
            sourceNoteId: 'graft',
            highlight: 'A graft takes in winter or it takes not at all.',
            annotation: 'True of habits too.',
            color: 'green',
            favorite: true,
            createdAt: subYears(now, 1).getTime(),
        }),
        buildNote({
            bookId: orchardBook.id,
            sourceNoteId: 'windfall',
            highlight: 'Windfall is still fruit.',
            locationKey: '00000002.00000000',
            favorite: true,
            createdAt: subYears(now, 1).getTime(),
        }),
        buildNote({
            bookId: ferryBook.id,
            sourceNoteId: 'stranger',
            highlight: 'Every stranger is a graft, and winter decides the rest.',
            createdAt: subYears(now, 2).getTime(),
        }),
    ];
    return { books: [orchardBook, ferryBook], notes };
}
