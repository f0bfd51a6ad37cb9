import type { TFunction } from 'i18next';

import { joinDetails } from '@/i18n/formatters';
import { generateCover } from '@/services/covers/generatedCover';
import { formatLink } from '@/services/links/links';
import { getPassage, getSecondaryText } from '@/services/notes/noteText';
import { truncateText } from '@/services/schedules/truncateText';
import type { NoteWithBook } from '@/types/library';

import type { WidgetContent, WidgetSize } from './widgets';

/** Text that fits each size on the smallest device that has it. A column is one Latin letter. */
const TEXT_FORMATS = {
    small: { fontSize: 14, lineCount: 5, columnCount: 68, annotationColumnCount: 0 },
    medium: { fontSize: 15, lineCount: 5, columnCount: 120, annotationColumnCount: 0 },
    large: { fontSize: 19, lineCount: 7, columnCount: 190, annotationColumnCount: 76 },
    extraLarge: { fontSize: 22, lineCount: 6, columnCount: 230, annotationColumnCount: 120 },
    lockScreen: { fontSize: 14, lineCount: 3, columnCount: 56, annotationColumnCount: 0 },
    lockScreenInline: { fontSize: 14, lineCount: 1, columnCount: 24, annotationColumnCount: 0 },
} satisfies Record<WidgetSize, object>;

const MAX_BOOK_COLUMN_COUNT = 80;

/** A passage within this fraction of `columnCount` is set larger by `SHORT_PASSAGE_SCALE`. */
const SHORT_PASSAGE_FRACTION = 0.6;
const SHORT_PASSAGE_SCALE = 1.15;

interface WidgetState {
    /** Null in an empty library. */
    note: NoteWithBook | null;
    coverUri?: string;
    allowsEverySize: boolean;
}

export function buildWidgetContent(
    size: WidgetSize,
    { note, coverUri = '', allowsEverySize }: WidgetState,
    t: TFunction,
): WidgetContent {
    const isInline = size === 'lockScreenInline';
    if (size !== 'small' && !allowsEverySize) {
        return {
            kind: 'message',
            url: formatLink({ kind: 'paywall' }),
            label: t('common.appName'),
            text: t(isInline ? 'widgets.upgradeInline' : 'widgets.upgrade'),
        };
    }
    if (!note) {
        return {
            kind: 'message',
            url: formatLink({ kind: 'home' }),
            label: t('common.appName'),
            text: t(isInline ? 'widgets.emptyInline' : 'widgets.empty'),
        };
    }

    const { fontSize, lineCount, columnCount, annotationColumnCount } = TEXT_FORMATS[size];
    const annotation = annotationColumnCount > 0 ? getSecondaryText(note) : null;
    const text = truncateText(getPassage(note), columnCount);
    const isShort = truncateText(text, columnCount * SHORT_PASSAGE_FRACTION) === text;
    const { background, shapes } = generateCover(note.book.id);
    return {
        kind: 'note',
        url: formatLink({ kind: 'note', noteId: note.id }),
        label: t('home.pick'),
        text,
        fontSize: isShort ? Math.round(fontSize * SHORT_PASSAGE_SCALE) : fontSize,
        lineCount,
        annotation: truncateText(annotation ?? '', annotationColumnCount),
        bookTitle: truncateText(note.book.title, MAX_BOOK_COLUMN_COUNT),
        bookDetails: truncateText(
            joinDetails(note.book.author, note.chapter),
            MAX_BOOK_COLUMN_COUNT,
        ),
        cover: { imageUri: coverUri, background, band: shapes[0]?.fill ?? background },
    };
}
