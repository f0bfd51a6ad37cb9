import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { refreshSchedules } from '@/features/schedules/refreshSchedules';
import { useServices } from '@/hooks/useServices';
import { useScheduleStore } from '@/stores/useScheduleStore';

import { useEffectiveSettings } from '../hooks/useEffectiveSettings';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Says why reminders will not arrive on time, and offers the remedy. */
export function DeliveryBanner() {
    const { t } = useTranslation();
    const services = useServices();
    const { permission, hasReminderError } = useScheduleStore();
    const { requestPermission, openSettings } = useNotificationPermission();
    const hasEnabledSlot = useEffectiveSettings().slots.some((slot) => slot.enabled);

    if (!hasEnabledSlot && permission !== 'denied') return null;
    if (hasReminderError) {
        return (
            <Banner
                message={t('reminders.scheduleError')}
                action={{ label: t('common.tryAgain'), onPress: () => refreshSchedules(services) }}
            />
        );
    }
    if (permission === null || permission === 'granted') return null;
    return (
        <Banner
            message={t(`reminders.permission.${permission}.message`)}
            action={{
                label: t(`reminders.permission.${permission}.action`),
                onPress: permission === 'undetermined' ? () => requestPermission() : openSettings,
            }}
        />
    );
}
