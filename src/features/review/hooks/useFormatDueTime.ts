import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';

/** Returns a function that formats a future due time, such as "Tomorrow, 8:00". */
export function useFormatDueTime(): (dueAt: number) => string {
    const { t } = useTranslation();
    const { formatRelativeDay, formatTime } = useFormatters();
    return (dueAt) => t('review.dueAt', { day: formatRelativeDay(dueAt), time: formatTime(dueAt) });
}
