import type { Transport } from '@/services/api/transport';

import { createErrorResponse } from './fakeRoutes';

/** With `responseLost`, the server handles the request and the app never gets the answer. */
export const API_OUTCOMES = [
    'normal',
    'offline',
    'timeout',
    'responseLost',
    '401',
    '402',
    '403',
    '500',
] as const;
export type ApiOutcome = (typeof API_OUTCOMES)[number];

/** Wraps the fake or the real server. `getOutcome` decides for each request. */
export function withApiOutcome(
    transport: Transport,
    getOutcome: (request: Request) => ApiOutcome | Promise<ApiOutcome>,
): Transport {
    return {
        ...transport,
        async fetch(request) {
            const outcome = await getOutcome(request);
            switch (outcome) {
                case 'normal':
                    return transport.fetch(request);
                case 'offline':
                    throw new TypeError('Network request failed');
                case 'timeout':
                    return new Promise((_resolve, reject) =>
                        request.signal.addEventListener('abort', reject),
                    );
                case 'responseLost':
                    await (await transport.fetch(request)).arrayBuffer();
                    throw new TypeError('Network request failed');
                case '401':
                    return createErrorResponse(401, 'unauthenticated');
                case '402':
                case '403':
                    return createErrorResponse(Number(outcome), 'subscriptionRequired');
                case '500':
                    return createErrorResponse(500, 'internal');
            }
        },
    };
}
