import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { runImport } from '@/services/import/runImport';
import { toTimeOfDay } from '@/services/reminders/timeOfDay';
import { useRemindersStore } from '@/stores/useRemindersStore';
import { useFakeNotifierStore } from '@dev/notifier/fakeNotifier';
import { buildBook, buildNotes } from '@dev/testing/libraryFactories';
import { pressControl, renderApp } from '@dev/testing/renderApp';

const records = { books: [buildBook()], notes: buildNotes(3) };

async function renderAfterImport() {
    const { library, services } = await renderApp();
    const chunks = [{ ...records, covers: [], skippedByType: {}, warnings: [] }];
    await act(() => runImport({ ...services, library }, { source: 'cable', chunks }));
    await screen.findByText('One highlight, every morning?');
}

test('the offer itself does not prompt for the permission', async () => {
    await renderAfterImport();

    expect(useFakeNotifierStore.getState().promptCount).toBe(0);
});

test('accepting prompts once and schedules the chosen time', async () => {
    await renderAfterImport();
    await fireEvent.changeText(screen.getByLabelText('Remind me at'), '20:15');

    await pressControl('Turn on the reminder');

    await screen.findByText(/^Your reminder is set for/);
    const { promptCount, scheduled } = useFakeNotifierStore.getState();
    expect(promptCount).toBe(1);
    expect(scheduled.map(({ fireAt }) => toTimeOfDay(fireAt))).toEqual(Array(7).fill('20:15'));
});

test('refusing the permission keeps the slot and links to system settings', async () => {
    useFakeNotifierStore.setState({ promptAnswer: 'denied' });
    await renderAfterImport();
    await pressControl('Turn on the reminder');
    await screen.findByText(/^Notifications are off/);

    await pressControl('Settings');

    await waitFor(() => expect(useFakeNotifierStore.getState().scheduled).toHaveLength(7));
});

test('declining adds no slot and ends the offer', async () => {
    await renderAfterImport();

    await pressControl('Not now');

    expect(useRemindersStore.getState()).toMatchObject({ slots: [], wasOffered: true });
});
