import type { Schemas } from '@/services/api/api';
import type { Entitlement } from '@/services/entitlement/billing';

import type { FakeCloudLibrary } from './fakeCloudLibrary';

const PAIRING_CODE_LIFETIME_MS = 10 * 60_000;
const FREE_ROUTE_PATTERN = /^(GET \/account|DELETE \/library|\w+ \/wireless\/pairings)/;

export interface FakeAccount {
    id: string;
    library: FakeCloudLibrary;
    pairings: Schemas['Pairing'][];
    wirelessFavorites: Schemas['WirelessFavorites'] | null;
    pairingCodeCount: number;
    deleteLibrary(): void;
    notifyChange(): void;
}

interface RouteContext {
    account: FakeAccount;
    entitlement: Entitlement;
    serverTime: number;
}

export function createErrorResponse(status: number, code: Schemas['ErrorCode']): Response {
    return new Response(JSON.stringify({ code, message: code }), { status });
}

function createJsonResponse<Name extends keyof Schemas>(body: Schemas[Name]): Response {
    return new Response(JSON.stringify(body));
}

const createEmptyResponse = () => new Response(null, { status: 204 });
const createMismatchResponse = () => createErrorResponse(409, 'libraryGenerationMismatch');

/** Answers `request` as the server does. */
export async function routeRequest(
    request: Request,
    { account, entitlement, serverTime }: RouteContext,
): Promise<Response> {
    const { library, pairings } = account;
    const { pathname, searchParams } = new URL(request.url);
    const pathParameter = /^\/(?:covers|wireless\/pairings)\/(?!missing)(.+)/.exec(pathname)?.[1];
    const route = `${request.method} ${pathParameter ? pathname.replace(/[^/]+$/, '{id}') : pathname}`;
    if (!entitlement.active && !FREE_ROUTE_PATTERN.test(route)) {
        return createErrorResponse(402, 'subscriptionRequired');
    }

    switch (route) {
        case 'GET /account':
            return createJsonResponse<'AccountResponse'>({
                accountId: account.id,
                email: `${account.id}@example.test`,
                entitlement,
                libraryGeneration: library.generation,
                serverTime,
            });
        case 'POST /sync/pull': {
            const { since }: Schemas['PullRequest'] = await request.json();
            const page = library.pullChanges(since);
            if (!page) return createMismatchResponse();
            return createJsonResponse<'PullResponse'>({ ...page, serverTime });
        }
        case 'POST /sync/push': {
            const body: Schemas['PushRequest'] = await request.json();
            if (body.libraryGeneration !== library.generation) return createMismatchResponse();
            const previousVersion = library.getVersion();
            const response = library.pushChanges(body, serverTime);
            if (library.getVersion() > previousVersion) account.notifyChange();
            return createJsonResponse<'PushResponse'>(response);
        }
        case 'DELETE /library':
            if (searchParams.get('libraryGeneration') !== library.generation) {
                return createMismatchResponse();
            }
            account.deleteLibrary();
            return createJsonResponse<'DeleteLibraryResponse'>({
                libraryGeneration: account.library.generation,
            });
        case 'GET /covers/missing':
            return createJsonResponse<'MissingCoversResponse'>({
                coverHashes: library
                    .listBooks()
                    .flatMap(({ coverHash }) => coverHash ?? [])
                    .filter((coverHash) => !library.covers.has(coverHash)),
            });
        case 'PUT /covers/{id}':
            library.covers.set(String(pathParameter), await request.arrayBuffer());
            account.notifyChange();
            return createEmptyResponse();
        case 'GET /covers/{id}': {
            const cover = library.covers.get(String(pathParameter));
            return cover ? new Response(cover) : createErrorResponse(404, 'notFound');
        }
        case 'POST /wireless/refresh': {
            const body: Schemas['RefreshRequest'] = await request.json();
            if (body.favoritesMigrated) account.wirelessFavorites = null;
            return createJsonResponse<'RefreshResponse'>({
                ...library.readBatches(body.lastBatchId),
                pairings,
                favorites: account.wirelessFavorites,
            });
        }
        case 'POST /wireless/pairing-codes':
            account.pairingCodeCount += 1;
            return createJsonResponse<'PairingCodeResponse'>({
                code: `K7MQ${String(account.pairingCodeCount).padStart(4, '4XR')}`,
                expiresAt: serverTime + PAIRING_CODE_LIFETIME_MS,
                serverTime,
            });
        case 'GET /wireless/pairings':
            return createJsonResponse<'PairingsResponse'>({ pairings });
        case 'DELETE /wireless/pairings/{id}':
            account.pairings = pairings.filter(({ id }) => id !== pathParameter);
            return createEmptyResponse();
        default:
            return createErrorResponse(404, 'notFound');
    }
}
