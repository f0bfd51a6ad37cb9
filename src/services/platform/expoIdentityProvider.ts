import {
    AuthRequest,
    type DiscoveryDocument,
    exchangeCodeAsync,
    fetchDiscoveryAsync,
    makeRedirectUri,
    Prompt,
    refreshAsync,
    revokeAsync,
    TokenError,
    type TokenResponse,
    TokenTypeHint,
} from 'expo-auth-session';

import type { CloudSettings, IdentityProvider, Tokens } from '@/services/account/identityProvider';
import { ApiError } from '@/services/api/apiError';

function toTokens({ accessToken, refreshToken }: TokenResponse): Tokens {
    return { accessToken, refreshToken: refreshToken ?? null };
}

async function fetchDiscovery(issuer: string): Promise<DiscoveryDocument> {
    // The library appends a path that starts with a slash.
    const discovery = await fetchDiscoveryAsync(issuer.replace(/\/$/, '')).catch(
        (cause: unknown) => {
            throw new ApiError('offline', { cause });
        },
    );
    // The library does not check the status, so a JSON error page parses as a document.
    if (!discovery.tokenEndpoint) throw new ApiError('offline');
    return discovery;
}

/** The authorization code flow with PKCE, in the system's authentication browser. */
export function createExpoIdentityProvider({
    issuer,
    clientId,
    scopes,
    audience,
}: CloudSettings): IdentityProvider {
    let cachedDiscovery: DiscoveryDocument | undefined;
    // The result is cached instead of the promise, because the request has no timeout.
    const loadDiscovery = async () => (cachedDiscovery ??= await fetchDiscovery(issuer));

    return {
        async requestAuthorization() {
            const discovery = await loadDiscovery();
            const redirectUri = makeRedirectUri({ scheme: 'linekept', path: 'sign-in' });
            const request = new AuthRequest({
                clientId,
                redirectUri,
                scopes: scopes.split(' '),
                // Login lets the user choose another account; offline_access requires Consent.
                prompt: [Prompt.Login, Prompt.Consent],
                extraParams: audience ? { audience } : {},
            });
            const result = await request.promptAsync(discovery);
            if (result.type === 'error' && result.params.error !== 'access_denied') {
                throw new Error('authorization failed', { cause: result.error });
            }
            if (result.type !== 'success') return null;

            const code = result.params.code ?? '';
            const extraParams = { code_verifier: request.codeVerifier ?? '' };
            return toTokens(
                await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, discovery),
            );
        },

        async refreshTokens(refreshToken) {
            try {
                return toTokens(
                    await refreshAsync({ clientId, refreshToken }, await loadDiscovery()),
                );
            } catch (error) {
                if (error instanceof TokenError && error.code === 'invalid_grant') return null;
                throw error;
            }
        },

        async revokeToken(token) {
            const tokenTypeHint = TokenTypeHint.RefreshToken;
            await revokeAsync({ clientId, token, tokenTypeHint }, await loadDiscovery());
        },
    };
}
