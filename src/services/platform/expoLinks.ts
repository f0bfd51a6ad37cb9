import { addEventListener, getLinkingURL } from 'expo-linking';

import type { IncomingLinks } from '@/services/links/links';

export const expoLinks: IncomingLinks = {
    subscribe(listener) {
        const subscription = addEventListener('url', ({ url }) => listener(url));
        const launchUrl = getLinkingURL();
        if (launchUrl) listener(launchUrl);
        return () => subscription.remove();
    },
};
