import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { Hasher } from '@/services/system';

const HEX_BY_BYTE = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

// Unlike digestStringAsync, digest is one synchronous native call, with no thread switch per note.
async function hashBytes(bytes: Uint8Array): Promise<string> {
    const output = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    let hex = '';
    for (const byte of new Uint8Array(output)) hex += HEX_BY_BYTE[byte];
    return hex;
}

export const expoHasher: Hasher = {
    hashBytes,
    hashTexts(texts) {
        const encoder = new TextEncoder();
        return Promise.all(texts.map((text) => hashBytes(encoder.encode(text))));
    },
};
