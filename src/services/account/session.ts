import { createStore } from 'zustand/vanilla';

import { ApiError } from '@/services/api/apiError';
import type { AccessTokens } from '@/services/api/sendRequest';
import { memoizeAsync } from '@/services/memoizeAsync';

import type { IdentityProvider } from './identityProvider';

const REFRESH_TIMEOUT_MS = 30_000;

export interface Account {
    id: string;
    email: string | null;
}

export interface Credentials {
    account: Account;
    /** Null once the provider has refused it. */
    refreshToken: string | null;
}

/** Storage that other apps and device backups cannot read. */
export interface TokenStore {
    readCredentials(): Promise<Credentials | null>;
    writeCredentials(credentials: Credentials | null): Promise<void>;
}

export interface SessionState {
    /** False until the first read of the stored credentials has settled. */
    isLoaded: boolean;
    /** A new object after each sign-in. */
    account: Account | null;
    /** The provider refused to refresh, so the user has to sign in again. */
    isExpired: boolean;
}

interface ActiveSignIn extends Credentials {
    accessToken: string | null;
    pendingRefresh: Promise<string> | null;
}

interface SessionOptions {
    identityProvider: IdentityProvider;
    tokenStore: TokenStore;
    identifyAccount(accessToken: string): Promise<Account>;
}

export type Session = ReturnType<typeof createSession>;

/** Rejects with `offline` after `REFRESH_TIMEOUT_MS`. `refresh` continues, and stores its tokens. */
function waitForRefresh(refresh: Promise<string>): Promise<string> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new ApiError('offline')), REFRESH_TIMEOUT_MS);
        void refresh.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}

/** The signed-in account and its tokens. Access tokens are short-lived and stay in memory. */
export function createSession({ identityProvider, tokenStore, identifyAccount }: SessionOptions) {
    const store = createStore<SessionState>(() => ({
        isLoaded: false,
        account: null,
        isExpired: false,
    }));
    let active: ActiveSignIn | null = null;

    function activateSignIn(credentials: Credentials | null, accessToken: string | null): void {
        active = credentials && { ...credentials, accessToken, pendingRefresh: null };
        store.setState({
            account: credentials?.account ?? null,
            isExpired: credentials?.refreshToken === null && accessToken === null,
        });
    }

    const loadCredentials = memoizeAsync(async () =>
        activateSignIn(await tokenStore.readCredentials(), null),
    );

    async function replaceSignIn(credentials: Credentials | null, accessToken: string | null) {
        // Unreadable credentials must not block their own replacement.
        await loadAccount().catch(() => null);
        const previousToken = active?.refreshToken;
        const previousAccountId = active?.account.id;
        activateSignIn(credentials, accessToken);
        await tokenStore.writeCredentials(credentials);
        // A provider may revoke a whole grant, which a new sign-in to the same account can share.
        if (previousToken && previousAccountId !== credentials?.account.id) {
            identityProvider.revokeToken(previousToken).catch(() => undefined);
        }
    }

    async function refreshAccessToken(current: ActiveSignIn): Promise<string> {
        const { refreshToken } = current;
        const tokens = refreshToken
            ? await identityProvider.refreshTokens(refreshToken).catch((cause: unknown) => {
                  throw new ApiError('offline', { cause });
              })
            : null;
        if (current !== active) throw new ApiError('aborted');
        // After a timeout two refreshes overlap, and the first response wins.
        if (current.refreshToken !== refreshToken) throw new ApiError('offline');
        current.refreshToken = tokens && (tokens.refreshToken ?? refreshToken);
        await tokenStore.writeCredentials({
            account: current.account,
            refreshToken: current.refreshToken,
        });
        if (current !== active) throw new ApiError('aborted');
        if (!tokens) {
            store.setState({ isExpired: true });
            throw new ApiError('unauthenticated');
        }
        current.accessToken = tokens.accessToken;
        return tokens.accessToken;
    }

    /** Reads the stored credentials, unless an earlier read or a sign-in has succeeded. */
    async function loadAccount(): Promise<Account | null> {
        if (!active) await loadCredentials().finally(() => store.setState({ isLoaded: true }));
        return store.getState().account;
    }

    /** Resolves to null when the user closes the sign-in page. */
    async function signIn(): Promise<Account | null> {
        const tokens = await identityProvider.requestAuthorization();
        if (!tokens) return null;
        const account = await identifyAccount(tokens.accessToken);
        await replaceSignIn({ account, refreshToken: tokens.refreshToken }, tokens.accessToken);
        return account;
    }

    return {
        store,
        loadAccount,
        signIn,

        /** Shows the sign-in page only if there is no account, or its session has expired. */
        async ensureSignedIn(): Promise<Account | null> {
            const account = await loadAccount().catch(() => null);
            return account && !store.getState().isExpired ? account : signIn();
        },

        signOut: () => replaceSignIn(null, null),

        /** The result never yields a token of another account, also after an account switch. */
        getTokens: (accountId: string): AccessTokens => ({
            async getAccessToken() {
                const current = active;
                if (current?.account.id !== accountId) throw new ApiError('aborted');
                if (current.accessToken) return current.accessToken;
                // Refresh tokens rotate, and a second use of one revokes its successor.
                current.pendingRefresh ??= waitForRefresh(refreshAccessToken(current)).finally(
                    () => {
                        current.pendingRefresh = null;
                    },
                );
                return current.pendingRefresh;
            },
            discardAccessToken(accessToken) {
                if (active?.accessToken === accessToken) active.accessToken = null;
            },
        }),
    };
}
