import type { SqlValue } from '@/services/database/sqlDatabase';
import { getCoverSubdirectory } from '@/services/kobo/coverReader';

/** Fills every column that must stay on the eReader. */
export const SECRET_MARKER = 'secret-marker';

const KEPUB_MIME_TYPE = 'application/x-kobo-epub+zip';
const EPUB_MIME_TYPE = 'application/epub+zip';
const VERSION_LINE = `${SECRET_MARKER},4.9.77,4.45.23640,4.9.77,4.9.77,00000000-0000-0000-0000-000000000390`;

export type FixtureRow = Record<string, SqlValue>;

/** The ways in which firmware versions store a book's chapters and bookmarks. */
export const BOOK_LAYOUTS = ['sideloadedKepub', 'storeKepub', 'epub', 'firmware5Epub'] as const;
export type BookLayout = (typeof BOOK_LAYOUTS)[number];

export interface BookOptions {
    title?: string;
    author?: string | null;
    layout?: BookLayout;
    volumeId?: string;
    mimeType?: string;
    /** In spine order. A file without a chapter has no table of contents entry. */
    files?: readonly (readonly [fileName: string, chapter: string | null])[];
    coverJpeg?: Uint8Array;
}

export interface BookmarkOptions {
    fileIndex?: number;
    paragraph?: number;
    /** Replaces column values. */
    columns?: FixtureRow;
}

export interface FixtureBook {
    volumeId: string;
    bookRow: FixtureRow;
    contentRows: FixtureRow[];
    bookmarkRows: FixtureRow[];
    addBookmark(text: string | null, options?: BookmarkOptions): FixtureRow;
    addMarkup(): FixtureRow;
}

/** The contents of an eReader, which `writeKoboDatabase` and `writeKoboVolume` store. */
export interface KoboFixture {
    books: FixtureBook[];
    /** Every file except the database, by path from the volume's root. */
    files: Map<string, Uint8Array>;
    addBook(options?: BookOptions): FixtureBook;
}

function formatUuid(kind: number, sequenceNumber: number): string {
    return `0000000${kind}-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}

export function createKoboFixture(): KoboFixture {
    const books: FixtureBook[] = [];
    const volumeFiles = new Map<string, Uint8Array>([
        ['.kobo/version', new TextEncoder().encode(VERSION_LINE)],
    ]);
    let bookmarkCount = 0;
    let tocEntryCount = 0;

    function addBook(options: BookOptions = {}): FixtureBook {
        const { title = `Book ${books.length + 1}`, layout = 'sideloadedKepub' } = options;
        const { author = 'Author', files = [['ch1.xhtml', 'One']] } = options;
        const isKepub = layout === 'sideloadedKepub' || layout === 'storeKepub';
        const volumeId =
            options.volumeId ??
            (layout === 'storeKepub'
                ? formatUuid(1, books.length)
                : `file:///mnt/onboard/${title}${isKepub ? '.kepub' : ''}.epub`);
        const imageId = volumeId.replace(/[ /:.]/g, '_');
        const contentRows: FixtureRow[] = [];
        const addContentRow = (row: FixtureRow) => contentRows.push({ BookID: volumeId, ...row });

        let tocIndex = -1;
        let tocContentId = `${volumeId}#(0)OEBPS/${files[0]?.[0]}`;
        const contentIds = files.map(([fileName, chapter], spineIndex) => {
            const href = `OEBPS/${fileName}`;
            if (chapter !== null) tocIndex += 1;
            const tocColumns = { Title: chapter, VolumeIndex: tocIndex };
            if (isKepub) {
                const ContentID = `${volumeId.replace(/^file:\/\//, '')}!OEBPS!${fileName}`;
                addContentRow({
                    ContentID,
                    ContentType: '9',
                    Title: fileName,
                    VolumeIndex: spineIndex,
                });
                if (chapter !== null) {
                    addContentRow({
                        ...tocColumns,
                        ContentID: `${ContentID}-1`,
                        ContentType: '899',
                        ChapterIDBookmarked: ContentID,
                    });
                }
                return ContentID;
            }
            if (chapter !== null) {
                tocContentId = `${volumeId}#(${tocIndex})${href}`;
                const ContentID = layout === 'epub' ? tocContentId : formatUuid(2, ++tocEntryCount);
                addContentRow({ ...tocColumns, ContentID, ContentType: '9', adobe_location: href });
            }
            return layout === 'epub' ? tocContentId : `${volumeId}!!${href}`;
        });

        const bookmarkRows: FixtureRow[] = [];
        function addBookmark(
            text: string | null,
            { fileIndex = 0, paragraph = 1, columns }: BookmarkOptions = {},
        ): FixtureRow {
            const row = {
                BookmarkID: formatUuid(3, ++bookmarkCount),
                VolumeID: volumeId,
                ContentID: contentIds[fileIndex] ?? '',
                StartContainerPath: isKepub
                    ? `span#kobo\\.${paragraph}\\.1`
                    : `OEBPS/${files[fileIndex]?.[0]}#point(/1/4/${paragraph * 2}/1:0)`,
                StartOffset: 0,
                ChapterProgress: layout === 'epub' ? (fileIndex + 1) / files.length : 1,
                Text: text,
                Annotation: null,
                DateCreated: '2026-03-01T10:00:00.250',
                DateModified: '2026-03-01T10:00:00Z',
                Hidden: layout === 'firmware5Epub' ? 0 : 'false',
                Type: 'highlight',
                Color: 0,
                ...columns,
            };
            bookmarkRows.push(row);
            return row;
        }

        if (options.coverJpeg) {
            const directory = `.kobo-images/${getCoverSubdirectory(imageId)}`;
            volumeFiles.set(`${directory}/${imageId} - N3_LIBRARY_FULL.parsed`, options.coverJpeg);
        }
        const book: FixtureBook = {
            volumeId,
            bookRow: {
                ContentID: volumeId,
                ContentType: '6',
                MimeType: options.mimeType ?? (isKepub ? KEPUB_MIME_TYPE : EPUB_MIME_TYPE),
                Title: title,
                Attribution: author,
                ImageId: imageId,
                VolumeIndex: -1,
            },
            contentRows,
            bookmarkRows,
            addBookmark,
            addMarkup: () => addBookmark(null, { columns: { Type: 'markup' } }),
        };
        books.push(book);
        return book;
    }

    return { books, files: volumeFiles, addBook };
}

/** Returns bytes that start with the JPEG signature and differ by `label`. They do not decode. */
export function createFakeJpeg(label: string): Uint8Array {
    return Uint8Array.from([0xff, 0xd8, 0xff, ...new TextEncoder().encode(label)]);
}
