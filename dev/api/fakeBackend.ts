import { createCloud } from '@/services/account/cloud';
import type { TokenStore } from '@/services/account/session';
import type { Transport } from '@/services/api/transport';
import type { Clock } from '@/services/system';

import { createFakeIdentityProvider } from '../account/fakeIdentityProvider';
import { createMemoryTokenStore } from '../account/memoryTokenStore';
import { readFakeEntitlement } from '../billing/fakeBilling';
import { createFakeServer } from './fakeServer';

interface FakeBackendOptions {
    clock: Clock;
    tokenStore?: TokenStore;
    wrapTransport?: (transport: Transport) => Transport;
}

/** The app's own client on the fake server, where every login has the fake store's entitlement. */
export function createFakeBackend({
    clock,
    tokenStore = createMemoryTokenStore(),
    wrapTransport = (transport) => transport,
}: FakeBackendOptions) {
    const server = createFakeServer({ clock, getEntitlement: () => readFakeEntitlement(clock) });
    const identityProvider = createFakeIdentityProvider();
    const transport = wrapTransport(server.transport);
    const cloud = createCloud({ transport, identityProvider, tokenStore });
    return { server, identityProvider, cloud };
}
