import { useEffect, useEffectEvent } from 'react';

import { useOpenMyLibrary } from '@/features/sample/hooks/useOpenMyLibrary';
import { useServices } from '@/hooks/useServices';
import { parseLink } from '@/services/links/links';

/** Opens the screen that a deep link, a widget or a reminder names. */
export function IncomingLinkHandler() {
    const { links } = useServices();
    const openMyLibrary = useOpenMyLibrary();

    const openLink = useEffectEvent((url: string) => {
        const link = parseLink(url);
        if (link?.kind === 'note') openMyLibrary('NoteDetail', { noteId: link.noteId });
        if (link?.kind === 'home') openMyLibrary('Tabs', { screen: 'Home' });
    });

    useEffect(() => links.subscribe((url) => openLink(url)), [links]);
    return null;
}
