import { createFakeIdentityProvider } from '@dev/account/fakeIdentityProvider';
import { createMemoryTokenStore } from '@dev/account/memoryTokenStore';

import type { Tokens } from './identityProvider';
import { createSession } from './session';

const account = { id: 'reader', email: null };

/** Returns a session as after a relaunch: it has stored credentials and no access token. */
async function setUpStoredSession() {
    const identityProvider = createFakeIdentityProvider();
    const tokenStore = createMemoryTokenStore();
    async function launchApp() {
        const identifyAccount = async (token: string) => ({
            id: token.replace(/\..*/, ''),
            email: null,
        });
        const session = createSession({ identityProvider, tokenStore, identifyAccount });
        await session.loadAccount();
        return session;
    }
    await (await launchApp()).signIn();
    const session = await launchApp();
    return {
        session,
        tokens: session.getTokens('reader'),
        identityProvider,
        tokenStore,
        launchApp,
    };
}

it('restores the account without a request', async () => {
    const { session } = await setUpStoredSession();

    expect(session.store.getState()).toEqual({ isLoaded: true, account, isExpired: false });
});

it('shares one refresh among concurrent requests', async () => {
    const { tokens } = await setUpStoredSession();

    const [first, second] = await Promise.all([tokens.getAccessToken(), tokens.getAccessToken()]);

    expect(second).toBe(first);
});

it('stores the rotated refresh token', async () => {
    const { tokens, launchApp } = await setUpStoredSession();
    await tokens.getAccessToken();

    const relaunched = await launchApp();

    expect(await relaunched.getTokens('reader').getAccessToken()).toMatch(/^reader\./);
});

it('keeps the session while the provider cannot be reached', async () => {
    const { tokens, identityProvider } = await setUpStoredSession();
    jest.spyOn(identityProvider, 'refreshTokens').mockRejectedValueOnce(new TypeError('network'));

    await expect(tokens.getAccessToken()).rejects.toMatchObject({ kind: 'offline' });

    expect(await tokens.getAccessToken()).toMatch(/^reader\./);
});

it('remembers that the provider refused the refresh token', async () => {
    const { tokens, identityProvider, launchApp } = await setUpStoredSession();
    identityProvider.expireSession();

    await expect(tokens.getAccessToken()).rejects.toMatchObject({ kind: 'unauthenticated' });

    expect((await launchApp()).store.getState()).toMatchObject({ account, isExpired: true });
});

it('does not store a refresh that completes after sign-out', async () => {
    const { session, tokens, identityProvider, tokenStore } = await setUpStoredSession();
    const response = Promise.withResolvers<Tokens>();
    jest.spyOn(identityProvider, 'refreshTokens').mockReturnValue(response.promise);
    const accessToken = tokens.getAccessToken();

    await session.signOut();
    response.resolve({ accessToken: 'late', refreshToken: 'late' });

    await expect(accessToken).rejects.toMatchObject({ kind: 'aborted' });
    expect(await tokenStore.readCredentials()).toBeNull();
});

describe('a refresh that times out', () => {
    async function timeOutRefresh() {
        const context = await setUpStoredSession();
        const response = Promise.withResolvers<Tokens | null>();
        jest.spyOn(context.identityProvider, 'refreshTokens').mockReturnValueOnce(response.promise);
        const error = context.tokens.getAccessToken().catch((cause: unknown) => cause);
        await jest.runAllTimersAsync();
        async function respondWith(tokens: Tokens | null) {
            response.resolve(tokens);
            await jest.runAllTimersAsync();
        }
        return { ...context, error: await error, respondWith };
    }

    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    it('is reported as offline', async () => {
        expect((await timeOutRefresh()).error).toMatchObject({ kind: 'offline' });
    });

    it('stores the rotated token of its late response', async () => {
        const { respondWith, tokenStore } = await timeOutRefresh();

        await respondWith({ accessToken: 'access', refreshToken: 'rotated' });

        expect(await tokenStore.readCredentials()).toEqual({ account, refreshToken: 'rotated' });
    });

    it('does not end a session that a later refresh has renewed', async () => {
        const { respondWith, session, tokens } = await timeOutRefresh();
        await tokens.getAccessToken();

        await respondWith(null);

        expect(session.store.getState().isExpired).toBe(false);
    });
});

it('keeps a sign-in that replaced unreadable credentials', async () => {
    const session = createSession({
        identityProvider: createFakeIdentityProvider(),
        tokenStore: {
            ...createMemoryTokenStore(),
            readCredentials: () => Promise.reject(new Error('damaged')),
        },
        identifyAccount: async () => account,
    });

    await session.signIn();

    expect(await session.loadAccount()).toEqual(account);
});

it('revokes the refresh token at sign-out', async () => {
    const { session, identityProvider, tokenStore } = await setUpStoredSession();
    const refreshToken = (await tokenStore.readCredentials())?.refreshToken ?? '';

    await session.signOut();

    expect(await identityProvider.refreshTokens(refreshToken)).toBeNull();
});

it("never hands one account's caller the token of another", async () => {
    const { session, tokens, identityProvider } = await setUpStoredSession();
    identityProvider.loginId = 'partner';

    await session.signIn();

    await expect(tokens.getAccessToken()).rejects.toMatchObject({ kind: 'aborted' });
});

it('keeps the account when the sign-in page is closed', async () => {
    const { session, identityProvider } = await setUpStoredSession();
    identityProvider.loginId = null;

    expect(await session.signIn()).toBeNull();
    expect(session.store.getState().account).toEqual(account);
});
