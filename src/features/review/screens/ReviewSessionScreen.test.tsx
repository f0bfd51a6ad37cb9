import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { applyEntitlementPreset } from '@dev/billing/fakeBilling';
import { pressControl } from '@dev/testing/renderApp';
import { renderReviewTab } from '@dev/testing/review';

async function startReview(noteCount: number) {
    const app = await renderReviewTab(noteCount);
    await pressControl(/^Review \d+ notes?$/);
    await screen.findByText(/^1 of \d+$/);
    const getShownCounts = async () => (await app.getItems()).map((item) => item?.timesShown);
    return { ...app, getShownCounts };
}

test('only the displayed card counts as shown', async () => {
    const { getShownCounts } = await startReview(3);

    await pressControl('Next');
    await screen.findByText('2 of 3');
    await pressControl('Close');

    expect(await getShownCounts()).toEqual([1, 1, 0]);
});

test('favoriting a card keeps it on screen and shown once', async () => {
    const { getShownCounts } = await startReview(2);

    await pressControl('Add to favorites');

    await screen.findByRole('button', { name: 'Remove from favorites' });
    expect(screen.getByTestId('featured-card')).toHaveTextContent(/Passage 0/);
    expect(await getShownCounts()).toEqual([1, 0]);
});

test('a card can be paused', async () => {
    await startReview(1);

    await pressControl('Pause');

    expect(await screen.findByText('Paused until you resume it')).toBeOnTheScreen();
});

test('a round stops after 10 cards and offers the rest', async () => {
    await startReview(11);
    for (let cardNumber = 2; cardNumber <= 10; cardNumber += 1) {
        await pressControl('Next');
        await screen.findByText(`${cardNumber} of 10`);
    }
    await pressControl('Finish');

    await pressControl('Review 1 more');

    await screen.findByText('1 of 1');
    expect(screen.getByTestId('featured-card')).toHaveTextContent(/Passage 10/);
});

test('the end says when the next note is due', async () => {
    await startReview(1);

    await pressControl('Finish');

    expect(await screen.findByText(/You reread 1 note\.\sNext: Tomorrow, /)).toBeOnTheScreen();
});

test('a returning card says when it was last seen and when it comes back', async () => {
    const { services } = await startReview(1);
    services.clock.setTime(services.clock.getTime() + 4 * millisecondsInDay);

    await pressControl('Finish');

    expect(await screen.findByText('Last seen 4 days ago')).toBeOnTheScreen();
    expect(screen.getByText('Comes back in 2 days')).toBeOnTheScreen();
});

test('a lapse stops the round, and no card counts as shown behind the paywall', async () => {
    const { services, getShownCounts } = await startReview(2);
    await act(() => applyEntitlementPreset('lapsed', services));

    await pressControl('Subscribe again');
    await pressControl('Subscribe');
    await screen.findByText('Welcome to Plus.');
    expect(await getShownCounts()).toEqual([1, 0]);

    await pressControl('Continue');
    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
});
