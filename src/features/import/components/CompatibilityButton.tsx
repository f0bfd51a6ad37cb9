import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';

export function CompatibilityButton() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Button
            variant="plain"
            icon={CircleQuestionMark}
            label={t('compatibility.title')}
            onPress={() => navigation.navigate('Compatibility')}
        />
    );
}
