import type { Unsubscribe } from '@/services/system';

export interface IncomingLinks {
    /** Calls `listener` with the URL that launched the app, if any, and with each later one. */
    subscribe(listener: (url: string) => void): Unsubscribe;
}

/** `review` opens a note like `note`, and also counts it as shown in the review list. */
type AppLink = { kind: 'note' | 'review'; noteId: string } | { kind: 'home' | 'paywall' };

const SCHEME = 'linekept://';

export function formatLink(link: AppLink): string {
    return SCHEME + ('noteId' in link ? `${link.kind}/${link.noteId}` : link.kind);
}

/** Returns null for a URL that opens no screen, such as the sign-in redirect. */
export function parseLink(url: string): AppLink | null {
    if (!url.startsWith(SCHEME)) return null;
    const [path = ''] = url.slice(SCHEME.length).split(/[?#]/);
    const [kind, noteId] = path.split('/').filter(Boolean);
    if ((kind === 'note' || kind === 'review') && noteId) return { kind, noteId };
    return kind === 'home' || kind === 'paywall' ? { kind } : null;
}
