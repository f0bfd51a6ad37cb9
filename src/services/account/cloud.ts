import { createApi } from '@/services/api/api';
import type { EventListeners, Transport } from '@/services/api/transport';
import type { Unsubscribe } from '@/services/system';

import type { IdentityProvider } from './identityProvider';
import { createSession, type TokenStore } from './session';

/** The server closes the event connection with these when the token or its subscription ends. */
const STALE_TOKEN_CLOSE_CODES = [4401, 4402];

interface CloudOptions {
    transport: Transport;
    identityProvider: IdentityProvider;
    tokenStore: TokenStore;
}

export type Cloud = ReturnType<typeof createCloud>;

/** Sign-in, and the server's API on behalf of the signed-in account. */
export function createCloud({ transport, identityProvider, tokenStore }: CloudOptions) {
    const session = createSession({
        identityProvider,
        tokenStore,
        async identifyAccount(accessToken) {
            const tokens = { getAccessToken: async () => accessToken, discardAccessToken() {} };
            const { accountId, email } = await createApi(transport, { tokens }).fetchAccount();
            return { id: accountId, email };
        },
    });

    return {
        session,

        createApi: (accountId: string, signal?: AbortSignal) =>
            createApi(transport, { tokens: session.getTokens(accountId), signal }),

        /** Makes the next request carry the account's current claims. */
        async refreshClaims(accountId: string): Promise<void> {
            const tokens = session.getTokens(accountId);
            tokens.discardAccessToken(await tokens.getAccessToken());
        },

        async openEvents(accountId: string, listeners: EventListeners): Promise<Unsubscribe> {
            const tokens = session.getTokens(accountId);
            const accessToken = await tokens.getAccessToken();
            return transport.openEvents(accessToken, {
                onChange: listeners.onChange,
                onClose(closeCode) {
                    if (STALE_TOKEN_CLOSE_CODES.includes(closeCode)) {
                        tokens.discardAccessToken(accessToken);
                    }
                    listeners.onClose(closeCode);
                },
            });
        },
    };
}
