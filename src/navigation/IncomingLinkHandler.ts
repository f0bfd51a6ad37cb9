import { useEffect, useEffectEvent } from 'react';

import { useMarkShown } from '@/features/reminders/hooks/useMarkShown';
import { useOpenMyLibrary } from '@/features/sample/hooks/useOpenMyLibrary';
import { useServices } from '@/hooks/useServices';
import { parseLink } from '@/services/links/links';

/** Opens the screen that a deep link, a widget or a reminder names. */
export function IncomingLinkHandler() {
    const { links } = useServices();
    const openMyLibrary = useOpenMyLibrary();
    const markShown = useMarkShown();

    const openLink = useEffectEvent((url: string) => {
        const link = parseLink(url);
        if (link?.kind === 'review') markShown(link.noteId);
        if (link && 'noteId' in link) openMyLibrary('NoteDetail', { noteId: link.noteId });
        if (link?.kind === 'paywall') openMyLibrary('Paywall', { feature: 'widgets' });
        if (link?.kind === 'home') openMyLibrary('Tabs', { screen: 'Home' });
    });

    useEffect(() => links.subscribe((url) => openLink(url)), [links]);
    return null;
}
