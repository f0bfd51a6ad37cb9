import { render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { useSettingsStore } from '@/stores/useSettingsStore';
import type { AppServices } from '@/types/appServices';
import type { Book, Note } from '@/types/library';

import { App } from '../../App';
import { createTestClock, createTestLibrary } from './library';
import { createTestServices } from './services';

interface RenderAppOptions<Overrides> {
    books?: Book[];
    notes?: Note[];
    /** Replaces some of the test services. */
    services?: Overrides;
    isFirstLaunch?: boolean;
}

/** Renders the whole app on an in-memory library, and waits for its first screen. */
export async function renderApp<Overrides extends Partial<AppServices> = object>({
    books,
    notes,
    services: overrides,
    isFirstLaunch = false,
}: RenderAppOptions<Overrides> = {}) {
    const clock = createTestClock();
    const library = await createTestLibrary({ books, notes, clock });
    const services = Object.assign(createTestServices(library, clock), overrides);
    useSettingsStore.setState({ hasSeenOnboarding: !isFirstLaunch });
    await render(<App services={services} />);
    await screen.findAllByRole('button');
    await waitFor(() => expect(screen.queryByRole('progressbar', { name: 'Loading' })).toBeNull());
    return { library, services };
}

/** Waits for the control with this role and accessible name, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
    await userEvent.press(await screen.findByRole(role, { name }));
}

export function openTab(name: string): Promise<void> {
    return pressControl(name, 'tab');
}
