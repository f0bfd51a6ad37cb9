export interface Clock {
    /** UTC milliseconds. */
    getTime(): number;
}

/** Returns a uniform value in [0, 1). */
export type RandomSource = () => number;

/** Both methods resolve to lowercase hex SHA-256 digests. */
export interface Hasher {
    /** Hashes the UTF-8 encoding of each text. */
    hashTexts(texts: readonly string[]): Promise<string[]>;
    hashBytes(bytes: Uint8Array): Promise<string>;
}

export type Unsubscribe = () => void;

export const systemClock: Clock = { getTime: () => Date.now() };
