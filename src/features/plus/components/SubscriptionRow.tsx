import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';

import { useStatusDescription } from '../hooks/useStatusDescription';

export function SubscriptionRow() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Row
            icon={Sparkles}
            iconColor="accent"
            iconSize="large"
            label={t('plus.name')}
            description={useStatusDescription()}
            onPress={() => navigation.navigate('Paywall')}
        />
    );
}
