import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';

import { ExportSheet } from './ExportSheet';

export function ExportRow() {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Row icon={FileUp} label={t('export.title')} onPress={() => setIsOpen(true)} />
            <ExportSheet isOpen={isOpen} onClose={() => setIsOpen(false)} initialScope="all" />
        </>
    );
}
