import * as fc from 'fast-check';

import { createI18n } from '@/i18n';
import { HIGHLIGHT_COLORS } from '@/types/library';
import { buildNoteOfBook, exportToText, readRecordsWithoutSource } from '@dev/testing/exportFile';
import { createImportServices } from '@dev/testing/importServices';
import { createPickedFile, joinChunks } from '@dev/testing/files';
import { buildBook, buildNote, buildNotes } from '@dev/testing/libraryFactories';

import { importExportFile } from './importExportFile';
import { writeLibraryExport, type ExportScope } from './writeLibraryExport';

const { t } = createI18n('en');
const REMOVED = { deleted: true, deletedChangedAt: 5 };
const FAVORITE = { favorite: true, favoriteChangedAt: 5 };
const MARCH_14_NOON = new Date(2026, 2, 14, 12).getTime();

const atlas = buildBook({ sourceBookId: 'atlas', title: 'Atlas', author: '' });
const birds = buildBook({ sourceBookId: 'birds', title: 'Birds', author: 'Ida Marsh' });
const removedBook = buildBook({ sourceBookId: 'removed', title: 'Removed', ...REMOVED });

function createServices() {
    const buildPosition = (index: number) => ({ locationKey: `0000000${index}`, createdAt: 0 });
    return createImportServices({
        books: [birds, atlas, removedBook],
        notes: [
            buildNoteOfBook(birds, 'b4', {
                ...buildPosition(4),
                highlight: 'Endnote.',
                chapter: null,
            }),
            buildNoteOfBook(birds, 'b3', {
                ...buildPosition(3),
                highlight: '',
                annotation: 'Only mine.',
                chapter: 'Two',
            }),
            buildNoteOfBook(birds, 'b2', {
                ...buildPosition(2),
                highlight: 'Gone.',
                ...FAVORITE,
                ...REMOVED,
            }),
            buildNoteOfBook(birds, 'b1', {
                ...buildPosition(1),
                ...FAVORITE,
                highlight: 'First line\nsecond line\n\nNew paragraph.',
                annotation: 'So true.',
                chapter: 'One',
                createdAt: MARCH_14_NOON,
            }),
            buildNoteOfBook(atlas, 'a1', {
                ...buildPosition(1),
                highlight: 'North.',
                chapter: null,
            }),
            buildNoteOfBook(removedBook, 'r1', { highlight: 'Gone too.' }),
        ],
    });
}

