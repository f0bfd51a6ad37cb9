import createClient from 'openapi-fetch';

import type { components, paths } from './schema.generated';
import { type RequestContext, sendRequest } from './sendRequest';
import type { Transport } from './transport';

export type Schemas = components['schemas'];
export type Api = ReturnType<typeof createApi>;

const TIMEOUT_MS = 15_000;
/** For the routes whose bodies can hold megabytes. */
const TRANSFER_TIMEOUT_MS = 90_000;

/** The routes that the app calls. Each method rejects with `ApiError`. */
export function createApi({ baseUrl, fetch }: Transport, context: RequestContext) {
    const client = createClient<paths>({ baseUrl, fetch });

    return {
        fetchAccount: () =>
            sendRequest(context, TIMEOUT_MS, (init) => client.GET('/account', init)),

        pullChanges: (since: string | null) =>
            sendRequest(context, TRANSFER_TIMEOUT_MS, (init) =>
                client.POST('/sync/pull', { ...init, body: { since } }),
            ),

        pushChanges: (body: Schemas['PushRequest']) =>
            sendRequest(context, TRANSFER_TIMEOUT_MS, (init) =>
                client.POST('/sync/push', { ...init, body }),
            ),

        deleteLibrary: (libraryGeneration: string) =>
            sendRequest(context, TRANSFER_TIMEOUT_MS, (init) =>
                client.DELETE('/library', { ...init, params: { query: { libraryGeneration } } }),
            ),

        fetchMissingCovers: () =>
            sendRequest(context, TIMEOUT_MS, (init) => client.GET('/covers/missing', init)),

        uploadCover: (coverHash: string, jpegBytes: Uint8Array) =>
            sendRequest(context, TRANSFER_TIMEOUT_MS, ({ headers, signal }) =>
                client.PUT('/covers/{coverHash}', {
                    signal,
                    headers: { ...headers, 'Content-Type': 'image/jpeg' },
                    params: { path: { coverHash } },
                    // The generated type of a binary body is `string`.
                    body: '',
                    bodySerializer: () => jpegBytes,
                }),
            ),

        async downloadCover(coverHash: string): Promise<Uint8Array> {
            const params = { path: { coverHash } };
            const buffer = await sendRequest(context, TRANSFER_TIMEOUT_MS, (init) =>
                client.GET('/covers/{coverHash}', { ...init, params, parseAs: 'arrayBuffer' }),
            );
            return new Uint8Array(buffer);
        },

        refreshWireless: (body: Schemas['RefreshRequest']) =>
            sendRequest(context, TRANSFER_TIMEOUT_MS, (init) =>
                client.POST('/wireless/refresh', { ...init, body }),
            ),

        createPairingCode: () =>
            sendRequest(context, TIMEOUT_MS, (init) =>
                client.POST('/wireless/pairing-codes', init),
            ),

        fetchPairings: () =>
            sendRequest(context, TIMEOUT_MS, (init) => client.GET('/wireless/pairings', init)),

        deletePairing: (id: string) =>
            sendRequest(context, TIMEOUT_MS, (init) =>
                client.DELETE('/wireless/pairings/{id}', { ...init, params: { path: { id } } }),
            ),
    };
}
