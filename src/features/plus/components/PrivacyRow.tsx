import { useNavigation } from '@react-navigation/native';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';

export function PrivacyRow() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Row
            icon={Shield}
            label={t('plus.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
        />
    );
}
