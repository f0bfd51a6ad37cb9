import type {
    Book,
    BookFormat,
    BookSummary,
    HighlightColor,
    ImportSource,
    Note,
    NoteWithBook,
} from '@/types/library';

import type { SqlValue } from './sqlDatabase';

export const BOOK_COLUMNS = `id, source_book_id, title, author, format, has_fallback_title,
    cover_hash, updated_at, deleted, deleted_changed_at`;

export interface BookRow {
    id: string;
    source_book_id: string;
    title: string;
    author: string;
    format: BookFormat;
    has_fallback_title: number;
    cover_hash: string | null;
    updated_at: number;
    deleted: number;
    deleted_changed_at: number;
}

export function toBook(row: BookRow): Book {
    return {
        id: row.id,
        sourceBookId: row.source_book_id,
        title: row.title,
        author: row.author,
        format: row.format,
        hasFallbackTitle: row.has_fallback_title === 1,
        coverHash: row.cover_hash,
        updatedAt: row.updated_at,
        deleted: row.deleted === 1,
        deletedChangedAt: row.deleted_changed_at,
    };
}

/** In the order of `BOOK_COLUMNS`. */
export function toBookValues(book: Book): SqlValue[] {
    return [
        book.id,
        book.sourceBookId,
        book.title,
        book.author,
        book.format,
        Number(book.hasFallbackTitle),
        book.coverHash,
        book.updatedAt,
        Number(book.deleted),
        book.deletedChangedAt,
    ];
}

export const BOOK_SUMMARY_COLUMNS =
    'id, title, author, cover_hash, note_count, favorite_count, last_highlighted_at';

export interface BookSummaryRow extends Pick<BookRow, 'id' | 'title' | 'author' | 'cover_hash'> {
    note_count: number;
    favorite_count: number;
    last_highlighted_at: number;
}

export function toBookSummary(row: BookSummaryRow): BookSummary {
    return {
        id: row.id,
        title: row.title,
        author: row.author,
        coverHash: row.cover_hash,
        noteCount: row.note_count,
        favoriteCount: row.favorite_count,
        lastHighlightedAt: row.last_highlighted_at,
    };
}

export const NOTE_COLUMNS = `id, book_id, source_note_id, highlight, annotation, chapter,
    location_key, color, created_at, modified_at, imported_at, favorite, favorite_changed_at,
    source, deleted, deleted_changed_at`;

export interface NoteRow {
    id: string;
    book_id: string;
    source_note_id: string;
    highlight: string;
    annotation: string | null;
    chapter: string | null;
    location_key: string;
    color: HighlightColor | null;
    created_at: number;
    modified_at: number;
    imported_at: number;
    favorite: number;
    favorite_changed_at: number;
    source: ImportSource;
    deleted: number;
    deleted_changed_at: number;
}

export function toNote(row: NoteRow): Note {
    return {
        id: row.id,
        bookId: row.book_id,
        sourceNoteId: row.source_note_id,
        highlight: row.highlight,
        annotation: row.annotation,
        chapter: row.chapter,
        locationKey: row.location_key,
        color: row.color,
        createdAt: row.created_at,
        modifiedAt: row.modified_at,
        importedAt: row.imported_at,
        favorite: row.favorite === 1,
        favoriteChangedAt: row.favorite_changed_at,
        source: row.source,
        deleted: row.deleted === 1,
        deletedChangedAt: row.deleted_changed_at,
    };
}

/** In the order of `NOTE_COLUMNS`. */
export function toNoteValues(note: Note): SqlValue[] {
    return [
        note.id,
        note.bookId,
        note.sourceNoteId,
        note.highlight,
        note.annotation,
        note.chapter,
        note.locationKey,
        note.color,
        note.createdAt,
        note.modifiedAt,
        note.importedAt,
        Number(note.favorite),
        note.favoriteChangedAt,
        note.source,
        Number(note.deleted),
        note.deletedChangedAt,
    ];
}

/** Columns of the `visible_notes` view. */
export const NOTE_WITH_BOOK_COLUMNS = `${NOTE_COLUMNS}, book_title, book_author, book_cover_hash`;

export interface NoteWithBookRow extends NoteRow {
    book_title: string;
    book_author: string;
    book_cover_hash: string | null;
}

export function toNoteWithBook(row: NoteWithBookRow): NoteWithBook {
    return Object.assign(toNote(row), {
        book: {
            id: row.book_id,
            title: row.book_title,
            author: row.book_author,
            coverHash: row.book_cover_hash,
        },
    });
}
