import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { applyEntitlementPreset } from '@dev/billing/fakeBilling';
import { openTab, pressControl } from '@dev/testing/renderApp';
import { renderReviewTab } from '@dev/testing/review';

async function renderLapsedApp() {
    const app = await renderReviewTab(2);
    await act(() => applyEntitlementPreset('lapsed', app.services));
    await screen.findByText(/^Linekept Plus has ended/);
    return app;
}

test('search still works after a lapse', async () => {
    await renderLapsedApp();
    await openTab('Home');
    await pressControl('Search');

    await fireEvent.changeText(await screen.findByRole('searchbox'), 'passage');

    expect(await screen.findAllByTestId('note-card')).toHaveLength(2);
});

test('export still works after a lapse', async () => {
    const { files } = (await renderLapsedApp()).services;
    await openTab('Settings');
    await pressControl('Export');

    await pressControl('Export 2 notes');

    await waitFor(() => expect(files.sharedFiles).toHaveLength(1));
    expect(files.sharedFiles[0]?.text).toMatch(/Passage 0[^]*Passage 1/);
});

test('Home shows no due count after a lapse', async () => {
    await renderLapsedApp();

    await openTab('Home');

    await screen.findByTestId('featured-card');
    expect(screen.queryByText('2 notes to review')).toBeNull();
});

test('pausing a note after a lapse opens the paywall and changes nothing', async () => {
    const { getItems } = await renderLapsedApp();
    const storedItems = await getItems();
    await openTab('Home');

    await pressControl('In review. Pause');

    await screen.findByRole('button', { name: 'Subscribe' });
    expect(await getItems()).toEqual(storedItems);
});
