import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { NavigationBar } from '@/components/NavigationBar';
import { PageHeader } from '@/components/PageHeader';
import { ScrollScreen } from '@/components/ScrollScreen';

import { DayTimeline } from '../components/DayTimeline';
import { DeliveryBanner } from '../components/DeliveryBanner';
import { QuietHours } from '../components/QuietHours';
import { SlotList } from '../components/SlotList';
import { useNextReminderText } from '../hooks/useNextReminderText';

export function RemindersScreen() {
    const { t } = useTranslation();
    return (
        <ScrollScreen bar={<NavigationBar />}>
            <PageHeader title={t('reminders.title')} subtitle={useNextReminderText()} />
            <Box gap="sm">
                <DeliveryBanner />
                <DayTimeline />
            </Box>
            <SlotList />
            <QuietHours />
        </ScrollScreen>
    );
}
