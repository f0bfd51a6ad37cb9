import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp } from '@dev/testing/renderApp';

async function openLanguageSheet() {
    await renderApp();
    await openTab('Settings');
    await pressControl(/^Language/);
    return screen.findByLabelText('Language');
}

test('screen readers skip the screen behind an open sheet', async () => {
    await openLanguageSheet();

    expect(screen.queryByRole('tab', { name: 'Settings' })).toBeNull();
});

test('the escape gesture closes the sheet and restores the screen', async () => {
    const sheet = await openLanguageSheet();

    await fireEvent(sheet, 'accessibilityEscape');

    expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
});
