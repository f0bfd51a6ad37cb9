import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useLibrary } from '@/hooks/useLibrary';

import { ExportForm, type InitialExportScope } from './ExportForm';

interface ExportSheetProps {
    isOpen: boolean;
    onClose: () => void;
    initialScope: InitialExportScope;
}

export function ExportSheet({ isOpen, onClose, initialScope }: ExportSheetProps) {
    const { t } = useTranslation();
    const { isReadOnly } = useLibrary();
    return (
        <Sheet title={t('export.title')} isOpen={isOpen} onClose={onClose}>
            {isReadOnly ? (
                <Text>{t('export.sampleLibrary')}</Text>
            ) : (
                <ExportForm initialScope={initialScope} onShared={onClose} />
            )}
        </Sheet>
    );
}
