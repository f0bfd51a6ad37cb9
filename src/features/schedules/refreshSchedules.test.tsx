import { act, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { AppState, type AppStateStatus } from 'react-native';

import { createReviewRepository } from '@/services/review/reviewRepository';
import { useRemindersStore } from '@/stores/useRemindersStore';
import { useSettingsStore } from '@/stores/useSettingsStore';
import { applyEntitlementPreset, useFakeBillingStore } from '@dev/billing/fakeBilling';
import { buildEntitlement } from '@dev/billing/presets';
import { useFakeNotifierStore } from '@dev/notifier/fakeNotifier';
import { presetEntitlement } from '@dev/testing/entitlement';
import { createTestClock, createTestLibrary } from '@dev/testing/library';
import { buildBook, buildNote, buildNotes, createTestId } from '@dev/testing/libraryFactories';
import { buildSlot, formatLocalTime } from '@dev/testing/reminders';
import { pressControl, renderApp } from '@dev/testing/renderApp';
import { createTestServices } from '@dev/testing/services';
import { setTimeZone } from '@dev/testing/timeZone';

import { refreshSchedules, refreshSchedulesInBackground } from './refreshSchedules';

const books = [buildBook({ coverHash: createTestId('cover') })];
const notes = buildNotes(40);
const getScheduled = () => useFakeNotifierStore.getState().scheduled;

function waitForScheduledCount(count: number) {
    return waitFor(() => expect(getScheduled()).toHaveLength(count));
}

function changeAppState(state: AppStateStatus) {
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    return act(() => calls.forEach(([, listener]) => listener(state)));
}

// The test clock starts at 12:00 UTC on January 10.
beforeEach(() => {
    setTimeZone('UTC');
    jest.mocked(AppState.addEventListener).mockClear();
    useFakeNotifierStore.setState({ permission: 'granted' });
    useRemindersStore.setState({ slots: [buildSlot('18:00')] });
});

describe('in the open app', () => {
    test('the reminder and the widget show the pick of Home', async () => {
        const { services } = await renderApp({ books, notes });

        await waitForScheduledCount(7);

        const { body, url } = getScheduled()[0]!;
        expect(screen.getByText(body)).toBeOnTheScreen();
        expect(services.widgets.getTimeline()[0]!.contents.small).toMatchObject({
            text: body,
            url,
        });
    });

    test('launching never prompts for the permission', async () => {
        useFakeNotifierStore.setState({ permission: 'undetermined' });
        const { services } = await renderApp({ books, notes });

        await act(() => refreshSchedules(services));

        expect(useFakeNotifierStore.getState()).toMatchObject({ promptCount: 0, scheduled: [] });
    });

    test('clearing the library clears reminders, widgets and their covers', async () => {
        const { library, services } = await renderApp({ books, notes });
        await waitForScheduledCount(7);

        await act(() => library.clearData());

        await waitForScheduledCount(0);
        expect(JSON.stringify(services.widgets.getTimeline())).not.toContain('"note"');
        expect(services.widgets.getCoverHashes()).toEqual([]);
    });

    test('the sample library reaches neither reminders nor widgets', async () => {
        const { services } = await renderApp();
        await pressControl('Explore the sample library');
        await screen.findByTestId('featured-card');

        await act(() => refreshSchedules(services));

        expect(getScheduled()).toEqual([]);
        expect(services.widgets.getTimeline()[0]!.contents.small.kind).toBe('message');
    });

    test('pausing the only review item silences its reminders', async () => {
        presetEntitlement('subscriber');
        useRemindersStore.setState({ slots: [buildSlot('18:00', 'review')] });
        const review = createReviewRepository((await renderApp({ books, notes })).library);
        await act(() => review.addNotes({ kind: 'note', noteId: notes[0]!.id }));
        await waitForScheduledCount(7);

        await act(() => review.setState(notes[0]!.id, 'paused'));

        await waitForScheduledCount(0);
    });

    test('a lapse drops to slot 1, and subscribing again restores the same reminders', async () => {
        presetEntitlement('subscriber');
        useRemindersStore.setState({ slots: [buildSlot('18:00-20:00'), buildSlot('08:00')] });
        const { services } = await renderApp({ books, notes });
        await waitForScheduledCount(14);
        const subscriberReminders = getScheduled();

        await act(() => applyEntitlementPreset('lapsed', services));
        await waitForScheduledCount(7);
        await act(() => applyEntitlementPreset('subscriber', services));

        await waitFor(() => expect(getScheduled()).toEqual(subscriberReminders));
    });

    test('a change of language translates the widgets', async () => {
        const { services } = await renderApp({ books, notes });

        await act(() => useSettingsStore.setState({ language: 'zh-Hant' }));

        await waitFor(() =>
            expect(services.widgets.getTimeline()[0]!.contents.small.label).toBe('今日精選'),
        );
    });

    test('returning in another time zone moves the reminders to its wall clock', async () => {
        await renderApp({ books, notes });
        await waitForScheduledCount(7);

        setTimeZone('America/New_York');
        await changeAppState('active');

        await waitFor(() => expect(getScheduled()[0]!.fireAt).toBe(Date.UTC(2027, 0, 10, 23)));
    });

    test('returning from system settings with the permission schedules the reminders', async () => {
        useFakeNotifierStore.setState({ permission: 'denied' });
        await renderApp({ books, notes });

        useFakeNotifierStore.setState({ permission: 'granted' });
        await changeAppState('active');

        await waitForScheduledCount(7);
    });
});

describe('a tapped review reminder', () => {
    const note = buildNote();

    async function tapReviewReminder(preset: 'subscriber' | 'lapsed') {
        presetEntitlement(preset);
        const { library, services } = await renderApp({ books, notes: [note] });
        const review = createReviewRepository(library);
        await act(() => review.addNotes({ kind: 'note', noteId: note.id }));
        await act(() => services.links.openLink(`linekept://review/${note.id}`));
        await screen.findByRole('button', { name: 'Copy' });
        return review.getItem(note.id);
    }

    test('opens its note and advances its item', async () => {
        expect(await tapReviewReminder('subscriber')).toMatchObject({ timesShown: 1 });
    });

    test('changes no item during a lapse', async () => {
        expect(await tapReviewReminder('lapsed')).toMatchObject({ timesShown: 0 });
    });
});

describe('in the background', () => {
    async function createClosedApp() {
        const clock = createTestClock();
        const library = await createTestLibrary({ books, notes, clock });
        const services = createTestServices(library, clock);
        await refreshSchedules(services);
        return {
            services,
            runTaskAfter(delayMs: number) {
                clock.setTime(clock.getTime() + delayMs);
                return refreshSchedulesInBackground(services);
            },
        };
    }

    test("the next day's task shows the planned pick and extends the reminders", async () => {
        const { services, runTaskAfter } = await createClosedApp();
        const plannedContents = services.widgets.getTimeline()[1]!.contents;

        await runTaskAfter(millisecondsInDay);

        expect(services.widgets.getTimeline()[0]!.contents).toEqual(plannedContents);
        expect(formatLocalTime(getScheduled().at(-1)!.fireAt)).toBe('2027-01-17 18:00');
    });

    test('the task does not cancel a reminder that Android has yet to deliver', async () => {
        const { runTaskAfter } = await createClosedApp();

        await runTaskAfter((6 * 60 + 5) * millisecondsInMinute);

        expect(formatLocalTime(getScheduled()[0]!.fireAt)).toBe('2027-01-10 18:00');
    });

    test.each([
        ['subscriber', 'note'],
        ['lapsed', 'message'],
    ] as const)('after expiry, a %s answer gives large widgets a %s', async (preset, kind) => {
        presetEntitlement('subscriber');
        const { services, runTaskAfter } = await createClosedApp();
        const delayMs = (preset === 'subscriber' ? 40 : 31) * millisecondsInDay;
        const entitlement = buildEntitlement(preset, services.clock.getTime() + delayMs);
        useFakeBillingStore.setState({ entitlement });

        await runTaskAfter(delayMs);

        expect(services.widgets.getTimeline()[0]!.contents.large.kind).toBe(kind);
    });

    test('a widget failure is reported and does not stop the reminders', async () => {
        const { services, runTaskAfter } = await createClosedApp();
        jest.spyOn(services.widgets, 'publishCovers').mockRejectedValue(new Error('disk full'));
        jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

        const hasSucceeded = await runTaskAfter(millisecondsInDay);

        expect(hasSucceeded).toBe(false);
        expect(formatLocalTime(getScheduled()[0]!.fireAt)).toBe('2027-01-11 18:00');
    });
});
