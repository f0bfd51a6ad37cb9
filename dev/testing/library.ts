import { openLibrary, type Library } from '@/services/database/library';
import { mergeRecords } from '@/services/database/merge/mergeRecords';
import type { MergeMode } from '@/services/database/merge/mergeRules';
import type { Clock } from '@/services/system';
import type { Book, Note } from '@/types/library';
import type { Page } from '@/types/query';
import { openNodeDatabase } from '@dev/node/nodeDatabase';

interface LibraryRecords {
    books?: readonly Book[];
    notes?: readonly Note[];
}

interface TestLibraryOptions extends LibraryRecords {
    clock?: Clock;
    isReadOnly?: boolean;
}

export function createTestClock(initialTime = Date.UTC(2027, 0, 10, 12)) {
    let currentTime = initialTime;
    return {
        getTime: () => currentTime,
        setTime(time: number) {
            currentTime = time;
        },
    };
}

/** Merges the records in one transaction, without notifying subscribers. */
export function mergeIntoLibrary(
    library: Library,
    records: LibraryRecords,
    mode: MergeMode = 'file',
) {
    return library.database.runTransaction((transaction) =>
        mergeRecords(transaction, records, mode),
    );
}

/** Opens an in-memory library that holds the given records. */
export async function createTestLibrary({
    clock = createTestClock(),
    isReadOnly = false,
    ...records
}: TestLibraryOptions = {}): Promise<Library> {
    const connection = openNodeDatabase();
    const library = await openLibrary({ id: 'test', connection, clock, isReadOnly });
    await mergeIntoLibrary(library, records);
    return library;
}

/** Follows the cursors of a paged query and returns all its items. */
export async function collectPages<Item>(
    readPage: (cursor: string | null) => Promise<Page<Item>>,
): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | null = null;
    do {
        const page: Page<Item> = await readPage(cursor);
        items.push(...page.items);
        cursor = page.nextCursor;
    } while (cursor !== null);
    return items;
}

export function getIds(records: readonly { id: string }[]): string[] {
    return records.map((record) => record.id);
}
