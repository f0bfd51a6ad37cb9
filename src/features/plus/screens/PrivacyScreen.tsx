import CircleUser from 'lucide-react-native/icons/circle-user';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import Trash from 'lucide-react-native/icons/trash';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { IconTile } from '@/components/IconTile';
import { NavigationBar } from '@/components/NavigationBar';
import { PageHeader } from '@/components/PageHeader';
import { RowGroup } from '@/components/RowGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const TOPICS = [
    { key: 'device', icon: Smartphone },
    { key: 'eReader', icon: Tablet },
    { key: 'sync', icon: Cloud },
    { key: 'wireless', icon: Wifi },
    { key: 'account', icon: CircleUser },
    { key: 'deletion', icon: Trash },
] as const;

export function PrivacyScreen() {
    const { t } = useTranslation();
    const isLargeText = useIsLargeText();
    return (
        <ScrollScreen bar={<NavigationBar />}>
            <PageHeader title={t('plus.privacy.title')} subtitle={t('plus.privacy.subtitle')} />
            <Text variant="passage" marginBottom="l">
                {t('plus.privacy.summary')}
            </Text>
            <RowGroup>
                {TOPICS.map(({ key, icon }) => (
                    <Box key={key} flexDirection="row" gap="sm" padding="m">
                        {!isLargeText && <IconTile icon={icon} />}
                        <Box flex={1} gap="xxs">
                            <Text role="heading" variant="bodyStrong">
                                {t(`plus.privacy.${key}.title`)}
                            </Text>
                            <Text variant="caption">{t(`plus.privacy.${key}.text`)}</Text>
                        </Box>
                    </Box>
                ))}
            </RowGroup>
        </ScrollScreen>
    );
}
