import { screen, waitFor } from '@testing-library/react-native';

import { buildNoteOfBook } from '@dev/testing/exportFile';
import { buildBook } from '@dev/testing/libraryFactories';
import { openTab, pressControl, renderApp } from '@dev/testing/renderApp';

const tides = buildBook({ sourceBookId: 'tides', title: 'Tides' });
const roots = buildBook({ sourceBookId: 'roots', title: 'Roots' });
const records = {
    books: [tides, roots],
    notes: [
        buildNoteOfBook(tides, '1', { highlight: 'High water.', createdAt: 3, favorite: true }),
        buildNoteOfBook(tides, '2', { highlight: 'Low water.', createdAt: 2 }),
        buildNoteOfBook(roots, '3', { highlight: 'Deep soil.', createdAt: 1 }),
    ],
};

type App = Awaited<ReturnType<typeof renderApp>>;

async function openFromSettings(options: Partial<typeof records> = records) {
    const app = await renderApp(options);
    await openTab('Settings');
    await pressControl('Export');
    return app;
}

async function waitForSharedFile({ services: { files } }: App) {
    await waitFor(() => expect(files.sharedFiles).toHaveLength(1));
    const { name, format, text = '' } = files.sharedFiles[0] ?? {};
    return { name, format, text, quotes: text.match(/(?<=^> ).*/gm)?.sort() };
}

test('exports every note as Markdown from Settings', async () => {
    const app = await openFromSettings();

    await pressControl('Export 3 notes');

    expect(await waitForSharedFile(app)).toMatchObject({
        name: expect.stringMatching(/^Linekept library .*\.md$/),
        format: 'markdown',
        quotes: ['Deep soil.', 'High water.', 'Low water.'],
    });
});

test('exports a JSON backup', async () => {
    const app = await openFromSettings();

    await pressControl(/^JSON/, 'radio');
    await pressControl('Export 3 notes');

    const { format, text } = await waitForSharedFile(app);
    expect(format).toBe('json');
    expect(JSON.parse(text).notes).toHaveLength(3);
});

test('starts with the favorites when it is opened from Favorites', async () => {
    const app = await renderApp(records);
    await openTab('Favorites');

    await pressControl('Export');
    await pressControl('Export 1 note');

    expect((await waitForSharedFile(app)).quotes).toEqual(['High water.']);
});

test('starts with the book that it is opened from', async () => {
    const app = await renderApp(records);
    await openTab('Library');
    await pressControl(/^Roots/);

    await pressControl('Export');
    await pressControl('Export 1 note');

    expect(await waitForSharedFile(app)).toMatchObject({
        name: expect.stringMatching(/^Roots /),
        quotes: ['Deep soil.'],
    });
});

test('offers the most recent book, and exports another that the user chooses', async () => {
    const app = await openFromSettings();

    await pressControl('One book', 'radio');
    await pressControl(/^Tides.*Change/);
    await pressControl(/^Roots/);
    await pressControl('Export 1 note');

    expect((await waitForSharedFile(app)).quotes).toEqual(['Deep soil.']);
});

test('explains that an empty library has nothing to export', async () => {
    await openFromSettings({});

    expect(await screen.findByText(/nothing to export yet/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export', disabled: true })).toBeOnTheScreen();
});

test('names full storage as the cause of a failure, and can try again', async () => {
    const app = await openFromSettings();
    jest.spyOn(app.services.files, 'writeCacheFile').mockRejectedValueOnce(new Error('ENOSPC'));

    await pressControl('Export 3 notes');
    expect(await screen.findByText(/enough free space/)).toBeOnTheScreen();
    await pressControl('Export 3 notes');

    expect((await waitForSharedFile(app)).quotes).toHaveLength(3);
});

test('does not export the sample library', async () => {
    await renderApp();
    await pressControl('Explore the sample library');
    await openTab('Settings');

    await pressControl('Export');

    expect(await screen.findByText(/sample library can’t be exported/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Export \d/ })).toBeNull();
});
