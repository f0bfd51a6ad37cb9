import type { Credentials, TokenStore } from '@/services/account/session';

export function createMemoryTokenStore(credentials: Credentials | null = null): TokenStore {
    return {
        read: async () => credentials,
        write: async (newCredentials) => void (credentials = newCredentials),
    };
}
