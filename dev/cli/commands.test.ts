import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';

import { createFakeJpeg, createKoboFixture } from '@dev/kobo/koboFixture';
import { createTemporaryDirectory, createTestVolume } from '@dev/testing/eReader';

import { formatError, runCommand } from './commands';

const createPath = (name: string) => join(createTemporaryDirectory(), name);

async function readOutput(...commandArguments: string[]): Promise<string> {
    const output = new PassThrough();
    const [, outputText] = await Promise.all([runCommand(commandArguments, output), text(output)]);
    return outputText;
}

async function createVolumeDirectory(): Promise<string> {
    const fixture = createKoboFixture();
    fixture.addBook({ author: 'Brontë', coverJpeg: createFakeJpeg('a') }).addBookmark('A café');
    return (await createTestVolume(fixture)).rootDirectory;
}

async function createLibraryPath(): Promise<string> {
    const databasePath = createPath('library.sqlite');
    await readOutput('import', databasePath, await createVolumeDirectory());
    return databasePath;
}

it('searches an imported volume', async () => {
    const output = await readOutput('search', await createLibraryPath(), 'author', 'bronte');

    expect(JSON.parse(output)).toMatchObject([{ highlight: 'A café' }]);
});

it('exports JSON with the covers of an earlier import', async () => {
    const { books } = JSON.parse(await readOutput('export', await createLibraryPath(), 'json'));

    expect(books).toMatchObject([{ coverJpegBase64: '/9j/YQ==' }]);
});

it('exports Markdown', async () => {
    expect(await readOutput('export', await createLibraryPath(), 'markdown')).toContain('> A café');
});

it('imports a converted volume', async () => {
    const filePath = createPath('export.json');
    writeFileSync(filePath, await readOutput('convert', await createVolumeDirectory()));

    const output = await readOutput('import', createPath('library.sqlite'), filePath);

    expect(JSON.parse(output)).toMatchObject({ source: 'file', added: 1 });
});

it('explains a refusal with the app’s message', async () => {
    const message = await readOutput('convert', createTemporaryDirectory()).catch(formatError);

    expect(message).toMatch(/^That folder isn’t an eReader\n/);
});

it.each([
    [[], /^Usage/],
    [['export', 'library.sqlite', 'csv'], /^Usage/],
    [['search', 'missing.sqlite', 'all', 'word'], /^No such file or directory: missing.sqlite/],
    [['search', __filename, 'all', 'word'], /^Cannot use DATABASE_PATH: file is not a database$/],
    [['search', __dirname, 'all', 'word'], /^Cannot use DATABASE_PATH: unable to open/],
])('rejects the arguments %j', async (commandArguments, expectedMessage) => {
    expect(await readOutput(...commandArguments).catch(formatError)).toMatch(expectedMessage);
});
