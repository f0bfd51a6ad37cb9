import { gzipSync } from 'node:zlib';

import type { Api, Schemas } from '@/services/api/api';

import type { FixtureBook } from '../kobo/koboFixture';
import { createTestId } from './libraryFactories';

export const LIBRA_COLOUR: Schemas['DeviceInfo'] = {
    hardwareId: '00000000-0000-0000-0000-000000000390',
    firmware: '4.46.23836',
    kernel: '4.9.77',
};

async function fetchOrThrow(url: string, init: RequestInit): Promise<Response> {
    const response = await fetch(url, init);
    if (!response.ok) throw new Error(`${url}: ${response.status} ${await response.text()}`);
    return response;
}

/** Makes the setup page's request to the real server, and returns the uploader's side of it. */
export async function pairEReader(apiUrl: string, code: string) {
    const response = await fetchOrThrow(`${apiUrl}/wireless/pair`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ code, device: LIBRA_COLOUR }),
    });
    const { deviceToken }: Schemas['PairResponse'] = await response.json();
    const headers = {
        Authorization: `Bearer ${deviceToken}`,
        'Content-Type': 'application/json',
        'Content-Encoding': 'gzip',
    };

    return {
        async uploadBooks(books: readonly FixtureBook[]): Promise<void> {
            for (const { volumeId, bookRow, contentRows, bookmarkRows } of books) {
                if (bookmarkRows.length === 0) continue;
                const batch = { schemaVersion: 1, bookRow, contentRows, bookmarkRows };
                const body = gzipSync(JSON.stringify({ ...batch, coverHash: null }));
                const url = `${apiUrl}/wireless/batches/${createTestId(volumeId)}`;
                await fetchOrThrow(url, { method: 'PUT', headers, body });
            }
        },
    };
}

export async function pairEReaderWithAccount(apiUrl: string, api: Api) {
    return pairEReader(apiUrl, (await api.createPairingCode()).code);
}
