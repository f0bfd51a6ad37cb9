import {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    deleteItemAsync,
    getItemAsync,
    setItemAsync,
} from 'expo-secure-store';

import type { Credentials, TokenStore } from '@/services/account/session';
import { createSerialQueue } from '@/services/serialQueue';

const KEY = 'linekept.credentials';
// A refresh can complete, and has to store its rotated token, after the device has locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const enqueue = createSerialQueue();

export const expoTokenStore: TokenStore = {
    async readCredentials() {
        const json = await getItemAsync(KEY, OPTIONS);
        return json === null ? null : (JSON.parse(json) as Credentials);
    },
    writeCredentials: (credentials) =>
        enqueue(() =>
            credentials
                ? setItemAsync(KEY, JSON.stringify(credentials), OPTIONS)
                : deleteItemAsync(KEY, OPTIONS),
        ),
};
