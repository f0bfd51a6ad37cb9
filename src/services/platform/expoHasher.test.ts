import { nodeHasher } from '@dev/node/nodeHasher';

import { expoHasher } from './expoHasher';

jest.mock('expo-crypto', () => ({
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm: string, bytes: BufferSource) => crypto.subtle.digest(algorithm, bytes),
}));

it('gives the lowercase hex digests that Node gives', async () => {
    const texts = ['', 'abc', 'Été 閱讀 📚'];

    expect(await expoHasher.hashTexts(texts)).toEqual(await nodeHasher.hashTexts(texts));
});
