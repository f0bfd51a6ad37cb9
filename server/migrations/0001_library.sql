-- Runs on MySQL 8.4 and MariaDB 10.11. BIGINT times are UTC milliseconds.

-- Every write to an account's data first locks its row here.
CREATE TABLE accounts (
    account_key BINARY(16) NOT NULL PRIMARY KEY,
    library_generation BINARY(8) NOT NULL,
    -- The highest version assigned to a book or note.
    version BIGINT UNSIGNED NOT NULL DEFAULT 0,
    -- The highest number assigned to a wireless batch.
    batch_number BIGINT UNSIGNED NOT NULL DEFAULT 0,
    -- Incremented by every change; each instance polls it for its WebSocket clients.
    revision BIGINT UNSIGNED NOT NULL DEFAULT 0,
    book_count BIGINT NOT NULL DEFAULT 0,
    note_count BIGINT NOT NULL DEFAULT 0,
    byte_count BIGINT NOT NULL DEFAULT 0
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4;

-- `version_index` includes `byte_count`, so that a page is sized without reading its rows.
CREATE TABLE books (
    account_key BINARY(16) NOT NULL,
    id BINARY(32) NOT NULL,
    version BIGINT UNSIGNED NOT NULL,
    byte_count INT NOT NULL,
    source_book_id MEDIUMTEXT NOT NULL,
    title MEDIUMTEXT NOT NULL,
    author MEDIUMTEXT NOT NULL,
    format TINYINT UNSIGNED NOT NULL,
    has_fallback_title BOOLEAN NOT NULL,
    cover_hash BINARY(32),
    updated_at BIGINT NOT NULL,
    deleted BOOLEAN NOT NULL,
    deleted_changed_at BIGINT NOT NULL,
    PRIMARY KEY (account_key, id),
    INDEX version_index (account_key, version, byte_count),
    INDEX cover_index (account_key, cover_hash)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4;

CREATE TABLE notes (
    account_key BINARY(16) NOT NULL,
    id BINARY(32) NOT NULL,
    version BIGINT UNSIGNED NOT NULL,
    byte_count INT NOT NULL,
    book_id BINARY(32) NOT NULL,
    source_note_id MEDIUMTEXT NOT NULL,
    highlight MEDIUMTEXT NOT NULL,
    annotation MEDIUMTEXT,
    chapter MEDIUMTEXT,
    location_key MEDIUMTEXT NOT NULL,
    color TINYINT UNSIGNED,
    created_at BIGINT NOT NULL,
    modified_at BIGINT NOT NULL,
    imported_at BIGINT NOT NULL,
    source TINYINT UNSIGNED NOT NULL,
    favorite BOOLEAN NOT NULL,
    favorite_changed_at BIGINT NOT NULL,
    deleted BOOLEAN NOT NULL,
    deleted_changed_at BIGINT NOT NULL,
    PRIMARY KEY (account_key, id),
    INDEX version_index (account_key, version, byte_count)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4;

CREATE TABLE covers (
    account_key BINARY(16) NOT NULL,
    cover_hash BINARY(32) NOT NULL,
    object_key VARCHAR(160) NOT NULL,
    byte_count INT NOT NULL,
    uploaded_at BIGINT NOT NULL,
    PRIMARY KEY (account_key, cover_hash)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4;

-- Every S3 object is referenced by a row of another table or listed here.
CREATE TABLE unreferenced_objects (
    object_key VARCHAR(160) NOT NULL PRIMARY KEY,
    delete_at DATETIME(3) NOT NULL DEFAULT CURRENT_TIMESTAMP(3),
    INDEX delete_index (delete_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4;

CREATE TABLE jobs (
    id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    payload BLOB NOT NULL,
    attempt_count INT UNSIGNED NOT NULL DEFAULT 0,
    run_at DATETIME(3) NOT NULL DEFAULT CURRENT_TIMESTAMP(3),
    INDEX run_index (run_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4;

-- A periodic job is one row that reschedules itself.
INSERT INTO jobs (payload) VALUES ('{"type":"collectGarbage"}');
