import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { canNotify } from '@/services/reminders/notifier';
import { useScheduleStore } from '@/stores/useScheduleStore';

import { useEffectiveSettings } from '../hooks/useEffectiveSettings';

export function RemindersRow() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const enabledCount = useEffectiveSettings().slots.filter((slot) => slot.enabled).length;
    const isBlocked = useScheduleStore(({ permission }) => permission && !canNotify(permission));
    return (
        <Row
            icon={Bell}
            label={t('reminders.title')}
            value={
                enabledCount === 0 || isBlocked
                    ? t('reminders.off')
                    : t('reminders.perDay', { count: enabledCount })
            }
            onPress={() => navigation.navigate('Reminders')}
        />
    );
}
