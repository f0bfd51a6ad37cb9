import { fetchDiscoveryAsync } from 'expo-auth-session';

import { createExpoIdentityProvider } from './expoIdentityProvider';

jest.mock('expo-auth-session', () => ({
    fetchDiscoveryAsync: jest.fn(async () => ({ tokenEndpoint: 'https://id.test/token' })),
    refreshAsync: async () => ({ accessToken: 'access' }),
    TokenError: class extends Error {},
}));

function createProvider(issuer = 'https://id.test') {
    return createExpoIdentityProvider({ apiUrl: '', issuer, clientId: 'app', scopes: 'openid' });
}

beforeEach(() => jest.clearAllMocks());

it('requests the discovery document once', async () => {
    const provider = createProvider();

    await provider.refreshTokens('first');
    await provider.refreshTokens('second');

    expect(fetchDiscoveryAsync).toHaveBeenCalledTimes(1);
});

it("drops the issuer's trailing slash from the discovery URL", async () => {
    await createProvider('https://id.test/').refreshTokens('token');

    expect(fetchDiscoveryAsync).toHaveBeenCalledWith('https://id.test');
});

it('does not wait for an earlier discovery request that has stalled', async () => {
    const provider = createProvider();
    jest.mocked(fetchDiscoveryAsync).mockReturnValueOnce(new Promise(() => undefined));
    void provider.refreshTokens('token');

    const tokens = await provider.refreshTokens('token');

    expect(tokens).toEqual({ accessToken: 'access', refreshToken: null });
}, 2000);
