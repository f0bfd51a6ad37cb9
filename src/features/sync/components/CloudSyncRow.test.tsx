import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createAccountBilling } from '@/services/account/accountBilling';
import { applyEntitlementPreset } from '@dev/billing/fakeBilling';
import { createKoboFixture } from '@dev/kobo/koboFixture';
import { setUpCloud } from '@dev/testing/cloud';
import { buildBook, buildNote } from '@dev/testing/libraryFactories';
import { openTab, pressControl, renderApp } from '@dev/testing/renderApp';

const note = buildNote();
const records = { books: [buildBook()], notes: [note] };
const UP_TO_DATE = 'Up to date · just now';

async function openSyncedSettings() {
    const cloud = await setUpCloud({ isSyncEnabled: true });
    const app = await renderApp({ ...records, services: cloud.services });
    await openTab('Settings');
    await screen.findByText(UP_TO_DATE);
    return { ...cloud, ...app };
}

function pullToRefresh() {
    // React Native's Jest mock keeps the control that was mounted last.
    const { latestRef } = RefreshControl as unknown as { latestRef: RefreshControl };
    return act(() => latestRef.props.onRefresh?.());
}

test('the toggle signs in and uploads the library', async () => {
    const { services, account } = await setUpCloud({ isSignedIn: false });
    await renderApp({ ...records, services });
    await openTab('Settings');

    await pressControl('Cloud sync', 'switch');

    await screen.findByText(UP_TO_DATE);
    expect(screen.getByText('reader@example.test')).toBeOnTheScreen();
    expect(account.library.listNotes()).toEqual([note]);
});

test('the toggle shows a free user the paywall', async () => {
    await renderApp();
    await openTab('Settings');

    await pressControl('Cloud sync', 'switch');

    expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
});

test('a build without a server says that the account and sync are unavailable', async () => {
    await renderApp({ services: { cloud: null, billing: createAccountBilling(null) } });

    await openTab('Settings');

    expect(screen.getAllByText('Not available in this version')).toHaveLength(2);
});

test('signing out turns sync off and keeps the library', async () => {
    const { library } = await openSyncedSettings();

    await pressControl(/^Account/);
    await pressControl('Sign out');

    await screen.findByText('Sign in');
    expect(screen.getByRole('switch', { name: 'Cloud sync' })).not.toBeChecked();
    expect(await library.notes.getNote(note.id)).toMatchObject(note);
});

test('after a 401, signing in again resumes sync', async () => {
    const { library, account, setOutcome } = await openSyncedSettings();
    setOutcome('401');
    await act(() => library.notes.setFavorite(note.id, true));
    await screen.findByRole('button', { name: /Sign in again to keep syncing/ });
    setOutcome('normal');

    await pressControl(/Sign in again to keep syncing/);

    await screen.findByText(UP_TO_DATE);
    expect(account.library.listNotes()).toMatchObject([{ favorite: true }]);
});

test('a change made during a lapse syncs after the renewal', async () => {
    const { library, account, services } = await openSyncedSettings();
    await act(() => applyEntitlementPreset('lapsed', services));
    await screen.findByRole('button', { name: /Renew Linekept Plus to resume/ });
    await act(() => library.notes.setFavorite(note.id, true));

    await act(() => applyEntitlementPreset('subscriber', services));

    await waitFor(() => expect(account.library.listNotes()).toMatchObject([{ favorite: true }]));
});

test('a cloud library deleted elsewhere is deleted here only on request', async () => {
    const { library, account } = await openSyncedSettings();
    await act(async () => account.deleteLibrary());
    await screen.findByText('Your cloud library was deleted');
    expect(await library.notes.getNote(note.id)).not.toBeNull();

    await pressControl(/^Delete it here too/);
    await pressControl('Delete from this device');

    await screen.findByText(UP_TO_DATE);
    expect(await library.notes.getNote(note.id)).toBeNull();
});

test('a second conflict prompts again', async () => {
    const { account } = await openSyncedSettings();
    await act(async () => account.deleteLibrary());
    await pressControl(/^Upload this library/);
    await screen.findByText(UP_TO_DATE);

    await act(async () => account.deleteLibrary());

    expect(await screen.findByText('Your cloud library was deleted')).toBeOnTheScreen();
});

test('"I already have a library" signs in and shows the synced notes', async () => {
    const { services, account } = await setUpCloud({ isSignedIn: false });
    account.library.pushChanges({ ...records, libraryGeneration: '' }, 0);
    await renderApp({ services, isFirstLaunch: true });

    await pressControl('I already have a library');
    await pressControl(/^Sign in and sync/);

    expect(await screen.findByText(note.highlight)).toBeOnTheScreen();
});

test('pull to refresh brings in wireless updates', async () => {
    const { services, server } = await setUpCloud();
    const book = createKoboFixture().addBook();
    book.addBookmark('Sent over Wi-Fi.');
    server.pairEReader('reader');
    server.uploadBooks('reader', [book]);
    await renderApp({ services });

    await pullToRefresh();

    expect(await screen.findByText('1 note added')).toBeOnTheScreen();
});

test('pull to refresh says when the device is offline', async () => {
    const { services, setOutcome } = await setUpCloud({ isSyncEnabled: true });
    await renderApp({ services });
    setOutcome('offline');

    await pullToRefresh();

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});
