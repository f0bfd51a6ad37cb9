import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildBook, buildNote } from '@dev/testing/libraryFactories';
import { renderApp } from '@dev/testing/renderApp';

import { usePickHistoryStore } from './dailyPickPlanners';
import { useEntitlementStore } from './useEntitlementStore';
import { useRemindersStore } from './useRemindersStore';
import { useScheduleStore } from './useScheduleStore';
import { useSettingsStore } from './useSettingsStore';
import { useSyncStore } from './useSyncStore';

const slot = { id: 'slot-1', enabled: true, source: 'all' };

const STORES = [
    {
        name: 'settings',
        store: useSettingsStore,
        validState: { language: 'zh-Hant', bookOrder: 'title', hasSeenOnboarding: true },
        damagedState: { bookOrder: 'unknown' },
    },
    {
        name: 'reminders',
        store: useRemindersStore,
        validState: {
            slots: [
                { ...slot, kind: 'fixed', time: '00:00' },
                { ...slot, kind: 'window', windowStart: '23:59', windowEnd: '07:30' },
            ],
        },
        damagedState: { slots: [{ ...slot, kind: 'fixed', time: '8 pm' }] },
    },
    {
        name: 'entitlement',
        store: useEntitlementStore,
        validState: { entitlement: { active: true, trial: false, expiresAt: null }, checkedAt: 1 },
        damagedState: { entitlement: null },
    },
    {
        name: 'pickHistory',
        store: usePickHistoryStore,
        validState: { picks: [{ date: '2028-02-29', noteId: 'note' }] },
        damagedState: { picks: [null] },
    },
    {
        name: 'schedule',
        store: useScheduleStore,
        validState: { reminders: [{ id: 'id', fireAt: 1, source: 'review', noteId: 'note' }] },
        damagedState: { reminders: {} },
    },
    {
        name: 'sync',
        store: useSyncStore,
        validState: { isEnabled: true },
        damagedState: { isEnabled: 'false' },
    },
];

describe.each(STORES)('the $name store', ({ name, store, validState, damagedState }) => {
    async function loadState(storedText: string) {
        await AsyncStorage.setItem(`linekept.${name}`, storedText);
        await store.persist.rehydrate();
        return store.getState();
    }

    it('loads a valid state', async () => {
        const state = await loadState(JSON.stringify({ version: 1, state: validState }));

        expect(state).toMatchObject(validState);
    });

    it.each(['{"state":{', JSON.stringify({ version: 1, state: damagedState })])(
        'uses its defaults in place of %s',
        async (storedText) => {
            expect(await loadState(storedText)).toEqual(store.getInitialState());
        },
    );
});

test('a setting that cannot be stored is reported', async () => {
    await renderApp({ books: [buildBook()], notes: [buildNote()] });
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

    useSettingsStore.setState({ bookOrder: 'title' });

    expect(await screen.findByText(/Check your free storage/)).toBeOnTheScreen();
});
