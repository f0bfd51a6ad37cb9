import type { Book, ImportSource, Note } from '@/types/library';

/** Where the incoming records come from. */
export type MergeMode = ImportSource | 'wirelessFavorites' | 'sync';

/** Compared element by element; true is greater than false. */
type MergeKey = readonly (number | boolean)[];

type Deletable = Pick<Book & Note, 'deleted' | 'deletedChangedAt'>;

const getContentKey = (note: Note): MergeKey => [
    note.modifiedAt,
    note.chapter !== null,
    note.color !== null,
    note.importedAt,
];
const getFavoriteKey = (note: Note): MergeKey => [note.favoriteChangedAt, note.favorite];
const getDeletionKey = (record: Deletable): MergeKey => [record.deletedChangedAt, !record.deleted];
const getMetadataKey = (book: Book): MergeKey => [!book.hasFallbackTitle, book.updatedAt];
const getCoverKey = (book: Book): MergeKey => [book.coverHash !== null, book.updatedAt];

/** Returns the record with the greater key, or `stored` on a tie. */
function selectByKey<Entity>(
    stored: Entity,
    incoming: Entity,
    getKey: (record: Entity) => MergeKey,
): Entity {
    const storedKey = getKey(stored);
    const incomingKey = getKey(incoming);
    const index = storedKey.findIndex((element, keyIndex) => element !== incomingKey[keyIndex]);
    return index >= 0 && Number(incomingKey[index]) > Number(storedKey[index]) ? incoming : stored;
}

/** The rule that the server applies too: each group of fields merges by its own key. */
export function mergeNote(stored: Note, incoming: Note): Note {
    const { favorite, favoriteChangedAt } = selectByKey(stored, incoming, getFavoriteKey);
    const { deleted, deletedChangedAt } = selectByKey(stored, incoming, getDeletionKey);
    const content = selectByKey(stored, incoming, getContentKey);
    return { ...content, favorite, favoriteChangedAt, deleted, deletedChangedAt };
}

export function mergeBook(stored: Book, incoming: Book): Book {
    const { coverHash } = selectByKey(stored, incoming, getCoverKey);
    const { deleted, deletedChangedAt } = selectByKey(stored, incoming, getDeletionKey);
    const metadata = selectByKey(stored, incoming, getMetadataKey);
    return { ...metadata, coverHash, deleted, deletedChangedAt };
}

function hasEqualContent(left: Note, right: Note): boolean {
    return (
        left.highlight === right.highlight &&
        left.annotation === right.annotation &&
        left.chapter === right.chapter &&
        left.locationKey === right.locationKey &&
        left.color === right.color &&
        left.createdAt === right.createdAt &&
        left.modifiedAt === right.modifiedAt
    );
}

function hasEqualMetadata(left: Book, right: Book): boolean {
    return (
        left.title === right.title &&
        left.author === right.author &&
        left.format === right.format &&
        left.hasFallbackTitle === right.hasFallbackTitle
    );
}

function hasEqualDeletion(left: Deletable, right: Deletable): boolean {
    return left.deleted === right.deleted && left.deletedChangedAt === right.deletedChangedAt;
}

export function areNotesEqual(left: Note, right: Note): boolean {
    return (
        hasEqualContent(left, right) &&
        hasEqualDeletion(left, right) &&
        left.favorite === right.favorite &&
        left.favoriteChangedAt === right.favoriteChangedAt &&
        left.importedAt === right.importedAt &&
        left.source === right.source
    );
}

export function areBooksEqual(left: Book, right: Book): boolean {
    return (
        hasEqualMetadata(left, right) &&
        hasEqualDeletion(left, right) &&
        left.coverHash === right.coverHash &&
        left.updatedAt === right.updatedAt
    );
}

/** A cable import reads the eReader's current state, so it is newer whatever the clock says. */
function getReadTime(storedTime: number, incomingTime: number, source: ImportSource): number {
    return source === 'cable' ? Math.max(incomingTime, storedTime + 1) : incomingTime;
}

/** Rewrites an imported note so that it loses wherever an import must not change `stored`. */
function adjustImportedNote(stored: Note, incoming: Note, source: ImportSource): Note {
    const { favorite, favoriteChangedAt } = stored.favoriteChangedAt === 0 ? incoming : stored;
    const { deleted, deletedChangedAt } = stored.deletedChangedAt === 0 ? incoming : stored;
    const importedAt = hasEqualContent(stored, incoming)
        ? stored.importedAt
        : getReadTime(stored.importedAt, incoming.importedAt, source);
    return { ...incoming, importedAt, favorite, favoriteChangedAt, deleted, deletedChangedAt };
}

function adjustImportedBook(stored: Book, incoming: Book, source: ImportSource): Book {
    const { deleted, deletedChangedAt } = stored.deletedChangedAt === 0 ? incoming : stored;
    const hasOtherCover = incoming.coverHash !== null && incoming.coverHash !== stored.coverHash;
    const updatedAt =
        hasEqualMetadata(stored, incoming) && !hasOtherCover
            ? stored.updatedAt
            : getReadTime(stored.updatedAt, incoming.updatedAt, source);
    return { ...incoming, updatedAt, deleted, deletedChangedAt };
}

function createResolver<Entity>(
    merge: (stored: Entity, incoming: Entity) => Entity,
    adjustImported: (stored: Entity, incoming: Entity, source: ImportSource) => Entity,
) {
    return (stored: Entity, incoming: Entity, mode: MergeMode): Entity => {
        switch (mode) {
            case 'sync':
                // The arguments are swapped because the server's record wins a tie.
                return merge(incoming, stored);
            case 'wirelessFavorites':
                return merge(stored, incoming);
            default:
                return merge(stored, adjustImported(stored, incoming, mode));
        }
    };
}

/** Each returns the record that the device stores after it receives `incoming`. */
export const resolveNote = createResolver(mergeNote, adjustImportedNote);
export const resolveBook = createResolver(mergeBook, adjustImportedBook);
