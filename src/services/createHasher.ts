import type { Hasher } from './system';

const HEX_BY_BYTE = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

/** Builds a Hasher on a platform's SHA-256 function. */
export function createHasher(
    digestSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<ArrayBuffer>,
): Hasher {
    const textEncoder = new TextEncoder();

    async function hashBytes(bytes: Uint8Array): Promise<string> {
        // The cast excludes SharedArrayBuffer, which no caller passes.
        const digest = await digestSha256(bytes as Uint8Array<ArrayBuffer>);
        let hex = '';
        for (const byte of new Uint8Array(digest)) hex += HEX_BY_BYTE[byte];
        return hex;
    }

    return {
        hashBytes,
        hashTexts: (texts) => Promise.all(texts.map((text) => hashBytes(textEncoder.encode(text)))),
    };
}
