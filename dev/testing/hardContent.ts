import { buildBook, buildNote } from './libraryFactories';

const book = buildBook({
    title: 'A Complete and Unabridged Account of the Several Voyages Undertaken in Search of a Title Long Enough to Break the Layout',
    author: '',
});

const passages = [
    { highlight: 'A long paragraph goes on well past the edge of any card. '.repeat(35).trim() },
    { highlight: '', annotation: 'A note that has no highlight.', chapter: null, createdAt: 0 },
    { highlight: '書頁之間留著一條線，等我們某天回頭再讀一次。', chapter: '第一章' },
    { highlight: 'الكلمة التي نضع تحتها خطًا تعود إلينا في يوم آخر.', annotation: 'أعد قراءتها' },
    { highlight: 'Read it again 📚👩🏽‍🚀 <b>and</b> **again**.', color: null },
];

/** Content that tends to break layouts. */
export const hardContentRecords = {
    books: [book],
    notes: passages.map((passage, index) =>
        buildNote({
            bookId: book.id,
            sourceNoteId: `hard-${index}`,
            locationKey: String(index),
            ...passage,
        }),
    ),
};
