import {
    compareTexts,
    parseTarget,
    stripVolumeId,
    toNaturalSortKey,
    type ContentTarget,
} from './contentId';
import { toNumber, toText, type ContentRow } from './koboRows';

/** A spine file or, in layouts that store no spine, a table of contents (TOC) entry. */
export interface Section {
    /** Increases in reading order. 0 precedes every known section. */
    index: number;
    /** The file in which the section starts. */
    filePath: string;
    chapter: string | null;
}

export interface BookOutline {
    findSection(target: ContentTarget): Section;
}

interface OutlineRow {
    volumeIndex: number;
    target: ContentTarget;
    title: string | null;
}

const CHILD_CONTENT_TYPE = '9';
const KEPUB_TOC_CONTENT_TYPE = '899';

export function createBookOutline(volumeId: string, rows: readonly ContentRow[]): BookOutline {
    const { spine, toc } = splitRows(volumeId, rows);
    const spineByFile = groupByFile(spine);
    const tocByFile = groupByFile(toc);
    const sectionsByFile = spine.length > 0 ? spineByFile : tocByFile;

    function findChapter(filePath: string, fragment: string): string | null {
        const entries = tocByFile.get(filePath);
        if (!entries) return null;
        // In a KEPUB, entries with one target are nested, as a part and its first chapter are.
        const exactEntry =
            spine.length > 0
                ? entries.findLast((entry) => entry.target.fragment === fragment)
                : entries.find((entry) => fragment !== '' && entry.target.fragment === fragment);
        return (exactEntry ?? entries[0])?.title ?? null;
    }

    function findChapterBefore(spineRow: OutlineRow): string | null {
        for (let index = spine.indexOf(spineRow) - 1; index >= 0; index -= 1) {
            const entries = tocByFile.get(spine[index]?.target.filePath ?? '');
            if (entries) return entries.at(-1)?.title ?? null;
        }
        return null;
    }

    /** A bare path can be relative to the package directory instead of the archive's root. */
    function resolveFilePath(filePath: string): string {
        if (sectionsByFile.has(filePath)) return filePath;
        for (const knownPath of sectionsByFile.keys()) {
            if (knownPath.endsWith(`/${filePath}`) || filePath.endsWith(`/${knownPath}`)) {
                return knownPath;
            }
        }
        return filePath;
    }

    let sectionsByName: { sortKey: string; row: OutlineRow | undefined }[] | undefined;

    function findSectionBeforeByName(filePath: string): OutlineRow | undefined {
        sectionsByName ??= [...sectionsByFile]
            .map(([path, fileRows]) => ({ sortKey: toNaturalSortKey(path), row: fileRows.at(-1) }))
            .sort((first, second) => compareTexts(first.sortKey, second.sortKey));
        const sortKey = toNaturalSortKey(filePath);
        return sectionsByName.findLast((section) => section.sortKey <= sortKey)?.row;
    }

    function findSection(target: ContentTarget): Section {
        if (target.tocIndex !== null) {
            const entry = toc.find((row) => getTocIndex(row) === target.tocIndex);
            return {
                index: target.tocIndex + 1,
                filePath: target.filePath,
                chapter: entry?.title ?? null,
            };
        }
        const filePath = resolveFilePath(target.filePath);
        const chapter = findChapter(filePath, target.fragment);
        const row = sectionsByFile.get(filePath)?.[0];
        if (row) {
            const isUnlisted = !tocByFile.has(filePath);
            return toSection(row, isUnlisted ? findChapterBefore(row) : chapter);
        }
        const precedingRow = findSectionBeforeByName(filePath);
        if (!precedingRow) return { index: 0, filePath: '', chapter };
        // Without a spine, this is a file that the preceding TOC entry continues into.
        return toSection(precedingRow, spine.length > 0 ? chapter : precedingRow.title);
    }

    return { findSection };
}

function getTocIndex(row: OutlineRow): number {
    return row.target.tocIndex ?? row.volumeIndex;
}

function toSection(row: OutlineRow, chapter: string | null): Section {
    return { index: getTocIndex(row) + 1, filePath: row.target.filePath, chapter };
}

function groupByFile(rows: readonly OutlineRow[]): Map<string, OutlineRow[]> {
    const rowsByFile = new Map<string, OutlineRow[]>();
    for (const row of rows) {
        const fileRows = rowsByFile.get(row.target.filePath);
        if (fileRows) fileRows.push(row);
        else rowsByFile.set(row.target.filePath, [row]);
    }
    return rowsByFile;
}

/**
 * Type 9 rows are the spine of a KEPUB, titled with file names, and the TOC of any other book.
 * Type 899 rows are the TOC of a KEPUB.
 */
function splitRows(volumeId: string, rows: readonly ContentRow[]) {
    const childRows = rows.filter((row) => toText(row.ContentType) === CHILD_CONTENT_TYPE);
    const kepubTocRows = rows.filter((row) => toText(row.ContentType) === KEPUB_TOC_CONTENT_TYPE);

    // From firmware 5, ContentID is a UUID and the target is in adobe_location.
    const getChildReference = (row: ContentRow) =>
        stripVolumeId(toText(row.ContentID), volumeId) ?? toText(row.adobe_location ?? row.Title);

    function getKepubTocReference(row: ContentRow): string {
        const reference = stripVolumeId(toText(row.ContentID), volumeId);
        // The ContentID is the target followed by `-<depth>`.
        if (reference !== null) return reference.slice(0, reference.lastIndexOf('-'));
        if (row.adobe_location) return toText(row.adobe_location);
        const spineRow = childRows.find((child) => child.ContentID === row.ChapterIDBookmarked);
        return spineRow ? getChildReference(spineRow) : '';
    }

    const children = toOutlineRows(childRows, getChildReference);
    const hasSpine =
        kepubTocRows.length > 0 ||
        childRows.some((row) => getChildReference(row).startsWith('!')) ||
        children.every(({ target, title }) => title !== null && isFileName(title, target));
    return hasSpine
        ? { spine: children, toc: toOutlineRows(kepubTocRows, getKepubTocReference) }
        : { spine: [], toc: children };
}

function isFileName(title: string, target: ContentTarget): boolean {
    const { filePath } = parseTarget(title);
    return target.tocIndex === null && `/${target.filePath}`.endsWith(`/${filePath}`);
}

function toOutlineRows(
    rows: readonly ContentRow[],
    getReference: (row: ContentRow) => string,
): OutlineRow[] {
    return rows
        .map((row) => ({
            volumeIndex: toNumber(row.VolumeIndex),
            target: parseTarget(getReference(row)),
            title: toText(row.Title).trim() || null,
        }))
        .sort(
            (first, second) =>
                first.volumeIndex - second.volumeIndex ||
                compareTexts(first.title ?? '', second.title ?? ''),
        );
}
