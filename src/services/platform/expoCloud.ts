import { type Cloud, createCloud } from '@/services/account/cloud';
import { createHttpTransport } from '@/services/api/transport';

import { readCloudSettings } from './buildSettings';
import { createExpoIdentityProvider } from './expoIdentityProvider';
import { expoTokenStore } from './expoTokenStore';

/** Returns null in a build without a server. */
export function createExpoCloud(): Cloud | null {
    const settings = readCloudSettings();
    return (
        settings &&
        createCloud({
            transport: createHttpTransport(settings.apiUrl),
            identityProvider: createExpoIdentityProvider(settings),
            tokenStore: expoTokenStore,
        })
    );
}
