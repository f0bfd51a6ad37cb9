/** Every timestamp is an integer in UTC milliseconds; 0 means "unknown" or "never". */

export const BOOK_FORMATS = ['epub', 'kepub'] as const;
export type BookFormat = (typeof BOOK_FORMATS)[number];

export const HIGHLIGHT_COLORS = ['yellow', 'pink', 'blue', 'green', 'gray'] as const;
export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];

export type ImportSource = 'cable' | 'file' | 'wireless';

export interface Book {
    /** Lowercase hex SHA-256 of `sourceBookId`. */
    id: string;
    sourceBookId: string;
    title: string;
    /** Empty when the book has no author. */
    author: string;
    format: BookFormat;
    /** True when the eReader had no row for the book, so `title` is derived from its id. */
    hasFallbackTitle: boolean;
    /** Lowercase hex SHA-256 of the cover JPEG. */
    coverHash: string | null;
    /** When this metadata was read from an eReader. */
    updatedAt: number;
    /** Removed by the user in the app. */
    deleted: boolean;
    deletedChangedAt: number;
}

export interface Note {
    /** Lowercase hex SHA-256 of `sourceBookId + sourceNoteId`. */
    id: string;
    bookId: string;
    sourceNoteId: string;
    /** Empty when the note has only an annotation. */
    highlight: string;
    annotation: string | null;
    chapter: string | null;
    /** Sorts bytewise into reading order within a book. */
    locationKey: string;
    color: HighlightColor | null;
    createdAt: number;
    modifiedAt: number;
    /** When this content was read from an eReader. */
    importedAt: number;
    favorite: boolean;
    favoriteChangedAt: number;
    source: ImportSource;
    /** Removed by the user in the app. */
    deleted: boolean;
    deletedChangedAt: number;
}

/** The fields that identify a book on screen. */
export type BookPreview = Pick<Book, 'id' | 'title' | 'author' | 'coverHash'>;

export interface BookSummary extends BookPreview {
    noteCount: number;
    favoriteCount: number;
    /** `createdAt` of the book's newest note. */
    lastHighlightedAt: number;
}

export interface NoteWithBook extends Note {
    book: BookPreview;
}

export interface DailyPick {
    /** Local date, `YYYY-MM-DD`. */
    date: string;
    noteId: string;
}
