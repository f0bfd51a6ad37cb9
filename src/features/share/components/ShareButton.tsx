import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import type { NoteWithBook } from '@/types/library';

import { ShareOptions } from './ShareOptions';

export function ShareButton({ note }: { note: NoteWithBook }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <IconButton icon={Share} label={t('share.title')} onPress={() => setIsOpen(true)} />
            <Sheet title={t('share.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
                <ShareOptions note={note} />
            </Sheet>
        </>
    );
}
