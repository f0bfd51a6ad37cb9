import type { IncomingLinks } from '@/services/links/links';

export function createFakeLinks(launchUrl: string | null = null) {
    const listeners = new Set<(url: string) => void>();
    const links: IncomingLinks = {
        subscribe(listener) {
            listeners.add(listener);
            if (launchUrl) listener(launchUrl);
            return () => void listeners.delete(listener);
        },
    };
    return { ...links, openLink: (url: string) => listeners.forEach((listener) => listener(url)) };
}
