import { createCloud } from '@/services/account/cloud';
import type { CloudSettings } from '@/services/account/identityProvider';
import type { TokenStore } from '@/services/account/session';
import { createHttpTransport } from '@/services/api/transport';
import { createExpoIdentityProvider } from '@/services/platform/expoIdentityProvider';

import { withMenuOutcome } from '../api/ApiOutcomeSection';
import { createFakeBilling } from '../billing/fakeBilling';
import { developmentClock } from '../clock/developmentClock';
import { linkBillingToTestLogin } from './testLoginBilling';

/** The real sign-in and server, with the menu's API outcome and the fake store. */
export function createDevelopmentCloud(settings: CloudSettings | null, tokenStore: TokenStore) {
    const fakeBilling = createFakeBilling(developmentClock);
    if (!settings) return { cloud: null, billing: fakeBilling };
    const cloud = createCloud({
        transport: withMenuOutcome(createHttpTransport(settings.apiUrl)),
        identityProvider: createExpoIdentityProvider(settings),
        tokenStore,
    });
    return { cloud, billing: linkBillingToTestLogin(fakeBilling, cloud, settings.issuer) };
}
