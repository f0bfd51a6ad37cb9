import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import { searchFieldLayout } from './searchFieldLayout';

export function SearchButton({ onPress }: { onPress: () => void }) {
    const { t } = useTranslation();
    return (
        <Touchable onPress={onPress} {...searchFieldLayout}>
            <Icon icon={Search} color="contentMuted" />
            <Text color="contentMuted" numberOfLines={1} flex={1}>
                {t('search.placeholder')}
            </Text>
        </Touchable>
    );
}
