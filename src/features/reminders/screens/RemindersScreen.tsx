import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { NavigationBar } from '@/components/NavigationBar';
import { PageHeader } from '@/components/PageHeader';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useDailyPick } from '@/features/home/hooks/useDailyPick';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRemindersStore } from '@/stores/useRemindersStore';

import { DayTimeline } from '../components/DayTimeline';
import { DeliveryBanner } from '../components/DeliveryBanner';
import { NotificationPreview } from '../components/NotificationPreview';
import { QuietHours } from '../components/QuietHours';
import { SlotList } from '../components/SlotList';
import { useNextReminderText } from '../hooks/useNextReminderText';

function PickPreview() {
    const { data: note } = useDailyPick(useCurrentTime());
    return note ? <NotificationPreview note={note} /> : null;
}

export function RemindersScreen() {
    const { t } = useTranslation();
    const hasSlots = useRemindersStore(({ slots }) => slots.length > 0);
    return (
        <ScrollScreen bar={<NavigationBar />}>
            <PageHeader title={t('reminders.title')} subtitle={useNextReminderText()} />
            <Box gap="sm">
                <DeliveryBanner />
                {hasSlots ? <DayTimeline /> : <PickPreview />}
            </Box>
            <SlotList />
            <QuietHours />
        </ScrollScreen>
    );
}
