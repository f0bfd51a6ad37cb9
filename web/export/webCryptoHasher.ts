import type { Hasher } from '@/services/system';

const HEX_BY_BYTE = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));
const textEncoder = new TextEncoder();

async function hashBytes(bytes: Uint8Array): Promise<string> {
    // The cast excludes SharedArrayBuffer, which no caller passes.
    const digest = await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>);
    let hex = '';
    for (const byte of new Uint8Array(digest)) hex += HEX_BY_BYTE[byte];
    return hex;
}

export const webCryptoHasher: Hasher = {
    hashBytes,
    hashTexts: (texts) => Promise.all(texts.map((text) => hashBytes(textEncoder.encode(text)))),
};
