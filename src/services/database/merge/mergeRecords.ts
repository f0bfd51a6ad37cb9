import type { Book, Note } from '@/types/library';

import { indexBooks, indexNotes, unindexNotes } from '../search/searchIndex';
import type { SqlExecutor } from '../sqlDatabase';
import {
    areBooksEqual,
    areNotesEqual,
    resolveBook,
    resolveNote,
    type MergeMode,
} from './mergeRules';
import { readBooks, readNotes, writeBooks, writeNotes } from './recordStorage';

interface MergeCounts {
    addedCount: number;
    updatedCount: number;
}

interface NoteMergeResult extends MergeCounts {
    /** The removed books that gained a note. */
    removedBookIds: string[];
}

interface RecordChanges<Entity> {
    added: Entity[];
    updated: { stored: Entity; merged: Entity }[];
}

function findChanges<Entity extends { id: string }>(
    storedRecords: readonly Entity[],
    incomingRecords: readonly Entity[],
    resolve: (stored: Entity, incoming: Entity) => Entity,
    areEqual: (left: Entity, right: Entity) => boolean,
): RecordChanges<Entity> {
    const mergedById = new Map(storedRecords.map((record) => [record.id, record]));
    for (const incoming of incomingRecords) {
        const current = mergedById.get(incoming.id);
        mergedById.set(incoming.id, current ? resolve(current, incoming) : incoming);
    }

    // A Map iterates in insertion order: the stored records, then the new ones.
    const changes: RecordChanges<Entity> = { added: [], updated: [] };
    [...mergedById.values()].forEach((merged, index) => {
        const stored = storedRecords[index];
        if (!stored) {
            changes.added.push(merged);
        } else if (!areEqual(stored, merged)) {
            changes.updated.push({ stored, merged });
        }
    });
    return changes;
}

/** Merges one batch of books inside the caller's transaction. Unchanged rows are not written. */
export async function mergeBooks(
    transaction: SqlExecutor,
    books: readonly Book[],
    mode: MergeMode,
): Promise<MergeCounts> {
    const { added, updated } = findChanges(
        await readBooks(transaction, getIds(books)),
        books,
        (stored, incoming) => resolveBook(stored, incoming, mode),
        areBooksEqual,
    );
    const renamed = updated
        .filter(
            ({ stored, merged }) =>
                stored.title !== merged.title || stored.author !== merged.author,
        )
        .map(({ merged }) => merged);
    const changed = [...added, ...updated.map(({ merged }) => merged)];

    if (changed.length > 0) {
        await writeBooks(transaction, changed, mode !== 'sync');
        await indexBooks(transaction, getIds([...added, ...renamed]));
    }
    return { addedCount: added.length, updatedCount: updated.length };
}

/** Merges one batch of notes inside the caller's transaction. Unchanged rows are not written. */
export async function mergeNotes(
    transaction: SqlExecutor,
    notes: readonly Note[],
    mode: MergeMode,
): Promise<NoteMergeResult> {
    const { added, updated } = findChanges(
        await readNotes(transaction, getIds(notes)),
        notes,
        (stored, incoming) => resolveNote(stored, incoming, mode),
        areNotesEqual,
    );
    const edited = updated
        .filter(({ stored, merged }) => !hasEqualIndexEntry(stored, merged))
        .map(({ merged }) => merged);
    const changed = [...added, ...updated.map(({ merged }) => merged)];

    if (changed.length > 0) {
        await unindexNotes(transaction, getIds(edited));
        await writeNotes(transaction, changed, mode !== 'sync');
        await indexNotes(transaction, [...added, ...edited]);
    }
    return {
        addedCount: added.length,
        updatedCount: updated.length,
        removedBookIds: await findRemovedBookIds(transaction, added),
    };
}

/** Merges books, then notes, inside the caller's transaction. */
export async function mergeRecords(
    transaction: SqlExecutor,
    { books = [], notes = [] }: { books?: readonly Book[]; notes?: readonly Note[] },
    mode: MergeMode,
): Promise<{ books: MergeCounts; notes: NoteMergeResult }> {
    return {
        books: await mergeBooks(transaction, books, mode),
        notes: await mergeNotes(transaction, notes, mode),
    };
}

function getIds(records: readonly { id: string }[]): string[] {
    return records.map((record) => record.id);
}

function hasEqualIndexEntry(left: Note, right: Note): boolean {
    return (
        left.highlight === right.highlight &&
        left.annotation === right.annotation &&
        left.createdAt === right.createdAt &&
        left.bookId === right.bookId
    );
}

async function findRemovedBookIds(executor: SqlExecutor, notes: Note[]): Promise<string[]> {
    if (notes.length === 0) {
        return [];
    }
    const bookIds = new Set(notes.filter((note) => !note.deleted).map((note) => note.bookId));
    return getIds(
        await executor.selectAll<{ id: string }>(
            'SELECT id FROM books WHERE deleted AND id IN (SELECT value FROM json_each(?))',
            [JSON.stringify([...bookIds])],
        ),
    );
}
