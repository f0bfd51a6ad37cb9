import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';
import { create } from 'zustand';
import {
    createJSONStorage,
    persist,
    type PersistOptions,
    type StateStorage,
} from 'zustand/middleware';

import type { Unsubscribe } from '@/services/system';

interface StoreOptions<State> extends Pick<PersistOptions<State>, 'name' | 'migrate'> {
    version: number;
    /** A stored state that does not match is replaced by the initial state. */
    schema?: ZodType<State>;
}

const hydrations: Promise<void>[] = [];
const saveFailureListeners = new Set<() => void>();

const storage: StateStorage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    setItem: (key, value) =>
        AsyncStorage.setItem(key, value).catch(() =>
            saveFailureListeners.forEach((listener) => listener()),
        ),
};

/**
 * Creates a zustand store that AsyncStorage keeps under `linekept.<name>`. A change to the shape of
 * `State` needs a new `version` and a `migrate` function.
 */
export function createPersistedStore<State extends object>(
    { name, schema, ...options }: StoreOptions<NoInfer<State>>,
    initialState: State,
) {
    const store = create<State>()(
        persist(() => initialState, {
            ...options,
            name: `linekept.${name}`,
            storage: createJSONStorage(() => storage),
            merge(storedState) {
                const state = Object.assign({}, initialState, storedState);
                return schema ? (schema.safeParse(state).data ?? initialState) : state;
            },
            skipHydration: true,
        }),
    );
    hydrations.push(Promise.resolve(store.persist.rehydrate()));
    return store;
}

/** After a failure, the new state stays in memory and is stored with the store's next change. */
export function subscribeToSaveFailures(listener: () => void): Unsubscribe {
    saveFailureListeners.add(listener);
    return () => void saveFailureListeners.delete(listener);
}

/** Resolves when every persisted store holds its stored state. Await it before the first read. */
export async function waitForStoreHydration(): Promise<void> {
    await Promise.all(hydrations);
}
