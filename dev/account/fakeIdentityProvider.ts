import type { IdentityProvider, Tokens } from '@/services/account/identityProvider';

export const DEFAULT_LOGIN_ID = 'reader';

/** Signs in without a page. As at a real provider, a refresh token works only once. */
export function createFakeIdentityProvider() {
    const invalidTokens = new Set<string>();
    let lastRefreshToken = '';

    function issueTokens(accountId: string): Tokens {
        const token = `${accountId}.${Math.random()}`;
        lastRefreshToken = token;
        return { accessToken: token, refreshToken: token };
    }

    const provider = {
        /** Who signs in next; null closes the sign-in page. */
        loginId: DEFAULT_LOGIN_ID as string | null,
        requestAuthorization: async (): Promise<Tokens | null> =>
            provider.loginId === null ? null : issueTokens(provider.loginId),
        async refreshTokens(refreshToken: string) {
            if (invalidTokens.has(refreshToken)) return null;
            invalidTokens.add(refreshToken);
            return issueTokens(refreshToken.replace(/\..*/, ''));
        },
        revokeToken: async (refreshToken: string) => void invalidTokens.add(refreshToken),
        expireSession: () => void invalidTokens.add(lastRefreshToken),
    };
    return provider satisfies IdentityProvider;
}
