import type { Schemas } from '@/services/api/api';
import {
    areBooksEqual,
    areNotesEqual,
    mergeBook,
    mergeNote,
} from '@/services/database/merge/mergeRules';
import type { Book, Note } from '@/types/library';

const MAX_CLOCK_SKEW_MS = 5 * 60_000;

interface Versioned<Entity> {
    version: number;
    record: Entity;
}

export type FakeCloudLibrary = ReturnType<typeof createFakeCloudLibrary>;

/** One generation of an account's records and wireless batches. */
export function createFakeCloudLibrary(generation: string, pageSize: number) {
    const books = new Map<string, Versioned<Book>>();
    const notes = new Map<string, Versioned<Note>>();
    const batches = new Map<string, Versioned<Schemas['UploadedBatch']>>();
    let version = 0;

    /** Returns null for a cursor that this generation has not issued. */
    function parseCursor(cursor: string | null): number | null {
        const [cursorGeneration, cursorVersion] = (cursor ?? `${generation}:0`).split(':');
        const isIssued = cursorGeneration === generation && Number(cursorVersion) <= version;
        return isIssued ? Number(cursorVersion) : null;
    }

    function readPage<Entity>(entries: Versioned<Entity>[], afterVersion: number) {
        const newer = entries
            .filter((entry) => entry.version > afterVersion)
            .sort((left, right) => left.version - right.version);
        const page = newer.slice(0, pageSize);
        return {
            records: page.map(({ record }) => record),
            cursor: `${generation}:${page.at(-1)?.version ?? afterVersion}`,
            hasMore: newer.length > pageSize,
        };
    }

    function storeRecord<Entity extends { id: string }>(
        entries: Map<string, Versioned<Entity>>,
        incoming: Entity,
        merge: (stored: Entity, incoming: Entity) => Entity,
        areEqual: (left: Entity, right: Entity) => boolean,
    ): Entity {
        const stored = entries.get(incoming.id)?.record;
        const record = stored ? merge(stored, incoming) : incoming;
        if (!stored || !areEqual(stored, record)) {
            entries.set(record.id, { version: ++version, record });
        }
        return record;
    }

    return {
        generation,
        covers: new Map<string, ArrayBuffer>(),
        getVersion: () => version,
        listBooks: () => [...books.values()].map(({ record }) => record),
        listNotes: () => [...notes.values()].map(({ record }) => record),

        /** Returns null for a cursor of another generation. */
        pullChanges(since: string | null): Omit<Schemas['PullResponse'], 'serverTime'> | null {
            const afterVersion = parseCursor(since);
            if (afterVersion === null) return null;
            const entries = [...books.values(), ...notes.values()];
            const { records, ...position } = readPage<Book | Note>(entries, afterVersion);
            return {
                ...position,
                books: records.filter((record) => 'title' in record),
                notes: records.filter((record) => 'highlight' in record),
                libraryGeneration: generation,
            };
        },

        pushChanges(request: Schemas['PushRequest'], serverTime: number): Schemas['PushResponse'] {
            const rejected: Schemas['RejectedRecord'][] = [];
            function acceptRecord(record: Book | Note): boolean {
                const isNote = 'highlight' in record;
                const changedAt = Math.max(
                    record.deletedChangedAt,
                    isNote ? record.favoriteChangedAt : 0,
                );
                if (changedAt <= serverTime + MAX_CLOCK_SKEW_MS) return true;
                const kind = isNote ? 'note' : 'book';
                rejected.push({ kind, id: record.id, reason: 'timestampInFuture', message: '' });
                return false;
            }
            return {
                books: request.books
                    .filter(acceptRecord)
                    .map((book) => storeRecord(books, book, mergeBook, areBooksEqual)),
                notes: request.notes
                    .filter(acceptRecord)
                    .map((note) => storeRecord(notes, note, mergeNote, areNotesEqual)),
                rejected,
                serverTime,
            };
        },

        /** Replaces the batch that is stored under `key`. */
        storeBatch(key: string, record: Schemas['UploadedBatch']): void {
            batches.set(key, { version: ++version, record });
        },

        readBatches(lastBatchId: string | null) {
            const page = readPage([...batches.values()], parseCursor(lastBatchId) ?? 0);
            return { batches: page.records, lastBatchId: page.cursor, hasMore: page.hasMore };
        },
    };
}
