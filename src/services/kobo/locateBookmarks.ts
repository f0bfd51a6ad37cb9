import { createBookOutline, type Section } from './bookOutline';
import {
    compareTexts,
    parseTarget,
    stripVolumeId,
    toNaturalSortKey,
    type ContentTarget,
} from './contentId';
import type { Bookmark, ContentRow } from './koboRows';

export interface BookmarkLocation {
    chapter: string | null;
    /** Section index, file rank within the section, then the position within the file. */
    locationKey: string;
}

/** A file of one section. A section that is a TOC entry can span several. */
interface SectionFile {
    filePath: string;
    isSectionStart: boolean;
    /** Least progress through the whole book among its bookmarks; 0 in layouts that store none. */
    bookProgress: number;
    rank: number;
}

const KEY_DIGIT_COUNT = 8;
const MAX_KEY_INTEGER = 10 ** KEY_DIGIT_COUNT - 1;
/** Covers nearly every part of a key. */
const SMALL_KEY_INTEGERS = Array.from({ length: 1_000 }, (_, index) => padKeyInteger(index));
const MAX_POINT_STEP_COUNT = 48;
const PROGRESS_SCALE = 100_000;
const POINT_MARKER = '#point(';
const KEPUB_SPAN = /#kobo\\?\.(\d+)\\?\.(\d+)/;

/** Returns the location of each of `bookmarks`, in the same order. */
export function locateBookmarks(
    volumeId: string,
    contentRows: readonly ContentRow[],
    bookmarks: readonly Bookmark[],
): BookmarkLocation[] {
    const outline = createBookOutline(volumeId, contentRows);
    const filesBySectionIndex = new Map<number, Map<string, SectionFile>>();
    const resolvedByContentId = new Map<string, { target: ContentTarget; section: Section }>();

    function resolveContentId(contentId: string) {
        let resolved = resolvedByContentId.get(contentId);
        if (!resolved) {
            const target = parseTarget(stripVolumeId(contentId, volumeId) ?? contentId);
            resolved = { target, section: outline.findSection(target) };
            resolvedByContentId.set(contentId, resolved);
        }
        return resolved;
    }

    function getFile(section: Section, filePath: string, bookProgress: number): SectionFile {
        const files = filesBySectionIndex.get(section.index) ?? new Map<string, SectionFile>();
        filesBySectionIndex.set(section.index, files);
        const isSectionStart = isSameFile(filePath, section.filePath);
        const fileKey = isSectionStart ? section.filePath : filePath;
        const file = files.get(fileKey) ?? { filePath, isSectionStart, bookProgress, rank: 0 };
        files.set(fileKey, file);
        file.bookProgress = Math.min(file.bookProgress, bookProgress);
        return file;
    }

    const placements = bookmarks.map((bookmark) => {
        const { target, section } = resolveContentId(bookmark.contentId);
        const { href, position } = parsePosition(bookmark);
        const filePath = href === '' ? target.filePath : parseTarget(href).filePath;
        const bookProgress = target.tocIndex === null ? 0 : bookmark.chapterProgress;
        return { section, file: getFile(section, filePath, bookProgress), position };
    });
    for (const files of filesBySectionIndex.values()) rankFiles([...files.values()]);

    return placements.map(({ section, file, position }) => ({
        chapter: section.chapter,
        locationKey: formatLocationKey(section.index, file.rank, position),
    }));
}

function isSameFile(first: string, second: string): boolean {
    return first === second || first.endsWith(`/${second}`) || second.endsWith(`/${first}`);
}

/** The section's first file keeps rank 0, so that its keys do not depend on other bookmarks. */
function rankFiles(files: SectionFile[]): void {
    files
        .filter((file) => !file.isSectionStart)
        .sort(
            (first, second) =>
                first.bookProgress - second.bookProgress ||
                compareTexts(toNaturalSortKey(first.filePath), toNaturalSortKey(second.filePath)) ||
                compareTexts(first.filePath, second.filePath),
        )
        .forEach((file, index) => {
            file.rank = index + 1;
        });
}

/** Reads `href#point(/1/4/56/3:388)` (EPUB) or `span#kobo\.N\.M` with an offset (KEPUB). */
function parsePosition({ containerPath, startOffset, chapterProgress }: Bookmark) {
    const pointIndex = containerPath.lastIndexOf(POINT_MARKER);
    if (pointIndex >= 0) {
        const steps = containerPath.slice(pointIndex).match(/\d+/g) ?? [];
        return {
            href: containerPath.slice(0, pointIndex),
            position: steps.slice(0, MAX_POINT_STEP_COUNT).map(Number),
        };
    }
    const span = KEPUB_SPAN.exec(containerPath);
    // ChapterProgress is per page and not always monotonic, so it only breaks ties.
    const progress = chapterProgress * PROGRESS_SCALE;
    return {
        href: '',
        position: span
            ? [Number(span[1]), Number(span[2]), startOffset, progress]
            : [0, 0, 0, progress],
    };
}

function formatLocationKey(sectionIndex: number, fileRank: number, position: number[]): string {
    const filePart = `${formatKeyInteger(sectionIndex)}.${formatKeyInteger(fileRank)}`;
    return position.reduce((key, value) => `${key}.${formatKeyInteger(value)}`, filePart);
}

function formatKeyInteger(value: number): string {
    return SMALL_KEY_INTEGERS[value] ?? padKeyInteger(value);
}

function padKeyInteger(value: number): string {
    const integer = value > 0 ? Math.min(Math.round(value), MAX_KEY_INTEGER) : 0;
    return String(integer).padStart(KEY_DIGIT_COUNT, '0');
}
