import type { SqlExecutor } from '@/services/database/sqlDatabase';
import { ImportError } from '@/services/import/importError';
import type { ImportWarning } from '@/types/import';

import { areTablesIntact, checkTable } from './integrityChecks';
import {
    BOOK_COLUMNS,
    BOOKMARK_COLUMNS,
    CONTENT_COLUMNS,
    type BookmarkRow,
    type KoboBookRows,
} from './koboRows';
import { openKoboTable, type KoboTable } from './koboTable';

const REQUIRED_BOOKMARK_COLUMNS = ['BookmarkID', 'VolumeID', 'ContentID', 'Text'];
const ROWS_PER_BATCH = 2_000;
const PAGE_CACHE_KIBIBYTES = 64 * 1024;

export interface KoboDatabase {
    bookmarkCount: number;
    /** Yields the rows of each book that has a readable bookmark. */
    readBookRows(): AsyncGenerator<KoboBookRows>;
    /** Complete once `readBookRows` has finished. */
    listWarnings(): ImportWarning[];
}

/** `database` is a private copy of KoboReader.sqlite. Tables are read apart, never joined. */
export async function openKoboDatabase(database: SqlExecutor): Promise<KoboDatabase> {
    const { bookmarks, books, contents } = await openTables(database);
    if (!REQUIRED_BOOKMARK_COLUMNS.every(bookmarks.hasColumn)) {
        const isIntact = await areTablesIntact(database);
        throw new ImportError(isIntact ? 'unsupportedEReader' : 'damagedDatabase');
    }
    const bookmarkRowIds = await bookmarks.groupRowIds('VolumeID');
    if (!bookmarkRowIds) throw new ImportError('damagedDatabase');
    // Each table is checked right after its scan, while its pages are cached.
    const bookmarkCondition = await checkTable(database, 'Bookmark');
    const volumeIds = [...bookmarkRowIds.keys()];
    const bookRowIds = await books.groupRowIds('ContentID', volumeIds);
    const contentRowIds = await contents.groupRowIds('BookID', volumeIds);
    const contentCondition = await checkTable(database, 'content');
    const isIntact =
        bookmarkCondition === 'intact' &&
        contentCondition === 'intact' &&
        (await areTablesIntact(database, ['Bookmark', 'content']));

    const warnings = new Set<ImportWarning>();
    if (bookmarkCondition === 'hiddenRows') warnings.add('notesDamaged');
    const lacksBookDetails = contentCondition === 'hiddenRows' || !bookRowIds || !contentRowIds;
    if (volumeIds.length > 0 && lacksBookDetails) warnings.add('bookDetailsDamaged');

    const getBookmarkRowIds = (volumeId: string) => bookmarkRowIds.get(volumeId) ?? [];
    const getContentRowIds = (volumeId: string) => contentRowIds?.get(volumeId) ?? [];
    const getBookRowIds = (volumeId: string) => bookRowIds?.get(volumeId) ?? [];

    async function* readBookRows(): AsyncGenerator<KoboBookRows> {
        let hasReadBookmark = false;
        const countRows = (volumeId: string) =>
            getBookmarkRowIds(volumeId).length + getContentRowIds(volumeId).length;
        for (const batch of splitIntoBatches(volumeIds, countRows)) {
            const bookmarkGroups = await bookmarks.readGroups(batch.map(getBookmarkRowIds));
            const bookGroups = await books.readGroups(batch.map(getBookRowIds));
            // A partial outline would give wrong chapters, so a book gets all its rows or none.
            const contentGroups = await contents.readGroups(batch.map(getContentRowIds));
            if (bookmarkGroups.includes(null)) warnings.add('notesDamaged');
            if (bookGroups.includes(null) || contentGroups.includes(null)) {
                warnings.add('bookDetailsDamaged');
            }
            for (const [index, volumeId] of batch.entries()) {
                const bookmarkRows =
                    bookmarkGroups[index] ??
                    (await salvageRows(bookmarks, getBookmarkRowIds(volumeId)));
                if (bookmarkRows.length === 0) continue;
                hasReadBookmark = true;
                yield {
                    bookRow: bookGroups[index]?.[0] ?? null,
                    contentRows: contentGroups[index] ?? [],
                    bookmarkRows,
                };
            }
        }
        if (warnings.has('notesDamaged') && !hasReadBookmark) {
            throw new ImportError('damagedDatabase');
        }
    }

    return {
        bookmarkCount: [...bookmarkRowIds.values()].flat().length,
        readBookRows,
        listWarnings: () =>
            warnings.size === 0 && !isIntact ? ['unrelatedDamage'] : [...warnings],
    };
}

async function openTables(database: SqlExecutor) {
    try {
        // writable_schema makes SQLite read a file that is shorter than its header says.
        await database.executeScript('PRAGMA writable_schema = ON; PRAGMA query_only = ON');
        // Each table is scanned several times. mmap_size would be faster still, but SQLite advises
        // against mapping a file that may be corrupt.
        await database.executeScript(`PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES}`);
        return {
            bookmarks: await openKoboTable(database, 'Bookmark', BOOKMARK_COLUMNS),
            books: await openKoboTable(database, 'content', BOOK_COLUMNS),
            contents: await openKoboTable(database, 'content', CONTENT_COLUMNS),
        };
    } catch (cause) {
        throw new ImportError('damagedDatabase', { cause });
    }
}

async function salvageRows(
    bookmarks: KoboTable<BookmarkRow>,
    rowIds: readonly number[],
): Promise<BookmarkRow[]> {
    const groups = await bookmarks.readGroups(rowIds.map((rowId) => [rowId]));
    return groups.flatMap((group) => group ?? []);
}

function* splitIntoBatches(volumeIds: readonly string[], countRows: (volumeId: string) => number) {
    let batch: string[] = [];
    let rowCount = 0;
    for (const volumeId of volumeIds) {
        batch.push(volumeId);
        rowCount += countRows(volumeId);
        if (rowCount >= ROWS_PER_BATCH) {
            yield batch;
            batch = [];
            rowCount = 0;
        }
    }
    if (batch.length > 0) yield batch;
}
