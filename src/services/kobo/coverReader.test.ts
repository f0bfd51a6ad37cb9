import { createFakeJpeg, createKoboFixture } from '@dev/kobo/koboFixture';
import { createTestVolume } from '@dev/testing/eReader';

import { createCoverReader, getCoverSubdirectory } from './coverReader';

const IMAGE_ID =
    'file____mnt_onboard_kepubify_Books_converted_Patrick_Gaskin_Test_Book_1_kepub_epub';
const getPath = (kind: string) => `.kobo-images/210/143/${IMAGE_ID} - ${kind}.parsed`;

async function readCover(files: Record<string, Uint8Array>, imageId = IMAGE_ID) {
    const fixture = createKoboFixture();
    for (const [path, bytes] of Object.entries(files)) fixture.files.set(path, bytes);
    const bytes = await createCoverReader(await createTestVolume(fixture)).readCover(imageId);
    return bytes && Uint8Array.from(bytes);
}

it('derives the subdirectory of the koboutils test vector', () => {
    expect(getCoverSubdirectory(IMAGE_ID)).toBe('210/143');
});

it.each([
    [['N3_FULL', 'N3_LIBRARY_GRID', 'N3_LIBRARY_FULL'], 'N3_LIBRARY_FULL'],
    [['N3_FULL', 'N3_LIBRARY_GRID'], 'N3_LIBRARY_GRID'],
    [['N3_FULL'], 'N3_FULL'],
])('among %j reads %s', async (kinds, expectedKind) => {
    const files = Object.fromEntries(kinds.map((kind) => [getPath(kind), createFakeJpeg(kind)]));

    expect(await readCover(files)).toEqual(createFakeJpeg(expectedKind));
});

it.each([`.kobo-images/${IMAGE_ID}`, `.kobo/images/${IMAGE_ID} - N3_LIBRARY_FULL.parsed`])(
    'reads a cover at %s',
    async (path) => {
        expect(await readCover({ [path]: createFakeJpeg('a') })).toEqual(createFakeJpeg('a'));
    },
);

it('skips a file that is not a JPEG', async () => {
    const cover = await readCover({
        [getPath('N3_LIBRARY_FULL')]: new Uint8Array(),
        [getPath('N3_FULL')]: createFakeJpeg('full'),
    });

    expect(cover).toEqual(createFakeJpeg('full'));
});

it('does not treat an ImageId as a path', async () => {
    const files = { 'photo.jpg': createFakeJpeg('a'), '.kobo-images/other': createFakeJpeg('b') };

    expect(await readCover(files, '../photo.jpg')).toBeNull();
});
