import type { SqlValue } from '@/services/database/sqlDatabase';
import { exceedsPassageLimit, MAX_METADATA_LENGTH } from '@/services/import/limits';
import type { Hasher } from '@/services/system';
import type { ImportChunk, SkippedByType, SkippedType } from '@/types/import';
import { HIGHLIGHT_COLORS, type Book, type ImportSource, type Note } from '@/types/library';

import { createFallbackTitle, detectFormat, type ContentFormat } from './bookMetadata';
import { toText, type BookmarkRow, type KoboBookRows } from './koboRows';
import { locateBookmarks } from './locateBookmarks';
import { parseKoboDate } from './parseKoboDate';

export interface MappingOptions {
    hasher: Hasher;
    source: ImportSource;
    /** When the rows were read from the eReader. */
    readAt: number;
    coverHash: string | null;
}

/** A row with the columns that both the skip rules and the note need. */
interface Bookmark {
    row: BookmarkRow;
    id: string;
    text: string;
    annotation: string;
}

/** The result has no book when every bookmark is skipped. It depends on nothing but the arguments. */
export async function mapKoboBook(
    rows: KoboBookRows,
    { hasher, source, readAt, coverHash }: MappingOptions,
): Promise<ImportChunk> {
    const volumeId = toText(rows.bookmarkRows[0]?.VolumeID);
    const format = detectFormat(volumeId, rows);
    const skippedByType: SkippedByType = {};
    const bookmarks: Bookmark[] = [];
    for (const row of rows.bookmarkRows) {
        const bookmark = readBookmark(row);
        const skippedType = findSkippedType(bookmark, volumeId, format);
        if (skippedType) skippedByType[skippedType] = (skippedByType[skippedType] ?? 0) + 1;
        else bookmarks.push(bookmark);
    }
    if (bookmarks.length === 0 || format === 'pdf' || format === 'unsupported') {
        return { books: [], notes: [], covers: [], skippedByType, warnings: [] };
    }

    const [bookId = '', ...noteIds] = await hasher.hashTexts([
        volumeId,
        ...bookmarks.map((bookmark) => volumeId + bookmark.id),
    ]);
    const title = toMetadataText(rows.bookRow?.Title);
    const book: Book = {
        id: bookId,
        sourceBookId: volumeId,
        title: title || createFallbackTitle(volumeId),
        author: toMetadataText(rows.bookRow?.Attribution),
        format,
        hasFallbackTitle: title === '',
        coverHash,
        updatedAt: readAt,
        deleted: false,
        deletedChangedAt: 0,
    };

    const noteRows = bookmarks.map((bookmark) => bookmark.row);
    const locations = locateBookmarks(volumeId, rows.contentRows, noteRows);
    const notes = bookmarks.map(({ row, id, text, annotation }, index): Note => {
        const createdAt = parseKoboDate(toText(row.DateCreated));
        const modifiedAt = parseKoboDate(toText(row.DateModified));
        return {
            id: noteIds[index] ?? '',
            bookId,
            sourceNoteId: id,
            highlight: text,
            annotation: annotation || null,
            chapter: toMetadataText(locations[index]?.chapter) || null,
            locationKey: locations[index]?.locationKey ?? '',
            // HIGHLIGHT_COLORS is in the order of the eReader's color codes.
            color: HIGHLIGHT_COLORS[Number.parseInt(toText(row.Color), 10)] ?? null,
            createdAt: createdAt || modifiedAt,
            // DateModified has no milliseconds, so it is often earlier than DateCreated.
            modifiedAt: Math.max(createdAt, modifiedAt),
            importedAt: readAt,
            favorite: false,
            favoriteChangedAt: 0,
            source,
            deleted: false,
            deletedChangedAt: 0,
        };
    });
    return { books: [book], notes, covers: [], skippedByType, warnings: [] };
}

/** An overlong value counts as missing, so that its notes are still imported. */
function toMetadataText(value: SqlValue | undefined): string {
    const text = toText(value).trim();
    return text.length > MAX_METADATA_LENGTH ? '' : text;
}

function readBookmark(row: BookmarkRow): Bookmark {
    const text = toText(row.Text).trim();
    return { row, id: toText(row.BookmarkID), text, annotation: toText(row.Annotation).trim() };
}

function isValidId(id: string): boolean {
    return id !== '' && id.length <= MAX_METADATA_LENGTH;
}

/** Depending on the firmware, Hidden is 'true' and 'false', 1 and 0, or a mix of both. */
function isHidden({ Hidden }: BookmarkRow): boolean {
    const value = toText(Hidden).toLowerCase();
    return value === 'true' || value === '1';
}

function findSkippedType(
    { row, id, text, annotation }: Bookmark,
    volumeId: string,
    format: ContentFormat,
): SkippedType | null {
    if (isHidden(row)) return 'deletedOnSource';

    const type = toText(row.Type);
    if (type === 'markup') return 'handwritten';
    if (type === 'dogear') return 'pageBookmark';

    const hasText = text !== '' || annotation !== '';
    // Old firmware has no Type column.
    if (type === '' && !hasText) return 'pageBookmark';
    if (format === 'pdf' || format === 'unsupported') return format;
    if (type !== '' && type !== 'highlight' && type !== 'note') return 'unsupported';
    if (!hasText) return 'empty';
    if (!isValidId(id) || !isValidId(volumeId)) return 'invalid';
    return exceedsPassageLimit(text) || exceedsPassageLimit(annotation) ? 'invalid' : null;
}
