import { useSyncStore } from '@/stores/useSyncStore';

import { DEFAULT_LOGIN_ID } from '../account/fakeIdentityProvider';
import { type ApiOutcome, withApiOutcome } from '../api/apiOutcome';
import { createFakeBackend } from '../api/fakeBackend';
import type { EntitlementPreset } from '../billing/presets';
import { presetEntitlement } from './entitlement';
import { createTestClock } from './library';

interface CloudOptions {
    preset?: EntitlementPreset;
    isSignedIn?: boolean;
    isSyncEnabled?: boolean;
}

/** For component tests: pass the result's `services` to `renderApp`. */
export async function setUpCloud({
    preset = 'subscriber',
    isSignedIn = true,
    isSyncEnabled = false,
}: CloudOptions = {}) {
    let currentOutcome: ApiOutcome = 'normal';
    const { cloud, server, identityProvider } = createFakeBackend({
        clock: createTestClock(),
        wrapTransport: (transport) => withApiOutcome(transport, () => currentOutcome),
    });
    presetEntitlement(preset);
    useSyncStore.setState({ isEnabled: isSyncEnabled });
    if (isSignedIn) await cloud.session.signIn();
    return {
        services: { cloud },
        server,
        identityProvider,
        account: server.getAccount(DEFAULT_LOGIN_ID),
        setOutcome: (outcome: ApiOutcome) => void (currentOutcome = outcome),
    };
}
