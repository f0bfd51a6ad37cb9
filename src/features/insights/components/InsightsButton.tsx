import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';

export function InsightsButton() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Button
            shape="pill"
            variant="plain"
            icon={ChartColumn}
            label={t('insights.title')}
            onPress={() => navigation.navigate('Insights')}
        />
    );
}
