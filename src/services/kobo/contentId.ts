/** The location inside a book's archive that a ContentID or an `adobe_location` refers to. */
export interface ContentTarget {
    /** Normalized path from the archive's root. */
    filePath: string;
    /** With its `#`, or empty. */
    fragment: string;
    /** Present in the `#(tocIndex)href` layout only. */
    tocIndex: number | null;
}

const FILE_SCHEME = 'file://';
const TOC_INDEX_LAYOUT = /^#\((\d+)\)/;

/**
 * Returns what follows `volumeId` in `contentId`, or null when it does not start with it. The
 * prefix must go before any split, since a book's file name can contain `!` and `#`.
 */
export function stripVolumeId(contentId: string, volumeId: string): string | null {
    if (contentId.startsWith(volumeId)) return contentId.slice(volumeId.length);
    if (!isSideloaded(volumeId)) return null;
    // A sideloaded KEPUB's ContentID omits the scheme.
    const bookPath = volumeId.slice(FILE_SCHEME.length);
    return contentId.startsWith(bookPath) ? contentId.slice(bookPath.length) : null;
}

export function isSideloaded(volumeId: string): boolean {
    return volumeId.startsWith(FILE_SCHEME);
}

/** Accepts `!opfdir!href`, `#(tocIndex)href` and a bare `href`, each with an optional fragment. */
export function parseTarget(reference: string): ContentTarget {
    if (reference.startsWith('!!')) return parseHref(reference.slice(2), null);
    if (reference.startsWith('!')) return parseHref(reference.slice(1).replace('!', '/'), null);
    const tocMatch = TOC_INDEX_LAYOUT.exec(reference);
    if (tocMatch) return parseHref(reference.slice(tocMatch[0].length), Number(tocMatch[1]));
    return parseHref(reference, null);
}

function parseHref(href: string, tocIndex: number | null): ContentTarget {
    const hashIndex = href.indexOf('#');
    return {
        filePath: normalizePath(hashIndex < 0 ? href : href.slice(0, hashIndex)),
        fragment: hashIndex < 0 ? '' : href.slice(hashIndex),
        tocIndex,
    };
}

function normalizePath(encodedPath: string): string {
    const path = encodedPath.includes('%') ? decodePath(encodedPath) : encodedPath;
    if (!path.includes('./') && !path.includes('//') && !path.startsWith('/')) return path;
    const segments: string[] = [];
    for (const segment of path.split('/')) {
        if (segment === '..') segments.pop();
        else if (segment !== '' && segment !== '.') segments.push(segment);
    }
    return segments.join('/');
}

function decodePath(path: string): string {
    try {
        return decodeURIComponent(path);
    } catch {
        // The `%` is a literal character of the file name.
        return path;
    }
}

/** Returns a string whose code unit order puts `ch2.xhtml` before `ch10.xhtml`. */
export function toNaturalSortKey(filePath: string): string {
    return filePath
        .toLowerCase()
        .replace(/\.\w+$/, '')
        .replace(/\d+/g, (digits) => digits.padStart(12, '0'));
}

export function compareTexts(first: string, second: string): number {
    return first < second ? -1 : Number(first > second);
}
