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

/** The result has no book when every bookmark is skipped. It depends on nothing but the arguments. */
export async function mapKoboBook(
    rows: KoboBookRows,
    { hasher, source, readAt, coverHash }: MappingOptions,
): Promise<ImportChunk> {
    const volumeId = toText(rows.bookmarkRows[0]?.VolumeID);
    const format = detectFormat(volumeId, rows);
    const skippedByType: SkippedByType = {};
    const noteRows = rows.bookmarkRows.filter((row) => {
        const skippedType = findSkippedType(row, format);
        if (skippedType) skippedByType[skippedType] = (skippedByType[skippedType] ?? 0) + 1;
        return !skippedType;
    });
    if (noteRows.length === 0 || format === 'pdf' || format === 'unsupported') {
        return { books: [], notes: [], covers: [], skippedByType, warnings: [] };
    }

    const [bookId = '', ...noteIds] = await hasher.hashTexts([
        volumeId,
        ...noteRows.map((row) => volumeId + toText(row.BookmarkID)),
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

    const locations = locateBookmarks(volumeId, rows.contentRows, noteRows);
    const notes = noteRows.map((row, index): Note => {
        const createdAt = parseKoboDate(toText(row.DateCreated));
        const modifiedAt = parseKoboDate(toText(row.DateModified));
        return {
            id: noteIds[index] ?? '',
            bookId,
            sourceNoteId: toText(row.BookmarkID),
            highlight: toText(row.Text).trim(),
            annotation: toText(row.Annotation).trim() || null,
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

function isValidId(value: SqlValue | undefined): boolean {
    return Boolean(value) && toText(value).length <= MAX_METADATA_LENGTH;
}

function findSkippedType(row: BookmarkRow, format: ContentFormat): SkippedType | null {
    // Depending on the firmware, Hidden is 'true' and 'false', 1 and 0, or a mix of both.
    const hidden = toText(row.Hidden).toLowerCase();
    if (hidden === 'true' || hidden === '1') return 'deletedOnSource';

    const type = toText(row.Type);
    if (type === 'markup') return 'handwritten';
    if (type === 'dogear') return 'pageBookmark';

    const text = toText(row.Text).trim();
    const annotation = toText(row.Annotation).trim();
    const hasText = text !== '' || annotation !== '';
    // Old firmware has no Type column.
    if (type === '' && !hasText) return 'pageBookmark';
    if (format === 'pdf' || format === 'unsupported') return format;
    if (type !== '' && type !== 'highlight' && type !== 'note') return 'unsupported';
    if (!hasText) return 'empty';
    if (!isValidId(row.BookmarkID) || !isValidId(row.VolumeID)) return 'invalid';
    return exceedsPassageLimit(text) || exceedsPassageLimit(annotation) ? 'invalid' : null;
}
