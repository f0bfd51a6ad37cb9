import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ReminderSlot } from '@/services/reminders/reminderSettings';
import { toTimeOfDay } from '@/services/reminders/timeOfDay';
import { useRemindersStore } from '@/stores/useRemindersStore';
import type { EntitlementPreset } from '@dev/billing/presets';
import { fakeNotifier, useFakeNotifierStore } from '@dev/notifier/fakeNotifier';
import { presetEntitlement } from '@dev/testing/entitlement';
import { buildBook, buildNotes } from '@dev/testing/libraryFactories';
import { buildSlot } from '@dev/testing/reminders';
import { openTab, pressControl, renderApp } from '@dev/testing/renderApp';
import { setTimeZone } from '@dev/testing/timeZone';

const getSlots = () => useRemindersStore.getState().slots;
const getScheduledTimes = () =>
    useFakeNotifierStore.getState().scheduled.map(({ fireAt }) => toTimeOfDay(fireAt));

async function openReminders(
    preset: EntitlementPreset,
    slots: ReminderSlot[] = [],
    notifier = fakeNotifier,
) {
    presetEntitlement(preset);
    useRemindersStore.setState({ slots });
    await renderApp({ books: [buildBook()], notes: buildNotes(10), services: { notifier } });
    await openTab('Settings');
    await pressControl(/^Reminders/);
}

async function pickTime(label: string, time: string) {
    await fireEvent.changeText(await screen.findByLabelText(label), time);
}

// The test clock starts at 12:00 UTC.
beforeEach(() => {
    setTimeZone('UTC');
    useFakeNotifierStore.setState({ permission: 'granted' });
});

describe('a free user', () => {
    test('adds one reminder, and is asked for the permission then', async () => {
        useFakeNotifierStore.setState({ permission: 'undetermined' });
        await openReminders('free');
        await pressControl('Add a reminder');
        await pickTime('Remind me at', '19:30');

        await pressControl('Save');

        expect(await screen.findByText(/^Next: today at (7|19):30/)).toBeOnTheScreen();
        expect(getScheduledTimes()).toEqual(Array(7).fill('19:30'));
    });

    test.each([/^Add a reminder/, /^Quiet hours/])('is shown the paywall at %s', async (name) => {
        await openReminders('free', [buildSlot('08:00')]);

        await pressControl(name);

        expect(await screen.findByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
        expect(useRemindersStore.getState()).toMatchObject({
            slots: [buildSlot('08:00')],
            hasQuietHours: false,
        });
    });
});

describe('a subscriber', () => {
    test('with a 21:00-23:00 window and quiet hours is reminded before 22:00 or at 07:00', async () => {
        await openReminders('subscriber');
        await pressControl('Quiet hours', 'switch');
        await pressControl('Add a reminder');
        await pressControl('Random time', 'radio');
        await pickTime('From', '21:00');
        await pickTime('Until', '23:00');

        await pressControl('Save');

        await waitFor(() =>
            expect(getScheduledTimes()).toEqual(
                Array(7).fill(expect.stringMatching(/^(21:\d\d|07:00)$/)),
            ),
        );
    });

    test('changes the quiet hours', async () => {
        await openReminders('subscriber', [buildSlot('06:00')]);
        await pressControl('Quiet hours', 'switch');
        await pressControl(/^From – until/);
        await pickTime('Until', '09:15');

        await pressControl('Save');

        await waitFor(() => expect(getScheduledTimes()).toEqual(Array(7).fill('09:15')));
    });

    test('cannot save a window that ends at its start', async () => {
        await openReminders('subscriber', [buildSlot('12:00-14:00')]);
        await pressControl(/At a random time/);

        await pickTime('Until', '12:00');

        expect(screen.getByText('Choose an end that differs from the start.')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    });

    test('cannot add a sixth reminder', async () => {
        const times = ['08:00', '10:00', '12:00', '14:00', '16:00'];

        await openReminders(
            'subscriber',
            times.map((time) => buildSlot(time)),
        );

        expect(screen.getByText('5 of 5 reminders')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Add a reminder' })).toBeNull();
    });

    test('is told that a source is empty', async () => {
        await openReminders('subscriber', [buildSlot('08:00')]);
        await pressControl(/From all notes/);
        await pressControl('Favorites', 'radio');

        await pressControl('Save');

        expect(await screen.findByText('Silent until you have a favorite')).toBeOnTheScreen();
        expect(await screen.findByText('Nothing is scheduled')).toBeOnTheScreen();
    });

    test('undoes a removal, which restores the position of the slot', async () => {
        const slots = [buildSlot('08:00'), buildSlot('12:00-14:00')];
        await openReminders('subscriber', slots);
        await pressControl(/From all notes/);
        await pressControl('Remove reminder');
        expect(getSlots()).toEqual([slots[1]]);

        await pressControl('Undo');

        expect(getSlots()).toEqual(slots);
    });
});

describe('during a lapse', () => {
    const slots = [buildSlot('12:00-14:00', 'favorites'), buildSlot('18:00', 'review')];

    test('the later slots are kept but locked', async () => {
        await openReminders('lapsed', slots);

        await pressControl(/Saved for when you subscribe again/);

        expect(await screen.findByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
        expect(getSlots()).toEqual(slots);
    });

    test('moving slot 1 keeps its window length and its source', async () => {
        await openReminders('lapsed', slots);
        await pressControl(/From all notes/);
        await pickTime('Remind me at', '09:00');

        await pressControl('Save');

        expect(getSlots()[0]).toEqual({ ...slots[0], windowStart: '09:00', windowEnd: '11:00' });
    });
});

test('switching a reminder off cancels its notifications', async () => {
    await openReminders('free', [buildSlot('08:00')]);
    await screen.findByText(/^Next: tomorrow/);

    await pressControl(/^Reminder at/, 'switch');

    await waitFor(() => expect(getScheduledTimes()).toEqual([]));
});

test.each([
    ['denied', /^Notifications are off/, 'Open system settings'],
    ['inexact', /up to an hour late/, 'Open system settings'],
    ['undetermined', /needs your permission/, 'Allow notifications'],
] as const)('the banner of a %s permission resolves it', async (permission, message, action) => {
    useFakeNotifierStore.setState({ permission });
    await openReminders('free', [buildSlot('08:00')]);
    await screen.findByText(message);

    await pressControl(action);

    await waitFor(() => expect(screen.queryByText(message)).toBeNull());
    expect(await screen.findByText(/^Next: tomorrow/)).toBeOnTheScreen();
});

test('a failure to schedule is shown and can be retried', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const schedule = jest.fn().mockRejectedValue(new Error('request rejected'));
    await openReminders('free', [buildSlot('08:00')], { ...fakeNotifier, schedule });
    await screen.findByText(/couldn’t be scheduled/);
    schedule.mockImplementation(fakeNotifier.schedule);

    await pressControl('Try again');

    expect(await screen.findByText(/^Next: tomorrow/)).toBeOnTheScreen();
    warn.mockRestore();
});
