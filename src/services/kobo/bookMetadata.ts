import type { BookFormat } from '@/types/library';

import { isSideloaded, stripVolumeId } from './contentId';
import { toText, type KoboBookRows } from './koboRows';

export type ContentFormat = BookFormat | 'pdf' | 'unsupported';

/** Stored untranslated, so that every device derives the same record. */
const UNKNOWN_BOOK_TITLE = 'Unknown book';

const FORMAT_BY_MIME_TYPE = new Map<string, ContentFormat>([
    ['application/x-kobo-epub+zip', 'kepub'],
    ['application/epub+zip', 'epub'],
    ['application/pdf', 'pdf'],
]);
const KEPUB_EXTENSION = /\.kepub(\.epub)?$/i;
const BOOK_EXTENSION = /(\.kepub\.epub|\.kepub|\.epub)$/i;
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

export function detectFormat(volumeId: string, rows: KoboBookRows): ContentFormat {
    const mimeType = toText(rows.bookRow?.MimeType).trim().toLowerCase();
    if (mimeType !== '') return FORMAT_BY_MIME_TYPE.get(mimeType) ?? 'unsupported';

    if (KEPUB_EXTENSION.test(volumeId)) return 'kepub';
    if (/\.epub$/i.test(volumeId)) return 'epub';
    if (/\.pdf$/i.test(volumeId)) return 'pdf';
    if (isSideloaded(volumeId) && /\.\w+$/.test(volumeId)) return 'unsupported';

    const references = rows.bookmarkRows.map(
        (row) => stripVolumeId(toText(row.ContentID), volumeId) ?? '',
    );
    if (references.some((reference) => reference.startsWith('#('))) return 'epub';
    if (references.some((reference) => reference.startsWith('!'))) return 'kepub';
    return UUID.test(volumeId) ? 'kepub' : 'unsupported';
}

export function createFallbackTitle(volumeId: string): string {
    if (!isSideloaded(volumeId)) return UNKNOWN_BOOK_TITLE;
    const fileName = volumeId.slice(volumeId.lastIndexOf('/') + 1);
    return fileName.replace(BOOK_EXTENSION, '').trim() || UNKNOWN_BOOK_TITLE;
}
