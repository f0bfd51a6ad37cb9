import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { createTestLibrary } from '@dev/testing/library';
import { openTab, pressControl, renderApp } from '@dev/testing/renderApp';

jest.mock('expo-splash-screen');

test('a library that fails to open can be opened again', async () => {
    const getLibrary = jest.fn().mockRejectedValue(new Error('disk I/O error'));
    await renderApp({ services: { getLibrary } });
    await screen.findByText('Your library didn’t open');
    getLibrary.mockResolvedValue(await createTestLibrary());

    await pressControl('Try again');

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('an error thrown by a screen shows the recovery screen', async () => {
    const printError = jest.spyOn(console, 'error').mockImplementation();
    function HtmlView(): never {
        throw new Error('render failed');
    }
    await renderApp({ services: { HtmlView } });
    await openTab('Settings');

    await pressControl('Which eReaders work?');

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    printError.mockRestore();
});

test('an error during launch hides the splash screen', async () => {
    const printError = jest.spyOn(console, 'error').mockImplementation();
    jest.mocked(hideSplashScreen).mockClear();
    const clock = {
        getTime(): never {
            throw new Error('render failed');
        },
    };

    await renderApp({ services: { clock } });

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(hideSplashScreen).toHaveBeenCalled();
    printError.mockRestore();
});

test('the language setting overrides the system language', async () => {
    await renderApp();
    await openTab('Settings');
    await pressControl(/^Language/);

    await pressControl('繁體中文', 'radio');

    expect(await screen.findByRole('tab', { name: '設定' })).toBeOnTheScreen();
});
