import { MAX_EXPORT_FILE_BYTES } from '@/services/import/limits';
import { joinChunks } from '@dev/testing/files';
import { buildBook, createTestId } from '@dev/testing/libraryFactories';

import { writeJson } from './writeJson';

async function writeBookWithCover(jpegBytes: Uint8Array | null) {
    const chunks = writeJson({
        exportedAt: 0,
        books: [buildBook({ coverHash: createTestId('cover') })],
        serializedNotePages: [],
        readCover: async () => jpegBytes,
        skippedByType: {},
        warnings: [],
    });
    return JSON.parse(await joinChunks(chunks));
}

it('writes a book whose cover is not on this device', async () => {
    const { books, warnings } = await writeBookWithCover(null);

    expect(books).toEqual([expect.not.objectContaining({ coverJpegBase64: expect.anything() })]);
    expect(warnings).toEqual([]);
});

it('leaves out covers that could make the file too large to import, and warns', async () => {
    const { books, warnings } = await writeBookWithCover(new Uint8Array(MAX_EXPORT_FILE_BYTES / 2));

    expect(books[0].coverJpegBase64).toBeUndefined();
    expect(warnings).toEqual(['coversUnreadable']);
});
