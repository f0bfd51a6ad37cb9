import { BookOpenText } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import type { ImportProgress } from '@/types/import';

import { Button } from '../components/Button';
import { CardHeading } from '../components/CardHeading';
import { Counts } from './Counts';

interface ReadingProgressProps {
    progress: ImportProgress;
    onCancel(): void;
}

export function ReadingProgress({ progress, onCancel }: ReadingProgressProps) {
    const { t } = useTranslation();
    return (
        <>
            <CardHeading icon={BookOpenText} title={t('exportPage.reading.title')}>
                {t('exportPage.reading.message')}
            </CardHeading>
            <progress aria-label={t('exportPage.reading.title')} value={progress.fraction ?? 0} />
            <Counts {...progress} />
            <Button variant="plain" onClick={onCancel}>
                {t('exportPage.reading.cancel')}
            </Button>
        </>
    );
}
