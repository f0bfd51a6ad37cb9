import { act, screen, waitFor } from '@testing-library/react-native';

import { createReviewRepository } from '@/services/review/reviewRepository';
import { usePickHistoryStore } from '@/stores/dailyPickPlanners';
import { addSlot } from '@/stores/useRemindersStore';
import { useFakeNotifierStore } from '@dev/notifier/fakeNotifier';
import { setUpCloud } from '@dev/testing/cloud';
import { buildBook, buildNote, createTestId } from '@dev/testing/libraryFactories';
import { readRecords } from '@dev/testing/readRecords';
import { openTab, pressControl, renderApp } from '@dev/testing/renderApp';

const coverHash = createTestId('cover');
const note = buildNote();
const records = { books: [buildBook({ coverHash })], notes: [note] };

async function openConfirmation(services = {}) {
    const app = await renderApp({ ...records, services });
    await openTab('Settings');
    await pressControl('Delete library');
    return app;
}

async function openSyncedConfirmation() {
    const cloud = await setUpCloud({ isSyncEnabled: true });
    const app = await openConfirmation(cloud.services);
    await screen.findByText('Up to date · just now', { includeHiddenElements: true });
    return { ...cloud, ...app };
}

test('deletes notes, covers, picks and review items in a build without a server', async () => {
    const { library, services } = await openConfirmation({ cloud: null });
    const review = createReviewRepository(library);
    await services.coverStore.saveCover(coverHash, Uint8Array.of(0xff, 0xd8));
    await act(() => review.addNotes({ kind: 'note', noteId: note.id }));

    await pressControl('Delete from this device');

    await screen.findByText('Your library was deleted');
    expect(await readRecords(library)).toEqual({ books: [], notes: [] });
    expect(await services.coverStore.listHashes()).toEqual([]);
    expect(await review.getItem(note.id)).toBeNull();
    expect(usePickHistoryStore.getState().picks).toEqual([]);
});

test('deletes the cached copy of the last export', async () => {
    const { services } = await openConfirmation();
    const deleteCacheFiles = jest.spyOn(services.files, 'deleteCacheFiles');

    await pressControl('Delete from this device');

    await screen.findByText('Your library was deleted');
    expect(deleteCacheFiles).toHaveBeenCalled();
});

test('clears scheduled reminders and widgets', async () => {
    useFakeNotifierStore.setState({ permission: 'granted' });
    addSlot({ kind: 'fixed', time: '08:00', source: 'all' });
    const { services } = await openConfirmation();
    const getPublishedText = () =>
        JSON.stringify([useFakeNotifierStore.getState().scheduled, services.widgets.getTimeline()]);
    await waitFor(() => expect(useFakeNotifierStore.getState().scheduled).not.toEqual([]));

    await pressControl('Delete from this device');

    await waitFor(() => expect(getPublishedText()).not.toContain(note.id));
});

test('Cancel deletes nothing', async () => {
    const { library } = await openConfirmation();

    await pressControl('Cancel');

    expect(await readRecords(library)).toEqual(records);
});

test('by default it keeps the cloud copy and turns sync off', async () => {
    const { account, library } = await openSyncedConfirmation();

    await pressControl('Delete from this device');

    await screen.findByText('Your library was deleted');
    expect(screen.getByRole('switch', { name: 'Cloud sync' })).not.toBeChecked();
    expect(account.library.listNotes()).toEqual([note]);
    expect(await readRecords(library)).toEqual({ books: [], notes: [] });
});

test('offline, it keeps the library and leaves sync on', async () => {
    const { library, setOutcome } = await openSyncedConfirmation();
    setOutcome('offline');

    await pressControl('Also delete from the cloud', 'switch');
    await pressControl('Delete here and in the cloud');

    await screen.findByText(/Nothing was deleted from this device/);
    expect(
        screen.getByRole('switch', { name: 'Cloud sync', includeHiddenElements: true }),
    ).toBeChecked();
    expect(await readRecords(library)).toEqual(records);
});
