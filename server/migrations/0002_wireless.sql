CREATE TABLE pairing_codes (
    code_hash BINARY(32) NOT NULL PRIMARY KEY,
    account_key BINARY(16) NOT NULL,
    -- The verified address of the token that requested the code.
    notice_address TEXT,
    expires_at BIGINT NOT NULL,
    INDEX account_index (account_key)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4;

-- Failed codes per client in a fixed window, shared by all instances.
CREATE TABLE pairing_attempts (
    client_address VARCHAR(45) NOT NULL PRIMARY KEY,
    attempt_count INT NOT NULL,
    expires_at BIGINT NOT NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4;

CREATE TABLE pairings (
    id BINARY(16) NOT NULL PRIMARY KEY,
    account_key BINARY(16) NOT NULL,
    token_hash BINARY(32) NOT NULL,
    reader_model VARCHAR(64) NOT NULL,
    firmware VARCHAR(64) NOT NULL,
    paired_at BIGINT NOT NULL,
    last_sync_at BIGINT,
    UNIQUE INDEX token_index (token_hash),
    INDEX account_index (account_key)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4;

-- The latest batch per eReader and book. A row outlives its pairing.
CREATE TABLE wireless_batches (
    account_key BINARY(16) NOT NULL,
    pairing_id BINARY(16) NOT NULL,
    book_id BINARY(32) NOT NULL,
    batch_number BIGINT UNSIGNED NOT NULL,
    batch_hash BINARY(32) NOT NULL,
    cover_hash BINARY(32),
    object_key VARCHAR(160) NOT NULL,
    byte_count INT NOT NULL,
    uploaded_at BIGINT NOT NULL,
    PRIMARY KEY (account_key, pairing_id, book_id),
    INDEX number_index (account_key, batch_number),
    INDEX cover_index (account_key, cover_hash)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4;

CREATE TABLE wireless_favorites (
    account_key BINARY(16) NOT NULL PRIMARY KEY,
    -- JSON books and notes; NULL once an app has acknowledged them.
    payload MEDIUMBLOB
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4;

INSERT INTO jobs (payload) VALUES ('{"type":"expirePairingCodes"}');
