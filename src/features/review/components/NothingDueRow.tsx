import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';

import { useFormatDueTime } from '../hooks/useFormatDueTime';

export function NothingDueRow({ nextDueAt, onPress }: { nextDueAt: number; onPress?: () => void }) {
    const { t } = useTranslation();
    const formatDueTime = useFormatDueTime();
    return (
        <Row
            icon={Check}
            iconColor="positive"
            label={t('review.nothingDue')}
            description={t('review.nextDue', { time: formatDueTime(nextDueAt) })}
            onPress={onPress}
        />
    );
}
