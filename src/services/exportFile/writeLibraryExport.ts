import type { TFunction } from 'i18next';

import type { CoverStore } from '@/services/covers/coverStore';
import type { Library } from '@/services/database/library';
import type { RecordScope } from '@/services/database/recordRepository';
import type { Clock } from '@/services/system';
import type { Book, Note } from '@/types/library';
import type { Page } from '@/types/query';

import type { ExportFormat } from './exportFileName';
import { serializeNotes, writeJson } from './writeJson';
import { writeMarkdown } from './writeMarkdown';

export type ExportScope = Exclude<RecordScope, { kind: 'backup' }>;

interface ExportServices {
    library: Library;
    coverStore: CoverStore;
    clock: Clock;
}

interface ExportOptions {
    format: ExportFormat;
    scope: ExportScope;
    t: TFunction;
}

/** The JSON export of the whole library is a backup, so it also holds removed records. */
export function toRecordScope(format: ExportFormat, scope: ExportScope): RecordScope {
    return format === 'json' && scope.kind === 'all' ? { kind: 'backup' } : scope;
}

async function* readPages<Item>(
    readPage: (cursor: string | null) => Promise<Page<Item>>,
): AsyncGenerator<Item[]> {
    let cursor: string | null = null;
    do {
        const page: Page<Item> = await readPage(cursor);
        yield page.items;
        cursor = page.nextCursor;
    } while (cursor !== null);
}

async function* serializeNotePages(notePages: AsyncIterable<Note[]>): AsyncGenerator<string> {
    for await (const notes of notePages) yield serializeNotes(notes);
}

/**
 * Yields the export in chunks. Throws if the library changes meanwhile, since a sync that adds or
 * renames a book between two pages would leave notes out of the file.
 */
export async function* writeLibraryExport(
    { library, coverStore, clock }: ExportServices,
    { format, scope, t }: ExportOptions,
): AsyncGenerator<string> {
    let hasLibraryChanged = false;
    const unsubscribe = library.subscribe(() => {
        hasLibraryChanged = true;
    });
    try {
        const recordScope = toRecordScope(format, scope);
        const books: Book[] = [];
        const bookPages = readPages((cursor) => library.records.listBooks(recordScope, cursor));
        for await (const page of bookPages) books.push(...page);
        const notePages = readPages((cursor) => library.records.listNotes(recordScope, cursor));

        if (format === 'markdown') {
            yield* writeMarkdown({ books, notePages, t });
        } else {
            yield* writeJson({
                exportedAt: clock.getTime(),
                books,
                serializedNotePages: serializeNotePages(notePages),
                readCover: (coverHash) => coverStore.readCover(coverHash),
                skippedByType: {},
                warnings: [],
            });
        }
        if (hasLibraryChanged) throw new Error(`library ${library.id} changed during the export`);
    } finally {
        unsubscribe();
    }
}
