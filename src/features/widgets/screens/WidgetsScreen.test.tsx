import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildBook, buildNote } from '@dev/testing/libraryFactories';
import { openTab, pressControl, renderApp } from '@dev/testing/renderApp';

async function openWidgetHelp(notes = [buildNote({ highlight: 'The sea keeps time.' })]) {
    await renderApp({ books: [buildBook()], notes });
    await openTab('Settings');
    await pressControl('Widgets');
}

test("the preview shows today's pick", async () => {
    await openWidgetHelp();

    expect(await screen.findByText('The sea keeps time.')).toBeOnTheScreen();
});

test('the preview of an empty library shows the empty state', async () => {
    await openWidgetHelp([]);

    expect(await screen.findByText(/^Import your highlights and one appears/)).toBeOnTheScreen();
});

test('only iOS offers the lock screen', async () => {
    await openWidgetHelp();

    expect(screen.queryAllByRole('radio', { name: 'Lock Screen' })).toHaveLength(
        Platform.OS === 'ios' ? 1 : 0,
    );
});

test('a larger size leads a free user to the paywall', async () => {
    await openWidgetHelp();
    await pressControl('Medium', 'radio');

    await pressControl('See Linekept Plus');

    expect(await screen.findByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
});

test('tapping the upgrade message opens the paywall', async () => {
    const { services } = await renderApp();

    await act(() => services.links.openLink('linekept://paywall'));

    expect(await screen.findByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
});
