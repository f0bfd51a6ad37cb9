import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

const hydrations: Promise<void>[] = [];

/**
 * Creates a zustand store that AsyncStorage keeps under `linekept.<name>`. A change to the shape of
 * `State` needs a new `version` and a `migrate` function.
 */
export function createPersistedStore<State extends object>(
    { name, ...options }: Pick<PersistOptions<State>, 'name' | 'migrate'> & { version: number },
    initialState: State,
) {
    const store = create<State>()(
        persist(() => initialState, {
            ...options,
            name: `linekept.${name}`,
            storage: createJSONStorage(() => AsyncStorage),
            skipHydration: true,
        }),
    );
    hydrations.push(Promise.resolve(store.persist.rehydrate()));
    return store;
}

/** Resolves when every persisted store holds its stored state. Await it before the first read. */
export async function waitForStoreHydration(): Promise<void> {
    await Promise.all(hydrations);
}
