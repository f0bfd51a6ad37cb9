import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import type { StateCreator } from 'zustand';

configure({ asyncUtilTimeout: 15_000 });

// A cache entry's five-minute expiry timer must not keep the test process alive.
timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
    clearTimeout: (timer) => clearTimeout(timer as NodeJS.Timeout),
    clearInterval: (timer) => clearInterval(timer as NodeJS.Timeout),
});

// These tests run the whole app on real timers and SQLite and wait for what the user sees, so state
// also changes outside act(). The bottom sheet passes Reanimated a dependency list that it ignores,
// and the test renderer has no native node handles.
const EXPECTED_WARNING =
    /not wrapped in act|Dependencies should only be used on the web|scrollable node handle/;
for (const method of ['error', 'warn'] as const) {
    const printMessage = console[method];
    console[method] = (...values) => {
        if (!EXPECTED_WARNING.test(String(values[0]))) printMessage(...values);
    };
}

// Each store registers its reset here, so that no test sees another's state.
const mockStoreResets = new Set<() => void>();

jest.mock('zustand', () => {
    const zustand = jest.requireActual<typeof import('zustand')>('zustand');
    function createResettableStore(initializer: StateCreator<object>) {
        const store = zustand.create(initializer);
        mockStoreResets.add(() => store.setState(store.getInitialState(), true));
        return store;
    }
    return {
        ...zustand,
        create: (initializer?: StateCreator<object>) =>
            initializer ? createResettableStore(initializer) : createResettableStore,
    };
});

beforeEach(() => {
    mockStoreResets.forEach((resetStore) => resetStore());
    Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
});
