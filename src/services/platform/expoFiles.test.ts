import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTemporaryDirectory } from '@dev/testing/eReader';
import { Paths } from '@dev/testing/fakeExpoFileSystem';

import { expoFiles } from './expoFiles';

jest.mock('expo-file-system', () => jest.requireActual('@dev/testing/fakeExpoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({}));

beforeEach(() => {
    Paths.cache = createTemporaryDirectory();
});

async function* toChunks(...chunks: string[]) {
    yield* chunks;
}

async function pickFileWithText(text: string) {
    const uri = join(Paths.cache, 'copy');
    writeFileSync(uri, text);
    const assets = [{ uri, name: 'EXPORT.JSON', lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    return { uri, file: await expoFiles.pickFile() };
}

it('reads a picked file that is shorter than the requested header', async () => {
    const { file } = await pickFileWithText('é');

    expect(file).toMatchObject({ name: 'EXPORT.JSON', byteCount: 2 });
    expect(await file?.readHeader(16)).toEqual(Uint8Array.of(0xc3, 0xa9));
    expect(await file?.readText()).toBe('é');
});

it('deletes the copy of a picked file', async () => {
    const { uri, file } = await pickFileWithText('{}');

    file?.deleteCopy();

    expect(existsSync(uri)).toBe(false);
});

it('resolves to null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoFiles.pickFile()).toBeNull();
});

it('writes every chunk, and keeps only the latest export', async () => {
    const firstUri = await expoFiles.writeCacheFile('first.md', toChunks('old'));

    const uri = await expoFiles.writeCacheFile('second.md', toChunks('一', '二'));

    expect(readFileSync(uri, 'utf8')).toBe('一二');
    expect(existsSync(firstUri)).toBe(false);
});

it('deletes an export that fails partway', async () => {
    async function* failAfterFirstChunk() {
        yield 'text';
        throw new Error('ENOSPC');
    }

    await expect(expoFiles.writeCacheFile('notes.md', failAfterFirstChunk())).rejects.toThrow(
        'ENOSPC',
    );

    expect(existsSync(join(Paths.cache, 'exports', 'notes.md'))).toBe(false);
});

it('deletes the latest export on request', async () => {
    const uri = await expoFiles.writeCacheFile('notes.md', toChunks('text'));

    expoFiles.deleteCacheFiles();

    expect(existsSync(uri)).toBe(false);
});

it('shares a file with its MIME type', async () => {
    await expoFiles.shareFile({ uri: 'file:///a.md', name: 'a.md', format: 'markdown' });

    expect(shareAsync).toHaveBeenCalledWith('file:///a.md', {
        mimeType: 'text/markdown',
        dialogTitle: 'a.md',
    });
});
