import type { Schemas } from '@/services/api/api';
import type { Transport } from '@/services/api/transport';
import type { Entitlement } from '@/services/entitlement/billing';
import type { KoboBookRows } from '@/services/kobo/koboRows';
import type { Clock } from '@/services/system';

import { createFakeCloudLibrary } from './fakeCloudLibrary';
import { createErrorResponse, type FakeAccount, routeRequest } from './fakeRoutes';

interface FakeServerOptions {
    clock: Clock;
    getEntitlement(): Entitlement;
    /** Records or batches per response. */
    pageSize?: number;
}

/** The app's routes in memory. An access token is `<account id>.<anything>`. */
export function createFakeServer({ clock, getEntitlement, pageSize = 1_000 }: FakeServerOptions) {
    const accounts = new Map<string, FakeAccount>();
    const connections = new Set<{ accountId: string; onChange(): void }>();
    const parseAccountId = (accessToken: string) => accessToken.replace(/\..*/, '');
    let lastId = 0;
    const createLibrary = () => createFakeCloudLibrary(`generation-${++lastId}`, pageSize);

    function getAccount(id: string): FakeAccount {
        const account: FakeAccount = accounts.get(id) ?? {
            id,
            library: createLibrary(),
            pairings: [],
            wirelessFavorites: null,
            pairingCodeCount: 0,
            deleteLibrary() {
                account.library = createLibrary();
                account.notifyChange();
            },
            notifyChange: () =>
                connections.forEach(({ accountId, onChange }) => accountId === id && onChange()),
        };
        accounts.set(id, account);
        return account;
    }

    const transport: Transport = {
        baseUrl: 'https://api.linekept.test',
        async fetch(request) {
            const accessToken = request.headers.get('Authorization')?.replace('Bearer ', '');
            if (!accessToken) return createErrorResponse(401, 'unauthenticated');
            return routeRequest(request, {
                account: getAccount(parseAccountId(accessToken)),
                entitlement: getEntitlement(),
                serverTime: clock.getTime(),
            });
        },
        openEvents(accessToken, { onChange }) {
            const connection = { accountId: parseAccountId(accessToken), onChange };
            connections.add(connection);
            onChange();
            return () => void connections.delete(connection);
        },
    };

    return {
        transport,
        getAccount,

        /** Does what the setup page does. */
        pairEReader(accountId: string, readerModel = 'Kobo Libra Colour'): void {
            getAccount(accountId).pairings.push({
                id: `pairing-${++lastId}`,
                readerModel,
                firmware: '4.46.23836',
                pairedAt: clock.getTime(),
                lastSyncAt: null,
            });
        },

        /** Does what "Sync highlights" does on the account's first eReader. */
        uploadBooks(accountId: string, books: (KoboBookRows & { coverHash?: string })[]): void {
            const { library, pairings } = getAccount(accountId);
            const [pairing] = pairings;
            if (!pairing) return;
            pairing.lastSyncAt = clock.getTime();
            for (const { bookRow, contentRows, bookmarkRows, coverHash = null } of books) {
                const batch = { schemaVersion: 1, bookRow, contentRows, bookmarkRows, coverHash };
                library.storeBatch(`${pairing.id} ${bookmarkRows[0]?.VolumeID}`, {
                    uploadedAt: pairing.lastSyncAt,
                    batch: JSON.parse(JSON.stringify(batch)) as Schemas['Batch'],
                });
            }
        },
    };
}
