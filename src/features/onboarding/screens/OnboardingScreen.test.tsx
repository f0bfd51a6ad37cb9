import { screen } from '@testing-library/react-native';

import { usePickHistoryStore } from '@/stores/dailyPickPlanners';
import { pressControl, renderApp } from '@dev/testing/renderApp';

async function exploreSample() {
    const app = await renderApp({ isFirstLaunch: true });
    await pressControl('Explore the sample library');
    await screen.findByTestId('featured-card');
    return app;
}

test('the first launch explains that an eReader is needed', async () => {
    await renderApp({ isFirstLaunch: true });

    expect(screen.getByRole('link', { name: /compatible eReader/ })).toBeOnTheScreen();
});

test('"Import my highlights" opens the import choices', async () => {
    await renderApp({ isFirstLaunch: true });

    await pressControl('Import my highlights');

    expect(await screen.findByRole('heading', { name: 'Import' })).toBeOnTheScreen();
});

test('the sample library refuses a favorite change and says why', async () => {
    await exploreSample();

    await pressControl(/favorites$/);

    expect(await screen.findByText(/The sample library is read-only/)).toBeOnTheScreen();
});

test('the sample library writes nothing to My Library or its pick history', async () => {
    const { library } = await exploreSample();

    expect(await library.books.getTotals()).toMatchObject({ bookCount: 0, noteCount: 0 });
    expect(usePickHistoryStore.getState().picks).toEqual([]);
});

test('leaving the sample library shows My Library', async () => {
    await exploreSample();

    await pressControl('Leave the sample library');

    expect(await screen.findByText('Your first pick is one import away')).toBeOnTheScreen();
});
