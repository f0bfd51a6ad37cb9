import { differenceInCalendarYears } from 'date-fns/differenceInCalendarYears';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/SectionLabel';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { joinDetails } from '@/i18n/formatters';
import { formatLocalDate } from '@/services/dailyPick/localDate';
import { findNoteOnThisDay } from '@/services/insights/onThisDay';

import { PassageLink } from './PassageLink';

export function OnThisDay({ now, pickId }: { now: number; pickId: string }) {
    const { t } = useTranslation();
    const { data: note } = useLibraryQuery(['onThisDay', formatLocalDate(now), pickId], (library) =>
        findNoteOnThisDay(library, now, pickId),
    );
    if (!note) return null;
    const yearsAgo = t('insights.yearsAgo', {
        count: differenceInCalendarYears(now, note.createdAt),
    });
    return (
        <>
            <SectionLabel>{t('insights.onThisDay')}</SectionLabel>
            <PassageLink note={note} details={joinDetails(yearsAgo, note.book.title)} />
        </>
    );
}
