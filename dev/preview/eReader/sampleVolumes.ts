import { ImportError } from '@/services/import/importError';
import { MAX_DATABASE_BYTES } from '@/services/import/limits';
import type { EReaderVolume } from '@/services/kobo/eReaderVolume';
import { buildSampleRecords } from '@/services/sample/sampleLibrary';
import { HIGHLIGHT_COLORS } from '@/types/library';

import { createDirectoryFromPaths } from '../../../web/export/browserDirectory';
import { createBrowserVolume } from '../../../web/export/browserVolume';
import { openWasmConnection } from '../../../web/sqlite/wasmConnection';
import { createKoboFixture, type KoboFixture } from '../../kobo/koboFixture';
import { KOBO_PAGE_SIZE, writeKoboDatabase } from '../../kobo/writeKoboDatabase';
import { loadSqlite } from '../sqlite';

const SLOW_READ_MS = 400;
/** Fixed, so that a second import finds nothing new. */
const LAST_HIGHLIGHT_TIME = Date.UTC(2026, 11, 20);

export async function createVolume(fileByPath: ReadonlyMap<string, Blob>): Promise<EReaderVolume> {
    return createBrowserVolume(await loadSqlite(), createDirectoryFromPaths(fileByPath));
}

/** An eReader that holds the sample library's passages `copyCount` times, and two markups. */
export function createSampleFixture(copyCount = 1): KoboFixture {
    const { books, notes } = buildSampleRecords(LAST_HIGHLIGHT_TIME);
    const fixture = createKoboFixture();
    for (let copyIndex = 0; copyIndex < copyCount; copyIndex += 1) {
        for (const { id, title, author } of books) {
            const bookNotes = notes.filter((note) => note.bookId === id);
            const chapters = [...new Set(bookNotes.map((note) => note.chapter))];
            const book = fixture.addBook({
                title,
                author,
                volumeId: `file:///mnt/onboard/${copyIndex}/${title}.kepub.epub`,
                files: chapters.map((chapter, index) => [`ch${index}.xhtml`, chapter]),
                // An empty file is read, then ignored, so the book gets a generated cover.
                coverJpeg: new Uint8Array(),
            });
            bookNotes.forEach((note, index) =>
                book.addBookmark(note.highlight, {
                    fileIndex: chapters.indexOf(note.chapter),
                    paragraph: index + 1,
                    columns: {
                        Annotation: note.annotation,
                        Color: note.color && HIGHLIGHT_COLORS.indexOf(note.color),
                        DateCreated: new Date(note.createdAt).toISOString(),
                        DateModified: null,
                    },
                }),
            );
        }
    }
    fixture.books.slice(0, 2).forEach((book) => book.addMarkup());
    return fixture;
}

async function createFixtureVolume(fixture: KoboFixture, corruptTable = '') {
    const database = openWasmConnection(await loadSqlite());
    await writeKoboDatabase(database, fixture);
    const bytes = database.exportBytes();
    const corruptPages = await database.selectAll<{ rootpage: number }>(
        'SELECT rootpage FROM sqlite_schema WHERE name = ?',
        [corruptTable],
    );
    await database.close();
    for (const { rootpage } of corruptPages) {
        bytes.fill(0, (rootpage - 1) * KOBO_PAGE_SIZE, rootpage * KOBO_PAGE_SIZE);
    }
    const files = [...fixture.files, ['.kobo/KoboReader.sqlite', bytes] as const];
    return createVolume(new Map(files.map(([path, data]) => [path, new Blob([data.slice()])])));
}

export function createSampleVolume(): Promise<EReaderVolume> {
    return createFixtureVolume(createSampleFixture());
}

async function createSlowVolume(): Promise<EReaderVolume> {
    const volume = await createFixtureVolume(createSampleFixture(15));
    return {
        ...volume,
        async readBytes(filePath) {
            await new Promise((resolve) => setTimeout(resolve, SLOW_READ_MS));
            return volume.readBytes(filePath);
        },
    };
}

const replaceMethods = (overrides: Partial<EReaderVolume>) => async () => ({
    ...(await createSampleVolume()),
    ...overrides,
});

/** Volumes that lead to each of the importer's other results and failures. */
export const TEST_CASE_VOLUMES: Record<string, () => Promise<EReaderVolume>> = {
    'Slow cable': createSlowVolume,
    'No highlights': () => createFixtureVolume(createKoboFixture()),
    'Unrelated damage': () => createFixtureVolume(createSampleFixture(), 'WordList'),
    'Damaged notes': () => createFixtureVolume(createSampleFixture(), 'Bookmark'),
    'Wrong directory': () => createVolume(new Map()),
    'Unsupported eReader': () => createVolume(new Map([['.kobo/version', new Blob()]])),
    'Access denied': replaceMethods({ listNames: () => Promise.reject(new Error('EACCES')) }),
    'Cable pulled': replaceMethods({ openDatabaseCopy: () => Promise.reject(new Error('EIO')) }),
    'Storage full': replaceMethods({
        openDatabaseCopy: () => Promise.reject(new ImportError('storageFull')),
    }),
    'Database too large': replaceMethods({ getByteCount: async () => MAX_DATABASE_BYTES + 1 }),
};
