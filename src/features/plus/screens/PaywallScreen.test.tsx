import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createReviewRepository } from '@/services/review/reviewRepository';
import {
    type BillingOutcome,
    setFakeEntitlement,
    useFakeBillingStore,
} from '@dev/billing/fakeBilling';
import { buildEntitlement } from '@dev/billing/presets';
import { presetEntitlement } from '@dev/testing/entitlement';
import { buildBook, buildNote } from '@dev/testing/libraryFactories';
import { openTab, pressControl, renderApp } from '@dev/testing/renderApp';

const note = buildNote();

const setOutcome = (outcome: BillingOutcome) =>
    act(async () => void useFakeBillingStore.setState({ outcome }));

async function openFromLockedAction(outcome: BillingOutcome = 'success') {
    const app = await renderApp({ books: [buildBook()], notes: [note] });
    await setOutcome(outcome);
    await pressControl('Add to review');
    return app;
}

test('shows the trial, the price and the renewal terms', async () => {
    await openFromLockedAction();

    expect(await screen.findByText('1 month free, then $2.99 a month')).toBeOnTheScreen();
    expect(screen.getByText(/^Renews monthly until cancelled/)).toBeOnTheScreen();
});

test('offers no second trial after a lapse', async () => {
    presetEntitlement('lapsed');
    await openFromLockedAction();

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.queryByText(/month free/)).toBeNull();
});

test('offers no purchase while the offer loads', async () => {
    await openFromLockedAction('pending');

    expect(await screen.findByRole('button', { name: 'Checking the price' })).toBeDisabled();
});

test('without an offer, only restores', async () => {
    await openFromLockedAction('noOffer');

    expect(await screen.findByText('Plus isn’t on sale in this app')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Start free trial' })).toBeNull();
});

test('offline, loads the offer once the connection is back', async () => {
    await openFromLockedAction('offline');
    await screen.findByText('You’re offline');

    await setOutcome('success');

    expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
});

test.each([
    ['cancelled', /^Purchase cancelled/],
    ['failed', /^The purchase didn’t go through/],
    ['offline', /^You’re offline/],
] as const)('a purchase that ends as %s says so and can be repeated', async (outcome, text) => {
    await openFromLockedAction();
    await screen.findByRole('button', { name: 'Start free trial' });
    await setOutcome(outcome);

    await pressControl('Start free trial');

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeEnabled();
});

test('a failure stays on screen when the text size changes', async () => {
    await openFromLockedAction('failed');
    await pressControl('Start free trial');
    await screen.findByText(/^The purchase didn’t go through/);

    await act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));

    expect(screen.getByText(/^The purchase didn’t go through/)).toBeOnTheScreen();
});

test.each(['Continue', 'Close'])('after a purchase, %s resumes the locked action', async (name) => {
    await openFromLockedAction();
    await pressControl('Start free trial');
    await screen.findByText('Welcome to Plus.');

    await pressControl(name);

    expect(await screen.findByRole('button', { name: 'In review. Pause' })).toBeOnTheScreen();
});

test('an abandoned locked action does not run after a later purchase', async () => {
    const { library } = await openFromLockedAction();
    await pressControl('Close');
    await openTab('Settings');
    await pressControl(/^Linekept Plus/);

    await pressControl('Start free trial');
    await pressControl('Continue');

    await waitFor(() =>
        expect(screen.queryByText('Welcome to Plus.', { includeHiddenElements: true })).toBeNull(),
    );
    expect(await createReviewRepository(library).getItem(note.id)).toBeNull();
});

test('restores a subscription that was bought elsewhere', async () => {
    const { services } = await openFromLockedAction();
    await setFakeEntitlement(buildEntitlement('subscriber', services.clock.getTime()));

    await pressControl('Restore purchase');

    expect(await screen.findByText('Welcome to Plus.')).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
    await openFromLockedAction();

    await pressControl('Restore purchase');

    expect(await screen.findByText('No active subscription was found.')).toBeOnTheScreen();
});

test('links to the privacy page', async () => {
    await openFromLockedAction();

    await pressControl('Privacy');

    expect(await screen.findByText('What is stored, and where')).toBeOnTheScreen();
});
