import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import type { StateCreator } from 'zustand';

configure({ asyncUtilTimeout: 15_000 });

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
