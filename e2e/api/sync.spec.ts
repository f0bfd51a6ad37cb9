import { createHash } from 'node:crypto';
import { once } from 'node:events';

import { WIRELESS_FAVORITES_PATH } from '@dev/backend/settings';
import { startBackend, type Backend } from '@dev/backend/startBackend';
import { buildBook, buildNotes } from '@dev/testing/libraryFactories';
import { expect, test } from '@playwright/test';
import createClient from 'openapi-fetch';

import type { paths } from '@/services/api/schema.generated';

import { BACKEND_START_TIMEOUT_MS } from '../support/cloud';

const COVER = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);
const COVER_HASH = createHash('sha256').update(COVER).digest('hex');

/** Not the worker's shared backend, because a test lists all of its objects and mail. */
let backend: Backend;

test.beforeAll(async () => {
    test.setTimeout(BACKEND_START_TIMEOUT_MS);
    backend = await startBackend();
});

test.afterAll(() => backend.stopBackend());

async function connectDevice(accountId: string) {
    const { accessToken } = await backend.signIn(accountId);
    const headers = { Authorization: `Bearer ${accessToken}` };
    const api = createClient<paths>({ baseUrl: backend.apiUrl, headers });
    const { data: account } = await api.GET('/account');
    if (!account) throw new Error('GET /account failed');
    const coverUrl = `${backend.apiUrl}/covers/${COVER_HASH}`;

    return {
        api,
        account,
        uploadCover: () => fetch(coverUrl, { method: 'PUT', headers, body: COVER }),
        downloadCover: async () => (await fetch(coverUrl, { headers })).bytes(),
        async openEventSocket() {
            const socket = new WebSocket(`${backend.apiUrl}/events`);
            await once(socket, 'open');
            socket.send(JSON.stringify({ type: 'authenticate', token: accessToken }));
            await once(socket, 'message');
            return socket;
        },
    };
}

test('notes and a cover reach a second device, and deleting the library removes them', async () => {
    const phone = await connectDevice('subscriber');
    const tablet = await connectDevice('subscriber');
    const { libraryGeneration } = phone.account;
    const records = { books: [buildBook({ coverHash: COVER_HASH })], notes: buildNotes(3) };

    await test.step('the second device is told of a push and pulls it', async () => {
        const nextEvent = once(await tablet.openEventSocket(), 'message');
        await phone.api.POST('/sync/push', { body: { libraryGeneration, ...records } });
        await phone.uploadCover();

        const [event] = await nextEvent;
        expect(JSON.parse(event.data)).toEqual({ type: 'changed' });
        const { data: page } = await tablet.api.POST('/sync/pull', { body: { since: null } });
        expect(page).toMatchObject(records);
        expect(Buffer.from(await tablet.downloadCover())).toEqual(COVER);
        expect(await backend.listObjectKeys()).toHaveLength(1);
    });

    await test.step('deleting the library empties S3 and sends the notice', async () => {
        await phone.api.DELETE('/library', { params: { query: { libraryGeneration } } });

        await expect.poll(backend.listObjectKeys).toEqual([]);
        await expect.poll(backend.listMail).toMatchObject([
            {
                to: [{ address: 'subscriber@example.test' }],
                subject: 'Your Linekept cloud library was deleted',
            },
        ]);
    });
});

for (const [accountId, expectedStatus] of [
    ['subscriber', 200],
    ['free', 402],
    ['lapsed', 402],
] as const) {
    test(`a pull by the ${accountId} test login has status ${expectedStatus}`, async () => {
        const { api } = await connectDevice(accountId);

        const { response } = await api.POST('/sync/pull', { body: { since: null } });

        expect(response.status).toBe(expectedStatus);
    });
}

test('pushed notes survive a kill of the server', async () => {
    const { accountId } = await backend.createSubscriber();
    const { api, account } = await connectDevice(accountId);
    const records = { books: [], notes: buildNotes(2) };
    await api.POST('/sync/push', {
        body: { libraryGeneration: account.libraryGeneration, ...records },
    });

    await backend.restartServer();

    const { data: page } = await api.POST('/sync/pull', { body: { since: null } });
    expect(page).toMatchObject(records);
});

test('the development data gives five wireless favorites', async () => {
    const { accountId } = await backend.createSubscriber();
    await backend.runServerCommand([
        'import-wireless-favorites',
        accountId,
        WIRELESS_FAVORITES_PATH,
    ]);
    const { api } = await connectDevice(accountId);

    const body = { lastBatchId: null, favoritesMigrated: false };
    const { data } = await api.POST('/wireless/refresh', { body });

    expect(data?.favorites?.notes).toHaveLength(5);
});
