import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';

export function WidgetsRow() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Row
            icon={LayoutGrid}
            label={t('widgets.title')}
            onPress={() => navigation.navigate('Widgets')}
        />
    );
}
