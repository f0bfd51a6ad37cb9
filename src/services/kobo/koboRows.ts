import type { SqlValue } from '@/services/database/sqlDatabase';
import { HIGHLIGHT_COLORS } from '@/types/library';

import { parseKoboDate } from './parseKoboDate';

/**
 * The only columns that are read. The database also holds account tokens, DRM keys and, in
 * `Bookmark.ContextString`, book text. Which columns exist depends on the firmware.
 */
export const BOOKMARK_COLUMNS = [
    'BookmarkID',
    'VolumeID',
    'ContentID',
    'StartContainerPath',
    'StartOffset',
    'ChapterProgress',
    'Text',
    'Annotation',
    'DateCreated',
    'DateModified',
    'Hidden',
    'Type',
    'Color',
] as const;

/** Of the `content` row whose ContentID is the bookmarks' VolumeID. */
export const BOOK_COLUMNS = ['ContentID', 'MimeType', 'Title', 'Attribution', 'ImageId'] as const;

/** Of the `content` rows whose BookID is the bookmarks' VolumeID. */
export const CONTENT_COLUMNS = [
    'ContentID',
    'ContentType',
    'Title',
    'adobe_location',
    'ChapterIDBookmarked',
    'VolumeIndex',
] as const;

/** SQLite does not enforce declared types, so any column can hold any value. */
type Row<Columns extends readonly string[]> = Partial<Record<Columns[number], SqlValue>>;

export type BookmarkRow = Row<typeof BOOKMARK_COLUMNS>;
export type BookRow = Row<typeof BOOK_COLUMNS>;
export type ContentRow = Row<typeof CONTENT_COLUMNS>;

/** The rows of one VolumeID, in any order. */
export interface KoboBookRows {
    /** Null when the bookmarks outlived the book. */
    bookRow: BookRow | null;
    contentRows: readonly ContentRow[];
    bookmarkRows: readonly BookmarkRow[];
}

export function toText(value: SqlValue | undefined): string {
    return typeof value === 'string' ? value : String(value ?? '');
}

export function toNumber(value: SqlValue | undefined): number {
    return Number(value) || 0;
}

/** A bookmark row with every column converted to its expected type. */
export type Bookmark = ReturnType<typeof toBookmark>;

export function toBookmark(row: BookmarkRow) {
    // Depending on the firmware, Hidden is 'true' and 'false', 1 and 0, or a mix of both.
    const hidden = toText(row.Hidden).toLowerCase();
    return {
        id: toText(row.BookmarkID),
        type: toText(row.Type),
        isHidden: hidden === 'true' || hidden === '1',
        text: toText(row.Text).trim(),
        annotation: toText(row.Annotation).trim(),
        contentId: toText(row.ContentID),
        containerPath: toText(row.StartContainerPath),
        startOffset: toNumber(row.StartOffset),
        chapterProgress: toNumber(row.ChapterProgress),
        createdAt: parseKoboDate(toText(row.DateCreated)),
        modifiedAt: parseKoboDate(toText(row.DateModified)),
        // HIGHLIGHT_COLORS is in the order of the eReader's color codes.
        color: HIGHLIGHT_COLORS[Number.parseInt(toText(row.Color), 10)] ?? null,
    };
}
