import { selectFirst, type SqlDatabase, type SqlExecutor } from './sqlDatabase';

const INITIAL_SCHEMA = `
CREATE TABLE books (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    source_book_id TEXT NOT NULL,
    title TEXT NOT NULL,
    author TEXT NOT NULL,
    format TEXT NOT NULL,
    has_fallback_title INTEGER NOT NULL,
    cover_hash TEXT,
    updated_at INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    deleted_changed_at INTEGER NOT NULL,
    -- is_pending marks a local change that sync has not pushed; revision counts local changes.
    is_pending INTEGER NOT NULL,
    revision INTEGER NOT NULL DEFAULT 0,
    -- <flag>_replaced_at is the synced <flag>_changed_at that a pending change replaced.
    deleted_replaced_at INTEGER NOT NULL DEFAULT 0,
    normalized_title TEXT NOT NULL,
    normalized_author TEXT NOT NULL,
    -- Maintained by the triggers below, over the notes that are not deleted.
    note_count INTEGER NOT NULL DEFAULT 0,
    favorite_count INTEGER NOT NULL DEFAULT 0,
    last_highlighted_at INTEGER NOT NULL DEFAULT 0
);
CREATE UNIQUE INDEX books_by_title ON books (normalized_title, id);
CREATE INDEX books_by_recency ON books (last_highlighted_at, row_id);
CREATE INDEX deleted_books ON books (deleted_changed_at) WHERE deleted;
CREATE INDEX pending_books ON books (row_id) WHERE is_pending;

-- Rows are only ever deleted all at once, so row_id has no gaps. The text columns come last, so
-- that reading the others does not load overflow pages.
CREATE TABLE notes (
    row_id INTEGER PRIMARY KEY,
    -- NULL while sync has delivered the note but not its book.
    book_row_id INTEGER,
    deleted INTEGER NOT NULL,
    deleted_changed_at INTEGER NOT NULL,
    favorite INTEGER NOT NULL,
    favorite_changed_at INTEGER NOT NULL,
    is_pending INTEGER NOT NULL,
    revision INTEGER NOT NULL DEFAULT 0,
    deleted_replaced_at INTEGER NOT NULL DEFAULT 0,
    favorite_replaced_at INTEGER NOT NULL DEFAULT 0,
    created_at INTEGER NOT NULL,
    modified_at INTEGER NOT NULL,
    imported_at INTEGER NOT NULL,
    color TEXT,
    source TEXT NOT NULL,
    id TEXT NOT NULL UNIQUE,
    book_id TEXT NOT NULL,
    source_note_id TEXT NOT NULL,
    location_key TEXT NOT NULL,
    chapter TEXT,
    annotation TEXT,
    highlight TEXT NOT NULL
);
CREATE INDEX notes_by_location ON notes (book_row_id, location_key, created_at);
CREATE INDEX notes_by_book_and_time ON notes (book_row_id, created_at) WHERE NOT deleted;
CREATE INDEX notes_by_time ON notes (created_at, book_row_id) WHERE NOT deleted;
CREATE INDEX favorite_notes ON notes (favorite_changed_at) WHERE favorite;
CREATE INDEX deleted_notes ON notes (deleted_changed_at) WHERE deleted;
CREATE INDEX pending_notes ON notes (row_id) WHERE is_pending;
CREATE INDEX notes_without_book ON notes (book_id) WHERE book_row_id IS NULL;

CREATE TRIGGER attach_notes_to_new_book AFTER INSERT ON books BEGIN
    UPDATE notes SET book_row_id = NEW.row_id WHERE book_id = NEW.id AND book_row_id IS NULL;
END;

CREATE TRIGGER count_new_note AFTER INSERT ON notes WHEN NOT NEW.deleted BEGIN
    UPDATE books
    SET note_count = note_count + 1,
        favorite_count = favorite_count + NEW.favorite,
        last_highlighted_at = max(last_highlighted_at, NEW.created_at)
    WHERE row_id = NEW.book_row_id;
END;

CREATE TRIGGER count_changed_note AFTER UPDATE OF book_row_id, deleted, favorite, created_at
ON notes BEGIN
    UPDATE books
    SET note_count = note_count - 1, favorite_count = favorite_count - OLD.favorite
    WHERE row_id = OLD.book_row_id AND NOT OLD.deleted;
    UPDATE books
    SET note_count = note_count + 1, favorite_count = favorite_count + NEW.favorite
    WHERE row_id = NEW.book_row_id AND NOT NEW.deleted;
    UPDATE books
    SET last_highlighted_at = (
        SELECT coalesce(max(created_at), 0) FROM notes
        WHERE book_row_id = books.row_id AND NOT deleted
    )
    WHERE row_id IN (OLD.book_row_id, NEW.book_row_id);
END;

-- Both indexes take text prepared by normalizeText.ts. searchIndex.ts defines their rowids.
CREATE VIRTUAL TABLE note_index USING fts5 (
    highlight, annotation, title, author,
    content = '', contentless_delete = 1,
    tokenize = "unicode61 remove_diacritics 2 categories 'L* N* M*'"
);
CREATE VIRTUAL TABLE book_index USING fts5 (
    title, author,
    content = '', contentless_delete = 1,
    tokenize = "unicode61 remove_diacritics 2 categories 'L* N* M*'"
);

CREATE VIEW visible_books AS SELECT * FROM books WHERE NOT deleted AND note_count > 0;

CREATE VIEW visible_notes AS
SELECT notes.*, books.title AS book_title, books.author AS book_author,
    books.cover_hash AS book_cover_hash
FROM notes CROSS JOIN books ON books.row_id = notes.book_row_id
WHERE NOT notes.deleted AND NOT books.deleted;

CREATE TABLE excluded_books (book_id TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE TABLE pick_settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    min_highlight_bytes INTEGER NOT NULL
);
INSERT INTO pick_settings VALUES (1, 0);

CREATE VIEW pickable_notes AS
SELECT * FROM visible_notes
WHERE book_id NOT IN (SELECT book_id FROM excluded_books)
    AND (annotation IS NOT NULL
        OR octet_length(highlight) >= (SELECT min_highlight_bytes FROM pick_settings));

-- Pairs that an import found and the user has not dismissed.
CREATE TABLE duplicate_pairs (older_note_id TEXT PRIMARY KEY, newer_note_id TEXT NOT NULL);

CREATE TABLE recent_searches (text TEXT PRIMARY KEY COLLATE NOCASE);

CREATE TABLE review_items (
    note_id TEXT PRIMARY KEY,
    state TEXT NOT NULL CHECK (state IN ('active', 'paused')),
    added_at INTEGER NOT NULL,
    next_due_at INTEGER NOT NULL,
    interval_days INTEGER NOT NULL,
    times_shown INTEGER NOT NULL
);
CREATE INDEX review_items_by_due_time ON review_items (state, next_due_at);

CREATE TABLE import_runs (
    id TEXT PRIMARY KEY,
    started_at INTEGER NOT NULL,
    run_json TEXT NOT NULL
);

CREATE TABLE sync_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    account_id TEXT NOT NULL,
    library_generation TEXT,
    cursor TEXT
);

CREATE TABLE wireless_state (
    account_id TEXT PRIMARY KEY,
    last_batch_id TEXT
);
`;

/** Append only once released: `PRAGMA user_version` holds the number of applied scripts. */
const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

/** Applies the missing migrations in one transaction. */
export async function migrateDatabase(database: SqlDatabase, migrations = MIGRATIONS) {
    if ((await getSchemaVersion(database)) === migrations.length) {
        return;
    }
    await database.runTransaction(async (transaction) => {
        // Read again under the write lock: another connection may have migrated meanwhile.
        const schemaVersion = await getSchemaVersion(transaction);
        if (schemaVersion > migrations.length) {
            throw new Error(
                `Database schema version ${schemaVersion} is newer than the supported version ${migrations.length}`,
            );
        }
        for (const script of migrations.slice(schemaVersion)) {
            await transaction.executeScript(script);
        }
        await transaction.executeScript(`PRAGMA user_version = ${migrations.length}`);
    });
}

async function getSchemaVersion(executor: SqlExecutor): Promise<number> {
    const row = await selectFirst<{ user_version: number }>(executor, 'PRAGMA user_version');
    return row?.user_version ?? 0;
}
