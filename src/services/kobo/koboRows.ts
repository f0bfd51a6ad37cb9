import type { SqlValue } from '@/services/database/sqlDatabase';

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
