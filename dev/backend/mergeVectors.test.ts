import { mergeBook, mergeNote } from '@/services/database/merge/mergeRules';
import type { Book, Note } from '@/types/library';

import vectors from '../../server/tests/merge_vectors.json';

describe('the app merges a book as the server does', () => {
    const buildBook = (fields: object) => ({ ...vectors.books.base, ...fields }) as Book;

    it.each(vectors.books.cases)('$name', ({ stored, incoming, expected }) => {
        expect(mergeBook(buildBook(stored), buildBook(incoming))).toEqual(buildBook(expected));
    });
});

describe('the app merges a note as the server does', () => {
    const buildNote = (fields: object) => ({ ...vectors.notes.base, ...fields }) as Note;

    it.each(vectors.notes.cases)('$name', ({ stored, incoming, expected }) => {
        expect(mergeNote(buildNote(stored), buildNote(incoming))).toEqual(buildNote(expected));
    });
});
