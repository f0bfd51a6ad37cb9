import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';

import type { Formatters } from '@/i18n/formatters';

import { useServices } from './useServices';

export const FormattersContext = createContext<Formatters | null>(null);

/** Formats numbers, dates and times in the app's language and the system's region. */
export function useFormatters() {
    const formatters = use(FormattersContext);
    const { t } = useTranslation();
    const { clock } = useServices();
    if (!formatters) throw new Error('useFormatters requires a FormattersContext provider.');
    const { formatDate, formatMonthAndDay } = formatters;

    /** Today, Yesterday, Tomorrow, Jan 4, or the full date in another year. */
    function formatRelativeDay(time: number): string {
        const now = clock.getTime();
        const dayOffset = differenceInCalendarDays(time, now);
        if (dayOffset === 0) return t('common.today');
        if (dayOffset === -1) return t('common.yesterday');
        if (dayOffset === 1) return t('common.tomorrow');
        return isSameYear(time, now) ? formatMonthAndDay(time) : formatDate(time);
    }

    return { ...formatters, formatRelativeDay };
}
