import { createHash } from 'node:crypto';

import type { Book, Note } from '@/types/library';

const DEFAULT_SOURCE_BOOK_ID = 'file:///mnt/onboard/The Salt Road.kepub.epub';
const DEFAULT_TIME = Date.UTC(2026, 2, 14, 9);

/** Returns a well-formed record id that is unique to `label`. */
export function createTestId(label: string): string {
    return createHash('sha256').update(label).digest('hex');
}

export function buildBook(overrides: Partial<Book> = {}): Book {
    const sourceBookId = overrides.sourceBookId ?? DEFAULT_SOURCE_BOOK_ID;
    return {
        id: createTestId(sourceBookId),
        sourceBookId,
        title: 'The Salt Road',
        author: 'Mara Ellison',
        format: 'kepub',
        hasFallbackTitle: false,
        coverHash: null,
        updatedAt: DEFAULT_TIME,
        deleted: false,
        deletedChangedAt: 0,
        ...overrides,
    };
}

/** By default the note belongs to `buildBook()`. Its id follows `sourceNoteId` and `bookId`. */
export function buildNote(overrides: Partial<Note> = {}): Note {
    const sourceNoteId = overrides.sourceNoteId ?? 'note-0';
    const defaultBookId = createTestId(DEFAULT_SOURCE_BOOK_ID);
    const bookId = overrides.bookId ?? defaultBookId;
    const idPrefix = bookId === defaultBookId ? DEFAULT_SOURCE_BOOK_ID : bookId;
    return {
        id: createTestId(idPrefix + sourceNoteId),
        bookId,
        sourceNoteId,
        highlight: 'A map is a promise that somebody came back.',
        annotation: null,
        chapter: 'Chapter One',
        locationKey: '00000001.00000000',
        color: 'yellow',
        createdAt: DEFAULT_TIME,
        modifiedAt: DEFAULT_TIME,
        importedAt: DEFAULT_TIME,
        favorite: false,
        favoriteChangedAt: 0,
        source: 'cable',
        deleted: false,
        deletedChangedAt: 0,
        ...overrides,
    };
}

/** Builds distinct notes in reading order, created one minute apart. */
export function buildNotes(
    noteCount: number,
    getOverrides: (index: number) => Partial<Note> = () => ({}),
): Note[] {
    return Array.from({ length: noteCount }, (_, index) =>
        buildNote({
            sourceNoteId: `note-${index}`,
            highlight: `The passage numbered ${index} was worth keeping.`,
            locationKey: `00000001.${String(index).padStart(8, '0')}`,
            createdAt: DEFAULT_TIME + index * 60_000,
            modifiedAt: DEFAULT_TIME + index * 60_000,
            ...getOverrides(index),
        }),
    );
}
