import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { EReaderVolume } from '@/services/kobo/eReaderVolume';
import { createKoboFixture } from '@dev/kobo/koboFixture';
import { createFortyNoteFixture, createTestVolume, readBackupRecords } from '@dev/testing/eReader';
import { createFakeEReaderPicker } from '@dev/testing/fakeEReaderPicker';
import { pressControl, renderApp } from '@dev/testing/renderApp';

async function startImport(...volumes: EReaderVolume[]) {
    const app = await renderApp({
        services: { eReaderPicker: createFakeEReaderPicker(...volumes) },
    });
    await pressControl('Import my highlights');
    await pressControl(/^Cable/);
    await pressControl('Choose my eReader');
    return app;
}

const createFortyNoteVolume = () => createTestVolume(createFortyNoteFixture());

test('shows 40 notes added and 2 handwritten skipped', async () => {
    await startImport(await createFortyNoteVolume());

    expect(await screen.findByText('40 notes added')).toBeVisible();
    expect(screen.getByText('From 3 books on your Kobo Libra Colour')).toBeVisible();
    expect(screen.getByText('2 skipped (handwritten)')).toBeVisible();
    expect(screen.getByText('You can unplug your eReader now.')).toBeVisible();
});

test('completes with 1 warning when an unrelated table is corrupt', async () => {
    await startImport(
        await createTestVolume(createFortyNoteFixture(), { corruptObjects: ['WordList'] }),
    );

    expect(await screen.findByText('40 notes added')).toBeVisible();
    expect(screen.getByText('1 warning')).toBeVisible();
});

test('says that a second import found nothing new', async () => {
    const volume = await createFortyNoteVolume();
    await startImport(volume, volume);
    await pressControl('Close');
    await pressControl(/^Cable/);

    await pressControl('Choose my eReader');

    expect(await screen.findByText('All 40 notes are already in your library.')).toBeVisible();
});

test('explains a result of zero notes', async () => {
    await startImport(await createTestVolume(createKoboFixture()));

    expect(await screen.findByText(/^Highlight a passage in an EPUB or KEPUB book/)).toBeVisible();
});

test('offers help after the picker is dismissed', async () => {
    await startImport();

    expect(await screen.findByText('Try another cable')).toBeOnTheScreen();
});

test('describes the picker of the platform', async () => {
    await renderApp();
    await pressControl('Import my highlights');

    await pressControl(/^Cable/);

    expect(
        await screen.findByText(Platform.OS === 'ios' ? /under Browse/ : /side menu/),
    ).toBeOnTheScreen();
});

test('links an unsupported eReader to the compatibility page', async () => {
    await startImport(await createTestVolume(createKoboFixture(), { sql: 'DROP TABLE Bookmark' }));
    await screen.findByText('This eReader isn’t supported');

    await pressControl('Which eReaders work?');

    expect(await screen.findByText(/Kobo, firmware 5 or 6/)).toBeOnTheScreen();
});

test('imports on a retry after a disconnection', async () => {
    const volume = await createFortyNoteVolume();
    await startImport(
        { ...volume, openDatabaseCopy: () => Promise.reject(new Error('EIO')) },
        volume,
    );
    await screen.findByText('The eReader was disconnected');

    await pressControl('Try again');

    expect(await screen.findByText('40 notes added')).toBeVisible();
});

test('cancelling returns to the steps and adds nothing', async () => {
    const volume = await createFortyNoteVolume();
    const copyStart = Promise.withResolvers<void>();
    const { library } = await startImport({
        ...volume,
        openDatabaseCopy: (...copyArguments) =>
            copyStart.promise.then(() => volume.openDatabaseCopy(...copyArguments)),
    });

    await pressControl('Cancel');
    copyStart.resolve();

    await waitFor(() => expect(screen.getByText('Plug in your eReader')).toBeVisible());
    expect(await readBackupRecords(library)).toEqual({ books: [], notes: [] });
});
