import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { type TimeOfDay, type TimeRange, toReferenceDate } from '@/services/reminders/timeOfDay';

export function useTimeFormat() {
    const { t } = useTranslation();
    const { formatTime } = useFormatters();

    function formatTimeOfDay(time: TimeOfDay): string {
        return formatTime(toReferenceDate(time));
    }

    /** An empty range, such as that of a fixed slot, is a single time. */
    function formatTimeRange({ start, end }: TimeRange): string {
        if (start === end) return formatTimeOfDay(start);
        return t('reminders.range', { start: formatTimeOfDay(start), end: formatTimeOfDay(end) });
    }

    return { formatTimeOfDay, formatTimeRange };
}
