import type { SqlValue } from '@/services/database/sqlDatabase';
import { exceedsPassageLimit, MAX_METADATA_LENGTH } from '@/services/import/limits';
import type { Hasher } from '@/services/system';
import type { ImportChunk, SkippedByType, SkippedType } from '@/types/import';
import type { Book, ImportSource, Note } from '@/types/library';

import { createFallbackTitle, detectFormat, type ContentFormat } from './bookMetadata';
import { toBookmark, toText, type Bookmark, type KoboBookRows } from './koboRows';
import { locateBookmarks } from './locateBookmarks';

export interface MappingOptions {
    hasher: Hasher;
    source: ImportSource;
    /** When the rows were read from the eReader. */
    readAt: number;
    coverHash: string | null;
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
    for (const bookmark of rows.bookmarkRows.map(toBookmark)) {
        const skippedType = findSkippedType(bookmark, volumeId, format);
        if (skippedType) skippedByType[skippedType] = (skippedByType[skippedType] ?? 0) + 1;
        else bookmarks.push(bookmark);
    }
    if (bookmarks.length === 0 || format === 'pdf' || format === 'unsupported') {
        return { books: [], notes: [], covers: [], skippedByType, warnings: [] };
    }

    const [bookId = ''] = await hasher.hashTexts([volumeId]);
    const noteIds = await hasher.hashTexts(bookmarks.map((bookmark) => volumeId + bookmark.id));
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

    const locations = locateBookmarks(volumeId, rows.contentRows, bookmarks);
    const notes = bookmarks.map((bookmark, index): Note => {
        const { createdAt, modifiedAt } = bookmark;
        return {
            id: noteIds[index] ?? '',
            bookId,
            sourceNoteId: bookmark.id,
            highlight: bookmark.text,
            annotation: bookmark.annotation || null,
            chapter: toMetadataText(locations[index]?.chapter) || null,
            locationKey: locations[index]?.locationKey ?? '',
            color: bookmark.color,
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

function isValidId(id: string): boolean {
    return id !== '' && id.length <= MAX_METADATA_LENGTH;
}

function findSkippedType(
    { id, type, isHidden, text, annotation }: Bookmark,
    volumeId: string,
    format: ContentFormat,
): SkippedType | null {
    if (isHidden) return 'deletedOnSource';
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
