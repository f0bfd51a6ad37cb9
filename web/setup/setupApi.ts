import createClient from 'openapi-fetch';

import type { components, paths } from '@/services/api/schema.generated';

import { rethrowAs, SetupError, type SetupFailureKind } from './setupError';

export type DeviceInfo = components['schemas']['DeviceInfo'];
export type IneligibilityReason = components['schemas']['IneligibilityReason'];

/** The server routes that need no account. Each method rejects with a `SetupError`. */
export interface SetupApi {
    url: string;
    /** Resolves to null for an eligible device. */
    fetchIneligibilityReason(device: DeviceInfo): Promise<IneligibilityReason | null>;
    /** Resolves to the device token. */
    pairDevice(code: string, device: DeviceInfo): Promise<string>;
    checkIsPaired(deviceToken: string): Promise<boolean>;
    revokeToken(deviceToken: string): Promise<void>;
}

const REQUEST_TIMEOUT_MS = 20_000;
const UNAUTHENTICATED_STATUS = 401;
const EXPECTED_ERROR_CODES: readonly SetupFailureKind[] = [
    'invalidPairingCode',
    'pairingLimitExceeded',
    'ineligibleDevice',
    'rateLimited',
];

function toSetupError(error: { code?: string } | undefined): SetupError {
    const kind = EXPECTED_ERROR_CODES.find((code) => code === error?.code);
    return new SetupError(kind ?? 'unavailable', { cause: error });
}

export function createSetupApi(url: string): SetupApi {
    const client = createClient<paths>({
        baseUrl: url,
        fetch: (request) =>
            fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }).catch(
                rethrowAs('offline'),
            ),
    });

    /** Resolves to false if the server does not know `deviceToken`. */
    async function requestDevice(method: 'get' | 'delete', deviceToken: string): Promise<boolean> {
        const headers = { Authorization: `Bearer ${deviceToken}` };
        const { response, error } = await client.request(method, '/wireless/device', { headers });
        if (!response.ok && response.status !== UNAUTHENTICATED_STATUS) throw toSetupError(error);
        return response.ok;
    }

    return {
        url,
        async fetchIneligibilityReason(device) {
            const { data, error } = await client.POST('/wireless/eligibility', { body: device });
            if (!data) throw toSetupError(error);
            return data.reason;
        },
        async pairDevice(code, device) {
            const { data, error } = await client.POST('/wireless/pair', { body: { code, device } });
            if (!data) throw toSetupError(error);
            return data.deviceToken;
        },
        checkIsPaired: (deviceToken) => requestDevice('get', deviceToken),
        async revokeToken(deviceToken) {
            await requestDevice('delete', deviceToken);
        },
    };
}
