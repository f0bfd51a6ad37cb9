import { screen } from '@testing-library/react-native';

import { convertVolume } from '@/services/exportFile/convertVolume';
import { createFortyNoteFixture, createTestVolume, readBackupRecords } from '@dev/testing/eReader';
import { createPickedFile, joinChunks } from '@dev/testing/files';
import { pressControl, renderApp } from '@dev/testing/renderApp';

async function openFileImport() {
    const app = await renderApp();
    await pressControl('Import my highlights');
    await pressControl(/^File/);
    return app;
}

test('shows the same result as a cable import', async () => {
    const { services } = await openFileImport();
    const volume = await createTestVolume(createFortyNoteFixture());
    services.files.pickedFile = createPickedFile(await joinChunks(convertVolume(volume, services)));

    await pressControl('Choose the file');

    expect(await screen.findByText('40 notes added')).toBeVisible();
    expect(screen.getByText('2 skipped (handwritten)')).toBeVisible();
});

test.each([
    ['{"items": []}', 'Not a valid export file'],
    ['{"schemaVersion": 2}', 'Update Linekept to open this file'],
    ['SQLite format 3\0', 'That’s your eReader’s own file'],
])('rejects %j and changes nothing', async (content, expectedTitle) => {
    const { library, services } = await openFileImport();
    services.files.pickedFile = createPickedFile(content);

    await pressControl('Choose the file');

    expect(await screen.findByText(expectedTitle)).toBeVisible();
    expect(await readBackupRecords(library)).toEqual({ books: [], notes: [] });
    expect(await library.importRuns.listRuns()).toEqual([]);
});

test('explains a picker error', async () => {
    const { services } = await openFileImport();
    services.files.pickFile = () => Promise.reject(new Error('file is not downloaded'));

    await pressControl('Choose the file');

    expect(await screen.findByText('The file couldn’t be opened')).toBeVisible();
});

test('shares the address of the export page', async () => {
    const { services } = await openFileImport();

    await pressControl('Share');

    expect(services.files.sharedTexts).toEqual([services.webUrl]);
});
