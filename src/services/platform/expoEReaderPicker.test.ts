import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { importFromEReader } from '@/services/import/importFromEReader';
import { createFakeJpeg } from '@dev/kobo/koboFixture';
import {
    createFortyNoteFixture,
    createTemporaryDirectory,
    createTestVolume,
} from '@dev/testing/eReader';
import { createImportServices } from '@dev/testing/importServices';
import { AndroidVolumeRoot, Directory, File, Paths } from '@dev/testing/fakeExpoFileSystem';

import { createExpoEReaderPicker } from './expoEReaderPicker';

jest.mock('expo-file-system', () => jest.requireActual('@dev/testing/fakeExpoFileSystem'));
jest.mock('./expoDatabase', () => ({
    openExpoDatabase: async (name: string, directory: string) =>
        jest.requireActual('@dev/node/nodeDatabase').openNodeDatabase(`${directory}/${name}`),
}));

let rootDirectory: string;

beforeEach(async () => {
    Object.assign(Paths, { cache: createTemporaryDirectory(), availableDiskSpace: Infinity });
    const fixture = createFortyNoteFixture();
    fixture.addBook({ coverJpeg: createFakeJpeg('cover') }).addBookmark('text');
    ({ rootDirectory } = await createTestVolume(fixture));
});

afterEach(() => jest.restoreAllMocks());

async function importDirectory(directory: Directory) {
    Directory.pickDirectoryAsync = async () => directory;
    const services = await createImportServices();
    const run = await importFromEReader(services, (await createExpoEReaderPicker().pickVolume())!);
    return { run, coverHashes: await services.coverStore.listHashes() };
}

const listCopies = () => readdirSync(join(Paths.cache, 'eReaderCopies'));

it.each([
    ['iOS', Directory],
    ['Android', AndroidVolumeRoot],
])('imports notes and covers on %s, then deletes the copy', async (_platform, Root) => {
    const { run, coverHashes } = await importDirectory(new Root(rootDirectory));

    expect(run.added).toBe(41);
    expect(coverHashes).toHaveLength(1);
    expect(listCopies()).toEqual([]);
});

it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'treats %s as a dismissal',
    async (code) => {
        Directory.pickDirectoryAsync = () => Promise.reject({ code });

        expect(await createExpoEReaderPicker().pickVolume()).toBeNull();
    },
);

it('reports any other picker error as denied access', async () => {
    Directory.pickDirectoryAsync = () => Promise.reject(new Error('SecurityException'));

    await expect(createExpoEReaderPicker().pickVolume()).rejects.toMatchObject({
        failure: { kind: 'accessDenied' },
    });
});

it('reports an unreadable Android directory, which lists as empty, as denied access', async () => {
    await expect(
        importDirectory(new AndroidVolumeRoot(rootDirectory, 'gone')),
    ).rejects.toMatchObject({
        failure: { kind: 'accessDenied' },
    });
});

it('refuses to copy a database that does not fit', async () => {
    Paths.availableDiskSpace = 1024;

    await expect(importDirectory(new Directory(rootDirectory))).rejects.toMatchObject({
        failure: { kind: 'storageFull' },
    });
});

it('treats a short copy as a disconnection and deletes it', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementation((copy) => copy.write(new Uint8Array(1)));

    await expect(importDirectory(new Directory(rootDirectory))).rejects.toMatchObject({
        failure: { kind: 'disconnected' },
    });
    expect(listCopies()).toEqual([]);
});

it('deletes a copy that a killed app left behind', () => {
    const directory = join(Paths.cache, 'eReaderCopies', '1');
    mkdirSync(directory, { recursive: true });
    writeFileSync(join(directory, 'copy.sqlite'), '');

    createExpoEReaderPicker();

    expect(existsSync(directory)).toBe(false);
});
