import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useRemindersStore } from '@/stores/useRemindersStore';
import { useScheduleStore } from '@/stores/useScheduleStore';

export function useNextReminderText(): string {
    const { t } = useTranslation();
    const { formatTime, formatMonthAndDay } = useFormatters();
    const now = useCurrentTime();
    const hasSlots = useRemindersStore(({ slots }) => slots.length > 0);
    const { reminders, hasReminderError } = useScheduleStore();

    if (!hasSlots) return t('reminders.next.noSlots');
    const nextReminder = reminders.find(({ fireAt }) => fireAt > now);
    if (!nextReminder || hasReminderError) return t('reminders.next.none');

    const time = formatTime(nextReminder.fireAt);
    const dayOffset = differenceInCalendarDays(nextReminder.fireAt, now);
    if (dayOffset === 0) return t('reminders.next.today', { time });
    if (dayOffset === 1) return t('reminders.next.tomorrow', { time });
    return t('reminders.next.later', { date: formatMonthAndDay(nextReminder.fireAt), time });
}
