import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { IncomingLinks } from '@/services/links/links';

export const expoLinks: IncomingLinks = {
    subscribe(listener) {
        function deliverUrl(url: string) {
            // expo-linking keeps the latest URL, which a later subscriber would open again.
            clearInitialURL();
            listener(url);
        }
        const subscription = addEventListener('url', ({ url }) => deliverUrl(url));
        const launchUrl = getLinkingURL();
        if (launchUrl) deliverUrl(launchUrl);
        return () => subscription.remove();
    },
};
