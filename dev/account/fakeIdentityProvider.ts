import type { IdentityProvider, Tokens } from '@/services/account/identityProvider';

export const DEFAULT_LOGIN_ID = 'reader';

/** Signs in without a page. As at a real provider, a refresh token works only once. */
export function createFakeIdentityProvider() {
    const spentTokens = new Set<string>();
    let lastRefreshToken = '';

    function issueTokens(accountId: string): Tokens {
        const token = `${accountId}.${Math.random()}`;
        lastRefreshToken = token;
        return { accessToken: token, refreshToken: token };
    }

    const provider = {
        /** Who signs in next; null closes the sign-in page. */
        loginId: DEFAULT_LOGIN_ID as string | null,
        authorize: async (): Promise<Tokens | null> =>
            provider.loginId === null ? null : issueTokens(provider.loginId),
        async refreshTokens(refreshToken: string) {
            if (spentTokens.has(refreshToken)) return null;
            spentTokens.add(refreshToken);
            return issueTokens(refreshToken.replace(/\..*/, ''));
        },
        revokeToken: async (refreshToken: string) => void spentTokens.add(refreshToken),
        expireSession: () => void spentTokens.add(lastRefreshToken),
    };
    return provider satisfies IdentityProvider;
}
