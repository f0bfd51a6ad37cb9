import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { useFakeBillingStore } from '@dev/billing/fakeBilling';
import { presetEntitlement } from '@dev/testing/entitlement';
import { createTestClock } from '@dev/testing/library';
import { openTab, renderApp } from '@dev/testing/renderApp';

test.each([
    ['free', 'Review, sync, more reminders and widgets'],
    ['trial', /^Free trial until Feb \d+, 2027$/],
    ['subscriber', /^Active until Feb \d+, 2027$/],
    ['lapsed', /^Ended Jan \d+, 2027\. Your notes are still here\.$/],
] as const)('describes the %s state', async (preset, expectedText) => {
    presetEntitlement(preset);
    await renderApp();

    await openTab('Settings');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
    [2, 'Active'],
    [4, /^Ended Jan \d+, 2027/],
])('offline, %i days after expiresAt, reads %s', async (dayCount, expectedText) => {
    const purchaseTime = createTestClock().getTime() - (30 + dayCount) * millisecondsInDay;
    presetEntitlement('subscriber', purchaseTime);
    useFakeBillingStore.setState({ outcome: 'offline' });
    await renderApp();

    await openTab('Settings');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
