import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useLibrary } from '@/hooks/useLibrary';

import type { InitialExportScope } from './ExportForm';
import { ExportSheet } from './ExportSheet';

/** Renders nothing in the sample library, which cannot be exported. */
export function ExportButton({ initialScope }: { initialScope: InitialExportScope }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    if (useLibrary().isReadOnly) return null;
    return (
        <>
            <Button
                shape="pill"
                variant="secondary"
                icon={FileUp}
                label={t('export.title')}
                onPress={() => setIsOpen(true)}
            />
            <ExportSheet
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                initialScope={initialScope}
            />
        </>
    );
}
