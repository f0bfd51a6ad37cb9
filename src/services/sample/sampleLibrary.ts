import { subDays } from 'date-fns/subDays';

import { type Library, openLibrary } from '@/services/database/library';
import { mergeRecords } from '@/services/database/merge/mergeRecords';
import type { SqlConnection } from '@/services/database/sqlDatabase';
import type { Clock } from '@/services/system';
import type { Book, BookPreview, Note } from '@/types/library';

// The books, authors and passages are invented. The first four digits of an id select its cover.
import sampleBooks from './sampleBooks.json';

interface SamplePassage {
    highlight: string;
    annotation?: string;
    favorite?: boolean;
}

type SampleBook = (typeof sampleBooks)[number];

const DAYS_PER_BOOK = 52;
/** Uneven, as reading is: the days from each passage of a book to the day it was finished. */
const PASSAGE_AGES_DAYS = [41, 38, 38, 30, 17, 16, 16, 9, 2, 1];
const COLORS = ['yellow', 'green', 'yellow', 'blue', 'pink'] as const;

export const SAMPLE_BOOK_PREVIEWS: BookPreview[] = sampleBooks.map(({ id, title, author }) => ({
    id,
    title,
    author,
    coverHash: null,
}));

function buildNotes({ id: bookId, chapters }: SampleBook, finishedAt: Date): Note[] {
    const passages = chapters.flatMap((chapter) =>
        chapter.passages.map((passage: SamplePassage) => ({ ...passage, chapter: chapter.title })),
    );
    return passages.map(({ highlight, annotation = null, favorite = false, chapter }, index) => {
        const createdAt = subDays(finishedAt, PASSAGE_AGES_DAYS[index] ?? 0).getTime();
        return {
            id: `${bookId}-${index}`,
            bookId,
            sourceNoteId: String(index),
            highlight,
            annotation,
            chapter,
            locationKey: String(index).padStart(8, '0'),
            color: COLORS[index % COLORS.length] ?? null,
            createdAt,
            modifiedAt: createdAt,
            importedAt: createdAt,
            favorite,
            favoriteChangedAt: favorite ? createdAt : 0,
            source: 'file',
            deleted: false,
            deletedChangedAt: 0,
        };
    });
}

/** Dates the notes backward from `now`, one book after another. */
export function buildSampleRecords(now: number): { books: Book[]; notes: Note[] } {
    return {
        books: SAMPLE_BOOK_PREVIEWS.map((preview) => ({
            ...preview,
            sourceBookId: preview.id,
            format: 'kepub',
            hasFallbackTitle: false,
            updatedAt: now,
            deleted: false,
            deletedChangedAt: 0,
        })),
        notes: sampleBooks.flatMap((book, index) =>
            buildNotes(book, subDays(now, index * DAYS_PER_BOOK)),
        ),
    };
}

interface SampleServices {
    clock: Clock;
    openMemoryConnection(): Promise<SqlConnection>;
}

export async function createSampleLibrary(services: SampleServices): Promise<Library> {
    const { clock } = services;
    const connection = await services.openMemoryConnection();
    const library = await openLibrary({ id: 'sample', connection, clock, isReadOnly: true });
    const records = buildSampleRecords(clock.getTime());
    await library.database.runTransaction((transaction) =>
        mergeRecords(transaction, records, 'file'),
    );
    return library;
}
