import { expect, type Page } from '@playwright/test';
import { cp, mkdir, readdir, readFile, stat, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { convertVolume } from '@/services/exportFile/convertVolume';
import { systemClock } from '@/services/system';
import { createKoboFixture, SECRET_MARKER } from '@dev/kobo/koboFixture';
import { createLargeFixture } from '@dev/kobo/largeFixture';
import { getDatabasePath } from '@dev/kobo/writeKoboVolume';
import { openNodeDatabase } from '@dev/node/nodeDatabase';
import { nodeHasher } from '@dev/node/nodeHasher';
import { createNodeVolume } from '@dev/node/nodeVolume';
import { joinChunks } from '@dev/testing/files';

import { chooseFiles } from '../support/import';
import { expectAccessible } from './accessibility';
import { dropPaths, parseWithoutReadTimes, saveExportFile, test } from './exportPage';

const WAL_WARNING = /your newest highlights may be missing/;

test.beforeEach(({ page, site }) => page.goto(site.url));

async function convertInNode(directory: string) {
    const chunks = convertVolume(createNodeVolume(directory), {
        hasher: nodeHasher,
        clock: systemClock,
    });
    return parseWithoutReadTimes(await joinChunks(chunks));
}

async function saveAndParse(page: Page) {
    return parseWithoutReadTimes((await saveExportFile(page)).text);
}

/** Copies the volume while `sql` is committed to its sidecar file, or is still in progress. */
async function copyVolumeAfter(directory: string, sql: string): Promise<string> {
    const database = openNodeDatabase(getDatabasePath(directory));
    await database.executeScript(sql);
    await cp(directory, `${directory}-copy`, { recursive: true });
    await database.close();
    return `${directory}-copy`;
}

const UPDATE_IN_WAL = "UPDATE Bookmark SET Text = 'only in the WAL' WHERE rowid = 1";

async function readTree(directory: string) {
    const names = (await readdir(directory, { recursive: true })).sort();
    return Promise.all(
        names.map(async (name) => {
            const entryPath = path.join(directory, name);
            return [name, (await stat(entryPath)).isFile() && (await readFile(entryPath, 'hex'))];
        }),
    );
}

test('shows the books and counts of a dropped eReader', async ({ page, writeVolume }) => {
    await dropPaths(page, [await writeVolume()]);
    await page.getByText('3 books found').click();

    await expect(page.getByRole('definition')).toHaveText(['3', '40', '2']);
    await expect(page.getByText('2 skipped (handwritten)')).toBeVisible();
    await expect(page.getByText('Kobo Libra Colour')).toBeVisible();
    await expect(
        page.getByRole('list', { name: '3 books found' }).getByRole('listitem'),
    ).toHaveText([
        /Été à Lisbonne.*20 notes/,
        /山居筆記.*15 notes/,
        /<b>Harbor<\/b> & Tide.*5 notes/,
    ]);
    await expectAccessible(page);
});

test('saves the file that the CLI writes, with covers and no secret', async ({
    page,
    writeVolume,
}) => {
    const directory = await writeVolume();
    await dropPaths(page, [directory]);

    const { name, text } = await saveExportFile(page);

    expect(name).toMatch(/^Linekept \d{4}-\d\d-\d\d\.json$/);
    expect(parseWithoutReadTimes(text)).toEqual(await convertInNode(directory));
    expect(text.match(/"coverJpegBase64"/g)).toHaveLength(3);
    expect(text).not.toContain(SECRET_MARKER);
});

test('reads rows that are only in the WAL, and leaves the eReader unchanged', async ({
    page,
    writeVolume,
}) => {
    const directory = await copyVolumeAfter(await writeVolume(), UPDATE_IN_WAL);
    const treeBefore = await readTree(directory);
    await dropPaths(page, [directory]);

    const { text } = await saveExportFile(page);

    expect(text).toContain('only in the WAL');
    expect(await readTree(directory)).toEqual(treeBefore);
});

test('rolls back a transaction that the eReader did not finish', async ({ page, writeVolume }) => {
    const original = await writeVolume();
    // The small cache makes SQLite write uncommitted pages to the database file.
    const directory = await copyVolumeAfter(
        original,
        `PRAGMA journal_mode = DELETE; PRAGMA cache_size = 1; BEGIN;
        UPDATE Bookmark SET Text = 'uncommitted ' || hex(zeroblob(5000))`,
    );
    expect(await readFile(getDatabasePath(directory), 'latin1')).toContain('uncommitted');

    await dropPaths(page, [directory]);

    expect(await saveAndParse(page)).toEqual(await convertInNode(original));
});

for (const corruptObject of ['WordList', 'content', 'bookmark_volume']) {
    test(`reads every note and warns when ${corruptObject} is corrupt`, async ({
        page,
        writeVolume,
    }) => {
        const directory = await writeVolume(undefined, { corruptObjects: [corruptObject] });
        await dropPaths(page, [directory]);

        const file = await saveAndParse(page);

        expect(file.notes).toHaveLength(40);
        expect(file).toEqual(await convertInNode(directory));
        await expect(page.getByText(/is damaged/)).toBeVisible();
    });
}

test('reads a database that is one page short as the CLI does', async ({ page, writeVolume }) => {
    const directory = await writeVolume();
    const databasePath = getDatabasePath(directory);
    await truncate(databasePath, (await stat(databasePath)).size - 1024);

    await dropPaths(page, [directory]);

    expect(await saveAndParse(page)).toEqual(await convertInNode(directory));
});

test('asks the directory picker for read access only', async ({ page, writeVolume }) => {
    const databaseBytes = [...(await readFile(getDatabasePath(await writeVolume())))];
    await page.evaluate((bytes) => {
        window.showDirectoryPicker = async (options) => {
            document.body.dataset.pickerMode = options?.mode;
            const root = await navigator.storage.getDirectory();
            const directory = await root.getDirectoryHandle('.kobo', { create: true });
            const file = await directory.getFileHandle('KoboReader.sqlite', { create: true });
            await new Blob([new Uint8Array(bytes)]).stream().pipeTo(await file.createWritable());
            return root;
        };
    }, databaseBytes);

    await page.getByRole('button', { name: 'Choose my eReader' }).click();

    await expect(page.getByRole('definition')).toHaveText(['3', '40', '2']);
    await expect(page.locator('body')).toHaveAttribute('data-picker-mode', 'read');
});

test('reads the whole eReader another way when the picker refuses it', async ({
    page,
    writeVolume,
}) => {
    const directory = await copyVolumeAfter(await writeVolume(), UPDATE_IN_WAL);
    await page.evaluate(() => {
        window.showDirectoryPicker = () => Promise.reject(new DOMException('', 'AbortError'));
    });
    await page.getByRole('button', { name: 'Choose my eReader' }).click();
    await expectAccessible(page);

    await chooseFiles(page, 'Choose the eReader another way', directory);

    expect(await saveAndParse(page)).toEqual(await convertInNode(directory));
});

test('says that it could not check the WAL of a lone database', async ({ page, writeVolume }) => {
    await page.getByText('The browser won’t open it?').click();
    await chooseFiles(page, 'Choose KoboReader.sqlite', getDatabasePath(await writeVolume()));

    const file = await saveAndParse(page);

    await expect(page.getByText(WAL_WARNING)).toBeVisible();
    expect(file.notes).toHaveLength(40);
    expect(file.warnings).toEqual(['walNotChecked']);
    await expectAccessible(page);
});

test('reads a database together with its WAL file', async ({ page, writeVolume }) => {
    const databasePath = getDatabasePath(await copyVolumeAfter(await writeVolume(), UPDATE_IN_WAL));
    await dropPaths(page, [`${databasePath}-wal`, databasePath]);

    const { text } = await saveExportFile(page);

    expect(text).toContain('only in the WAL');
    await expect(page.getByText(WAL_WARNING)).toBeHidden();
});

test('reads a renamed copy of the database', async ({ page, writeVolume }, testInfo) => {
    const copyPath = testInfo.outputPath('KoboReader (1).SQLITE');
    await cp(getDatabasePath(await writeVolume()), copyPath);

    await dropPaths(page, [copyPath]);

    await expect(page.getByRole('definition')).toHaveText(['3', '40', '2']);
});

for (const [droppedPath, filePath, message] of [
    ['Books', 'Books/novel.epub', 'That folder isn’t an eReader'],
    ['BookReader.sqlite', 'BookReader.sqlite', 'That isn’t KoboReader.sqlite'],
    ['Kobo', 'Kobo/.kobo/KoboReader.sqlite', 'Your notes couldn’t be read'],
] as const) {
    test(`names the cause when ${filePath} holds no database`, async ({ page }, testInfo) => {
        await mkdir(path.dirname(testInfo.outputPath(filePath)), { recursive: true });
        await writeFile(testInfo.outputPath(filePath), 'other content '.repeat(200));

        await dropPaths(page, [testInfo.outputPath(droppedPath)]);

        await expect(page.getByRole('alert')).toContainText(message);
        await expectAccessible(page);
    });
}

test('offers no file for an eReader without highlights', async ({ page, writeVolume }) => {
    await dropPaths(page, [await writeVolume(createKoboFixture())]);

    await expect(page.getByRole('heading', { name: 'No highlights yet' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Save export file' })).toBeHidden();
    await expectAccessible(page);
});

test('shows progress while it reads', async ({ page, context, writeVolume }) => {
    // The worker sends only its first message, which holds the page after the first book.
    await context.route('**/exportWorker*', async (route) => {
        const response = await route.fetch();
        const body = `
            const sendFirstMessage = self.postMessage.bind(self);
            self.postMessage = (message) => {
                self.postMessage = () => {};
                sendFirstMessage(message);
            };
            ${await response.text()}`;
        await route.fulfill({ response, body });
    });

    await dropPaths(page, [await writeVolume(createLargeFixture(200))]);

    await expect(page.getByRole('definition')).toHaveText(['1', '50', '0']);
    await expect(page.getByRole('progressbar')).toHaveJSProperty('value', 0.25);
    await expectAccessible(page);
});

test('stops its worker on Cancel', async ({ page, context, writeVolume }) => {
    // The worker's script never arrives, which holds the page in its reading state.
    await context.route('**/exportWorker*', () => {});
    await page.evaluate(() => {
        const { terminate } = Worker.prototype;
        Worker.prototype.terminate = function () {
            document.body.dataset.isTerminated = 'true';
            terminate.call(this);
        };
    });
    await dropPaths(page, [await writeVolume()]);
    await expect(page.getByRole('progressbar')).toBeVisible();

    await page.getByRole('button', { name: 'Cancel' }).click();

    await expect(page.getByRole('button', { name: 'Choose my eReader' })).toBeVisible();
    await expect(page.locator('body')).toHaveAttribute('data-is-terminated', 'true');
});
