import type { Credentials, TokenStore } from '@/services/account/session';

/** expo-secure-store has no web implementation. Each `backendName` has its own credentials. */
export function createBrowserTokenStore(backendName: string): TokenStore {
    const key = `linekept.development.credentials.${backendName}`;
    return {
        read: async () => JSON.parse(localStorage.getItem(key) ?? 'null') as Credentials | null,
        write: async (credentials) => localStorage.setItem(key, JSON.stringify(credentials)),
    };
}
