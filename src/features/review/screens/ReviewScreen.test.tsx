import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addSlot } from '@/stores/useRemindersStore';
import { applyEntitlementPreset } from '@dev/billing/fakeBilling';
import { useFakeNotifierStore } from '@dev/notifier/fakeNotifier';
import { presetEntitlement } from '@dev/testing/entitlement';
import { buildBook, buildNotes } from '@dev/testing/libraryFactories';
import { openTab, pressControl, renderApp } from '@dev/testing/renderApp';
import { renderReviewTab } from '@dev/testing/review';

const findRow = (passage: string) => screen.findByRole('button', { name: new RegExp(passage) });

async function runRowAction(passage: string, actionName: string) {
    await fireEvent(await findRow(passage), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('a free user is led to the paywall', async () => {
    await renderApp();
    await openTab('Review');

    await pressControl('See Linekept Plus');

    expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
});

test('adds all favorites', async () => {
    presetEntitlement('subscriber');
    const notes = buildNotes(3, (index) => ({ favorite: index > 0 }));
    await renderApp({ books: [buildBook()], notes });
    await openTab('Review');

    await pressControl('Add notes to review');
    await pressControl(/^All favorites/);

    expect(await screen.findByText('2 due · 2 active')).toBeOnTheScreen();
});

test('a paused note is not shown as due, in the list, on Home or in a review', async () => {
    await renderReviewTab(2);

    await runRowAction('Passage 0', 'Pause');

    await screen.findByText('1 due · 1 active · 1 paused');
    await waitFor(async () => expect(await findRow('Passage 0')).toHaveTextContent(/Paused$/));
    await openTab('Home');
    expect(await screen.findByText('1 note to review')).toBeOnTheScreen();
    await pressControl('Start');
    await screen.findByText('1 of 1');
    expect(screen.getByTestId('featured-card')).toHaveTextContent(/Passage 1/);
});

test('a paused note leaves every scheduled reminder', async () => {
    const getScheduledPassages = () =>
        new Set(useFakeNotifierStore.getState().scheduled.map(({ body }) => body));
    useFakeNotifierStore.setState({ permission: 'granted' });
    addSlot({ kind: 'fixed', time: '08:00', source: 'review' });
    await renderReviewTab(2);
    await waitFor(() => expect(getScheduledPassages()).toEqual(new Set(['Passage 0'])));

    await runRowAction('Passage 0', 'Pause');

    await waitFor(() => expect(getScheduledPassages()).toEqual(new Set(['Passage 1'])));
});

test('a resumed note is due again', async () => {
    await renderReviewTab(1);
    await runRowAction('Passage 0', 'Pause');
    await screen.findByRole('heading', { name: 'Paused' });

    await runRowAction('Passage 0', 'Resume');

    expect(await screen.findByText('Due now')).toBeOnTheScreen();
});

test('Undo restores a removed item', async () => {
    const { getItems } = await renderReviewTab(2);
    await screen.findByText('2 due · 2 active');
    const storedItems = await getItems();
    await runRowAction('Passage 0', 'Remove');
    await screen.findByText('1 due · 1 active');

    await pressControl('Undo');

    await screen.findByText('2 due · 2 active');
    expect(await getItems()).toEqual(storedItems);
});

test('after a lapse the list is read-only', async () => {
    const { services } = await renderReviewTab(1);

    await act(() => applyEntitlementPreset('lapsed', services));

    expect(await screen.findByText(/^Linekept Plus has ended/)).toBeOnTheScreen();
    expect(await findRow('Passage 0')).toHaveProp('accessibilityActions', []);
    expect(screen.queryByRole('button', { name: 'Review 1 note' })).toBeNull();
});

test('subscribing again brings back the items as they were stored', async () => {
    const { services, getItems } = await renderReviewTab(2);
    await runRowAction('Passage 0', 'Pause');
    await screen.findByText('1 due · 1 active · 1 paused');
    const storedItems = await getItems();
    await act(() => applyEntitlementPreset('lapsed', services));

    await pressControl('Subscribe again');
    await pressControl('Subscribe');
    await pressControl('Continue');

    expect(await screen.findByText('1 due · 1 active · 1 paused')).toBeOnTheScreen();
    expect(await getItems()).toEqual(storedItems);
});
