import { readFileSync } from 'node:fs';

import { createTemporaryDirectory } from '@dev/testing/eReader';
import { File, Paths } from '@dev/testing/fakeExpoFileSystem';

import { createExpoCoverStore } from './expoCoverStore';

jest.mock('expo-file-system', () => jest.requireActual('@dev/testing/fakeExpoFileSystem'));

const BYTES = Uint8Array.of(0xff, 0xd8, 1);

beforeEach(() => {
    Object.assign(Paths, {
        cache: createTemporaryDirectory(),
        document: createTemporaryDirectory(),
    });
});

afterEach(() => jest.restoreAllMocks());

it('saves a cover at its URI', async () => {
    const store = createExpoCoverStore();

    await store.saveCover('a', BYTES);

    expect(await store.readCover('a')).toEqual(BYTES);
    expect([...readFileSync(store.getUri('a'))]).toEqual([...BYTES]);
});

it('removes only the given covers, stored or not', async () => {
    const store = createExpoCoverStore();
    await store.saveCover('a', BYTES);
    await store.saveCover('b', BYTES);

    await store.removeCovers(['a', 'missing']);

    expect(await store.listHashes()).toEqual(['b']);
});

it('is empty after clear', async () => {
    const store = createExpoCoverStore();
    await store.saveCover('a', BYTES);

    await store.clearCovers();

    expect([await store.listHashes(), await store.readCover('a')]).toEqual([[], null]);
});

it('stores nothing when a write stops partway', async () => {
    const store = createExpoCoverStore();
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(async function (this: File) {
        await write.call(this, BYTES.subarray(0, 1));
        throw new Error('ENOSPC');
    });

    await expect(store.saveCover('a', BYTES)).rejects.toThrow('ENOSPC');

    expect(await store.readCover('a')).toBeNull();
});
