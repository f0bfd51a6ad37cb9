import { createI18n } from '@/i18n';
import type { Library } from '@/services/database/library';
import type { ExportFormat } from '@/services/exportFile/exportFileName';
import { writeLibraryExport, type ExportScope } from '@/services/exportFile/writeLibraryExport';
import type { ImportServices } from '@/services/import/runImport';
import type { Book, Note } from '@/types/library';

import { joinChunks } from './files';
import { buildNote, createTestId } from './libraryFactories';

const { t } = createI18n('en');

/** Builds a note with the id that a file import expects. */
export function buildNoteOfBook(book: Book, sourceNoteId: string, overrides?: Partial<Note>): Note {
    const id = createTestId(book.sourceBookId + sourceNoteId);
    return buildNote({ id, bookId: book.id, sourceNoteId, ...overrides });
}

export function exportToText(
    services: ImportServices,
    format: ExportFormat,
    scope: ExportScope = { kind: 'all' },
): Promise<string> {
    return joinChunks(writeLibraryExport(services, { format, scope, t }));
}

/** Reads the first page of books and of notes, removed ones included, without `source`. */
export async function readRecordsWithoutSource({ records }: Library) {
    const books = await records.listBooks({ kind: 'backup' }, null);
    const notes = await records.listNotes({ kind: 'backup' }, null);
    return { books: books.items, notes: notes.items.map(({ source, ...note }) => note) };
}
