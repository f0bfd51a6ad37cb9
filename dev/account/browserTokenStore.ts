import type { Credentials, TokenStore } from '@/services/account/session';

/** expo-secure-store has no web implementation. Each `backendName` has its own credentials. */
export function createBrowserTokenStore(backendName: string): TokenStore {
    const key = `linekept.development.credentials.${backendName}`;
    return {
        readCredentials: async () =>
            JSON.parse(localStorage.getItem(key) ?? 'null') as Credentials | null,
        writeCredentials: async (credentials) =>
            localStorage.setItem(key, JSON.stringify(credentials)),
    };
}
