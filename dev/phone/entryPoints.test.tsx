// Imported first, so that its mocks replace the packages below.
import { mockUpdateWidget } from '@dev/testing/mockPlatformModules';

import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getLinkingURL } from 'expo-linking';
import { scheduleNotificationAsync } from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { defineTask } from 'expo-task-manager';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createElement } from 'react';
import { Appearance } from 'react-native';

import { useSettingsStore } from '@/stores/useSettingsStore';
import { createKoboFixture } from '@dev/kobo/koboFixture';
import { createTestVolume } from '@dev/testing/eReader';
import { Directory, Paths } from '@dev/testing/fakeExpoFileSystem';
import { openTab, pressControl } from '@dev/testing/renderApp';

const PASSAGE = 'The sea keeps time.';

const fetchSpy = jest.spyOn(globalThis, 'fetch');
const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

/** Evaluates an entry point as the system does, and returns what it registers. */
function loadEntryPoint(path: string) {
    jest.requireActual(path);
    return {
        component: jest.mocked(registerRootComponent).mock.lastCall![0],
        runBackgroundTask: jest.mocked(defineTask).mock.lastCall![1] as () => Promise<string>,
    };
}

beforeAll(() => {
    Paths.cache = mkdtempSync(join(tmpdir(), 'linekept-cache-'));
    Paths.document = mkdtempSync(join(tmpdir(), 'linekept-documents-'));
    // i18next takes another path without it, as it does on Hermes.
    Reflect.deleteProperty(Intl, 'PluralRules');
});

afterAll(() => {
    rmSync(Paths.cache, { recursive: true });
    rmSync(Paths.document, { recursive: true });
});

describe('the release entry without a server', () => {
    let entryPoint: ReturnType<typeof loadEntryPoint>;

    beforeAll(() => {
        entryPoint = loadEntryPoint('../../index');
    });

    beforeEach(() => jest.clearAllMocks());

    afterEach(() => expect(fetchSpy).not.toHaveBeenCalled());

    /** Ends on Home. The library outlives a test, and importing it again changes nothing. */
    async function launchAndImport(reminderAnswer = 'Not now') {
        const fixture = createKoboFixture();
        fixture.addBook({ title: 'Tides' }).addBookmark(PASSAGE);
        const { rootDirectory } = await createTestVolume(fixture);
        Directory.pickDirectoryAsync = async () => new Directory(rootDirectory);
        await render(createElement(entryPoint.component));
        await pressControl('Import my highlights');
        await pressControl(/^Cable/);
        await pressControl('Choose my eReader');
        await pressControl(/^See today/);
        await pressControl(reminderAnswer);
    }

    test('opens the sample library', async () => {
        await render(createElement(entryPoint.component));

        await pressControl('Explore the sample library');

        expect(await screen.findByTestId('featured-card')).toBeOnTheScreen();
    });

    test('imports by cable and shows the note as Today’s pick', async () => {
        await launchAndImport();

        const card = await screen.findByTestId('featured-card');
        expect(within(card).getByText(PASSAGE)).toBeOnTheScreen();
    });

    test('searches', async () => {
        await launchAndImport();
        await pressControl('Search');

        await fireEvent.changeText(await screen.findByRole('searchbox'), 'keeps');

        expect(await screen.findByTestId('mark')).toHaveTextContent('keeps');
    });

    test('exports to the share sheet', async () => {
        await launchAndImport();
        await openTab('Settings');
        await pressControl('Export');

        await pressControl('Export 1 note');

        await waitFor(() => expect(shareAsync).toHaveBeenCalled());
        const [fileUri] = jest.mocked(shareAsync).mock.lastCall!;
        expect(readFileSync(fileUri, 'utf8')).toContain(`> ${PASSAGE}`);
    });

    test('schedules the daily reminder, whose link opens its note at launch', async () => {
        await launchAndImport('Turn on the reminder');
        await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalled());
        const [{ content }] = jest.mocked(scheduleNotificationAsync).mock.lastCall!;
        await screen.unmount();
        jest.mocked(getLinkingURL).mockReturnValueOnce(content.data!.url as string);

        await render(createElement(entryPoint.component));

        expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
        expect(await screen.findByText(PASSAGE)).toBeOnTheScreen();
    });

    test('updates the widgets from the background task', async () => {
        await launchAndImport();
        await screen.unmount();
        mockUpdateWidget.mockClear();

        expect(await entryPoint.runBackgroundTask()).toBe('success');

        expect(JSON.stringify(mockUpdateWidget.mock.calls)).toContain(PASSAGE);
    });

    test('applies the chosen appearance to native controls', async () => {
        useSettingsStore.setState({ appearance: 'dark' });

        await render(createElement(entryPoint.component));

        await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
    });
});

test('the development entry starts with its menu', async () => {
    await render(createElement(loadEntryPoint('../index').component));
    await screen.findByRole('button', { name: 'Import my highlights' });

    await pressControl('Development menu');

    expect(await screen.findByRole('heading', { name: 'Development' })).toBeOnTheScreen();
});
