import { createFallbackTitle } from '@/services/kobo/bookMetadata';
import type { Book, Note } from '@/types/library';

import type { BookRecord, NoteRecord } from './exportFileSchema';

/** Returns a formatter that remembers its last result, since toISOString is slow. */
function createTimestampFormatter(): (time: number) => string {
    let lastTime: number | undefined;
    let lastTimestamp = '';
    return (time) => {
        if (time !== lastTime) {
            lastTime = time;
            lastTimestamp = new Date(time).toISOString();
        }
        return lastTimestamp;
    };
}

// Each formats a group of fields whose consecutive values are usually equal.
const formatContentTime = createTimestampFormatter();
const formatReadTime = createTimestampFormatter();
const formatEditTime = createTimestampFormatter();

function parseTimestamp(timestamp: string | null | undefined): number {
    return timestamp ? Date.parse(timestamp) : 0;
}

/** The result is undefined, and so left out of the JSON, for a record that was never removed. */
function toRemovalFields({ deleted, deletedChangedAt }: Book | Note) {
    if (!deleted && deletedChangedAt === 0) return undefined;
    return { deleted, deletedChangedAt: formatEditTime(deletedChangedAt) };
}

export function toBookRecord(book: Book, coverJpegBase64: string | undefined): BookRecord {
    return {
        id: book.id,
        sourceBookId: book.sourceBookId,
        title: book.title,
        author: book.author,
        format: book.format,
        updatedAt: formatReadTime(book.updatedAt),
        hasFallbackTitle: book.hasFallbackTitle || undefined,
        ...toRemovalFields(book),
        coverJpegBase64,
    };
}

export function toNoteRecord(note: Note): NoteRecord {
    return {
        id: note.id,
        bookId: note.bookId,
        sourceNoteId: note.sourceNoteId,
        highlight: note.highlight,
        annotation: note.annotation,
        chapter: note.chapter,
        locationKey: note.locationKey,
        color: note.color,
        createdAt: formatContentTime(note.createdAt),
        modifiedAt: formatContentTime(note.modifiedAt),
        importedAt: formatReadTime(note.importedAt),
        favorite: note.favorite,
        favoriteChangedAt: formatEditTime(note.favoriteChangedAt),
        ...toRemovalFields(note),
    };
}

export function fromBookRecord(record: BookRecord, coverHash: string | null): Book {
    const title = record.title.trim();
    return {
        id: record.id,
        sourceBookId: record.sourceBookId,
        title: title || createFallbackTitle(record.sourceBookId),
        author: record.author ?? '',
        format: record.format,
        hasFallbackTitle: !title || (record.hasFallbackTitle ?? false),
        coverHash,
        updatedAt: parseTimestamp(record.updatedAt),
        deleted: record.deleted ?? false,
        deletedChangedAt: parseTimestamp(record.deletedChangedAt),
    };
}

export function fromNoteRecord(record: NoteRecord): Note {
    return {
        id: record.id,
        bookId: record.bookId,
        sourceNoteId: record.sourceNoteId,
        highlight: record.highlight.trim(),
        annotation: record.annotation?.trim() || null,
        chapter: record.chapter?.trim() || null,
        locationKey: record.locationKey,
        color: record.color ?? null,
        createdAt: parseTimestamp(record.createdAt),
        modifiedAt: parseTimestamp(record.modifiedAt),
        importedAt: parseTimestamp(record.importedAt),
        favorite: record.favorite ?? false,
        favoriteChangedAt: parseTimestamp(record.favoriteChangedAt),
        source: 'file',
        deleted: record.deleted ?? false,
        deletedChangedAt: parseTimestamp(record.deletedChangedAt),
    };
}
