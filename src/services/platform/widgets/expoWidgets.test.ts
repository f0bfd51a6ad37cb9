import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Paths } from '@dev/testing/fakeExpoFileSystem';

import { createExpoCoverStore } from '../expoCoverStore';
import { createExpoWidgets } from './expoWidgets';

let mockWidgetsDirectory = '';

jest.mock('expo-file-system', () => jest.requireActual('@dev/testing/fakeExpoFileSystem'));
jest.mock('expo-widgets', () => ({
    get widgetsDirectory() {
        return mockWidgetsDirectory;
    },
}));
jest.mock('./iosWidget', () => ({}));
// A test image is the JSON of its size.
jest.mock('react-native', () => ({
    Platform: { OS: 'ios' },
    Image: {
        getSize: async (uri: string) =>
            JSON.parse(jest.requireActual('node:fs').readFileSync(uri, 'utf8')),
    },
}));

const THUMBNAIL = JSON.stringify({ width: 355, height: 530 });
const FULL_SCREEN = JSON.stringify({ width: 1264, height: 1680 });

beforeEach(() => {
    Paths.document = Paths.cache = mkdtempSync(join(tmpdir(), 'linekept-app-'));
    mockWidgetsDirectory = mkdtempSync(join(Paths.document, 'widgets-'));
});

afterEach(() => rmSync(Paths.document, { recursive: true }));

async function createWidgets(imagesByHash: Record<string, string>) {
    const coverStore = createExpoCoverStore();
    for (const [coverHash, image] of Object.entries(imagesByHash)) {
        await coverStore.saveCover(coverHash, new TextEncoder().encode(image));
    }
    return createExpoWidgets(coverStore);
}

test("copies a cover into the widgets' directory", async () => {
    const widgets = await createWidgets({ aa: THUMBNAIL });

    const uri = (await widgets.publishCovers(['aa'])).get('aa')!;

    expect(uri).toBe(join(mockWidgetsDirectory, 'covers', 'aa.jpg'));
    expect(readFileSync(uri, 'utf8')).toBe(THUMBNAIL);
});

test('omits a cover that is too large, damaged or not stored', async () => {
    const widgets = await createWidgets({ aa: FULL_SCREEN, bb: 'damaged' });

    expect(await widgets.publishCovers(['aa', 'bb', 'cc'])).toEqual(new Map());
});

test('deletes the covers that are no longer published', async () => {
    const widgets = await createWidgets({ aa: THUMBNAIL, bb: THUMBNAIL });
    await widgets.publishCovers(['aa', 'bb']);

    await widgets.publishCovers(['bb']);

    expect(readdirSync(join(mockWidgetsDirectory, 'covers'))).toEqual(['bb.jpg']);
});
