import type { CloudSettings } from '@/services/account/identityProvider';
import { readCloudSettings } from '@/services/platform/buildSettings';

import { createBrowserTokenStore } from '../account/browserTokenStore';
import { createDevelopmentCloud } from '../account/developmentCloud';
import { withSignInForRestore } from '../account/testLoginBilling';
import { createFakeBilling } from '../billing/fakeBilling';
import { developmentClock } from '../clock/developmentClock';
import { ChoiceSection } from '../menu/MenuSection';
import { withMenuOutcome } from './ApiOutcomeSection';
import { createFakeBackend } from './fakeBackend';
import { createFakeServerSection } from './FakeServerSection';

/** Has the format of a persisted store, so that a browser test can seed it like one. */
const STORAGE_KEY = 'linekept.development.backend';

type BackendKind = 'server' | 'fake' | 'none';

interface BackendSelection {
    kind?: BackendKind;
    /** Replaces the build's settings, as with a test backend on ephemeral ports. */
    settings?: CloudSettings;
}

// Read synchronously, because the services are built before any store has hydrated.
const selection: BackendSelection =
    JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}').state ?? {};
const settings = selection.settings ?? readCloudSettings();
const kinds: BackendKind[] = settings ? ['server', 'fake', 'none'] : ['fake', 'none'];
const kind = kinds.find((value) => value === selection.kind) ?? (settings ? 'server' : 'fake');

function selectBackend(selectedKind: BackendKind): void {
    const state = { ...selection, kind: selectedKind };
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ state }));
    location.reload();
}

function BackendSection() {
    return <ChoiceSection title="Backend" values={kinds} value={kind} onChange={selectBackend} />;
}

function createPreviewBackend() {
    const tokenStore = createBrowserTokenStore(kind);
    if (kind !== 'fake') {
        const services = createDevelopmentCloud(kind === 'server' ? settings : null, tokenStore);
        return { services, menuSections: [BackendSection] };
    }
    const clock = developmentClock;
    const backend = createFakeBackend({ clock, tokenStore, wrapTransport: withMenuOutcome });
    const { cloud } = backend;
    return {
        services: { cloud, billing: withSignInForRestore(createFakeBilling(clock), cloud) },
        menuSections: [BackendSection, createFakeServerSection(backend)],
    };
}

/** The configured server if there is one, and otherwise the fake. */
export const previewBackend = createPreviewBackend();
