import { formatLocalDate } from '@/services/dailyPick/localDate';

export const EXPORT_FORMATS = ['markdown', 'json'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const EXTENSIONS: Record<ExportFormat, string> = { markdown: 'md', json: 'json' };

/** Refused by Windows, Android or iOS in a file name, or by Obsidian in a link to the file. */
const RESERVED_CHARACTERS = /[\u0000-\u001F\\/:*?"<>|#^[\]]/g;

/** At 4 bytes a code point, the name stays within the file systems' limit of 255 bytes. */
const MAX_SUBJECT_LENGTH = 55;

/** Returns, for example, `Walden 2027-01-10.md`. */
export function createExportFileName(subject: string, time: number, format: ExportFormat): string {
    const words = subject.replace(RESERVED_CHARACTERS, ' ').replace(/\s+/g, ' ');
    // A leading dot would hide the file.
    const codePoints = [...words.replace(/^[. ]+/, '')];
    const safeSubject = codePoints.slice(0, MAX_SUBJECT_LENGTH).join('').trim() || 'Linekept';
    return `${safeSubject} ${formatLocalDate(time)}.${EXTENSIONS[format]}`;
}
