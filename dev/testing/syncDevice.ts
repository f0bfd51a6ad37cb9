import { createCloud } from '@/services/account/cloud';
import type { IdentityProvider } from '@/services/account/identityProvider';
import { createHttpTransport, type Transport } from '@/services/api/transport';
import type { Library } from '@/services/database/library';
import type { SyncProgress } from '@/services/sync/syncContext';
import { createSyncEngine } from '@/services/sync/syncEngine';
import { syncLibrary } from '@/services/sync/syncLibrary';
import { type Clock, systemClock } from '@/services/system';
import type { Book, Note } from '@/types/library';

import { createFakeIdentityProvider, DEFAULT_LOGIN_ID } from '../account/fakeIdentityProvider';
import { createMemoryTokenStore } from '../account/memoryTokenStore';
import { type ApiOutcome, withApiOutcome } from '../api/apiOutcome';
import { createFakeConnectivity } from '../api/fakeConnectivity';
import { createFakeServer } from '../api/fakeServer';
import type { Backend } from '../backend/startBackend';
import { createMemoryCoverStore } from '../node/memoryCoverStore';
import { nodeHasher } from '../node/nodeHasher';
import { createTestClock, createTestLibrary } from './library';
import { readRecords } from './readRecords';

export interface DeviceOptions {
    books?: Book[];
    notes?: Note[];
    /** Replaces the in-memory library of `books` and `notes`. */
    library?: Library;
    clock?: Clock;
}

/** `route` is such as `POST /sync/push`. */
type OutcomeRule = (route: string, request: Request) => ApiOutcome | Promise<ApiOutcome>;

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

/** A signed-in phone without screens: the app's own session, client, library and engine. */
async function createSyncDevice(
    transport: Transport,
    identityProvider: IdentityProvider,
    { books, notes, clock = systemClock, library: givenLibrary }: DeviceOptions,
) {
    const library = givenLibrary ?? (await createTestLibrary({ books, notes, clock }));
    const coverStore = createMemoryCoverStore();
    const connectivity = createFakeConnectivity();
    const routes: string[] = [];
    const progressReports: SyncProgress[] = [];
    let getOutcome: OutcomeRule = () => 'normal';

    const cloud = createCloud({
        identityProvider,
        tokenStore: createMemoryTokenStore(),
        transport: withApiOutcome(transport, (request) => {
            const route = `${request.method} ${new URL(request.url).pathname}`;
            routes.push(route);
            return getOutcome(route, request);
        }),
    });
    await cloud.session.signIn();
    routes.length = 0;
    const getAccountId = () => cloud.session.store.getState().account?.id ?? '';

    const services = { library, coverStore, clock, hasher: nodeHasher, onCoverSaved() {} };
    const engine = createSyncEngine({
        ...services,
        cloud,
        connectivity,
        random: () => 0,
        async clearLocalLibrary() {
            await library.clearData();
            await coverStore.clearCovers();
        },
    });

    return {
        ...services,
        cloud,
        connectivity,
        engine,
        /** Every request so far. */
        routes,
        progressReports,
        setOutcome(outcome: ApiOutcome | OutcomeRule): void {
            getOutcome = typeof outcome === 'string' ? () => outcome : outcome;
        },
        /** One sync, without the engine's triggers and retries. */
        runSync: () =>
            syncLibrary({
                ...services,
                accountId: getAccountId(),
                api: cloud.createApi(getAccountId()),
                onProgress: (progress) => progressReports.push(progress),
            }),
        refreshWireless: () => engine.refreshWireless(getAccountId()),
        readRecords: () => readRecords(library),
        readNote: async (noteId: string) =>
            (await readRecords(library)).notes.find(({ id }) => id === noteId),
    };
}

export function connectToBackend(backend: Backend, accountId: string, options: DeviceOptions = {}) {
    const identityProvider = {
        requestAuthorization: () => backend.signIn(accountId),
        refreshTokens: () => backend.signIn(accountId),
        revokeToken: async () => {},
    };
    return createSyncDevice(createHttpTransport(backend.apiUrl), identityProvider, options);
}

/** A fake server with a subscriber's account, and a way to connect devices to it. */
export function setUpFakeServer({ pageSize }: { pageSize?: number } = {}) {
    const clock = createTestClock();
    const entitlement = { active: true, trial: false, expiresAt: null };
    const server = createFakeServer({ clock, pageSize, getEntitlement: () => entitlement });

    async function connectDevice(options: DeviceOptions & { loginId?: string } = {}) {
        const identityProvider = createFakeIdentityProvider();
        identityProvider.loginId = options.loginId ?? DEFAULT_LOGIN_ID;
        const device = await createSyncDevice(server.transport, identityProvider, {
            clock,
            ...options,
        });
        return { ...device, identityProvider };
    }

    const account = server.getAccount(DEFAULT_LOGIN_ID);
    return { server, account, clock, entitlement, connectDevice };
}

export function offsetClock(clock: Clock, offsetMs: number): Clock {
    return { getTime: () => clock.getTime() + offsetMs };
}