describe('Markdown', () => {
    it('groups visible notes by book and chapter in reading order', async () => {
        const markdown = await exportToText(await createServices(), 'markdown');

        expect(markdown.split('\n\n')).toEqual([
            '# Atlas',
            '> North.',
            '# Birds',
            '_Ida Marsh_',
            '## One',
            '> First line  \n> second line\n>\n> New paragraph.',
            '**My note:** So true.',
            '_2026-03-14 · ★ Favorite_',
            '## Two',
            '**My note:** Only mine.',
            '## No chapter',
            '> Endnote.',
            '',
        ]);
    });

    it('does not repeat a heading where a book spans pages', async () => {
        const services = await createImportServices({
            books: [buildBook()],
            notes: buildNotes(2001),
        });

        const markdown = await exportToText(services, 'markdown');

        expect(markdown.match(/^#.*/gm)).toEqual(['# The Salt Road', '## Chapter One']);
        expect(markdown.match(/^> /gm)).toHaveLength(2001);
    });
});

describe('JSON', () => {
    it.each<[ExportScope, string[], string[]]>([
        [{ kind: 'all' }, ['Atlas', 'Birds', 'Removed'], ['a1', 'b1', 'b2', 'b3', 'b4', 'r1']],
        [{ kind: 'book', bookId: birds.id }, ['Birds'], ['b1', 'b3', 'b4']],
        [{ kind: 'favorites' }, ['Birds'], ['b1']],
    ])('selects the records of scope %j', async (scope, titles, sourceNoteIds) => {
        const file = JSON.parse(await exportToText(await createServices(), 'json', scope));

        expect(file).toMatchObject({
            books: titles.map((title) => ({ title })),
            notes: sourceNoteIds.map((sourceNoteId) => ({ sourceNoteId })),
        });
    });

    it('has exactly the fields of schema version 1', async () => {
        const [book, note] = [buildBook(), buildNote()];
        const services = await createImportServices({ books: [book], notes: [note] });
        const timestamp = '2026-03-14T09:00:00.000Z';

        expect(JSON.parse(await exportToText(services, 'json'))).toEqual({
            schemaVersion: 1,
            exportedAt: '2027-01-10T12:00:00.000Z',
            books: [
                {
                    id: book.id,
                    sourceBookId: book.sourceBookId,
                    title: book.title,
                    author: book.author,
                    format: 'kepub',
                    updatedAt: timestamp,
                },
            ],
            notes: [
                {
                    id: note.id,
                    bookId: book.id,
                    sourceNoteId: note.sourceNoteId,
                    highlight: note.highlight,
                    annotation: null,
                    chapter: note.chapter,
                    locationKey: note.locationKey,
                    color: 'yellow',
                    createdAt: timestamp,
                    modifiedAt: timestamp,
                    importedAt: timestamp,
                    favorite: false,
                    favoriteChangedAt: '1970-01-01T00:00:00.000Z',
                },
            ],
            skippedByType: {},
            warnings: [],
        });
    });

    it('is written in chunks that each hold part of the notes', async () => {
        const services = await createImportServices({
            books: [buildBook()],
            notes: buildNotes(2500),
        });

        const chunks = await Array.fromAsync(
            writeLibraryExport(services, { format: 'json', scope: { kind: 'all' }, t }),
        );

        const text = chunks.join('');
        expect(JSON.parse(text).notes).toHaveLength(2500);
        expect(Math.max(...chunks.map(({ length }) => length))).toBeLessThan(text.length / 2);
    });

    it('restores any library', async () => {
        const text = fc.string({ unit: 'binary' }).map((value) => `<${value}>`);
        const time = fc.integer({ min: 0, max: Date.UTC(9999, 0) });
        const removal = { deleted: fc.boolean(), deletedChangedAt: time };
        const bookFields = fc.record({
            title: text,
            author: text,
            hasFallbackTitle: fc.boolean(),
            updatedAt: time,
            ...removal,
        });
        const noteFields = fc.record({
            highlight: text,
            annotation: fc.option(text),
            chapter: fc.option(text),
            color: fc.constantFrom(null, ...HIGHLIGHT_COLORS),
            createdAt: time,
            modifiedAt: time,
            importedAt: time,
            favorite: fc.boolean(),
            favoriteChangedAt: time,
            ...removal,
        });
        const property = fc.asyncProperty(
            bookFields,
            fc.array(noteFields, { minLength: 1 }),
            async (book, notes) => {
                const original = await createImportServices({
                    books: [buildBook(book)],
                    notes: buildNotes(notes.length, (index) => ({ ...notes[index] })),
                });
                const restored = await createImportServices();

                await importExportFile(
                    restored,
                    createPickedFile(await exportToText(original, 'json')),
                );

                expect(await readRecordsWithoutSource(restored.library)).toEqual(
                    await readRecordsWithoutSource(original.library),
                );
            },
        );
        await fc.assert(property, { seed: 1, numRuns: 50 });
    });
});

it('fails when the library changes between two chunks', async () => {
    const services = await createImportServices({ books: [buildBook()], notes: buildNotes(1001) });
    const chunks = writeLibraryExport(services, { format: 'json', scope: { kind: 'all' }, t });
    await chunks.next();

    services.library.notifyChange({ origin: 'sync' });

    await expect(joinChunks(chunks)).rejects.toThrow('changed during the export');
});
