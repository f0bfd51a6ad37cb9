import { act, screen } from '@testing-library/react-native';

import { applyEntitlementPreset } from '@dev/billing/fakeBilling';
import { createKoboFixture } from '@dev/kobo/koboFixture';
import { setUpCloud } from '@dev/testing/cloud';
import { buildBook, buildNotes } from '@dev/testing/libraryFactories';
import { readRecords } from '@dev/testing/readRecords';
import { openTab, pressControl, renderApp } from '@dev/testing/renderApp';

const UPGRADE_MESSAGE = /Wireless updates are part of Linekept Plus/;

async function openWireless(services = {}) {
    const app = await renderApp({ services });
    await openTab('Settings');
    await pressControl('Import');
    await pressControl(/^Wireless/);
    return app;
}

async function openPairedWireless() {
    const cloud = await setUpCloud();
    const book = createKoboFixture().addBook();
    book.addBookmark('Sent over Wi-Fi.');
    cloud.server.pairEReader('reader');
    cloud.server.uploadBooks('reader', [book]);
    const app = await openWireless(cloud.services);
    await screen.findByText(/^Last sync: Today/);
    return { ...cloud, ...app };
}

test('is locked for a free user', async () => {
    await openWireless();

    await pressControl('See Linekept Plus');

    expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
});

test('is unavailable in a build without a server', async () => {
    await openWireless({ cloud: null });

    expect(await screen.findByText(/need the Linekept server/)).toBeOnTheScreen();
});

test("shows the setup page's address after sign-in, and no code until asked", async () => {
    const { services, account } = await setUpCloud({ isSignedIn: false });
    await openWireless(services);

    await pressControl('Sign in');

    expect(await screen.findByText('linekept.example/setup')).toBeOnTheScreen();
    expect(account.pairingCodeCount).toBe(0);
});

test('issues a code and renews it', async () => {
    await openWireless((await setUpCloud()).services);
    await pressControl('Get a pairing code');
    await screen.findByText('K7MQ-4XR1');

    await pressControl('New code');

    await screen.findByText('K7MQ-4XR2');
    expect(screen.getByText('Works for 10 more minutes')).toBeOnTheScreen();
});

test('says that no eReader is paired when a refresh finds nothing', async () => {
    await openWireless((await setUpCloud()).services);
    await screen.findByText('Not paired yet');

    await pressControl('Refresh');

    expect(await screen.findByText(/No eReader is paired yet/)).toBeOnTheScreen();
});

test('"Pair another" returns to the list once the new eReader is paired', async () => {
    const { server } = await openPairedWireless();
    await pressControl('Pair another');
    await screen.findByRole('button', { name: 'Get a pairing code' });

    server.pairEReader('reader', 'Kobo Clara BW');

    await screen.findByText('2 eReaders paired');
    expect(screen.getByText('Waiting for the first sync')).toBeOnTheScreen();
});

test('a refresh that fails offline completes when the network returns', async () => {
    const { setOutcome, services } = await openPairedWireless();
    setOutcome('offline');
    await pressControl('Refresh');
    await screen.findByText(/^You’re offline/);

    setOutcome('normal');
    await act(async () => services.connectivity.emitReconnect());

    expect(await screen.findByText('1 note added')).toBeOnTheScreen();
});

test('five wireless favorites move once', async () => {
    const { account, library } = await openPairedWireless();
    const notes = buildNotes(5, () => ({ favorite: true, favoriteChangedAt: 1 }));
    account.wirelessFavorites = { books: [buildBook()], notes };
    await pressControl('Refresh');
    await screen.findByText('5 favorites moved to My Library');
    await pressControl('Close');

    await pressControl('Refresh');

    await screen.findByText(/^Nothing new/);
    expect((await readRecords(library)).notes.filter((note) => note.favorite)).toHaveLength(5);
});

test('after a lapse, a refresh shows the upgrade message and imports nothing', async () => {
    const { services, library } = await openPairedWireless();

    await act(() => applyEntitlementPreset('lapsed', services));
    await screen.findByText(UPGRADE_MESSAGE);
    await pressControl('Refresh');

    await screen.findByRole('button', { name: 'Subscribe' });
    expect((await readRecords(library)).notes).toEqual([]);
});

test('a 403 from the server shows the upgrade message', async () => {
    const { setOutcome } = await openPairedWireless();
    setOutcome('403');

    await pressControl('Refresh');

    expect(await screen.findByText(UPGRADE_MESSAGE)).toBeOnTheScreen();
});

test('an eReader can be unpaired after a lapse', async () => {
    const { services, account } = await openPairedWireless();
    await act(() => applyEntitlementPreset('lapsed', services));

    await pressControl(/^Kobo Libra Colour/);
    await pressControl('Unpair');

    await screen.findByText('eReader unpaired');
    expect(account.pairings).toEqual([]);
});
