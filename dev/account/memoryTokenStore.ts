import type { Credentials, TokenStore } from '@/services/account/session';

export function createMemoryTokenStore(credentials: Credentials | null = null): TokenStore {
    return {
        readCredentials: async () => credentials,
        writeCredentials: async (newCredentials) => void (credentials = newCredentials),
    };
}
